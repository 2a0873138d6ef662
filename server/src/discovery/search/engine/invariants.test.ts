import { LISTING_KINDS, VISA_TERMS, WORK_MODES } from '@student-career/contract/catalogue/listings';
import { SEARCH_SORTS, VISA_CHOICES } from '@student-career/contract/discovery/search';
import { DAY_MS } from '@student-career/contract/platform/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addTo, ask, indexOf, NOW, sourceOf } from '../testing/indexes';
import { hasPhrase, packIds, unpackIds } from './sequence';

const RUNS = { numRuns: 100 };

// No word here is a form, a synonym, the start or a typo of another, so a plain scan knows the answer.
const word = fc.constantFrom('amber', 'birch', 'cobalt', 'dune', 'fjord', 'quartz');
const words = (minLength, maxLength) => fc.array(word, { minLength, maxLength });
const maybe = (values) => fc.constantFrom(null, ...values);
const COUNTRIES = ['DE', 'GB', 'US'];
const CITIES = ['Oslo', 'Lima'];

const listing = fc
  .record({
    id: fc.integer({ min: 0, max: 60 }).map((n) => n.toString(16).padStart(12, '0')),
    title: words(1, 3).map((list) => list.join(' ')),
    description: words(0, 6).map((list) => list.join(' ')),
    kind: fc.constantFrom(...LISTING_KINDS),
    orgId: fc.constantFrom('one', 'two'),
    countries: fc.subarray(COUNTRIES),
    locations: fc.subarray(CITIES).map((cities) => cities.map((city) => ({ city, country: null }))),
    remoteAnywhere: fc.constantFrom(false, false, true),
    workMode: maybe(WORK_MODES),
    visa: maybe(VISA_TERMS),
    minYears: maybe([1, 4]),
    deadline: maybe(['2027-01-20', '2027-03-01']),
    pay: maybe([30_000, 90_000].map((min) => ({ min, max: null, currency: 'USD', period: 'year' }))),
    postedAt: fc.constantFrom(NOW, NOW - 3 * DAY_MS, NOW - 40 * DAY_MS, null),
    staleFrom: maybe([NOW - DAY_MS, NOW + DAY_MS]),
    expiresAt: maybe([NOW - 1, NOW + 1, NOW + DAY_MS]),
  })
  .map(sourceOf);

/** A listing to add or replace, or the id of one to remove. */
const changes = fc.array(
  fc.oneof({ arbitrary: listing, weight: 4 }, { arbitrary: listing.map(({ id }) => id), weight: 1 }),
  {
    maxLength: 60,
    size: 'max',
  },
);

const rarely = (arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, { arbitrary, weight: 1 });

const question = fc.record({
  loose: words(0, 2),
  phrase: rarely(words(1, 2)),
  minus: rarely(word),
  filters: fc.record({
    kind: rarely(fc.constantFrom(...LISTING_KINDS)),
    orgId: rarely(fc.constant('one')),
    country: rarely(fc.subarray(COUNTRIES, { minLength: 1 })),
    city: rarely(fc.subarray(CITIES, { minLength: 1 })),
    workMode: rarely(fc.subarray([...WORK_MODES], { minLength: 1 })),
    visa: rarely(fc.constantFrom(...VISA_CHOICES)),
    maxYears: rarely(fc.constant(2)),
    minPay: rarely(fc.constant(50_000)),
    postedWithinDays: rarely(fc.constant(7)),
    closesWithinDays: rarely(fc.constant(7)),
  }),
});

const criteriaOf = ({ loose, phrase, minus, filters }) => ({
  ...filters,
  q: [phrase && `"${phrase.join(' ')}"`, minus && `-${minus}`, ...loose].filter(Boolean).join(' '),
});

const scan = (listings, { loose, phrase, minus, filters: f }, now) =>
  listings.filter((l) => {
    const has = (text) => l.title.includes(text) || l.description.includes(text);
    const borderless = l.remoteAnywhere || (l.kind === 'scholarship' && l.countries.length === 0);
    return (
      (l.expiresAt === null || l.expiresAt > now) &&
      loose.every(has) &&
      (!phrase || has(phrase.join(' '))) &&
      (!minus || !has(minus)) &&
      (!f.kind || l.kind === f.kind) &&
      (!f.orgId || l.orgId === f.orgId) &&
      (!f.country || borderless || l.countries.some((code) => f.country.includes(code))) &&
      (!f.city || l.locations.some(({ city }) => f.city.includes(city))) &&
      (!f.workMode || f.workMode.includes(l.workMode)) &&
      (!f.visa || l.visa === 'sponsors' || (f.visa === 'possible' && l.visa === null)) &&
      (!f.maxYears || l.minYears !== 4) &&
      (!f.minPay || l.pay?.min === 90_000) &&
      (!f.postedWithinDays || l.postedAt > NOW - 7 * DAY_MS) &&
      (!f.closesWithinDays || (l.deadline === '2027-01-20' && l.staleFrom !== NOW - DAY_MS))
    );
  });

