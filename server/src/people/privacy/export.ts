import { sql } from 'kysely';

import type { Context } from '../../platform/context';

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

/** One statement reads every table, so they agree with each other. */
export const exportAccount = async (ctx: Context, userId: string): Promise<Record<string, object[]>> => {
  const tables = Object.entries(EXPORTED_TABLES).map(
    ([table, column]) => sql`
      select ${sql.lit(table)} as name, coalesce(json_agg(to_jsonb(stored) - ${PRIVATE_COLUMNS}::text[]), '[]') as own
      from ${sql.table(table)} as stored where ${sql.ref(column)} = ${userId}`,
  );
  const { rows } = await sql<{ name: string; own: object[] }>`${sql.join(tables, sql` union all `)}`.execute(
    ctx.db,
  );
  return Object.fromEntries(rows.map(({ name, own }) => [name, own]));
};
