import { ofKind } from '@student-career/contract/chat/attachments/kinds';
import { eventTitle } from '@student-career/contract/chat/attachments/meeting';
import type { MeetingAttachment } from '@student-career/contract/chat/attachments/meeting';
import type { BookedMeeting } from '@student-career/contract/chat/meetings';
import type { Message } from '@student-career/contract/chat/messages';
import { MAX_PAGE_SIZE } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';

import { hasBlocked } from '../../people/relations/conditions';
import type { Context } from '../../platform/context';
import type { Condition } from '../../platform/database/conditions';
import { hasAttachment } from '../content';
import { GIVES_SIGNALS, selectMemberships } from '../membership';
import { isReadableBy } from '../messages/select';

export type MeetingMessage = Pick<
  Message,
  'id' | 'conversationId' | 'seq' | 'authorId' | 'text' | 'attachments'
> & {
  meeting: MeetingAttachment;
};

/** The booked time in ISO 8601, which sorts as text, or null. It is indexed. */
export const MEETING_START = sql<string | null>`meeting_start(messages.attachments)`;

const isInConversationOf = (userId: string): Condition =>
  sql`messages.conversation_id = any(array(select conversation_id from members where user_id = ${userId}))`;

/** The messages that propose a meeting and pass `condition`, soonest first. */
export const readMeetings = async (ctx: Context, condition: Condition): Promise<MeetingMessage[]> => {
  const rows = await ctx.db
    .selectFrom('messages')
    .select(['id', 'conversationId', 'seq', 'authorId', 'text', 'attachments'])
    .where(hasAttachment('meeting'))
    .where(condition)
    .orderBy(MEETING_START)
    .execute();
  return rows.flatMap((row) => ofKind(row.attachments, 'meeting').map((meeting) => ({ ...row, meeting })));
};

const toBooked = ({ id, conversationId, seq, meeting }: MeetingMessage): BookedMeeting[] => {
  const { application, picked: startsAt, minutes, place } = meeting;
  const applicationId = application?.id ?? null;
  if (!startsAt) return [];
  return [{ id, conversationId, seq, applicationId, title: eventTitle(meeting), startsAt, minutes, place }];
};

/** What the account should be reminded of. A stranger or a blocked person cannot put a meeting here. */
export const readUpcomingMeetings = async (ctx: Context, userId: string): Promise<BookedMeeting[]> => {
  const accepted = selectMemberships(ctx, userId)
    .select('conversationId')
    .whereRef('conversationId', '=', sql.ref('messages.conversationId'))
    .where(GIVES_SIGNALS);
  const meetings = await readMeetings(
    ctx,
    sql`${isInConversationOf(userId)} and ${MEETING_START} > ${ctx.now().toISOString()} and ${isReadableBy(userId)}
      and exists ${accepted} and not ${hasBlocked(userId, sql.ref('messages.authorId'))}`,
  );
  return meetings.slice(0, MAX_PAGE_SIZE).flatMap(toBooked);
};
