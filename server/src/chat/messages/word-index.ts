import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { Batcher } from '../live/batcher';

const MESSAGES_PER_FLUSH = 250;

/**
 * A GIN index collects new words in a pending list. When that is full, PostgreSQL makes the inserting statement
 * empty it, which delays every message queued behind. So it is emptied here, in the background.
 * Call the result with the number of messages stored.
 */
export const createWordIndexer = (ctx: Context): ((count: number) => void) => {
  const flushes = new Batcher<null>(ctx, async () => {
    await sql`select gin_clean_pending_list('messages_words_idx')`.execute(ctx.db);
  });
  let pending = 0;
  return (count) => {
    pending += count;
    if (pending < MESSAGES_PER_FLUSH) return;
    pending = 0;
    flushes.add(null);
  };
};
