import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { closeListing } from '@student-career/contract/catalogue/listings';
import { saveListing } from '@student-career/contract/discovery/saved';
import {
  hideFromSearch,
  listHidden,
  listSimilar,
  searchListings,
  suggestSearches,
  unhideFromSearch,
} from '@student-career/contract/discovery/search';
import { updateMe } from '@student-career/contract/people/accounts';
import { DAY_MS } from '@student-career/contract/platform/time';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { A_PDF, addListing, addOrganisation, signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import { readSummaries } from '../../catalogue/listings/summaries';
import { inTransaction } from '../../platform/context';
import { snapshotPath, viewFor } from './live-index';
import { readRows } from './rows';
import { readSnapshot, writeSnapshot } from './snapshot';
import { ask, at } from './testing/indexes';

const server = useTestServer();

const titles = async (student, query) =>
  (await student.call(searchListings, { query })).items.map(({ title }) => title);
const meet = (organisation?) => Promise.all([server.signUp(), signUpEmployer(server, organisation)]);
const edit = (id, values) =>
  server.ctx.db.updateTable('opportunities').set(values).where('id', '=', id).execute();

describe('search', () => {
  test('answers with rows, highlights, counts, the mended query and what the words imply', async () => {
    const [student, employer] = await meet({ name: 'Wisła Labs' });
    const place = { locations: [{ city: 'Łódź', country: 'PL' }], countries: ['PL'] };
    await employer.post({ title: 'Junior Hydrologist', workMode: 'remote', ...place });
    await employer.post({ title: 'Hydrologist', kind: 'internship', workMode: 'remote', ...place });

    const found = await student.call(searchListings, {
      query: { kind: 'job', q: 'remote hydrolgist in lodz', country: ['PL', 'DE'] },
    });
    expect(found).toMatchObject({
      total: 1,
      items: [{ orgName: 'Wisła Labs', highlights: [{ start: 7, end: 18 }], near: false, ...place }],
      correctedQuery: 'remote hydrologist in lodz',
      implied: { q: 'hydrolgist', workMode: ['remote'], near: 'Lodz, Poland' },
      counts: {
        kind: [
          { value: 'internship', count: 1 },
          { value: 'job', count: 1 },
        ],
        country: [
          { value: 'PL', count: 1 },
          { value: 'DE', count: 0 },
        ],
      },
    });
    expect((await student.call(suggestSearches, { query: { q: 'wisl' } })).items).toEqual([
      { type: 'organisation', label: 'Wisła Labs', count: 2, criteria: { q: '', orgId: employer.orgId } },
    ]);
  });

  test('a row is what the database would give, and a view that is behind shows no closed listing', async () => {
    const answers = { rate: 0.9, usualDays: 3 };
    const student = await server.signUp();
    const employer = await signUpEmployer(server, {
      logoUrl: (await student.upload(A_PDF, 'logo')).url,
      answers,
    });
    const fee = { min: 900, max: 900, currency: 'EUR', period: 'year' };
    const full = { minGpa: 3.2, award: fee, tuition: fee, deadline: '2027-03-01', deadlineRecurs: true };
    const ids = await Promise.all([
      employer.post({ title: 'Lapidary Award', kind: 'scholarship', ...full }),
      employer.post({ title: 'Lapidary', postedAt: '2026-12-24T08:30:00.123Z', pay: fee }),
      addListing(server.ctx, await addOrganisation(server.ctx), { title: 'Lapidary' }),
    ]);
    const now = server.ctx.now();
    await edit(ids[2], { isSample: true, postedAt: null });
    await server.ctx.db
      .insertInto('listingViews')
      .values({ userId: student.id, opportunityId: ids[0] })
      .execute();
    await student.call(saveListing, { params: { id: ids[1] }, body: {} });
    await student.call(saveListing, { params: { id: ids[2] }, body: { appliedAt: now.toISOString() } });

    const stored = await readSummaries(server.ctx, student.id, ids);
    const { items } = await student.call(searchListings, { query: { q: 'lapidary' } });
    expect(
      new Map(items.map(({ highlights, near, lacks, reason, lookalikes, isNew, ...row }) => [row.id, row])),
    ).toEqual(stored);
    expect(ids.map((id) => stored.get(id))).toMatchObject([
      { seen: true, saved: false, applied: false, answers, appliesHere: true },
      { seen: false, saved: true, applied: false },
      { saved: true, applied: true, answers: null, appliesHere: false },
    ]);

    const view = await viewFor(server.ctx, student.id);
    const found = ids.map((id) => view.index.traitsOf(id));
    await edit(ids[0], { status: 'draft' });
    await edit(ids[1], { expiresAt: now });
    expect(await readRows(server.ctx, student.id, found)).toEqual([stored.get(ids[2])]);
  });

  test('the next search sees a publication, an edit, a rename, a closing and a deletion', async () => {
    const [student, employer] = await meet();
    const total = async (q) => (await student.call(searchListings, { query: { q } })).total;
    const id = await employer.post({ title: 'Glassblower', status: 'draft' });
    expect(await total('glassblower')).toBe(0);
    await edit(id, { status: 'open' });
    expect(await total('glassblower')).toBe(1);
    await edit(id, { title: 'Ceramicist' });
    expect([await total('glassblower'), await total('ceramicist')]).toEqual([0, 1]);
    await server.ctx.db
      .updateTable('organisations')
      .set({ name: 'Kilnworks' })
      .where('id', '=', employer.orgId)
      .execute();
    await employer.post({ title: 'Potter' });
    expect(await total('kilnworks')).toBe(2);
    await employer.call(closeListing, { params: { id } });
    expect(await total('kilnworks')).toBe(1);
    await server.ctx.db.deleteFrom('organisations').where('id', '=', employer.orgId).execute();
    expect(await total('kilnworks')).toBe(0);
  });

  test.runIf(process.env.TEST_DATABASE_URL)(
    'a change that commits after a later one is not missed',
    async () => {
      const [student, employer] = await meet();
      await inTransaction(server.ctx, async (ctx) => {
        await addListing(ctx, employer.orgId, { title: 'Early Falconer' });
        await employer.post({ title: 'Late Falconer' });
        expect(await titles(student, { q: 'falconer' })).toEqual(['Late Falconer']);
      });
      expect((await titles(student, { q: 'falconer' })).sort()).toEqual(['Early Falconer', 'Late Falconer']);
    },
  );

  test('a listing leaves when its deadline ends, with no job having run', async () => {
    const [student, employer] = await meet();
    await employer.post({ title: 'Beekeeper', deadline: '2027-01-06', timeZone: 'UTC' });
    expect(await titles(student, { q: 'beekeeper', closesWithinDays: 7 })).toEqual(['Beekeeper']);
    server.advance(DAY_MS / 2);
    expect(await student.call(searchListings, { query: { q: 'beekeeper' } })).toMatchObject({
      total: 0,
      items: [],
    });
  });

  test.each(['best', 'newest', 'deadline', 'pay', 'tuition'])(
    'a cursor pages through every result by %s',
    async (sort) => {
      const [student, employer] = await meet();
      const ids = await Promise.all([1, 2, 3, 4, 5].map(() => employer.post({ title: 'Cartographer' })));
      const query = { q: 'cartographer', orgId: employer.orgId, sort, limit: 2 };
      const seen = [];
      for (let cursor; cursor !== null;) {
        const page = await student.call(searchListings, { query: { ...query, cursor } });
        seen.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
        if (cursor) await expect(titles(student, { q: 'other', cursor })).rejects.toThrow('another search');
      }
      expect(seen.sort()).toEqual(ids.sort());
    },
  );

  test('takes several kinds and a town, and ranks by the caller’s profile', async () => {
    const [student, employer] = await meet();
    await student.call(updateMe, { body: { country: 'GB', city: 'Leeds', nationalities: ['IN'] } });
    const description = 'We cannot sponsor visas.';
    await employer.post({ title: 'Dyer', description, ...at('Leeds', 'GB') });
    await employer.post({ title: 'Dyer in Training', kind: 'internship', ...at('Bradford', 'GB') });
    await employer.post({ title: 'Dyer Far Away', ...at('Truro', 'GB') });
    await employer.post({ title: 'Dyer Studies', kind: 'program', ...at('Leeds', 'GB') });

    const query = { q: 'dyer', kind: ['job', 'internship'], near: 'Leeds, UK', withinKm: 30 };
    expect(await student.call(searchListings, { query })).toMatchObject({
      town: 'Leeds, United Kingdom',
      items: [{ reason: { text: '13 km from Leeds' } }, { reason: { text: 'No sponsorship' } }],
    });
    await expect(titles(student, { near: 'Narnia' })).rejects.toMatchObject({ code: 'UNKNOWN_TOWN' });
    await expect(titles(employer, { withinKm: 5 })).rejects.toMatchObject({ code: 'UNKNOWN_TOWN' });
  });

  test('blank parameters filter nothing', async () => {
    const [student, employer] = await meet();
    await employer.post();
    const query = { kind: '', q: '', country: '', cursor: '', minPay: '', orgId: employer.orgId };
    expect(await titles(student, query)).toHaveLength(1);
  });

  test('the longest query still gives a cursor that is accepted', async () => {
    const [student, employer] = await meet();
    const q = [...'一二三四五六七八九十百千万円年月日時分秒東西南北春夏秋冬山川海空'].join('');
    await Promise.all([1, 2].map(() => employer.post({ title: q })));
    const { nextCursor } = await student.call(searchListings, { query: { q, limit: 1 } });
    expect(await titles(student, { q, cursor: nextCursor })).toEqual([q]);
  });

  test.each([
    { q: 'x'.repeat(201) },
    { q: 'a '.repeat(40) },
    { q: '-a '.repeat(9) },
    { cursor: 'bnVsbA' },
    { currency: 'XXX' },
    { kind: ['job', 'gig'] },
    { minPay: 'lots' },
    { minPay: 'Infinity' },
  ])('refuses %j', async (query) => {
    await expect(titles(await server.signUp(), query)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });

  test('hiding a listing or an organisation affects one account, and can be undone', async () => {
    const [student, employer] = await meet({ name: 'Loom House' });
    const [first, second] = [
      await employer.post({ title: 'Weaver' }),
      await employer.post({ title: 'Head Weaver' }),
    ];
    const similar = async (id) =>
      (await student.call(listSimilar, { params: { id } })).items.map((item) => item.id);
    expect(await similar(second)).toContain(first);

    await student.call(hideFromSearch, { params: { id: first } });
    await student.call(hideFromSearch, { params: { id: first } });
    expect(await titles(student, { q: 'weaver' })).toEqual(['Head Weaver']);
    expect(await similar(second)).not.toContain(first);
    await student.call(hideFromSearch, { params: { id: employer.orgId } });
    expect(await titles(student, { q: 'weaver' })).toEqual([]);
    expect(await titles(student, { orgId: employer.orgId })).toEqual(['Head Weaver']);
    expect(await titles(employer, { q: 'weaver' })).toHaveLength(2);
    expect((await student.call(listHidden)).items).toEqual([
      { type: 'organisation', id: employer.orgId, label: 'Loom House' },
      { type: 'listing', id: first, label: 'Weaver' },
    ]);
    await student.call(unhideFromSearch, { params: { id: employer.orgId } });
    expect(await titles(student, { q: 'weaver' })).toEqual(['Head Weaver']);

    const draft = await employer.post({ status: 'draft' });
    await expect(student.call(hideFromSearch, { params: { id: draft } })).rejects.toMatchObject({
      status: 404,
    });
    await expect(similar(draft)).rejects.toMatchObject({ status: 404 });
  });
});

test('the prepared statements of a search outlive a migration by another process', async () => {
  const student = await server.signUp();
  await titles(student, {});
  await sql`alter table users add column added_later text`.execute(server.ctx.db);
  expect(await titles(student, { q: 'zzzz' })).toEqual([]);
});

test('after many changes the index is saved, and rebuilt without its emptied slots', async () => {
  const [student, employer] = await meet();
  const slotCount = async () => (await viewFor(server.ctx, null)).index.entries.length;
  const model = await server.ctx.db
    .selectFrom('opportunities')
    .selectAll()
    .where('id', '=', await employer.post({ title: 'Thatcher' }))
    .executeTakeFirstOrThrow();
  const { id, seq, ...copy } = { ...model, locations: '[]', facts: '[]' };
  await server.ctx.db.insertInto('opportunities').values(Array(1001).fill(copy)).execute();
  await expect.poll(() => existsSync(snapshotPath(server.ctx))).toBe(true);

  await server.ctx.db.deleteFrom('opportunities').where('seq', '>', seq).execute();
  await expect.poll(slotCount).toBeLessThan(1000);
  expect((await student.call(searchListings, { query: { q: 'thatcher' } })).items).toMatchObject([{ id }]);
});

describe('a restart', () => {
  test('mends an old snapshot, and reads the operator’s rates', async () => {
    const [student, employer] = await meet();
    const pay = { min: 100, max: 100, currency: 'EUR', period: 'year' };
    const [kept, closed, edited] = await Promise.all(
      ['Kept', 'Closed', 'Edited'].map((word) => employer.post({ title: `${word} Cooper`, pay })),
    );
    const { dataDir } = server.ctx.config;
    const path = snapshotPath(server.ctx);
    const { index } = await viewFor(server.ctx, null);
    await writeSnapshot(path, index);

    const restored = await readSnapshot(path, index.rates);
    for (const q of ['', 'coper', 'cartog', '"kept cooper"', 'weaver luthier']) {
      const [original, copy] = [ask(index, { q }), ask(restored, { q })];
      expect([copy.hits, copy.count()]).toEqual([original.hits, original.count()]);
    }

    await employer.call(closeListing, { params: { id: closed } });
    await edit(edited, { title: 'Master Cooper', pay: null });
    await employer.post({ title: 'New Cooper' });
    await writeFile(
      join(dataDir, 'rates.json'),
      JSON.stringify({ date: '2027-01-01', source: 'A test', perDollar: { EUR: 0.01 } }),
    );
    await server.restart();
    expect(await student.call(searchListings, { query: { q: 'cooper' } })).toMatchObject({ total: 3 });
    expect(await titles(student, { q: '"master cooper"' })).toEqual(['Master Cooper']);
    expect((await student.call(searchListings, { query: { minPay: 9000 } })).items).toMatchObject([
      { id: kept },
    ]);

    await truncate(path, (await readFile(path)).length - 20);
    await expect(readSnapshot(path, index.rates)).rejects.toThrow();

    // A file cannot replace a folder, so this write fails at its last step.
    const folder = join(server.ctx.config.dataDir, 'blocked');
    await mkdir(join(folder, 'inside'), { recursive: true });
    await expect(writeSnapshot(folder, index)).rejects.toThrow();
    expect(await readdir(server.ctx.config.dataDir)).not.toContain(`blocked.${process.pid}.tmp`);
    await rm(path);
  });
});
