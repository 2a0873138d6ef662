import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS } from '@student-career/contract/platform/time';
import { sql } from 'kysely';

import { inTransaction } from '../../../platform/context';
import type { Context } from '../../../platform/context';
import { shifted } from '../../../platform/local-time';
import { Refusal } from '../../../platform/refusal';

/** Runs one step of an import in its own short transaction, so that a server on the same data keeps serving. */
export type Step = (work: (ctx: Context) => Promise<unknown>) => Promise<void>;

/** How long an import that was killed keeps others out. */
const LEASE_MS = MINUTE_MS;
const RETRY_MS = 200;

const busy = (): Refusal => new Refusal('CONFLICT', 'Another import is running. Try again in a minute.');

/** Neither a lease nor a step waits for the disk. Giving up the lease does, and that flushes them all. */
const UNFLUSHED = sql`set_config('synchronous_commit', 'off', true)`;

/** Takes or extends the lease. */
const hold = async (ctx: Context, holder: string): Promise<boolean> => {
  const lease = { holder, heldUntil: shifted(ctx.now(), LEASE_MS) };
  const held = await ctx.db
    .insertInto('importLease')
    .values(lease)
    .onConflict((conflict) =>
      conflict
        .constraint('import_lease_pkey')
        .doUpdateSet(lease)
        .where((eb) =>
          eb('importLease.holder', '=', holder).or('importLease.heldUntil', '<', ctx.now().toISOString()),
        ),
    )
    .returning(UNFLUSHED.as('unflushed'))
    .executeTakeFirst();
  return held !== undefined;
};

/** Imports take turns: two at once would each find a posting missing, and each create it. */
export const withLease = async <T>(
  root: Context,
  patienceMs: number,
  run: (step: Step) => Promise<T>,
): Promise<T> => {
  const holder = randomUUID();
  for (let waited = 0; !(await hold(root, holder)); waited += RETRY_MS) {
    if (waited >= patienceMs) throw busy();
    await sleep(RETRY_MS);
  }
  try {
    return await run((work) =>
      inTransaction(root, async (ctx) => {
        if (!(await hold(ctx, holder))) throw busy();
        await work(ctx);
      }),
    );
  } finally {
    await root.db.deleteFrom('importLease').where('holder', '=', holder).execute();
  }
};
