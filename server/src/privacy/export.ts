import { sql } from 'kysely';

import type { Context } from '../platform/context';

/** The tables that hold a person's own data, each with the column that says whose a row is. */
export const EXPORTED_TABLES: Record<string, string> = {
  users: 'id',
  applications: 'user_id',
  claims: 'user_id',
  coin_transactions: 'user_id',
  listing_views: 'user_id',
  media: 'owner_id',
  notifications: 'user_id',
  organisation_owners: 'user_id',
  saved_listings: 'user_id',
};

export const exportAccount = async (ctx: Context, userId: string): Promise<Record<string, object[]>> => {
  const data: Record<string, object[]> = {};
  for (const [table, column] of Object.entries(EXPORTED_TABLES)) {
    const own = sql<object>`select * from ${sql.table(table)} where ${sql.ref(column)} = ${userId}`;
    data[table] = (await own.execute(ctx.db)).rows;
  }
  return data;
};
