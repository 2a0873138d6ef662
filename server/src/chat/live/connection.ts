import type { Socket } from 'node:net';

import type { WebSocket } from '@fastify/websocket';
import type { ServerFrame } from '@student-career/contract/chat-frames';

/** A device that falls this far behind is dropped, and catches up over HTTP when it is back. */
export const MAX_BACKLOG_BYTES = 1024 * 1024;

/** A frame is encoded once, however many sockets it goes to. */
export const encode = (frame: ServerFrame): Buffer => Buffer.from(JSON.stringify(frame));

const AS_TEXT = { binary: false };

/** One device's socket. */
export class Connection {
  private corked = false;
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

  /** All that is sent in one turn of the event loop leaves in one write. */
  send(frame: Buffer): void {
    if (!this.isOpen) return;
    if (!this.corked) {
      if (this.socket.bufferedAmount > MAX_BACKLOG_BYTES) return this.socket.terminate();
      this.corked = true;
      this.transport.cork();
      process.nextTick(this.uncork);
    }
    this.socket.send(frame, AS_TEXT);
  }

  /** Drops the socket if it has not answered since the last call. */
  checkPulse(): void {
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

  private readonly uncork = (): void => {
    this.corked = false;
    this.transport.uncork();
  };
}
