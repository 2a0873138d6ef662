import type { Message } from '@student-career/contract/chat/messages';
import type { Parts } from './parts';
import { Timer } from './timer';
import type { Failure, LocalImage, Outgoing, PendingMessage } from './types';

const CONFIRM_WAIT_MS = 10_000;

/** Holds each message until the server shows it back. Its `clientId` makes sending it again harmless. */
export class Outbox {
  private readonly unconfirmed: Timer;

  constructor(private readonly parts: Parts) {
    this.unconfirmed = new Timer(parts.platform, () => {
      if (!this.pending.some(({ state }) => state === 'sending')) return;
      parts.socket.wake();
      this.sendAll();
    });
  }

  private get pending(): PendingMessage[] {
    return this.parts.store.state.outbox;
  }

  add(conversationId: string, message: Outgoing): string {
    const { store, platform } = this.parts;
    const clientId = platform.newId();
    const createdAt = platform.now().toISOString();
    const added: PendingMessage = {
      ...message,
      clientId,
      conversationId,
      createdAt,
      state: 'sending',
      progress: 0,
      error: null,
    };
    store.batch(() => {
      store.set({ outbox: [...this.pending, added] });
      this.advance(clientId);
    });
    return clientId;
  }

  /** Call whenever the connection changes. */
  sendAll(): void {
    for (const { clientId, state } of this.pending) {
      if (state === 'sending' || state === 'offline') this.advance(clientId);
    }
  }

  retry(clientId: string): void {
    this.parts.socket.wake();
    if (this.find(clientId)?.state !== 'uploading') this.advance(clientId);
  }

  remove(isMeant: (message: PendingMessage) => boolean): void {
    if (this.pending.some(isMeant))
      this.parts.store.set({ outbox: this.pending.filter((held) => !isMeant(held)) });
    if (this.pending.length === 0) this.unconfirmed.cancel();
  }

  confirm(messages: Message[]): void {
    const own = messages.filter(({ authorId }) => authorId === this.parts.platform.userId);
    this.remove((held) => own.some(({ clientId }) => clientId === held.clientId));
  }

  fail(clientId: string, error: Failure): void {
    this.update(clientId, { state: 'failed', error });
  }

  private find(clientId: string): PendingMessage | undefined {
    return this.pending.find((held) => held.clientId === clientId);
  }

  private update(clientId: string, changes: Partial<PendingMessage>): void {
    if (!this.find(clientId)) return;
    const outbox = this.pending.map((held) => (held.clientId === clientId ? { ...held, ...changes } : held));
    this.parts.store.set({ outbox });
  }

  private advance(clientId: string): void {
    const message = this.find(clientId);
    if (!message) return;
    const { connection } = this.parts.store.state;
    this.update(clientId, { state: connection === 'offline' ? 'offline' : 'sending', error: null });
    if (connection !== 'online') return;
    if (message.image && !message.imageUrl) return void this.upload(clientId, message.image);

    const { conversationId, text, imageUrl, mentions, forwarded, listing, replyTo } = message;
    const content = {
      text,
      imageUrl,
      mentions,
      forwarded,
      listingId: listing?.id,
      replyToId: replyTo?.id,
    };
    this.parts.socket.send({ type: 'send', conversationId, clientId, ...content });
    this.unconfirmed.restart(CONFIRM_WAIT_MS);
  }

  private async upload(clientId: string, image: LocalImage): Promise<void> {
    this.update(clientId, { state: 'uploading', progress: 0 });
    try {
      const imageUrl = await this.parts.platform.upload(image, (progress) =>
        this.update(clientId, { progress }),
      );
      this.update(clientId, { imageUrl, progress: 1 });
      this.advance(clientId);
    } catch (failure) {
      if (this.parts.store.state.connection === 'online') this.fail(clientId, failure as Failure);
      else this.advance(clientId);
    }
  }
}
