import { reviewApplicant } from '@student-career/contract/console/applicants';
import { askToJoin, createInvite } from '@student-career/contract/chat/groups';
import { starMessage } from '@student-career/contract/chat/stars';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { answerApplications, createApplication } from '@student-career/contract/applying/applications';
import { verifyReceipt } from '@student-career/contract/applying/plan';
import { createFeedKey } from '@student-career/contract/catalogue/sources';
import { createConversation, getBadge, getConversation } from '@student-career/contract/chat/conversations';
import { reactToMessage, sendMessage, voteOnMessage } from '@student-career/contract/chat/messages';
import { createComment, createPost, likePost, listFeed } from '@student-career/contract/community/posts';
import { createClaim } from '@student-career/contract/console/claims';
import { rejectClaim } from '@student-career/contract/console/moderation';
import { createReport } from '@student-career/contract/console/reports';
import { saveUniversity } from '@student-career/contract/discovery/organisations';
import { markSeen, saveListing } from '@student-career/contract/discovery/saved';
import { saveSearch } from '@student-career/contract/discovery/saved-searches';
import { hideFromSearch } from '@student-career/contract/discovery/search';
import { createGoal, createTask, deleteTask } from '@student-career/contract/goals/goals';
import { getMe, updateMe } from '@student-career/contract/people/accounts';
import { requestEmailLink } from '@student-career/contract/people/auth';
import { deleteMe, exportMe } from '@student-career/contract/people/privacy';
import { blockPerson, followPerson } from '@student-career/contract/people/relations';
import { createMediaLink } from '@student-career/contract/platform/media';
import { HOUR_MS } from '@student-career/contract/platform/time';
import { sql } from 'kysely';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import { play } from '../../../testing/learning';
import { A_PDF, addListing, addOrganisation, signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';
import { addOwner } from '../../catalogue/organisations/ownership';
import type { ExportSection } from '../../platform/export-section';
import { exportSections, readSection } from './export';

/** In the leaver's name and address, and in everything that they write. */
const MARK = 'zqxmark';

/** Credentials, the server's own bookkeeping, and moderators' records. */
const NOT_EXPORTED = [
  'follower_counts',
  'allowance_days',
  'apple_grants',
  'approaches',
  'daily_quotas',
  'deleted_goal_items',
  'idempotency_keys',
  'media_passes',
  'moderation_log',
  'notification_actors',
  'outgoing_mail',
  'sessions',
];

const server = useTestServer();
let leaver: Tester;
let friend: Tester;
let directId: string;

const rowsOf = async <Row>(query: ReturnType<typeof sql<Row>>) => (await query.execute(server.ctx.db)).rows;

const tablesHolding = async (...needles: string[]) => {
  const tables = await rowsOf(
    sql<{ name: string }>`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const holding = [];
  for (const { name } of tables) {
    const found = sql`select from ${sql.table(name)} as stored where stored::text ~* ${needles.join('|')} limit 1`;
    if ((await rowsOf(found)).length > 0) holding.push(name);
  }
  return holding;
};

const tablesAboutPeople = async () => {
  const referring = sql<{ name: string }>`
    select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass`;
  return (await rowsOf(referring)).map(({ name }) => name);
};

const applyAndPlan = async () => {
  const employer = await signUpEmployer(server, { type: 'university' });
  const params = { id: await employer.post() };
  const cv = await leaver.upload(A_PDF, `${MARK}.pdf`);
  const body = { opportunityId: params.id, coverNote: MARK, cvUrl: cv.url };
  const application = await leaver.call(createApplication, { body }, { 'idempotency-key': 'apply' });
  await employer.call(answerApplications, { body: { ids: [application.id], status: 'reviewed' } });
  await employer.call(reviewApplicant, { params: { id: application.id }, body: { note: `Hello, ${MARK}` } });
  await leaver.call(createMediaLink, { params: { id: cv.url.replace('/media/', '') } });
  await leaver.call(saveListing, { params, body: { note: MARK } });
  await leaver.call(markSeen, { params });
  await leaver.call(hideFromSearch, { params });
  await leaver.call(saveUniversity, { params: { id: employer.orgId } });
  await leaver.call(saveSearch, { body: { name: MARK, criteria: { q: MARK } as never } });

  await play(server, leaver, 'cv-quiz');
  await leaver.call(verifyReceipt, { body: { receipt: 'test:leaver' } });
  const goal = await leaver.call(createGoal, { body: { title: MARK, category: 'career' } });
  const addTask = () => leaver.call(createTask, { params: { id: goal.id }, body: { description: MARK } });
  await addTask();
  await leaver.call(deleteTask, { params: { id: (await addTask()).id } });
};

/** Written directly, since making these takes Apple's and Google's side of the exchange. */
const linkStores = async () => {
  const { db } = server.ctx;
  const userId = leaver.id;
  await db.insertInto('appleGrants').values({ userId, refreshToken: 'token', clientId: 'app' }).execute();
  await db
    .insertInto('storePurchases')
    .values({ userId, store: 'play', reference: MARK, status: 'active', premiumUntil: server.now })
    .execute();
};

const claimOrganisations = async () => {
  const moderator = await server.signUp({ role: 'moderator' });
  const orgId = await addOrganisation(server.ctx);
  await addOwner(server.ctx, leaver.id, orgId);
  await addListing(server.ctx, orgId);
  await leaver.call(createFeedKey, { params: { id: orgId } });
  await server.ctx.db
    .insertInto('sources')
    .values({ name: 'board', options: '{}', ownerId: leaver.id })
    .execute();
  await leaver.call(createClaim, {
    body: { orgName: 'A draft', evidenceUrl: (await leaver.upload(A_PDF)).url },
  });
  const { id } = await leaver.call(createClaim, { body: { orgName: 'Another draft' } });
  await moderator.call(rejectClaim, { params: { id }, body: { reason: `${MARK} does not work there` } });
};

const talk = async () => {
  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const image = async () => (await leaver.upload(picture)).url;
  const [stranger, pest] = [await server.signUp(), await server.signUp()];
  await leaver.call(updateMe, { body: { avatarUrl: await image() } });
  await leaver.call(followPerson, { params: { userId: friend.id } });
  await friend.call(followPerson, { params: { userId: leaver.id } });
  await leaver.call(blockPerson, { params: { userId: pest.id } });
  await leaver.call(createConversation, { body: { memberIds: [stranger.id] } });

  const club = {
    name: 'Club',
    memberIds: [],
    listed: { description: '', orgId: await addOrganisation(server.ctx) },
  };
  await leaver.call(createInvite, {
    params: await leaver.call(createConversation, { body: club }),
    body: {},
  });
  await leaver.call(askToJoin, { params: await stranger.call(createConversation, { body: club }) });

  const start = (name?: string) =>
    friend.call(
      createConversation,
      { body: { memberIds: [leaver.id], name } },
      { 'idempotency-key': `start ${name}` },
    );
  directId = (await start()).id;
  for (const id of [directId, (await start('Study group')).id]) {
    const sent = await leaver.call(sendMessage, {
      params: { id },
      body: { text: MARK, imageUrl: await image() },
    });
    const reply = await friend.call(sendMessage, {
      params: { id },
      body: {
        text: 'Yes',
        replyToId: sent.id,
        mentions: [leaver.id],
        poll: { question: 'Hello?', options: ['A', 'B'] },
      },
    });
    await leaver.call(voteOnMessage, { params: { id: reply.id }, body: { options: [1] } });
    await leaver.call(starMessage, { params: { id: reply.id }, body: { starred: true } });
    await leaver.call(reactToMessage, { params: { id: reply.id }, body: { emoji: '👍' } });
    await leaver.call(sendMessage, { params: { id }, body: { text: `${MARK}, unread` } });
  }

  const theirs = await friend.call(createPost, { body: { text: 'Hello' } });
  const own = await leaver.call(createPost, { body: { text: MARK, mediaUrls: [await image()] } });
  await friend.call(createPost, { body: { repostOf: own.id } });
  await leaver.call(likePost, { params: { id: theirs.id } });
  await leaver.call(createComment, { params: { id: theirs.id }, body: { text: MARK } });
  await leaver.call(createReport, {
    body: { targetType: 'post', targetId: theirs.id, reason: `Spam, says ${MARK}` },
  });
  await friend.call(createReport, { body: { targetType: 'post', targetId: own.id, reason: 'Spam' } });
};

beforeAll(async () => {
  leaver = await server.signUp({ name: `Lee ${MARK}`, email: `${MARK}@example.org`, role: 'professional' });
  friend = await server.signUp();
  await server.nobody.call(requestEmailLink, { body: { email: leaver.email } });
  await applyAndPlan();
  await linkStores();
  await claimOrganisations();
  await talk();

  // Jobs write notices and mail for other people.
  server.advance(2 * HOUR_MS);
  const jobs = server.ctx.features.flatMap((feature) => feature.jobs ?? []);
  for (const { name } of jobs) if (!/^(deliver|forget)-/.test(name)) await server.runJob(name);
});

test('the leaver has rows in every table that refers to people, so that a new table cannot be forgotten', async () => {
  const used = await tablesHolding(leaver.id);
  expect((await tablesAboutPeople()).filter((name) => !used.includes(name))).toEqual([]);
});

test('every foreign key has an index, so that no deletion reads a whole table', async () => {
  const unindexed = sql`
    select conname from pg_constraint
    where contype = 'f' and connamespace = current_schema()::regnamespace and not exists (
      select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]
        and (indpred is null or pg_get_expr(indpred, indrelid) like '%IS NOT NULL)'))`;
  expect(await rowsOf(unindexed)).toEqual([]);
});

test('the download covers each of those tables that is not withheld, and nothing of other people', async () => {
  const classified = [
    ...exportSections(server.ctx).map(([name, { table = name }]) => table),
    ...NOT_EXPORTED,
  ];
  expect((await tablesAboutPeople()).filter((name) => !classified.includes(name))).toEqual([]);

  const { data } = await leaver.call(exportMe);
  expect(Object.keys(data).filter((name) => data[name].length === 0)).toEqual([]);
  expect(data).toMatchObject({
    applications: [
      { cover_note: MARK, listing_title: expect.any(String), organisation_name: expect.any(String) },
    ],
    follows: [{ followee_id: friend.id, followee_name: 'Test Student' }],
    posts: [{ text: MARK, media_urls: [expect.stringMatching('^/media/')] }],
    reactions: expect.arrayContaining([
      expect.objectContaining({ emoji: '👍', conversation_name: 'Study group' }),
    ]),
  });
  expect(JSON.stringify(data)).not.toMatch(new RegExp(`${friend.email}|Hello|"Yes"`));
});

test('the download is the same whatever the size of its pages', async () => {
  const rowsIn = async (name: string, section: ExportSection) =>
    (await Readable.from(readSection(server.ctx, leaver.id, name, section)).toArray()).flat();
  for (const [name, section] of exportSections(server.ctx)) {
    expect(await rowsIn(name, { ...section, rowsPerPage: 1 }), name).toEqual(await rowsIn(name, section));
  }
});

test('deleting needs the word, and then leaves nothing personal in any table or file', async () => {
  await expect(leaver.call(deleteMe, { body: { confirm: 'delete' } })).rejects.toThrow(
    'Type DELETE to confirm',
  );
  expect((await friend.call(getBadge)).badge).toBe(4);

  await leaver.call(deleteMe, { body: { confirm: 'DELETE' } });
  expect(await tablesHolding(leaver.id, MARK)).toEqual([]);
  expect(await readdir(join(server.ctx.config.dataDir, 'media'))).toEqual([]);
  await expect(leaver.call(getMe)).rejects.toMatchObject({ status: 401 });

  expect((await friend.call(getBadge)).badge).toBe(0);
  expect(await friend.call(getConversation, { params: { id: directId } })).toMatchObject({
    title: 'Deleted user',
    canSend: false,
  });
  expect((await friend.call(listFeed)).items.at(-1)).toMatchObject({
    text: 'Hello',
    likeCount: 0,
    commentCount: 0,
  });
  expect(await server.ctx.db.selectFrom('applications').selectAll().execute()).toMatchObject([
    { userId: null, coverNote: '', cvUrl: null, status: 'reviewed' },
  ]);
});
