import { MINUTE_MS } from '@student-career/contract/time';

import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';

/** Returns a function that counts one action by an account, and refuses past the minute's allowance. */
export const createRateLimit = (ctx: Context, perMinute: number, why: string): ((userId: string) => void) => {
  const counts = new Map<string, number>();
  let countedMinute = 0;
  return (userId) => {
    const minute = Math.floor(ctx.now().getTime() / MINUTE_MS);
    if (minute !== countedMinute) counts.clear();
    countedMinute = minute;
    const count = (counts.get(userId) ?? 0) + 1;
    if (count > perMinute) throw new Refusal('RATE_LIMITED', `${why} Try again in a minute.`);
    counts.set(userId, count);
  };
};
