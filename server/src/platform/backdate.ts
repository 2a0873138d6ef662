import { DAY_MS, MINUTE_MS } from '@student-career/contract/platform/time';

import type { Context } from './context';

/** The context with its clock set back, so that samples can be played through the real rules. */
const earlierBy =
  (unitMs: number) =>
  (ctx: Context, count: number): Context => {
    const then = new Date(ctx.now().getTime() - count * unitMs);
    return { ...ctx, now: () => then };
  };

export const daysEarlier = earlierBy(DAY_MS);
export const minutesEarlier = earlierBy(MINUTE_MS);
