import type { Message, NewMessage } from '@student-career/contract/chat-messages';

import { perServer } from '../../platform/context';
import type { Context } from '../../platform/context';
import { createRateLimit } from '../../platform/rate-limit';
import { notFound, Refusal } from '../../platform/refusal';
import { Batcher } from '../live/batcher';
import { requireMembership } from '../membership';
import { readMessage } from './history';
import { prepareMessage } from './prepare';
import type { PreparedMessage, Sender } from './prepare';
import { storeMessages } from './store';
import type { Stored } from './store';

interface Waiting {
  message: PreparedMessage;
  settle: (outcome: Stored | Error | undefined) => void;
}

const commit = async (ctx: Context, batch: Waiting[]): Promise<void> => {
  try {
    const outcomes = await storeMessages(
      ctx,
      batch.map(({ message }) => message),
    );
    batch.forEach(({ settle }, index) => settle(outcomes[index]));
  } catch (error) {
    // A message that breaks a constraint, as when its image was just deleted, must not take others with it.
    const isOnesFault = batch.length > 1 && /^2[23]/.test((error as { code?: string }).code ?? '');
    if (isOnesFault) for (const waiting of batch) await commit(ctx, [waiting]);
    else for (const { settle } of batch) settle(error as Error);
  }
};

const findRepeat = (ctx: Context, sender: Sender, clientId: string) =>
  ctx.db
    .selectFrom('messages')
    .select('seq')
    .where((eb) => eb.and({ ...sender, clientId }))
    .executeTakeFirst();

/** Takes messages from every socket and request of this process, and commits them in batches. */
export class PostOffice {
  private readonly batches: Batcher<Waiting>;
  private readonly countSend: (userId: string) => void;
  /** For each author, when their latest message will have joined the queue. */
  private readonly queued = new Map<string, Promise<unknown>>();

  constructor(private readonly ctx: Context) {
    this.batches = new Batcher(ctx, (batch) => commit(ctx, batch));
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
      // What a message refers to may have gone since its first try was stored.
      const first =
        error instanceof Refusal && given.clientId && (await findRepeat(this.ctx, sender, given.clientId));
      if (!first) throw error;
      return { seq: first.seq, repeated: true };
    }
  }

  async readStored({ authorId, conversationId }: Sender, { seq }: Stored): Promise<Message> {
    const message = await readMessage(
      this.ctx,
      await requireMembership(this.ctx, authorId, conversationId),
      seq,
    );
    if (!message) throw notFound('message')();
    return message;
  }

  private enqueue(sender: Sender, given: NewMessage): Promise<Stored> {
    return new Promise((resolve, reject) => {
      const settle: Waiting['settle'] = (outcome = new Error('The message was given no answer.')) =>
        outcome instanceof Error ? reject(outcome) : resolve(outcome);
      const turn: Promise<unknown> = (this.queued.get(sender.authorId) ?? Promise.resolve())
        .then(async () =>
          this.batches.add({ message: await prepareMessage(this.ctx, sender, given), settle }),
        )
        .catch(reject)
        .then(() => this.queued.get(sender.authorId) === turn && this.queued.delete(sender.authorId));
      this.queued.set(sender.authorId, turn);
    });
  }
}

export const postOffice = perServer((ctx) => new PostOffice(ctx));
