import { createApplication } from '@student-career/contract/applying/applications';
import { BLANK_LISTING, closeListing, getListing } from '@student-career/contract/catalogue/listings';
import { deleteDraft, publishListing, unpublishListing } from '@student-career/contract/console/listings';
import {
  listReminders,
  listSaved,
  markSeen,
  MAX_SAVED_LISTINGS,
  saveListing,
  unsaveListing,
} from '@student-career/contract/discovery/saved';
import type { SavedGroup, Tracking } from '@student-career/contract/discovery/saved';
import { listNotifications } from '@student-career/contract/platform/notifications';
import { DAY_MS } from '@student-career/contract/platform/time';
import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { addListing, addOrganisation, signUpEmployer } from '../../../testing/listings';
import type { Employer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';
import { closeListings } from '../../catalogue/listings/close';
import { contentColumns } from '../../catalogue/listings/row';

const server = useTestServer();
const START = server.now;
let employer: Employer;
let student: Tester;

beforeAll(async () => {
  employer = await signUpEmployer(server, { name: 'Northwind' });
});
beforeEach(async () => {
  server.now = START;
  student = await server.signUp({ timeZone: 'Europe/Berlin' });
});

const save = (id: string, body: Partial<Tracking> = {}) =>
  student.call(saveListing, { params: { id }, body });
const savedIds = async (group: SavedGroup = 'all') =>
  (await student.call(listSaved, { query: { group } })).items.map(({ id }) => id);
const postAndSave = async (content: Parameters<Employer['post']>[0], tracking = {}) => {
  const id = await employer.post(content);
  await save(id, tracking);
  return id;
};

describe('saved listings', () => {
  test('come by deadline, then those with none, then those that ran out, marked closed', async () => {
    const undated = await postAndSave({});
    const late = await postAndSave({ deadline: '2027-03-01', kind: 'program' });
    const over = await postAndSave({ deadline: '2027-01-02' });
    const soon = await postAndSave({ deadline: '2027-01-09' });
    const { items } = await student.call(listSaved);
    expect(items.map(({ id, status }) => [id, status])).toEqual([
      [soon, 'open'],
      [late, 'open'],
      [undated, 'open'],
      [over, 'closed'],
    ]);
    expect(await savedIds('study')).toEqual([late]);
    expect(await savedIds('jobs')).toEqual([soon, undated, over]);
  });

  test('paging repeats and skips nothing while deadlines pass and listings close', async () => {
    const deadlines = ['2027-01-01', '2027-01-07', '2027-01-07', '2027-01-08', '2027-01-12', null, null];
    for (const deadline of deadlines) await postAndSave({ deadline });
    const expected = await savedIds();
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 4 }),
        fc.nat(5),
        fc.constantFrom(...expected),
        async (limit, days, id) => {
          server.now = START;
          const seen: string[] = [];
          let cursor: string | undefined;
          do {
            const page = await student.call(listSaved, { query: { limit, cursor } });
            seen.push(...page.items.map((item) => item.id));
            cursor = page.nextCursor ?? undefined;
            server.advance(days * DAY_MS);
            await employer.call(closeListing, { params: { id } });
          } while (cursor);
          expect(seen).toEqual(expected);
        },
      ),
      { numRuns: 8 },
    );
    await expect(student.call(listSaved, { query: { cursor: 'nonsense' } })).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });

  test('a note is private, outlives saving again, and comes back for Undo', async () => {
    const id = await postAndSave({}, { note: ' Ask Ravi ', remind: false });
    await save(id);
    const other = await server.signUp();
    expect((await other.call(listSaved)).items).toEqual([]);
    expect(await other.call(unsaveListing, { params: { id } })).toEqual({ removed: null });

    const { removed } = await student.call(unsaveListing, { params: { id } });
    expect(removed).toEqual({ note: 'Ask Ravi', remind: false, appliedAt: null });
    expect(await savedIds()).toEqual([]);
    await save(id, removed!);
    expect((await student.call(listSaved)).items).toMatchObject([{ id, saved: true, ...removed }]);
    await expect(save(id, { note: 'x'.repeat(2001) })).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });

  test('a listing applied to elsewhere is tracked, and opening one marks it as seen', async () => {
    const id = await addListing(server.ctx, await addOrganisation(server.ctx));
    await postAndSave({});
    await save(id, { appliedAt: START.toISOString() });
    await student.call(markSeen, { params: { id } });
    await student.call(markSeen, { params: { id } });
    expect(await student.call(getListing, { params: { id } })).toMatchObject({
      saved: true,
      applied: true,
      seen: true,
    });
    expect(await savedIds('applied')).toEqual([id]);
    await save(id, { appliedAt: null });
    expect(await savedIds('applied')).toEqual([]);
  });

  test('a draft cannot be saved, and what a moderator hides leaves Saved', async () => {
    await expect(save(await employer.post({ status: 'draft' }))).rejects.toMatchObject({ code: 'NOT_FOUND' });
    await closeListings(server.ctx, [await postAndSave({})], 'moderator');
    expect(await savedIds()).toEqual([]);
  });

  test('an unpublished listing keeps its note and its public name, also once its draft is deleted', async () => {
    const id = await postAndSave({ title: 'Clerk', deadline: '2027-01-09' }, { note: 'Ask Ravi' });
    const [params, other] = [{ id }, await postAndSave({})];
    const last = async () => (await student.call(listSaved)).items.at(-1);

    await employer.call(unpublishListing, { params });
    await server.ctx.db.updateTable('opportunities').set({ title: 'Private' }).where('id', '=', id).execute();
    expect(await last()).toMatchObject({
      id,
      title: 'Clerk',
      orgName: 'Northwind',
      note: 'Ask Ravi',
      unlisted: true,
      deadline: null,
    });
    await employer.call(publishListing, { params });
    expect((await student.call(listSaved)).items[0]).toMatchObject({ id, title: 'Private', unlisted: false });

    await employer.call(unpublishListing, { params });
    await employer.call(deleteDraft, { params });
    await save(id, { note: 'Try next year' });
    expect(await last()).toMatchObject({ id, note: 'Try next year', unlisted: true });
    expect(await savedIds('jobs')).toEqual([other, id]);
    await student.call(unsaveListing, { params });
    expect(await savedIds()).toEqual([other]);
  });

  test('a full Saved refuses one more, and still takes notes', async () => {
    const { db } = server.ctx;
    const row = {
      ...contentColumns(BLANK_LISTING, { owned: true, now: START }),
      orgId: employer.orgId,
      status: 'open' as const,
      createdAt: START,
    };
    const listings = await db
      .insertInto('opportunities')
      .values(Array(MAX_SAVED_LISTINGS).fill(row))
      .returning('id')
      .execute();
    await db
      .insertInto('savedListings')
      .values(listings.map(({ id }) => ({ userId: student.id, opportunityId: id, savedAt: START })))
      .execute();

    const id = await employer.post();
    await expect(save(id)).rejects.toMatchObject({ code: 'CONFLICT' });
    expect((await student.call(getListing, { params: { id } })).saved).toBe(false);
    await save(listings[0]!.id, { note: 'Still editable' });
  });
});

