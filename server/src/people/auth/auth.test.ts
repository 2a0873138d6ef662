import { getWallet } from '@student-career/contract/applying/wallet';
import { createClaim, listClaims } from '@student-career/contract/console/claims';
import { getMe, updateMe } from '@student-career/contract/people/accounts';
import {
  requestEmailLink,
  signInWithApple,
  signOut,
  verifySignIn,
} from '@student-career/contract/people/auth';
import { MINUTE_MS } from '@student-career/contract/platform/time';
import { generateKeyPair, SignJWT } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';

import { A_PDF, signUpEmployer } from '../../../testing/listings';
import { startMailServer } from '../../../testing/mail';
import { useTestServer } from '../../../testing/server';
import { createMailer } from '../../platform/mailer';
import { newToken, sha256 } from '../../platform/secrets';
import { MAX_TRIES_PER_CODE, MAX_WAITING_LINKS } from './email-link';
import { serveAppleKeys } from './testing/apple-keys';

const appleKey = await serveAppleKeys();
afterAll(appleKey.close);

const server = useTestServer(appleKey.env);

const askForLink = async (email: string) => {
  const { token } = await server.nobody.call(requestEmailLink, { body: { email } });
  return { token, code: /code: (\d{6})/.exec(server.mail.at(-1)!.text)![1] };
};
const verify = (body: object) => server.nobody.call(verifySignIn, { body });
const FAILED = { code: 'SIGN_IN_FAILED' };

