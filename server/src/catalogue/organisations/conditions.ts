import type {
  UNIVERSITY_FILTERS,
  UniversityCriteria,
} from '@student-career/contract/discovery/organisations';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import { toDollars } from '../money/rates';
import type { Rates } from '../money/rates';
import { organisationKey } from './key';

export type Condition = RawBuilder<boolean>;
export type UniversityFilter = (typeof UNIVERSITY_FILTERS)[number];
export type Limit = Exclude<UniversityFilter, 'country'>;

export const LIMITS: Limit[] = ['maxRanking', 'minTuition', 'maxTuition'];

/** Spelled out, so that the planner can use the partial index. */
export const IS_LISTED: Condition = sql`type = 'university' and status = 'published'`;

/** The same id or, if its page was merged into another, that one's. */
export const currentId = (id: string): RawBuilder<string> =>
  sql`coalesce((select org_id from merged_organisations where id = ${id}), ${id})`;

export const allOf = (conditions: Condition[]): Condition =>
  conditions.length === 0 ? sql`true` : sql`(${sql.join(conditions, sql` and `)})`;

const SMALL_WORDS = ['of', 'and', 'the', 'at', 'for', 'in', 'de'];

/** Every typed word begins a word of the name, or the one typed word is the name's initials (MIT, UCL). */
const keyMatches = (q: string): Condition => {
  // Only letters and digits remain, so nothing here means anything to `like` or to a pattern.
  const typed = organisationKey(q).match(/[\p{L}\p{M}\p{N}]+/gu);
  if (!typed) return sql`false`;
  const telling = typed.filter((word, index) => index === typed.length - 1 || !SMALL_WORDS.includes(word));
  const byWords = allOf(
    telling.map((word) =>
      // Scripts that put no spaces between words match anywhere.
      /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u.test(word)
        ? sql`name_key like ${`%${word}%`}`
        : sql`(name_key like ${`${word}%`} or name_key like ${`% ${word}%`})`,
    ),
  );

  const [initials = ''] = typed;
  if (typed.length > 1 || !/^[a-z]{3,6}$/.test(initials)) return byWords;
  const pattern = `^${[...initials].join(`[^ ]* ((${SMALL_WORDS.join('|')}) )*`)}[^ ]*( and .*)?$`;
  return sql`(${byWords} or (name_key like ${`${[...initials].join('% ')}%`} and name_key ~ ${pattern}))`;
};

/** By the name on the page, or by another that a file has given it. Both tables call the column `name_key`. */
export const nameMatches = (q = ''): Condition => {
  if (q === '') return sql`true`;
  const matches = keyMatches(q);
  return sql`(${matches} or id in (select org_id from organisation_names where ${matches}))`;
};

/** Has exactly this name, on its page or among its others. */
export const isNamed = (name: string): Condition => {
  const key = organisationKey(name);
  return sql`(name_key = ${key} or id = any(array(select org_id from organisation_names where name_key = ${key})))`;
};

/** Null where the tuition or its rate is unknown, which passes no limit. */
export const tuitionInDollars = ({ perDollar }: Rates): RawBuilder<number | null> =>
  sql`case when tuition_per_year = 0 then 0
    when tuition_per_year > 0 then tuition_per_year / (${JSON.stringify(perDollar)}::jsonb ->> currency)::float8 end`;

/** What one request's limits are measured against. */
export interface Scale {
  rates: Rates;
  currency: string;
  dollars: RawBuilder<number | null>;
}

export const withinLimit = ({ rates, currency, dollars }: Scale, limit: Limit, value: number): Condition => {
  if (limit === 'maxRanking') return sql`ranking <= ${value}`;
  const bound = toDollars(rates, value, currency);
  return limit === 'minTuition' ? sql`${dollars} >= ${bound}` : sql`${dollars} <= ${bound}`;
};

export const withinLimits = (scale: Scale, criteria: UniversityCriteria, except?: Limit): Condition[] =>
  LIMITS.flatMap((limit) => {
    const value = criteria[limit];
    return value === undefined || limit === except ? [] : withinLimit(scale, limit, value);
  });
