import type { SharedApplication } from '@student-career/contract/chat/conversations';
import { ofKind } from '@student-career/contract/chat/attachments/kinds';
import { maySettle } from '@student-career/contract/chat/attachments/meeting';
import type { MeetingAttachment } from '@student-career/contract/chat/attachments/meeting';
import { isLiveApplication } from '@student-career/contract/chat/rules';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { spendQuota } from '../../platform/daily-quota';
import type { DailyQuota } from '../../platform/daily-quota';
import type { Condition } from '../../platform/database/conditions';
import { Refusal } from '../../platform/refusal';
import { readSharedApplications } from '../conversations/applications';
import { announce } from '../events';
import { lockConversations } from '../membership';
import { lockForChange, replaceAttachment } from '../messages/change';
import { notifyOfChange } from './notices';
import { readMeetings } from './read';
import type { MeetingMessage } from './read';

export const MAX_BOOKINGS_A_DAY = 50;

/** Each booking sends every member a notice, and for an interview a mail. */
const BOOKINGS: DailyQuota = {
  name: 'booked meetings',
  perDay: MAX_BOOKINGS_A_DAY,
  why: `You can book or move ${MAX_BOOKINGS_A_DAY} meetings a day.`,
};

const isOver = (ctx: Context, start: string | null): boolean =>
  start !== null && new Date(start) <= ctx.now();

const change = async (
  ctx: Context,
  message: MeetingMessage,
  changes: Pick<MeetingAttachment, 'picked' | 'cancelled'>,
  actorId: string | null,
): Promise<void> => {
  const before = message.meeting;
  await replaceAttachment(ctx, message, { ...before, ...changes, sequence: before.sequence + 1 });
  await notifyOfChange(ctx, message, { before, picked: changes.picked, actorId });
};

/** Books one of the proposed times or, with null, calls the booking off. */
export const settle = async (
  ctx: Context,
  userId: string,
  id: string,
  slot: string | null,
): Promise<void> => {
  const { message, member } = await lockForChange(ctx, userId, id);
  const [meeting] = ofKind(message.attachments, 'meeting');
  if (!meeting) throw new Refusal('FORBIDDEN', 'That message proposes no times.');
  const { application } = meeting;
  const picked = slot && new Date(slot).toJSON();
  const isAuthor = message.authorId === userId;
  if (!maySettle(meeting, { ...member, isAuthor }) && !(isAuthor && picked === null)) {
    const who = application ? 'the applicant' : 'whoever proposed it, or an admin,';
    throw new Refusal('FORBIDDEN', `Only ${who} can pick the time.`);
  }
  if (picked === meeting.picked) return;
  if (meeting.cancelled) throw new Refusal('CONFLICT', 'That was called off.');
  if (picked) {
    if (!meeting.options.some(({ start }) => start === picked)) {
      throw new Refusal('INVALID_INPUT', 'Pick one of the times offered.');
    }
    if (isOver(ctx, picked)) throw new Refusal('CONFLICT', 'That time has passed. Ask for another.');
    const shared = application ? await readSharedApplications(ctx, userId, [message.conversationId]) : [];
    if (application && !shared.some((found) => found.id === application.id && isLiveApplication(found))) {
      throw new Refusal('CONFLICT', 'That application has ended.');
    }
    await spendQuota(ctx, userId, BOOKINGS);
  }
  await change(ctx, { ...message, meeting }, { picked, cancelled: false }, userId);
  if (!picked || !application) return;
  for (const feature of ctx.features) await feature.onInterviewBooked?.(ctx, application.id);
};

/** Ends for good the meetings that pass `condition`, except those that have taken place. */
export const cancelMeetings = async (ctx: Context, condition: Condition): Promise<void> => {
  const found = await readMeetings(ctx, condition);
  if (found.length === 0) return;
  await lockConversations(
    ctx,
    found.map(({ conversationId }) => conversationId),
  );
  // Read again under the lock, since a time may have been picked meanwhile.
  for (const message of await readMeetings(ctx, sql`messages.id = any(${found.map(({ id }) => id)})`)) {
    const { cancelled, picked } = message.meeting;
    if (!cancelled && !isOver(ctx, picked))
      await change(ctx, message, { picked: null, cancelled: true }, null);
  }
};

/** Shows both sides the applications' new status, and cancels the interviews of those that have ended. */
export const followApplications = async (ctx: Context, applicationIds: string[]): Promise<void> => {
  const { rows } = await sql<Pick<SharedApplication, 'id' | 'status'> & { conversationId: string | null }>`
    select applications.id, status, conversations.id as conversation_id
    from applications
    left join organisation_owners as owner on owner.org_id = received_by
    left join conversations
      on pair = least(applications.user_id, owner.user_id) || ' ' || greatest(applications.user_id, owner.user_id)
    where applications.id = any(${applicationIds})`.execute(ctx.db);
  await announce(
    ctx,
    rows
      .flatMap(({ conversationId }) => conversationId ?? [])
      .map((conversationId) => ({
        conversationId,
        frame: { type: 'conversation_changed', conversationId },
      })),
  );
  const ended = rows.filter((row) => !isLiveApplication(row));
  if (ended.length === 0) return;
  await cancelMeetings(
    ctx,
    sql`meeting_application(attachments) = any(${ended.map(({ id }) => id)}::uuid[])`,
  );
};
