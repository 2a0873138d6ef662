import { randomUUID } from 'node:crypto';

import { createApplication } from '@student-career/contract/applying/applications';
import { closeListing, getListing } from '@student-career/contract/catalogue/listings';
import {
  createFeedKey,
  getFeed,
  listSources,
  revokeFeedKey,
} from '@student-career/contract/catalogue/sources';
import { getMe, updateMe } from '@student-career/contract/people/accounts';
import { DAY_MS } from '@student-career/contract/platform/time';
import { beforeEach, describe, expect, test } from 'vitest';

import { Client } from '../../../../testing/client';
import { signUpEmployer } from '../../../../testing/listings';
import { useTestServer } from '../../../../testing/server';
import { loadFingerprints } from '../store/stored';
import { csv } from '../testing/files';
import { importFile, listingsOf, readFile, sendFile } from '../testing/imports';
import { settleQuietSources } from './offers';
import { importSource } from './runs';
import type { SourceImport } from './runs';

const server = useTestServer();
let organisation: string;
beforeEach(() => void (organisation = `Firm ${randomUUID()}`));

const job = (title: string) => ({
  id: `R-${title}`,
  title,
  organisation,
  description: 'Work hard.',
  deadline: '',
});
/** One job for each letter. */
const feed = (titles: string, ...more: Record<string, string>[]) =>
  `${csv([...[...titles].map(job), ...more])}\n`;

const push = (
  content: string,
  { name = organisation, ...options }: Partial<SourceImport> & { name?: string } = {},
) =>
  importSource(
    server.ctx,
    { name },
    {
      ...options,
      patienceMs: 0,
      read: async (remembered, id) =>
        readFile(content, { ...remembered, mayBeEmpty: true }, await loadFingerprints(server.ctx, id)),
    },
  );
const stored = () => listingsOf(server.ctx, organisation);
const open = async () =>
  (await stored()).flatMap(({ title, status }) => (status === 'open' ? title : [])).join('');
const statusOfSource = async () => {
  const moderator = await server.signUp({ role: 'moderator' });
  return (await moderator.call(listSources)).items.find(({ name }) => name === organisation);
};

test('what vanishes closes with its refunds, and what returns reopens, unless its owner closed it', async () => {
  const [owner, student] = [await server.signUp(), await server.signUp()];
  await push(feed('ABCD'), { owner: owner.email });
  await importFile(server.ctx, feed('Z'));
  const [a = '', b = ''] = (await stored()).map(({ id }) => id);
  await student.call(createApplication, { body: { opportunityId: a, coverNote: 'Hello' } });
  await owner.call(closeListing, { params: { id: b } });

  expect((await push(feed('CDE'))).report).toMatchObject({
    created: 1,
    closed: 1,
    changes: [{ id: a, title: 'A', action: 'closed' }],
  });
  expect([await open(), (await student.call(getMe)).coins]).toEqual(['CDZE', 15]);

  expect((await push(feed('ABCDE'))).report).toMatchObject({
    created: 0,
    changes: [{ id: a, action: 'reopened' }],
  });
  expect(await open()).toBe('ACDZE');
  await push(feed('CDE'));
  expect([await open(), (await student.call(getMe)).coins]).toEqual(['CDZE', 15]);
});

test("a board's copy of an owner's listing neither changes nor closes it", async () => {
  await signUpEmployer(server, { name: organisation });
  await importFile(server.ctx, feed('A'));
  const [original] = await stored();
  const onBoard = (titles: string) =>
    `${csv([...titles].map((title) => ({ ...job(title), id: '', url: `https://board.example/${title}1` })))}\n`;
  expect((await push(onBoard('ABCD'))).report).toMatchObject({ created: 3, duplicates: 1 });
  await push(onBoard('BCD'));
  expect((await stored())[0]).toEqual(original);
});

test('a row that is refused for its organisation has not vanished', async () => {
  const { email: owner } = await server.signUp();
  await signUpEmployer(server, { name: `${organisation} Robotics` });
  await push(feed('ABCD'), { owner });
  const { report } = await push(feed('BCD', { ...job('A'), organisation: `${organisation} Robotics` }), {
    owner,
  });
  expect([report.refused.length, await open()]).toEqual([1, 'ABCD']);
});

test('a refused row has not vanished', async () => {
  const bare = { ...job('D'), id: '', description: 'Other work.' };
  await push(feed('ABCEFG', bare));
  const shifted = `R-C,C,and,${organisation},Work hard.,,x\n`;
  const { report } = await push(
    feed('EF', { ...job('A'), deadline: 'soon' }, { ...job('B'), title: '' }, { ...bare, deadline: 'soon' }) +
      shifted,
  );
  expect([report.refused.length, await open()]).toEqual([4, 'ABCEFD']);
});

