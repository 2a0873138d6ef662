import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import { probe } from '../../../platform/database/conditions';
import { mergeUniversity } from '../../organisations/merge';
import { forEachYielding } from '../report';
import { OPERATOR_SCOPE } from '../run';
import { Directory } from '../store/directory';
import { Lease } from '../store/lease';
import { stepUnder } from '../store/pace';

/** Pairs of ids: a duplicate, and the page that today's rules would have joined it to. */
const findDuplicates = async (ctx: Context): Promise<[string, string][]> => {
  const rows = await ctx.db
    .selectFrom('organisations')
    .select(['id', 'type', 'name', 'country', 'website'])
    .where((eb) => eb.and({ type: 'university', status: 'published', isSample: false }))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const directory = new Directory();
  const pairs: [string, string][] = [];
  await forEachYielding(rows, (row) => {
    const earlier = directory.inCountry(row);
    if (earlier) pairs.push([row.id, earlier.id]);
    // They may all be from one list, which is when the rules are strictest.
    else directory.add({ ...row, ownerEmails: [], isNew: true });
  });
  return pairs;
};

/** Two ranks mean two universities. And a merge hands listings to owners, which a moderator must decide. */
const isSafeToMerge = async (ctx: Context, ids: string[]): Promise<boolean> => {
  const pages = await ctx.db
    .selectFrom('organisations')
    .select('ranking')
    .where('id', 'in', ids)
    .where('editedAt', 'is', null)
    .where(probe(sql`from organisation_owners where org_id = organisations.id`), '=', false)
    .forUpdate()
    .execute();
  return pages.length === 2 && pages.some(({ ranking }) => ranking === null);
};

/** Merges the universities that earlier rules stored twice. */
export const mergeStoredUniversities = async (ctx: Context): Promise<void> => {
  const lease = new Lease(ctx, 0);
  const step = stepUnder(ctx, lease);
  await lease.cover([OPERATOR_SCOPE]);
  try {
    for (const pair of await findDuplicates(ctx)) {
      await step(async (inside) => {
        if (await isSafeToMerge(inside, pair))
          ctx.log.info(await mergeUniversity(inside, ...pair), 'Merged a university');
      });
    }
    await ctx.db.updateTable('installation').set({ universitiesMerged: true }).execute();
  } finally {
    await lease.release();
  }
};
