import {
  answerApplications,
  createApplication,
  getApplication,
  getApplyContext,
  withdrawApplication,
} from '@student-career/contract/applying/applications';
import { listActivities } from '@student-career/contract/applying/learning';
import { getListing } from '@student-career/contract/catalogue/listings';
import { createConversation } from '@student-career/contract/chat/conversations';
import { pickInterviewTime, sendMessage } from '@student-career/contract/chat/messages';
import { getApplicant } from '@student-career/contract/console/applicants';
import { listSaved, saveListing, unsaveListing } from '@student-career/contract/discovery/saved';
import { listNotifications } from '@student-career/contract/platform/notifications';
import { DAY_MS, HOUR_MS } from '@student-career/contract/platform/time';
import { getComingUp, MODULES } from '@student-career/contract/tracker/coming-up';
import {
  createTracked,
  deleteTracked,
  exportTracked,
  getTracked,
  listTracked,
  MAX_ENTRIES,
  STAGES,
  updateTracked,
} from '@student-career/contract/tracker/tracked';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

import { addListing, addOrganisation, signUpEmployer } from '../../testing/listings';
import type { Employer } from '../../testing/listings';
import { useTestServer } from '../../testing/server';
import type { Tester } from '../../testing/server';

const server = useTestServer();
let student: Tester;
let employer: Employer;

beforeEach(async () => {
  server.now = new Date('2027-03-01T12:00:00Z');
  [student, employer] = await Promise.all([
    server.signUp({ timeZone: 'Europe/Berlin' }),
    signUpEmployer(server),
  ]);
});

const apply = async (opportunityId?: string) =>
  (
    await student.call(createApplication, {
      body: { opportunityId: opportunityId ?? (await employer.post()) },
    })
  ).id;
const add = async (body = {}) =>
  (await student.call(createTracked, { body: { title: 'Clerk', organisation: 'Acme', ...body } })).id;
const change = (id: string, body: object) => student.call(updateTracked, { params: { id }, body });
const read = (id: string) => student.call(getTracked, { params: { id } });
const entries = async () => (await student.call(listTracked)).items;
const comingUp = async () => (await student.call(getComingUp)).items;
const answer = (id: string, status: 'reviewed' | 'accepted' | 'rejected') =>
  employer.call(answerApplications, { body: { ids: [id], status } });
const mark = (id: string, applied = true) =>
  student.call(saveListing, {
    params: { id },
    body: { appliedAt: applied ? server.now.toISOString() : null },
  });
const ownerless = async (listing = {}) => addListing(server.ctx, await addOrganisation(server.ctx), listing);

test('one list holds all three sorts, and only the application made here costs anything', async () => {
  await apply();
  await mark(await ownerless());
  await add({ url: 'https://example.org/clerk' });
  expect((await entries()).map(({ source }) => source)).toEqual(['own', 'marked', 'here']);
  expect(await student.call(getApplyContext)).toMatchObject({ coins: 10, allowance: { used: 1 } });
  expect((await employer.call(listTracked)).items).toEqual([]);
});

test('pages run through the stages, offers first, and count each', async () => {
  for (const stage of [...STAGES, 'offer']) await add({ stage });
  const seen = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page = await student.call(listTracked, { query: { limit: 3, cursor } });
    seen.push(...page.items.map(({ stage }) => stage));
    cursor = page.nextCursor;
  }
  expect(seen.join()).toBe('offer,offer,interview,assessment,applied,accepted,rejected,withdrawn');
  const { items, counts } = await student.call(listTracked, { query: { stage: 'rejected' } });
  expect([items.length, counts[0]]).toEqual([1, { stage: 'offer', count: 2 }]);
});

test("the organisation's status sets the stage, and a stage set by hand changes no status", async () => {
  const id = await apply();
  await change(id, { stage: 'withdrawn' });
  expect(await student.call(getApplication, { params: { id } })).toMatchObject({
    status: 'submitted',
    refunded: false,
  });

  await change(id, { stage: 'assessment' });
  const stages = [];
  for (const status of ['reviewed', 'rejected', 'reviewed', 'accepted'] as const) {
    await answer(id, status);
    stages.push((await read(id)).stage);
  }
  expect(stages).toEqual(['assessment', 'rejected', 'applied', 'offer']);
  expect((await read(id)).timeline.at(-1)).toMatchObject({ event: 'offer', byOrganisation: true });
  await expect(student.call(deleteTracked, { params: { id } })).rejects.toMatchObject({ code: 'CONFLICT' });

  const second = await apply();
  await student.call(withdrawApplication, { params: { id: second } });
  expect(await read(second)).toMatchObject({ stage: 'withdrawn', application: { refunded: true } });
});

test("an entry keeps the posting's text whatever becomes of the listing", async () => {
  const listingId = await ownerless({ description: 'Count the tides.', requirements: 'Boots.' });
  await mark(listingId);
  await server.ctx.db.deleteFrom('opportunities').where('id', '=', listingId).execute();
  expect(await read((await entries())[0].id)).toMatchObject({
    posting: 'Count the tides.\n\nBoots.',
    listingId: null,
  });
});

test('taking a mark back never loses what was written, and removing the entry clears the mark', async () => {
  const params = { id: await ownerless() };
  await mark(params.id);
  await mark(params.id, false);
  expect(await entries()).toEqual([]);

  await mark(params.id);
  const [{ id }] = await entries();
  await change(id, { notes: 'Ask Ravi' });
  await mark(params.id, false);
  expect((await student.call(getListing, { params })).applied).toBe(false);
  await student.call(unsaveListing, { params });
  await mark(params.id);
  expect(await entries()).toMatchObject([{ id, notes: 'Ask Ravi' }]);

  await student.call(deleteTracked, { params: { id } });
  expect((await student.call(getListing, { params })).applied).toBe(false);
});

