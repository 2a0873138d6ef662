import { newMeeting } from '@student-career/contract/chat/attachments/meeting';
import { closePoll, newPoll } from '@student-career/contract/chat/attachments/poll';
import { createInvite, joinByInvite } from '@student-career/contract/chat/groups';
import { settleMeeting } from '@student-career/contract/chat/meetings';
import { selectBadge, selectInbox, selectRequestCount } from '@student-career/chat-sync/select';
import { MAX_WINDOW } from '@student-career/chat-sync/window';
import {
  addMembers,
  getBadge,
  INBOX_FILTERS,
  listConversations,
  removeMember,
  updateGroup,
  updateMember,
} from '@student-career/contract/chat/conversations';
import {
  deleteMessage,
  editMessage,
  getHistory,
  pinMessage,
  reactToMessage,
  voteOnMessage,
} from '@student-career/contract/chat/messages';
import type { Message } from '@student-career/contract/chat/messages';
import { quoteOf } from '@student-career/contract/chat/rules';
import { blockPerson, unblockPerson } from '@student-career/contract/people/relations';
import { expect } from 'vitest';

import { Refused } from '../../../testing/client';
import type { Tester, TestServer } from '../../../testing/server';
import { sendQueue } from '../messages/send';
import { signUpCircle, startChat } from './device';
import { callUnchecked, localFile, localPhoto, Phone } from './phone';

/** Who acts, where, and a number from which the action takes its other choices. */
export interface Move {
  phone: Phone;
  id: string;
  pick: number;
  other: Tester;
  /** One of the last few that the phone shows or, now and then, an old one. */
  message: Message | undefined;
  world: World;
}

const onMessage =
  (act: (owner: Tester, params: { id: string }, move: Move) => Promise<unknown>) => (move: Move) =>
    move.message && act(move.phone.owner, { id: move.message.id }, move);

const memberParams = ({ id, other }: Move) => ({ params: { id, userId: other.id } });

const SLOTS = ['2100-01-01T10:00:00.000Z', '2100-01-02T10:00:00.000Z'];

const ATTACHMENTS = [
  () => [localPhoto(), localPhoto()],
  () => [localFile()],
  () => [newPoll({ question: 'Where?', options: ['Here', 'There'] })],
  () => [newMeeting({ slots: SLOTS, minutes: 30, place: '' }, { title: 'Revision', application: null })],
];

const newestWith = ({ phone, id }: Move, ...kinds: string[]) =>
  phone.state.threads[id]?.messages.findLast(({ attachments }) =>
    attachments.some(({ kind }) => kinds.includes(kind)),
  );

export const ACTIONS = {
  send: ({ world, phone, id, pick, other }: Move) =>
    world.sent.push(phone.engine.send(id, { text: `Text ${pick}`, mentions: pick % 3 ? [] : [other.id] })),
  reply: ({ world, phone, id, message }: Move) =>
    message && world.sent.push(phone.engine.send(id, { text: 'Reply', replyTo: quoteOf(message) })),
  attach: ({ world, phone, id, pick }: Move) =>
    world.sent.push(phone.engine.send(id, { attachments: ATTACHMENTS[pick % 4]!() })),
  discard: ({ world, phone }: Move) => {
    const last = phone.state.outbox.at(-1);
    if (!last) return;
    world.discarded.push(last.clientId);
    phone.engine.discard(last.clientId);
  },
  vote: (move: Move) => {
    const params = newestWith(move, 'poll', 'meeting');
    return params && move.phone.owner.call(voteOnMessage, { params, body: { options: [move.pick % 2] } });
  },
  settle: (move: Move) => {
    const params = newestWith(move, 'poll', 'meeting');
    if (params?.poll) return move.phone.owner.call(closePoll, { params });
    return (
      params && move.phone.owner.call(settleMeeting, { params, body: { slot: SLOTS[move.pick % 3] ?? null } })
    );
  },
  flood: ({ world, phone, id, pick }: Move) => world.flood(phone.owner, id, pick % 130),
  edit: onMessage((_, params, { world, message, pick }) =>
    world.authorOf(message!).call(editMessage, { params, body: { text: `Edit ${pick}`, mentions: [] } }),
  ),
  erase: onMessage((_, params, { world, message }) =>
    world.authorOf(message!).call(deleteMessage, { params }),
  ),
  react: onMessage((owner, params, { pick }) =>
    owner.call(reactToMessage, { params, body: { emoji: ['👍', '🎉', null][pick % 3]! } }),
  ),
  pin: onMessage((owner, params, { pick }) =>
    owner.call(pinMessage, { params, body: { pinned: pick % 3 > 0 } }),
  ),
  add: ({ world, id, other }: Move) =>
    world.people[0]!.call(addMembers, { params: { id }, body: { memberIds: [other.id] } }),
  joinByLink: async ({ world, id, other }: Move) => {
    const { code } = await world.people[0]!.call(createInvite, { params: { id }, body: {} });
    await other.call(joinByInvite, { params: { code } });
  },
  remove: (move: Move) =>
    move.other !== move.world.people[0] && move.world.people[0]!.call(removeMember, memberParams(move)),
  promote: (move: Move) =>
    move.phone.owner.call(updateMember, { ...memberParams(move), body: { isAdmin: true } }),
  rename: ({ phone, id, pick }: Move) =>
    phone.owner.call(updateGroup, { params: { id }, body: { name: `Group ${pick}` } }),
  block: ({ phone, other, pick }: Move) =>
    phone.owner.call(pick % 3 ? unblockPerson : blockPerson, { params: { userId: other.id } }),
  settings: ({ phone, id, pick }: Move) =>
    phone.engine
      .updateSettings(id, { [['pinned', 'muted', 'archived', 'markedUnread'][pick % 4]!]: pick % 3 > 0 })
      .catch(() => undefined),
  read: ({ phone, id, message }: Move) => phone.engine.markRead(id, message?.seq),
  scroll: ({ phone: { engine }, id, pick, message }: Move) => {
    engine.setView(id, pick % 7 ? { atEnd: pick % 2 === 0, seq: message?.seq } : null);
    void [
      () => engine.loadOlder(id),
      () => engine.loadNewer(id),
      () => engine.jumpTo(id, (message?.seq ?? 0) >> 1),
    ][pick % 3]!();
  },
  lag: ({ phone, pick }: Move) => (phone.lagMs = pick % 60),
  deafen: ({ phone }: Move) => (phone.deaf = true),
  disconnect: ({ phone }: Move) => phone.setOnline(false),
  reconnect: ({ phone }: Move) => phone.setOnline(true),
  restartPhone: async ({ world, phone }: Move) => {
    await phone.restart();
    world.openEverything(phone);
  },
};

