import { getProgramCosts } from '@student-career/contract/catalogue/costs';
import { scholarshipConditions } from '@student-career/contract/catalogue/fit';
import { getListing } from '@student-career/contract/catalogue/listings';
import type { Listing } from '@student-career/contract/catalogue/listings';
import { listScholarshipMatches } from '@student-career/contract/discovery/scholarships';
import { hideFromSearch } from '@student-career/contract/discovery/search';
import { updateMe } from '@student-career/contract/people/accounts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addListing, addOrganisation } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';

const server = useTestServer();
const kind = 'scholarship';

const matchesAt = async (student: Tester, orgId: string, limit = 20) => {
  const pages = [await student.call(listScholarshipMatches, { query: { orgId, limit } })];
  for (let cursor; (cursor = pages.at(-1)?.nextCursor);) {
    pages.push(await student.call(listScholarshipMatches, { query: { orgId, limit, cursor } }));
  }
  return pages.flatMap((page) => page.items);
};

test('a need-based scholarship is recommended only with the need flag', async () => {
  const orgId = await addOrganisation(server.ctx);
  const id = await addListing(server.ctx, orgId, { kind, basis: 'need', countries: ['DE'], minGpa: 3 });
  const student = await server.signUp({ gpa: 3 });
  expect((await student.call(listScholarshipMatches)).items).toEqual([]);

  await student.call(updateMe, { body: { needFlag: true } });
  expect((await student.call(listScholarshipMatches)).items).toMatchObject([
    {
      id,
      reasons: [
        'Open to your country',
        'Your GPA meets the 3.0 minimum',
        'For financial need, which your profile states',
      ],
    },
  ]);
});

test('matches are open scholarships, the soonest deadline first, across pages', async () => {
  const orgId = await addOrganisation(server.ctx);
  for (const deadline of [null, '2027-05-01', '2027-01-02', '2027-02-01', null, '2027-02-01']) {
    await addListing(server.ctx, orgId, { kind, deadline });
  }
  await addListing(server.ctx, orgId, { kind, status: 'draft' });
  await addListing(server.ctx, orgId, { kind: 'program' });

  const matches = await matchesAt(await server.signUp(), orgId, 1);
  expect(matches.map(({ deadline }) => deadline)).toEqual([
    '2027-02-01',
    '2027-02-01',
    '2027-05-01',
    null,
    null,
  ]);
  expect(new Set(matches.map(({ id }) => id)).size).toBe(5);
});

test('the query and the lines of "How you fit" agree on every profile', async () => {
  const orgId = await addOrganisation(server.ctx);
  const student = await server.signUp();
  const listings: Listing[] = [];
  for (const countries of [[], ['DE', 'NG']]) {
    for (const minGpa of [null, 3.3]) {
      for (const basis of [null, 'merit', 'need'] as const) {
        const id = await addListing(server.ctx, orgId, { kind, countries, minGpa, basis });
        listings.push(await student.call(getListing, { params: { id } }));
      }
    }
  }
  const profiles = fc.record({
    country: fc.constantFrom('NG', 'US'),
    nationalities: fc.subarray(['DE', 'IN']),
    gpa: fc.constantFrom(null, 0, 3.29, 3.3),
    needFlag: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(profiles, async (body) => {
      const me = await student.call(updateMe, { body });
      const fitting = listings.filter((listing) =>
        scholarshipConditions(listing, me).every(({ verdict }) => verdict !== 'no'),
      );
      const matches = await matchesAt(student, orgId);
      expect(matches.map(({ id }) => id).sort()).toEqual(fitting.map(({ id }) => id).sort());
    }),
    { numRuns: 25 },
  );
});

test("a program's cost takes living from its university, or else from others nearby, and says which", async () => {
  const university = (city: string, livingCostPerYear: number | null) =>
    addOrganisation(server.ctx, {
      type: 'university',
      country: 'PT',
      city,
      livingCostPerYear,
      currency: 'EUR',
    });
  const [porto, unstated] = [await university('Porto', 9000), await university('Faro', null)];
  await university('Lisbon', 13_000);
  const student = await server.signUp();
  const costAt = async (orgId: string, city: string, status: 'open' | 'draft' = 'open') => {
    const tuition = { min: 3000, max: 3000, currency: 'EUR', period: 'year' as const };
    const id = await addListing(server.ctx, orgId, {
      kind: 'program',
      tuition,
      durationMonths: 12,
      locations: [{ city, country: 'PT' }],
      status,
    });
    const { total, steps } = await student.call(getProgramCosts, { params: { id } });
    return [total?.min, steps[1]];
  };

  expect(await costAt(porto, 'Porto')).toEqual([
    12_000,
    "Living, from the university's page: €9,000 a year.",
  ]);
  expect(await costAt(unstated, 'Lisbon')).toEqual([
    16_000,
    'Living, by the median of other universities (Lisbon): €13,000 a year.',
  ]);
  expect(await costAt(unstated, 'Faro')).toEqual([
    14_000,
    'Living, by the median of other universities (Portugal): €11,000 a year.',
  ]);
  await expect(costAt(porto, 'Porto', 'draft')).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('those that fit come first, a program leads to those that could fund it, and hidden ones are left out', async () => {
  const orgId = await addOrganisation(server.ctx);
  const inCountry = (country: string) => ({ locations: [{ city: null, country }] });
  const offers = {
    Local: {},
    Bachelor: { degreeLevel: 'undergrad', ...inCountry('SE') },
    Canada: { degreeLevel: 'postgrad', ...inCountry('CA') },
    'Uppsala University': { degreeLevel: 'postgrad', ...inCountry('SE') },
    Sweden: { degreeLevel: 'postgrad', ...inCountry('SE') },
    France: { degreeLevel: 'postgrad', ...inCountry('FR') },
  } as const;
  for (const [at, [title, offer]] of Object.entries(offers).entries()) {
    await addListing(server.ctx, orgId, { kind, title, deadline: `2027-03-0${at + 1}`, ...offer });
  }
  const student = await server.signUp({ country: 'NG', educationLevel: 'graduated' });
  await student.call(updateMe, { body: { lookingFor: { places: ['europe'] } } });
  const titles = async (query: object) =>
    (await student.call(listScholarshipMatches, { query: { orgId, ...query } })).items.map(
      ({ title }) => title,
    );

  expect(await titles({})).toEqual(Object.keys(offers));
  expect(await student.call(listScholarshipMatches, { query: { orgId, grouped: true } })).toMatchObject({
    total: 6,
    fitting: 3,
    items: [
      ...['Uppsala University', 'Sweden', 'France'].map((title) => ({ title, fits: true })),
      { title: 'Local', fits: false, caution: null },
      { title: 'Bachelor', caution: { text: expect.stringMatching(/^For /) } },
      { title: 'Canada' },
    ],
  });

  const programId = await addListing(server.ctx, await addOrganisation(server.ctx), {
    kind: 'program',
    title: 'MSc Data Science',
    countries: ['SE'],
    ...inCountry('SE'),
  });
  expect(await titles({ programId })).toEqual(['Sweden']);

  await student.call(hideFromSearch, { params: { id: orgId } });
  expect(await titles({})).toEqual([]);
});