describe('reminders', () => {
  const inboxAt = async (moment: string) => {
    server.now = new Date(moment);
    await server.runJob('deadline-reminders');
    return (await student.call(listNotifications)).items.map(({ title, body, link }) => ({
      title,
      body,
      link,
    }));
  };

  test("one comes at 9:00 in the student's zone, three days before, and once", async () => {
    const id = await postAndSave({ deadline: '2027-01-19' });
    const notice = {
      title: 'Junior Analyst at Northwind',
      body: 'Closes on Tuesday 19 January. You have not applied yet.',
      link: `/opportunities/${id}`,
    };
    expect((await student.call(listReminders)).items).toEqual([
      { ...notice, at: '2027-01-16T08:00:00.000Z' },
    ]);
    expect(await inboxAt('2027-01-16T07:59:00Z')).toEqual([]);
    expect(await inboxAt('2027-01-16T08:00:00Z')).toEqual([notice]);
    expect(await inboxAt('2027-01-18T09:00:00Z')).toEqual([notice]);
    expect((await student.call(listReminders)).items).toEqual([]);
  });

  test('it is on time where the student is a day ahead of the listing', async () => {
    student = await server.signUp({ timeZone: 'Pacific/Kiritimati' });
    await postAndSave({ deadline: '2027-01-19' });
    expect(await inboxAt('2027-01-15T19:00:00Z')).toHaveLength(1);
  });

  test('a listing saved late is announced the day before', async () => {
    await postAndSave({ deadline: '2027-01-09' });
    expect(await inboxAt('2027-01-07T12:00:00Z')).toEqual([]);
    expect(await inboxAt('2027-01-08T08:00:00Z')).toHaveLength(1);
  });

  test('none comes once it is turned off, applied to or closed', async () => {
    const closing = { deadline: '2027-01-19' };
    await postAndSave(closing, { remind: false });
    await postAndSave(closing, { appliedAt: START.toISOString() });
    await student.call(createApplication, {
      body: { opportunityId: await postAndSave(closing), coverNote: '' },
    });
    await employer.call(closeListing, { params: { id: await postAndSave(closing) } });
    expect((await student.call(listReminders)).items).toEqual([]);
    expect(await inboxAt('2027-01-17T12:00:00Z')).toEqual([]);
  });
});