export type Step = [action: keyof typeof ACTIONS, phone: number, conversation: number, pick: number];

const readWholeThread = async (reader: Tester, id: string): Promise<Message[] | null> => {
  const messages: Message[] = [];
  for (let more = true; more;) {
    const query = { before: messages[0]?.seq, limit: 100 };
    const page = await callUnchecked(reader, getHistory, { params: { id }, query }).catch((error) => {
      if (error.code !== 'NOT_FOUND') throw error;
    });
    if (!page) return null;
    messages.unshift(...page.items);
    more = page.hasOlder;
  }
  return messages;
};

/** Four people on five phones, in two groups and a direct conversation that begins as a request. */
export class World {
  readonly sent: string[] = [];
  readonly discarded: string[] = [];
  people: Tester[] = [];
  phones: Phone[] = [];
  private ids: string[] = [];

  constructor(private readonly server: TestServer) {}

  async create(): Promise<void> {
    const [amara, mei, ravi, sade] = (this.people = await signUpCircle(
      this.server,
      'Amara',
      'Mei',
      'Ravi',
      'Sade',
    ));
    const chats = [
      await startChat(amara, [mei, ravi], 'Long'),
      await startChat(amara, [mei, sade], 'Short'),
      await startChat(ravi, [mei]),
    ];
    this.ids = chats.map(({ id }) => id);
    await this.flood(amara, this.ids[0]!, MAX_WINDOW + 20);
    await this.flood(ravi, this.ids[2]!, 1);
    this.phones = await Promise.all(
      [...this.people, mei].map((owner) => new Phone(this.server, owner).start()),
    );
    for (const phone of this.phones) this.openEverything(phone);
  }

  openEverything({ engine }: Phone): void {
    for (const filter of INBOX_FILTERS) void engine.loadInbox(filter);
    for (const id of this.ids) engine.openThread(id);
  }

  authorOf({ authorId }: Message): Tester {
    return this.people.find(({ id }) => id === authorId)!;
  }

  flood({ id: authorId }: Tester, conversationId: string, count: number) {
    const queue = sendQueue(this.server.ctx);
    return Promise.allSettled(
      Array.from({ length: count }, (_, index) =>
        queue.send({ conversationId, authorId }, { text: `Flood ${index}` }),
      ),
    );
  }

  /** Many moves are not allowed where they fall. Being refused is part of the game, and breaking the server is not. */
  async play([action, phoneIndex, conversation, pick]: Step): Promise<void> {
    const phone = this.phones[phoneIndex % this.phones.length]!;
    const id = this.ids[conversation % this.ids.length]!;
    const shown = phone.state.threads[id]?.messages ?? [];
    const message = shown.at(-1 - (pick % (pick % 5 ? 4 : shown.length || 1)));
    this.server.advance(1000);
    try {
      await ACTIONS[action]({
        world: this,
        phone,
        id,
        pick,
        message,
        other: this.people[pick % this.people.length]!,
      });
    } catch (error) {
      if (!(error instanceof Refused && error.status < 500)) throw error;
    }
  }

  /** Throws unless the phone holds exactly what fetching everything again would give it. */
  async checkInStep({ owner, engine }: Phone): Promise<void> {
    expect(engine.getSnapshot().outbox.filter(({ state }) => state !== 'failed')).toEqual([]);
    for (const filter of INBOX_FILTERS) {
      const { items } = await callUnchecked(owner, listConversations, { query: { filter } });
      expect(selectInbox(engine.getSnapshot().conversations, filter), filter).toEqual(items);
    }
    const { badge, requests } = await owner.call(getBadge);
    expect([selectBadge(engine.getSnapshot()), selectRequestCount(engine.getSnapshot())]).toEqual([
      badge,
      requests,
    ]);

    for (const id of this.ids) {
      const whole = await readWholeThread(owner, id);
      const { messages, hasOlder, hasNewer, error } = engine.getSnapshot().threads[id]!;
      if (!whole) {
        expect({ messages, code: error?.code }).toEqual({ messages: [], code: 'NOT_FOUND' });
        continue;
      }
      const start = hasOlder ? whole.findIndex((message) => message.id === messages[0]?.id) : 0;
      expect(messages).toEqual(whole.slice(start, hasNewer ? start + messages.length : undefined));
      expect([hasOlder, hasNewer]).toEqual([start > 0, start + messages.length < whole.length]);
      expect(messages.length).toBeLessThanOrEqual(MAX_WINDOW);
    }
  }
}
