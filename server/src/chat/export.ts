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

const ATTACHMENTS_WITHOUT_VOTERS = sql`to_jsonb(array(
  select case when attachment ? 'options' then jsonb_set(attachment, '{options}', to_jsonb(array(
    select choice - 'userIds' from jsonb_array_elements(attachment -> 'options') as choice))) else attachment end
  from jsonb_array_elements(own.attachments) as attachment))`;

/** Says which message was answered, and nothing of what it holds. */
const ANSWERED_MESSAGE = {
  message_id: sql`own.id`,
  conversation_id: sql`own.conversation_id`,
  conversation_name: conversationName,
};

export const CHAT_EXPORT: ExportSections = {
  members: { owner: 'user_id', orderBy: ['conversation_id'], add: { conversation_name: conversationName } },
  messages: {
    owner: 'author_id',
    orderBy: IN_THREAD_ORDER,
    omit: ['author_id', 'reactions', 'words', 'attachments', 'attachment_text', 'has_links'],
    add: { conversation_name: conversationName, attachments: ATTACHMENTS_WITHOUT_VOTERS },
  },
  reactions: {
    table: 'messages',
    owner: (userId) => sql`own.reactions <> '[]' and own.reactions @> ${toJson([{ userIds: [userId] }])}`,
    orderBy: IN_THREAD_ORDER,
    omit: 'all',
    add: {
      ...ANSWERED_MESSAGE,
      emoji: (userId) => sql`(
        select reaction ->> 'emoji' from jsonb_array_elements(own.reactions) as reaction
        where reaction -> 'userIds' @> ${toJson([userId])} limit 1)`,
    },
  },
  votes: {
    table: 'messages',
    owner: (userId) =>
      sql`own.attachments <> '[]' and own.attachments @> ${toJson([{ options: [{ userIds: [userId] }] }])}`,
    orderBy: IN_THREAD_ORDER,
    omit: 'all',
    add: {
      ...ANSWERED_MESSAGE,
      chosen: (userId) => sql`to_jsonb(array(
        select choice - 'userIds' from jsonb_path_query(own.attachments, '$[*].options[*]') as choice
        where choice -> 'userIds' @> ${toJson([userId])}))`,
    },
  },
  group_invites: {
    owner: 'created_by',
    orderBy: ['seq'],
    omit: ['code'],
    add: { conversation_name: conversationName },
  },
  group_standings: { owner: 'user_id', orderBy: ['seq'] },
  listed_groups: { owner: 'listed_by', orderBy: ['seq'], add: { conversation_name: conversationName } },
  starred_messages: { owner: 'user_id', orderBy: ['seq'] },
};
