import { WORK_ROLES } from '@student-career/contract/catalogue/roles';
import type { WorkRole } from '@student-career/contract/catalogue/roles';
import type { Subject } from '@student-career/contract/catalogue/subjects';

import { keyOf, stemsOf, wordsOfTitle } from './words';
import type { TitleWord } from './words';

/** From the weakest sign of a role to the strongest. */
const SIGNS = ['vague', 'fields', 'titles'] as const;

export interface Sense {
  role: WorkRole;
  sign: (typeof SIGNS)[number];
}

interface Mention extends Sense, Omit<TitleWord, 'stem'> {
  length: number;
}

const SENSES = new Map<string, Sense>(
  SIGNS.flatMap((sign) =>
    WORK_ROLES.flatMap((role) => role[sign].map((phrase) => [stemsOf(phrase), { role, sign }] as const)),
  ),
);

const MAX_PHRASE_WORDS = 4;
const COMPOUND = { minLength: 11, maxLength: 40, minHalf: 5 };
/** The last halves of German compounds that say nothing of the work: "Vertriebs-leiter". */
const JOB_NOUN =
  /s?(?:mitarbeiter|leiter|leitung|manager|management|assistent|assistenz|referent|spezialist|expert|berater|fachkraft|kaufmann|helfer|techniker|ingenieur|planer|sachbearbeiter|koordinator)$/;

/** German joins a title into one word. Its field or else its last half gives the role. */
const senseOfCompound = (stem: string): Sense | undefined => {
  if (stem.length < COMPOUND.minLength || stem.length > COMPOUND.maxLength) return undefined;
  let sense = SENSES.get(stemsOf(stem.replace(JOB_NOUN, '')));
  for (let at = COMPOUND.minHalf - 1; !sense && at < stem.length - COMPOUND.minHalf; at++) {
    sense = SENSES.get(stem.slice(at));
  }
  return sense;
};

/** Every kind of engineer has a field: "Packaging Engineering Intern". */
const senseOfDiscipline = (key: string): Sense | undefined => {
  const role = key.endsWith(' engineering') ? SENSES.get(key.replace(/ing$/, ''))?.role : undefined;
  return role && { role, sign: 'fields' };
};

/** Every phrase of the vocabulary in a text, but for those inside a longer one. */
const mentionsIn = (text: string): Mention[] => {
  const words = wordsOfTitle(text);
  const mentions: Mention[] = [];
  for (const [at, { stem, start, part }] of words.entries()) {
    const phrase = words.slice(at, at + MAX_PHRASE_WORDS).filter((word) => word.part === part);
    const covered = mentions.at(-1)?.end ?? 0;
    for (let last = phrase.at(-1); last && last.end > covered; phrase.pop(), last = phrase.at(-1)) {
      const sense =
        SENSES.get(keyOf(phrase)) ??
        (phrase.length === 1 ? senseOfCompound(stem) : senseOfDiscipline(keyOf(phrase)));
      if (!sense) continue;
      mentions.push({ ...sense, start, end: last.end, part, length: phrase.length });
      break;
    }
  }
  return mentions;
};

/** A vague title still rules out other subjects' fields: a "Developer, Tax" is no tax adviser. */
const SUBJECTS_OPEN_TO: [RegExp, Subject[]][] = [
  [/\b(?:developer|programmer)\b/i, ['software', 'data']],
  [/\bengineer\b/i, ['software', 'data', 'engineering', 'environment']],
  [/\bdesigner\b/i, ['design', 'engineering']],
  [/\bscientist\b/i, ['science', 'data', 'environment', 'health']],
];

/**
 * A title beats a field, and an earlier part a later one. Within a part the last phrase is the job, as in
 * "Nurse Recruiter", unless it shares a word with a longer one.
 */
const byWeight = (a: Mention, b: Mention): number =>
  SIGNS.indexOf(b.sign) - SIGNS.indexOf(a.sign) ||
  a.part - b.part ||
  (a.start < b.end && b.start < a.end ? b.length - a.length : 0) ||
  b.start - a.start;

/** Job nouns that go with any work, so that even a vague field says more: "Operations Analyst". */
const ANY_WORK = /^(?:analyst|assistant|consultant|administrator|clerk|supervisor|support|team \w+)$/i;

export const isGeneral = ({ name, family }: WorkRole): boolean => family[0] === name;

/** The mentions in a text, the one that names the job first. */
export const rankedMentions = (text: string): Mention[] => {
  const subjects = SUBJECTS_OPEN_TO.find(([noun]) => noun.test(text))?.[1];
  const fitsAnyWork = ({ start, end }: Mention): number => Number(ANY_WORK.test(text.slice(start, end)));
  const mentions = mentionsIn(text)
    .filter(({ sign, role }) => sign === 'titles' || !subjects || subjects.includes(role.subject))
    .sort((a, b) => fitsAnyWork(a) - fitsAnyWork(b) || byWeight(a, b));
  const first = mentions[0]?.role;
  // "Software Engineer, Backend" is the narrower role of the two.
  const narrower =
    first &&
    isGeneral(first) &&
    mentions.find(({ role, sign }) => sign !== 'vague' && role !== first && role.family === first.family);
  return narrower ? [narrower, ...mentions.filter((mention) => mention !== narrower)] : mentions;
};

/** The occupation that a job's title names. */
export const roleOfTitle = (title: string): string | null => rankedMentions(title)[0]?.role.name ?? null;

/** The occupations that a course's title prepares for: "Accounting and Finance" has two. */
export const rolesOfCourse = (title: string): string[] => [
  ...new Set(mentionsIn(title).flatMap(({ sign, role }) => (sign === 'fields' ? role.name : []))),
];

/** Whether only a word such as "analyst" gave the title its role. */
export const isVagueTitle = (title: string): boolean => rankedMentions(title)[0]?.sign === 'vague';
