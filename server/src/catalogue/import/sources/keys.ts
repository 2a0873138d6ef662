import type { Feed } from '@student-career/contract/catalogue/sources';

import type { Context } from '../../../platform/context';
import { Refusal } from '../../../platform/refusal';
import { newToken, sha256 } from '../../../platform/secrets';
import { selectSources } from './read';

export const readFeed = async (ctx: Context, orgId: string): Promise<Feed> => {
  const key = await ctx.db
    .selectFrom('feedKeys')
    .select('createdAt')
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  const source = await selectSources(ctx).where('orgId', '=', orgId).executeTakeFirst();
  return { keyCreatedAt: key?.createdAt ?? null, source: source ?? null };
};

/** An organisation has one key, and only its hash is kept. */
export const replaceKey = async (
  ctx: Context,
  userId: string,
  orgId: string,
): Promise<{ key: string; createdAt: string }> => {
  const [key, createdAt] = [`feed_${newToken()}`, ctx.now().toISOString()];
  const row = { orgId, userId, keyHash: sha256(key), createdAt };
  await ctx.db
    .insertInto('feedKeys')
    .values(row)
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet(row))
    .execute();
  return { key, createdAt };
};

export const revokeKey = async (ctx: Context, orgId: string): Promise<void> => {
  await ctx.db.deleteFrom('feedKeys').where('orgId', '=', orgId).execute();
};

/** The owner who made a key, and the organisation that it is for. */
export const holderOf = (
  ctx: Context,
  key = '',
): Promise<{ id: string; email: string | null; orgId: string }> =>
  ctx.db
    .selectFrom('feedKeys')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'email', 'feedKeys.orgId'])
    .where('keyHash', '=', sha256(key))
    .executeTakeFirstOrThrow(
      () =>
        new Refusal('UNAUTHENTICATED', 'That feed key is unknown or revoked. Make a new one in the console.'),
    );
