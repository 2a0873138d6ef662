import { MINUTE_MS } from '@student-career/contract/platform/time';

import type { Context } from '../context';
import { inBatches } from '../database/batches';
import { shifted } from '../local-time';
import { appLink } from '../mailer';
import { sha256 } from '../secrets';
import { unsubscribeUrl } from './unsubscribe';

export interface QueuedMail {
  userId: string;
  subject: string;
  body: string;
}

const BATCH_SIZE = 500;

/** With the wait doubling from two minutes, the last try comes about three days after the first. */
const MAX_TRIES = 12;

/** Stores mail in the caller's transaction, so it is sent only if that commits, and outlives a dead mail server. */
export const queueMail = async (ctx: Context, mails: QueuedMail[]): Promise<void> => {
  for (const batch of inBatches(mails, BATCH_SIZE)) {
    await ctx.db
      .insertInto('outgoingMail')
      .values(batch.map((mail) => ({ ...mail, dueAt: ctx.now() })))
      .execute();
  }
};

const nextDueMail = (ctx: Context) =>
  ctx.db
    .selectFrom('outgoingMail')
    .innerJoin('users', 'users.id', 'outgoingMail.userId')
    .select([
      'outgoingMail.id',
      'subject',
      'body',
      'tries',
      'email',
      'emailEnabled',
      'unsubscribeToken',
      'isSample',
    ])
    .where('dueAt', '<=', ctx.now().toISOString())
    .orderBy('dueAt')
    .limit(1)
    .executeTakeFirst();

/** Moves a mail's next try into the future before sending it. Of two senders, only one gets to. */
const claim = (ctx: Context, { id, tries }: { id: number; tries: number }) =>
  ctx.db
    .updateTable('outgoingMail')
    .set({ tries: tries + 1, dueAt: shifted(ctx.now(), 2 ** (tries + 1) * MINUTE_MS) })
    .where('id', '=', id)
    .where('tries', '=', tries)
    .returning('id')
    .executeTakeFirst();

export const deliverQueuedMail = async (ctx: Context): Promise<void> => {
  for (let mail = await nextDueMail(ctx); mail; mail = await nextDueMail(ctx)) {
    if (!(await claim(ctx, mail))) continue;
    const { id, email, subject, body } = mail;
    // The id alone would not do: after a restore, the same ids go to other mails.
    const key = sha256(JSON.stringify([id, email, subject, body]));
    try {
      if (email && mail.emailEnabled && !mail.isSample) {
        const text = `${body}\n\nChoose which email you get: ${appLink(ctx.config, '/settings')}`;
        await ctx.mailer({
          to: email,
          subject,
          text,
          key,
          unsubscribeUrl: unsubscribeUrl(ctx, mail.unsubscribeToken),
        });
      }
    } catch (err) {
      ctx.log.warn({ err, mailId: id }, 'A mail could not be sent');
      if (mail.tries + 1 < MAX_TRIES) continue;
    }
    await ctx.db.deleteFrom('outgoingMail').where('id', '=', id).execute();
  }
};
