import { listNotifications, readNotifications } from '@student-career/contract/platform/notifications';

import { invalidate } from '@/api/invalidate';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import { request } from '@/utils/network/http';

export const useNotificationInbox = (): ListOf<typeof listNotifications> =>
  useList(listNotifications, {}, { offline: true });

export const useUnreadNotifications = (): number =>
  useRead(listNotifications, { query: { limit: 1 } }).data?.unread ?? 0;

export const refreshNotifications = (): void => invalidate(listNotifications);

/** With no id, marks them all. */
export const markNotificationsRead = async (id?: string): Promise<void> => {
  await request(readNotifications, { body: { id } });
  refreshNotifications();
};
