import type { ListingKind, Place } from '@student-career/contract/catalogue/listings';
import { countryName } from '@student-career/contract/platform/countries';

import { NOT_STATED } from '@/constants/labels';
import type { ShownListing } from '@/features/listings/detail/shown';
import {
  BASIS_LABELS,
  DEGREE_LEVEL_LABELS,
  EMPLOYMENT_TYPE_LABELS,
  STUDY_MODE_LABELS,
  WORK_MODE_LABELS,
} from '@/features/listings/labels';
import { VISA_TAGS } from '@/features/listings/tags';
import { deadlineText, durationText, moneyText, placeText } from '@/features/listings/wording';
import { longDate, monthName } from '@/utils/wording/dates';
import { dotted } from '@/utils/wording/words';

export const SEE_NOTE = 'See the note below';
export const PLACES_IN_GRID = 3;
export const COUNTRIES_IN_GRID = 3;

/** Empty or null where the listing does not say, and undefined while that part is still loading. */
type Reader = (listing: ShownListing) => string | null | undefined;

const length = ({ durationMonths }: ShownListing): string | null =>
  durationMonths === null ? null : durationText(durationMonths);

/** One city is given with its country. Hybrid and on-site work are named under "Work". */
const place: Reader = ({ locations, remoteAnywhere, workMode }) => {
  const inFull = ({ city, region, country }: Place): Place => ({
    city: [...new Set([city, region, country && countryName(country)])].filter(Boolean).join(', '),
    country,
  });
  return placeText(
    {
      locations: locations.length === 1 ? locations.map(inFull) : locations,
      remoteAnywhere,
      workMode: workMode === 'remote' ? workMode : null,
    },
    PLACES_IN_GRID,
  );
};

/** A source that gives words in place of a figure or a date has them shown under the grid. */
const orNote = (value: string | null, note: string | null | undefined): string | null | undefined =>
  value ?? (note && SEE_NOTE);

const money: Reader = (listing) => orNote(moneyText(listing), listing.moneyNote);

const READERS = {
  Place: place,
  Pay: money,
  Tuition: money,
  Award: money,
  'Apply by': (listing) => orNote(deadlineText(listing), listing.deadlineNote),
  Starts: (listing) =>
    listing.startsOn === undefined
      ? undefined
      : dotted(
          listing.startsOn ? longDate(listing.startsOn) : length(listing) && 'No date stated',
          length(listing),
        ),
  Work: ({ employmentType, workMode }) =>
    dotted(employmentType && EMPLOYMENT_TYPE_LABELS[employmentType], workMode && WORK_MODE_LABELS[workMode]),
  Visa: ({ visa }) => visa && VISA_TAGS[visa].label,
  Level: ({ degreeLevel }) => degreeLevel && DEGREE_LEVEL_LABELS[degreeLevel],
  Duration: length,
  Intakes: ({ intakes, startsOn }) =>
    startsOn ? longDate(startsOn) : intakes?.map((month) => monthName(month)).join(', '),
  Language: ({ languages }) => languages?.join(', '),
  Study: ({ studyModes }) => studyModes?.map((mode) => STUDY_MODE_LABELS[mode]).join(', '),
  Basis: ({ basis }) => basis && BASIS_LABELS[basis],
  'Minimum GPA': ({ minGpa }) => minGpa?.toFixed(2).replace(/0$/, '') ?? null,
  'Open to': ({ countries }) =>
    countries.length > COUNTRIES_IN_GRID
      ? `${countries.length} countries`
      : countries.map(countryName).join(', ') || 'No country limit stated',
} satisfies Record<string, Reader>;

export type FactLabel = keyof typeof READERS;

const WORK: FactLabel[] = ['Place', 'Pay', 'Starts', 'Apply by', 'Work', 'Visa'];

export const FACT_LABELS: Record<ListingKind, FactLabel[]> = {
  job: WORK,
  internship: WORK,
  program: ['Place', 'Tuition', 'Duration', 'Apply by', 'Level', 'Intakes', 'Language', 'Study'],
  scholarship: ['Award', 'Apply by', 'Basis', 'Level', 'Open to', 'Minimum GPA'],
};

/** Undefined while it loads. */
export const keyFact = (listing: ShownListing, label: FactLabel): string | undefined => {
  const value = READERS[label](listing);
  return value === undefined ? undefined : value || NOT_STATED;
};
