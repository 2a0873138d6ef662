import {
  blockPerson,
  followPerson,
  getPerson,
  listBlocked,
  listFollowers,
  listFollowing,
  searchPeople,
  unblockPerson,
  unfollowPerson,
} from '@student-career/contract/people/relations';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';
import { hasWordsStarting, scanForWords } from '../../platform/database/conditions';
import { readAccount, updateAccount } from '../accounts/store';
import { deleteAccount } from '../privacy/delete-account';
import { findPeople } from './read';

const server = useTestServer();

const about = ({ id }: Tester) => ({ params: { id, userId: id } });
const names = ({ items }: { items: { name: string }[] }) => items.map(({ name }) => name);
const search = async (viewer: Tester, q: string) => names(await viewer.call(searchPeople, { query: { q } }));

test('search finds the start of any word of a name without accents, followed people first, page by page', async () => {
  const [viewer, , , followed] = await Promise.all(
    ['Tomas Himself', 'Tomás Medina', 'Anna Tomašić', 'Zoe Tomasz', 'Atomas'].map((name) =>
      server.signUp({ name }),
    ),
  );
  await viewer!.call(followPerson, about(followed!));
  const first = await viewer!.call(searchPeople, { query: { q: 'TOMAS', limit: 2 } });
  const rest = await viewer!.call(searchPeople, { query: { q: 'TOMAS', cursor: first.nextCursor! } });
  expect([names(first), names(rest)]).toEqual([['Zoe Tomasz', 'Anna Tomašić'], ['Tomás Medina']]);
  expect(await search(viewer!, 'med tom')).toEqual(['Tomás Medina']);
  expect(await search(viewer!, '')).toEqual(['Zoe Tomasz']);
  expect(await search(viewer!, '%')).toEqual([]);
});

test('one letter gives the same pages, however many people are read before the index is asked', async () => {
  const listed = ['Ben Quill', 'Zed Quay', 'Ada Quist', 'Émile Quérard', 'Quinn', 'Quinn', 'quentin'];
  const [viewer, ...others] = await Promise.all(
    ['Quin Self', ...listed, 'Abe Marq', 'Aaron Quiet'].map((name) => server.signUp({ name })),
  );
  for (const at of [0, 1, 7]) await viewer!.call(followPerson, about(others[at]!));
  await others[8]!.call(blockPerson, about(viewer!));
  const account = await readAccount(server.ctx, viewer!.id);
  const whole = await search(viewer!, 'qu');
  expect([whole.slice(0, 2), whole.toSorted()]).toEqual([listed.slice(0, 2), listed.toSorted()]);
  for (const [limit, firstByName] of [
    [1, 0],
    [1, 3],
    [2, 6],
    [1, 100],
    [3, 100],
  ] as const) {
    const found: string[] = [];
    for (let cursor: string | null | undefined; cursor !== null;) {
      const page = await findPeople(server.ctx, account, { q: 'q', cursor, limit }, firstByName);
      found.push(...names(page));
      cursor = page.nextCursor;
    }
    expect(found).toEqual(whole);
  }
});

test('reading through rows finds the words that the index would', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'aAbEé1 -_%\\.@ß面Ｂ'), maxLength: 6 });
  const agree = fc.asyncProperty(fc.array(text, { minLength: 40 }), text, async (names, typed) => {
    const { rows } = await sql`select name from unnest(${names}::text[]) as name
      where ${scanForWords(sql`name`, typed)} is distinct from (${hasWordsStarting('name', typed)})`.execute(
      server.ctx.db,
    );
    expect(typed ? rows : []).toEqual([]);
  });
  await fc.assert(agree, { numRuns: 60 });
});

test('a profile shows follows and counts, and nothing private', async () => {
  const [amara, mei] = [
    await server.signUp({ name: 'Amara' }),
    await server.signUp({ name: 'Mei', gpa: 3.9 }),
  ];
  for (let twice = 0; twice < 2; twice++) await amara.call(followPerson, about(mei));
  const profile = await amara.call(getPerson, about(mei));
  expect(profile).toMatchObject({ following: true, followsYou: false, followerCount: 1, canMessage: true });
  expect(JSON.stringify(profile)).not.toMatch(/gpa|@|needFlag/);
  expect([names(await amara.call(listFollowing)), names(await mei.call(listFollowers))]).toEqual([
    ['Mei'],
    ['Amara'],
  ]);

  await amara.call(unfollowPerson, about(mei));
  expect(await amara.call(getPerson, about(mei))).toMatchObject({ following: false, followerCount: 0 });
  await expect(amara.call(followPerson, about(amara))).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});

test('a follower count goes down with an unfollow, a block and a deleted account', async () => {
  const [idol, ...fans] = await Promise.all(Array.from({ length: 5 }, () => server.signUp()));
  await Promise.all(fans.map((fan) => fan.call(followPerson, about(idol!))));
  await fans[0]!.call(unfollowPerson, about(idol!));
  await idol!.call(blockPerson, about(fans[1]!));
  await deleteAccount(server.ctx, fans[2]!.id);
  expect(await fans[3]!.call(getPerson, about(idol!))).toMatchObject({ followerCount: 1 });
});

test('a block ends follows both ways, also one made at the same moment, and hides each from the other', async () => {
  const [blocker, blocked] = [
    await server.signUp({ name: 'Wary One' }),
    await server.signUp({ name: 'Wary Two' }),
  ];
  await blocker.call(followPerson, about(blocked));
  await Promise.allSettled([
    blocked.call(followPerson, about(blocker)),
    blocker.call(blockPerson, about(blocked)),
  ]);

  const profile = await blocker.call(getPerson, about(blocked));
  expect(profile).toMatchObject({ blocked: true, following: false, followsYou: false, canMessage: false });
  await expect(blocked.call(getPerson, about(blocker))).rejects.toMatchObject({ code: 'NOT_FOUND' });
  await expect(blocked.call(followPerson, about(blocker))).rejects.toMatchObject({ code: 'BLOCKED' });
  expect([await search(blocker, 'wary'), await search(blocked, 'wary')]).toEqual([[], []]);
  expect(names(await blocker.call(listBlocked))).toEqual(['Wary Two']);

  await blocker.call(unblockPerson, about(blocked));
  expect(await search(blocked, 'wary')).toEqual(['Wary One']);
  await updateAccount(server.ctx, blocker.id, { suspendedAt: server.now });
  expect(await search(blocked, 'wary')).toEqual([]);
});

test('an educator finds a student only when verified and asked for', async () => {
  const [verified, unverified] = [
    await signUpEmployer(server, { type: 'university' }),
    await server.signUp({ role: 'educator' }),
  ];
  const shy = await server.signUp({ name: 'Prospect Shy' });
  await server.signUp({ name: 'Prospect Open', openToUniversities: true });
  expect([await search(verified, 'prospect'), await search(unverified, 'prospect')]).toEqual([
    ['Prospect Open'],
    [],
  ]);
  expect(await verified.call(getPerson, about(shy))).toMatchObject({ canMessage: false });
});
