import { randomUUID } from 'node:crypto';

import { PREMIUM_GRANT } from '@student-career/contract/applying/economy';
import { getPlan, verifyReceipt } from '@student-career/contract/applying/plan';
import { getMe } from '@student-career/contract/people/accounts';
import { signInWithApple } from '@student-career/contract/people/auth';
import { DELETE_WORD, deleteMe } from '@student-career/contract/people/privacy';
import { DAY_MS } from '@student-career/contract/platform/time';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';

import { useTestServer } from '../../../testing/server';
import type { Tester, TestServer } from '../../../testing/server';
import { readStoreSettings } from '../../platform/app-stores/settings';
import { sha256 } from '../../platform/secrets';
import { APP, startStandIn } from './testing/stand-in';

const stores = await startStandIn(() => server.now);
const server: TestServer = useTestServer(stores.env);
afterEach(() => void (stores.down = false));

type State = 'active' | 'cancelled' | 'grace' | 'refunded';
type Terms = { id: string; userId?: string; state: State; end: number; productId: string; sandbox?: boolean };

const inDays = (days: number) => server.now.getTime() + days * DAY_MS;

const appleTransaction = ({ id, userId, state, end, productId, sandbox }: Terms) => ({
  originalTransactionId: id,
  bundleId: APP,
  productId,
  environment: sandbox ? 'Sandbox' : 'Production',
  expiresDate: state === 'grace' ? inDays(0) : end,
  appAccountToken: userId,
  ...(state === 'refunded' && { revocationDate: inDays(0) }),
});

