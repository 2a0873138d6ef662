import { byFacet } from '@student-career/contract/catalogue/facets';
import {
  DEGREE_LEVELS,
  LISTING_KINDS,
  LISTING_LEVELS,
  STUDY_MODES,
  WORK_MODES,
} from '@student-career/contract/catalogue/listings';
import { WORLD_REGIONS } from '@student-career/contract/catalogue/regions';
import type { WorldRegionId } from '@student-career/contract/catalogue/regions';
import { SUBJECTS } from '@student-career/contract/catalogue/subjects';
import { termsFrom } from '@student-career/contract/catalogue/terms';
import {
  DEFAULT_KM,
  FILTER_NAMES,
  STUDY_LEVELS,
  VISA_CHOICES,
} from '@student-career/contract/discovery/search';
import type { FilterName, SearchCriteria } from '@student-career/contract/discovery/search';
import { DAY_MS, HOUR_MS } from '@student-career/contract/platform/time';

import { fromDollars, toDollars } from '../../../catalogue/money/rates';
import { yearlyPay } from '../../../catalogue/money/yearly';
import { usualNames } from '../../../catalogue/places/spellings';
import { originOf } from './distance';
import { countriesWhere, subjectsOf } from './entry';
import type { Traits } from './entry';
import { homeCountriesOf, yearlyFee } from './fees';
import type { HomeCountries } from './fees';
import { keyOf } from './groups';
import { isBorderless } from './listing-index';
import type { Condition, ListingIndex } from './listing-index';
import type { Seeker } from './ranking/factor';
import { BLANK_PROFILE } from './ranking/factors';
import { withinReach } from './ranking/fit';
import { noSlots, unionOf } from './slots';
import type { Slots } from './slots';

/** What gives a filter's values their meaning: the searcher, the moment, the town and the currency. */
export interface Scope extends Seeker {
  index: ListingIndex;
  currency: string;
  homeCountries: HomeCountries;
}

export const scopeOf = (
  index: ListingIndex,
  { currency = 'USD', near }: SearchCriteria,
  now: number,
  profile = BLANK_PROFILE,
): Scope => ({
  index,
  now,
  profile,
  currency,
  origin: originOf(near, profile),
  homeCountries: homeCountriesOf(index, profile),
});

interface Filter {
  /** The listings that pass with this one value. */
  select: (scope: Scope, value: string) => Slots;
  /** The values to count. Left out where they come from the listings themselves. */
  offers?: (scope: Scope) => Offer[];
  /** The values to count, for a filter whose answer differs from one person to the next. */
  personal?: (scope: Scope) => string[];
  /** Its values are limits, which keep their order. */
  stepped?: true;
}

interface Offer extends Condition {
  value: string;
}

const offering = (
  values: (scope: Scope) => readonly (string | number)[],
  offerOf: (scope: Scope, value: string) => Offer,
): Filter => ({
  select: (scope, value) => scope.index.where(offerOf(scope, value)),
  offers: (scope) => values(scope).map((value) => offerOf(scope, String(value))),
});

const oneOf = (
  name: FilterName,
  values: readonly (string | number)[] | ((scope: Scope) => string[]),
  read: (traits: Traits) => unknown,
): Filter =>
  offering(typeof values === 'function' ? values : () => values, (_scope, value) => ({
    value,
    key: `${name} ${value}`,
    isMet: (traits) => {
      const own = read(traits);
      return Array.isArray(own) ? own.some((each) => String(each) === value) : String(own) === value;
    },
  }));

/** `toBound` turns the chosen value into what `passes` compares against. */
const limit = (
  name: FilterName,
  values: (scope: Scope) => number[],
  passes: (traits: Traits, bound: number, scope: Scope) => boolean,
  toBound: (value: number, scope: Scope) => number = (value) => value,
): Filter => ({
  stepped: true,
  ...offering(values, (scope, value) => {
    const bound = toBound(Number(value), scope);
    const payer = name.endsWith('Tuition') ? JSON.stringify(scope.homeCountries) : '';
    return { value, key: `${name} ${bound} ${payer}`, isMet: (traits) => passes(traits, bound, scope) };
  }),
});

const moneyLimit = (name: FilterName, dollarSteps: number[], passes: Parameters<typeof limit>[2]): Filter =>
  limit(
    name,
    ({ index, currency }) =>
      dollarSteps.map((step) => Number(fromDollars(index.rates, step, currency).toPrecision(2))),
    passes,
    (value, { index, currency }) => toDollars(index.rates, value, currency),
  );

export const borderless = (index: ListingIndex): Slots =>
  index.where({ key: 'borderless', isMet: isBorderless });

const OFFERED_REGIONS: WorldRegionId[] = [
  'europe',
  'eu',
  'north-america',
  'latin-america',
  'asia',
  'middle-east',
  'africa',
  'oceania',
];

const visaChoicesMet = ({ visa, hasSponsorLicence }: Traits): readonly string[] => {
  if (visa) return visa === 'sponsors' ? VISA_CHOICES : [];
  return hasSponsorLicence ? ['licensed', 'possible'] : ['possible'];
};

const LEVELS_OF_DEGREE = { undergrad: ['bachelor'], postgrad: ['master', 'doctorate'] };

