import { sql } from 'kysely';

import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/conditions';
import { isOpenAt } from '../listings/expiry';
import { organisationKey } from '../organisations/key';
import { HAS_SPONSOR_LICENCE } from './licence';

/** A franchisee trades under its brand, whose other shops hold no licence. So only the legal name counts. */
const TRADING_NAME = / \(?(t\/as?|trading as)\b.*/i;

const markedListings = async (ctx: Context, country: string): Promise<string[]> => {
  const rows = await ctx.db
    .selectFrom('opportunities')
    .innerJoin('organisations', 'organisations.id', 'opportunities.orgId')
    .select('opportunities.id')
    .where(sql<boolean>`${country} = any(countries)`)
    .where(isOpenAt(ctx.now()))
    .where(HAS_SPONSOR_LICENCE)
    .execute();
  return rows.map(({ id }) => id);
};

/** Replaces a country's register. Gives the number of its employers, and of the open listings that it marks. */
export const replaceRegister = (
  root: Context,
  register: { country: string; publishedOn: string },
  names: string[],
): Promise<{ sponsors: number; listings: number }> =>
  inTransaction(root, async (ctx) => {
    const { country } = register;
    // First, so that two imports for one country take turns.
    await ctx.db
      .insertInto('sponsorRegisters')
      .values(register)
      .onConflict((conflict) => conflict.column('country').doUpdateSet(register))
      .execute();
    const before = await markedListings(ctx, country);

    await ctx.db.deleteFrom('licensedSponsors').where('country', '=', country).execute();
    const keys = names.map((name) => organisationKey(name.replace(TRADING_NAME, '')));
    const { numAffectedRows } = await sql`
      insert into licensed_sponsors (country, key, name)
      select ${country}, sponsor_key(key), name from unnest(${keys}::text[], ${names}::text[]) as entry (key, name)
      on conflict do nothing`.execute(ctx.db);

    const after = await markedListings(ctx, country);
    // Search follows the changes to listings' rows.
    await ctx.db
      .updateTable('opportunities')
      .set((eb) => ({ visa: eb.ref('visa') }))
      .where(isAnyOf('id', [...before, ...after]))
      .execute();
    return { sponsors: Number(numAffectedRows), listings: after.length };
  });
