import { isUpload, rulesOf } from '@student-career/contract/chat/attachments/kinds';
import type { Upload } from '@student-career/contract/chat/attachments/kinds';
import type { ClientFrame } from '@student-career/contract/chat/frames';
import { withdrawMessage } from '@student-career/contract/chat/messages';
import type { Message } from '@student-career/contract/chat/messages';
import { isGone } from './load-queue';
import type { Parts } from './parts';
import { Timer } from './timer';
import type { Failure, Outgoing, PendingMessage } from './types';

const CONFIRM_WAIT_MS = 10_000;
const UPLOAD_RETRY_MS = 2000;
const MAX_UPLOAD_TRIES = 3;

/** Failures that say nothing of the message itself, or of whether an earlier try was stored. */
const TRANSIENT = new Set(['OFFLINE', 'TIMEOUT', 'UNAVAILABLE', 'INTERNAL', 'RATE_LIMITED']);

const localFiles = ({ attachments = [] }: Outgoing): Upload[] =>
  attachments.filter(isUpload).filter(({ url }) => !url.startsWith('/'));

const toFrame = (message: PendingMessage): ClientFrame => {
  const { conversationId, clientId, text, mentions, forwarded, replyTo, uploaded } = message;
  const attachments = message.attachments?.map((held) =>
    rulesOf(held).toRequest(isUpload(held) ? { ...held, url: uploaded[held.url] ?? held.url } : held),
  );
  return {
    type: 'send',
    conversationId,
    clientId,
    text,
    attachments,
    mentions,
    forwarded,
    replyToId: replyTo?.id,
  };
};

/**
 * Holds each message until the server shows it back. Its `clientId` makes sending it again harmless.
 * A conversation's messages leave in the order written, so one that is uploading holds back those after it.
 */
export class Outbox {
  private readonly resend: Timer;
  // All by `clientId`.
  private readonly awaitingAnswer = new Set<string>();
  private readonly uploads = new Map<string, AbortController>();
  private readonly failedUploads = new Map<string, number>();

