import { create } from 'zustand';

/** Offline means that the device lost its network, or that the last request never reached the server. */
export const useConnection = create(() => ({ online: true }));

export const useIsOnline = (): boolean => useConnection((state) => state.online);

export const setOnline = (online: boolean): void => {
  if (online !== useConnection.getState().online) useConnection.setState({ online });
};

export const onReconnect = (listener: () => void): (() => void) =>
  useConnection.subscribe(({ online }) => {
    if (online) listener();
  });
