import type { Message, NewMessage } from '@student-career/contract/chat/messages';
import { sql } from 'kysely';
import type { DatabaseError } from 'pg';

import { perServer } from '../../platform/context';
import type { Context } from '../../platform/context';
import { createRateLimit } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import { Batcher } from '../live/batcher';
import { findMembership } from '../membership';
import { readMessage } from './history';
import { prepareMessage } from './prepare';
import type { PreparedMessage } from './prepare';
import type { Sender } from '../attachments/handler';
import { storeMessages } from './store';
import type { Stored } from './store';
import { createWordIndexer } from './word-index';

interface Waiting {
  message: PreparedMessage;
  settle: (outcome: Stored | Error | undefined) => void;
}

/** For each message, the `seq` under which it was stored before, if it was. */
const findFirsts = async (
  ctx: Context,
  messages: (Sender & Pick<NewMessage, 'clientId'>)[],
): Promise<(number | null)[]> => {
  const { rows } = await sql<{ seq: number | null }>`
    select (
      select seq from messages
      where author_id = given.author_id and conversation_id = given.conversation_id and client_id = given.client_id
    )
    from unnest(
      ${messages.map((message) => message.authorId)}::uuid[],
      ${messages.map((message) => message.conversationId)}::uuid[],
      ${messages.map((message) => message.clientId ?? null)}::text[]
    ) as given (author_id, conversation_id, client_id)
  `.execute(ctx.db);
  return rows.map(({ seq }) => seq);
};

/** Answers the messages that are already stored, and returns the others. */
const settleRepeats = async (ctx: Context, batch: Waiting[]): Promise<Waiting[]> => {
  const firsts = await findFirsts(
    ctx,
    batch.map(({ message }) => message),
  );
  return batch.filter(({ settle }, index) => {
    const seq = firsts[index];
    if (seq) settle({ seq, repeated: true });
    return !seq;
  });
};

/** Settles every message of the batch. */
const commit = async (ctx: Context, batch: Waiting[]): Promise<void> => {
  if (batch.length === 0) return;
  try {
    const outcomes = await storeMessages(
      ctx,
      batch.map(({ message }) => message),
    );
    batch.forEach(({ settle }, index) => settle(outcomes[index]));
  } catch (error) {
    const { code = '', constraint } = error as DatabaseError;
    const rest =
      constraint === 'once_per_client_id' ? await settleRepeats(ctx, batch).catch(() => batch) : batch;
    if (rest.length < batch.length) return commit(ctx, rest);
    // A message that breaks a constraint, as when its image was just deleted, must not take others with it.
    const isOneMessagesFault = batch.length > 1 && /^2[23]/.test(code);
    if (isOneMessagesFault) for (const waiting of batch) await commit(ctx, [waiting]);
    else for (const { settle } of batch) settle(error as Error);
  }
};

/** Takes messages from every socket and request of this process, and commits them in batches. */
export class SendQueue {
  private readonly batches: Batcher<Waiting>;
  private readonly countSend: (userId: string) => void;
  /** For each author, when their latest message will have joined the queue. */
  private readonly queued = new Map<string, Promise<unknown>>();

  constructor(private readonly ctx: Context) {
    const noteStored = createWordIndexer(ctx);
    this.batches = new Batcher(ctx, async (batch) => {
      await commit(ctx, batch);
      noteStored(batch.length);
    });
    this.countSend = createRateLimit(ctx, {
      name: 'messages',
      perMinute: ctx.config.requestsPerMinute / 2,
      why: 'You are sending too fast.',
    });
  }

  /** Resolves once the message is committed. One author's messages keep the order in which they came. */
  async send(sender: Sender, given: NewMessage): Promise<Stored> {
    this.countSend(sender.authorId);
    try {
      return await this.enqueue(sender, given);
    } catch (error) {
      // What a message refers to, or the right to send it, may have gone since its first try was stored.
      const { clientId } = given;
      const [seq] =
        error instanceof Refusal && clientId ? await findFirsts(this.ctx, [{ ...sender, clientId }]) : [];
      if (!seq) throw error;
      return { seq, repeated: true };
    }
  }

  async readStored({ authorId, conversationId }: Sender, { seq }: Stored): Promise<Message> {
    const member = await findMembership(this.ctx, authorId, conversationId);
    const message = member && (await readMessage(this.ctx, member, seq));
    if (!message) throw new Refusal('CONFLICT', 'It was delivered before you left the conversation.');
    return message;
  }

  private enqueue(sender: Sender, given: NewMessage): Promise<Stored> {
    return new Promise((resolve, reject) => {
      const settle: Waiting['settle'] = (outcome = new Error('The message was given no answer.')) =>
        outcome instanceof Error ? reject(outcome) : resolve(outcome);
      const queuing: Promise<unknown> = (this.queued.get(sender.authorId) ?? Promise.resolve())
        .then(async () =>
          this.batches.add({ message: await prepareMessage(this.ctx, sender, given), settle }),
        )
        .catch(reject)
        .then(() => this.queued.get(sender.authorId) === queuing && this.queued.delete(sender.authorId));
      this.queued.set(sender.authorId, queuing);
    });
  }
}

export const sendQueue = perServer((ctx) => new SendQueue(ctx));
