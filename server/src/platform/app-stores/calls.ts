import { SignJWT } from 'jose';
import type { JWTPayload } from 'jose';

import type { Context } from '../context';
import type { AppleKey } from './settings';

const TIMEOUT_MS = 5000;
const TOKEN_SECONDS = 300;

export class StoreError extends Error {
  constructor(
    readonly status: number,
    host: string,
  ) {
    super(`${host} answered ${status}`);
  }
}

/** Throws `StoreError` for any answer but success. The error leaves out the path, which can hold a token. */
export const callStore = async (url: string, init: RequestInit): Promise<Response> => {
  const response = await fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (response.ok) return response;
  await response.body?.cancel();
  throw new StoreError(response.status, new URL(url).host);
};

export const shortLivedToken = (ctx: Context, claims: JWTPayload): SignJWT => {
  const iat = Math.floor(ctx.now().getTime() / 1000);
  return new SignJWT({ ...claims, iat, exp: iat + TOKEN_SECONDS });
};

export const signForApple = (
  ctx: Context,
  { issuer, id, key }: AppleKey,
  claims: JWTPayload,
): Promise<string> =>
  shortLivedToken(ctx, { ...claims, iss: issuer })
    .setProtectedHeader({ alg: 'ES256', kid: id, typ: 'JWT' })
    .sign(key);
