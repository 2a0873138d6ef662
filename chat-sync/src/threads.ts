import type { Conversation } from '@student-career/contract/chat/conversations';
import type { ServerFrame } from '@student-career/contract/chat/frames';
import type { Message } from '@student-career/contract/chat/messages';
import type { Inbox } from './inbox';
import type { Parts } from './parts';
import { withEntry } from './store';
import { ThreadSync } from './thread-sync';

/** How many threads stay in memory, and in storage, after they are closed. */
const MAX_KEPT_THREADS = 12;

/** Opens, closes and forgets threads. */
export class Threads {
  /** In order of last opening. */
  private readonly syncs = new Map<string, ThreadSync>();

  constructor(
    private readonly parts: Parts,
    private readonly onFetched: (messages: Message[]) => void,
  ) {
    parts.store.watch(['conversations'], () => this.recountMissed());
  }

  get openIds(): string[] {
    return [...this.syncs].filter(([, sync]) => sync.views > 0).map(([id]) => id);
  }

  of(id: string): ThreadSync {
    const sync = this.syncs.get(id) ?? new ThreadSync(this.parts, id, this.onFetched);
    this.syncs.set(id, sync);
    return sync;
  }

  open(inbox: Inbox, id: string, seq?: number): () => void {
    const sync = this.of(id);
    this.syncs.delete(id);
    this.syncs.set(id, sync);
    this.forgetOldest(id);
    if (sync.views++ === 0) sync.update({ divider: null, error: null });
    void this.position(inbox, id, seq);

    let isOpen = true;
    return () => {
      if (isOpen && --sync.views === 0) {
        sync.setView({ atEnd: true });
        sync.update({ divider: null });
      }
      isOpen = false;
    };
  }

  receive(frame: ServerFrame & { conversationId: string }): void {
    this.syncs.get(frame.conversationId)?.loads.receive(frame);
  }

  catchUp(): void {
    for (const id of this.openIds) void this.of(id).catchUp();
  }

  hideAll(): void {
    for (const id of this.openIds) this.of(id).setView(null);
  }

  /** Changes in bulk, such as an account's deletion, move a log on without a frame for each. */
  keepUpWith({ id, position }: Conversation): void {
    const sync = this.syncs.get(id);
    if (sync?.views && sync.thread.loaded && sync.thread.position < position) void sync.catchUp();
  }

  /** A window holds only some of what was missed. The conversation has the whole count. */
  private recountMissed(): void {
    for (const id of this.openIds) {
      const { divider } = this.of(id).thread;
      const { unread = 0, readSeq = 0 } = this.parts.store.state.conversations[id] ?? {};
      if (divider?.missed && readSeq <= divider.afterSeq && unread > divider.count) {
        this.of(id).update({ divider: { ...divider, count: unread } });
      }
    }
  }

  private async position(inbox: Inbox, id: string, seq?: number): Promise<void> {
    const { store } = this.parts;
    const sync = this.of(id);
    const firstUnread = (): number | undefined => {
      const { unread = 0, readSeq = 0 } = store.state.conversations[id] ?? {};
      if (unread > 0 && !sync.thread.divider) sync.update({ divider: { afterSeq: readSeq, count: unread } });
      return sync.thread.divider ? sync.thread.divider.afterSeq + 1 : undefined;
    };

    firstUnread();
    const isCurrent = store.state.connection === 'online' && id in store.state.conversations;
    const refreshed = inbox.load(id);
    if (!isCurrent) await refreshed;
    if (sync.views === 0) return;
    if (store.state.conversations[id]?.markedUnread) {
      inbox.updateSettings(id, { markedUnread: false }).catch(() => undefined);
    }

    const start = firstUnread();
    const wasLoaded = sync.thread.loaded;
    void sync.jumpTo(seq ?? start);
    if (wasLoaded) void sync.catchUp();
  }

  private forgetOldest(keptId: string): void {
    const { store } = this.parts;
    for (const [id, sync] of this.syncs) {
      if (this.syncs.size <= MAX_KEPT_THREADS) return;
      if (sync.views > 0 || sync.thread.loading || id === keptId) continue;
      this.syncs.delete(id);
      store.set({ threads: withEntry(store.state.threads, id, undefined) });
    }
  }
}
