import { sql } from 'kysely';

import { hasWordsStarting } from '../people/conditions';
import type { Condition } from '../people/conditions';

/** The condition of a search field. While it is empty, every row passes. */
export const mentions = (column: string, typed: string | undefined): Condition =>
  typed ? hasWordsStarting(column, typed) : sql`true`;
