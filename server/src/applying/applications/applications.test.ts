import {
  answerApplications,
  buyExtraSlot,
  createApplication,
  getApplyContext,
  listApplications,
  withdrawApplication,
} from '@student-career/contract/applying/applications';
import { getWallet } from '@student-career/contract/applying/wallet';
import { closeListing, getListing, renewListings } from '@student-career/contract/catalogue/listings';
import { listApplicants, listUndecided } from '@student-career/contract/console/applicants';
import { getManagedListing } from '@student-career/contract/console/listings';
import { getMe, updateMe } from '@student-career/contract/people/accounts';
import { listNotifications } from '@student-career/contract/platform/notifications';
import { DAY_MS, HOUR_MS } from '@student-career/contract/platform/time';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { A_PDF, addListing, addOrganisation, signUpEmployer } from '../../../testing/listings';
import type { Employer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';
import { findUnbalancedAccounts } from '../../people/accounts/ledger';
import { nextDayEnd } from '../../platform/counted-day';

const server = useTestServer();
let employer: Employer;
let jobs: string[];

beforeAll(async () => {
  employer = await signUpEmployer(server);
  jobs = await Promise.all(Array.from({ length: 25 }, () => employer.post({ deadline: '2030-01-01' })));
});

const apply = (student: Tester, opportunityId: string, form = {}, headers = {}) =>
  student.call(createApplication, { body: { opportunityId, coverNote: 'Hello', ...form } }, headers);
const withdraw = (student: Tester, id: string) => student.call(withdrawApplication, { params: { id } });
const coinsOf = async (student: Tester) => (await student.call(getMe)).coins;
const applyToMany = (student: Tester, ids: string[]) =>
  Promise.allSettled(ids.map((id) => apply(student, id)));
const accepted = (results: PromiseSettledResult<unknown>[]) =>
  results.filter((r) => r.status === 'fulfilled').length;

describe('applying', () => {
  test('the 11th application of a day is refused and not created', async () => {
    const student = await server.signUp({ coins: 150 });
    await applyToMany(student, jobs.slice(0, 10));
    expect(await coinsOf(student)).toBe(100);

    await expect(apply(student, jobs[10])).rejects.toMatchObject({
      code: 'DAILY_LIMIT',
      message: expect.stringContaining('Daily limit reached'),
    });
    expect((await student.call(listApplications)).items).toHaveLength(10);
    expect(await student.call(getApplyContext)).toMatchObject({
      coins: 100,
      allowance: { used: 10, left: 0 },
    });
  });

  test('a student with 3 coins is 2 coins short', async () => {
    const student = await server.signUp({ coins: 3 });
    await expect(apply(student, jobs[0])).rejects.toMatchObject({
      code: 'INSUFFICIENT_COINS',
      message: expect.stringContaining('2 coins short'),
    });
    expect((await student.call(listApplications)).items).toEqual([]);
  });

  test('withdrawing a boosted application refunds 15 coins, once', async () => {
    const student = await server.signUp();
    const { id } = await apply(student, jobs[0], { boosted: true });
    expect(await coinsOf(student)).toBe(0);

    await Promise.all([withdraw(student, id), withdraw(student, id)]);
    const [application] = (await student.call(listApplications)).items;
    expect(application.timeline.map((step) => step.status)).toEqual(['submitted', 'withdrawn']);
    const wallet = await student.call(getWallet);
    expect(wallet.coins).toBe(15);
    expect(wallet.items.map((entry) => [entry.reason, entry.amount])).toEqual([
      ['refund', 15],
      ['boost', -10],
      ['apply', -5],
      ['activity', 15],
    ]);
  });

  test('a second application needs the first to be withdrawn, which also frees its slot', async () => {
    const student = await server.signUp();
    const first = await apply(student, jobs[0]);
    await expect(apply(student, jobs[0])).rejects.toMatchObject({ code: 'ALREADY_APPLIED' });
    await withdraw(student, first.id);
    expect((await apply(student, jobs[0])).listing.applied).toBe(true);
    expect((await student.call(getApplyContext)).allowance).toEqual({ used: 1, limit: 10, left: 9 });
  });

  test('retries with one idempotency key pay once and get the first answer', async () => {
    const student = await server.signUp();
    const key = { 'idempotency-key': 'one' };
    const answers = await Promise.all(Array.from({ length: 5 }, () => apply(student, jobs[0], {}, key)));
    expect(new Set(answers.map((answer) => answer.id)).size).toBe(1);
    expect(await coinsOf(student)).toBe(10);
    await expect(apply(student, jobs[1], {}, key)).rejects.toMatchObject({ code: 'CONFLICT' });
  });

  test('simultaneous applications never overspend or pass the limit, and premium has none', async () => {
    const poor = await server.signUp({ coins: 17 });
    const rich = await server.signUp({ coins: 500 });
    const premium = await server.signUp({ coins: 500, premiumUntil: '2030-01-01T00:00:00Z' });
    const results = await Promise.all([poor, rich, premium].map((student) => applyToMany(student, jobs)));
    expect(results.map(accepted)).toEqual([3, 10, 25]);
    expect(await findUnbalancedAccounts(server.ctx)).toEqual([]);
  });

  test('a listing with no owner, a draft and your own take no coins', async () => {
    const student = await server.signUp();
    const ownerless = await addListing(server.ctx, await addOrganisation(server.ctx));
    const draft = await employer.post({ status: 'draft' });
    await expect(apply(student, ownerless)).rejects.toMatchObject({ code: 'APPLY_ELSEWHERE' });
    await expect(apply(student, draft)).rejects.toMatchObject({ code: 'NOT_OPEN' });
    await expect(student.call(getListing, { params: { id: draft } })).rejects.toMatchObject({ status: 404 });
    await expect(apply(employer, jobs[0])).rejects.toMatchObject({ code: 'FORBIDDEN' });
    expect(await coinsOf(student)).toBe(15);
  });

  test('a CV is readable by the organisation until withdrawal, and cannot be borrowed', async () => {
    const [student, stranger] = await Promise.all([server.signUp(), server.signUp()]);
    const cv = await student.upload(A_PDF, 'CV.pdf');
    expect((await employer.fetch(cv.url)).status).toBe(404);

    const { id } = await apply(student, jobs[0], { cvUrl: cv.url });
    expect(await (await employer.fetch(cv.url)).text()).toBe(A_PDF);
    expect((await stranger.fetch(cv.url)).status).toBe(404);
    await expect(apply(stranger, jobs[0], { cvUrl: cv.url })).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
    expect((await student.call(getApplyContext)).lastCv).toEqual(cv);

    await withdraw(student, id);
    expect((await employer.fetch(cv.url)).status).toBe(404);
  });
});

describe('answers and closing', () => {
  test('financial need is shown only to those who were told so when they applied', async () => {
    const listingId = await employer.post({ kind: 'scholarship', basis: 'merit' });
    const [early, unaware, late] = await Promise.all([1, 2, 3].map(() => server.signUp({ needFlag: true })));
    await apply(early, listingId);
    await server.ctx.db
      .updateTable('opportunities')
      .set({ basis: 'need' })
      .where('id', '=', listingId)
      .execute();
    await apply(unaware, listingId, { sharesNeed: false });
    expect((await apply(late, listingId)).shared).toContain('need');

    const { items } = await employer.call(listApplicants, { query: { listingId } });
    expect(items.map((applicant) => applicant.needFlag)).toEqual([true, null, null]);
  });

  test('an answer says which applications had been withdrawn, and the undecided leave them out', async () => {
    const listingId = await employer.post();
    const students = await Promise.all([1, 2, 3].map(() => server.signUp()));
    const [gone, accepted, waiting] = await Promise.all(students.map((student) => apply(student, listingId)));
    await withdraw(students[0], gone.id);

    const body = { ids: [gone.id, accepted.id], status: 'accepted' as const };
    expect(await employer.call(answerApplications, { body })).toEqual({ withdrawn: [gone.id] });
    expect(await employer.call(listUndecided, { query: { listingId } })).toEqual({ ids: [waiting.id] });
  });

  test('only the owner sets a status; the student is told in the inbox and by mail, and cannot withdraw', async () => {
    const student = await server.signUp();
    const { id } = await apply(student, jobs[0]);
    const body = { ids: [id], status: 'accepted' as const };
    const rival = await signUpEmployer(server);
    await expect(rival.call(answerApplications, { body })).rejects.toMatchObject({ status: 404 });

    await employer.call(answerApplications, { body });
    await employer.call(answerApplications, { body });
    await server.runJob('deliver-mail');
    await server.runJob('deliver-mail');
    expect((await student.call(listNotifications)).unread).toBe(1);
    expect(server.mail.filter((mail) => mail.to === student.email)).toMatchObject([
      { text: expect.stringContaining('has accepted your application') },
    ]);
    await expect(withdraw(student, id)).rejects.toMatchObject({ code: 'CONFLICT' });
  });

  test('closing refunds the unreviewed, and withdrawing afterwards refunds no more', async () => {
    const id = await employer.post();
    const [waiting, reviewed] = await Promise.all([server.signUp(), server.signUp()]);
    const application = await apply(waiting, id);
    await employer.call(answerApplications, {
      body: { ids: [(await apply(reviewed, id)).id], status: 'reviewed' },
    });
    await expect(waiting.call(closeListing, { params: { id } })).rejects.toMatchObject({ code: 'FORBIDDEN' });

    expect((await employer.call(closeListing, { params: { id } })).status).toBe('closed');
    await withdraw(waiting, application.id);
    expect([await coinsOf(waiting), await coinsOf(reviewed)]).toEqual([15, 10]);
  });

  test('applications that race a closing are all refused or refunded', async () => {
    const id = await employer.post();
    const students = await Promise.all(Array.from({ length: 12 }, () => server.signUp()));
    await Promise.allSettled(
      students.flatMap((student, index) => [
        apply(student, id),
        ...(index === 5 ? [employer.call(closeListing, { params: { id } })] : []),
      ]),
    );
    expect(await Promise.all(students.map(coinsOf))).toEqual(students.map(() => 15));
  });

  test('the last owner changing role closes the listings and refunds', async () => {
    const [owner, student] = await Promise.all([signUpEmployer(server), server.signUp()]);
    await apply(student, await owner.post());
    expect(await owner.call(updateMe, { body: { role: 'student' } })).toMatchObject({
      verified: false,
      orgId: null,
    });
    expect(await coinsOf(student)).toBe(15);
  });
});

describe('time', () => {
  test('a deadline lasts to the end of its day where it was posted, then refunds after 30 days', async () => {
    const id = await employer.post({ deadline: '2027-01-19', timeZone: 'America/Los_Angeles' });
    const [early, late] = await Promise.all([server.signUp(), server.signUp()]);

    server.now = new Date('2027-01-20T03:00:00Z');
    await apply(early, id);
    server.now = new Date('2027-01-20T08:00:00Z');
    await expect(apply(late, id)).rejects.toMatchObject({ code: 'NOT_OPEN' });
    expect(await coinsOf(late)).toBe(15);
    expect(await late.call(getListing, { params: { id } })).toMatchObject({
      status: 'closed',
      deadline: '2027-01-19',
    });

    expect((await employer.call(getManagedListing, { params: { id } })).awaitsClosing).toBe(true);
    const refundDue = async () => (await early.call(listApplications)).items[0].refundDueAt;
    expect(await refundDue()).toBe('2027-02-19T08:00:00.000Z');

    server.advance(29 * DAY_MS);
    await server.runJob('age-listings');
    expect(await coinsOf(early)).toBe(10);
    server.advance(DAY_MS);
    await server.runJob('age-listings');
    expect(await coinsOf(early)).toBe(15);
    expect(await refundDue()).toBeNull();
  });

  test('the allowance returns at local midnight, and a change of zone brings no more', async () => {
    server.now = new Date('2027-03-01T22:30:00Z');
    const student = await server.signUp({ coins: 500, timeZone: 'Europe/Berlin' });
    await applyToMany(student, jobs.slice(0, 10));
    await student.call(updateMe, { body: { timeZone: 'Pacific/Kiritimati' } });
    await expect(apply(student, jobs[10])).rejects.toMatchObject({ code: 'DAILY_LIMIT' });

    await student.call(updateMe, { body: { timeZone: 'Europe/London' } });
    server.advance(HOUR_MS / 2);
    await expect(student.call(buyExtraSlot, { query: { limit: 10, left: 0 } })).rejects.toMatchObject({
      message: expect.stringContaining('No slot was bought'),
    });
    expect(accepted(await applyToMany(student, jobs.slice(10)))).toBe(10);
    server.advance(2 * HOUR_MS);
    expect((await student.call(getApplyContext)).allowance.left).toBe(0);
  });

  test.each([
    ['2027-03-28T10:00:00Z', '2027-03-27T23:00:00.000Z', '2027-03-28T22:00:00.000Z'],
    ['2027-10-31T10:00:00Z', '2027-10-30T22:00:00.000Z', '2027-10-31T23:00:00.000Z'],
  ])('the day on which clocks change in Berlin, %s, is one day', (now, lastEnd, end) => {
    expect(nextDayEnd(new Date(now), 'Europe/Berlin', lastEnd)).toBe(end);
  });

  test('no run of zones makes a counted day shorter than 23 hours', () => {
    const step = fc.tuple(fc.constantFrom(...Intl.supportedValuesOf('timeZone')), fc.nat(DAY_MS));
    fc.assert(
      fc.property(fc.array(step, { maxLength: 6 }), (steps) => {
        let end = '2027-03-12T00:00:00.000Z';
        for (const [zone, wait] of steps) {
          const next = nextDayEnd(new Date(Date.parse(end) + wait), zone, end);
          expect(Date.parse(next) - Date.parse(end)).toBeGreaterThanOrEqual(Math.max(23 * HOUR_MS, wait + 1));
          end = next;
        }
      }),
    );
  });

  test('an undated listing asks its owner once, then closes after 90 days unless renewed', async () => {
    const [owner, student] = await Promise.all([signUpEmployer(server), server.signUp()]);
    const [kept, dropped] = [await owner.post(), await owner.post()];
    await applyToMany(student, [kept, dropped]);

    server.advance(85 * DAY_MS);
    await server.runJob('age-listings');
    await server.runJob('age-listings');
    expect((await owner.call(listNotifications)).items).toMatchObject([
      { title: 'Are 2 of your listings still open?' },
    ]);
    expect(await student.call(renewListings, { body: { ids: [dropped] } })).toEqual({ renewed: 0 });
    await owner.call(renewListings, { body: { ids: [kept] } });

    server.advance(5 * DAY_MS);
    await server.runJob('age-listings');
    expect((await student.call(getListing, { params: { id: kept } })).status).toBe('open');
    expect(await coinsOf(student)).toBe(10);
  });

  test('an answer record shows once five applications are old enough to judge', async () => {
    const owner = await signUpEmployer(server);
    const id = await owner.post();
    const students = await Promise.all(Array.from({ length: 5 }, () => server.signUp()));
    const sent = await Promise.all(students.map((student) => apply(student, id)));
    const record = async () => {
      await server.runJob('refresh-answer-records');
      return (await owner.call(getListing, { params: { id } })).answers;
    };

    server.advance(4 * DAY_MS);
    await owner.call(answerApplications, {
      body: { ids: sent.slice(1).map((one) => one.id), status: 'rejected' },
    });
    expect(await record()).toBeNull();
    server.advance(10 * DAY_MS);
    expect(await record()).toEqual({ rate: 0.8, usualDays: 4 });
  });
});
