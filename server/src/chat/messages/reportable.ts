import { textsOf, uploadUrls } from '@student-career/contract/chat/attachments/kinds';
import { previewOf } from '@student-career/contract/chat/rules';

import { notFound } from '../../platform/refusal';
import type { Reportable } from '../../platform/reportable';
import { eraseMessage } from './change';
import { lockConversations } from '../membership';
import { isReadableBy, selectMessages } from './select';

/** A moderator sees the reported message and no other, so its quote is left out. Hiding one deletes it. */
export const reportableMessage: Reportable = {
  describe: async (ctx, reporter, id) => {
    const message = await selectMessages(ctx)
      .where((eb) => eb.and({ 'messages.id': id, 'messages.deleted': false }))
      .where('messages.line', 'is', null)
      .where(isReadableBy(reporter.id))
      .executeTakeFirstOrThrow(notFound('message'));
    return {
      authorId: message.authorId,
      title: 'Message',
      text: [message.text, ...textsOf(message.attachments)].filter(Boolean).join('\n') || previewOf(message),
      mediaUrls: uploadUrls(message.attachments),
      link: null,
    };
  },
  hide: async (ctx, id) => {
    const stored = ctx.db
      .selectFrom('messages')
      .select(['conversationId', 'seq', 'authorId', 'attachments'])
      .where((eb) => eb.and({ id, deleted: false }));
    const found = await stored.executeTakeFirst();
    if (!found) return;
    await lockConversations(ctx, [found.conversationId]);
    const message = await stored.executeTakeFirst();
    if (message) await eraseMessage(ctx, message, null);
  },
  // Reports alone never hide a message, so dismissing them has nothing to bring back.
  restore: () => Promise.resolve(),
};
