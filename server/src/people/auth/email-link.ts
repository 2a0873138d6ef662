import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_MINUTES } from '@student-career/contract/people/auth';
import { DAY_MS, MINUTE_MS } from '@student-career/contract/platform/time';

import { inTransaction, lockName } from '../../platform/context';
import type { Context } from '../../platform/context';
import { shifted } from '../../platform/local-time';
import { appLink } from '../../platform/mailer';
import type { Mail } from '../../platform/mailer';
import { Refusal } from '../../platform/refusal';
import { newToken, sha256 } from '../../platform/secrets';

export const MAX_WAITING_LINKS = 5;
export const MAX_TRIES_PER_CODE = 5;
/** Past this, asking for more mails gives a guesser no more tries. Links still work. */
const MAX_WRONG_CODES_PER_DAY = 15;

const oldestValid = (ctx: Context): string => shifted(ctx.now(), -SIGN_IN_MINUTES * MINUTE_MS);

const hashCode = (email: string, code: string): string => sha256(`${email} ${code}`);

/** The last day's links for an address, newest first. Requests for one address take turns from here on. */
const lockRecentLinks = async (ctx: Context, email: string) => {
  await lockName(ctx, email);
  return ctx.db
    .selectFrom('signInLinks')
    .select(['tokenHash', 'codeHash', 'wrongTries'])
    .select((eb) => eb.and([eb.not('spent'), eb('createdAt', '>', oldestValid(ctx))]).as('waiting'))
    .where('email', '=', email)
    .where('createdAt', '>', shifted(ctx.now(), -DAY_MS))
    .orderBy('seq', 'desc')
    .execute();
};

const signInMail = (ctx: Context, to: string, token: string, code: string): Mail => ({
  to,
  subject: 'Sign in to Student Career',
  text: [
    'Open this link to sign in:',
    appLink(ctx.config, `/sign-in?token=${token}`),
    `On another device, enter this code: ${code}`,
    `Either works once, for ${SIGN_IN_MINUTES} minutes. If you did not ask for this, you can ignore it.`,
  ].join('\n\n'),
});

/** Mails a link and a code, and returns the link's token. */
export const sendSignInLink = async (root: Context, email: string): Promise<string> => {
  const token = newToken();
  const tokenHash = sha256(token);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

  await inTransaction(root, async (ctx) => {
    const recent = await lockRecentLinks(ctx, email);
    if (recent.filter((link) => link.waiting).length >= MAX_WAITING_LINKS) {
      throw new Refusal(
        'RATE_LIMITED',
        `Use the last email we sent, or ask again in ${SIGN_IN_MINUTES} minutes.`,
      );
    }
    const link = { tokenHash, codeHash: hashCode(email, code), email, createdAt: ctx.now() };
    await ctx.db.insertInto('signInLinks').values(link).execute();
  });

  await root.mailer(signInMail(root, email, token, code)).catch(async (err: unknown) => {
    root.log.error({ err }, 'A sign-in mail could not be sent');
    await root.db.deleteFrom('signInLinks').where('tokenHash', '=', tokenHash).execute();
    throw new Refusal('UNAVAILABLE', 'We could not send the email. Please try again in a moment.');
  });
  return token;
};

const spend = (ctx: Context, tokenHash: string) =>
  ctx.db
    .updateTable('signInLinks')
    .set({ spent: true })
    .where('tokenHash', '=', tokenHash)
    .where('spent', '=', false)
    .where('createdAt', '>', oldestValid(ctx))
    .returning('email')
    .executeTakeFirst();

/** Returns the address that the link was sent to. */
export const spendLink = async (ctx: Context, token: string): Promise<string> => {
  const link = await spend(ctx, sha256(token));
  if (!link)
    throw new Refusal('SIGN_IN_FAILED', 'This link has expired or was already used. Ask for a new one.');
  return link.email;
};

/** Only the newest mail's code counts. The refusal is thrown after the commit, so that a wrong try stays counted. */
export const spendCode = async (root: Context, email: string, code: string): Promise<string> => {
  const problem = await inTransaction(root, async (ctx) => {
    const recent = await lockRecentLinks(ctx, email);
    const [newest] = recent;
    if (recent.reduce((sum, link) => sum + link.wrongTries, 0) >= MAX_WRONG_CODES_PER_DAY) {
      return 'Too many wrong codes today. Open the link in the email instead.';
    }
    if (!newest?.waiting || newest.wrongTries >= MAX_TRIES_PER_CODE)
      return 'This code has expired. Ask for a new one.';
    if (newest.codeHash === hashCode(email, code) && (await spend(ctx, newest.tokenHash))) return undefined;

    await ctx.db
      .updateTable('signInLinks')
      .set({ wrongTries: newest.wrongTries + 1 })
      .where('tokenHash', '=', newest.tokenHash)
      .execute();
    return 'That code is not right. Check the newest email.';
  });
  if (problem) throw new Refusal('SIGN_IN_FAILED', problem);
  return email;
};
