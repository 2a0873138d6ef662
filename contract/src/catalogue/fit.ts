import { fold } from '../platform/fold';
import type { Fact } from './facts';
import { experience, interest, languages, preferredSkills, seniority, skills } from './fit/abilities';
import { degree, degreeLevel, grades, graduation, testScores } from './fit/education';
import type { Conditions, FitLine, FitProfile, Rule, Verdict } from './fit/rule';
import {
  destination,
  field,
  listedCountries,
  nationality,
  need,
  otherTerms,
  residence,
  studyLevel,
} from './fit/scholarships';
import { restrictions, workplace } from './fit/work-rights';

export type { Conditions, FitLine, FitProfile, Verdict } from './fit/rule';

const VERDICTS: Verdict[] = ['no', 'yes', 'check'];

const apply = (rules: Rule[], listing: Conditions, profile: FitProfile): FitLine[] =>
  rules.flatMap((rule) => rule(listing, profile) ?? []);

/** The conditions that decide whether a scholarship matches. It does when none of them is a `no`. */
export const scholarshipConditions = (listing: Conditions, profile: FitProfile): FitLine[] =>
  apply([listedCountries, grades, need], listing, profile);

const RULES = [
  ...[listedCountries, nationality, residence, workplace, restrictions],
  ...[degree, degreeLevel, studyLevel, graduation, grades, testScores, need],
  ...[field, destination, interest, seniority, experience, skills, preferredSkills, languages, otherTerms],
];

/** What stands in the way, then what fits, then what to check. Silence earns no tick. */
export const howYouFit = (listing: Conditions, profile: FitProfile): FitLine[] => {
  const lines = apply(RULES, listing, profile);
  return VERDICTS.flatMap((verdict) => lines.filter((line) => line.verdict === verdict));
};

/** The topics of the facts that `eligibilityOf` reads. */
export const ELIGIBILITY_TOPICS: readonly Fact['topic'][] = [
  'restriction',
  'degree',
  'graduation',
  'nationality',
  'excludedNationality',
  'residence',
  'studyLevel',
  'field',
];

export interface Eligibility {
  /** `unknown` is work for which they would need a visa, and whose posting has no word on one. */
  outlook: 'open' | 'unknown' | 'unlikely' | 'barred';
  obstacle?: string;
}

const ELIGIBILITY_RULES = [
  ...[restrictions, listedCountries, nationality, residence],
  ...[degree, degreeLevel, studyLevel, graduation, grades, need, field],
];

/** Whether somebody may apply at all. How well their experience and skills suit the listing is another matter. */
export const eligibilityOf = (listing: Conditions, profile: FitProfile): Eligibility => {
  const place = apply([workplace], listing, profile);
  const obstacles = [...place, ...apply(ELIGIBILITY_RULES, listing, profile)].filter(
    ({ obstacle }) => obstacle,
  );
  const worst = obstacles.find(({ verdict }) => verdict === 'no') ?? obstacles[0];
  if (worst) return { outlook: worst.verdict === 'no' ? 'barred' : 'unlikely', obstacle: worst.obstacle };
  return { outlook: place[0]?.verdict === 'check' ? 'unknown' : 'open' };
};

/** Profiles with the same key get the same answers from `eligibilityOf`, so they can share a cache. */
export const eligibilityKey = (profile: FitProfile): string => {
  const { country, nationalities, workRights, educationLevel, graduationYear, gpa, needFlag } = profile;
  return JSON.stringify([
    ...[country, nationalities, workRights],
    ...[educationLevel, graduationYear, gpa, needFlag, profile.interests, profile.fieldSubject],
  ]);
};

const RULE_BY_TOPIC: Partial<Record<Fact['topic'], Rule>> = {
  visa: workplace,
  restriction: restrictions,
  degree,
  graduation,
  gpa: grades,
  years: experience,
  skill: skills,
  preferredSkill: preferredSkills,
  language: languages,
};

const lettersOf = (text: string): string => fold(text).replace(/[^\p{L}\d+#]/gu, '');

/** Gives a function that checks one line of a listing's requirements, by the facts that were read from it. */
export const lineChecker = (listing: Conditions, profile: FitProfile): ((line: string) => FitLine[]) => {
  const checkable = (listing.facts ?? [])
    .filter(({ topic }) => RULE_BY_TOPIC[topic])
    .map((fact) => ({ fact, letters: lettersOf(fact.sentence ?? '') }));
  return (line) => {
    const letters = lettersOf(line);
    // A short sentence, such as "R", must be the whole line.
    const facts = checkable
      .filter((each) =>
        each.letters.length > 12 ? letters.includes(each.letters) : letters === each.letters,
      )
      .map(({ fact }) => fact);
    const rules = new Set(facts.flatMap(({ topic }) => RULE_BY_TOPIC[topic] ?? []));
    return apply([...rules], { ...listing, facts }, profile);
  };
};

/** A line is met only if all that was checked in it is. */
export const verdictOn = (lines: FitLine[]): Verdict | undefined =>
  (['no', 'check', 'yes'] as const).find((verdict) => lines.some((line) => line.verdict === verdict));
