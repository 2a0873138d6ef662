import { byFacet } from '@student-career/contract/catalogue/facets';
import { STUDY_LEVEL_LABELS } from '@student-career/contract/catalogue/facts';
import type { ListingKind } from '@student-career/contract/catalogue/listings';
import { formatAmount } from '@student-career/contract/catalogue/money';
import { SUBJECT_LABELS } from '@student-career/contract/catalogue/subjects';
import { termLabel } from '@student-career/contract/catalogue/terms';
import type { FilterName, ValueCount } from '@student-career/contract/discovery/search';
import { placeName } from '@student-career/contract/people/looking-for';
import { countryName } from '@student-career/contract/platform/countries';

import {
  DEGREE_LEVEL_LABELS,
  LEVEL_LABELS,
  STUDY_MODE_LABELS,
  WORK_MODE_LABELS,
} from '@/features/listings/labels';
import { durationText, shortCountryName } from '@/features/listings/wording';
import { monthName } from '@/utils/wording/dates';
import { numeral, plural } from '@/utils/wording/words';

export type SearchTab = ListingKind | 'university';
/** `allWork` shows jobs and internships together. */
export type Filter = Exclude<FilterName, 'kind'> | 'maxRanking' | 'allWork';

/** The chosen values of each filter, spelled as in an address. */
export type Chosen = Partial<Record<Filter, string[]>>;
export type Counts = Partial<Record<Filter, ValueCount[]>>;
export type Choice = [filter: Filter, value: string];

interface FilterKind {
  /** It takes several values at once. */
  many?: true;
  /** Its values are amounts in the search's currency. */
  money?: true;
  /** Reads alone, as on a chip above the results. */
  label: (value: string, search: { currency: string; near?: string }) => string;
}

const named =
  (labels: Record<string, string>): FilterKind['label'] =>
  (value) =>
    labels[value] ?? value;

const span = (days: string): string =>
  ({ 1: '24 hours', 7: 'week', 30: 'month' })[days] ?? plural(Number(days), 'day');

export const FILTERS: Record<Filter, FilterKind> = {
  orgId: { label: () => 'One organisation' },
  country: { many: true, label: countryName },
  studyCountry: { many: true, label: (code) => `Study in ${shortCountryName(code)}` },
  region: { many: true, label: placeName },
  withinKm: { label: (km, { near }) => `Within ${km} km${near ? ` of ${near.split(',')[0]}` : ''}` },
  canApply: { label: () => 'I can apply' },
  allWork: { label: () => 'Jobs and internships' },
  studyLevel: { many: true, label: named(STUDY_LEVEL_LABELS) },
  city: { many: true, label: String },
  workMode: { many: true, label: named(WORK_MODE_LABELS) },
  ...byFacet<FilterKind>(({ labels }) => ({ many: true, label: named(labels) })),
  degreeLevel: { many: true, label: named(DEGREE_LEVEL_LABELS) },
  subject: { many: true, label: named(SUBJECT_LABELS) },
  language: { many: true, label: (language) => `In ${language}` },
  intake: {
    many: true,
    label: (month) => `Starts in ${monthName(Number(month))}`,
  },
  studyMode: { many: true, label: named(STUDY_MODE_LABELS) },
  visa: {
    label: named({
      sponsors: 'Sponsors visas',
      licensed: 'Can sponsor visas',
      possible: 'Visa not ruled out',
    }),
  },
  paid: { label: () => 'Paid' },
  entryLevel: { label: () => 'Entry level' },
  level: { many: true, label: named(LEVEL_LABELS) },
  term: { many: true, label: termLabel },
  maxYears: {
    label: (years) => (years === '0' ? 'No years asked' : `Asks 0–${years} years`),
  },
  maxMonths: { label: (months) => `${durationText(Number(months))} or less` },
  postedWithinDays: { label: (days) => `Past ${span(days)}` },
  closesWithinDays: { label: (days) => `Closes within ${plural(Number(days), 'day')}` },
  maxRanking: { label: (rank) => `Top ${numeral(Number(rank))}` },
  minPay: { money: true, label: (pay, { currency }) => `${formatAmount(Number(pay), currency)}+ a year` },
  minTuition: { money: true, label: (fee, { currency }) => `From ${formatAmount(Number(fee), currency)}` },
  maxTuition: {
    money: true,
    label: (fee, { currency }) =>
      fee === '0' ? 'No tuition' : `Up to ${formatAmount(Number(fee), currency)}`,
  },
};

export const choicesOf = (chosen: Chosen): Choice[] =>
  (Object.keys(FILTERS) as Filter[]).flatMap((filter) =>
    (chosen[filter] ?? []).map((value): Choice => [filter, value]),
  );

export const isChosen = (chosen: Chosen, [filter, value]: Choice): boolean =>
  !!chosen[filter]?.includes(value);

export const hasMoneyLimit = (chosen: Chosen): boolean =>
  choicesOf(chosen).some(([filter]) => FILTERS[filter].money);

export const keepFilters = (chosen: Chosen, keep: (filter: Filter) => boolean): Chosen =>
  Object.fromEntries(Object.entries(chosen).filter(([filter]) => keep(filter as Filter)));
