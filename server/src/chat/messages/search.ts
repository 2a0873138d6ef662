import type { MessageHit, searchMessages } from '@student-career/contract/chat-messages';
import { DELETED_USER } from '@student-career/contract/chat-rules';
import type { QueryOf } from '@student-career/contract/endpoint';
import type { Page } from '@student-career/contract/paging';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { pageBySeq } from '../../platform/paging';
import { TITLE } from '../conversations/inbox';
import { selectMessages, toMessage } from './select';

export const findMessages = async (
  ctx: Context,
  userId: string,
  { q, conversationId, ...paging }: QueryOf<typeof searchMessages>,
): Promise<Page<MessageHit>> => {
  const matches = selectMessages(ctx)
    .innerJoin('members', 'members.conversationId', 'messages.conversationId')
    .innerJoin('conversations', 'conversations.id', 'members.conversationId')
    .select(['members.joinedSeq', 'conversations.isGroup', TITLE.as('title')])
    .where((eb) => eb.and({ 'members.userId': userId, 'members.conversationId': conversationId }))
    .whereRef('messages.seq', '>=', 'members.joinedSeq')
    .where(sql<boolean>`messages.words @@ starting_with(${q})`);
  const page = await pageBySeq(matches, 'messages.serial', paging);
  return {
    ...page,
    items: page.items.map(({ joinedSeq, isGroup, title, ...row }) => ({
      message: toMessage(row, joinedSeq),
      conversationTitle: title ?? DELETED_USER,
      isGroup,
    })),
  };
};
