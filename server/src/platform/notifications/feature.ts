import { listNotifications, readNotifications } from '@student-career/contract/platform/notifications';

import type { Context } from '../context';
import type { Feature } from '../feature';
import { pageBySeq } from '../paging';
import { deliverQueuedMail } from './outbox';

const countUnread = async (ctx: Context, userId: string): Promise<number> => {
  const { count } = await ctx.db
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('read', '=', false)
    .executeTakeFirstOrThrow();
  return count;
};

export const notifications: Feature = {
  routes: (api) => {
    api.handle(listNotifications, async ({ ctx, user, query }) => {
      const inbox = ctx.db
        .selectFrom('notifications')
        .select(['id', 'title', 'body', 'link', 'read', 'createdAt'])
        .where('userId', '=', user.id);
      return { ...(await pageBySeq(inbox, 'seq', query)), unread: await countUnread(ctx, user.id) };
    });

    api.handle(readNotifications, async ({ ctx, user, body: { id } }) => {
      await ctx.db
        .updateTable('notifications')
        .set({ read: true })
        .where((eb) => eb.and({ userId: user.id, id }))
        .where('read', '=', false)
        .execute();
    });
  },
  jobs: [{ name: 'deliver-mail', cron: '* * * * *', run: deliverQueuedMail }],
};
