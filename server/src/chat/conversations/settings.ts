import type { ConversationSettings } from '@student-career/contract/chat/conversations';

import type { Context } from '../../platform/context';
import { announce, changedFor } from '../events';
import { IS_ACCEPTED } from '../membership';
import type { Membership } from '../membership';
import { recordProgress } from './receipts';

export const changeSettings = async (
  ctx: Context,
  { userId, conversationId }: Membership,
  changes: Partial<ConversationSettings & { accepted: true }>,
): Promise<void> => {
  // Knowing the inviter is written down here, so that storing a message need not work it out.
  await ctx.db
    .updateTable('members')
    .set({ accepted: IS_ACCEPTED, ...(changes.muted !== undefined && { mutedUntil: null }), ...changes })
    .where((eb) => eb.and({ userId, conversationId }))
    .execute();
  await announce(ctx, [changedFor({ userId, conversationId })]);
};

export const markRead = async (ctx: Context, member: Membership, seq = member.position): Promise<void> => {
  await recordProgress(ctx, [{ ...member, type: 'read', seq }]);
  await changeSettings(ctx, member, { markedUnread: false });
};

/** What was read while it was a request now earns its receipt. */
export const accept = async (ctx: Context, member: Membership): Promise<void> => {
  await changeSettings(ctx, member, { accepted: true, archived: false });
  await recordProgress(ctx, [{ ...member, type: 'read', seq: member.readSeq }]);
};
