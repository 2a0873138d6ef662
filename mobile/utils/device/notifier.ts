import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier } from '@/utils/device/notifications';

const CHANNEL = 'default';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

/** Android 13 prompts only once a channel exists. Older ones never prompt, so posting opens it too. */
const openChannel = async (): Promise<void> => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Messages and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
};

export const notifier: Notifier = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  ask: async () => {
    await openChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  post: async ({ title, body, link }, at) => {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { link } },
      trigger: at
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL }
        : { channelId: CHANNEL },
    });
  },

  cancelScheduled: () => Notifications.cancelAllScheduledNotificationsAsync(),

  onOpen: (listener) => {
    const handle = (response: Notifications.NotificationResponse | null): void => {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(link);
    };
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
