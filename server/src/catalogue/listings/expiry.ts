import { isWork } from '@student-career/contract/catalogue/listings';
import type { ListingContent } from '@student-career/contract/catalogue/listings';
import { DAY_MS } from '@student-career/contract/platform/time';
import { sql } from 'kysely';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';

import type { Tables } from '../../platform/database/tables';
import { endOfDay, shifted } from '../../platform/local-time';
import type { Provenance } from './interpret';

/** UTC−12, where a day ends last. The sign in the name is the reverse of the offset's. */
const LAST_ZONE_ON_EARTH = 'Etc/GMT+12';

export const UNDATED_DAYS = { owned: 90, ownerless: 60 } as const;

export const undatedExpiry = (now: Date, ownership: keyof typeof UNDATED_DAYS): string =>
  shifted(now, UNDATED_DAYS[ownership] * DAY_MS);

/** When a listing that is stored or renewed at `now` leaves search. Ownerless programs and scholarships can stay. */
export const listingExpiry = (
  { kind, deadline, timeZone }: Pick<ListingContent, 'kind' | 'deadline' | 'timeZone'>,
  { owned, now }: Provenance,
): string | null => {
  if (deadline) return endOfDay(deadline, timeZone ?? LAST_ZONE_ON_EARTH);
  if (owned) return undatedExpiry(now, 'owned');
  return isWork(kind) ? undatedExpiry(now, 'ownerless') : null;
};

/** The SQL condition for a listing that is open at `now`, whether or not any job has run. */
export const isOpenAt =
  (now: Date) =>
  (eb: ExpressionBuilder<Tables, 'opportunities'>): Expression<SqlBool> =>
    eb('opportunities.status', '=', 'open').and(
      eb('opportunities.expiresAt', 'is', null).or('opportunities.expiresAt', '>', sql<string>`${now}`),
    );
