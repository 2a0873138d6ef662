import { sql } from 'kysely';

import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { removeDiscardedFiles } from '../../platform/media/store';
import { sha256 } from '../../platform/secrets';

/** Removes an account and all that is personal in it, or nothing. Most of it goes by `on delete cascade`. */
export const deleteAccount = async (root: Context, userId: string): Promise<void> => {
  await inTransaction(root, async (ctx) => {
    for (const feature of ctx.features) await feature.forgetAccount?.(ctx, userId);
    // Answers that are kept for other people's retries can hold this person's name or words.
    await ctx.db
      .deleteFrom('idempotencyKeys')
      .where(sql<boolean>`response is not null and ids_in(response) @> array[${userId}]`)
      .execute();
    await ctx.db.deleteFrom('users').where('id', '=', userId).execute();
    await ctx.db
      .insertInto('deletedAccounts')
      .values({ idHash: sha256(userId) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  // The account is gone whatever happens here, and a job tries the files again.
  await removeDiscardedFiles(root).catch((err: unknown) => root.log.error({ err }, 'Files were not removed'));
};

/** An id that is merely unknown, as after a restore from an older backup, is not among them. */
export const deletedAmong = async (ctx: Context, ids: string[]): Promise<string[]> => {
  const found = await ctx.db
    .selectFrom('deletedAccounts')
    .select('idHash')
    .where(sql<boolean>`id_hash = any(${ids.map(sha256)})`)
    .execute();
  return ids.filter((id) => found.some(({ idHash }) => idHash === sha256(id)));
};
