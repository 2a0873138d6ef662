import { MINUTE_MS } from '@student-career/contract/platform/time';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshNotifications } from '@/api/notifications';
import { notifier } from '@/utils/device/notifier';

/** Keeps the bell's dot current, and opens the screen of a local notification that was tapped. */
export const useNotificationUpdates = (): void => {
  useEffect(() => notifier.onOpen((link) => router.push(link)), []);

  useEffect(() => {
    const timer = setInterval(() => AppState.currentState === 'active' && refreshNotifications(), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
};
