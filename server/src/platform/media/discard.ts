import { sql } from 'kysely';

import type { Context } from '../context';
import { readForeignKeys } from '../database/catalogue';
import type { Condition } from '../database/conditions';

/** Whether a row of `media` is private and no foreign key names it. */
export const isUnused = async (ctx: Context): Promise<Condition> => {
  const unnamed = (await readForeignKeys(ctx.db))
    .filter(({ target }) => target === 'media.url')
    .map(
      ({ table, column }) =>
        sql`not exists (select from ${sql.id(table)} where ${sql.id(table, column)} = media.url)`,
    );
  return sql`(not is_public and ${sql.join(unnamed, sql` and `)})`;
};

/** Deletes those of the uploads that nothing uses any more, and that `mayGo`. Call inside a transaction. */
export const discardUploads = async (
  ctx: Context,
  urls: string[],
  mayGo: Condition = sql`true`,
): Promise<void> => {
  if (urls.length === 0) return;
  const isAmong = sql<boolean>`url = any(${urls})`;
  // Held first, so that a use that is being stored at this moment is seen below.
  await ctx.db.selectFrom('media').select('id').where(isAmong).orderBy('url').forUpdate().execute();
  await ctx.db
    .deleteFrom('media')
    .where(isAmong)
    .where(await isUnused(ctx))
    .where(mayGo)
    .execute();
};