  constructor(private readonly parts: Parts) {
    this.resend = new Timer(parts.platform, () => {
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
    const added: PendingMessage = {
      ...message,
      clientId: platform.newId(),
      conversationId,
      conversationTitle: store.state.conversations[conversationId]?.title,
      createdAt: platform.now().toISOString(),
      state: 'sending',
      uploaded: {},
      mayHaveArrived: false,
      progress: 0,
      error: null,
    };
    store.batch(() => {
      store.set({ outbox: [...this.pending, added] });
      this.advance();
    });
    return added.clientId;
  }

  /** Call whenever the connection changes. */
  sendAll(): void {
    this.awaitingAnswer.clear();
    this.advance();
  }

  retry(clientId: string): void {
    this.parts.socket.wake();
    this.failedUploads.delete(clientId);
    if (this.find(clientId)?.state === 'failed') this.update(clientId, { state: 'sending', error: null });
    this.advance();
  }

  discard(clientId: string): void {
    this.uploads.get(clientId)?.abort();
    this.awaitingAnswer.delete(clientId);
    if (this.find(clientId)?.mayHaveArrived) this.update(clientId, { state: 'withdrawn' });
    else this.remove(clientId);
    this.advance();
  }

  confirm(messages: Message[]): void {
    const own = messages.filter(({ authorId }) => authorId === this.parts.platform.userId);
    for (const { clientId, state } of this.pending) {
      if (state !== 'withdrawn' && own.some((message) => message.clientId === clientId))
        this.remove(clientId);
    }
  }

  /** The server has refused it. CONFLICT means that it was stored before its author left the conversation. */
  fail(clientId: string, error: Failure): void {
    if (this.find(clientId)?.state === 'withdrawn') return;
    this.awaitingAnswer.delete(clientId);
    if (error.code === 'CONFLICT') this.remove(clientId);
    else this.update(clientId, { state: 'failed', error, mayHaveArrived: TRANSIENT.has(error.code) });
  }

  private find(clientId: string): PendingMessage | undefined {
    return this.pending.find((held) => held.clientId === clientId);
  }

  private update(clientId: string, changes: Partial<PendingMessage>): void {
    if (!this.find(clientId)) return;
    const outbox = this.pending.map((held) => (held.clientId === clientId ? { ...held, ...changes } : held));
    this.parts.store.set({ outbox });
  }

  private remove(clientId: string): void {
    const message = this.find(clientId);
    if (!message) return;
    this.parts.store.set({ outbox: this.pending.filter((held) => held !== message) });
    this.awaitingAnswer.delete(clientId);
    for (const { url } of localFiles(message)) this.parts.platform.discardFile(url);
    if (this.pending.length === 0) this.resend.cancel();
  }

  /** Takes every message as far as it can go now. */
  private advance(): void {
    const { store } = this.parts;
    const { connection } = store.state;
    const waiting = connection === 'offline' ? 'offline' : 'sending';
    const heldBack = new Set<string>();
    store.batch(() => {
      for (const message of this.pending) {
        const { clientId, conversationId, state, uploaded } = message;
        const mayStart = connection === 'online' && !this.awaitingAnswer.has(clientId);
        if (state === 'withdrawn' && mayStart) this.withdraw(message);
        if (state === 'withdrawn' || state === 'failed') continue;

        const isNext = !heldBack.has(conversationId);
        const needsUpload = localFiles(message).some(({ url }) => !uploaded[url]);
        if (needsUpload) heldBack.add(conversationId);
        if (this.uploads.has(clientId)) continue;
        if (state !== waiting) this.update(clientId, { state: waiting });
        if (!mayStart || !isNext) continue;
        if (needsUpload) void this.upload(message);
        else this.send(message);
      }
    });
  }

  private send(message: PendingMessage): void {
    this.awaitingAnswer.add(message.clientId);
    this.update(message.clientId, { mayHaveArrived: true });
    this.parts.socket.send(toFrame(message));
    this.resend.restart(CONFIRM_WAIT_MS);
  }

  private withdraw({ conversationId: id, clientId }: PendingMessage): void {
    this.awaitingAnswer.add(clientId);
    this.parts.platform.request(withdrawMessage, { params: { id, clientId } }).then(
      () => this.remove(clientId),
      (failure: Failure) => (isGone(failure) ? this.remove(clientId) : this.parts.onFailure(failure)),
    );
  }

  private async upload(message: PendingMessage): Promise<void> {
    const { clientId } = message;
    const files = localFiles(message);
    const transfer = new AbortController();
    this.uploads.set(clientId, transfer);
    try {
      let { uploaded } = message;
      for (const [index, file] of files.entries()) {
        if (uploaded[file.url]) continue;
        const report = (share: number): void =>
          this.update(clientId, { progress: (index + share) / files.length });
        this.update(clientId, { state: 'uploading', progress: index / files.length });
        uploaded = {
          ...uploaded,
          [file.url]: await this.parts.platform.upload(file, report, transfer.signal),
        };
        this.update(clientId, { uploaded });
      }
    } catch (failure) {
      if (this.mayTryAgain(clientId, failure as Failure)) {
        this.update(clientId, { state: 'sending' });
        return this.resend.restart(UPLOAD_RETRY_MS);
      }
      this.update(clientId, { state: 'failed', error: failure as Failure });
    } finally {
      this.uploads.delete(clientId);
    }
    this.advance();
  }

  /** Tries that fail for want of a connection are not counted. */
  private mayTryAgain(clientId: string, { code }: Failure): boolean {
    const tries =
      (this.failedUploads.get(clientId) ?? 0) + Number(this.parts.store.state.connection === 'online');
    this.failedUploads.set(clientId, tries);
    return TRANSIENT.has(code) && tries < MAX_UPLOAD_TRIES;
  }
}
