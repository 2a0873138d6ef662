import {
  getSignInOptions,
  requestEmailLink,
  signInWithApple,
  signOut,
  verifySignIn,
} from '@student-career/contract/people/auth';
import type { BodyOf } from '@student-career/contract/platform/endpoint';
import { DAY_MS } from '@student-career/contract/platform/time';

import { isPrivateLocal } from '../../platform/config';
import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bearerToken } from '../../platform/http/guards';
import { shifted } from '../../platform/local-time';
import { createRateLimit } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import { accountForEmail } from '../accounts/create';
import { listSignInSamples } from '../accounts/samples';
import { accountForApple, verifyAppleToken } from './apple';
import { keepAppleGrant, revokeAppleGrants } from './apple-grants';
import { sendSignInLink, spendCode, spendLink } from './email-link';
import { endSessions, openSession, SESSION_IDLE_LIMIT_MS } from './sessions';

/** Of an account's allowance of requests. A lecture hall fits, and a mail bomb does not get far. */
const SIGN_IN_MAILS_SHARE = 1 / 4;

const provenEmail = (ctx: Context, { token, email, code }: BodyOf<typeof verifySignIn>): Promise<string> => {
  if (token) return spendLink(ctx, token);
  if (email && code) return spendCode(ctx, email, code);
  throw new Refusal('INVALID_INPUT', 'Send a token, or an email address with its code.');
};

const forgetStaleCredentials = async ({ db, now }: Context): Promise<void> => {
  for (const table of ['signInLinks', 'appleNonces'] as const) {
    await db
      .deleteFrom(table)
      .where('createdAt', '<', shifted(now(), -2 * DAY_MS))
      .execute();
  }
  await db.deleteFrom('sessions').where('lastUsedAt', '<', shifted(now(), -SESSION_IDLE_LIMIT_MS)).execute();
};

export const auth: Feature = {
  routes: (api) => {
    const countMail = createRateLimit(api.ctx, {
      name: 'sign-in-mail',
      perMinute: api.ctx.config.requestsPerMinute * SIGN_IN_MAILS_SHARE,
      why: 'Many people on your network are signing in.',
    });

    api.handle(getSignInOptions, async ({ ctx }) => ({
      apple: ctx.config.apple.audiences.length > 0,
      mailPrinted: !ctx.config.smtpUrl,
      sampleAccounts: ctx.config.mode === 'local' ? await listSignInSamples(ctx) : [],
    }));

    api.handle(
      requestEmailLink,
      async ({ ctx, body, request }) => {
        if (isPrivateLocal(ctx.config)) return { token: await sendSignInLink(ctx, body.email) };
        countMail(request.ip);
        await sendSignInLink(ctx, body.email);
        return {};
      },
      { transaction: false },
    );

    api.handle(
      verifySignIn,
      async ({ ctx, body }) => openSession(ctx, await accountForEmail(ctx, await provenEmail(ctx, body))),
      { transaction: false },
    );

    api.handle(
      signInWithApple,
      async ({ ctx: root, body }) => {
        const identity = await verifyAppleToken(root, body.identityToken, body.nonce);
        const session = await inTransaction(root, async (ctx) =>
          openSession(ctx, await accountForApple(ctx, identity, body.name)),
        );
        if (body.authorizationCode)
          await keepAppleGrant(root, session.user.id, identity, body.authorizationCode);
        return session;
      },
      { transaction: false },
    );

    api.handle(signOut, ({ ctx, user, request }) => endSessions(ctx, user.id, bearerToken(request)));
  },
  jobs: [
    { name: 'forget-credentials', cron: '13 3 * * *', run: forgetStaleCredentials },
    { name: 'revoke-apple-grants', cron: '* * * * *', run: revokeAppleGrants },
  ],
  forgetAccount: async (ctx, userId) => {
    await endSessions(ctx, userId);
    const address = ctx.db.selectFrom('users').select('email').where('id', '=', userId);
    await ctx.db.deleteFrom('signInLinks').where('email', '=', address).execute();
  },
};
