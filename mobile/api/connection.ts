import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';

import { invalidateAll } from '@/api/invalidate';
import { onReconnect, setOnline, useIsOnline } from '@/stores/connection';
import { onForeground } from '@/utils/foreground';
import { client, exchange } from '@/utils/http';

const PROBE_EVERY_MS = 3000;

/** Any exchange records whether the server was reached, which is all that a probe is for. */
const probe = (): void => void exchange(() => client.get('/health')).catch(() => undefined);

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
