import type { LogFrame } from '@student-career/contract/chat-frames';
import { sql } from 'kysely';

import { relationChanged } from '../../people/relations';
import type { Context } from '../../platform/context';
import { builtOnce } from '../../platform/database/prepared';
import { IS_LISTED } from '../conversations/inbox';
import { changedFor, chatEvents } from '../events';
import type { ChatEvent, LogEntry } from '../events';
import { selectMemberships } from '../membership';
import { isAmong, selectMessages, toMessage } from '../messages/select';
import type { MessageRow } from '../messages/select';
import { Batcher } from './batcher';
import { encode } from './connection';
import type { Hub } from './hub';

type Roster = [userId: string, joinedSeq: number][];

const isEntry = (event: ChatEvent): event is LogEntry => Array.isArray(event);

const readEntries = async (ctx: Context, entries: LogEntry[]): Promise<Map<string, MessageRow>> => {
  const rows = entries.length > 0 ? await selectMessages(ctx).where(isAmong(entries)).execute() : [];
  return new Map(rows.map((row) => [row.conversationId + row.seq, row]));
};

const selectRosters = builtOnce((ctx, ids: string[]) =>
  ctx.db
    .selectFrom(sql<{ id: string }>`unnest(${ids}::uuid[])`.as<'given'>(sql`given (id)`))
    .select('id')
    .select(
      sql<Roster | null>`(select json_agg(json_build_array(user_id, joined_seq)) from members where conversation_id = id)`.as(
        'roster',
      ),
    ),
);

const readRosters = async (ctx: Context, events: ChatEvent[]): Promise<Map<string, Roster>> => {
  const ids = events.flatMap((event) =>
    isEntry(event) ? event[0] : 'userId' in event ? [] : event.conversationId,
  );
  if (ids.length === 0) return new Map();
  const rows = await selectRosters(ctx, [...new Set(ids)]);
  return new Map(rows.map(({ id, roster }) => [id, roster ?? []]));
};

const deliverEntry = (hub: Hub, row: MessageRow, position: number, roster: Roster): void => {
  const type: LogFrame['type'] = position > row.seq ? 'message_changed' : row.line ? 'line' : 'message';
  const frameFor = (joinedSeq: number): Buffer => encode({ type, position, ...toMessage(row, joinedSeq) });
  const whole = frameFor(0);
  for (const [userId, joinedSeq] of roster) {
    if (joinedSeq <= row.seq) {
      hub.send(userId, row.original && joinedSeq > row.original.seq ? frameFor(joinedSeq) : whole);
    } else if (joinedSeq < position) {
      hub.tell([userId], { type: 'skipped', conversationId: row.conversationId, position });
    }
  }
};

/** Members are read after the messages, never cached, so whoever was removed gets nothing newer. */
const deliver = async (ctx: Context, hub: Hub, events: ChatEvent[]): Promise<void> => {
  const messages = await readEntries(ctx, events.filter(isEntry));
  const rosters = await readRosters(ctx, events);
  for (const event of events) {
    if (isEntry(event)) {
      const [conversationId, seq, position] = event;
      const row = messages.get(conversationId + seq);
      if (row) deliverEntry(hub, row, position, rosters.get(conversationId) ?? []);
    } else if ('userId' in event) {
      hub.tell([event.userId], event.frame);
    } else {
      const typist = event.frame.type === 'typing' && event.frame.userId;
      const memberIds = (rosters.get(event.conversationId) ?? []).map(([userId]) => userId);
      hub.tell(
        memberIds.filter((userId) => userId !== typist),
        event.frame,
      );
    }
  }
};

/** A follow or a block can change the two people's direct conversation, and one's invitations from the other. */
const readAffected = (ctx: Context, people: [string, string]) =>
  selectMemberships(ctx)
    .select(['userId', 'conversationId'])
    .where('userId', 'in', people)
    .where(IS_LISTED)
    .where((eb) =>
      eb('pair', '=', people.toSorted().join(' ')).or(
        eb('invitedBy', 'in', people).and('accepted', '=', false),
      ),
    )
    .execute();

/** Passes what any process has committed on to this process's sockets, in the order of the commits. */
export const startRelay = (ctx: Context, hub: Hub): void => {
  const relay = new Batcher<ChatEvent>(ctx, (events) =>
    deliver(ctx, hub, events).catch((error: unknown) => {
      hub.resync();
      throw error;
    }),
  );
  ctx.bus.subscribe(chatEvents, (events) => hub.isEmpty || relay.add(...events));
  ctx.bus.subscribe(relationChanged, async (people) => {
    if (people.some((id) => hub.of(id).length > 0))
      relay.add(...(await readAffected(ctx, people)).map(changedFor));
  });
};
