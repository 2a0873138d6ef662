import {
  getOrganisation,
  listSavedUniversities,
  saveUniversity,
  searchUniversities,
  UNIVERSITY_FILTERS,
  UNIVERSITY_SORTS,
  unsaveUniversity,
} from '@student-career/contract/discovery/organisations';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { addListing, addOrganisation, signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';

const server = useTestServer();
let student: Tester;
let drafter: Tester;
const ids: Record<string, string> = {};

const UNIVERSITIES = [
  ['Massachusetts Institute of Technology', 'US', 1, 60_000, 'USD'],
  ['University College London', 'GB', 9, 30_000, 'GBP'],
  ['Technische Universität München', 'DE', 28, 0, 'EUR'],
  ['東京大学', 'JP', 28, 535_800, 'JPY'],
  ['New York University', 'US', 55, 58_000, 'USD'],
  ['York University', 'CA', 333, null, null],
  ['University of Łódź', 'PL', null, 3_000, 'EUR'],
  ['Atlantis College', null, null, 100, 'XXX'],
] as const;

beforeAll(async () => {
  student = await server.signUp();
  drafter = await server.signUp({ role: 'educator' });
  for (const [name, country, ranking, tuitionPerYear, currency] of UNIVERSITIES) {
    const values = { name, country, ranking, tuitionPerYear, currency };
    ids[name] = await addOrganisation(server.ctx, { type: 'university', ...values });
  }
  ids.company = await addOrganisation(server.ctx, { name: 'York Bakery' });
  ids.draft = await addOrganisation(server.ctx, {
    type: 'university',
    name: 'York Draft University',
    status: 'draft',
    draftedBy: drafter.id,
  });
});

const search = (query = {}) => student.call(searchUniversities, { query });
const names = async (query = {}) => (await search(query)).items.map(({ name }) => name);

describe('searching universities', () => {
  test.each([
    ['munchen tech', ['Technische Universität München']],
    ['lodz', ['University of Łódź']],
    ['MIT', ['Massachusetts Institute of Technology']],
    ['ucl', ['University College London']],
    ['大学', ['東京大学']],
    ['york', ['New York University', 'York University']],
    ['York University', ['York University', 'New York University']],
    ['university of york', ['New York University', 'York University']],
    ['masachusets institue', ['Massachusetts Institute of Technology']],
    ['new yrok', ['New York University']],
    ['ork', []],
    ['%', []],
    ["_' or (", []],
  ])('%s finds %j', async (q, expected) => {
    expect(await names({ q })).toEqual(expected);
  });

  test('a mended query is reported, and pages like any other', async () => {
    const first = await search({ q: 'York Univrsity', limit: 1 });
    expect(first).toMatchObject({ correctedQuery: 'york university', total: 2 });
    expect(await names({ q: 'York Univrsity', cursor: first.nextCursor })).toEqual(['New York University']);
    expect(await search({ q: 'york', country: ['JP'] })).toMatchObject({ correctedQuery: null, items: [] });
  });

  test('tuition is compared across currencies, and an unknown one passes no limit', async () => {
    const cheapest = ['Technische Universität München', '東京大学', 'University of Łódź'];
    expect((await names({ maxTuition: 5000, currency: 'EUR' })).sort()).toEqual([...cheapest].sort());
    expect(await names({ maxTuition: 0 })).toEqual([cheapest[0]]);
    expect((await names({ sort: 'tuition' })).slice(-3)).toEqual([
      'Massachusetts Institute of Technology',
      'Atlantis College',
      'York University',
    ]);
    await expect(search({ currency: 'XXX' })).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });

  test('an empty result names the filter to drop', async () => {
    expect(await search({ country: ['PL'], maxRanking: 100 })).toMatchObject({
      total: 0,
      dropFilter: { name: 'country', count: 5 },
    });
  });

  const criteria = fc.record(
    {
      q: fc.constantFrom('univ', 'york', 'of'),
      country: fc.subarray(['US', 'GB', 'DE', 'FR'], { minLength: 1 }),
      maxRanking: fc.constantFrom(9, 100),
      minTuition: fc.constantFrom(1, 20_000),
      maxTuition: fc.constantFrom(0, 45_000),
      currency: fc.constantFrom('EUR', 'JPY'),
      sort: fc.constantFrom(...UNIVERSITY_SORTS),
    },
    { requiredKeys: [] },
  );

  test('pages add up to the whole list, and every count is what choosing it gives', async () => {
    const holds = fc.asyncProperty(
      criteria,
      fc.constantFrom(...UNIVERSITY_FILTERS),
      async (query, filter) => {
        const whole = await search(query);
        const paged = [];
        let cursor;
        do {
          const page = await search({ ...query, limit: 2, cursor });
          paged.push(...page.items);
          cursor = page.nextCursor ?? undefined;
        } while (cursor);
        expect(paged).toEqual(whole.items);
        expect(whole.total).toBe(paged.length);

        for (const { value, count } of whole.counts[filter]) {
          expect(await names({ ...query, [filter]: value })).toHaveLength(count);
        }
      },
    );
    await fc.assert(holds, { numRuns: 25 });
  });
});

describe("an organisation's page", () => {
  test('shows its owners, and counts only the programs that are open', async () => {
    const owner = await signUpEmployer(server, { type: 'university', name: 'Lakeside', about: 'By a lake' });
    await owner.post({ kind: 'program' });
    await owner.post({ kind: 'program', status: 'draft' });
    await owner.post({ kind: 'program', deadline: '2001-01-01' });
    await addListing(server.ctx, owner.orgId, { kind: 'scholarship' });

    expect(await student.call(getOrganisation, { params: { id: owner.orgId } })).toMatchObject({
      about: 'By a lake',
      ownerIds: [owner.id],
      programCount: 1,
    });
  });

  test('is seen as a draft only by its drafter', async () => {
    const params = { id: ids.draft };
    expect(await drafter.call(getOrganisation, { params })).toMatchObject({ status: 'draft' });
    await expect(student.call(getOrganisation, { params })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});

describe('saved universities', () => {
  const save = (name: string) => student.call(saveUniversity, { params: { id: ids[name] } });
  const savedBy = async (person: Tester) =>
    (await person.call(listSavedUniversities)).items.map(({ name }) => name);

  test('are private, latest first, and kept once', async () => {
    for (const name of ['York University', '東京大学', 'York University']) await save(name);
    expect(await savedBy(student)).toEqual(['東京大学', 'York University']);
    expect(await savedBy(drafter)).toEqual([]);
    expect((await search({ q: 'york' })).items.map(({ saved }) => saved)).toEqual([false, true]);

    await student.call(unsaveUniversity, { params: { id: ids['York University'] } });
    expect(await savedBy(student)).toEqual(['東京大学']);
  });

  test.each(['company', 'draft'])('a %s cannot be saved', async (name) => {
    await expect(save(name)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});
