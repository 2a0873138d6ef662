import type { Parts } from './parts';
import { Timer } from './timer';

/** Receipts of delivery gather this long, so that a busy group does not answer each message 49 times. */
export const DELIVERY_PAUSE_MS = 1500;
const READ_PAUSE_MS = 250;

/** Tells the server how far this device has received, and how far its user has read. */
export class Receipts {
  /** By conversation. Each is sent again after a drop or a restart, until the server confirms it. */
  readonly unconfirmedReads = new Map<string, number>();
  private readonly sent = { read: new Map<string, number>(), delivered: new Map<string, number>() };
  private readonly reads: Timer;

  constructor(private readonly parts: Parts) {
    this.reads = new Timer(parts.platform, () => this.sendReads());
    const deliveries = new Timer(parts.platform, () => this.sendDeliveries());
    parts.store.watch(['conversations', 'connection'], () => deliveries.start(DELIVERY_PAUSE_MS));
  }

  read(id: string, seq: number): void {
    if (seq <= (this.unconfirmedReads.get(id) ?? 0)) return;
    this.unconfirmedReads.set(id, seq);
    this.reads.start(READ_PAUSE_MS);
  }

  confirmRead(id: string, seq: number): void {
    if (seq >= (this.unconfirmedReads.get(id) ?? 0)) this.unconfirmedReads.delete(id);
  }

  sendAgain(): void {
    this.sent.read.clear();
    this.sent.delivered.clear();
    this.sendReads();
  }

  private report(type: 'read' | 'delivered', conversationId: string, seq: number): void {
    if (seq <= (this.sent[type].get(conversationId) ?? 0)) return;
    if (this.parts.socket.send({ type, conversationId, seq })) this.sent[type].set(conversationId, seq);
  }

  private sendReads(): void {
    for (const [id, seq] of this.unconfirmedReads) this.report('read', id, seq);
  }

  /** Reading implies receiving, so only what is unread needs a word. */
  private sendDeliveries(): void {
    const { store, platform } = this.parts;
    for (const { id, unread, accepted, lastMessage, members } of Object.values(store.state.conversations)) {
      const known = members.find((member) => member.id === platform.userId)?.deliveredSeq ?? 0;
      if (accepted && unread > 0 && lastMessage && lastMessage.seq > known)
        this.report('delivered', id, lastMessage.seq);
    }
  }
}
