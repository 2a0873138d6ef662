import { join } from 'node:path';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { LRUCache } from 'lru-cache';

import { ratesOf } from '../../catalogue/money/rates';
import { perServer } from '../../platform/context';
import type { Context } from '../../platform/context';
import { builtOnce } from '../../platform/database/prepared';
import { ListingIndex } from './engine/listing-index';
import { catchUp, loggedSince } from './replica';
import type { Pace, Replica } from './replica';
import { readSnapshot, writeSnapshot } from './snapshot';

const POLL_MS = 1000;
/** Before the server listens, only the database's answers need a turn. */
const STARTING = { batchSize: 100, giveWay: (): Promise<void> => nextTurn() };
/** A message takes several turns of the event loop and of the database, which are quick only while indexing rests. */
const SERVING = { batchSize: 25, giveWay: (): Promise<void> => sleep(2) };
/** A search waits this long for changes to be indexed. During a large import it then answers with what there is. */
const LONGEST_WAIT_MS = 1000;
/** Fewer changes than this are quicker to redo than a snapshot or a rebuild is to make. */
const MANY_CHANGES = 1000;
/** Ids, over all accounts. */
const REMEMBERED_HIDDEN = 100_000;

export const snapshotPath = (ctx: Context): string => join(ctx.config.dataDir, 'search.snapshot');

/** The index as one account searches it. */
export interface View extends Replica {
  hidden: string[];
}

/** Whether the log has changes past `position`, and what the account has hidden now. */
export const standingColumns = (
  position: string | null,
  userId: string | null,
): { behind: RawBuilder<boolean>; hidden: RawBuilder<string[]> } => ({
  behind: sql`exists (select from search_changes where ${loggedSince(position)})`,
  hidden: sql`array(select coalesce(opportunity_id, org_id) from hidden_from_search where user_id = ${userId})`,
});

const readStanding = builtOnce((ctx, position: string | null, userId: string | null) =>
  ctx.db.selectNoFrom(jsonBuildObject(standingColumns(position, userId)).as('standing')),
);

/** This process's index, kept current. */
export class LiveIndex {
  private readonly stopping = new AbortController();
  private readonly pace: Pace = { signal: this.stopping.signal, ...STARTING };
  private running: Promise<unknown> = Promise.resolve();
  private queued: Promise<number> | undefined;
  private unsaved = 0;
  private readonly lastHidden = new LRUCache<string, string[]>({
    maxSize: REMEMBERED_HIDDEN,
    sizeCalculation: (ids) => ids.length + 1,
  });

  private constructor(
    private readonly ctx: Context,
    private replica: Replica,
  ) {}

  static async start(ctx: Context): Promise<LiveIndex> {
    const rates = await ratesOf(ctx);
    const index = await readSnapshot(snapshotPath(ctx), rates).catch((err: unknown) => {
      ctx.log.debug({ err }, 'No usable search snapshot, so the index is built from the database');
      return new ListingIndex(rates);
    });
    const live = new LiveIndex(ctx, { index, position: null });
    await live.refresh();
    Object.assign(live.pace, SERVING);
    const upkeep = live.keepUp();
    ctx.onClose(async () => {
      live.stopping.abort();
      await Promise.all([upkeep, live.running]);
    });
    return live;
  }

  /**
   * The index, holding whatever was committed before the call, and what an account has hidden from it.
   * One query asks both. Never call it inside a transaction.
   */
  async viewFor(userId: string | null): Promise<View> {
    const [row] = await readStanding(this.ctx, this.replica.position, userId);
    const { behind = true, hidden = [] } = row?.standing ?? {};
    if (behind) await Promise.race([this.refresh(), sleep(LONGEST_WAIT_MS, null, { ref: false })]);
    if (userId) this.lastHidden.set(userId, hidden);
    return { ...this.replica, hidden };
  }

  /** The view that `viewFor` would most likely give, with no query. Check it with `standingColumns`. */
  guessViewFor(userId: string): View {
    return { ...this.replica, hidden: this.lastHidden.get(userId) ?? [] };
  }

  /** Readings take turns. One that has begun may have missed the caller's change, so callers share the next. */
  private refresh(): Promise<number> {
    this.queued ??= this.inTurn(async () => {
      this.queued = undefined;
      const changed = await catchUp(this.ctx, this.replica, this.pace);
      this.unsaved += changed;
      return changed;
    });
    return this.queued;
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const done = this.running.then(work);
    this.running = done.catch(() => undefined);
    return done;
  }

  private async keepUp(): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      try {
        await this.tidy(await this.refresh());
        await sleep(POLL_MS, null, { signal, ref: false });
      } catch (err) {
        if (signal.aborted) return;
        this.ctx.log.warn({ err }, 'The search index could not be brought up to date');
        await sleep(POLL_MS);
      }
    }
  }

  /** Rebuilds an index with many emptied slots, or else saves one with many changes. */
  private async tidy(justChanged: number): Promise<void> {
    const { index } = this.replica;
    const emptied = index.entries.length - index.size;
    const midImport = justChanged >= MANY_CHANGES / 10;
    if (midImport) return;
    if (emptied > Math.max(MANY_CHANGES, index.size / 2)) {
      const rebuilt = { index: new ListingIndex(index.rates), position: null };
      this.unsaved += await catchUp(this.ctx, rebuilt, this.pace);
      // The old index kept following meanwhile, and the new one must not be behind it.
      await this.inTurn(async () => {
        await catchUp(this.ctx, rebuilt, this.pace);
        this.replica = rebuilt;
      });
    } else if (this.unsaved >= Math.max(MANY_CHANGES, index.size / 25)) {
      this.unsaved = 0;
      await writeSnapshot(snapshotPath(this.ctx), index);
    }
  }
}

export const liveIndex = perServer((ctx) => LiveIndex.start(ctx));

export const viewFor = async (ctx: Context, userId: string | null): Promise<View> =>
  (await liveIndex(ctx)).viewFor(userId);
