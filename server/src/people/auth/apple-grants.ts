import { text } from '@student-career/contract/platform/fields';
import { decodeJwt } from 'jose';
import { object } from 'yup';

import { callStore, signForApple } from '../../platform/app-stores/calls';
import type { Context } from '../../platform/context';
import { APPLE_ISSUER } from './apple';
import type { AppleIdentity } from './apple';

declare module '../../platform/database/tables' {
  interface Tables {
    /** `userId` is null from the account's deletion until Apple has revoked the grant. */
    appleGrants: { refreshToken: string; clientId: string; userId: string | null };
  }
}

const tokensSchema = object({ refresh_token: text, id_token: text });

/** Null where the server has no key for Sign in with Apple. */
const postToApple = async (
  ctx: Context,
  path: string,
  clientId: string,
  fields: Record<string, string>,
): Promise<Response | null> => {
  const { appleId } = ctx.config.stores;
  if (!appleId) return null;
  const secret = await signForApple(ctx, appleId.signer, { aud: APPLE_ISSUER, sub: clientId });
  const body = new URLSearchParams({ ...fields, client_id: clientId, client_secret: secret });
  return callStore(appleId.url + path, { method: 'POST', body });
};

/** Trades a sign-in's code for the token that revoking will need. The sign-in stands even if this fails. */
export const keepAppleGrant = async (
  ctx: Context,
  userId: string,
  { subject, clientId }: AppleIdentity,
  code: string,
): Promise<void> => {
  try {
    const response = await postToApple(ctx, '/auth/token', clientId, {
      grant_type: 'authorization_code',
      code,
    });
    if (!response) return;
    const tokens = tokensSchema.validateSync(await response.json());
    if (decodeJwt(tokens.id_token).sub !== subject) throw new Error('The code is for another Apple account');
    const grant = { refreshToken: tokens.refresh_token, clientId };
    await ctx.db
      .insertInto('appleGrants')
      .values({ ...grant, userId })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(grant))
      .execute();
  } catch (error) {
    // Only the message: a validation error would carry the tokens into the log.
    ctx.log.warn(
      { reason: (error as Error).message, userId },
      "Apple's authorisation code was not exchanged",
    );
  }
};

export const revokeAppleGrants = async (ctx: Context): Promise<void> => {
  const orphans = await ctx.db.selectFrom('appleGrants').selectAll().where('userId', 'is', null).execute();
  for (const { refreshToken, clientId } of orphans) {
    const fields = { token: refreshToken, token_type_hint: 'refresh_token' };
    const revoked = await postToApple(ctx, '/auth/revoke', clientId, fields).catch((err: unknown) =>
      ctx.log.warn({ err }, 'An Apple sign-in was not revoked'),
    );
    if (revoked) await ctx.db.deleteFrom('appleGrants').where('refreshToken', '=', refreshToken).execute();
  }
};
