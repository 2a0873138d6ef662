import type { Fact } from '@student-career/contract/catalogue/listings';
import { SKILL_VARIANTS, SKILLS } from '@student-career/contract/catalogue/skills';

import { anyOf, around, matchesIn, WISHED_FOR } from './patterns';
import { factFrom } from './sentences';
import type { Sentence } from './sentences';

const MAX_SKILLS = 12;

const SKILL_BY_SPELLING = new Map(
  SKILLS.flatMap((skill) =>
    [skill, ...(SKILL_VARIANTS[skill] ?? [])].map((spelling) => [spelling.toLowerCase(), skill] as const),
  ),
);
/** Longest first, so that "React Native" and "C++" win over "React" and "C". */
const SPELLINGS = [...SKILL_BY_SPELLING.keys()]
  .sort((a, b) => b.length - a.length)
  .map((spelling) => spelling.replace(/[.+]/g, '\\$&'));
const SPELLING = new RegExp(String.raw`(?:^|[ (/,:])(${SPELLINGS.join('|')})(?![\w+#&'’À-ÿ])`, 'gi');

/** Also ordinary words, so they count only with their capital. */
const CAPITALISED = new Set([
  'Excel',
  'React',
  'Rust',
  'Swift',
  'Spark',
  'Unity',
  'Ruby',
  'Vue',
  'SAP',
  'Airflow',
  'Tableau',
]);
/** Too short to trust unless the sentence is about programming. */
const TINY = new Set(['C', 'R', 'Go']);
const PROGRAMMING = /python|java|c\+\+|sql|matlab|rust|programming|embedded|microcontroller|statistic/i;
const NOT_THE_SKILL_AFTER = /^(?:-(?!based)| (?:at|in an?|to|quickly|suite|level)\b| \d\d| [A-Z][a-z]+:)/;

/** Outside a list of requirements, a name may be a customer's or an investor's. */
const ABOUT_ABILITY = anyOf(
  /experience|knowledge|proficien|familiar|skill|fluen|expert|\busing\b|\bstack\b|\bcod(?:e|ing)\b/,
  /kenntnis|erfahrung|maîtris/,
);
const NOT_ASKED = anyOf(WISHED_FOR, /\b(?:teach|will learn|['’]ll learn)\b/);

const isSomethingElse = (skill: string, written: string, match: RegExpExecArray): boolean => {
  if (written.length !== skill.length || !(CAPITALISED.has(skill) || TINY.has(skill))) return false;
  if (written !== skill || NOT_THE_SKILL_AFTER.test(around(match.input, match, 12).after)) return true;
  return (
    TINY.has(skill) && !Object.values(around(match.input, match, 60)).some((words) => PROGRAMMING.test(words))
  );
};

/** The skills asked for, each once. A sentence from the requirements is quoted before any other. */
export const readSkills = (sentences: Sentence[]): Fact[] => {
  const asking = [
    ...sentences.filter(({ section }) => section === 'required'),
    ...sentences.filter(({ section, text }) => section === 'other' && ABOUT_ABILITY.test(text)),
  ];
  const facts = new Map<string, Fact>();
  for (const { text } of asking) {
    let isAsked: boolean | undefined;
    for (const match of matchesIn(text, SPELLING)) {
      const written = match[1] ?? '';
      const skill = SKILL_BY_SPELLING.get(written.toLowerCase());
      if (!skill || facts.has(skill) || isSomethingElse(skill, written, match)) continue;
      if ((isAsked ??= !NOT_ASKED.test(text))) facts.set(skill, factFrom('skill', skill, text, match.index));
    }
  }
  return [...facts.values()].slice(0, MAX_SKILLS);
};
