import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';

import { invalidateAll } from '@/api/invalidate';
import { onReconnect, setOnline, useIsOnline } from '@/stores/connection';
import { onForeground } from '@/utils/device/foreground';
import { pingServer } from '@/utils/network/http';

const PROBE_EVERY_MS = 3000;

/**
 * Other answers do not count as being back: reconnecting refetches everything, so one request that keeps
 * failing among those that succeed would start that again at once, for ever.
 */
const probe = (): void =>
  void pingServer().then(
    () => setOnline(true),
    () => setOnline(false),
  );

/** Keeps the connection store true, and refetches what is on screen on reconnecting or coming to the front. */
export const useConnectionWatch = (): void => {
  const online = useIsOnline();

  useEffect(() => onReconnect(invalidateAll), []);
  useEffect(() => onForeground(invalidateAll), []);

  useEffect(() => {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      isConnected ? probe() : setOnline(false),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (online) return;
    const timer = setInterval(probe, PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [online]);
};
