import { fold } from '../platform/fold';
import { arts } from './roles/arts';
import { business } from './roles/business';
import { data } from './roles/data';
import { design } from './roles/design';
import { education } from './roles/education';
import { engineering } from './roles/engineering';
import type { RoleFamilies } from './roles/entry';
import { environment } from './roles/environment';
import { finance } from './roles/finance';
import { health } from './roles/health';
import { law } from './roles/law';
import { marketing } from './roles/marketing';
import { operations } from './roles/operations';
import { sales } from './roles/sales';
import { science } from './roles/science';
import { society } from './roles/society';
import { software } from './roles/software';
import { SUBJECTS } from './subjects';
import type { Subject } from './subjects';

const VOCABULARY: Record<Subject, RoleFamilies> = {
  software,
  data,
  engineering,
  design,
  business,
  finance,
  marketing,
  sales,
  operations,
  science,
  health,
  environment,
  law,
  education,
  society,
  arts,
};

/** An occupation. Listings and profiles hold its name. `RoleEntry` explains the lists. */
export interface WorkRole {
  name: string;
  subject: Subject;
  /** The names of the roles in its family, the most general first. */
  family: readonly string[];
  titles: readonly string[];
  fields: readonly string[];
  vague: readonly string[];
  near: readonly string[];
}

const spellOut = (phrase: string): string[] =>
  phrase
    .split(' ')
    .map((word) => word.split('/'))
    .reduce((starts, choices) => starts.flatMap((start) => choices.map((word) => `${start} ${word}`)));

const phrasesIn = (list?: string): string[] => list?.split(/,\s+/).flatMap(spellOut) ?? [];

export const WORK_ROLES: readonly WorkRole[] = SUBJECTS.flatMap((subject) =>
  Object.values(VOCABULARY[subject]).flatMap((entries) => {
    const family = Object.keys(entries);
    return Object.entries(entries).map(([name, entry]) => {
      const vague = phrasesIn(entry.vague);
      const titles = [...(vague.includes(name.toLowerCase()) ? [] : [name]), ...phrasesIn(entry.titles)];
      return {
        name,
        subject,
        family,
        titles,
        fields: phrasesIn(entry.fields),
        vague,
        near: phrasesIn(entry.near),
      };
    });
  }),
);

export const ROLE_NAMES: string[] = WORK_ROLES.map(({ name }) => name);

const BY_NAME = new Map(WORK_ROLES.map((role) => [role.name, role]));

export const roleNamed = (name: string): WorkRole | undefined => BY_NAME.get(name);

/** The roles of some subjects, each family's most general role before the others. */
export const rolesInSubjects = (subjects: readonly string[]): string[] =>
  WORK_ROLES.filter(({ subject }) => subjects.includes(subject))
    .sort((a, b) => a.family.indexOf(a.name) - b.family.indexOf(b.name))
    .map(({ name }) => name);

/** Roles for what has been typed so far into a picker, the likeliest first. */
export const suggestRoles = (typed: string): string[] => {
  const start = fold(typed).trim();
  const hasWord = (phrase: string): boolean => ` ${fold(phrase)}`.includes(` ${start}`);
  const phrasesOf = ({ titles, fields, vague }: WorkRole): string[] => [...titles, ...fields, ...vague];
  const candidates = WORK_ROLES.filter((role) => phrasesOf(role).some(hasWord));
  const ranked = [
    ...candidates.filter((role) => phrasesOf(role).some((phrase) => fold(phrase) === start)),
    ...candidates.filter(({ name }) => fold(name).startsWith(start)),
    ...candidates.filter(({ name }) => hasWord(name)),
    ...candidates,
  ];
  return [...new Set(ranked)].map(({ name }) => name);
};
