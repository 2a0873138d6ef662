import { getProgramCosts } from '@student-career/contract/catalogue/costs';
import { BLANK_LISTING, getListing } from '@student-career/contract/catalogue/listings';
import { createListing, updateListing } from '@student-career/contract/console/listings';
import { searchListings } from '@student-career/contract/discovery/search';
import { expect, test } from 'vitest';

import { addListing, addOrganisation, signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import { readListingsAgain } from './read-again';

const server = useTestServer();

const asReadByOlderRules = (id: string, values = {}) =>
  server.ctx.db
    .updateTable('opportunities')
    .set({ readingVersion: 0, ...values })
    .where('id', '=', id)
    .execute();

const open = async (id: string) => (await server.signUp()).call(getListing, { params: { id } });

test('new rules replace what older ones read, and keep what a file stated and the time in search', async () => {
  const description = 'You have at least five years of experience. We cannot sponsor visas.';
  const id = await addListing(server.ctx, await addOrganisation(server.ctx), { description, minYears: 1 });
  const expiresAt = '2030-01-01T00:00:00.000Z';
  await asReadByOlderRules(id, { visa: 'sponsors', facts: '[]', expiresAt });

  await readListingsAgain(server.ctx);

  const listing = await open(id);
  expect(listing).toMatchObject({ minYears: 1, visa: 'none' });
  expect(listing.facts).toContainEqual({
    topic: 'visa',
    value: 'none',
    sentence: 'We cannot sponsor visas.',
  });
  const row = await server.ctx.db.selectFrom('opportunities').selectAll().where('id', '=', id).execute();
  expect(row).toMatchObject([{ expiresAt }]);
});

test('what an owner set stays, even where the text says otherwise or happens to agree', async () => {
  const owner = await signUpEmployer(server);
  const description = 'You have at least five years of experience. We cannot sponsor visas.';
  const set = { entryLevel: true, minYears: 5, visa: 'sponsors' } as const;
  const body = { ...BLANK_LISTING, title: 'Senior Analyst', description, ...set };
  const { id } = await owner.call(createListing, { params: { id: owner.orgId }, body });
  await asReadByOlderRules(id);
  await readListingsAgain(server.ctx);

  const edited = await owner.call(updateListing, { params: { id }, body });
  expect(edited).toMatchObject({ ...set, level: 'entry', form: set });
});

test('a client that knows no level or term can still post', async () => {
  const owner = await signUpEmployer(server);
  const { level, terms, role, qualification, homeTuition, internationalTuition, ...older } = BLANK_LISTING;
  const body = { ...older, title: 'Analyst' };
  expect(await owner.call(createListing, { params: { id: owner.orgId }, body })).toMatchObject({ terms: [] });
});

test('search filters by level and by term, and counts both', async () => {
  const orgId = await addOrganisation(server.ctx);
  const summer = await addListing(server.ctx, orgId, { level: 'student', terms: ['summer-2028'] });
  const senior = await addListing(server.ctx, orgId, { title: 'Lead', level: 'senior' });
  const student = await server.signUp();
  const find = (query: object) => student.call(searchListings, { query: { orgId, ...query } });

  expect((await find({ term: ['summer-2028'] })).items).toMatchObject([{ id: summer, entryLevel: true }]);
  expect((await find({ level: ['senior'] })).items).toMatchObject([{ id: senior, entryLevel: false }]);
  expect((await find({})).counts?.term).toEqual([{ value: 'summer-2028', count: 1 }]);
  await expect(find({ term: ['fall'] })).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});

test('filters, sorting and the estimate use the fee that applies to the student', async () => {
  const orgId = await addOrganisation(server.ctx, { type: 'university' });
  const program = (moneyNote: string) =>
    addListing(server.ctx, orgId, { kind: 'program', countries: ['GB'], durationMonths: 12, moneyNote });
  const wide = await program('Home £9,000 a year, overseas £25,000 a year');
  const narrow = await program('Home £10,000 a year, overseas £11,000 a year');
  const homeOnly = await program('Home £11,000 a year');
  const [local, visitor] = [await server.signUp({ country: 'GB' }), await server.signUp({ country: 'NG' })];
  const found = async (student: typeof local, query: object) =>
    (
      await student.call(searchListings, { query: { orgId, currency: 'GBP', sort: 'tuition', ...query } })
    ).items.map(({ id }) => id);

  expect(await found(local, { maxTuition: 12_000 })).toEqual([wide, narrow, homeOnly]);
  expect(await found(visitor, { maxTuition: 12_000 })).toEqual([narrow]);
  expect(await found(visitor, {})).toEqual([narrow, wide, homeOnly]);
  const { steps } = await visitor.call(getProgramCosts, { params: { id: wide } });
  expect(steps[0]).toBe('Tuition for international students: £25,000 a year.');
});
