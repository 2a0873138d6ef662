import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { builtOnce } from '../../platform/database/prepared';
import type { LogEntry, MessageCopy } from '../events';
import { isAmong, selectMessages } from '../messages/select';
import type { MessageRow } from '../messages/select';

/** A message, and which members its conversation had while it read like this. */
export interface Found {
  row: MessageRow;
  conversationId: string;
  rosterVersion: number;
}

const ROSTER_VERSION = sql<number>`(select roster_version from conversations where id = messages.conversation_id)`;

const findAmong = builtOnce((ctx, conversationIds: string[], seqs: number[]) =>
  selectMessages(ctx).select(ROSTER_VERSION.as('rosterVersion')).where(isAmong(conversationIds, seqs)),
);

const fromCopy = (copy: MessageCopy): Found => ({
  conversationId: copy.conversationId,
  rosterVersion: copy.rosterVersion,
  row: {
    id: copy.id,
    conversationId: copy.conversationId,
    seq: copy.seq,
    version: copy.seq,
    authorId: copy.authorId,
    authorName: copy.authorName,
    authorAvatarUrl: copy.authorAvatarUrl,
    clientId: copy.clientId ?? null,
    text: copy.text ?? '',
    attachments: copy.attachments ?? [],
    line: null,
    mentions: copy.mentions ?? [],
    reactions: [],
    forwarded: copy.forwarded ?? false,
    pinned: false,
    deleted: false,
    editedAt: null,
    createdAt: copy.createdAt,
    original: null,
  },
});

/** The message of each entry, unless it is gone. Most entries bring a copy, and then there is no query. */
export const readEntries = async (ctx: Context, entries: LogEntry[]): Promise<Map<LogEntry, Found>> => {
  const bare = entries.filter(([, , , copy]) => !copy);
  const rows =
    bare.length > 0
      ? await findAmong(
          ctx,
          bare.map(([id]) => id),
          bare.map(([, seq]) => seq),
        )
      : [];
  const read = new Map(
    rows.map(({ rosterVersion, ...row }) => [
      row.conversationId + row.seq,
      { row, conversationId: row.conversationId, rosterVersion },
    ]),
  );

  const found = new Map<LogEntry, Found>();
  for (const entry of entries) {
    const [conversationId, seq, , copy] = entry;
    const message = copy ? fromCopy(copy) : read.get(conversationId + seq);
    if (message) found.set(entry, message);
  }
  return found;
};
