import { getProgramCosts } from '@student-career/contract/catalogue/costs';
import { BLANK_LISTING, getListing } from '@student-career/contract/catalogue/listings';
import { comparePay } from '@student-career/contract/catalogue/pay';
import { createListing, getManagedListing, updateListing } from '@student-career/contract/console/listings';
import { saveListing } from '@student-career/contract/discovery/saved';
import { searchListings } from '@student-career/contract/discovery/search';
import { expect, test } from 'vitest';

import { addListing, addOrganisation, signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import { SHIPPED_RATES } from '../money/rates';
import { addOwner } from '../organisations/ownership';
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

test("Detail gives the pay in the student's currency, its source, and a note that only its writer sees", async () => {
  const orgId = await addOrganisation(server.ctx, { website: 'https://tern.example' });
  const pay = { min: 20, max: 20, currency: 'USD', period: 'hour' } as const;
  const id = await addListing(server.ctx, orgId, { pay, applyUrl: 'https://www.jobs.example/1' });
  const writer = await server.signUp({ country: 'GB' });
  await writer.call(saveListing, { params: { id }, body: { note: 'Ask Ravi' } });

  expect(await writer.call(getListing, { params: { id } })).toMatchObject({
    converted: { min: Number((20 * SHIPPED_RATES.perDollar.GBP).toPrecision(3)), currency: 'GBP' },
    source: 'jobs.example',
    orgWebsite: 'https://tern.example',
    note: 'Ask Ravi',
  });
  const other = await server.signUp({ country: 'US' });
  expect(await other.call(getListing, { params: { id } })).toMatchObject({ converted: null, note: '' });
});

test('pay is set against similar listings only where enough other employers give theirs', async () => {
  const post = (orgId: string, amount: number, more = {}) =>
    addListing(server.ctx, orgId, {
      ...{ title: 'Analyst', countries: ['NZ'], subject: 'law', level: 'entry', ...more },
      pay: { min: amount, max: amount, currency: 'NZD', period: 'hour' },
    } as const);
  const id = await post(await addOrganisation(server.ctx), 40);
  const student = await server.signUp();
  const compared = async () => (await student.call(comparePay, { params: { id } })).comparison;

  const large = await addOrganisation(server.ctx);
  for (let count = 0; count < 9; count++) await post(large, 20);
  expect(await compared()).toBeNull();

  for (const amount of [24, 26, 28, 30, 32, 34]) await post(await addOrganisation(server.ctx), amount);
  await post(await addOrganisation(server.ctx), 90, { level: 'senior' });
  expect(await compared()).toEqual({
    listings: 9,
    employers: 7,
    own: 40,
    lowerQuartile: 20,
    median: 26,
    upperQuartile: 30,
  });
});

test('on an owned listing, a closing date from the text is a hint until its owner saves it', async () => {
  const description = 'Applications close on 14 March 2030.';
  const orgId = await addOrganisation(server.ctx);
  const id = await addListing(server.ctx, orgId, { description });
  expect((await open(id)).deadline).toBe('2030-03-14');

  const owner = await server.signUp({ role: 'professional' });
  await addOwner(server.ctx, owner.id, orgId);
  await asReadByOlderRules(id);
  expect((await open(id)).deadline).toBeNull();
  await readListingsAgain(server.ctx);
  const { form, deadline, deadlineHint } = await owner.call(getManagedListing, { params: { id } });
  expect([deadline, deadlineHint]).toEqual([
    null,
    { topic: 'deadline', value: '2030-03-14', sentence: description },
  ]);

  const body = { ...form, deadline: '2030-03-14' };
  expect(await owner.call(updateListing, { params: { id }, body })).toMatchObject({
    deadline: '2030-03-14',
    deadlineHint: null,
  });
});
