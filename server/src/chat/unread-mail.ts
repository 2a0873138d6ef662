import { DAY_MS, MINUTE_MS } from '@student-career/contract/platform/time';
import { sql } from 'kysely';

import { inTransaction } from '../platform/context';
import type { Context } from '../platform/context';
import { shifted } from '../platform/local-time';
import { appLink } from '../platform/mailer';
import { queueMail } from '../platform/notifications/outbox';
import { titleFor } from './conversations/inbox';
import { IS_ACCEPTED, isMuted, MEMBER, NAMES_MEMBER, UNREAD_MESSAGES } from './membership';

export const UNREAD_WAIT_MS = 30 * MINUTE_MS;

/** Only conversations that moved this lately are looked at, so a run does not grow with the archive. */
const LOOK_BACK_MS = 3 * DAY_MS;
const MAX_TITLES = 10;
const SUBJECT = 'You have unread messages';

/** Marks what is due as mailed. A conversation is not mailed about again until that much of it has been read. */
const claimDue = async (ctx: Context): Promise<{ userId: string; titles: string[] }[]> => {
  const { rows } = await sql<{ userId: string; titles: string[] }>`
    with due as (
      update members set emailed_seq = conversations.last_message_seq
      from conversations, users as reader
      where conversations.id = members.conversation_id and reader.id = members.user_id
        and conversations.active_at > ${shifted(ctx.now(), -LOOK_BACK_MS)}
        and conversations.last_message_seq > members.read_seq and members.emailed_seq <= members.read_seq
        and reader.email_unread_messages and reader.suspended_at is null and ${IS_ACCEPTED}
        and exists (select ${UNREAD_MESSAGES} and messages.created_at <= ${shifted(ctx.now(), -UNREAD_WAIT_MS)}
          and not members.archived and (not ${isMuted(ctx)} or ${NAMES_MEMBER}))
      returning members.user_id, ${titleFor(MEMBER)} as title
    )
    select user_id, array_agg(title order by title) as titles from due group by user_id
  `.execute(ctx.db);
  return rows;
};

/** One mail for each person. It quotes no message, because a mail cannot be edited or taken back. */
export const mailAboutUnread = (root: Context): Promise<void> =>
  inTransaction(root, async (ctx) => {
    const mails = (await claimDue(ctx)).map(({ userId, titles }) => ({
      userId,
      subject: SUBJECT,
      body: [
        'Messages are waiting for you in:',
        ...titles.slice(0, MAX_TITLES).map((title) => `- ${title}`),
        ...(titles.length > MAX_TITLES ? [`- and ${titles.length - MAX_TITLES} more`] : []),
        `\n${appLink(ctx.config, '/messages')}`,
        `\nYou can turn these mails off in Settings: ${appLink(ctx.config, '/settings')}`,
      ].join('\n'),
    }));
    await queueMail(ctx, mails);
  });

/** Takes back the mail that has not yet gone to these conversations' members, since it may name a deleted account. */
export const withdrawUnreadMail = async (ctx: Context, conversationIds: string[]): Promise<void> => {
  const members = ctx.db
    .selectFrom('members')
    .select('userId')
    .where((eb) => eb('conversationId', '=', eb.fn.any(eb.val(conversationIds))));
  await ctx.db
    .deleteFrom('outgoingMail')
    .where('subject', '=', SUBJECT)
    .where('userId', 'in', members)
    .execute();
};
