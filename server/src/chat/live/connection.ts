import type { Socket } from 'node:net';

import type { ServerFrame } from '@student-career/contract/chat-frames';
import { Sender } from 'ws';
import type { WebSocket } from 'ws';

/** A device that falls this far behind is dropped, and catches up over HTTP when it is back. */
const MAX_BACKLOG_BYTES = 1024 * 1024;

const WHOLE_TEXT = { fin: true, opcode: 1, mask: false };

/** The bytes of a frame as they go on the wire. They are made once, however many sockets they go to. */
export const encode = (frame: ServerFrame): Buffer =>
  Buffer.concat(Sender.frame(Buffer.from(JSON.stringify(frame)), WHOLE_TEXT));

/** One device's socket. */
export class Connection {
  private static readonly unflushed: Connection[] = [];
  private readonly corked: Buffer[] = [];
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
    if (this.corked.push(frame) > 1) return;
    if (Connection.unflushed.push(this) > 1) return;
    process.nextTick(() => {
      for (const connection of Connection.unflushed.splice(0)) connection.flush();
    });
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

  /** Writing past `ws` is safe while compression is off, since it then writes its own frames whole and at once. */
  private flush(): void {
    const [first, ...rest] = this.corked.splice(0);
    if (!first || !this.isOpen) return;
    if (this.transport.writableLength > MAX_BACKLOG_BYTES) return this.drop();
    this.transport.write(rest.length > 0 ? Buffer.concat([first, ...rest]) : first);
  }
}
