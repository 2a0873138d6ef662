import type { Parts } from './parts';
import type { Receipts } from './receipts';
import { byInboxOrder } from './select';
import { Timer } from './timer';
import type { ChatState, PendingMessage, Thread } from './types';
import { upgradeCache, upgradeDrafts, upgradePending } from './upgrade';
import type { StoredDrafts, StoredPending } from './upgrade';
import { trimmed } from './window';

/** A copy of what the server has, which can be thrown away. The other keys hold what only this device has. */
export const CACHE_KEY = 'chat-cache';
const OUTBOX_KEY = 'chat-outbox';
const DRAFTS_KEY = 'chat-drafts';
const READS_KEY = 'chat-reads';

/** Raise it when a message or a conversation gains a field, and give that field in `upgradeCache`. */
const CACHE_FORMAT = 2;
const CACHED_CONVERSATIONS = 40;
const CACHED_MESSAGES = 40;
const CACHE_PAUSE_MS = 2000;
const DRAFT_PAUSE_MS = 300;

type Cache = Pick<ChatState, 'conversations' | 'attention' | 'threads'> & { format: number; listed: boolean };

const toCache = ({ conversations, attention, threads, lists }: ChatState): Cache => ({
  format: CACHE_FORMAT,
  listed: lists.all?.loaded ?? false,
  attention,
  conversations: Object.fromEntries(
    Object.values(conversations)
      .sort(byInboxOrder)
      .filter(({ id }, rank) => rank < CACHED_CONVERSATIONS || id in threads)
      .map((conversation) => [conversation.id, conversation]),
  ),
  threads: Object.fromEntries(
    Object.entries(threads)
      .filter(([, thread]) => thread.loaded)
      .map(([id, thread]): [string, Thread] => [
        id,
        { ...trimmed(thread, 'oldest', CACHED_MESSAGES), loading: null, error: null, divider: null },
      ]),
  ),
});

/** Keeps a bounded part of the state for the next start. Storage that fails costs only that. */
export class Storage {
  private readonly timers: Timer[] = [];
  private writing: Promise<unknown> = Promise.resolve();
  private closed = false;
  /** Every pending message that this engine has held, by `clientId`. */
  private readonly handled = new Set<string>();

  constructor(
    private readonly parts: Parts,
    private readonly receipts: Receipts,
  ) {}

  /** What the user did while storage was being read is kept beside what it held. */
  async restore(): Promise<void> {
    const { store } = this.parts;
    const [stored, outbox = [], drafts, reads = []] = await Promise.all([
      this.read<Cache>(CACHE_KEY),
      this.read<StoredPending[]>(OUTBOX_KEY),
      this.read<StoredDrafts>(DRAFTS_KEY),
      this.read<[string, number][]>(READS_KEY),
    ]);
    for (const [id, seq] of reads) this.receipts.read(id, seq);
    const cache = stored && stored.format !== CACHE_FORMAT ? upgradeCache(stored) : stored;
    const resumed = outbox
      .map(upgradePending)
      .map((held): PendingMessage =>
        held.state === 'failed' || held.state === 'withdrawn' ? held : { ...held, state: 'sending' },
      );
    const { state } = store;
    const isFetched = state.lists.all?.loaded;
    const list = { loaded: true, loading: false, error: null, nextCursor: null };
    this.keepSaving();
    store.set({
      restored: true,
      outbox: [...resumed, ...state.outbox],
      drafts: { ...upgradeDrafts(drafts), ...state.drafts },
      ...(cache &&
        !isFetched && {
          attention: cache.attention,
          conversations: { ...cache.conversations, ...state.conversations },
          lists: { ...state.lists, ...(cache.listed && { all: list }) },
        }),
      threads: {
        ...state.threads,
        ...Object.fromEntries(
          Object.entries(cache?.threads ?? {}).filter(([id]) => !state.threads[id]?.loaded),
        ),
      },
    });
  }

  /** Starts every write that is due before it returns. */
  async flush(): Promise<void> {
    for (const timer of this.timers) timer.flush();
    await this.writing;
  }

  /** An upload that ends after this must not be saved: the storage may by then be another account's. */
  close(): Promise<void> {
    this.closed = true;
    return this.flush();
  }

  private keepSaving(): void {
    const { store, platform } = this.parts;
    const cache = new Timer(platform, () => {
      this.write(CACHE_KEY, toCache(store.state));
      this.write(
        READS_KEY,
        [...this.receipts.unconfirmedReads].filter(([id]) => id in store.state.conversations),
      );
    });
    const drafts = new Timer(platform, () => this.write(DRAFTS_KEY, store.state.drafts));
    this.timers.push(cache, drafts);
    store.watch(['conversations', 'attention', 'threads'], () => cache.start(CACHE_PAUSE_MS));
    store.watch(['drafts'], () => drafts.start(DRAFT_PAUSE_MS));

    let saved = '';
    store.watch(['outbox'], () => {
      const worthSaving = JSON.stringify(store.state.outbox.map(({ progress, ...rest }) => rest));
      if (worthSaving !== saved && !this.closed) this.saveOutbox();
      saved = worthSaving;
    });
  }

  /** At once, and merged with what is stored, since another browser tab may have messages waiting there too. */
  private saveOutbox(): void {
    const { store, platform } = this.parts;
    for (const { clientId } of store.state.outbox) this.handled.add(clientId);
    this.writing = this.writing
      .then(async () => {
        const others = (await this.read<PendingMessage[]>(OUTBOX_KEY))?.filter(
          ({ clientId }) => !this.handled.has(clientId),
        );
        const own = store.state.outbox.map(({ error, ...held }) => ({
          ...held,
          error: error && { code: error.code, message: error.message },
        }));
        await platform.storage.setItem(OUTBOX_KEY, JSON.stringify([...(others ?? []), ...own]));
      })
      .catch(() => undefined);
  }

  private write(key: string, value: unknown): void {
    this.writing = Promise.allSettled([
      this.writing,
      this.parts.platform.storage.setItem(key, JSON.stringify(value)),
    ]).then(() => undefined);
  }

  private read<T>(key: string): Promise<T | undefined> {
    return this.parts.platform.storage
      .getItem(key)
      .then((json) => (json ? (JSON.parse(json) as T) : undefined))
      .catch(() => undefined);
  }
}
