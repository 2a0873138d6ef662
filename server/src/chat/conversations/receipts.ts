import type { Receipt } from '@student-career/contract/chat/frames';
import { sql } from 'kysely';

import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { toJson } from '../../platform/database/tables';
import { announce } from '../events';
import type { Signal } from '../events';
import { GIVES_SIGNALS } from '../membership';

/** A device says that it has received, or that its user has read, up to `seq`. */
export interface Progress {
  type: 'delivered' | 'read';
  userId: string;
  conversationId: string;
  seq: number;
}

interface Moved extends Receipt {
  conversationId: string;
  rosterVersion: number;
  readSeq: number;
  wasRead: boolean;
  signals: boolean;
}

const moveMarks = async (ctx: Context, reports: Progress[]): Promise<Moved[]> => {
  const { rows } = await sql<Moved>`
    with reported as (
      select "conversationId" as conversation_id, "userId" as user_id,
        max(seq) as delivered, max(seq) filter (where type = 'read') as read
      from json_to_recordset(${toJson(reports)}) as given (type text, "userId" uuid, "conversationId" uuid, seq integer)
      group by 1, 2
    ), allowed as (
      select member.*, least(delivered, position) as delivered, least(coalesce(read, 0), position) as read,
        read is not null as was_read
      from reported, lateral (
        select members.conversation_id, members.user_id, position, roster_version, read_receipts, ${GIVES_SIGNALS} as signals
        from members
        join conversations on conversations.id = members.conversation_id
        join users on users.id = members.user_id
        where members.conversation_id = reported.conversation_id and members.user_id = reported.user_id
        limit 1
      ) as member
    )
    update members set
      read_seq = greatest(read_seq, read),
      delivered_seq = greatest(delivered_seq, case when signals and delivered >= joined_seq then delivered end),
      seen_seq = greatest(seen_seq, case when signals and read_receipts and read >= joined_seq then read end)
    from allowed
    where members.conversation_id = allowed.conversation_id and members.user_id = allowed.user_id
    returning members.user_id as id, members.conversation_id, roster_version, read_seq, delivered_seq, seen_seq,
      was_read, signals
  `.execute(ctx.db);
  return rows;
};

/** Moves any number of members' marks, only ever forwards, and sends each conversation one frame about them. */
export const recordProgress = (root: Context, reports: Progress[]): Promise<void> =>
  inTransaction(root, async (ctx) => {
    const events: Signal[] = [];
    const receipts = new Map<string, Receipt[]>();
    for (const moved of await moveMarks(ctx, reports)) {
      const { id, conversationId, rosterVersion, readSeq, deliveredSeq, seenSeq } = moved;
      if (moved.wasRead) events.push({ userId: id, frame: { type: 'read', conversationId, seq: readSeq } });
      if (!moved.signals) continue;
      const members = receipts.get(conversationId) ?? [];
      receipts.set(conversationId, members);
      if (members.push({ id, deliveredSeq, seenSeq }) > 1) continue;
      events.push({ conversationId, rosterVersion, frame: { type: 'receipts', conversationId, members } });
    }
    await announce(ctx, events);
  });
