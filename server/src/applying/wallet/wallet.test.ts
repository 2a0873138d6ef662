import { randomUUID } from 'node:crypto';

import {
  answerApplications,
  boostApplication,
  buyExtraSlot,
  createApplication,
  getApplication,
  getApplyContext,
  listApplications,
  withdrawApplication,
} from '@student-career/contract/applying/applications';
import { cancelSubscription, getPlan, verifyReceipt } from '@student-career/contract/applying/plan';
import { getWallet } from '@student-career/contract/applying/wallet';
import { closeListing } from '@student-career/contract/catalogue/listings';
import { getManagedListing } from '@student-career/contract/console/listings';
import { getMe } from '@student-career/contract/people/accounts';
import { DAY_MS } from '@student-career/contract/platform/time';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { Refused } from '../../../testing/client';
import { play } from '../../../testing/learning';
import { signUpEmployer } from '../../../testing/listings';
import type { Employer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';
import { findUnbalancedAccounts } from '../../people/accounts/ledger';
import { plan } from '../plan/feature';
import { isTestReceipt } from '../plan/receipts';

const CROWD = 50;

const server = useTestServer();
let employer: Employer;
let jobs: string[];

beforeAll(async () => {
  employer = await signUpEmployer(server);
  jobs = await Promise.all(Array.from({ length: CROWD }, () => employer.post({ deadline: '2040-01-01' })));
});

const apply = (student: Tester, opportunityId: string) =>
  student.call(createApplication, { body: { opportunityId } });
const boost = (student: Tester, id: string) => student.call(boostApplication, { params: { id } });
const withdraw = (student: Tester, id: string) => student.call(withdrawApplication, { params: { id } });
const review = (id: string) => employer.call(answerApplications, { body: { ids: [id], status: 'reviewed' } });
const close = (id: string) => employer.call(closeListing, { params: { id } });
const newReceipt = () => `test:${randomUUID()}`;
const buy = (student: Tester, receipt = newReceipt()) => student.call(verifyReceipt, { body: { receipt } });
const coinsOf = async (student: Tester) => (await student.call(getMe)).coins;

/** Gives null for a refusal. A failure of the server still fails the test. */
const orRefused = <T>(call: Promise<T>) =>
  call.catch((error) => (error instanceof Refused && error.status < 500 ? null : Promise.reject(error)));

/** How many of 50 simultaneous calls were accepted. */
const atOnce = async (call: (index: number) => Promise<unknown>) => {
  const answers = await Promise.all(Array.from({ length: CROWD }, (_, index) => orRefused(call(index))));
  return answers.filter((answer) => answer !== null).length;
};

describe('redeeming', () => {
  test('a late boost costs 10, once, and is refunded with its application', async () => {
    const student = await server.signUp({ coins: 30 });
    const { id } = await apply(student, jobs[0]);
    expect(await boost(student, id)).toMatchObject({ boosted: true, coinCost: 15 });
    await expect(boost(student, id)).rejects.toMatchObject({ code: 'CONFLICT' });
    expect(await coinsOf(student)).toBe(15);
    await withdraw(student, id);
    expect(await coinsOf(student)).toBe(30);
  });

  test('only your own waiting application to an open listing is offered and boosted', async () => {
    const [student, stranger] = await Promise.all([server.signUp({ coins: 25 }), server.signUp()]);
    const closing = await employer.post();
    const sent = await Promise.all([...jobs.slice(0, 3), closing].map((job) => apply(student, job)));
    const [waiting, reviewed, withdrawn, closed] = sent.map((application) => application.id);
    await expect(boost(student, waiting)).rejects.toMatchObject({ code: 'INSUFFICIENT_COINS' });
    await Promise.all([review(reviewed), withdraw(student, withdrawn), close(closing)]);

    expect((await student.call(listApplications, { query: { boostable: true } })).items).toMatchObject([
      { id: waiting },
    ]);
    await expect(boost(student, reviewed)).rejects.toMatchObject({ code: 'CONFLICT' });
    await expect(boost(student, withdrawn)).rejects.toMatchObject({ code: 'CONFLICT' });
    await expect(boost(student, closed)).rejects.toMatchObject({ code: 'NOT_OPEN' });
    await expect(boost(stranger, waiting)).rejects.toMatchObject({ status: 404 });
    await expect(stranger.call(getApplication, { params: { id: waiting } })).rejects.toMatchObject({
      status: 404,
    });
    expect(await coinsOf(student)).toBe(15);
  });

  test('an extra slot costs 20, allows an 11th application and ends with the day', async () => {
    const student = await server.signUp({ coins: 100 });
    expect(await student.call(buyExtraSlot)).toEqual({ used: 0, limit: 11, left: 11 });
    expect(await atOnce((index) => apply(student, jobs[index]))).toBe(11);
    await student.call(buyExtraSlot);
    await expect(student.call(buyExtraSlot)).rejects.toMatchObject({ code: 'INSUFFICIENT_COINS' });
    server.advance(DAY_MS);
    expect(await student.call(getApplyContext)).toMatchObject({
      coins: 5,
      allowance: { limit: 10, left: 10 },
    });
  });
});

describe('the plan', () => {
  test('a test purchase gives premium, and 50 coins once', async () => {
    const student = await server.signUp();
    const receipt = newReceipt();
    const first = await buy(student, receipt);
    expect(first).toMatchObject({ plan: 'premium', coins: 65 });
    server.advance(DAY_MS);
    expect([await buy(student, receipt), await buy(student)]).toEqual([first, first]);
    expect((await student.call(getWallet)).items[0]).toMatchObject({ reason: 'premium_grant', amount: 50 });
    await expect(student.call(buyExtraSlot)).rejects.toMatchObject({ code: 'CONFLICT' });
  });

  test('premium ends by itself, an old receipt does not revive it, and a renewal grants again', async () => {
    const student = await server.signUp();
    const receipt = newReceipt();
    server.now = new Date((await buy(student, receipt)).premiumUntil);
    expect((await student.call(getPlan)).subscription.status).toBe('past_due');
    expect(await buy(student, receipt)).toMatchObject({ plan: 'free', coins: 65 });
    expect(await buy(student)).toMatchObject({ plan: 'premium', coins: 115 });
  });

  test('cancelling keeps the paid period, and resuming within it grants nothing', async () => {
    const student = await server.signUp();
    const { premiumUntil } = await buy(student);
    await student.call(cancelSubscription);
    expect((await student.call(getPlan)).subscription).toEqual({
      status: 'canceled',
      currentPeriodEnd: premiumUntil,
    });
    expect((await student.call(getMe)).plan).toBe('premium');
    expect(await buy(student)).toMatchObject({ premiumUntil, coins: 65 });
    expect((await student.call(getPlan)).subscription.status).toBe('active');
  });

  test('a receipt belongs to one account, even after that account is gone', async () => {
    const [buyer, other] = await Promise.all([server.signUp(), server.signUp()]);
    const receipt = newReceipt();
    await buy(buyer, receipt);
    await expect(buy(other, receipt)).rejects.toMatchObject({ code: 'INVALID_RECEIPT' });

    await plan.forgetAccount(server.ctx, buyer.id);
    expect((await buyer.call(getPlan)).subscription.status).toBe('canceled');
    await server.ctx.db.deleteFrom('users').where('id', '=', buyer.id).execute();
    await expect(buy(other, receipt)).rejects.toMatchObject({ code: 'INVALID_RECEIPT' });
  });

  test('nothing but a test receipt is taken, and production refuses that too', async () => {
    const student = await server.signUp();
    const refusal = { code: 'INVALID_RECEIPT' };
    for (const receipt of ['test:', 'a-store-receipt'])
      await expect(buy(student, receipt)).rejects.toMatchObject(refusal);
    const production = { ...server.ctx, config: { ...server.ctx.config, mode: 'production' as const } };
    expect(isTestReceipt(production, newReceipt())).toBe(false);
  });
});

describe('50 at once', () => {
  test('applications never overspend, pass the limit or repeat', async () => {
    const [poor, rich, eager] = await Promise.all([17, 500, 500].map((coins) => server.signUp({ coins })));
    expect(await atOnce((index) => apply(poor, jobs[index]))).toBe(3);
    expect(await atOnce((index) => apply(rich, jobs[index]))).toBe(10);
    expect(await atOnce(() => apply(eager, jobs[0]))).toBe(1);
    expect(await Promise.all([poor, rich, eager].map(coinsOf))).toEqual([2, 450, 495]);
  });

  test('withdrawals that race boosts refund exactly what was paid', async () => {
    const student = await server.signUp({ coins: 100 });
    const { id } = await apply(student, jobs[0]);
    await atOnce((index) => (index % 2 ? withdraw : boost)(student, id));
    const { coins, items } = await student.call(getWallet);
    expect([coins, items.filter((entry) => entry.reason === 'refund').length]).toEqual([100, 1]);
  });

  test.each([
    ['a quiz', () => 'scams-quiz', { coins: 35, xp: 50 }],
    ['the daily challenge', () => `daily-${server.now.toISOString().slice(0, 10)}`, { coins: 25, xp: 25 }],
  ])('attempts at %s pay once', async (_name, slug, paid) => {
    const student = await server.signUp();
    expect(await atOnce(() => play(server, student, slug()))).toBe(CROWD);
    expect(await student.call(getMe)).toMatchObject(paid);
  });

  test('receipts grant once, whether they are new or sent by rivals', async () => {
    const [student, ...rivals] = await Promise.all([1, 2, 3].map(() => server.signUp()));
    expect(await atOnce(() => buy(student))).toBe(CROWD);
    expect(await coinsOf(student)).toBe(65);

    const receipt = newReceipt();
    expect(await atOnce((index) => buy(rivals[index % 2], receipt))).toBe(CROWD / 2);
    expect((await Promise.all(rivals.map(coinsOf))).sort()).toEqual([15, 65]);
  });
});

test('after any run of actions a balance equals its ledger and has never been below zero, and the console counts right', async () => {
  const kinds = ['apply', 'apply', 'boost', 'withdraw', 'review', 'close', 'slot', 'quiz', 'buy', 'wait'];
  const steps = fc.array(fc.tuple(fc.constantFrom(...kinds), fc.nat(2)), { minLength: 15, maxLength: 25 });

  const holds = fc.asyncProperty(fc.nat(30), steps, async (startingCoins, run) => {
    const student = await server.signUp({ coins: startingCoins });
    const listings = await Promise.all([0, 1, 2].map(() => employer.post({ deadline: '2040-01-01' })));
    const sent: string[] = [];
    const application = (pick: number) => sent.at(-1 - pick) ?? sent[0] ?? randomUUID();
    const actions: Record<string, (pick: number) => Promise<unknown>> = {
      apply: async (pick) => sent.push((await apply(student, listings[pick])).id),
      boost: (pick) => boost(student, application(pick)),
      withdraw: (pick) => withdraw(student, application(pick)),
      review: (pick) => review(application(pick)),
      close: (pick) => close(listings[pick]),
      slot: () => student.call(buyExtraSlot),
      quiz: (pick) => play(server, student, ['cv-quiz', 'cv-module', 'cases-quiz'][pick], 3),
      buy: () => buy(student),
      wait: async (pick) => server.advance(pick * DAY_MS),
    };
    for (const [kind, pick] of run) await orRefused(actions[kind](pick));

    const { coins, items } = await student.call(getWallet, { query: { limit: 100 } });
    let balance = 0;
    for (const { amount } of items.toReversed()) expect((balance += amount)).toBeGreaterThanOrEqual(0);
    expect(coins).toBe(balance);
    for (const { id, coinCost, refunded } of (await student.call(listApplications)).items) {
      const net = items.filter((entry) => entry.refId === id).reduce((sum, entry) => sum + entry.amount, 0);
      expect(net).toBe(refunded ? 0 : -coinCost);
    }

    const { items: applications } = await student.call(listApplications, { query: { limit: 100 } });
    for (const id of listings) {
      const live = applications.filter((own) => own.opportunityId === id && own.status !== 'withdrawn');
      expect(await employer.call(getManagedListing, { params: { id } })).toMatchObject({
        applicants: live.length,
        unreviewed: live.filter((own) => own.status === 'submitted' && !own.refunded).length,
      });
    }
  });
  await fc.assert(holds, { numRuns: 12 });
  expect(await findUnbalancedAccounts(server.ctx)).toEqual([]);
});
