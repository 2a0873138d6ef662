import type { ServerFrame } from '@student-career/contract/chat/frames';
import { getHistory, listMessages } from '@student-career/contract/chat/messages';
import type { Message } from '@student-career/contract/chat/messages';
import { MAX_PAGE_SIZE } from '@student-career/contract/platform/paging';
import { isGone, LoadQueue } from './load-queue';
import type { Load } from './load-queue';
import type { Parts } from './parts';
import { withEntry } from './store';
import type { Thread, ThreadView } from './types';
import { BLANK_THREAD, covers, messageIn, withMessage, withPage, withWindow } from './window';

const GONE = { code: 'NOT_FOUND', message: 'You are no longer in this conversation.' };

/** Keeps one thread's window true. A closed one follows frames until it misses one, and catches up when opened. */
export class ThreadSync {
  readonly loads: LoadQueue;
  /** How many screens show it. */
  views = 0;
  private view: ThreadView = { atEnd: true };
  private inSight = true;
  /** Where the window should be once it can be loaded. */
  private target: number | undefined;
  /** The user asked for the end, as by sending a message, and it has yet to load. */
  private awaitsEnd = false;

  constructor(
    private readonly parts: Parts,
    private readonly id: string,
    private readonly onFetched: (messages: Message[]) => void,
  ) {
    this.loads = new LoadQueue(parts.store, (frame) => this.applyFrame(frame));
  }

  get thread(): Thread {
    return this.parts.store.state.threads[this.id] ?? BLANK_THREAD;
  }

  update(changes: Partial<Thread>): void {
    const { store } = this.parts;
    const same = Object.entries(changes).every(([key, value]) => this.thread[key as keyof Thread] === value);
    if (!same)
      store.set({ threads: withEntry(store.state.threads, this.id, { ...this.thread, ...changes }) });
  }

  setView(view: ThreadView | null): void {
    this.inSight = view !== null;
    this.view = view ?? this.view;
  }

  jumpTo(seq?: number): Promise<void> {
    this.target = seq;
    this.view = { atEnd: seq === undefined, seq };
    this.awaitsEnd = seq === undefined && this.thread.hasNewer;
    return this.load('window', {
      fetch: () => {
        if (covers(this.thread, this.target)) return void this.update({ error: null });
        this.update({ loading: 'window', error: null });
        return this.parts.platform.request(getHistory, {
          params: { id: this.id },
          query: { around: this.target },
        });
      },
      apply: (page) => {
        this.awaitsEnd = false;
        this.update(withWindow(this.thread, page));
      },
    });
  }

  extend(side: 'older' | 'newer'): Promise<void> {
    if (this.thread.loading === side) return this.loads.idle;
    return this.load(side, {
      fetch: () => {
        const { messages, hasOlder, hasNewer } = this.thread;
        if (!(side === 'older' ? hasOlder : hasNewer)) return undefined;
        this.update({ loading: side, error: null });
        const query = side === 'older' ? { before: messages[0]?.seq } : { after: messages.at(-1)?.seq };
        return this.parts.platform.request(getHistory, { params: { id: this.id }, query });
      },
      apply: (page) => {
        if (page.joinedSeq === this.thread.joinedSeq) this.update(withPage(this.thread, page, side));
        else this.startAgain();
      },
    });
  }

  /** Fetches all that the log gained after the last unbroken position. */
  catchUp(): Promise<void> {
    if (!this.thread.loaded || (this.awaitsEnd && this.thread.hasNewer)) return this.jumpTo(this.target);
    return this.load('catch-up', {
      fetch: () => {
        const query = { after: this.thread.position, changes: true };
        return this.thread.loaded
          ? this.parts.platform.request(listMessages, { params: { id: this.id }, query })
          : undefined;
      },
      apply: ({ items, nextCursor, position, joinedSeq }) => {
        if (joinedSeq !== this.thread.joinedSeq) return this.startAgain();
        if (nextCursor) return void this.reload();
        this.markMissed(items);
        const inOrder = [...items].sort((a, b) => a.seq - b.seq);
        this.update({
          ...inOrder.reduce((thread, item) => this.adding(thread, item), this.thread),
          position,
        });
      },
    });
  }

  /** Too much was missed to go through, so the stretch that is being read is fetched anew. */
  private reload(): Promise<void> {
    return this.load('reload', {
      fetch: () => {
        const last = this.thread.messages.at(-1)?.seq ?? 0;
        const around = this.view.atEnd ? last : Math.min(this.view.seq ?? last, last);
        return this.parts.platform.request(getHistory, {
          params: { id: this.id },
          query: { around, limit: MAX_PAGE_SIZE },
        });
      },
      apply: (page) => {
        this.markMissed(page.items);
        this.update(withWindow(this.thread, page));
      },
    });
  }

  /** Puts a divider above messages that the user did not see arrive, and stops the window from moving past them. */
  private markMissed(arrived: Message[]): void {
    const { store, platform } = this.parts;
    const { messages, hasNewer, divider } = this.thread;
    if (this.views === 0 || hasNewer || (divider && !this.view.atEnd)) return;
    const { readSeq = 0, unread = 0 } = store.state.conversations[this.id] ?? {};
    const afterSeq = Math.max(readSeq, messages.at(-1)?.seq ?? 0);
    const missed = arrived.filter(
      ({ seq, authorId, line }) => seq > afterSeq && authorId !== platform.userId && !line,
    );
    if (missed.length === 0) return;
    this.view = { ...this.view, atEnd: false };
    this.update({ divider: { afterSeq, count: Math.max(missed.length, unread), missed: true } });
  }

  /** Somebody who left and came back reads from the return, so what was held is void. */
  private startAgain(): void {
    this.update(BLANK_THREAD);
    void this.jumpTo();
  }

  private load<Answer extends { items: Message[] }>(
    key: string,
    load: Omit<Load<Answer>, 'fail'>,
  ): Promise<void> {
    return this.loads.run<Answer>(key, {
      fetch: load.fetch,
      apply: (answer) => {
        load.apply(answer);
        this.update({ loading: null, error: null });
        this.onFetched(answer.items);
      },
      fail: (error) => {
        if (isGone(error)) return this.update({ ...BLANK_THREAD, error });
        // A failed catch-up leaves something worth reading, and is tried again unasked.
        if (this.thread.loading) this.update({ loading: null, error });
        this.parts.onFailure(error);
      },
    });
  }

  /** While a page is on its way nothing is dropped from the start, or the two would not meet. */
  private adding(thread: Thread, message: Message): Thread {
    return withMessage(thread, message, this.view.atEnd && thread.loading !== 'older');
  }

  private applyFrame(frame: ServerFrame): void {
    if (frame.type === 'removed') return this.update({ ...BLANK_THREAD, error: GONE });
    const { loaded, loading, position } = this.thread;
    if (!('position' in frame) || frame.position <= position) return;
    if (loaded && frame.position === position + 1) {
      if (frame.type === 'message' && !this.inSight) this.markMissed([frame]);
      const thread = frame.type === 'skipped' ? this.thread : this.adding(this.thread, messageIn(frame));
      this.update({ ...thread, position: frame.position });
    } else if (this.views > 0 && (loaded || !loading)) {
      void this.catchUp();
    }
  }
}
