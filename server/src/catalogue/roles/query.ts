import { roleNamed, rolesInSubjects, WORK_ROLES } from '@student-career/contract/catalogue/roles';
import { skillNamed } from '@student-career/contract/catalogue/skills';
import type { Subject } from '@student-career/contract/catalogue/subjects';
import { fold } from '@student-career/contract/platform/fold';

import { isGeneral, rankedMentions } from './match';
import type { Sense } from './match';
import { stemsOf } from './words';

export interface RolesInQuery {
  roles: readonly string[];
  start: number;
  end: number;
  /** A word such as "analyst" or "operations", which many other roles' titles have too. */
  vague: boolean;
  /** The phrase's words that the roles themselves imply: "teacher", but not "maths", of "maths teacher". */
  impliedWords: string[];
}

const WRITTEN_WORDS = WORK_ROLES.flatMap(({ name, titles, fields, vague }) =>
  [...titles, ...fields, ...vague].flatMap((phrase) =>
    (phrase === name ? name.toLowerCase() : phrase).split(' '),
  ),
);
const wordsWhere = (test: (word: string) => unknown): Set<string> =>
  new Set([...new Set(WRITTEN_WORDS)].filter(test).map(fold));

const KNOWN_WORDS = wordsWhere(Boolean);
const ABBREVIATIONS = wordsWhere((word) => /^[A-Z&]+$/.test(word));
/** Whoever types "C#" or "Android" wants that very thing, and no other that the same role uses. */
const TOOLS = wordsWhere((word) => /[A-Z]/.test(word) && skillNamed(word));

/** Whether a folded word is spelt as in the vocabulary, and so is no typo. */
export const isRoleWord = (word: string): boolean => KNOWN_WORDS.has(word);

const impliedWordsOf = (phrase: string, { role, sign }: Sense): string[] => {
  if (sign === 'vague') return [];
  const inName = stemsOf(role.name).split(' ');
  const words = phrase.split(' ');
  const isImplied = (word: string, at: number): boolean =>
    sign === 'fields' ||
    inName.includes(stemsOf(word)) ||
    (words.length === 1 ? ABBREVIATIONS.has(word) : at === words.length - 1);
  return words.filter((word, at) => !TOOLS.has(word) && isImplied(word, at));
};

const ofSubject = (subject: Subject, ...main: string[]): string[] => [
  ...new Set([...main, ...rolesInSubjects([subject])]),
];
const familiesOf = (...names: string[]): string[] => names.flatMap((name) => roleNamed(name)?.family ?? []);

/** Names that say little within a title, but typed alone ask for many roles. The main one is first. */
const BROAD_FIELDS: [names: string, roles: string[]][] = [
  ['tech, technology, computing, computer science, Informatik', ofSubject('software')],
  ['IT, information technology', ofSubject('software', 'IT support specialist')],
  ['developer, programmer, programming', familiesOf('Software engineer')],
  ['AI', familiesOf('Machine learning engineer')],
  ['engineering, Ingenieurwesen, ingénierie, ingeniería', ofSubject('engineering')],
  ['design, diseño', ofSubject('design')],
  ['consulting, consultancy', familiesOf('Management consultant')],
  ['finance, financial services, Finanzen, finanzas', ofSubject('finance', 'Financial analyst')],
  ['marketing', ofSubject('marketing')],
  ['admin, office work', familiesOf('Administrative assistant')],
  ['hospitality', familiesOf('Guest services agent', 'Waiter', 'Cook')],
  ['science, Naturwissenschaften, ciencias', ofSubject('science')],
  ['health, healthcare, health care, medical, Gesundheit, santé, salud', ofSubject('health')],
  ['environment, Umwelt, environnement, medio ambiente', ofSubject('environment')],
  ['education, Bildung, educación', ofSubject('education')],
];

const ROLES_BY_BROAD_FIELD = new Map(
  BROAD_FIELDS.flatMap(([names, roles]) => names.split(', ').map((name) => [stemsOf(name), roles])),
);

/**
 * The roles that a search asks for, the main one first. A field typed alone asks for its family, as "hr" does,
 * or for its whole subject, as "finance" does.
 */
export const rolesInQuery = (query: string): RolesInQuery[] => {
  const broad = ROLES_BY_BROAD_FIELD.get(stemsOf(query));
  if (broad)
    return [
      { roles: broad, start: 0, end: query.length, vague: false, impliedWords: fold(query).split(' ') },
    ];

  return rankedMentions(query).flatMap(({ start, end, ...sense }) => {
    const { role, sign } = sense;
    const phrase = fold(query.slice(start, end));
    if (TOOLS.has(phrase)) return [];
    const isWholeField = sign !== 'titles' && isGeneral(role) && end - start === query.trim().length;
    const roles = isWholeField ? role.family : [role.name];
    return { roles, start, end, vague: sign === 'vague', impliedWords: impliedWordsOf(phrase, sense) };
  });
};