export const FILTERS: Record<FilterName, Filter> = {
  kind: oneOf('kind', LISTING_KINDS, ({ kind }) => kind),
  orgId: { select: ({ index }, id) => index.groups.orgId.select(id) },
  country: { select: ({ index }, code) => index.groups.country.select(code).union(borderless(index)) },
  studyCountry: { select: ({ index }, code) => index.groups.studyCountry.select(code) },
  region: offering(
    () => OFFERED_REGIONS,
    (_scope, value) => ({
      value,
      key: `region ${value}`,
      isMet: (traits) =>
        traits.remoteAnywhere ||
        traits.locations.some(({ region }) => region === WORLD_REGIONS[value as WorldRegionId].label) ||
        countriesWhere(traits).some((code) => WORLD_REGIONS[value as WorldRegionId].countries.includes(code)),
    }),
  ),
  withinKm: {
    stepped: true,
    select: ({ index, origin }, km) => (origin ? index.towns.within(Number(km), origin) : noSlots()),
    personal: ({ origin }) => (origin ? ['10', '25', '50', '100'] : []),
  },
  canApply: { select: (scope) => withinReach(scope.index, scope), personal: () => ['true'] },
  studyLevel: oneOf(
    'studyLevel',
    STUDY_LEVELS,
    ({ kind, facts, degreeLevel }) =>
      kind === 'scholarship' && (facts.studyLevel ?? (degreeLevel && LEVELS_OF_DEGREE[degreeLevel])),
  ),
  city: {
    select: ({ index }, name) =>
      usualNames(name)
        .map((each) => index.groups.city.select(keyOf(each)))
        .reduce((all, more) => all.union(more)),
  },
  language: { select: ({ index }, name) => index.groups.language.select(keyOf(name)) },
  workMode: oneOf('workMode', WORK_MODES, ({ workMode }) => workMode),
  ...byFacet(({ labels }, name) => oneOf(name, Object.keys(labels), (traits) => traits[name])),
  degreeLevel: oneOf('degreeLevel', DEGREE_LEVELS, ({ degreeLevel }) => degreeLevel),
  subject: oneOf('subject', SUBJECTS, subjectsOf),
  intake: oneOf('intake', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], ({ intakes }) => intakes),
  studyMode: oneOf('studyMode', STUDY_MODES, ({ studyModes }) => studyModes),
  visa: oneOf('visa', VISA_CHOICES, visaChoicesMet),
  paid: oneOf('paid', ['true'], ({ pay }) => (pay?.max ?? pay?.min ?? 0) > 0),
  entryLevel: oneOf('entryLevel', ['true'], ({ entryLevel }) => entryLevel),
  level: oneOf('level', LISTING_LEVELS, ({ level }) => level),
  term: oneOf(
    'term',
    ({ now }) => termsFrom(new Date(now).getUTCFullYear(), 3),
    ({ terms }) => terms,
  ),
  maxYears: limit(
    'maxYears',
    () => [0, 1, 2, 3, 5],
    ({ minYears }, years) => (minYears ?? 0) <= years,
  ),
  maxMonths: limit(
    'maxMonths',
    () => [6, 12, 18, 24, 36, 48],
    ({ durationMonths }, months) => (durationMonths ?? NaN) <= months,
  ),
  // The two bounds in time are rounded, so that one cached answer serves for an hour or a day.
  postedWithinDays: limit(
    'postedWithinDays',
    () => [1, 7, 30],
    ({ postedAt }, since) => postedAt !== null && postedAt >= since,
    (days, { now }) => now - (now % HOUR_MS) - days * DAY_MS,
  ),
  closesWithinDays: limit(
    'closesWithinDays',
    () => [7, 14, 30],
    ({ deadline, staleFrom }, lastDay, { now }) =>
      deadline !== null && Date.parse(deadline) <= lastDay && (staleFrom ?? Infinity) > now,
    (days, { now }) => now - (now % DAY_MS) + days * DAY_MS,
  ),
  minPay: moneyLimit(
    'minPay',
    [20_000, 40_000, 60_000, 80_000, 100_000, 150_000],
    (traits, dollars, { index }) => yearlyPay(index.rates, traits).high >= dollars,
  ),
  minTuition: moneyLimit(
    'minTuition',
    [5_000, 10_000, 20_000, 30_000],
    (traits, dollars, { index, homeCountries }) => yearlyFee(index, homeCountries, traits).high >= dollars,
  ),
  maxTuition: moneyLimit(
    'maxTuition',
    [0, 5_000, 10_000, 20_000, 30_000, 50_000],
    (traits, dollars, { index, homeCountries }) => yearlyFee(index, homeCountries, traits).low <= dollars,
  ),
};

export const chosenValues = (criteria: SearchCriteria, name: FilterName): string[] =>
  [criteria[name] ?? (name === 'withinKm' && criteria.near ? DEFAULT_KM : [])]
    .flat()
    .filter((value) => value !== false)
    .map(String);

/** The listings that pass each filter in use. */
export const selectChosen = (scope: Scope, criteria: SearchCriteria): Map<FilterName, Slots> => {
  const chosen = new Map<FilterName, Slots>();
  for (const name of FILTER_NAMES) {
    const values = chosenValues(criteria, name);
    if (values.length > 0)
      chosen.set(name, unionOf(values.map((value) => FILTERS[name].select(scope, value))));
  }
  return chosen;
};