describe('a doubtful file changes nothing until it is confirmed', () => {
  test.each<[string, () => string, string]>([
    ['would close 3 of', () => feed('AWXYZ'), 'AWXYZ'],
    ['would close 4 of', () => '{"jobs": []}', ''],
    ['cut short', () => feed('ABC').slice(0, -1), 'ABC'],
    ['cut short', () => feed('ABC').slice(0, -5), 'ABC'],
    ['holds only 3', () => JSON.stringify({ total: 4, jobs: [...'ABC'].map(job) }), 'ABC'],
  ])('%s', async (reason, file, left) => {
    await push(feed('ABCD'));
    const before = await stored();
    for (const dryRun of [true, false, false])
      expect((await push(file(), { dryRun })).problem?.message).toContain(reason);
    expect(await stored()).toEqual(before);
    expect((await statusOfSource())?.lastRun).toMatchObject({
      closed: 0,
      problem: expect.stringContaining(reason),
    });

    await push(file(), { confirm: true });
    expect(await open()).toBe(left);
  });
});

test('only the rows that changed are read again, and the result is the same', async () => {
  const inTown = (location: string) => ({ ...job('C'), location });
  await push(feed('AB', inTown('Berlin')));
  const { reading, report } = await push(
    feed('A', { ...job('B'), deadline: '2099-01-31' }, inTown('Berlin'), inTown('Paris')),
  );
  expect(reading.known.map(({ row }) => row)).toEqual([2, 4]);
  expect(report).toMatchObject({ unchanged: 1, updated: 2, duplicates: 1 });
  expect(await stored()).toMatchObject([{}, { deadline: '2099-01-31' }, { countries: ['DE', 'FR'] }]);
});

test('a listing stays open for as long as any source offers it', async () => {
  await push(feed('ABC'));
  await push(feed('ABC'), { name: `${organisation} too` });
  expect((await push(feed('BC'))).report.closed).toBe(0);
  await push(feed('BC'), { name: `${organisation} too` });
  expect(await open()).toBe('BC');
});

test('a source remembers the options of its last good run, and shows why one failed', async () => {
  const file = feed('AB').replace('title', 'Gig');
  await push(file, { map: ['Gig=title'] });
  await expect(push(file, { map: ['Typo=title'] })).rejects.toThrow('There is no column');
  expect(await statusOfSource()).toMatchObject({
    listings: 2,
    lastRun: { problem: expect.stringContaining('no column') },
  });
  expect((await push(file)).report.unchanged).toBe(2);
});

test('each run confirms its listings without rewriting them, and their 60 days count from the last', async () => {
  await push(feed('AB'));
  const before = await stored();
  server.advance(DAY_MS);
  await push(feed('AB'));
  const confirmedAt = server.now.toISOString();
  expect(await stored()).toEqual(before);
  expect(await statusOfSource()).toMatchObject({ isQuiet: false });

  server.advance(3 * DAY_MS);
  expect(await statusOfSource()).toMatchObject({ isQuiet: true, confirmedAt });
  const student = await server.signUp();
  expect(await student.call(getListing, { params: { id: before[0]!.id } })).toMatchObject({ confirmedAt });
  await settleQuietSources(server.ctx);
  expect((await stored())[0]?.expiresAt).toBe(new Date(Date.parse(confirmedAt) + 60 * DAY_MS).toISOString());
});

describe('a feed key', () => {
  const withKey = async () => {
    const owner = await signUpEmployer(server, { name: organisation });
    const input = { params: { id: owner.orgId } };
    const system = new Client(() => server.url, (await owner.call(createFeedKey, input)).key);
    return { owner, input, system };
  };

  test("touches only its own organisation's source", async () => {
    const { owner, input, system } = await withKey();
    await push(feed('Z'));
    const answer = await sendFile(system, '/feed', feed('AB', { ...job('C'), organisation: 'A Rival' }));
    expect(await answer.json()).toMatchObject({ created: 2, refused: [{ row: 4 }] });
    expect((await owner.call(getFeed, input)).source).toMatchObject({
      listings: 2,
      lastRun: { refusedCount: 1 },
    });

    expect((await sendFile(system, '/feed', '[]')).status).toBe(409);
    expect((await sendFile(system, '/feed?confirm=true', '[]')).status).toBe(200);
    expect(await open()).toBe('Z');
    await expect(system.call(getMe)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  });

  test.each<[string, (made: Awaited<ReturnType<typeof withKey>>) => Promise<unknown>]>([
    ['it is revoked', ({ owner, input }) => owner.call(revokeFeedKey, input)],
    ['another is made', ({ owner, input }) => owner.call(createFeedKey, input)],
    ['its maker stops being an owner', ({ owner }) => owner.call(updateMe, { body: { role: 'student' } })],
  ])('ends when %s', async (_when, end) => {
    const made = await withKey();
    await end(made);
    expect((await sendFile(made.system, '/feed', feed('A'))).status).toBe(401);
  });
});
