import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@student-career/contract/platform/time';

import { publish } from './bus';
import type { Topic } from './bus';
import type { Context } from './context';
import { Refusal } from './refusal';

/** A process tells the others each time that a key has used this much of its allowance there. */
const SHARE_STEP = 1 / 20;

interface Usage {
  from: string;
  minute: number;
  key: string;
  count: number;
}

export interface RateLimit {
  /** The same in every process, and no other limit's. */
  name: string;
  perMinute: number;
  why: string;
}

/** The limits count by the clock's minute, so that all processes start afresh together. */
export const secondsLeftInMinute = (ctx: Context): number => 60 - ctx.now().getUTCSeconds();

/**
 * Returns a function that counts one action by an account or address, and refuses past the minute's allowance.
 * Counting is in memory, so ordinary use costs no query. Each further process can let one step too many through.
 */
export const createRateLimit = (
  ctx: Context,
  { name, perMinute, why }: RateLimit,
): ((key: string) => void) => {
  const topic: Topic<Usage> = `rate:${name}`;
  const self = randomUUID();
  const step = Math.ceil(perMinute * SHARE_STEP);
  const counts = new Map<string, { here: number; elsewhere: number }>();
  let minute = 0;

  const countsOf = (key: string): { here: number; elsewhere: number } => {
    const current = Math.floor(ctx.now().getTime() / MINUTE_MS);
    if (current !== minute) counts.clear();
    minute = current;
    const used = counts.get(key) ?? { here: 0, elsewhere: 0 };
    counts.set(key, used);
    return used;
  };

  ctx.bus.subscribe(topic, (usage) => {
    const used = countsOf(usage.key);
    if (usage.from !== self && usage.minute === minute) used.elsewhere += usage.count;
  });

  return (key) => {
    const used = countsOf(key);
    if (used.here + used.elsewhere >= perMinute) {
      throw new Refusal('RATE_LIMITED', `${why} Try again in ${secondsLeftInMinute(ctx)} seconds.`);
    }
    if (++used.here % step !== 0 || !ctx.config.databaseUrl) return;
    publish(ctx.db, topic, { from: self, minute, key, count: step }).catch((err: unknown) =>
      ctx.log.warn({ err }, 'A request count could not be shared'),
    );
  };
};
