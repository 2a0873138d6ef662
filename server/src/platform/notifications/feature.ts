import { listNotifications, readNotifications } from '@student-career/contract/platform/notifications';

import type { Feature } from '../feature';
import { countUnread, markRead, readInbox } from './inbox';
import { deliverQueuedMail } from './outbox';
import { serveUnsubscribe } from './unsubscribe';

export const notifications: Feature = {
  routes: (api) => {
    serveUnsubscribe(api);
    api.handle(listNotifications, async ({ ctx, user, query }) => ({
      ...(await readInbox(ctx, user.id, query)),
      unread: await countUnread(ctx, user.id),
    }));
    api.handle(readNotifications, ({ ctx, user, body }) => markRead(ctx, user.id, body.id));
  },
  jobs: [{ name: 'deliver-mail', cron: '* * * * *', run: deliverQueuedMail }],
};
