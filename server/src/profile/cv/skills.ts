import { skillNamed } from '@student-career/contract/catalogue/skills';
import { MAX_SKILL_LENGTH, MAX_SKILLS } from '@student-career/contract/people/accounts';

import { skillsIn } from '../../catalogue/facts/skills/match';
import { languagesIn } from './languages';
import type { Line } from './sections';

const MAX_WORDS = 4;
const ADDRESSES = /\S+@\S+|\S*(?:https?:|www\.|\.com\b)\S*/g;
const SPEAKS = /\b(?:fluent|native|mother tongue|bilingual|conversational|speaks?)\b/i;
const SEPARATORS = /[,;|•\t()]|\.(?:\s|$)|\s[–—/-](?:\s|$)| (?:including|such as) | and (?=\p{Lu})/u;
const LEVEL = String.raw`advanced|basics?|beginner|intermediate|expert|excellent|strong|good|solid|working|proficien\w+|fluent|native|bilingual|familiar\w*|skilled|experienced?|knowledge(?:able)?|understanding`;
const BEFORE_NAME = new RegExp(String.raw`^(?:(?:${LEVEL}|and|or|in|of|with|at|e\.g|etc)(?: |$))+`, 'i');
const AFTER_NAME = /(?:^|(?<!al) )(?:skills?|abilit(?:y|ies)|proficiency|expertise|knowledge|speaker)$/i;
/** The rest of a sentence, a rating or a page number. */
const NOT_A_NAME =
  /^\P{L}*$|^\d+\+? |\b(?:i|my|the|an?|as|for|is|are|have|that|able|ability|years?|page|level)\b(?!\/)/iu;

/** The items of a line in a list of skills. A label before a colon only groups them, unless a level follows it. */
const listedIn = (text: string): string[] => {
  const [, label = '', list = ''] = /^(?:([^:,]{1,40}):)?(.*)$/.exec(text) ?? [];
  const names = list
    .split(SEPARATORS)
    .map((item) => item.trim().replace(BEFORE_NAME, '').replace(AFTER_NAME, ''))
    .filter((name) => !NOT_A_NAME.test(name) && !name.includes(':'))
    .filter((name) => name.length <= MAX_SKILL_LENGTH && name.split(' ').length <= MAX_WORDS);
  return names.length === 0 && label && list ? listedIn(label) : names;
};

const knownIn = (text: string): string[] => skillsIn(text).map(({ value }) => value);

/** "Adobe Photoshop" and "HTML/CSS" take the names by which listings ask for them. Others stay as written. */
const usualNames = (item: string): string[] => {
  const exact = skillNamed(item);
  if (exact) return [exact];
  const known = [...knownIn(item), ...languagesIn(item)];
  if (known.length > 0) return known;
  return item.length > 1 ? [item.replace(/^\p{Ll}(?!\p{Lu})/u, (initial) => initial.toUpperCase())] : [];
};

/** What the CV lists as skills, its languages, and then the known skills that its other parts mention. */
export const readSkills = (all: Line[]): string[] => {
  const lines = all.map((line) => ({ ...line, text: line.text.replace(ADDRESSES, '') }));
  const textsIn = (...sections: Line['section'][]): string[] =>
    lines.filter(({ section }) => sections.includes(section)).map(({ text }) => text);

  const listed = textsIn('skills').flatMap((text) => [
    ...listedIn(text).flatMap(usualNames),
    ...knownIn(text),
  ]);
  const spoken = lines.filter(({ section, text }) => section === 'languages' || SPEAKS.test(text));
  // Outside a list of skills, these are links to the writer's pages.
  const mentioned = textsIn('opening', 'languages', 'other').flatMap((text) =>
    knownIn(text.replace(/git(?:hub|lab)/gi, '')),
  );
  const found = [...listed, ...spoken.flatMap(({ text }) => languagesIn(text)), ...mentioned];
  const distinct = [...new Map(found.map((name) => [name.toLowerCase(), name])).values()];

  // Where there are too many, those that listings ask for are kept.
  const kept = new Set([...new Set([...distinct.filter(skillNamed), ...distinct])].slice(0, MAX_SKILLS));
  return distinct.filter((name) => kept.has(name));
};
