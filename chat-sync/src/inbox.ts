import {
  getBadge,
  getConversation,
  listConversations,
  updateConversationSettings,
} from '@student-career/contract/chat/conversations';
import type {
  Conversation,
  ConversationSettings,
  InboxFilter,
} from '@student-career/contract/chat/conversations';
import type { ServerFrame } from '@student-career/contract/chat/frames';
import { MAX_PAGE_SIZE } from '@student-career/contract/platform/paging';
import { DAY_MS } from '@student-career/contract/platform/time';
import { afterFrame, afterReading } from './conversation';
import { isGone, LoadQueue } from './load-queue';
import type { Parts } from './parts';
import { selectInbox } from './select';
import { reuse, withEntry } from './store';
import { Timer } from './timer';
import type { InboxList } from './types';

const INBOX_PAGE_SIZE = 30;

const UNLOADED: InboxList = { loaded: false, loading: false, error: null, nextCursor: null };

export interface InboxNeeds {
  /** Conversations that must be held although no list may have them. */
  openIds: () => string[];
  /** How far the user has read, where the server has yet to confirm it. */
  unconfirmedRead: (id: string) => number;
  onFetched: (conversation: Conversation) => void;
}

/** Keeps the conversations, their lists and the badge in step with the server. */
export class Inbox {
  readonly loads: LoadQueue;
  private readonly muteExpiry: Timer;
  private readonly unsavedSettings = new Set<{ id: string; settings: Partial<ConversationSettings> }>();

  constructor(
    private readonly parts: Parts,
    private readonly needs: InboxNeeds,
  ) {
    this.loads = new LoadQueue(parts.store, (frame) => this.applyFrame(frame));
    this.muteExpiry = new Timer(parts.platform, () => this.expireMutes());
    parts.store.watch(['conversations'], () => this.muteExpiry.restart(0));
  }

  /** Replaces all that is held, since any of it may have changed unheard. */
  refresh(filter: InboxFilter = 'all'): Promise<void> {
    const { store, platform } = this.parts;
    const filters = (): InboxFilter[] => Object.keys(store.state.lists) as InboxFilter[];
    this.updateList(filter, { loading: true });
    const readList = async (filter: InboxFilter) => {
      const held = selectInbox(store.state.conversations, filter).length;
      const limit = Math.min(Math.max(held, INBOX_PAGE_SIZE), MAX_PAGE_SIZE);
      return { filter, ...(await platform.request(listConversations, { query: { filter, limit } })) };
    };
    return this.loads.run('refresh', {
      fetch: () => Promise.all([platform.request(getBadge, {}), Promise.all(filters().map(readList))]),
      apply: ([badge, pages]) => {
        const listed = new Set(pages.flatMap(({ items }) => items.map(({ id }) => id)));
        const unlistedOpen = this.needs.openIds().filter((id) => !listed.has(id));
        const kept = Object.entries(store.state.conversations).filter(
          ([id]) => listed.has(id) || unlistedOpen.includes(id),
        );
        store.set({ conversations: Object.fromEntries(kept), attention: badge.items });
        for (const page of pages) this.acceptPage(page.filter, page);
        for (const id of unlistedOpen) void this.load(id);
      },
      fail: (error) => {
        for (const failed of filters()) this.updateList(failed, { loading: false, error });
        this.parts.onFailure(error);
      },
    });
  }

  loadMore(filter: InboxFilter): Promise<void> {
    return this.loads.run(`more ${filter}`, {
      fetch: () => {
        const cursor = this.parts.store.state.lists[filter]?.nextCursor;
        if (!cursor) return undefined;
        this.updateList(filter, { loading: true });
        return this.parts.platform.request(listConversations, {
          query: { filter, cursor, limit: INBOX_PAGE_SIZE },
        });
      },
      apply: (page) => this.acceptPage(filter, page),
      fail: (error) => this.updateList(filter, { loading: false, error }),
    });
  }

  load(id: string): Promise<void> {
    return this.loads.run(id, {
      fetch: () => this.parts.platform.request(getConversation, { params: { id } }),
      apply: (conversation) => this.accept(conversation),
      fail: (failure) => (isGone(failure) ? this.drop(id) : this.parts.onFailure(failure)),
    });
  }

  async updateSettings(id: string, settings: Partial<ConversationSettings>): Promise<void> {
    const change = { id, settings };
    const before = this.held(id);
    this.unsavedSettings.add(change);
    this.patch(id, settings);
    try {
      await this.parts.platform.request(updateConversationSettings, { params: { id }, body: settings });
      // An answer that is already on its way may be from before the change.
      await this.loads.idle;
    } catch (failure) {
      this.patch(id, Object.fromEntries(Object.entries(before ?? {}).filter(([name]) => name in settings)));
      throw failure;
    } finally {
      this.unsavedSettings.delete(change);
      void this.load(id);
    }
  }

  showAsRead(id: string, seq: number): void {
    const held = this.held(id);
    if (held) this.put(afterReading(held, seq).conversation);
  }

  private held(id: string): Conversation | undefined {
    return this.parts.store.state.conversations[id];
  }

  private put(conversation: Conversation): void {
    const { store } = this.parts;
    store.set({ conversations: withEntry(store.state.conversations, conversation.id, conversation) });
  }

  private patch(id: string, settings: Partial<ConversationSettings>): void {
    const held = this.held(id);
    if (held) this.put({ ...held, ...settings });
  }

  /** The server sends no frame when a mute runs out. */
  private expireMutes(): void {
    const waits: number[] = [];
    for (const { id, mutedUntil } of Object.values(this.parts.store.state.conversations)) {
      if (!mutedUntil) continue;
      const wait = Date.parse(mutedUntil) - this.parts.platform.now().getTime();
      if (wait > 0) waits.push(wait);
      else this.patch(id, { muted: false, mutedUntil: null });
    }
    if (waits.length > 0) this.muteExpiry.restart(Math.min(...waits, DAY_MS));
  }

  private drop(id: string): void {
    const { conversations, attention } = this.parts.store.state;
    this.parts.store.set({
      conversations: withEntry(conversations, id, undefined),
      attention: attention.filter((entry) => entry.id !== id),
    });
  }

  /** What the user did a moment ago stays on top of what the server says. */
  private accept(fetched: Conversation): void {
    let { conversation } = afterReading(fetched, this.needs.unconfirmedRead(fetched.id));
    for (const { id, settings } of this.unsavedSettings) {
      if (id === fetched.id) conversation = { ...conversation, ...settings };
    }
    this.put(reuse(this.held(fetched.id), conversation));
    this.needs.onFetched(conversation);
  }

  private acceptPage(filter: InboxFilter, page: { items: Conversation[]; nextCursor: string | null }): void {
    for (const conversation of page.items) this.accept(conversation);
    this.updateList(filter, { loaded: true, loading: false, error: null, nextCursor: page.nextCursor });
  }

  private updateList(filter: InboxFilter, changes: Partial<InboxList>): void {
    const { lists } = this.parts.store.state;
    this.parts.store.set({ lists: { ...lists, [filter]: { ...UNLOADED, ...lists[filter], ...changes } } });
  }

  private applyFrame(frame: ServerFrame): void {
    if (!('conversationId' in frame)) return;
    const id = frame.conversationId;
    if (frame.type === 'removed') return this.drop(id);
    const held = this.held(id);
    if (!held) return void (frame.type !== 'receipts' && this.load(id));
    const { conversation, stale } = afterFrame(held, frame, this.parts.platform.userId);
    this.put(conversation);
    if (stale) void this.load(id);
  }
}
