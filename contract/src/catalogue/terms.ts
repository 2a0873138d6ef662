import { text } from '../platform/fields';

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;

/** When an internship or a job takes place, such as "summer-2028". */
export const termSchema = text.matches(
  new RegExp(`^(${SEASONS.join('|')})-\\d{4}$`),
  '${path} must be a term such as summer-2028',
);

/** "Summer 2028". */
export const termLabel = (term: string): string =>
  term.charAt(0).toUpperCase() + term.slice(1).replace('-', ' ');

/** The terms of `count` years, from `year` on. */
export const termsFrom = (year: number, count: number): string[] =>
  Array.from({ length: count }, (_, later) => SEASONS.map((season) => `${season}-${year + later}`)).flat();
