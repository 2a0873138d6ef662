import { eligibilityOf } from '@student-career/contract/catalogue/fit';
import type { Eligibility } from '@student-career/contract/catalogue/fit';
import { hasInterest } from '@student-career/contract/catalogue/fit/abilities';
import { BLANK_LISTING, isWork } from '@student-career/contract/catalogue/listings';
import type { Qualification } from '@student-career/contract/catalogue/listings';
import { SUBJECTS } from '@student-career/contract/catalogue/subjects';
import type { EducationLevel } from '@student-career/contract/people/accounts';
import { countriesWanted } from '@student-career/contract/people/looking-for';

import { neighboursOf } from '../../../../catalogue/roles/neighbours';
import { nearestKm, pointsOf } from '../distance';
import { conditionsOf, countriesWhere, subjectsOf } from '../entry';
import type { Traits } from '../entry';
import { factor } from './factor';
import type { Profile } from './factor';

export const BLANK_PROFILE: Profile = {
  country: null,
  educationLevel: null,
  interests: [],
  skills: [],
  graduationYear: null,
  gpa: null,
  needFlag: false,
};

/** A listing with a lower weight for work rights, requirements or level fails "I can apply". */
export const WITHIN_REACH = 0.15;

/** A lower weight for work rights is work abroad with no sign that its employer sponsors visas. */
export const HAS_WAY_IN = 0.5;

const OUTLOOK: Record<Eligibility['outlook'], number> = {
  open: 1,
  unknown: 0.25,
  unlikely: 0.04,
  barred: 0.02,
};

const workRights = factor({
  ofListing: (listing) => {
    const { kind, countries, remoteAnywhere, visa, employmentType, hasSponsorLicence } = listing;
    const facts = conditionsOf(listing, ['restriction']);
    return (
      isWork(kind) && { kind, countries, remoteAnywhere, visa, employmentType, hasSponsorLicence, facts }
    );
  },
  ofSeeker: ({ profile: { country, nationalities, workRights, educationLevel } }) => ({
    country,
    nationalities,
    workRights,
    educationLevel,
  }),
  weigh: (listing, person) => {
    if (!listing || !person.country) return 1;
    const { outlook } = eligibilityOf({ ...BLANK_LISTING, ...listing }, { ...BLANK_PROFILE, ...person });
    if (outlook !== 'unknown') return OUTLOOK[outlook];
    const bySilence = listing.countries.includes(person.country) ? 0.6 : OUTLOOK.unknown;
    return bySilence + (listing.hasSponsorLicence ? 0.3 : 0);
  },
});

const requirements = factor({
  ofListing: (listing) => {
    const { kind, degreeLevel, qualification, basis, minGpa } = listing;
    const countries = kind === 'scholarship' ? listing.countries : [];
    const facts = conditionsOf(listing).filter(({ topic }) => topic !== 'restriction');
    return { kind, countries, degreeLevel, qualification, basis, minGpa, facts };
  },
  ofSeeker: ({ profile }) => {
    const { country, nationalities, educationLevel, graduationYear, gpa, needFlag, interests, fieldSubject } =
      profile;
    return {
      country,
      nationalities,
      educationLevel,
      graduationYear,
      gpa,
      needFlag,
      interests,
      fieldSubject,
      skills: [],
    };
  },
  weigh: (listing, person) => OUTLOOK[eligibilityOf({ ...BLANK_LISTING, ...listing }, person).outlook],
});

const byYearsAsked = (years: number): number =>
  years <= 1 ? 1 : years <= 2 ? 0.5 : years <= 4 ? 0.04 : 0.02;
const BY_LEVEL = { student: 1, entry: 1, unstated: 0.6, manager: 0.25, experienced: 0.16, senior: 0.02 };

const likelyLevel = ({ kind, title, level, entryLevel }: Traits): keyof typeof BY_LEVEL =>
  level ?? (entryLevel || kind === 'internship' ? 'entry' : /manager/i.test(title) ? 'manager' : 'unstated');

/** What somebody at each stage would study next. */
const NEXT_DEGREES: Record<EducationLevel, Partial<Record<Qualification, number>>> = {
  school: { bachelor: 1 },
  undergrad: { master: 1, bachelor: 0.7 },
  postgrad: { master: 1, doctorate: 1 },
  doctorate: { doctorate: 1 },
  graduated: { master: 1, doctorate: 0.7 },
};

