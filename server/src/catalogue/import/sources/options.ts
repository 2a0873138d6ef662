import type { DateOrder, ImportKind } from '@student-career/contract/catalogue/imports';

/** How to read a file. A source remembers them. */
export interface SourceOptions {
  kind?: ImportKind;
  org?: string;
  map?: string[];
  set?: string[];
  dateOrder?: DateOrder;
  encoding?: string;
}

const NAMES = ['kind', 'org', 'map', 'set', 'dateOrder', 'encoding'] as const;

/** Each option that is given replaces the one of that name. */
export const withRemembered = (given: SourceOptions, remembered: SourceOptions = {}): SourceOptions =>
  Object.fromEntries(NAMES.map((name) => [name, given[name] ?? remembered[name]]));