describe('email sign-in', () => {
  test('makes one account per address, whatever its case, with 15 coins from the ledger', async () => {
    const first = await verify({ token: (await askForLink('  Ada@Example.org ')).token });
    const again = await verify({ token: (await askForLink('ada@example.org')).token });
    expect(again.user.id).toBe(first.user.id);
    expect(first.user).toMatchObject({
      email: 'ada@example.org',
      coins: 15,
      level: 1,
      profileComplete: false,
    });
    expect((await server.as(first.token).call(getWallet)).items).toMatchObject([
      { amount: 15, reason: 'activity' },
    ]);
  });

  test('a link works once, for 15 minutes, and opening it spends nothing', async () => {
    const { token, code } = await askForLink('once@example.org');
    const link = /http\S+/.exec(server.mail.at(-1)!.text)![0];
    expect(link).toBe(`http://localhost:${server.running.port}/app/sign-in?token=${token}`);
    await server.nobody.fetch(`/app/sign-in?token=${token}`);

    const tries = await Promise.allSettled([verify({ token }), verify({ token })]);
    expect(tries.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
    await expect(verify({ email: 'once@example.org', code })).rejects.toMatchObject(FAILED);

    const late = await askForLink('late@example.org');
    server.advance(15 * MINUTE_MS);
    await expect(verify({ token: late.token })).rejects.toMatchObject(FAILED);
    await expect(verify({ email: 'late@example.org', code: late.code })).rejects.toMatchObject(FAILED);
  });

  test('a code may be typed with a space', async () => {
    const { code } = await askForLink('code@example.org');
    const session = await verify({ email: 'Code@example.org', code: `${code.slice(0, 3)} ${code.slice(3)}` });
    expect(session.user.email).toBe('code@example.org');
  });

  test('guessing ends a code, and then all codes for the day, but not the link', async () => {
    const email = 'guessed@example.org';
    for (let round = 0; round < 3; round++) {
      const { code } = await askForLink(email);
      const wrong = code === '000000' ? '000001' : '000000';
      await Promise.allSettled(
        Array.from({ length: MAX_TRIES_PER_CODE }, () => verify({ email, code: wrong })),
      );
      await expect(verify({ email, code })).rejects.toMatchObject(FAILED);
    }
    const { token, code } = await askForLink(email);
    await expect(verify({ email, code })).rejects.toThrow('Too many wrong codes today');
    expect((await verify({ token })).user.email).toBe(email);
  });

  test('an address cannot be flooded with mail', async () => {
    for (let sent = 0; sent < MAX_WAITING_LINKS; sent++) await askForLink('flood@example.org');
    await expect(askForLink('flood@example.org')).rejects.toMatchObject({ status: 429 });
  });

  test('tokens are stored hashed, and signing out ends only that session', async () => {
    const link = await askForLink('two@example.org');
    const phone = await verify({ token: link.token });
    const laptop = await verify({ token: (await askForLink('two@example.org')).token });
    const { db } = server.ctx;
    const stored = [
      await db.selectFrom('sessions').selectAll().execute(),
      await db.selectFrom('signInLinks').selectAll().execute(),
    ];
    for (const secret of [link.token, phone.token]) expect(JSON.stringify(stored)).not.toContain(secret);

    await server.as(phone.token).call(signOut);
    await expect(server.as(phone.token).call(getMe)).rejects.toMatchObject({
      status: 401,
      code: 'UNAUTHENTICATED',
    });
    expect((await server.as(laptop.token).call(getMe)).email).toBe('two@example.org');
  });

  test('mail goes over SMTP when that is set up, and a dead mail server is reported', async () => {
    const { url, inbox, close } = await startMailServer();
    const { ctx } = server;
    const { mailer } = ctx;
    ctx.mailer = createMailer({ ...ctx.config, smtpUrl: url });
    const ask = () => server.nobody.call(requestEmailLink, { body: { email: 'smtp@example.org' } });

    try {
      await ask();
      expect(inbox).toMatchObject([{ to: 'smtp@example.org' }]);
      const code = /code: (\d{6})/.exec(inbox[0].content)![1];
      expect((await verify({ email: 'smtp@example.org', code })).user.email).toBe('smtp@example.org');

      await close();
      ctx.log.level = 'silent';
      await expect(ask()).rejects.toMatchObject({ code: 'UNAVAILABLE' });
    } finally {
      ctx.mailer = mailer;
      ctx.log.level = 'error';
    }
  });
});

describe('Apple sign-in', () => {
  const appleBody = async (claims: object, { key = appleKey.privateKey, kid = 'current' } = {}) => {
    const nonce = newToken();
    const exp = server.now.getTime() / 1000 + 600;
    const payload = {
      iss: 'https://appleid.apple.com',
      aud: 'org.example.app',
      nonce: sha256(nonce),
      exp,
      ...claims,
    };
    return {
      identityToken: await new SignJWT(payload).setProtectedHeader({ alg: 'RS256', kid }).sign(key),
      nonce,
    };
  };
  const signIn = (body: { identityToken: string; nonce: string; name?: string }) =>
    server.nobody.call(signInWithApple, { body });

  test('knows an account by its subject, and keeps the name that came only the first time', async () => {
    const claims = { sub: 'one', email: 'Relay@example.org', email_verified: 'true' };
    const first = await signIn({ ...(await appleBody(claims)), name: 'Kim Lee' });
    const again = await signIn(await appleBody({ sub: 'one' }));
    expect(again.user).toMatchObject({
      id: first.user.id,
      name: 'Kim Lee',
      email: 'relay@example.org',
      coins: 15,
    });
  });

  test('joins an email account only when Apple has verified the address', async () => {
    const { id, email } = await server.signUp();
    const unverified = await signIn(await appleBody({ sub: 'two', email, email_verified: 'false' }));
    expect(unverified.user.email).toBeNull();
    expect((await signIn(await appleBody({ sub: 'three', email, email_verified: true }))).user.id).toBe(id);
  });

  test.each([
    ['another issuer', { iss: 'https://example.org' }],
    ['another audience', { aud: 'org.example.other' }],
    ['an expired token', { exp: 1 }],
    ['another nonce', { nonce: 'other' }],
    ['no subject', { sub: undefined }],
  ])('refuses %s', async (_name, claims) => {
    await expect(signIn(await appleBody({ sub: 'bad', ...claims }))).rejects.toMatchObject(FAILED);
  });

  test('refuses a forged signature, an unknown key, rubbish and a replay', async () => {
    const { privateKey: key } = await generateKeyPair('RS256');
    const used = await appleBody({ sub: 'four' });
    await signIn(used);
    const forged = await appleBody({ sub: 'four' }, { key });
    const unknown = await appleBody({ sub: 'four' }, { kid: 'retired' });
    for (const body of [forged, unknown, { ...used, identityToken: 'rubbish' }, used]) {
      await expect(signIn(body)).rejects.toMatchObject(FAILED);
    }
  });
});

describe('profile setup', () => {
  test('stores the profile, and nothing that is not part of it', async () => {
    const me = await server.signUp({ name: '', country: null });
    const body = {
      name: ' Ada ',
      country: 'gb',
      gpa: 3.5,
      educationLevel: 'undergrad',
      coins: 999,
      verified: true,
    };
    expect(await me.call(updateMe, { body: body as never })).toMatchObject({
      name: 'Ada',
      country: 'GB',
      gpa: 3.5,
      coins: 15,
      verified: false,
      profileComplete: true,
    });
  });

  test.each([
    { role: 'moderator' },
    { country: 'XX' },
    { gpa: 11 },
    { timeZone: 'Mars/Base' },
    { name: ' ' },
  ])('refuses %o', async (body) => {
    const me = await server.signUp();
    await expect(me.call(updateMe, { body: body as never })).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });

  test('a claim gives no access to an existing organisation, and a private draft for a new one', async () => {
    const { orgId } = await signUpEmployer(server, { name: 'The Café & Co.' });
    const [claimant, moderator] = await Promise.all([
      server.signUp({ role: 'educator' }),
      server.signUp({ role: 'moderator' }),
    ]);
    const { url: evidenceUrl } = await claimant.upload(A_PDF);

    await claimant.call(createClaim, { body: { orgName: 'cafe and co' } });
    expect(await claimant.call(createClaim, { body: { orgName: 'Cafe & Co', evidenceUrl } })).toMatchObject({
      orgId,
    });
    expect(await claimant.call(getMe)).toMatchObject({ orgId: null, verified: false });
    expect((await moderator.fetch(evidenceUrl)).status).toBe(200);
    expect((await (await server.signUp()).fetch(evidenceUrl)).status).toBe(404);

    const fresh = await claimant.call(createClaim, { body: { orgName: 'New College' } });
    expect(await claimant.call(getMe)).toMatchObject({ orgId: fresh.orgId, verified: false });
    expect((await claimant.call(listClaims)).items).toMatchObject([{ status: 'pending' }, { evidenceUrl }]);
  });
});
