import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { Batcher } from '../live/batcher';

const MESSAGES_PER_FILING = 250;

/**
 * New messages' words wait in a list, where searches find them too, until somebody files them in the index.
 * Left to PostgreSQL, that is a sender, with everyone else queued behind. Tell the result how many were stored.
 */
export const createWordFiler = (ctx: Context): ((count: number) => void) => {
  const filing = new Batcher<null>(ctx, async () => {
    await sql`select gin_clean_pending_list('messages_words_idx')`.execute(ctx.db);
  });
  let unfiled = 0;
  return (count) => {
    unfiled += count;
    if (unfiled < MESSAGES_PER_FILING) return;
    unfiled = 0;
    filing.add(null);
  };
};
