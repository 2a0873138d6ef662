import { SUBJECTS } from '@student-career/contract/catalogue/subjects';
import type { EducationLevel } from '@student-career/contract/people/accounts';

import type { Traits } from './entry';
import { FILTERS } from './filters';
import type { ListingIndex } from './listing-index';
import type { Searcher } from './search';
import { unionOf } from './slots';
import type { Slots } from './slots';

const isWithinReach = (listing: Traits, level: EducationLevel | null): boolean => {
  if (listing.kind === 'job') return listing.entryLevel && (listing.minYears ?? 0) <= 2;
  if (listing.kind === 'internship' || level === null || listing.degreeLevel === null) return true;
  if (level === 'undergrad') return listing.kind === 'scholarship' || listing.degreeLevel === 'postgrad';
  return listing.degreeLevel === (level === 'school' ? 'undergrad' : 'postgrad');
};

/** What suits a profile, weightiest first: the right level, then a field of interest, then the own country. */
export const preferencesOf = (index: ListingIndex, profile: Searcher['profile']): Slots[] => {
  const { educationLevel, interests, country } = profile;
  const scope = { index, now: 0, currency: 'USD' };
  const subjects = SUBJECTS.filter((subject) => interests.includes(subject));
  return [
    index.where({
      key: `within reach of ${educationLevel}`,
      isMet: (listing) => isWithinReach(listing, educationLevel),
    }),
    unionOf(subjects.map((subject) => FILTERS.subject.select(scope, subject))),
    unionOf(country ? [FILTERS.country.select(scope, country)] : []),
  ];
};
