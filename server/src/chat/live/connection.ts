import type { Socket } from 'node:net';

import type { ServerFrame } from '@student-career/contract/chat/frames';
import { Sender } from 'ws';
import type { WebSocket } from 'ws';

import { timeSlicedQueue } from './time-slices';

/** A device that falls this far behind is dropped, and catches up over HTTP when it is back. */
const MAX_BACKLOG_BYTES = 1024 * 1024;

/** How long an unhurried frame waits for company. */
const LOW_PRIORITY_DELAY_MS = 100;

const WHOLE_TEXT = { fin: true, opcode: 1, mask: false };

/** The bytes of a frame as they go on the wire. They are made once, however many sockets they go to. */
export const encode = (frame: ServerFrame): Buffer =>
  Buffer.concat(Sender.frame(Buffer.from(JSON.stringify(frame)), WHOLE_TEXT));

/** One device's socket. */
export class Connection {
  private static readonly queue = timeSlicedQueue<Connection>((connection) => connection.flush());
  private readonly buffered: Buffer[] = [];
  private isQueued = false;
  private delay: NodeJS.Timeout | undefined;
  private answeredPing = true;

  constructor(
    private readonly socket: WebSocket,
    private readonly transport: Socket,
    readonly userId: string,
    readonly tokenHash: string,
  ) {
    socket.on('pong', () => (this.answeredPing = true));
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** Sockets are written to in turn, and all that one is sent while it waits leaves in one write. */
  send(frame: Buffer): void {
    this.buffered.push(frame);
    this.joinQueue();
  }

  /** For a frame that nobody is waiting for. In a busy conversation it leaves with the next message, at no cost. */
  sendLowPriority(frame: Buffer): void {
    if (this.buffered.push(frame) === 1)
      this.delay = setTimeout(() => this.joinQueue(), LOW_PRIORITY_DELAY_MS).unref();
  }

  /** Drops the socket if it has not answered since the last call. */
  checkAlive(): void {
    if (!this.answeredPing) return this.socket.terminate();
    this.answeredPing = false;
    this.socket.ping();
  }

  close(code: number): void {
    this.socket.close(code);
  }

  drop(): void {
    this.socket.terminate();
  }

  private joinQueue(): void {
    if (this.isQueued) return;
    this.isQueued = true;
    clearTimeout(this.delay);
    Connection.queue(this);
  }

  /** Writing past `ws` is safe while compression is off, since it then writes its own frames whole and at once. */
  private flush(): void {
    const bytes = this.buffered.length > 1 ? Buffer.concat(this.buffered) : this.buffered[0];
    this.buffered.length = 0;
    this.isQueued = false;
    if (!bytes || !this.isOpen) return;
    if (this.transport.writableLength > MAX_BACKLOG_BYTES) return this.drop();
    this.transport.write(bytes);
  }
}
