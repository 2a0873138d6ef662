import { join } from 'node:path';
import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { ratesOf } from '../../catalogue/money/rates';
import { perServer } from '../../platform/context';
import type { Context } from '../../platform/context';
import { builtOnce } from '../../platform/database/prepared';
import { ListingIndex } from './engine/listing-index';
import { catchUp, loggedSince } from './replica';
import type { Pace, Replica } from './replica';
import { readSnapshot, writeSnapshot } from './snapshot';

const POLL_MS = 1000;
/** Before the server listens, indexing pauses only to receive the database's answers. */
const STARTING = { batchSize: 100, pause: (): Promise<void> => yieldToEventLoop() };
/** Afterwards it works in small batches and pauses between them, so that requests and messages stay quick. */
const SERVING = { batchSize: 25, pause: (): Promise<void> => sleep(2) };
/** A search waits this long for changes to be indexed, counted from when the index fell behind. */
const LONGEST_WAIT_MS = 1000;
/** Fewer changes than this are quicker to redo than a snapshot or a rebuild is to make. */
const MANY_CHANGES = 1000;

export const snapshotPath = (ctx: Context): string => join(ctx.config.dataDir, 'search.snapshot');

/** The index, and the listings and organisations that one account has hidden from it. */
export interface View {
  index: ListingIndex;
  hidden: string[];
}

const readViewState = builtOnce((ctx, position: string | null, userId: string | null) =>
  ctx.db.selectNoFrom([
    sql<boolean>`exists (select from search_changes where ${loggedSince(position)})`.as('isBehind'),
    sql<boolean>`exists (select from import_leases where held_until > ${ctx.now()})`.as('isImporting'),
    sql<
      string[]
    >`array(select coalesce(opportunity_id, org_id) from hidden_from_search where user_id = ${userId})`.as(
      'hidden',
    ),
  ]),
);

/** This process's index, kept current. */
export class LiveIndex {
  private readonly stopping = new AbortController();
  private readonly pace: Pace = { signal: this.stopping.signal, ...STARTING };
  private running: Promise<unknown> = Promise.resolve();
  private queued: Promise<number> | undefined;
  private unsaved = 0;
  private refreshingSince: number | undefined;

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
    const [{ isBehind = true, isImporting = false, hidden = [] } = {}] = await readViewState(
      this.ctx,
      this.replica.position,
      userId,
    );
    // An import keeps the index behind for as long as it runs, so then nobody waits and upkeep follows it.
    const patience = LONGEST_WAIT_MS - (performance.now() - (this.refreshingSince ?? performance.now()));
    if (isBehind && !isImporting && patience > 0) {
      await Promise.race([this.refresh(), sleep(patience, null, { ref: false })]);
    }
    return { index: this.replica.index, hidden };
  }

  /** Refreshes run one at a time. One that has begun may have missed the caller's change, so callers share the next. */
  private refresh(): Promise<number> {
    this.queued ??= this.enqueue(async () => {
      this.queued = undefined;
      this.refreshingSince = performance.now();
      const changed = await catchUp(this.ctx, this.replica, this.pace).finally(
        () => (this.refreshingSince = undefined),
      );
      this.unsaved += changed;
      return changed;
    });
    return this.queued;
  }

  private enqueue<T>(work: () => Promise<T>): Promise<T> {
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
      await this.enqueue(async () => {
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