const level = factor({
  ofListing: (listing) => {
    const { kind, minYears, qualification } = listing;
    return { kind, minYears, qualification, level: likelyLevel(listing) };
  },
  ofSeeker: ({ profile: { role, educationLevel }, choseLevel, typedManager }) => ({
    educationLevel,
    typedManager,
    takesAnyLevel: choseLevel || (role ?? 'student') !== 'student',
  }),
  weigh: ({ kind, level, minYears, qualification }, { educationLevel, takesAnyLevel, typedManager }) => {
    if (takesAnyLevel || kind === 'scholarship') return 1;
    if (kind === 'program')
      return educationLevel ? ((qualification && NEXT_DEGREES[educationLevel][qualification]) ?? 0.5) : 1;
    if (level === 'student' && educationLevel === 'graduated') return 0.6;
    // The years asked say more than "experienced" does.
    if (level === 'experienced' && minYears) return Math.min(BY_LEVEL.unstated, byYearsAsked(minYears));
    return Math.min(
      BY_LEVEL[level === 'manager' && typedManager ? 'unstated' : level],
      byYearsAsked(minYears ?? 0),
    );
  },
});

/** A listing this far away has lost half of what distance can take. */
const COMMUTE_KM = 60;

const place = factor({
  ofListing: (listing) => ({
    isWork: isWork(listing.kind),
    countries: countriesWhere(listing),
    points: isWork(listing.kind) ? pointsOf(listing) : [],
    isRemote: listing.workMode === 'remote',
    isAnywhere: listing.remoteAnywhere,
  }),
  ofSeeker: ({ profile: { country, lookingFor }, origin }) => ({
    home: origin?.country ?? country,
    wanted: lookingFor ? countriesWanted(lookingFor) : [],
    origin,
  }),
  weigh: ({ isWork, countries, points, isRemote, isAnywhere }, { home, wanted, origin }) => {
    const isWanted = countries.some((code) => wanted.includes(code));
    const isAtHome = countries.includes(home ?? '');
    // People move to study, so home counts for little unless they have named no places.
    if (!isWork)
      return isWanted ? 1 : wanted.length > 0 ? (countries.length > 0 ? 0.5 : 0.7) : isAtHome ? 1 : 0.85;
    if (isAnywhere) return 0.8;
    const byCountry =
      isWanted || (isAtHome && wanted.length === 0) ? 1 : isAtHome ? 0.85 : countries.length > 0 ? 0.6 : 0.4;
    if (!origin) return byCountry;
    const nearness = 1 / (1 + nearestKm(points, origin) / COMMUTE_KM);
    return byCountry * (0.6 + 0.4 * Math.max(nearness, isRemote && isAtHome ? 0.7 : 0));
  },
});

const closenessOf = (role: string | null, wanted: string[]): number =>
  Math.max(0, ...wanted.map((name) => (name === role ? 1 : (neighboursOf(name).get(role ?? '') ?? 0))));

const interest = factor({
  ofListing: (listing) => ({ role: listing.role, subjects: subjectsOf(listing), terms: listing.terms }),
  ofSeeker: ({ profile, hasWords }) => ({
    roles: profile.lookingFor?.roles ?? [],
    subjects: SUBJECTS.filter((subject) => hasInterest(profile, subject)),
    terms: profile.lookingFor?.terms ?? [],
    hasWords,
  }),
  weigh: ({ role, subjects, terms }, wanted) => {
    const inField = wanted.subjects.some((subject) => subjects.includes(subject));
    const appeal = Math.max(closenessOf(role, wanted.roles), inField ? 0.7 : subjects.length === 0 ? 0.2 : 0);
    const least = wanted.hasWords ? 0.85 : 0.3;
    const isOtherTerm =
      terms.length > 0 && wanted.terms.length > 0 && !terms.some((term) => wanted.terms.includes(term));
    return (least + (1 - least) * appeal) * (isOtherTerm ? 0.6 : 1);
  },
});

/** A listing's fit is the product of these. */
export const FACTORS = { workRights, requirements, level, place, interest };

export type FactorName = keyof typeof FACTORS;
