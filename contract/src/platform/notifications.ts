import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from './endpoint';
import { flag, id, instant, integer, text } from './fields';
import { pageOf, pageQuery } from './paging';

export const notificationSchema = object({
  id,
  title: text,
  body: text,
  /** The app's route that a tap opens, such as /applications. */
  link: text.nullable(),
  read: flag,
  createdAt: instant,
});

export type InboxNotification = InferType<typeof notificationSchema>;

export const listNotifications = endpoint({
  method: 'GET',
  path: '/notifications',
  summary: 'The notification inbox, newest first',
  query: pageQuery,
  response: pageOf(notificationSchema).shape({ unread: integer }),
});

export const readNotifications = endpoint({
  method: 'POST',
  path: '/notifications/read',
  summary: 'Mark one notification as read or, with no id, all of them',
  body: object({ id: id.optional() }),
});

export const unsubscribe = endpoint({
  method: 'POST',
  path: '/unsubscribe',
  summary: "Stop all mail but sign-in mail. The address is in each mail's `List-Unsubscribe` header",
  access: 'anyone',
  query: object({ token: id }),
});