/** Each makes its store say so from now on, and gives the receipt that the phone would get. */
const SELLERS = {
  'App Store': async (terms: Terms) => {
    const { id, state, end } = terms;
    const transaction = appleTransaction(terms);
    const renewal = { autoRenewStatus: Number(state !== 'cancelled'), gracePeriodExpiresDate: end };
    stores.appStore.set(id, {
      status: { active: 1, cancelled: 1, grace: 4, refunded: 5 }[state],
      transaction,
      renewal,
    });
    return `apple:${await stores.signers.apple(transaction)}`;
  },
  'Google Play': async ({ id, userId, state, end, productId, sandbox }: Terms) => {
    const names = { active: 'ACTIVE', cancelled: 'CANCELED', grace: 'IN_GRACE_PERIOD', refunded: 'EXPIRED' };
    stores.play.set(id, {
      subscriptionState: `SUBSCRIPTION_STATE_${names[state]}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [{ productId, expiryTime: new Date(end).toISOString() }],
      ...(userId && { externalAccountIdentifiers: { obfuscatedExternalAccountId: userId } }),
      ...(sandbox && { testPurchase: {} }),
    });
    return `google:${id}`;
  },
};

const newBuyer = async () => {
  const buyer = await server.signUp({ coins: 0 });
  const terms: Terms = {
    id: randomUUID(),
    userId: buyer.id,
    state: 'active',
    end: inDays(30),
    productId: 'premium',
  };
  return { buyer, terms };
};
const redeem = (buyer: Tester, receipt: string) => buyer.call(verifyReceipt, { body: { receipt } });
const refused = (call: Promise<unknown>, code = 'INVALID_RECEIPT') =>
  expect(call).rejects.toMatchObject({ code });

/** The buyer's plan, status and months of coins, once the days have passed and the store has been asked. */
const afterDays = async (days: number, buyer: Tester) => {
  server.advance(days * DAY_MS);
  await server.runJob('follow-purchases');
  const { plan, coins } = await buyer.call(getMe);
  return [plan, (await buyer.call(getPlan)).subscription?.status, coins / PREMIUM_GRANT];
};

describe.each(Object.entries(SELLERS))('%s', (_store, sell) => {
  test('a period pays once, through repeats, a renewal, a grace period and a cancellation', async () => {
    const { buyer, terms } = await newBuyer();
    const receipt = await sell(terms);
    await Promise.all([1, 2, 3].map(() => redeem(buyer, receipt)));
    await redeem(buyer, await sell({ ...terms, id: randomUUID() }));
    expect(await afterDays(1, buyer)).toEqual(['premium', 'active', 1]);
    await sell({ ...terms, end: inDays(59) });
    expect(await afterDays(29, buyer)).toEqual(['premium', 'active', 2]);
    await sell({ ...terms, state: 'grace', end: inDays(58) });
    expect(await afterDays(31, buyer)).toEqual(['premium', 'past_due', 2]);
    await sell({ ...terms, state: 'cancelled', end: inDays(29) });
    expect(await afterDays(1, buyer)).toEqual(['premium', 'canceled', 3]);
    expect(await afterDays(29, buyer)).toEqual(['free', 'canceled', 3]);
  });

  test('a refund ends Premium, and the old receipt does not bring it back', async () => {
    const { buyer, terms } = await newBuyer();
    const receipt = await sell(terms);
    await redeem(buyer, receipt);
    await sell({ ...terms, state: 'refunded' });
    expect(await afterDays(1, buyer)).toEqual(['free', 'canceled', 1]);
    expect(await redeem(buyer, receipt)).toMatchObject({ plan: 'free', coins: PREMIUM_GRANT });
  });

  test("another account's purchase, nobody's, another product and a sandbox purchase are refused", async () => {
    const { buyer, terms } = await newBuyer();
    for (const wrong of [
      { userId: randomUUID() },
      { userId: undefined },
      { productId: 'other' },
      { sandbox: true },
    ]) {
      await refused(redeem(buyer, await sell({ ...terms, ...wrong })));
    }
    expect(await afterDays(0, buyer)).toEqual(['free', undefined, 0]);
  });

  test('a sandbox purchase counts where the operator allows it', async () => {
    const { buyer, terms } = await newBuyer();
    const settings = server.ctx.config.stores;
    settings.sandbox = true;
    onTestFinished(() => void (settings.sandbox = false));
    expect(await redeem(buyer, await sell({ ...terms, sandbox: true }))).toMatchObject({ plan: 'premium' });
  });

  test('a store that is down takes nothing away, and is asked again', async () => {
    const { buyer, terms } = await newBuyer();
    const receipt = await sell(terms);
    await redeem(buyer, receipt);
    await sell({ ...terms, end: inDays(60) });
    stores.down = true;
    await refused(redeem(buyer, receipt), 'UNAVAILABLE');
    expect(await afterDays(29, buyer)).toEqual(['premium', 'active', 1]);
    stores.down = false;
    expect(await afterDays(1, buyer)).toEqual(['premium', 'active', 2]);
  });
});

test('a transaction counts only when Apple signed it, unaltered, for this app', async () => {
  const { buyer, terms } = await newBuyer();
  const genuine = await SELLERS['App Store'](terms);
  const transaction = appleTransaction(terms);
  const { apple, impostors } = stores.signers;
  const forged = await Promise.all([
    ...impostors.map((sign) => sign(transaction)),
    apple({ ...transaction, bundleId: 'org.example.other' }),
    apple({ ...transaction, signedDate: 0 }),
    apple({ ...transaction, price: 1 }).then((jws) => jws.replace(/[^.]+$/, genuine.split('.')[2]!)),
    'a.b.c',
  ]);
  for (const jws of forged) await refused(redeem(buyer, `apple:${jws}`));
  expect(await redeem(buyer, genuine)).toMatchObject({ plan: 'premium' });
});

test('a Play purchase is acknowledged, and an unknown token is refused', async () => {
  const { buyer, terms } = await newBuyer();
  await redeem(buyer, await SELLERS['Google Play'](terms));
  expect(stores.play.get(terms.id)).toMatchObject({
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  });
  for (const token of ['unknown', '..', `${terms.id}?x`]) await refused(redeem(buyer, `google:${token}`));
});

test('a Play subscription that resumes after a pause of three months gives Premium again', async () => {
  const { buyer, terms } = await newBuyer();
  await redeem(buyer, await SELLERS['Google Play'](terms));
  stores.play.get(terms.id).subscriptionState = 'SUBSCRIPTION_STATE_PAUSED';
  expect(await afterDays(30 + 91, buyer)).toContain('free');
  await SELLERS['Google Play']({ ...terms, end: inDays(31) });
  expect(await afterDays(1, buyer)).toContain('premium');
});

test('deleting an account revokes its Apple sign-in, once Apple can be reached', async () => {
  const signIn = async (sub: string, authorizationCode: string) => {
    const nonce = randomUUID();
    const identityToken = await stores.identityToken({ sub, nonce: sha256(nonce) });
    const body = { identityToken, nonce, authorizationCode };
    return server.as((await server.nobody.call(signInWithApple, { body })).token);
  };
  await signIn('stays', 'stays');
  for (const leaver of [await signIn('leaves', 'leaves'), await signIn('borrows', 'elsewhere')]) {
    await leaver.call(deleteMe, { body: { confirm: DELETE_WORD } });
  }
  for (const down of [true, false, false]) {
    stores.down = down;
    await server.runJob('revoke-apple-grants');
  }
  expect(stores.revoked).toEqual(['refresh-leaves']);
});

test('settings turn no service on by default, and name what is missing', () => {
  expect(readStoreSettings({})).toEqual({ sandbox: false });
  expect(() => readStoreSettings({ ...stores.env, APP_STORE_KEY_ID: '' })).toThrow('APP_STORE_KEY_ID');
  expect(() => readStoreSettings({ ...stores.env, PLAY_KEY_FILE: stores.env.APPLE_KEY_FILE })).toThrow(
    'PLAY_KEY_FILE',
  );
  // Every address of this file's server is the stand-in's.
  expect(new Set(JSON.stringify(server.ctx.config.stores).match(/https?:\/\/[^/"]+/g))).toEqual(
    new Set([stores.url]),
  );
});