test('two weeks of silence suggest a follow-up, unless somebody wrote or a step is planned', async () => {
  const [silent, written] = [await add(), await apply()];
  await add({ nextStepOn: '2027-06-01' });
  await add({ stage: 'rejected' });
  const suggested = async () => (await entries()).filter((entry) => entry.needsFollowUp).map(({ id }) => id);

  server.advance(13 * DAY_MS);
  expect(await suggested()).toEqual([]);
  const { id } = await employer.call(createConversation, { body: { memberIds: [student.id] } });
  await employer.call(sendMessage, { params: { id }, body: { text: 'Still reading' } });
  server.advance(DAY_MS);
  expect(await suggested()).toEqual([silent]);

  await change(silent, { followedUp: true });
  server.advance(13 * DAY_MS);
  expect(await suggested()).toEqual([written]);
});

test('Coming up has interviews, steps and deadlines by date, and a step reminds once on its morning', async () => {
  const applicationId = await apply();
  const slot = '2027-03-04T23:30:00.000Z';
  const { id } = await employer.call(createConversation, { body: { memberIds: [student.id] } });
  const interview = { applicationId, slots: [slot], minutes: 30, place: 'Room 4' };
  const proposal = await employer.call(sendMessage, { params: { id }, body: { interview } });
  await student.call(pickInterviewTime, { params: { id: proposal.id }, body: { slot } });
  expect(await read(applicationId)).toMatchObject({
    stage: 'interview',
    interviews: [{ startsAt: slot, place: 'Room 4' }],
  });
  expect((await employer.call(getApplicant, { params: { id: applicationId } })).interviewAt).toBe(slot);

  await add({ nextStep: 'Take the test', nextStepOn: '2027-03-02' });
  await add({ nextStepOn: '2027-03-02', remind: false });
  await student.call(saveListing, { params: { id: await ownerless({ deadline: '2027-03-03' }) }, body: {} });
  await mark(await ownerless({ deadline: '2027-03-03' }));
  expect((await comingUp()).map(({ kind, day }) => `${kind} ${day}`)).toEqual([
    'step 2027-03-02',
    'step 2027-03-02',
    'deadline 2027-03-03',
    'interview 2027-03-05',
  ]);
  expect((await student.call(getComingUp)).reminders).toMatchObject([{ at: '2027-03-02T08:00:00.000Z' }]);

  const reminded = [];
  for (const hours of [19, 1, 1]) {
    server.advance(hours * HOUR_MS);
    await server.runJob('step-reminders');
    reminded.push(
      (await student.call(listNotifications)).items.filter(({ title }) => title.startsWith('Today')).length,
    );
  }
  expect(reminded).toEqual([0, 1, 1]);

  await student.call(withdrawApplication, { params: { id: applicationId } });
  expect((await comingUp()).map(({ kind }) => kind)).not.toContain('interview');
});

test('every module that the tracker leads to exists and is free', async () => {
  const { items } = await student.call(listActivities);
  expect(items.filter(({ tier }) => tier === 'basic').map(({ id }) => id)).toEqual(
    expect.arrayContaining([...MODULES]),
  );
});

test('the export has local days, and no formula', async () => {
  await add({ title: '=1+1', appliedOn: '2027-02-10', notes: 'Two\nlines' });
  expect((await student.call(exportTracked)).csv).toContain(
    `"'=1+1","Acme","applied","2027-02-10","Elsewhere"`,
  );
  await expect(add({ appliedOn: '2027-03-02' })).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});

test('a full list refuses an entry of any sort, and removing a withdrawn one makes room', async () => {
  const params = { id: await apply() };
  await sql`insert into tracked (user_id, source, title, organisation, stage, timeline, applied_at, active_at)
    select ${student.id}, 'marked', '', '', 'applied', '[]', now(), now() from generate_series(2, ${sql.lit(MAX_ENTRIES)})`.execute(
    server.ctx.db,
  );
  for (const addOne of [add, apply, async () => mark(await ownerless())]) {
    await expect(addOne()).rejects.toThrow('holds 5,000 entries');
  }
  await student.call(withdrawApplication, { params });
  await student.call(deleteTracked, { params });
  expect(await read(await apply())).toMatchObject({ stage: 'applied' });
});

test('withdrawing gives nothing back of the 500 applications that a day allows', async () => {
  const id = await apply();
  await server.ctx.db
    .updateTable('dailyQuotas')
    .set({ used: 500 })
    .where('userId', '=', student.id)
    .execute();
  await student.call(withdrawApplication, { params: { id } });
  await expect(apply()).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});

test('a listing stays applied to after it is unsaved, and when it is saved again', async () => {
  const params = { id: await ownerless() };
  await mark(params.id);
  await student.call(unsaveListing, { params });
  expect(await student.call(getListing, { params })).toMatchObject({ saved: false, applied: true });
  await student.call(saveListing, { params, body: {} });
  expect((await student.call(listSaved)).items).toMatchObject([{ appliedAt: server.now.toISOString() }]);
});

test("notes written from an old copy leave another device's in place", async () => {
  const id = await add({ notes: 'From the laptop' });
  await expect(change(id, { notes: 'From the phone', previous: { notes: '' } })).rejects.toMatchObject({
    code: 'CHANGED_MEANWHILE',
  });
  expect(await change(id, { nextStep: 'Call', previous: { nextStep: '' } })).toMatchObject({
    notes: 'From the laptop',
    nextStep: 'Call',
  });
});
