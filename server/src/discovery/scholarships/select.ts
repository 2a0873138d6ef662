import { scholarshipConditions } from '@student-career/contract/catalogue/fit';
import { hasInterest } from '@student-career/contract/catalogue/fit/abilities';
import { SUBJECTS } from '@student-career/contract/catalogue/subjects';
import { countriesWanted } from '@student-career/contract/people/looking-for';

import { countriesFor, countriesWhere, subjectsOf } from '../search/engine/entry';
import type { Traits } from '../search/engine/entry';
import { FILTERS } from '../search/engine/filters';
import type { Scope } from '../search/engine/filters';
import { unionOf } from '../search/engine/slots';
import type { Slots } from '../search/engine/slots';

/** A new set. `key` must hold everything that `isMet` reads besides the listing. */
const scholarshipsWhere = (scope: Scope, key: unknown[], isMet: (listing: Traits) => boolean): Slots =>
  scope.index
    .where({ key: JSON.stringify(key), isMet }, () => FILTERS.kind.select(scope, 'scholarship'))
    .clone();

const coversAny = (listing: Traits, wanted: (string | null)[]): boolean => {
  const subjects = subjectsOf(listing);
  return subjects.length === 0 || subjects.some((subject) => wanted.includes(subject));
};

/** By country, GPA and financial need. */
export const matchingScholarships = (scope: Scope): Slots => {
  const { profile } = scope;
  const key = ['matching', profile.country, profile.nationalities, profile.gpa, profile.needFlag];
  return scholarshipsWhere(scope, key, (listing) =>
    scholarshipConditions({ ...listing, facts: [] }, profile).every(({ verdict }) => verdict !== 'no'),
  );
};

/**
 * Those within `reach` that give firm signs of being meant for this person. Many are for one town's students and
 * never say so, so silence is not enough: it must name a level, and their destination or their nationality.
 */
export const fittingScholarships = (scope: Scope, reach: Slots): Slots => {
  const { country, nationalities = [], educationLevel, lookingFor } = scope.profile;
  const interests: string[] = SUBJECTS.filter((subject) => hasInterest(scope.profile, subject));
  const own = nationalities.length > 0 ? nationalities : [country];
  const wanted = lookingFor ? countriesWanted(lookingFor) : [];
  const isMeant = (listing: Traits): boolean => {
    if (!listing.facts.studyLevel && !listing.degreeLevel) return false;
    // A first degree seldom leads straight to a doctorate.
    if (educationLevel === 'graduated' && listing.facts.studyLevel?.includes('master') === false)
      return false;
    if (interests.length > 0 && !coversAny(listing, interests)) return false;
    const places = countriesWhere(listing);
    if (places.length > 0 && wanted.length > 0) return places.some((code) => wanted.includes(code));
    return places.includes(country ?? '') || countriesFor(listing).some((code) => own.includes(code));
  };
  return scholarshipsWhere(scope, ['meant for', country, own, wanted, educationLevel, interests], isMeant)
    .intersection(matchingScholarships(scope))
    .intersection(reach);
};

/** Sources seldom link a scholarship to its university's page, but its name or its giver's says so. */
const NAMES_INSTITUTION =
  /\b(universi|college|school of|business school|institut|hochschule|pol[iy]te[ck]|[eé]cole|academy)/i;

/** Those for the program's level and field that its university gives, or that can be held anywhere in its country. */
export const scholarshipsFunding = (scope: Scope, program: Traits): Slots => {
  const { orgId, countries, qualification, subject } = program;
  const portable = scholarshipsWhere(
    scope,
    ['portable'],
    ({ title, orgName }) => !NAMES_INSTITUTION.test(`${title} ${orgName}`),
  );
  const atLevel = FILTERS.studyLevel.select(scope, qualification ?? '');
  const national = unionOf(countries.map((code) => FILTERS.studyCountry.select(scope, code)))
    .intersection(portable)
    .intersection(atLevel);
  const ofUniversity = scholarshipsWhere(
    scope,
    ['any level'],
    ({ facts, degreeLevel }) => !facts.studyLevel && !degreeLevel,
  )
    .union(atLevel)
    .intersection(FILTERS.orgId.select(scope, orgId));
  const inField = scholarshipsWhere(scope, ['funds', subject], (listing) => coversAny(listing, [subject]));
  return national.union(ofUniversity).intersection(inField);
};
