import { AppState } from 'react-native';

/** Calls `listener` whenever the app returns to the front. Returns the way to stop. */
export const onForeground = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
};
