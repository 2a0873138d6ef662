import fs from 'node:fs';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import fc from 'fast-check';
import pg from 'pg';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createTestData, POSTGRES_URL } from '../../../../testing/database';
import { useTestServer } from '../../../../testing/server';
import { openDurablePglite } from './durable';
import { SharedSession } from './shared-session';
import { RequestReader } from './wire';

const message = (type: string, content: Uint8Array) => {
  const bytes = Buffer.concat([Buffer.from(type), Buffer.alloc(4), content]);
  bytes.writeUInt32BE(content.length + 4, 1);
  return bytes;
};

describe.skipIf(POSTGRES_URL)('PGlite', () => {
  let database;
  beforeAll(async () => {
    const data = await createTestData();
    database = await openDurablePglite(join(data.env.DATA_DIR, 'database'));
    return () => database.close().then(data.remove);
  });

  test('a commit reaches the disk before it returns', async () => {
    const fsync = vi.spyOn(fs, 'fsyncSync');
    onTestFinished(() => fsync.mockRestore());
    await database.exec('begin; create table kept (n int); insert into kept values (1)');
    fsync.mockClear();
    await database.exec('commit');
    expect(fsync).toHaveBeenCalled();
  });

  test('answers are not kept once they are sent', () => {
    setFlagsFromString('--expose-gc');
    const heapInUse = () => {
      runInNewContext('gc')();
      return process.memoryUsage().heapUsed;
    };
    let sent = 0;
    const socket = Object.assign(new PassThrough(), { write: (answer) => (sent += answer.length) });
    new SharedSession(database).attach(socket as never);

    const before = heapInUse();
    const query = message('Q', Buffer.from("select repeat('x', 100000)\0"));
    for (let round = 0; round < 500; round++) socket.emit('data', query);
    expect(sent).toBeGreaterThan(50e6);
    expect(heapInUse() - before).toBeLessThan(10e6);
  });
});

test('requests are read the same however their bytes are cut up', () => {
  const request = fc
    .array(fc.uint8Array(), { maxLength: 3 })
    .map((parts) =>
      Buffer.concat([...parts.map((part) => message('B', part)), message('S', new Uint8Array())]),
    );

  fc.assert(
    fc.property(fc.array(request), fc.integer({ min: 1, max: 40 }), (requests, size) => {
      const bytes = Buffer.concat(requests);
      const reader = new RequestReader();
      const read = [];
      for (let at = 0; at < bytes.length; at += size)
        read.push(...reader.read(bytes.subarray(at, at + size)));
      expect(read).toEqual(requests);
    }),
  );
});

describe('connections', () => {
  const server = useTestServer();
  const connect = async (url = server.ctx.connectionUrl) => {
    const client = new pg.Client(url);
    await client.connect();
    onTestFinished(() => client.end());
    return client;
  };

  test('each gets its own answers, errors included', async () => {
    const clients = await Promise.all([connect(), connect(), connect()]);
    await Promise.all(
      clients.map(async (client, index) => {
        for (let round = 0; round < 20; round++) {
          await expect(client.query('select $1::int', ['no number'])).rejects.toThrow('invalid input syntax');
          expect((await client.query('select $1::int as n', [index * 100 + round])).rows).toEqual([
            { n: index * 100 + round },
          ]);
        }
      }),
    );
  });

  test('one that drops in a transaction leaves nothing, and holds nobody up', async () => {
    const [dropped, other] = await Promise.all([connect(), connect()]);
    await other.query('create table scratch (n int)');
    await dropped.query('begin');
    await dropped.query('insert into scratch values (1)');
    const counted = other.query('select count(*)::int as n from scratch');
    await dropped.end();
    expect((await counted).rows).toEqual([{ n: 0 }]);
  });

  test.skipIf(POSTGRES_URL)('one without the secret is turned away', async () => {
    const guess = Object.assign(new URL(server.ctx.connectionUrl), { username: 'postgres' });
    await expect(connect(guess.href)).rejects.toThrow('Connection terminated');
  });
});
