import { facet, facetsOf } from '@student-career/contract/catalogue/facets';
import { STUDY_LEVEL_LABELS } from '@student-career/contract/catalogue/facts';
import type { Fact } from '@student-career/contract/catalogue/facts';
import { gradeText } from '@student-career/contract/catalogue/fit/education';
import { factsOn, valuesOf } from '@student-career/contract/catalogue/fit/rule';
import type { ListingKind, Place } from '@student-career/contract/catalogue/listings';
import { SUBJECT_LABELS } from '@student-career/contract/catalogue/subjects';
import { countryName } from '@student-career/contract/platform/countries';

import { DEADLINE, INTAKES, LENGTH, START } from '@/features/listings/detail/dateFacts';
import type { Cell, KeyFact } from '@/features/listings/detail/keyFact';
import { AWARD, PAY, TUITION } from '@/features/listings/detail/moneyFacts';
import type { ShownListing } from '@/features/listings/detail/shown';
import { DEGREE_LEVEL_LABELS, LEVEL_LABELS, STUDY_MODE_LABELS } from '@/features/listings/labels';
import { VISA_TAGS } from '@/features/listings/tags';
import { placeText, shortCountryName } from '@/features/listings/wording';

const NAMES_IN_CELL = 3;

const labelled = (listing: ShownListing, topic: Fact['topic'], labels: Record<string, string>): string =>
  valuesOf(factsOn(listing, topic))
    .map((value) => labels[value] ?? value)
    .join(', ');

const countryList = (codes: string[]): Cell => {
  const names = codes.map(countryName).sort().join(', ');
  return codes.length > NAMES_IN_CELL
    ? { value: `${codes.length} countries`, full: names }
    : { value: names };
};

const codesOn = (listing: ShownListing, topic: Fact['topic']): string[] =>
  valuesOf(factsOn(listing, topic)).flatMap((codes) => codes.split(',').filter(Boolean));

const inFull = ({ city, region, country }: Place): Place => ({
  city: [...new Set([city, region, country && (city ? shortCountryName : countryName)(country)])]
    .filter(Boolean)
    .join(', '),
  country,
});

const PLACE: KeyFact = {
  label: 'Place',
  missing: 'place',
  fields: ['locations', 'workMode'],
  topics: ['workMode'],
  read: (listing) => {
    const { locations } = listing;
    const named = { ...listing, locations: locations.map(inFull) };
    return {
      value: placeText(locations.length === 1 ? named : listing, NAMES_IN_CELL),
      full: locations.length > 1 && named.locations.map(({ city }) => city).join('\n'),
    };
  },
};

const facetFacts = (kind: ListingKind): KeyFact[] =>
  facetsOf(kind).map((name) => ({
    label: facet(name).title,
    fields: [name],
    topics: [name],
    read: (listing) => ({ value: facet(name).labels[listing[name] ?? ''] }),
  }));

const WORK_TERMS: KeyFact[] = [
  {
    label: 'Languages',
    fields: [],
    topics: ['language'],
    read: (listing) => ({ value: labelled(listing, 'language', {}) }),
  },
  {
    label: 'Visa',
    missing: 'visa sponsorship',
    fields: ['visa'],
    isTagged: true,
    read: ({ visa }) => ({ value: visa && VISA_TAGS[visa].label }),
  },
];

const LEVEL: KeyFact = {
  label: 'Level',
  fields: ['level'],
  topics: ['level'],
  read: ({ level }) => ({ value: level && LEVEL_LABELS[level] }),
};

const PROGRAM_TERMS: KeyFact[] = [
  ...facetFacts('program'),
  {
    label: 'Level',
    fields: ['degreeLevel'],
    read: ({ qualification, degreeLevel }) => ({
      value: qualification ? null : degreeLevel && DEGREE_LEVEL_LABELS[degreeLevel],
    }),
  },
  {
    label: 'Taught in',
    missing: 'teaching language',
    fields: ['languages'],
    topics: ['teachingLanguage'],
    read: (listing) =>
      factsOn(listing, 'usualLanguage').length > 0
        ? {
            value: 'Probably English',
            remarks: ['No teaching language was found, and English is the main language where it is taught.'],
          }
        : { value: listing.languages.join(', ') },
  },
  {
    label: 'Field',
    fields: ['subject'],
    read: ({ subject }) => ({ value: subject && SUBJECT_LABELS[subject] }),
  },
  {
    label: 'Study',
    fields: ['studyModes'],
    read: ({ studyModes }) => ({ value: studyModes.map((mode) => STUDY_MODE_LABELS[mode]).join(', ') }),
  },
];

const SCHOLARSHIP_TERMS: KeyFact[] = [
  {
    label: 'For nationals of',
    missing: 'a limit on nationality',
    fields: ['countries'],
    topics: ['nationality'],
    read: (listing) => {
      const inText = codesOn(listing, 'nationality');
      const codes = inText.length > 0 ? inText : listing.countries;
      const isLimited = factsOn(listing, 'nationality').length > 0;
      return codes.length === 0 && isLimited ? { value: 'Some countries only' } : countryList(codes);
    },
  },
  {
    label: 'For residents of',
    fields: [],
    topics: ['residence'],
    read: (listing) => countryList(codesOn(listing, 'residence')),
  },
  {
    label: 'To study in',
    fields: [],
    topics: ['studyCountry'],
    read: (listing) => countryList(codesOn(listing, 'studyCountry')),
  },
  {
    label: 'Level',
    missing: 'level of study',
    fields: ['degreeLevel'],
    topics: ['studyLevel'],
    read: (listing) => ({
      value:
        labelled(listing, 'studyLevel', STUDY_LEVEL_LABELS) ||
        (listing.degreeLevel && DEGREE_LEVEL_LABELS[listing.degreeLevel]),
    }),
  },
  {
    label: 'Field',
    fields: [],
    topics: ['field'],
    read: (listing) => ({ value: labelled(listing, 'field', SUBJECT_LABELS) }),
  },
  ...facetFacts('scholarship'),
  {
    label: 'Minimum GPA',
    fields: ['minGpa'],
    topics: ['gpa'],
    read: ({ minGpa }) => ({ value: minGpa === null ? null : gradeText(minGpa) }),
  },
];

export const KEY_FACTS: Record<ListingKind, KeyFact[]> = {
  // Most jobs have no end and no set start, so it is no news that none was found.
  job: [
    PLACE,
    PAY,
    LEVEL,
    DEADLINE,
    { ...START, missing: undefined },
    { ...LENGTH, missing: undefined },
    ...facetFacts('job'),
    ...WORK_TERMS,
  ],
  internship: [PLACE, PAY, START, LENGTH, DEADLINE, ...facetFacts('internship'), ...WORK_TERMS],
  program: [PLACE, TUITION, LENGTH, INTAKES, DEADLINE, ...PROGRAM_TERMS],
  scholarship: [AWARD, DEADLINE, ...SCHOLARSHIP_TERMS],
};
