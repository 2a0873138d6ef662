import { publish } from '../bus';
import type { Topic } from '../bus';
import type { Context } from '../context';
import { inBatches } from '../database/batches';
import { appLink } from '../mailer';
import { queueMail } from './outbox';

export interface Notice {
  userId: string;
  title: string;
  body: string;
  /** The app's route that a tap opens. */
  link?: string;
  /** An account gets one notice per key, so a job can run again without repeating itself. */
  onceKey?: string;
  /** Also send it by mail. The caller has checked the account's preference. */
  email?: boolean;
}

/** These accounts have something new in their notification inbox. */
export const notified: Topic<{ userIds: string[] }> = 'notified';

/** Small enough for the ids to fit one message on the bus. */
const BATCH_SIZE = 150;

const keyOf = ({ userId, onceKey }: { userId: string; onceKey?: string | null }): string =>
  `${userId} ${onceKey ?? ''}`;

/** Puts notices in inboxes, as part of the caller's transaction. */
export const notify = async (ctx: Context, notices: Notice[]): Promise<void> => {
  for (const batch of inBatches(notices, BATCH_SIZE)) {
    const stored = await ctx.db
      .insertInto('notifications')
      .values(batch.map(({ email, ...notice }) => ({ ...notice, createdAt: ctx.now() })))
      .onConflict((conflict) => conflict.doNothing())
      .returning(['userId', 'onceKey'])
      .execute();
    if (stored.length === 0) continue;

    const fresh = new Set(stored.map(keyOf));
    const mails = batch
      .filter((notice) => notice.email && fresh.has(keyOf(notice)))
      .map(({ userId, title, body, link = '/notifications' }) => ({
        userId,
        subject: title,
        body: `${body}\n\n${appLink(ctx.config, link)}`,
      }));
    await queueMail(ctx, mails);
    await publish(ctx.db, notified, { userIds: stored.map((row) => row.userId) });
  }
};
