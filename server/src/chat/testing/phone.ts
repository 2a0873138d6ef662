import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { createChatEngine } from '@student-career/chat-sync/engine';
import type { ChatEngine, ChatPlatform, SocketEvents } from '@student-career/chat-sync/types';
import type { Endpoint, InputOf, ResponseOf } from '@student-career/contract/platform/endpoint';
import WebSocket from 'ws';
import { mixed } from 'yup';

import { A_PDF } from '../../../testing/listings';
import type { Tester, TestServer } from '../../../testing/server';
import { socketUrl, uploadImage } from './device';

const OFFLINE = { code: 'OFFLINE', message: "You're offline" };

/** Short waits run this much faster. Long ones are time-outs, which a busy machine must not trip. */
const HASTE = 50;
const LONGEST_SHORT_WAIT_MS = 5000;

/** Skips the check against the contract, which other tests make and which costs more than the call. */
export const callUnchecked = <E extends Endpoint>(person: Tester, endpoint: E, input?: InputOf<E>) =>
  person.call({ ...endpoint, response: endpoint.response && mixed() } as E, input) as Promise<ResponseOf<E>>;

export const localPhoto = () => ({
  kind: 'image' as const,
  url: `kept:${randomUUID()}`,
  width: 40,
  height: 30,
});

export const localFile = () =>
  ({
    kind: 'file',
    url: `kept:${randomUUID()}`,
    name: 'notes.pdf',
    size: 1,
    isVideo: false,
    durationSec: null,
  }) as const;

/** The app's own chat engine against the real server, on a network that a test can slow down and cut. */
export class Phone {
  engine!: ChatEngine;
  readonly alerts: string[] = [];
  readonly disk = new Map<string, string>();
  readonly lostFiles = new Set<string>();
  /** Answers wait this long, so frames overtake them. */
  lagMs = 0;
  /** Frames go out and none come in, as just before a dead connection is noticed. */
  deaf = false;
  private online = true;
  private socket: WebSocket | undefined;

  constructor(
    private readonly server: TestServer,
    readonly owner: Tester,
    private readonly clockOffsetMs = 0,
  ) {}

  get state() {
    return this.engine.getSnapshot();
  }

  async start(): Promise<this> {
    this.engine = createChatEngine(this.platform());
    await this.engine.start();
    return this;
  }

  async restart(): Promise<void> {
    await this.engine.stop();
    await this.start();
  }

  setOnline(online: boolean): void {
    this.online = online;
    if (!online || this.deaf) this.socket?.terminate();
    this.deaf = false;
    if (online) this.engine.wake();
  }

  private openSocket({ onOpen, onText, onClose }: SocketEvents) {
    if (!this.online) {
      setImmediate(onClose);
      return { send: () => undefined, close: () => undefined };
    }
    const socket = new WebSocket(socketUrl(this.server, this.owner.token));
    socket.on('open', onOpen).on('close', onClose);
    socket.on('error', () => undefined);
    socket.on('message', (data) => this.deaf || onText(String(data)));
    this.socket = socket;
    return { send: (text: string) => socket.send(text), close: () => socket.terminate() };
  }

  private async overNetwork<T>(exchange: () => Promise<T>): Promise<T> {
    if (!this.online) throw OFFLINE;
    const answer = await exchange().catch((error) => Promise.reject(error.status ? error : OFFLINE));
    await sleep(this.lagMs);
    if (!this.online) throw OFFLINE;
    return answer;
  }

  private platform(): ChatPlatform {
    return {
      userId: this.owner.id,
      openSocket: (events) => this.openSocket(events),
      request: (endpoint, input) => this.overNetwork(() => callUnchecked(this.owner, endpoint, input)),
      upload: async ({ kind, url }) => {
        if (this.lostFiles.has(url)) throw { code: 'UNREADABLE_FILE', message: 'That file is gone.' };
        return this.overNetwork(async () =>
          kind === 'image' ? uploadImage(this.owner) : (await this.owner.upload(A_PDF, 'notes.pdf')).url,
        );
      },
      discardFile: (url) => this.lostFiles.add(url),
      storage: {
        getItem: async (key) => this.disk.get(key) ?? null,
        setItem: async (key, value) => void this.disk.set(key, value),
      },
      schedule: (task, wait) => {
        const timer = setTimeout(task, wait > LONGEST_SHORT_WAIT_MS ? wait : wait / HASTE).unref();
        return () => clearTimeout(timer);
      },
      random: () => 0.5,
      newId: randomUUID,
      now: () => new Date(this.server.now.getTime() + this.clockOffsetMs),
      onAlert: ({ text }) => this.alerts.push(text),
    };
  }
}
