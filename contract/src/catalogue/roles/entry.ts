/**
 * How a role is written down. Each value is a list with commas, in English, German, French and Spanish.
 * Slashes give choices for one word: "web/PHP developer/engineer" is four titles. Plurals, feminine forms and
 * small words such as "of" need no entry.
 */
export interface RoleEntry {
  /** Titles and abbreviations that name the role outright. Its own name is one, unless it is listed as vague. */
  titles?: string;
  /** Names of the work, which give the role to a title such as "Payroll Intern" or "Head of Payroll". */
  fields?: string;
  /** Words that point to the role only when nothing else in a title does: "engineer", "operations". */
  vague?: string;
  /** Roles that somebody who wants this one would also consider. Naming one side of a pair is enough. */
  near?: string;
}

/** Roles by name, within families by name. A family's first role is its most general. */
export type RoleFamilies = Record<string, Record<string, RoleEntry>>;
