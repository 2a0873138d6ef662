import { SESSION_ENDED } from '@student-career/contract/chat/frames';
import type { ClientFrame, ServerFrame } from '@student-career/contract/chat/frames';
import { Timer } from './timer';
import type { ChatPlatform, ChatState, Socket } from './types';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;
export const QUIET_MS = 25_000;
export const ANSWER_WAIT_MS = 8000;

/** A socket that dies sooner counts as a failed try, so that a server in trouble is not hammered. */
const STEADY_MS = 10_000;

export interface ConnectionEvents {
  onChange: (connection: ChatState['connection']) => void;
  onFrame: (frame: ServerFrame) => void;
  /** A browser does not say why a socket was refused. A request would show whether the session has ended. */
  onRefused: () => void;
}

/** Keeps one socket open: it reconnects with backoff and jitter, and gives up on one that has gone silent. */
export class ReconnectingSocket {
  private socket: Socket | undefined;
  private state: 'idle' | 'opening' | 'open' | 'waiting' = 'idle';
  private failures = 0;
  /** Counts sockets, so that late events from one that was given up on are ignored. */
  private generation = 0;
  private readonly timers: Record<'retry' | 'quiet' | 'answer' | 'steady', Timer>;

  constructor(
    private readonly platform: Pick<ChatPlatform, 'openSocket' | 'schedule' | 'random'>,
    private readonly events: ConnectionEvents,
  ) {
    this.timers = {
      retry: new Timer(platform, () => this.open()),
      quiet: new Timer(platform, () => this.wake()),
      answer: new Timer(platform, () => this.lose()),
      steady: new Timer(platform, () => (this.failures = 0)),
    };
  }

  open(): void {
    this.close();
    this.state = 'opening';
    this.timers.answer.start(ANSWER_WAIT_MS);
    const { generation } = this;
    const isCurrent = (): boolean => generation === this.generation;
    this.socket = this.platform.openSocket({
      onOpen: () => {
        if (!isCurrent()) return;
        this.state = 'open';
        this.heard();
        this.timers.steady.start(STEADY_MS);
        this.events.onChange('online');
      },
      onText: (text) => {
        if (!isCurrent()) return;
        this.heard();
        this.events.onFrame(JSON.parse(text) as ServerFrame);
      },
      onClose: (code) => isCurrent() && this.lose(code),
    });
  }

  close(): void {
    this.generation++;
    this.state = 'idle';
    for (const timer of Object.values(this.timers)) timer.cancel();
    this.socket?.close();
    this.socket = undefined;
  }

  /** Returns whether the frame was handed to an open socket, which does not prove that it arrived. */
  send(frame: ClientFrame): boolean {
    if (this.state === 'open') this.socket?.send(JSON.stringify(frame));
    return this.state === 'open';
  }

  wake(): void {
    if (this.state === 'waiting') this.open();
    else if (this.send({ type: 'ping' })) this.timers.answer.start(ANSWER_WAIT_MS);
  }

  private heard(): void {
    this.timers.answer.cancel();
    this.timers.quiet.restart(QUIET_MS);
  }

  private lose(code?: number): void {
    const wasOpen = this.state === 'open';
    this.close();
    this.state = 'waiting';
    const ceiling = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    this.timers.retry.start((ceiling * (1 + this.platform.random())) / 2);
    // One drop is not yet "offline": the next try usually succeeds before anyone has noticed.
    this.events.onChange(wasOpen ? 'connecting' : 'offline');
    if (!wasOpen || code === SESSION_ENDED) this.events.onRefused();
  }
}
