import {
  blockPerson,
  followPerson,
  getPerson,
  listBlocked,
  listFollowers,
  listFollowing,
  MAX_STRANGERS_FOUND,
  searchPeople,
  unblockPerson,
  unfollowPerson,
} from '@student-career/contract/people/relations';
import { DAY_MS } from '@student-career/contract/platform/time';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';
import { hasWordsStarting, scanForWords } from '../../platform/database/conditions';
import { updateAccount } from '../accounts/store';
import { deleteAccount } from '../privacy/delete-account';
import { MAX_FOLLOWS_A_DAY } from './relations';
import { countStrangersFound, MAX_STRANGERS_A_DAY } from './search-quota';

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

test('a search cannot list every account: one letter finds no stranger, and more find a limited number', async () => {
  const [viewer, followed] = [await server.signUp(), await server.signUp({ name: 'Zed Quay' })];
  await viewer.call(followPerson, about(followed));
  const strangers = Array.from({ length: MAX_STRANGERS_FOUND + 1 }, (_, at) => `Quinn ${100 + at}`);
  await server.ctx.db
    .insertInto('users')
    .values([...strangers, '王伟'].map((name) => ({ name, createdAt: server.now })))
    .execute();
  for (const q of ['q', 'q.', 'q q']) expect(await search(viewer, q)).toEqual(['Zed Quay']);

  const found: string[] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page = await viewer.call(searchPeople, { query: { q: 'qu', cursor } });
    found.push(...names(page));
    cursor = page.nextCursor;
  }
  expect(found).toEqual(['Zed Quay', ...strangers.slice(0, -1)]);
  expect([await search(viewer, 'qu 150'), await search(viewer, '王')]).toEqual([['Quinn 150'], ['王伟']]);
});

test('many searches cannot list every account either, while those already found can be found again', async () => {
  const [viewer] = await Promise.all(
    ['Viewer', 'Xenia Seen', 'Xavier Unseen'].map((name) => server.signUp({ name })),
  );
  const earlier = Array.from({ length: MAX_STRANGERS_A_DAY - 1 }, (_, at) => ({ id: String(at) }));
  countStrangersFound(server.ctx, viewer!.id, earlier);
  expect(await search(viewer!, 'xe')).toEqual(['Xenia Seen']);
  await expect(search(viewer!, 'xa')).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  expect(await search(viewer!, 'xenia')).toEqual(['Xenia Seen']);
  server.advance(DAY_MS);
  expect(await search(viewer!, 'xa')).toEqual(['Xavier Unseen']);
});

test('a university, field and headline are found and shown only while their owner shows them, after names', async () => {
  const studies = { university: 'University of Leeds', fieldOfStudy: 'Géologie', headline: 'Keen climber' };
  const [viewer, ada] = [
    await server.signUp(),
    await server.signUp({ name: 'Ada', city: 'Otley', ...studies }),
  ];
  await server.signUp({ name: 'Zara Leeds' });
  expect(await search(viewer, 'leeds')).toEqual(['Zara Leeds']);
  expect(await viewer.call(getPerson, about(ada))).toMatchObject({
    university: '',
    fieldOfStudy: '',
    headline: '',
  });

  await updateAccount(server.ctx, ada.id, { showStudies: true });
  expect(await search(viewer, 'leeds')).toEqual(['Zara Leeds', 'Ada']);
  for (const q of ['geolog leeds', 'ada climber']) expect(await search(viewer, q)).toEqual(['Ada']);
  expect(await search(viewer, 'otley')).toEqual([]);
  expect(await viewer.call(getPerson, about(ada))).toMatchObject(studies);
});

test('an organisation finds its verified people, and nobody who only claims it', async () => {
  const owner = await signUpEmployer(server, { name: 'Quillworks' });
  const { orgId } = await updateAccount(server.ctx, owner.id, { name: 'Ines Real' });
  await server.signUp({ name: 'Ines Pretender', role: 'professional', orgId });
  const viewer = await server.signUp();
  for (const q of ['quillw', 'ines quillworks']) expect(await search(viewer, q)).toEqual(['Ines Real']);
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

test("blocking back opens nothing of the blocker's profile, and can be undone", async () => {
  const [blocker, blocked] = [await server.signUp({ name: 'Wary', xp: 900 }), await server.signUp()];
  await blocker.call(blockPerson, about(blocked));
  await blocked.call(blockPerson, about(blocker));
  await expect(blocked.call(getPerson, about(blocker))).rejects.toMatchObject({ code: 'NOT_FOUND' });
  expect((await blocked.call(listBlocked)).items).toMatchObject([{ name: 'Wary', level: 1 }]);
  await blocked.call(unblockPerson, about(blocker));
  expect((await blocked.call(listBlocked)).items).toEqual([]);
});

test('new follows are limited by the day, and unfollowing gives none back', async () => {
  const [fan, first, last] = [await server.signUp(), await server.signUp(), await server.signUp()];
  await fan.call(followPerson, about(first));
  const quota = server.ctx.db.updateTable('dailyQuotas').where('userId', '=', fan.id);
  await quota.set({ used: MAX_FOLLOWS_A_DAY - 1 }).execute();
  for (const change of [followPerson, followPerson, unfollowPerson]) await fan.call(change, about(last));
  await expect(fan.call(followPerson, about(last))).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  expect(names(await fan.call(listFollowing))).toHaveLength(1);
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
