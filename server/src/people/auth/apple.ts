import { isReservedName } from '@student-career/contract/people/reserved-names';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import type { JWTPayload } from 'jose';

import { perServer } from '../../platform/context';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { sha256 } from '../../platform/secrets';
import { createAccount } from '../accounts/create';
import { updateAccount } from '../accounts/store';
import type { Account } from '../accounts/tables';

export const APPLE_ISSUER = 'https://appleid.apple.com';

export interface AppleIdentity {
  subject: string;
  /** The bundle identifier that the token was issued for. */
  clientId: string;
  /** Only an address that Apple has verified. */
  email: string | null;
  nonceHash: string;
}

const appleKeys = perServer(({ config }) => createRemoteJWKSet(new URL(config.apple.keysUrl)));

const notConfirmed = (): Refusal =>
  new Refusal('SIGN_IN_FAILED', 'Apple did not confirm this sign-in. Try again.');

/** jose throws its base error for a bad answer from the key server, and a subclass for a bad token. */
const isTokenFault = (error: unknown): boolean =>
  error instanceof errors.JOSEError && ![errors.JOSEError.code, errors.JWKSTimeout.code].includes(error.code);

const readClaims = async (ctx: Context, identityToken: string): Promise<JWTPayload> => {
  try {
    const { payload } = await jwtVerify(identityToken, appleKeys(ctx), {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: ctx.config.apple.audiences,
      requiredClaims: ['exp'],
      currentDate: ctx.now(),
    });
    return payload;
  } catch (err) {
    if (isTokenFault(err)) throw notConfirmed();
    ctx.log.error({ err }, "Apple's keys could not be fetched");
    throw new Refusal('UNAVAILABLE', 'Apple cannot be reached. Try again, or sign in by email.');
  }
};

export const verifyAppleToken = async (
  ctx: Context,
  identityToken: string,
  nonce: string,
): Promise<AppleIdentity> => {
  if (ctx.config.apple.audiences.length === 0) {
    throw new Refusal('SIGN_IN_FAILED', 'Apple sign-in is not set up on this server.');
  }
  const {
    sub,
    aud,
    email,
    email_verified: verified,
    nonce: nonceHash,
  } = await readClaims(ctx, identityToken);
  if (!sub || nonceHash !== sha256(nonce)) throw notConfirmed();
  // Apple sends booleans as strings in some tokens.
  const hasVerifiedEmail = typeof email === 'string' && (verified === true || verified === 'true');
  return {
    subject: sub,
    clientId: String(aud),
    email: hasVerifiedEmail ? email.trim().toLowerCase() : null,
    nonceHash,
  };
};

/** The account is found by Apple's id alone. On first sight, a verified address joins the account that has it. */
export const accountForApple = async (
  ctx: Context,
  identity: AppleIdentity,
  givenName = '',
): Promise<Account> => {
  const name = isReservedName(givenName) ? '' : givenName;
  const { subject: appleSubject, email, nonceHash } = identity;
  await ctx.db
    .insertInto('appleNonces')
    .values({ nonceHash, createdAt: ctx.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('nonceHash')
    .executeTakeFirstOrThrow(notConfirmed);

  const accounts = ctx.db.selectFrom('users').selectAll();
  const known = await accounts.where('appleSubject', '=', appleSubject).executeTakeFirst();
  if (known) return known;

  const namesake = email ? await accounts.where('email', '=', email).executeTakeFirst() : undefined;
  if (namesake && !namesake.appleSubject) {
    return updateAccount(ctx, namesake.id, { appleSubject, name: namesake.name || name });
  }
  const created = await createAccount(ctx, { appleSubject, email: namesake ? null : email, name });
  if (!created) throw notConfirmed();
  return created;
};
