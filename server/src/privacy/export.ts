import { sql } from 'kysely';

import type { Context } from '../platform/context';

/** The tables that hold a person's own data, each with the column that says whose a row is. */
export const EXPORTED_TABLES: Record<string, string> = {
  users: 'id',
  activity_attempts: 'user_id',
  applications: 'user_id',
  blocks: 'blocker_id',
  claims: 'user_id',
  coin_transactions: 'user_id',
  comments: 'author_id',
  follows: 'follower_id',
  goals: 'user_id',
  hidden_from_search: 'user_id',
  listing_views: 'user_id',
  media: 'owner_id',
  members: 'user_id',
  messages: 'author_id',
  notifications: 'user_id',
  organisation_owners: 'user_id',
  organisations: 'drafted_by',
  post_likes: 'user_id',
  posts: 'author_id',
  receipts: 'user_id',
  reports: 'reporter_id',
  saved_listings: 'user_id',
  saved_searches: 'user_id',
  saved_universities: 'user_id',
  store_purchases: 'user_id',
  subscriptions: 'user_id',
  tasks: 'user_id',
};

/** Other people's words and doings, and what only the server has a use for. */
const PRIVATE_COLUMNS = ['snapshot', 'author_id', 'reactions', 'words', 'edit_times'];

export const exportAccount = async (ctx: Context, userId: string): Promise<Record<string, object[]>> => {
  const data: Record<string, object[]> = {};
  for (const [table, column] of Object.entries(EXPORTED_TABLES)) {
    const { rows } = await sql<{ own: object }>`
      select to_jsonb(stored) - ${PRIVATE_COLUMNS}::text[] as own
      from ${sql.table(table)} as stored where ${sql.ref(column)} = ${userId}`.execute(ctx.db);
    data[table] = rows.map((row) => row.own);
  }
  return data;
};
