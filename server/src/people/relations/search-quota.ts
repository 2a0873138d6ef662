import { DAY_MS } from '@student-career/contract/platform/time';
import { LRUCache } from 'lru-cache';

import { perServer } from '../../platform/context';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';

/** Enough to fill several groups, and too few to copy the directory by trying one pair of letters after another. */
export const MAX_STRANGERS_A_DAY = 2000;

/** In memory, so that typing a name writes nothing to the database. */
const foundByDay = perServer(
  () => new LRUCache<string, Set<string>>({ maxSize: 200_000, sizeCalculation: ({ size }) => size + 1 }),
);

/** Refuses a page that would take an account past its quota. Finding somebody again costs nothing. */
export const countStrangersFound = (ctx: Context, viewerId: string, strangers: { id: string }[]): void => {
  const key = `${viewerId} ${Math.floor(ctx.now().getTime() / DAY_MS)}`;
  const found = new Set([...(foundByDay(ctx).get(key) ?? []), ...strangers.map(({ id }) => id)]);
  if (found.size > MAX_STRANGERS_A_DAY) {
    const limit = MAX_STRANGERS_A_DAY.toLocaleString('en');
    throw new Refusal('RATE_LIMITED', `Search can show you ${limit} new people a day. Try again tomorrow.`);
  }
  foundByDay(ctx).set(key, found);
};
