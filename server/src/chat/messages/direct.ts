import type { NewMessage } from '@student-career/contract/chat/messages';

import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { startConversation } from '../conversations/start';
import { prepareMessage } from './prepare';
import { storeMessages } from './store';

/** Sends a message inside the caller's transaction, opening the direct conversation if need be. Returns its id. */
export const sendDirect = async (
  ctx: Context,
  { authorId, recipientId }: { authorId: string; recipientId: string },
  message: NewMessage,
): Promise<string> => {
  const conversationId = await startConversation(ctx, authorId, { memberIds: [recipientId] });
  const [outcome] = await storeMessages(ctx, [
    await prepareMessage(ctx, { conversationId, authorId }, message),
  ]);
  if (outcome instanceof Refusal) throw outcome;
  return conversationId;
};
