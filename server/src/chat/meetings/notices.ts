import type { MeetingAttachment } from '@student-career/contract/chat/attachments/meeting';
import { REMINDER_LEAD_MS } from '@student-career/contract/chat/meetings';
import type { Message } from '@student-career/contract/chat/messages';
import { sql } from 'kysely';

import { hasBlocked } from '../../people/relations/conditions';
import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { localMoment, shifted } from '../../platform/local-time';
import { notify } from '../../platform/notifications/notify';
import { GIVES_SIGNALS, MEMBER, selectMemberships } from '../membership';
import { MEETING_START, readMeetings } from './read';

type Proposal = Pick<Message, 'conversationId' | 'seq' | 'authorId'>;

/** Those who can read the proposal, have accepted the conversation, and have not blocked its author. */
const readInvited = (ctx: Context, { conversationId, seq, authorId }: Proposal) =>
  selectMemberships(ctx)
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['userId', 'timeZone', 'emailApplicationUpdates', 'conversations.name as groupName'])
    .where('conversationId', '=', conversationId)
    .where('joinedSeq', '<=', seq)
    .where(GIVES_SIGNALS)
    .where(sql<boolean>`not ${hasBlocked(MEMBER, sql.val(authorId))}`)
    .execute();

/** A notice outlives its message, so it holds neither what the author typed nor their name. */
const headingOf = ({ application, title }: MeetingAttachment, groupName: string | null): string =>
  application ? title : (groupName ?? 'Your meeting');

const nounFor = ({ application }: MeetingAttachment): string => (application ? 'interview' : 'meeting');

const linkTo = ({ conversationId, seq }: Proposal): string => `/conversations/${conversationId}?seq=${seq}`;

interface Change {
  before: MeetingAttachment;
  picked: string | null;
  /** Who made it, and so needs no notice. */
  actorId: string | null;
}

/** Tells of a time that was booked, moved or called off. A meeting that is over is no news. */
export const notifyOfChange = async (
  ctx: Context,
  proposal: Proposal,
  { before, picked, actorId }: Change,
): Promise<void> => {
  const moment = picked ?? before.picked;
  if (!moment || new Date(moment) <= ctx.now()) return;
  const describe = (when: string): string =>
    picked
      ? `The ${nounFor(before)} is ${before.picked ? 'moved to' : 'booked for'} ${when}.`
      : `The ${nounFor(before)} on ${when} is called off.`;
  const invited = (await readInvited(ctx, proposal)).filter(({ userId }) => userId !== actorId);
  await notify(
    ctx,
    invited.map(({ userId, timeZone, groupName, emailApplicationUpdates }) => ({
      userId,
      title: headingOf(before, groupName),
      body: describe(localMoment(moment, timeZone)),
      link: linkTo(proposal),
      email: before.application !== null && emailApplicationUpdates,
    })),
  );
};

export const remindOfMeetings = async (root: Context): Promise<void> => {
  const [from, to] = [root.now().toISOString(), shifted(root.now(), REMINDER_LEAD_MS)];
  for (const message of await readMeetings(root, sql`${MEETING_START} between ${from} and ${to}`)) {
    const { id, meeting } = message;
    const start = meeting.picked;
    if (!start) continue;
    await inTransaction(root, async (ctx) => {
      const reminders = (await readInvited(ctx, message)).map(({ userId, timeZone, groupName }) => ({
        userId,
        title: headingOf(meeting, groupName),
        body: `The ${nounFor(meeting)} starts soon: ${localMoment(start, timeZone)}.`,
        link: linkTo(message),
        onceKey: `meeting ${id} ${start}`,
      }));
      await notify(ctx, reminders);
    });
  }
};