const apply = (index, stored, list) => {
  for (const change of list) {
    if (typeof change === 'string') {
      index.remove(change);
      stored.delete(change);
    } else {
      addTo(index, change);
      stored.set(change.id, change);
    }
  }
};

const idsOf = (items) => items.map((item) => (item.listing ?? item).id);

test('the full matches are those of a plain scan, as listings change and time passes', () => {
  const round = fc.tuple(changes, fc.constantFrom(NOW - 2, NOW, NOW + 1));
  fc.assert(
    fc.property(fc.array(round, { maxLength: 3 }), question, (rounds, asked) => {
      const [index, stored] = [indexOf(), new Map()];
      for (const [list, now] of rounds) {
        apply(index, stored, list);
        const found = ask(index, criteriaOf(asked), { now });
        const expected = idsOf(scan([...stored.values()], asked, now));
        expect(idsOf(found.hits.filter(({ near }) => !near)).sort()).toEqual(expected.sort());
        expect([found.total, found.nearTotal]).toEqual([
          found.hits.length,
          found.hits.length - expected.length,
        ]);
      }
    }),
    RUNS,
  );
});

test('a count is the number of results that choosing its value gives, or adds', () => {
  fc.assert(
    fc.property(changes, question, (list, asked) => {
      const [index, stored] = [indexOf(), new Map()];
      apply(index, stored, list);
      fc.pre(scan([...stored.values()], { ...asked, filters: {} }, NOW).length > 0);
      for (const [name, counts] of Object.entries(ask(index, criteriaOf(asked)).count().counts)) {
        for (const { value, count, adds } of counts) {
          const resultsWith = (chosen) => {
            const { total, nearTotal } = ask(index, { ...criteriaOf(asked), [name]: chosen });
            return total - nearTotal;
          };
          const before = asked.filters[name];
          expect(resultsWith(value), `${name}=${value}`).toBe(count);
          if (Array.isArray(before) && !before.includes(value))
            expect(resultsWith([...before, value]) - resultsWith(before)).toBe(adds);
        }
      }
    }),
    { ...RUNS, numRuns: 30 },
  );
});

test('paging keeps the first order, on any sort and any process, while listings come and go', () => {
  fc.assert(
    fc.property(
      changes,
      fc.array(changes, { maxLength: 3 }),
      question,
      fc.constantFrom(...SEARCH_SORTS),
      (first, later, asked, sort) => {
        const [index, stored] = [indexOf(), new Map()];
        apply(index, stored, first);
        const criteria = criteriaOf(asked);
        const original = idsOf(ask(index, criteria, { sort }).hits);

        let page = ask(index, criteria, { sort, limit: 3 });
        const seen = idsOf(page.hits);
        for (let turn = 0; page.next; turn++) {
          const fresh = (later[turn] ?? []).map((change) =>
            typeof change === 'string' ? change : { ...change, id: `${turn + 1}${change.id.slice(1)}` },
          );
          apply(index, stored, fresh);
          const answering = turn % 2 ? indexOf(...[...stored.values()].reverse()) : index;
          page = ask(answering, criteria, { sort, limit: 3, bookmark: page.next });
          seen.push(...idsOf(page.hits));
        }

        const stayed = (id) => original.includes(id) && stored.has(id);
        expect(new Set(seen).size).toBe(seen.length);
        expect(seen.filter(stayed)).toEqual(original.filter(stayed));
      },
    ),
    RUNS,
  );
});

test('folded pages and their look-alikes hold every result once', () => {
  fc.assert(
    fc.property(changes, question, fc.constantFrom(...SEARCH_SORTS), (list, asked, sort) => {
      const index = indexOf();
      apply(index, new Map(), list);
      const criteria = criteriaOf(asked);
      const [seen, looks] = [[], []];
      for (let bookmark; bookmark !== null;) {
        const page = ask(index, criteria, { sort, fold: true, limit: 3, bookmark });
        for (const { listing, lookalikes } of page.hits) {
          const others = ask(index, criteria, { sort, lookalikesOf: listing.id }).hits;
          expect(others).toHaveLength(lookalikes);
          seen.push(listing.id, ...idsOf(others));
          looks.push(listing.kind + listing.title);
        }
        bookmark = page.next;
      }
      expect(seen.sort()).toEqual(idsOf(ask(index, criteria).hits).sort());
      expect(new Set(looks).size).toBe(looks.length);
    }),
    { numRuns: 50 },
  );
});

test('packed ids read back, and a phrase is found only on whole ids', () => {
  const ids = (minLength, maxLength) =>
    fc.array(fc.constantFrom(0, 1, 127, 128, 129, 16_384, 16_513, 3e6), { minLength, maxLength });
  fc.assert(
    fc.property(ids(0, 12), ids(1, 2), (text, phrase) => {
      expect([...unpackIds(packIds(text))]).toEqual(text);
      expect(hasPhrase(packIds(text), packIds(phrase))).toBe(`,${text},`.includes(`,${phrase},`));
    }),
    RUNS,
  );
});
