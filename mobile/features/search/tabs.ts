import { facet, facetsOf } from '@student-career/contract/catalogue/facets';
import type { ListingKind } from '@student-career/contract/catalogue/listings';
import type { UniversitySort } from '@student-career/contract/discovery/organisations';
import type { SearchSort } from '@student-career/contract/discovery/search';

import { KIND_LABELS } from '@/features/listings/labels';
import type { Choice, Filter, SearchTab } from '@/features/search/filters';

export type Sort = SearchSort | UniversitySort;

export interface FilterGroup {
  title: string;
  filters: Filter[];
  hint?: string;
}

interface Tab {
  label: string;
  sorts: Sort[];
  /** The filter sheet, from top to bottom. */
  groups: FilterGroup[];
  /** Offered above the results, where they would leave any. */
  shortcuts: Choice[];
}

export const SORT_LABELS: Record<Sort, string> = {
  best: 'Best match',
  newest: 'Newest',
  deadline: 'Closing soonest',
  pay: 'Highest pay',
  tuition: 'Lowest tuition',
  name: 'Name',
};

const facetGroups = (...kinds: ListingKind[]): FilterGroup[] =>
  [...new Set(kinds.flatMap(facetsOf))].map((name) => ({ title: facet(name).title, filters: [name] }));

const COUNTRY: FilterGroup = { title: 'Country', filters: ['country'] };
const REGION: FilterGroup = { title: 'Region', filters: ['region'] };
const DISTANCE: FilterGroup = { title: 'Distance', filters: ['withinKm'] };
const OPEN_TO_YOU: FilterGroup = {
  title: 'Open to you',
  filters: ['canApply'],
  hint: 'Leaves out what is probably closed, or has a condition that your profile does not meet.',
};
const CITY: FilterGroup = { title: 'City', filters: ['city'] };
const FIELD: FilterGroup = { title: 'Field', filters: ['subject'] };
const LEVEL: FilterGroup = { title: 'Degree level', filters: ['degreeLevel'] };
const CLOSING: FilterGroup = { title: 'Closing soon', filters: ['closesWithinDays'] };
const TUITION: FilterGroup = { title: 'Tuition a year', filters: ['maxTuition', 'minTuition'] };

const WORK_SORTS: Sort[] = ['best', 'newest', 'deadline', 'pay'];
const WORK_GROUPS: FilterGroup[] = [
  {
    ...OPEN_TO_YOU,
    hint: 'Leaves out what is too senior, probably closed, or has a condition that your profile does not meet.',
  },
  { title: 'Show together', filters: ['allWork'] },
  DISTANCE,
  COUNTRY,
  {
    title: 'Experience',
    filters: ['entryLevel', 'maxYears'],
    hint: 'Years are read from the description, whatever level the listing claims.',
  },
  { title: 'Level', filters: ['level'] },
  { title: 'Term', filters: ['term'] },
  {
    title: 'Visa',
    filters: ['visa'],
    hint: '“Can sponsor” adds employers on a government’s list of sponsors. “Not ruled out” adds listings that do not say.',
  },
  { title: 'Pay', filters: ['paid', 'minPay'], hint: 'Leaves out listings that state no pay.' },
  { title: 'Work mode', filters: ['workMode'] },
  ...facetGroups('job', 'internship'),
  FIELD,
  REGION,
  CITY,
  { title: 'Date posted', filters: ['postedWithinDays'] },
  CLOSING,
];

export const TABS: Record<SearchTab, Tab> = {
  job: {
    label: KIND_LABELS.job,
    sorts: WORK_SORTS,
    groups: WORK_GROUPS,
    shortcuts: [
      ['canApply', 'true'],
      ['withinKm', '50'],
      ['entryLevel', 'true'],
      ['workMode', 'remote'],
      ['visa', 'licensed'],
      ['postedWithinDays', '7'],
      ['employmentType', 'parttime'],
    ],
  },
  internship: {
    label: KIND_LABELS.internship,
    sorts: WORK_SORTS,
    groups: WORK_GROUPS,
    shortcuts: [
      ['canApply', 'true'],
      ['withinKm', '50'],
      ['paid', 'true'],
      ['workMode', 'remote'],
      ['visa', 'licensed'],
      ['postedWithinDays', '7'],
      ['closesWithinDays', '14'],
    ],
  },
  university: {
    label: 'Universities',
    sorts: ['best', 'name', 'tuition'],
    groups: [COUNTRY, { title: 'Ranking', filters: ['maxRanking'] }, TUITION],
    shortcuts: [
      ['maxRanking', '100'],
      ['maxRanking', '500'],
      ['maxTuition', '0'],
    ],
  },
  program: {
    label: KIND_LABELS.program,
    sorts: ['best', 'newest', 'deadline', 'tuition'],
    groups: [
      LEVEL,
      ...facetGroups('program'),
      REGION,
      COUNTRY,
      { title: 'Duration', filters: ['maxMonths'] },
      TUITION,
      FIELD,
      { title: 'Study mode', filters: ['studyMode'] },
      { title: 'Language', filters: ['language'] },
      { title: 'Intake', filters: ['intake'] },
      DISTANCE,
      CITY,
      CLOSING,
    ],
    shortcuts: [
      ['degreeLevel', 'postgrad'],
      ['maxMonths', '12'],
      ['degreeLevel', 'undergrad'],
      ['studyMode', 'online'],
      ['maxTuition', '0'],
    ],
  },
  scholarship: {
    label: KIND_LABELS.scholarship,
    sorts: ['best', 'newest', 'deadline'],
    groups: [
      OPEN_TO_YOU,
      ...facetGroups('scholarship'),
      { title: 'Level of study', filters: ['studyLevel'] },
      { ...REGION, title: 'Region of study' },
      { title: 'Country of study', filters: ['studyCountry'] },
      {
        title: 'Nationality',
        filters: ['country'],
        hint: 'Whose students may apply. Scholarships with no limit are kept.',
      },
      { ...FIELD, hint: 'Leaves out scholarships that name no field.' },
      LEVEL,
      CLOSING,
    ],
    shortcuts: [
      ['canApply', 'true'],
      ['basis', 'merit'],
      ['basis', 'need'],
      ['degreeLevel', 'undergrad'],
      ['degreeLevel', 'postgrad'],
    ],
  },
};

export const suitsTab = (tab: SearchTab, filter: Filter): boolean =>
  filter === 'orgId'
    ? tab !== 'university'
    : TABS[tab].groups.some(({ filters }) => filters.includes(filter));
