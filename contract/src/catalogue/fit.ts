import { fold } from '../platform/fold';
import type { Fact } from './facts';
import { experience, interest, languages, preferredSkills, seniority, skills } from './fit/abilities';
import { degree, degreeLevel, grades, graduation, testScores } from './fit/education';
import type { Conditions, FitLine, FitProfile, Rule, Verdict } from './fit/rule';
import {
  field,
  listedCountries,
  nationality,
  need,
  otherTerms,
  residence,
  studyLevel,
} from './fit/scholarships';
import { restrictions, workplace } from './fit/work-rights';

export type { FitLine, FitProfile, Verdict } from './fit/rule';

const VERDICTS: Verdict[] = ['no', 'yes', 'check'];

const apply = (rules: Rule[], listing: Conditions, profile: FitProfile): FitLine[] =>
  rules.flatMap((rule) => rule(listing, profile) ?? []);

/** The conditions that decide whether a scholarship matches. It does when none of them is a `no`. */
export const scholarshipConditions = (listing: Conditions, profile: FitProfile): FitLine[] =>
  apply([listedCountries, grades, need], listing, profile);

const RULES = [
  ...[listedCountries, nationality, residence, workplace, restrictions],
  ...[degree, degreeLevel, studyLevel, graduation, grades, testScores, need],
  ...[field, interest, seniority, experience, skills, preferredSkills, languages, otherTerms],
];

/** What stands in the way, then what fits, then what to check. Silence earns no tick. */
export const howYouFit = (listing: Conditions, profile: FitProfile): FitLine[] => {
  const lines = apply(RULES, listing, profile);
  return VERDICTS.flatMap((verdict) => lines.filter((line) => line.verdict === verdict));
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
    .map((fact) => ({ fact, letters: lettersOf(fact.sentence) }));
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
