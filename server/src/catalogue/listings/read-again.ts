import { isDeepStrictEqual } from 'node:util';

import { pickFields } from '@student-career/contract/catalogue/listing-fields';
import type { ListingContent } from '@student-career/contract/catalogue/listings';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { probe } from '../../platform/database/conditions';
import { listingExpiry } from './expiry';
import { statedContent } from './interpret';
import type { Interpreted, Provenance } from './interpret';
import { READING_VERSION } from './reading-version';
import { toColumns } from './row';
import type { ContentValues } from './row';
import type { ListingRow } from './tables';
import { interpretInThread } from './thread';

const BATCH_SIZE = 100;

const IS_OWNED = probe(sql`from organisation_owners where org_id = opportunities.org_id`);

type Outdated = ListingRow & { owned: boolean };

const findOutdated = (ctx: Context): Promise<Outdated[]> =>
  ctx.db
    .selectFrom('opportunities')
    .selectAll()
    .select(IS_OWNED.as('owned'))
    .where('readingVersion', '<', READING_VERSION)
    .limit(BATCH_SIZE)
    .execute();

const toRead = (row: Outdated): [ListingContent, Provenance] => [
  statedContent(row),
  { owned: row.owned, typed: row.editedAt !== null, now: new Date(row.createdAt) },
];

/** Only what differs is written, and a listing keeps its time in search unless its deadline changes. */
const changesTo = (row: Outdated, next: Interpreted, now: Date): Partial<ContentValues> => {
  const fields = Object.keys(next) as (keyof Interpreted)[];
  return {
    ...pickFields(
      next,
      fields.filter((field) => !isDeepStrictEqual(next[field], row[field])),
    ),
    ...(next.deadline !== row.deadline && { expiresAt: listingExpiry(next, { owned: row.owned, now }) }),
    readingVersion: READING_VERSION,
  };
};

/** Reads again the listings that older rules read. One that is edited or claimed meanwhile is not overwritten. */
export const readListingsAgain = async (ctx: Context): Promise<void> => {
  for (let rows = await findOutdated(ctx); rows.length > 0; rows = await findOutdated(ctx)) {
    const readings = await interpretInThread(rows.map(toRead));
    for (const [at, row] of rows.entries()) {
      await ctx.db
        .updateTable('opportunities')
        .set(toColumns(changesTo(row, readings[at] as Interpreted, ctx.now())))
        .where('id', '=', row.id)
        .where('readingVersion', '=', row.readingVersion)
        .where(IS_OWNED, '=', row.owned)
        .execute();
    }
  }
};
