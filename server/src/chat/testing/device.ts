import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { createConversation } from '@student-career/contract/chat/conversations';
import type { ServerFrame } from '@student-career/contract/chat/frames';
import { sendMessage } from '@student-career/contract/chat/messages';
import type { NewMessage } from '@student-career/contract/chat/messages';
import { followPerson } from '@student-career/contract/people/relations';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';

import type { Tester, TestServer } from '../../../testing/server';
import { announce } from '../events';

type FrameOf<Type> = ServerFrame & { type: Type };

export const socketUrl = (server: TestServer, token: string) =>
  `${server.url.replace('http', 'ws')}/chat?token=${token}`;

/** A bare socket that keeps every frame that it is sent. */
export class Device {
  readonly frames: ServerFrame[] = [];
  readonly socket: WebSocket;
  readonly closed: Promise<number>;

  constructor(
    private readonly server: TestServer,
    private readonly person: Pick<Tester, 'id' | 'token'>,
  ) {
    this.socket = new WebSocket(socketUrl(server, person.token));
    this.socket.on('message', (data) => this.frames.push(JSON.parse(String(data))));
    this.closed = new Promise((resolve) => this.socket.on('close', resolve));
    onTestFinished(() => this.socket.terminate());
  }

  send(frame: object): void {
    this.socket.send(JSON.stringify(frame));
  }

  all<Type extends ServerFrame['type']>(type: Type): FrameOf<Type>[] {
    return this.frames.filter((frame) => frame.type === type) as FrameOf<Type>[];
  }

  /** The first frame with these values, waited for if it has yet to come. */
  async receives<Type extends ServerFrame['type']>(type: Type, values: object = {}): Promise<FrameOf<Type>> {
    const matches = (frame: object) =>
      Object.entries(values).every(([key, value]) => frame[key as keyof object] === value);
    for (;;) {
      const found = this.all(type).find(matches);
      if (found) return found;
      await once(this.socket, 'message');
    }
  }

  /** Waits until all that is committed so far has arrived, by sending a marker the same way. */
  async drained(): Promise<this> {
    const marker = { type: 'conversation_changed', conversationId: randomUUID() } as const;
    await announce(this.server.ctx, [{ userId: this.person.id, frame: marker }]);
    this.frames.splice(this.frames.indexOf(await this.receives(marker.type, marker)), 1);
    return this;
  }
}

export const connect = async (server: TestServer, person: Pick<Tester, 'id' | 'token'>): Promise<Device> => {
  const device = new Device(server, person);
  await once(device.socket, 'open');
  return device;
};

export const follow = (follower: Tester, { id }: Tester) =>
  follower.call(followPerson, { params: { userId: id } });

/** People who all follow the first of them. */
export const signUpCircle = async <const Names extends string[]>(server: TestServer, ...names: Names) => {
  const people = await Promise.all(names.map((name) => server.signUp({ name })));
  await Promise.all(people.slice(1).map((person) => follow(person, people[0]!)));
  return people as { [Index in keyof Names]: Tester };
};

/** Returns the `params` of the conversation's routes. */
export const startChat = async (
  founder: Tester,
  others: Tester[],
  name?: string,
): Promise<{ id: string }> => {
  const { id } = await founder.call(createConversation, {
    body: { memberIds: others.map(({ id }) => id), name },
  });
  return { id };
};

export const say = (author: Tester, params: { id: string }, message: string | NewMessage) =>
  author.call(sendMessage, { params, body: typeof message === 'string' ? { text: message } : message });

export const uploadImage = async (owner: Tester): Promise<string> => {
  const image = sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } });
  return (await owner.upload(await image.png().toBuffer())).url;
};
