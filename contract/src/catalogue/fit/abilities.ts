import { inWords } from '../../platform/words';
import { SKILL_VARIANTS } from '../skills';
import { SUBJECT_LABELS } from '../subjects';
import type { Subject } from '../subjects';
import { check, factsOn, valuesOf, yes } from './rule';
import type { Condition, Conditions, FitProfile, Rule } from './rule';

const isAmong = (words: string[], word: string): boolean =>
  words.some((other) => other.toLowerCase() === word.toLowerCase());

export const hasSkill = ({ skills }: FitProfile, skill: string): boolean =>
  [skill, ...(SKILL_VARIANTS[skill] ?? [])].some((spelling) => isAmong(skills, spelling));

export const hasInterest = ({ interests, fieldSubject }: FitProfile, subject: Subject): boolean =>
  subject === fieldSubject || isAmong(interests, subject) || isAmong(interests, SUBJECT_LABELS[subject]);

/** "data and AI", to follow other words. */
export const subjectInSentence = (subject: Subject): string =>
  SUBJECT_LABELS[subject].replace(/^./, (initial) => initial.toLowerCase());

export const interest: Rule = (listing, profile) =>
  listing.subject && hasInterest(profile, listing.subject) && factsOn(listing, 'field').length === 0
    ? yes(`Matches your interest in ${subjectInSentence(listing.subject)}`)
    : undefined;

export const experience: Rule = (listing) => {
  const { minYears } = listing;
  if (minYears === null) return undefined;
  const [fact] = factsOn(listing, 'years');
  if (minYears === 0) return yes('Needs no experience', fact);
  const months = Math.round(minYears * 12);
  const time = months < 12 ? `${months}+ months` : `${minYears}+ ${minYears === 1 ? 'year' : 'years'}`;
  return check(`Asks for ${time} of experience`, fact, 'Only you can judge this one');
};

/** Years asked say more than a level does, so they take its place. */
export const seniority: Rule = (listing, { educationLevel }) => {
  const [fact] = factsOn(listing, 'level');
  if (listing.level === 'student' && educationLevel === 'graduated') {
    return check('Meant for students, and you have graduated', fact);
  }
  if (listing.minYears !== null) return undefined;
  if (listing.level === 'entry') return yes('An entry-level role', fact);
  if (listing.level === 'senior') return check('A senior role, so it expects years of experience', fact);
  return listing.level === 'experienced' ? check('Expects some experience', fact) : undefined;
};

/** One sentence stands for a line only if it names all its skills. */
const sharedFact = (facts: Condition[]): Condition | undefined =>
  facts.every(({ sentence }) => sentence === facts[0]?.sentence) ? facts[0] : undefined;

const sortSkills = (listing: Conditions, profile: FitProfile): Record<'had' | 'lacking', Condition[]> => {
  const asked = factsOn(listing, 'skill');
  const had = asked.filter(({ value }) => hasSkill(profile, value));
  // Whoever has Python lacks nothing that "Python or R" asks for.
  const choicesMet = had.map(({ sentence }) => sentence).filter((sentence = '') => / or /.test(sentence));
  const lacking = asked.filter((fact) => !had.includes(fact) && !choicesMet.includes(fact.sentence));
  return { had, lacking };
};

/** How many of the skills that a listing requires are in the profile. */
export const skillsMet = (listing: Conditions, profile: FitProfile): { had: number; asked: number } => {
  const { had, lacking } = sortSkills(listing, profile);
  return { had: had.length, asked: had.length + lacking.length };
};

export const skills: Rule = (listing, profile) => {
  const { had, lacking } = sortSkills(listing, profile);
  const [held, missing] = [inWords(valuesOf(had)), inWords(valuesOf(lacking))];
  return [
    held ? yes(`Asks for ${held}, which you have`, sharedFact(had), `You have ${held}`) : [],
    missing
      ? check(
          `Asks for ${missing}, which your profile lacks`,
          sharedFact(lacking),
          `Your profile lacks ${missing}`,
        )
      : [],
  ].flat();
};

/** Lacking one is no mark against anybody. */
export const preferredSkills: Rule = (listing, profile) => {
  const had = factsOn(listing, 'preferredSkill').filter(({ value }) => hasSkill(profile, value));
  const held = inWords(valuesOf(had));
  return held ? yes(`Would like ${held}, which you have`, sharedFact(had), `You have ${held}`) : undefined;
};

export const languages: Rule = (listing, profile) => {
  const asked = factsOn(listing, 'language');
  if (asked.length === 0) return undefined;
  const names = inWords(valuesOf(asked));
  return asked.every(({ value }) => hasSkill(profile, value))
    ? yes(`Asks for ${names}, which you have`, sharedFact(asked), `You have ${names}`)
    : check(`Asks for ${names}`, sharedFact(asked), 'Only you can judge this one');
};
