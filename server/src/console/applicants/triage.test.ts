import {
  createApplication,
  getApplication,
  withdrawApplication,
} from '@student-career/contract/applying/applications';
import { protectedTraitIn, setQuestions } from '@student-career/contract/applying/screening';
import { listConversations } from '@student-career/contract/chat/conversations';
import {
  APPLICANT_SORTS,
  exportApplicants,
  getApplicant,
  getApplicantOptions,
  getNeighbours,
  listApplicants,
  messageApplicants,
  reviewApplicant,
} from '@student-career/contract/console/applicants';
import { updateMe } from '@student-career/contract/people/accounts';
import { blockPerson } from '@student-career/contract/people/relations';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';

import { signUpEmployer } from '../../../testing/listings';
import type { Employer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';
import { toJson } from '../../platform/database/tables';

const QUESTION = 'When could you start?';
const PROFILES = [
  { name: 'Zofia Łoś', skills: ['postgres', 'Python'], graduationYear: 2028 },
  { name: 'Émile Roy', skills: ['Python', 'Cooking'], graduationYear: 2027 },
  { name: 'Amara Obi', skills: [], graduationYear: null },
  { name: 'Mei Lin', skills: ['Excel'], graduationYear: 2028, university: 'Universität Wien' },
];

const server = useTestServer();
let owner: Employer;
let listingId: string;
const students: Tester[] = [];
const ids: string[] = [];

beforeAll(async () => {
  owner = await signUpEmployer(server);
  listingId = await owner.post();
  const facts = ['Python', 'PostgreSQL'].map((value) => ({ topic: 'skill', value, sentence: value }));
  await server.ctx.db
    .updateTable('opportunities')
    .set({ facts: toJson(facts) })
    .where('id', '=', listingId)
    .execute();
  await owner.call(setQuestions, { params: { id: listingId }, body: { questions: [QUESTION] } });
  for (const profile of PROFILES) {
    const student = await server.signUp(profile);
    const body = {
      opportunityId: listingId,
      boosted: profile.name === 'Amara Obi',
      answers: [{ question: QUESTION, answer: 'In June' }],
    };
    ids.push((await student.call(createApplication, { body })).id);
    students.push(student);
  }
});

const list = async (query = {}) =>
  (await owner.call(listApplicants, { query: { listingId, ...query } })).items;
const initials = async (query = {}) => (await list(query)).map(({ person }) => person!.name[0]).join('');
const review = (id: string, body: object) => owner.call(reviewApplicant, { params: { id }, body });

test.each([
  [{}, 'AMÉZ'],
  [{ sort: 'name' }, 'AÉMZ'],
  [{ sort: 'match' }, 'ZÉAM'],
  [{ sort: 'graduation' }, 'ÉZMA'],
  [{ q: 'los zo' }, 'Z'],
  [{ q: 'cook' }, 'É'],
  [{ q: 'wien' }, 'M'],
  [{ skill: 'PostgreSQL' }, 'Z'],
  [{ year: 2028, sort: 'name' }, 'MZ'],
])('%o lists %s', async (query, expected) => expect(await initials(query)).toBe(expected));

test("rows and filters name the listing's skills, under any spelling", async () => {
  expect((await list({ sort: 'match' }))[0]).toMatchObject({
    matchedSkills: ['Python', 'PostgreSQL'],
    listingSkillCount: 2,
  });
  expect(await owner.call(getApplicantOptions)).toEqual({
    skills: ['Python', 'PostgreSQL'],
    years: [2027, 2028],
  });
  expect(await students[0].call(getApplicantOptions, { query: { listingId } })).toEqual({
    skills: [],
    years: [],
  });
});

test('studies and a grade go with an application, and can be neither read nor searched after a withdrawal', async () => {
  const studies = {
    university: 'Leeds',
    fieldOfStudy: 'Geology',
    grade: { scale: 'ten', value: 8.2 },
  } as const;
  const [student, employer] = [await server.signUp(), await signUpEmployer(server)];
  const { id } = await student.call(createApplication, { body: { opportunityId: await employer.post() } });
  await student.call(updateMe, { body: studies });
  const search = async (q?: string) => (await employer.call(listApplicants, { query: { q } })).items;
  expect(await search('leeds geol')).toMatchObject([studies]);

  await student.call(withdrawApplication, { params: { id } });
  expect(await search('leeds')).toEqual([]);
  expect(await search()).toMatchObject([{ university: '', fieldOfStudy: '', grade: null }]);
});

test.each(APPLICANT_SORTS)('sorted by %s, pages and Next both follow the list', async (sort) => {
  const order = (await list({ sort })).map(({ id }) => id);
  let cursor: string | undefined;
  for (const [index, id] of order.entries()) {
    const page = await owner.call(listApplicants, { query: { listingId, sort, limit: 1, cursor } });
    expect(page.items[0].id).toBe(id);
    cursor = page.nextCursor ?? undefined;
    expect(await owner.call(getNeighbours, { params: { id }, query: { listingId, sort } })).toEqual({
      previousId: order[index - 1] ?? null,
      nextId: order[index + 1] ?? null,
    });
  }
});

test('a change of profile reaches the search and the filters', async () => {
  await students[3].call(updateMe, { body: { name: 'Mei Tanaka', graduationYear: 2029 } });
  expect(await initials({ q: 'tanaka', year: 2029 })).toBe('M');
});

test("the shortlist filters, and a note written from an old copy leaves a colleague's in place", async () => {
  await review(ids[1], { shortlisted: true, note: 'Strong' });
  expect([await initials({ shortlisted: true }), await initials({ shortlisted: false })]).toEqual([
    'É',
    'AMZ',
  ]);
  expect(await review(ids[1], { note: 'Weak', noteWas: '' })).toEqual({ shortlisted: true, note: 'Strong' });
  expect((await review(ids[1], { note: 'Weak', noteWas: 'Strong' })).note).toBe('Weak');
});

test('answers keep their question, reach the export, and are hidden by a withdrawal', async () => {
  await owner.call(setQuestions, { params: { id: listingId }, body: { questions: ['Why us?'] } });
  const answers = [{ question: QUESTION, answer: 'In June' }];
  expect((await students[0].call(getApplication, { params: { id: ids[0] } })).answers).toEqual(answers);
  expect((await owner.call(exportApplicants, { query: { listingId } })).csv).toMatch(
    /"When could you start\?"\r\n.*"In June"/,
  );
  const late = await server.signUp();
  await expect(late.call(createApplication, { body: { opportunityId: listingId, answers } })).rejects.toThrow(
    'questions have changed',
  );

  await students[0].call(withdrawApplication, { params: { id: ids[0] } });
  expect((await owner.call(getApplicant, { params: { id: ids[0] } })).answers).toEqual([]);
});

test('a message to several reaches each once, alone, and names those whom it could not reach', async () => {
  await students[3].call(blockPerson, { params: { userId: owner.id } });
  const send = () =>
    owner.call(messageApplicants, { body: { ids, text: 'Thank you' } }, { 'idempotency-key': 'once' });
  await send();
  const { sent, failed } = await send();
  expect([sent, failed.map(({ id }) => id)]).toEqual([2, [ids[3], ids[0]]]);
  for (const student of [students[1], students[2]]) {
    expect((await student.call(listConversations)).items).toMatchObject([{ isGroup: false, unread: 1 }]);
  }
});

test.each([
  ['What is your nationality?', 'nationality'],
  ['How old are you?', 'age'],
  ['Are you married?', 'family'],
  ['Which languages do you manage projects in?', undefined],
  ['Have you debugged a race condition?', undefined],
])('the question "%s" is taken to be about %s', (question, trait) =>
  expect(protectedTraitIn(question)).toBe(trait),
);

test.runIf(process.env.TEST_DATABASE_URL)(
  'a profile edit that waits on an answer does not undo it',
  async () => {
    const [student, employer] = [await server.signUp(), await signUpEmployer(server)];
    const { id } = await student.call(createApplication, { body: { opportunityId: await employer.post() } });
    const { edit } = await server.ctx.db.transaction().execute(async (db) => {
      await db.updateTable('applications').set({ status: 'accepted' }).where('id', '=', id).execute();
      const edit = student.call(updateMe, { body: { name: 'Noor' } });
      const waiting = sql`select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
      await expect.poll(async () => (await waiting.execute(db)).rows).not.toEqual([]);
      return { edit };
    });
    await edit;
    const query = { status: 'accepted', q: 'noor' } as const;
    expect((await employer.call(listApplicants, { query })).items).toMatchObject([{ id }]);
  },
);

test("questions written from an old copy leave a colleague's in place", async () => {
  const params = { id: await owner.post() };
  const ask = (question: string) =>
    owner.call(setQuestions, { params, body: { questions: [question], previous: { questions: [] } } });
  await ask('Why us?');
  await expect(ask('Why now?')).rejects.toMatchObject({ code: 'CHANGED_MEANWHILE' });
});
