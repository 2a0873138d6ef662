import { createApplication } from '@student-career/contract/applying/applications';
import { createAttempt, getActivity, listActivities } from '@student-career/contract/applying/learning';
import { getWallet } from '@student-career/contract/applying/wallet';
import { getHome } from '@student-career/contract/discovery/home';
import { getMe, updateMe } from '@student-career/contract/people/accounts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@student-career/contract/platform/time';
import { describe, expect, test } from 'vitest';

import { play } from '../../../testing/learning';
import { signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';

const server = useTestServer();

const current = async (student: Tester, period: string) =>
  (await student.call(listActivities)).items.find((activity) => activity.period === period);
/** Plays whichever challenge is on offer, and gives the coins that it paid. */
const playChallenge = async (student: Tester, period = 'daily') =>
  (await play(server, student, (await current(student, period)).id)).coinsAwarded;
const moveTo = (student: Tester, timeZone: string) => student.call(updateMe, { body: { timeZone } });

describe('activities', () => {
  test('4 of 5 right in a 20-coin quiz pays 16, and a retake pays 0', async () => {
    const student = await server.signUp();
    expect(await play(server, student, 'cv-quiz', 4)).toMatchObject({
      score: 80,
      coinsAwarded: 16,
      xpAwarded: 40,
    });
    expect(await play(server, student, 'cv-quiz')).toMatchObject({
      score: 100,
      coinsAwarded: 0,
      xpAwarded: 0,
    });
    expect(await student.call(getWallet)).toMatchObject({
      coins: 31,
      items: [{ amount: 16, reason: 'activity', label: 'CV check-up' }, { amount: 15 }],
    });
    const { completed } = await student.call(getActivity, { params: { slug: 'cv-quiz' } });
    expect(completed).toEqual({ score: 80, coinsAwarded: 16 });
  });

  test('an advanced activity is locked on the free plan, and again once premium ends', async () => {
    const premiumUntil = new Date(server.now.getTime() + HOUR_MS);
    const [free, premium] = await Promise.all([server.signUp(), server.signUp({ premiumUntil })]);
    const locked = (await free.call(listActivities)).items.filter((activity) => activity.locked);
    expect(new Set(locked.map((activity) => activity.tier))).toEqual(new Set(['advanced']));

    const slug = locked[0].id;
    const refusal = { code: 'PREMIUM_REQUIRED' };
    await expect(free.call(getActivity, { params: { slug } })).rejects.toMatchObject(refusal);
    await expect(play(server, free, slug)).rejects.toMatchObject(refusal);
    expect((await play(server, premium, slug)).coinsAwarded).toBe(20);
    server.advance(HOUR_MS);
    await expect(play(server, premium, slug)).rejects.toMatchObject(refusal);
  });

  test('right answers and explanations come only with the attempt', async () => {
    const student = await server.signUp();
    const { questions, reading } = await student.call(getActivity, { params: { slug: 'offers-module' } });
    expect(reading).toContain('## Find these terms');
    expect(Object.keys(questions[0])).toEqual(['text', 'options']);

    const { review, coinsAwarded } = await play(server, student, 'offers-module', 0);
    expect(questions[0].options[review[0].correctIndex]).toBe('Pay before tax and other deductions');
    expect(review[0].explanation).toContain('net pay');
    expect([coinsAwarded, (await play(server, student, 'offers-module')).coinsAwarded]).toEqual([0, 0]);
  });

  test('a questionnaire pays in full whatever is chosen, and XP raises the level', async () => {
    const student = await server.signUp({ xp: 70 });
    const attempt = await play(server, student, 'readiness-questionnaire', 0);
    expect(attempt).toMatchObject({ coinsAwarded: 10, xpAwarded: 30, newLevel: 2 });
    expect(attempt.review[0]).toEqual({
      correctIndex: null,
      explanation: expect.stringContaining('Take one listing'),
    });
    expect(await student.call(getMe)).toMatchObject({ xp: 100, level: 2, coins: 25 });
  });

  test('malformed answers are refused and do not use up the paid attempt', async () => {
    const student = await server.signUp();
    for (const answers of [
      [],
      [0, 0, 0, 0],
      [0, 0, 0, 0, 0, 0],
      [0, 0, 0, 0, 4],
      [0, 0, 0, 0, -1],
      [0, 0, 0, 0, 0.5],
    ]) {
      const attempt = student.call(createAttempt, { params: { slug: 'cv-quiz' }, body: { answers } });
      await expect(attempt).rejects.toMatchObject({ code: 'INVALID_INPUT' });
    }
    await expect(student.call(getActivity, { params: { slug: 'nothing' } })).rejects.toMatchObject({
      status: 404,
    });
    expect((await play(server, student, 'cv-quiz')).coinsAwarded).toBe(20);
  });
});

describe('challenges', () => {
  test('the daily one pays once, and the next begins at local midnight', async () => {
    server.now = new Date('2027-02-01T22:59:00Z');
    const student = await server.signUp({ timeZone: 'Europe/Berlin' });
    expect([await playChallenge(student), await playChallenge(student)]).toEqual([10, 0]);
    await expect(play(server, student, 'daily-2027-02-02')).rejects.toMatchObject({ code: 'NOT_OPEN' });

    server.advance(MINUTE_MS);
    expect(await current(student, 'daily')).toMatchObject({ id: 'daily-2027-02-02', completed: null });
    expect(await playChallenge(student)).toBe(10);
  });

  test('one handed in just after midnight counts for its own day', async () => {
    server.now = new Date('2027-02-03T00:05:00Z');
    const [prompt, late] = await Promise.all([server.signUp(), server.signUp()]);
    expect((await play(server, prompt, 'daily-2027-02-02')).coinsAwarded).toBe(10);
    expect((await play(server, prompt, 'daily-2027-02-02')).coinsAwarded).toBe(0);
    expect(await playChallenge(prompt)).toBe(10);
    server.advance(15 * MINUTE_MS);
    await expect(play(server, late, 'daily-2027-02-02')).rejects.toMatchObject({ code: 'NOT_OPEN' });
  });

  test('a change of time zone pays no second challenge, going east or west', async () => {
    server.now = new Date('2027-02-28T12:00:00Z');
    const student = await server.signUp({ timeZone: 'Europe/Berlin' });
    const playBoth = async () => [await playChallenge(student), await playChallenge(student, 'monthly')];
    expect(await playBoth()).toEqual([10, 40]);

    await moveTo(student, 'Pacific/Kiritimati');
    expect(await playBoth()).toEqual([0, 0]);
    await expect(play(server, student, 'daily-2027-03-01')).rejects.toMatchObject({ code: 'NOT_OPEN' });

    server.now = new Date('2027-02-28T23:30:00Z');
    await moveTo(student, 'America/Los_Angeles');
    expect(await playBoth()).toEqual([0, 0]);
    await moveTo(student, 'Europe/Berlin');
    expect(await playBoth()).toEqual([10, 40]);
  });

  test.each(['2027-03-27', '2027-10-30'])(
    'each day pays once around the change of clocks after %s',
    async (eve) => {
      server.now = new Date(`${eve}T04:30:00Z`);
      const student = await server.signUp({ timeZone: 'Europe/Berlin' });
      const paid: number[] = [];
      for (let turn = 0; turn < 6; turn++, server.advance(DAY_MS / 2))
        paid.push(await playChallenge(student));
      expect(paid).toEqual([10, 0, 10, 0, 10, 0]);
    },
  );
});

test('Home gives the daily count, coins, challenges, new matches and scholarships in one answer', async () => {
  const [employer, student] = await Promise.all([signUpEmployer(server), server.signUp()]);
  expect(await student.call(getHome)).toMatchObject({ matches: [], scholarships: [] });

  const job = await employer.post();
  const merit = await employer.post({ kind: 'scholarship', basis: 'merit' });
  await employer.post({ kind: 'scholarship', basis: 'need' });
  await student.call(createApplication, { body: { opportunityId: await employer.post() } });
  await playChallenge(student);
  expect(await student.call(getHome)).toMatchObject({
    allowance: { left: 9, limit: 10 },
    coins: 20,
    xp: 25,
    challenges: [{ completed: { score: 100 } }, { period: 'monthly', completed: null }],
    matches: [{ id: job }],
    scholarships: [{ id: merit }],
  });
});
