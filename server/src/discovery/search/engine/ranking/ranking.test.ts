import { eligibilityOf } from '@student-career/contract/catalogue/fit';
import { isWork, LISTING_KINDS, VISA_TERMS } from '@student-career/contract/catalogue/listings';
import { SEARCH_SORTS } from '@student-career/contract/discovery/search';
import { EDUCATION_LEVELS } from '@student-career/contract/people/accounts';
import { DAY_MS } from '@student-career/contract/platform/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { ask, at, by, indexOf, NOW, sourceOf, titles } from '../../testing/indexes';
import { conditionsOf } from '../entry';
import { reasonsFor } from './reason';

const LEEDS = { latitude: 53.8, longitude: -1.55 };
const PRIYA = by({
  country: 'GB',
  cityCoordinates: LEEDS,
  nationalities: ['IN'],
  educationLevel: 'postgrad',
  skills: ['SQL', 'Python', 'Excel'],
});

const analyst = (orgName, more = {}) => ({
  title: 'Data Analyst',
  orgName,
  orgId: orgName,
  level: 'entry',
  ...at('Leeds', 'GB'),
  ...more,
});
const employers = (index, criteria, rest = PRIYA) =>
  ask(index, criteria, rest).hits.map(({ listing }) => listing.orgName);

describe('best match', () => {
  test.each([
    ['a refusal to sponsor', { visa: 'none' }],
    ['a clearance', { facts: { restriction: ['clearance'] } }],
    ['a degree above the student’s', { facts: { degree: ['doctorate'] } }],
    ['a senior level', { level: 'senior' }],
    ['years asked by an entry-level job', { minYears: 5 }],
    ['distance', at('York', 'GB')],
    ['another country', at('Austin', 'US')],
    ['age', { postedAt: NOW - 200 * DAY_MS }],
    ['having no date', { postedAt: null }],
    ['saying little', { textLength: 0 }],
  ])('marks a listing down for %s', (_why, fault) => {
    const usual = { postedAt: NOW - DAY_MS, textLength: 2000 };
    const index = indexOf(analyst('Better', usual), analyst('Worse', { ...usual, postedAt: NOW, ...fault }));
    for (const q of ['data analyst', '']) expect(employers(index, { q })).toEqual(['Better', 'Worse']);
  });

  test('prefers a sponsor, then a licensed one, then silence, only for somebody who needs one', () => {
    const index = indexOf(
      analyst('Silent'),
      analyst('Licensed', { hasSponsorLicence: true, postedAt: NOW - DAY_MS }),
      analyst('Sponsor', { visa: 'sponsors', postedAt: NOW - 2 * DAY_MS }),
    );
    expect(employers(index, {})).toEqual(['Sponsor', 'Licensed', 'Silent']);
    expect(employers(index, {}, by({ country: 'GB', nationalities: ['GB'] }))).toEqual([
      'Silent',
      'Licensed',
      'Sponsor',
    ]);
  });

  test('never puts a passing mention above a listing that is about the words', () => {
    const index = indexOf(analyst('Mention', { description: 'Reports for each hospice nurse' }), {
      title: 'Hospice Nurse',
      level: 'senior',
      visa: 'citizens',
      ...at('Austin', 'US'),
    });
    expect(titles(index, 'hospice', PRIYA)).toEqual(['Hospice Nurse', 'Data Analyst']);
    expect(titles(index, 'nurse', PRIYA)).toEqual(['Hospice Nurse', '~Data Analyst']);
  });

  test('puts the very title that was typed above a newer one like it', () => {
    const index = indexOf(
      { title: 'Marine Survey Methods', postedAt: NOW - 100 * DAY_MS },
      'Applied Marine Survey Methods',
    );
    expect(titles(index, 'marine survey methods')[0]).toBe('Marine Survey Methods');
  });

  test('gives senior work to whoever asks for it', () => {
    const index = indexOf(
      analyst('Junior', { description: 'You report to a senior lead' }),
      analyst('Senior', { title: 'Lead Data Analyst', level: 'senior' }),
    );
    for (const q of ['senior data analyst', 'lead data analyst'])
      expect(employers(index, { q })[0]).toBe('Senior');
    expect(employers(index, { q: 'data analyst' })[0]).toBe('Junior');
  });

  test('with no words, follows the roles and then the fields that the student wants', () => {
    const index = indexOf(
      { title: 'Other', subject: 'law' },
      { title: 'Field', subject: 'design' },
      { title: 'Role', role: 'Registered nurse' },
    );
    const lookingFor = { kinds: [], roles: ['Registered nurse'], places: [], terms: [] };
    expect(titles(index, '', by({ interests: ['design'], lookingFor }))).toEqual(['Role', 'Field', 'Other']);
  });
});

