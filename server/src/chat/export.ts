import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import { toJson } from '../platform/database/tables';
import type { ExportSections } from '../platform/export-section';

/** A group's name, or the other person's. Null after leaving, since the name may be newer than that. */
const conversationName = (userId: string): RawBuilder<unknown> => sql`(
  select coalesce(conversations.name, (
    select users.name from members as peer join users on users.id = peer.user_id
    where peer.conversation_id = own.conversation_id and peer.user_id <> ${userId} limit 1))
  from conversations join members on members.conversation_id = conversations.id
  where conversations.id = own.conversation_id and members.user_id = ${userId})`;

const IN_THREAD_ORDER = ['conversation_id', 'seq'];

export const CHAT_EXPORT: ExportSections = {
  members: { owner: 'user_id', orderBy: ['conversation_id'], add: { conversation_name: conversationName } },
  messages: {
    owner: 'author_id',
    orderBy: IN_THREAD_ORDER,
    omit: ['author_id', 'reactions', 'words'],
    add: { conversation_name: conversationName },
  },
  reactions: {
    table: 'messages',
    owner: (userId) => sql`own.reactions <> '[]' and own.reactions @> ${toJson([{ userIds: [userId] }])}`,
    orderBy: IN_THREAD_ORDER,
    omit: 'all',
    add: {
      message_id: sql`own.id`,
      conversation_id: sql`own.conversation_id`,
      conversation_name: conversationName,
      emoji: (userId) => sql`(
        select reaction ->> 'emoji' from jsonb_array_elements(own.reactions) as reaction
        where reaction -> 'userIds' @> ${toJson([userId])} limit 1)`,
    },
  },
};
