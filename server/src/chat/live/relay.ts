import { sql } from 'kysely';
import { probe } from '../../platform/database/conditions';
import type { LogFrame } from '@student-career/contract/chat/frames';

import { relationChanged } from '../../people/relations/relations';
import type { Context } from '../../platform/context';
import { IS_LISTED } from '../conversations/inbox';
import { changedFor, chatEvents, isEntry } from '../events';
import type { ChatEvent } from '../events';
import { selectMemberships } from '../membership';
import { toMessage } from '../messages/select';
import type { MessageRow } from '../messages/select';
import { Batcher } from './batcher';
import { encode } from './connection';
import { readEntries } from './entries';
import type { Hub } from './hub';
import { Rosters } from './rosters';
import type { Roster } from './rosters';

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

/** No message goes by a roster older than itself, so whoever was removed gets nothing newer. */
const deliver = async (ctx: Context, hub: Hub, known: Rosters, events: ChatEvent[]): Promise<void> => {
  const messages = await readEntries(ctx, events.filter(isEntry));
  const rosters = await known.read([
    ...messages.values(),
    ...events.filter((event) => 'conversationId' in event),
  ]);
  for (const event of events) {
    if (isEntry(event)) {
      const [conversationId, , position] = event;
      const row = messages.get(event)?.row;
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

/** A follow or a block can change any conversation that the two people share, or in which one invited the other. */
const readAffected = (ctx: Context, people: [string, string]) => {
  const other = sql`case members.user_id when ${people[0]} then ${people[1]}::uuid else ${people[0]}::uuid end`;
  return selectMemberships(ctx)
    .select(['userId', 'conversationId'])
    .where('userId', 'in', people)
    .where(IS_LISTED)
    .where(
      sql<boolean>`((invited_by = ${other} and not accepted)
        or ${probe(sql`from members peer where peer.conversation_id = conversations.id and peer.user_id = ${other}`)}
        or ${probe(sql`from messages where author_id = ${other} and messages.conversation_id = conversations.id`)})`,
    )
    .execute();
};

/** Passes what any process has committed on to this process's sockets, in the order of the commits. */
export const startRelay = (ctx: Context, hub: Hub): void => {
  const rosters = new Rosters(ctx);
  const relay = new Batcher<ChatEvent>(ctx, (events) =>
    deliver(ctx, hub, rosters, events).catch((error: unknown) => {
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
