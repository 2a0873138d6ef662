import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS } from '@student-career/contract/platform/time';
import { sql } from 'kysely';

import { inTransaction, lockName } from '../../../platform/context';
import type { Context } from '../../../platform/context';
import { shifted } from '../../../platform/local-time';
import { Refusal } from '../../../platform/refusal';

/** How long an import that was killed keeps others out. */
const LEASE_MS = MINUTE_MS;
const RETRY_MS = 200;
const RENEW_MS = 250;

/** An import's writes do not wait for the disk. Giving up its lease does, and that flushes them all. */
export const UNFLUSHED = sql`set_config('synchronous_commit', 'off', true)`;

const busy = (): Refusal =>
  new Refusal('CONFLICT', 'Another import into this organisation is running. Try again in a minute.');

/** Imports into one organisation take turns: two at once would each find a posting missing, and each create it. */
export class Lease {
  /** Whether people are using a server on this database. */
  mustGiveWay = false;
  private readonly holder = randomUUID();
  private scopes: string[] = [];
  private renewedAt = 0;

  constructor(
    private readonly ctx: Context,
    private readonly patienceMs: number,
  ) {}

  /** Waits until no other import holds any of these names, and adds them to its own. */
  async cover(more: string[]): Promise<void> {
    if (more.every((scope) => this.scopes.includes(scope))) return;
    await this.renew();
    const scopes = [...this.scopes, ...more];
    for (let waited = 0; !(await this.take(scopes)); waited += RETRY_MS) {
      if (waited >= this.patienceMs) throw busy();
      await sleep(RETRY_MS);
      await this.renew();
    }
    this.scopes = scopes;
    this.renewedAt = performance.now();
  }

  /** Call it before each write. It throws if the lease ran out and another import took over. */
  async renew(): Promise<void> {
    if (this.scopes.length === 0 || performance.now() - this.renewedAt < RENEW_MS) return;
    this.renewedAt = performance.now();
    const now = this.ctx.now();
    const { givesWayUntil } = await this.ctx.db
      .updateTable('importLeases')
      .set({ heldUntil: shifted(now, LEASE_MS) })
      .where('holder', '=', this.holder)
      .returning(['givesWayUntil', UNFLUSHED.as('unflushed')])
      .executeTakeFirstOrThrow(busy);
    this.mustGiveWay = givesWayUntil !== null && givesWayUntil > now.toISOString();
  }

  async release(): Promise<void> {
    await this.ctx.db.deleteFrom('importLeases').where('holder', '=', this.holder).execute();
  }

  private take(scopes: string[]): Promise<boolean> {
    return inTransaction(this.ctx, async (ctx) => {
      await lockName(ctx, 'import leases');
      const isRival = sql<boolean>`holder <> ${this.holder} and scopes && ${scopes}`;
      await ctx.db
        .deleteFrom('importLeases')
        .where(isRival)
        .where('heldUntil', '<', ctx.now().toISOString())
        .execute();
      if (await ctx.db.selectFrom('importLeases').select('holder').where(isRival).executeTakeFirst())
        return false;
      const lease = { holder: this.holder, scopes, heldUntil: shifted(ctx.now(), LEASE_MS) };
      await ctx.db
        .insertInto('importLeases')
        .values(lease)
        .onConflict((conflict) => conflict.column('holder').doUpdateSet(lease))
        .execute();
      return true;
    });
  }
}