describe('age', () => {
  test.each(SEARCH_SORTS)('by %s, a probably closed listing follows every current one', (sort) => {
    const index = indexOf(
      analyst('Stale', { staleFrom: NOW, deadline: '2027-01-16', deadlineRecurs: true }),
      analyst('Current', { title: 'Director', description: 'data', level: 'senior', postedAt: null }),
    );
    expect(employers(index, { q: 'data' }, { ...PRIYA, sort })).toEqual(['Current', 'Stale']);
    expect(employers(index, { q: 'data' }, { ...PRIYA, sort, now: NOW - 1 })).toEqual(['Stale', 'Current']);
    expect(employers(index, { closesWithinDays: 7 })).toEqual([]);
  });

  test('an undated listing was not posted within any time', () => {
    expect(titles(indexOf('Dated', { title: 'Undated', postedAt: null }), { postedWithinDays: 1 })).toEqual([
      'Dated',
    ]);
  });
});

test('look-alikes are one row, led by the nearest, and still count as listings', () => {
  const index = indexOf(
    analyst('BAE Systems', at('London', 'GB')),
    analyst('BAE Systems USA', { ...at('Bradford', 'GB'), postedAt: NOW - 300 * DAY_MS }),
    analyst('BAE Systems, Inc.', { ...at('York', 'GB'), title: 'Data analyst' }),
    analyst('BAE Foods', at('Truro', 'GB')),
  );
  const found = ask(index, {}, { ...PRIYA, fold: true });
  const row = found.hits.find(({ lookalikes }) => lookalikes > 0);
  expect([found.hits.length, found.total, row.listing.orgName, row.lookalikes]).toEqual([
    2,
    4,
    'BAE Systems USA',
    2,
  ]);
  expect(employers(index, {}, { ...PRIYA, lookalikesOf: row.listing.id })).toEqual([
    'BAE Systems, Inc.',
    'BAE Systems',
  ]);
});

test('distance is measured from a named town, or else from the student’s', () => {
  const index = indexOf(
    ...['Bradford', 'York', 'London'].map((town) => analyst(town, at(town, 'GB'))),
    analyst('Ontario', at('London', 'CA')),
    analyst('Nowhere', { locations: [] }),
  );
  expect(employers(index, { withinKm: 25 })).toEqual(['Bradford']);
  expect(employers(index, { near: 'York, UK' })).toEqual(['York', 'Bradford']);
  expect(employers(index, { near: 'london' })).toEqual(['London']);
  expect(employers(index, { near: 'London, Ontario' })).toEqual(['Ontario']);
});

test.each([
  [{ visa: 'citizens', facts: { skill: ['SQL'] } }, 'Needs citizenship'],
  [{ hasSponsorLicence: true }, 'Licensed sponsor'],
  [{ facts: { skill: ['SQL', 'Rust'], preferredSkill: ['Python'] } }, '2 of your 3 skills'],
  [at('Bradford', 'GB'), '13 km away'],
  [at('Truro', 'GB'), undefined],
])('the row for %j says %s', (fields, text) => {
  const { hits, seeker } = ask(indexOf(analyst('Acme', fields)), {}, PRIYA);
  expect(reasonsFor(hits[0].listing, seeker)[0]?.text).toBe(text);
});

test('"I can apply" agrees with the rules of fit, for people who share an index', () => {
  const maybe = (...values) => fc.constantFrom(null, ...values);
  const countries = fc.subarray(['GB', 'IN', 'US'], { maxLength: 2 });
  const facts = {
    restriction: ['clearance', 'work-rights'],
    degree: ['master'],
    graduation: ['2027'],
    nationality: ['IN'],
    residence: ['GB'],
    studyLevel: ['doctorate'],
    field: ['law'],
  };
  const listing = fc
    .record({
      kind: fc.constantFrom(...LISTING_KINDS),
      countries,
      remoteAnywhere: fc.boolean(),
      visa: maybe(...VISA_TERMS),
      minGpa: maybe(3),
      basis: maybe('need'),
      facts: fc.subarray(Object.entries(facts), { maxLength: 1 }).map(Object.fromEntries),
    })
    .filter(({ kind, facts }) => isWork(kind) || !facts.restriction)
    .map(sourceOf);
  const person = fc.record({
    country: fc.constantFrom('GB', 'IN'),
    nationalities: countries,
    workRights: countries,
    educationLevel: maybe(...EDUCATION_LEVELS),
    graduationYear: maybe(2027, 2029),
    gpa: maybe(2, 4),
    needFlag: fc.boolean(),
    interests: fc.subarray(['law', 'data']),
  });
  fc.assert(
    fc.property(
      fc.array(listing, { minLength: 20, maxLength: 20 }),
      fc.array(person.map(by)),
      (listings, people) => {
        const index = indexOf(...listings);
        for (const asker of people) {
          const mayApply = (each) =>
            !eligibilityOf({ ...each, facts: conditionsOf(each) }, asker.searcher.profile).obstacle;
          const found = ask(index, { canApply: true }, asker).hits.map(({ listing }) => listing.id);
          expect(listings.filter((each) => found.includes(each.id) !== mayApply(each))).toEqual([]);
        }
      },
    ),
    { numRuns: 40 },
  );
});
