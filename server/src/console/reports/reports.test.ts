import { randomUUID } from 'node:crypto';

import { createApplication } from '@student-career/contract/applying/applications';
import { getListing } from '@student-career/contract/catalogue/listings';
import { createReport, REPORT_TARGETS } from '@student-career/contract/console/reports';
import type { ReportTargetType } from '@student-career/contract/console/reports';
import { getMe } from '@student-career/contract/people/accounts';
import { DAY_MS } from '@student-career/contract/platform/time';
import { expect, test, vi } from 'vitest';

import { A_PDF, signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';
import { inTransaction } from '../../platform/context';
import { reportableOf } from '../../platform/reportable';
import type { Reportable } from '../../platform/reportable';
import { fileReport, MAX_REPORTS_A_DAY, NEW_ACCOUNT_HIDES_A_DAY, NEW_ACCOUNT_MS } from './report';

const server = useTestServer();

const report = (reporter: Tester, targetType: ReportTargetType, targetId: string, reason = 'Scam') =>
  reporter.call(createReport, { body: { targetType, targetId, reason } });
const storedFor = (targetId: string) =>
  server.ctx.db.selectFrom('reports').selectAll().where('targetId', '=', targetId).orderBy('seq').execute();
const act = (action: 'hide' | 'restore', type: ReportTargetType, id: string) =>
  inTransaction(server.ctx, (ctx) => reportableOf(ctx, type)[action](ctx, id));

/** Reports as posts whatever id it is given, through a feature made for the test. */
const postsHiddenAtThree = (mediaUrls: string[] = []) => {
  const hide = vi.fn(async () => {});
  const describe = async () => ({ authorId: null, title: 'A post', text: '', mediaUrls, link: null });
  const features = [
    { reportable: { post: { describe, hide, restore: hide, hideAt: 3 } satisfies Reportable } },
  ];
  const file = (reporter: Tester, targetId: string) =>
    inTransaction({ ...server.ctx, features }, async (ctx) => {
      const account = await ctx.db
        .selectFrom('users')
        .selectAll()
        .where('id', '=', reporter.id)
        .executeTakeFirstOrThrow();
      return fileReport(ctx, account, { targetType: 'post', targetId, reason: 'Spam' });
    });
  return { hide, file };
};

test('a person has one open report on a thing, which keeps what they saw', async () => {
  const id = await (
    await signUpEmployer(server, { name: 'Quick Cash' })
  ).post({ description: 'Pay us $50 to start.' });
  const student = await server.signUp();
  const first = await report(student, 'listing', id);
  await server.ctx.db
    .updateTable('opportunities')
    .set({ description: 'All fine.' })
    .where('id', '=', id)
    .execute();

  expect(await report(student, 'listing', id, 'Asks for money')).toEqual({
    ...first,
    reason: 'Asks for money',
  });
  expect(await storedFor(id)).toMatchObject([
    { status: 'open', snapshot: { title: 'Junior Analyst · Quick Cash', text: 'Pay us $50 to start.' } },
  ]);

  await server.ctx.db.updateTable('reports').set({ status: 'resolved' }).where('id', '=', first.id).execute();
  expect((await report(student, 'listing', id)).id).not.toBe(first.id);
});

test('nobody reports what they cannot see, themselves, or with no reason', async () => {
  const employer = await signUpEmployer(server);
  const student = await server.signUp();
  const notFound = { code: 'NOT_FOUND' };
  await expect(report(student, 'listing', await employer.post({ status: 'draft' }))).rejects.toMatchObject(
    notFound,
  );
  for (const type of REPORT_TARGETS)
    await expect(report(student, type, randomUUID())).rejects.toMatchObject(notFound);
  await expect(report(student, 'user', student.id)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  await expect(report(student, 'user', employer.id, ' ')).rejects.toMatchObject({ message: 'Give a reason' });
});

test('a threshold counts different people, also when they report at once', async () => {
  const { hide, file } = postsHiddenAtThree();
  const [one, two, three] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const id = randomUUID();
  for (const reporter of [one, one, one, two]) await file(reporter, id);
  expect(hide).not.toHaveBeenCalled();

  const another = randomUUID();
  await Promise.all([one, two, three].map((reporter) => file(reporter, another)));
  expect(hide).toHaveBeenCalledOnce();
});

test('aliases of one mailbox are one reporter', async () => {
  const { hide, file } = postsHiddenAtThree();
  const id = randomUUID();
  for (const email of ['kim@example.org', 'kim+1@example.org', 'kim+2@example.org', 'k.im@example.org']) {
    await file(await server.signUp({ email }), id);
  }
  expect(hide).not.toHaveBeenCalled();
  await file(await server.signUp(), id);
  expect(hide).toHaveBeenCalledOnce();
});

test("a new account's mailbox helps to hide only a few things a day", async () => {
  const { hide, file } = postsHiddenAtThree();
  const [one, two] = [await server.signUp(), await server.signUp()];
  server.advance(NEW_ACCOUNT_MS);
  const reportWith = async (third: Tester) => {
    const id = randomUUID();
    for (const reporter of [one, two, third]) await file(reporter, id);
  };
  const newcomer = await server.signUp({ email: 'new@example.org' });
  for (let count = 0; count <= NEW_ACCOUNT_HIDES_A_DAY; count++) await reportWith(newcomer);
  await reportWith(await server.signUp({ email: 'new+again@example.org' }));
  expect(hide).toHaveBeenCalledTimes(NEW_ACCOUNT_HIDES_A_DAY);
  await reportWith(await server.signUp());
  expect(hide).toHaveBeenCalledTimes(NEW_ACCOUNT_HIDES_A_DAY + 1);
});

test('only a moderator can open a reported upload, and only while the report is open', async () => {
  const [sender, reporter, moderator] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp({ role: 'moderator' }),
  ];
  const { url } = await sender.upload(A_PDF);
  const opens = async (person: Tester) => (await person.fetch(url)).ok;
  expect(await opens(moderator)).toBe(false);

  const { id } = await postsHiddenAtThree([url]).file(reporter, randomUUID());
  expect([await opens(moderator), await opens(reporter)]).toEqual([true, false]);
  await server.ctx.db.updateTable('reports').set({ status: 'resolved' }).where('id', '=', id).execute();
  expect(await opens(moderator)).toBe(false);
});

test('reports are limited by the day', async () => {
  const { file } = postsHiddenAtThree();
  const reporter = await server.signUp();
  for (let count = 0; count < MAX_REPORTS_A_DAY; count++) await file(reporter, randomUUID());
  await expect(file(reporter, randomUUID())).rejects.toMatchObject({ code: 'FORBIDDEN' });
  server.advance(DAY_MS);
  expect((await file(reporter, randomUUID())).status).toBe('open');
});

test('hiding a listing refunds its applicants, and it comes back closed', async () => {
  const id = await (await signUpEmployer(server)).post();
  const student = await server.signUp();
  await student.call(createApplication, { body: { opportunityId: id, coverNote: '' } });

  await act('hide', 'listing', id);
  await expect(student.call(getListing, { params: { id } })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  expect((await student.call(getMe)).coins).toBe(15);
  await act('restore', 'listing', id);
  expect((await student.call(getListing, { params: { id } })).status).toBe('closed');
});

test('hiding a person signs them out and closes listings that nobody else owns', async () => {
  const employer = await signUpEmployer(server);
  const id = await employer.post();
  const student = await server.signUp();
  await report(student, 'user', employer.id);
  expect(await storedFor(employer.id)).toMatchObject([
    { authorId: employer.id, snapshot: { title: 'Test Employer' } },
  ]);

  await act('hide', 'user', employer.id);
  await expect(employer.call(getMe)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  expect((await student.call(getListing, { params: { id } })).status).toBe('closed');
});
