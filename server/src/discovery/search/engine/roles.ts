import { isVagueTitle, rolesOfCourse } from '../../../catalogue/roles/match';
import { neighboursOf } from '../../../catalogue/roles/neighbours';
import { rolesInQuery } from '../../../catalogue/roles/query';
import type { Clause } from './clauses';
import type { Traits } from './entry';
import type { Vocabulary } from './vocabulary';

/** How much a listing's role counts in place of a typed word. */
const IN_PLACE_OF_WORD = 0.56;
/** How much the role counts in the score, against the words that name it. */
const ROLE_WEIGHT = 0.6;
/** An "Abuse Analyst" is a business analyst only for want of anything closer. */
const VAGUE_SHARE = 0.38;
/** Somebody who wants a role would also consider the neighbours that are this close. */
const RELATED = 0.7;

/** The index holds a listing's role as one more word of its title, which nobody can type. */
export const roleWord = (role: string): string => `role: ${role}`;

/** The roles under which a listing is found, each with its share of a title word's impact. */
export const indexedRoles = ({ kind, title, role }: Traits): [role: string, share: number][] => {
  if (kind === 'program') return rolesOfCourse(title).map((name) => [name, 1]);
  return role ? [[role, isVagueTitle(title) ? VAGUE_SHARE : 1]] : [];
};

const alternativesFor = (
  vocabulary: Vocabulary,
  roles: [role: string, closeness: number][],
): Clause['alternatives'] =>
  new Map(
    roles.flatMap(([role, closeness]) => {
      const word = vocabulary.find(roleWord(role));
      return word ? [[word, { closeness, titlesOnly: true }] as const] : [];
    }),
  );

const inPlaceOfWord = (vocabulary: Vocabulary, roles: readonly string[]): Clause['alternatives'] =>
  alternativesFor(
    vocabulary,
    roles.map((role) => [role, IN_PLACE_OF_WORD]),
  );

/** Ranks a role above its neighbours, and those above the rest. No listing has to meet it. */
export const roleClause = (vocabulary: Vocabulary, role: string, rarity: number): Clause => ({
  rarity,
  optional: true,
  alternatives: alternativesFor(vocabulary, [[role, 1], ...neighboursOf(role)]),
});

/** Where `words` are only an occupation's name, a clause for that role and those related to it. */
export const relatedClause = (vocabulary: Vocabulary, words: string[]): Clause | undefined => {
  const text = words.join(' ');
  const [role] =
    rolesInQuery(text).find(({ vague, start, end }) => !vague && end - start === text.length)?.roles ?? [];
  if (!role) return undefined;
  const related = [...neighboursOf(role)].flatMap(([name, closeness]) => (closeness >= RELATED ? name : []));
  return { rarity: 0, alternatives: inPlaceOfWord(vocabulary, [role, ...related]) };
};

/** Adds to the clauses of `words` the role that those words ask for: "nurse" then finds "RN". */
export const withRole = (vocabulary: Vocabulary, words: string[], clauses: Clause[]): Clause[] => {
  const text = words.join(' ');
  const asked = rolesInQuery(text).find(({ vague }) => !vague);
  if (!asked) return clauses;

  const clausesFor = (some: string[]): Clause[] => clauses.filter((_, at) => some.includes(words[at] ?? ''));
  const implied = clausesFor(asked.impliedWords);
  const inPlace = inPlaceOfWord(vocabulary, asked.roles);
  const phrase = clausesFor(text.slice(asked.start, asked.end).split(' '));
  const rarity = phrase.reduce((sum, clause) => sum + clause.rarity, 0);
  return [
    ...clauses.map((clause) =>
      implied.includes(clause)
        ? { ...clause, namesRole: true, alternatives: new Map([...clause.alternatives, ...inPlace]) }
        : clause,
    ),
    roleClause(vocabulary, asked.roles[0] ?? '', rarity * ROLE_WEIGHT),
  ];
};
