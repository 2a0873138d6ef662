import { previewOf } from '@student-career/contract/chat/rules';

import { notFound } from '../../platform/refusal';
import type { Reportable } from '../../platform/reportable';
import { ERASED, rewrite } from '../log';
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
      text: [message.text || previewOf(message), message.interview?.place].filter(Boolean).join('\n'),
      mediaUrls: message.imageUrl ? [message.imageUrl] : [],
      link: null,
    };
  },
  hide: async (ctx, id) => {
    const message = await ctx.db
      .selectFrom('messages')
      .select(['conversationId', 'seq'])
      .where((eb) => eb.and({ id, deleted: false }))
      .executeTakeFirst();
    if (!message) return;
    await lockConversations(ctx, [message.conversationId]);
    await rewrite(ctx, message, ERASED);
  },
  // Reports alone never hide a message, so dismissing them has nothing to bring back.
  restore: () => Promise.resolve(),
};
