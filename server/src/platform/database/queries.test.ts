import { fold } from '@student-career/contract/platform/fold';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { POSTGRES_URL } from '../../../testing/database';
import { useTestServer } from '../../../testing/server';
import { inTransaction } from '../context';
import { builtOnce } from './prepared';

const server = useTestServer();

test('the database folds Latin, Greek, Cyrillic and East Asian letters as the app does', async () => {
  const ranges = [
    [0x41, 0x24f],
    [0x386, 0x3ce],
    [0x400, 0x4ff],
    [0x1e00, 0x1eff],
    [0x3041, 0x30ff],
    [0xac00, 0xac40],
    [0xff21, 0xff9f],
  ];
  const letters = ranges
    .flatMap(([from, to]) => Array.from({ length: to - from + 1 }, (_, at) => String.fromCharCode(from + at)))
    .filter((letter) => /\p{L}/u.test(letter));
  const { rows } = await sql<{ letter: string; folded: string }>`
    select letter, folded(letter) from unnest(${letters}::text[]) as letter`.execute(server.ctx.db);
  expect(rows.filter(({ letter, folded }) => folded !== fold(letter))).toEqual([]);
  expect(fold('Straße in Łódź')).toBe('strasse in lodz');
});

test('a query that is built once takes new values, and throws if it branches on one or reads from one', async () => {
  const echo = builtOnce((_ctx, word: string) => sql`select ${word}::text as word`);
  expect([await echo(server.ctx, 'a'), await echo(server.ctx, 'b')]).toEqual([
    [{ word: 'a' }],
    [{ word: 'b' }],
  ]);

  const branching = builtOnce((_ctx, flag: boolean) => (flag ? sql`select 1` : sql`select 2`));
  await branching(server.ctx, true);
  await expect(branching(server.ctx, false)).rejects.toThrow('must not depend on its arguments');
  const reading = builtOnce((_ctx, ids: string[]) => sql`select ${ids.length}::integer`);
  await expect(reading(server.ctx, ['a'])).rejects.toThrow('must not depend on its arguments');
});

test.skipIf(POSTGRES_URL)(
  'a pool query inside a transaction throws, where it would wait for ever',
  async () => {
    const onPool = () => sql`select 1`.execute(server.ctx.db);
    await expect(inTransaction(server.ctx, onPool)).rejects.toThrow('inside a transaction');
    expect((await onPool()).rows).toHaveLength(1);
  },
);
