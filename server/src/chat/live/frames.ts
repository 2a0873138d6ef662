import type { ClientFrame, ServerFrame } from '@student-career/contract/chat/frames';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { explainError } from '../../platform/http/errors';
import { createRateLimit } from '../../platform/rate-limit';
import { trafficOf } from '../../platform/traffic';
import { recordProgress } from '../conversations/receipts';
import type { Progress } from '../conversations/receipts';
import { announce } from '../events';
import { GIVES_SIGNALS, selectMemberships } from '../membership';
import { sendQueue } from '../messages/send';
import { Batcher } from './batcher';
import { encode } from './connection';
import type { Connection } from './connection';
import { parseFrame, readJson } from './parse';

/** Receipts gather this long, so that a group of 50 hears of them in one frame and not in 50. */
const RECEIPT_PAUSE_MS = 200;
const FRAMES_PER_REQUEST = 3;

interface Typist {
  userId: string;
  conversationId: string;
}

const announceTyping = async (ctx: Context, typists: Typist[]): Promise<void> => {
  const allowed = await selectMemberships(ctx)
    .select(['userId', 'conversationId'])
    .where(
      sql<boolean>`(members.user_id, members.conversation_id) in (select * from unnest(
        ${typists.map(({ userId }) => userId)}::uuid[], ${typists.map(({ conversationId }) => conversationId)}::uuid[]))`,
    )
    .where(GIVES_SIGNALS)
    .execute();
  await announce(
    ctx,
    allowed.map((typist) => ({
      conversationId: typist.conversationId,
      frame: { type: 'typing', ...typist },
    })),
  );
};

/** Returns the function that acts on what devices send. A refused frame is answered, and the socket stays open. */
export const createFrameHandler = (
  ctx: Context,
): ((connection: Connection, text: string) => Promise<void>) => {
  const queue = sendQueue(ctx);
  const progress = new Batcher<Progress>(ctx, (reports) => recordProgress(ctx, reports), RECEIPT_PAUSE_MS);
  const typing = new Batcher<Typist>(ctx, (typists) => announceTyping(ctx, typists));
  const countFrame = createRateLimit(ctx, {
    name: 'frames',
    perMinute: ctx.config.requestsPerMinute * FRAMES_PER_REQUEST,
    why: 'Too many frames.',
  });

  const act = async (userId: string, frame: ClientFrame): Promise<ServerFrame | void> => {
    if (frame.type === 'ping') return { type: 'pong' };
    const { conversationId } = frame;
    if (frame.type === 'typing') return typing.add({ userId, conversationId });
    if (frame.type !== 'send') return progress.add({ ...frame, userId });

    const sender = { conversationId, authorId: userId };
    const stored = await queue.send(sender, frame);
    // A new message reaches its sender through the relay, as it does everyone.
    if (stored.repeated)
      return { type: 'message', position: stored.seq, ...(await queue.readStored(sender, stored)) };
  };

  return async (connection, text) => {
    const input = readJson(text);
    try {
      countFrame(connection.userId);
      trafficOf(ctx).actions++;
      const answer = await act(connection.userId, parseFrame(input));
      if (answer) connection.send(encode(answer));
    } catch (err) {
      const refusal = explainError(err);
      if (refusal.code === 'INTERNAL') ctx.log.error({ err }, 'A frame failed');
      const clientId = typeof input?.clientId === 'string' ? input.clientId : null;
      connection.send(encode({ type: 'error', ...refusal, clientId }));
    }
  };
};
