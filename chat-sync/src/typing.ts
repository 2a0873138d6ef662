import { TYPING_INTERVAL_MS } from '@student-career/contract/chat/frames';
import type { Parts } from './parts';
import { withEntry } from './store';
import type { Outgoing } from './types';

/** Who is typing: others as the server tells it, and the user as their draft changes. */
export class Typing {
  private readonly expiries = new Map<string, () => void>();
  private readonly justTold = new Set<string>();

  constructor(private readonly parts: Parts) {}

  setDraft(conversationId: string, changes: Outgoing): void {
    const { store, socket, platform } = this.parts;
    const draft = { ...store.state.drafts[conversationId], ...changes };
    const isBlank = !draft.text && !draft.attachments?.length && !draft.replyTo;
    store.set({ drafts: withEntry(store.state.drafts, conversationId, isBlank ? undefined : draft) });
    if (
      !changes.text ||
      this.justTold.has(conversationId) ||
      !socket.send({ type: 'typing', conversationId })
    )
      return;
    this.justTold.add(conversationId);
    platform.schedule(() => this.justTold.delete(conversationId), TYPING_INTERVAL_MS);
  }

  show(conversationId: string, userId: string, isTyping: boolean): void {
    const { store, platform } = this.parts;
    const key = conversationId + userId;
    this.expiries.get(key)?.();
    this.expiries.delete(key);
    if (isTyping) {
      this.expiries.set(
        key,
        platform.schedule(() => this.show(conversationId, userId, false), 2 * TYPING_INTERVAL_MS),
      );
    }

    const before = store.state.typing[conversationId] ?? [];
    if (before.includes(userId) === isTyping) return;
    const typists = isTyping ? [...before, userId] : before.filter((id) => id !== userId);
    store.set({
      typing: withEntry(store.state.typing, conversationId, typists.length > 0 ? typists : undefined),
    });
  }
}
