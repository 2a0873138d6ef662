import { createApplication } from '@student-career/contract/applying/applications';
import { BLANK_LISTING, getListing } from '@student-career/contract/catalogue/listings';
import { createComment, createPost, getPost, listComments } from '@student-career/contract/community/posts';
import { createClaim, listClaims } from '@student-career/contract/console/claims';
import {
  createListing,
  publishDrafts,
  publishListing,
  unpublishListing,
} from '@student-career/contract/console/listings';
import * as queue from '@student-career/contract/console/moderation';
import { createReport } from '@student-career/contract/console/reports';
import type { ReportTargetType } from '@student-career/contract/console/reports';
import { getWorkspace, updatePage } from '@student-career/contract/console/workspace';
import { getMe } from '@student-career/contract/people/accounts';
import { listNotifications } from '@student-career/contract/platform/notifications';
import { beforeAll, describe, expect, test } from 'vitest';

import { A_PDF, addListing, addOrganisation, signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';
import { closeListings } from '../../catalogue/listings/close';
import { history } from '../../chat/testing/calls';
import { say, signUpCircle, startChat } from '../../chat/testing/device';
import { readAccount } from '../../people/accounts/store';
import { openSession } from '../../people/auth/sessions';
import { deleteAccount } from '../../people/privacy/delete-account';
import { toJson } from '../../platform/database/tables';
import { deliverQueuedMail } from '../../platform/notifications/outbox';

const server = useTestServer();
let moderator: Tester;

beforeAll(async () => {
  moderator = await server.signUp({ role: 'moderator', name: 'Noor' });
});

const refused = (call: Promise<unknown>, code: string) => expect(call).rejects.toMatchObject({ code });
const lastNotice = async (person: Tester) => (await person.call(listNotifications)).items[0];
const lastEntry = async () => (await moderator.call(queue.listModerationLog)).items[0];
const waiting = async (id: string) =>
  (await moderator.call(queue.listWaitingClaims)).items.find((claim) => claim.id === id);
const approve = ({ id, orgId }: { id: string; orgId: string }) =>
  moderator.call(queue.approveClaim, { params: { id }, body: { orgId } });

const claimWithDraft = async (orgName: string) => {
  const educator = await server.signUp({ role: 'educator', name: 'Helen' });
  const evidence = await educator.upload(A_PDF, 'letter.pdf');
  const claim = await educator.call(createClaim, { body: { orgName, evidenceUrl: evidence.url } });
  const body = { ...BLANK_LISTING, kind: 'program' as const, title: 'MSc Maps' };
  const { id } = await educator.call(createListing, { params: { id: claim.orgId }, body });
  return { educator, claim, program: { params: { id } } };
};

const report = async (targetType: ReportTargetType, targetId: string, reason = 'Asks for a fee') =>
  (await server.signUp()).call(createReport, { body: { targetType, targetId, reason } });
const cases = async () => (await moderator.call(queue.listReportCases)).items;
const decide = (id: string, verdict: queue.Verdict) =>
  moderator.call(queue.decideReport, { params: { id }, body: { verdict, reason: 'Fees are not allowed' } });

test('every route of the queue is for moderators only', async () => {
  const owner = await signUpEmployer(server);
  const routes = [queue].flatMap(Object.values).filter((value) => value.path);
  expect(routes).toHaveLength(11);
  for (const route of routes) {
    await refused(owner.call(route, { params: { id: owner.id, userId: owner.id } }), 'FORBIDDEN');
  }
});

describe('verification', () => {
  test('a program stays a draft through a rejection, and opens after approval', async () => {
    const { educator, claim, program } = await claimWithDraft('Fell College');
    expect(await waiting(claim.id)).toMatchObject({ email: educator.email, organisation: { isNew: true } });
    expect((await moderator.fetch(claim.evidenceUrl!)).status).toBe(200);
    await refused(educator.call(publishListing, program), 'NOT_VERIFIED');
    await refused(educator.call(publishDrafts, { params: { id: claim.orgId } }), 'NOT_VERIFIED');

    const params = { id: claim.id };
    await refused(moderator.call(queue.rejectClaim, { params, body: { reason: ' ' } }), 'INVALID_INPUT');
    await moderator.call(queue.rejectClaim, { params, body: { reason: 'The letter is unsigned' } });
    await refused(approve(claim), 'CONFLICT');
    expect((await educator.call(listClaims)).items).toMatchObject([{ reason: 'The letter is unsigned' }]);
    expect((await lastNotice(educator)).body).toBe('The letter is unsigned');
    expect((await educator.call(getListing, program)).status).toBe('draft');

    await approve(await educator.call(createClaim, { body: { orgName: 'Fell College' } }));
    expect((await educator.call(publishListing, program)).status).toBe('open');
    expect((await lastNotice(educator)).title).toBe('You are verified for Fell College');
    expect(await lastEntry()).toMatchObject({
      action: 'approve',
      moderatorName: 'Noor',
      personName: 'Helen',
    });
  });

  test('two drafts of one name become one page, and only with the moderator knowing', async () => {
    const claimants = [await claimWithDraft('The Tarn School'), await claimWithDraft('tarn school')];
    const pages = [
      { about: 'First', ranking: 7 },
      { about: 'Second', city: 'Keswick' },
    ];
    for (const [at, { educator, claim }] of claimants.entries()) {
      const params = { id: claim.orgId };
      const { page } = await educator.call(getWorkspace, { params });
      await educator.call(updatePage, { params, body: { ...page, ...pages[at] } });
    }
    const results = await Promise.allSettled(claimants.map(({ claim }) => approve(claim)));
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);

    const won = results.findIndex(({ status }) => status === 'fulfilled');
    const { orgId } = claimants[won].claim;
    const { educator, claim, program } = claimants[1 - won];
    expect((await waiting(claim.id))?.organisation).toMatchObject({ id: orgId, isNew: false, owners: 1 });
    await approve({ id: claim.id, orgId });

    expect(await educator.call(getMe)).toMatchObject({ verified: true, orgId });
    expect(await educator.call(publishListing, program)).toMatchObject({ orgId, status: 'open' });
    const { page } = await educator.call(getWorkspace, { params: { id: orgId } });
    expect(page).toMatchObject({ about: pages[won].about, ranking: 7, city: 'Keswick' });
    const named = server.ctx.db.selectFrom('organisations').select('id').where('nameKey', '=', 'tarn school');
    expect(await named.execute()).toEqual([{ id: orgId }]);
  });
});

describe('reports', () => {
  test('reports about one listing are one case, and its owner cannot undo the hiding', async () => {
    const owner = await signUpEmployer(server);
    const listing = { params: { id: await owner.post({ description: 'Send us $50.' }) } };
    const { id } = await report('listing', listing.params.id);
    await report('listing', listing.params.id, 'Scam');
    expect((await moderator.call(queue.listReportCases)).items).toMatchObject([
      {
        id,
        count: 2,
        reasons: ['Asks for a fee', 'Scam'],
        versions: [{ text: 'Send us $50.' }],
        author: { id: owner.id },
      },
    ]);

    await decide(id, 'hide');
    await refused(decide(id, 'dismiss'), 'CONFLICT');
    expect((await moderator.call(queue.listReportCases)).items).toEqual([]);
    expect((await lastNotice(owner)).body).toContain('Fees are not allowed');
    await refused((await server.signUp()).call(getListing, listing), 'NOT_FOUND');
    await refused(owner.call(publishListing, listing), 'FORBIDDEN');
    await refused(owner.call(unpublishListing, listing), 'FORBIDDEN');

    expect((await moderator.call(queue.listTakedowns)).items).toMatchObject([{ id, text: 'Send us $50.' }]);
    await moderator.call(queue.restoreTakedown, { params: { id } });
    expect((await moderator.call(queue.listTakedowns)).items).toEqual([]);
    expect((await owner.call(publishListing, listing)).status).toBe('open');
  });

  test('going back to draft before the verdict does not dodge it, even by publishing all drafts', async () => {
    const owner = await signUpEmployer(server);
    const listing = { params: { id: await owner.post() } };
    const { id } = await report('listing', listing.params.id);
    await owner.call(unpublishListing, listing);
    await decide(id, 'hide');
    await refused(owner.call(publishListing, listing), 'FORBIDDEN');

    await owner.post({ status: 'draft', deadline: '2027-01-01' });
    const ready = { params: { id: await owner.post({ status: 'draft' }) } };
    expect(await owner.call(publishDrafts, { params: { id: owner.orgId } })).toEqual({ published: 1 });
    expect((await owner.call(getListing, ready)).status).toBe('open');
  });

  test('restoring reopens an ownerless listing, unless it had closed before it was hidden', async () => {
    const orgId = await addOrganisation(server.ctx);
    const [open, filled] = [await addListing(server.ctx, orgId), await addListing(server.ctx, orgId)];
    await closeListings(server.ctx, [filled], 'source');
    for (const [listingId, status] of [
      [open, 'open'],
      [filled, 'closed'],
    ]) {
      const { id } = await report('listing', listingId);
      await decide(id, 'hide');
      await moderator.call(queue.restoreTakedown, { params: { id } });
      expect((await moderator.call(getListing, { params: { id: listingId } })).status).toBe(status);
    }
  });

  test('three reporters hide a post, and after a dismissal only a moderator can', async () => {
    const [author, reader] = [await server.signUp(), await server.signUp()];
    const params = { id: (await author.call(createPost, { body: { text: 'Buy my notes' } })).id };
    const { id } = await report('post', params.id);
    await report('post', params.id);
    expect((await reader.call(getPost, { params })).text).toBe('Buy my notes');
    await report('post', params.id);
    await refused(reader.call(getPost, { params }), 'NOT_FOUND');
    expect(await cases()).toMatchObject([
      { id, count: 3, autoHidden: true, author: { id: author.id }, versions: [{ text: 'Buy my notes' }] },
    ]);
    const aboutIt = { body: expect.stringContaining('“Buy my notes”'), link: `/posts/${params.id}` };
    expect(await lastNotice(author)).toMatchObject({ title: 'Your post is hidden for now', ...aboutIt });
    await decide(id, 'dismiss');
    expect(await lastNotice(author)).toMatchObject({ title: 'Your post is visible again', ...aboutIt });

    for (let count = 0; count < 3; count++) await report('post', params.id);
    expect((await reader.call(getPost, { params })).text).toBe('Buy my notes');
    const [again] = await cases();
    expect(again).toMatchObject({ count: 3, autoHidden: false });
    await decide(again.id, 'hide');
    expect(await lastNotice(author)).toMatchObject({ title: 'A moderator has hidden your post', ...aboutIt });
    const late = { targetType: 'post' as const, targetId: params.id, reason: 'Spam', createdAt: server.now };
    const snapshot = toJson({ title: 'Post', text: '', mediaUrls: [], link: null });
    const raced = server.ctx.db
      .insertInto('reports')
      .values({ ...late, snapshot })
      .returning('id');
    await decide((await raced.executeTakeFirstOrThrow()).id, 'dismiss');
    await refused(reader.call(getPost, { params }), 'NOT_FOUND');
  });

  test('suspending a reporter drops their reports, and brings back what needed them to be hidden', async () => {
    const [author, pest] = [await server.signUp(), await server.signUp({ email: 'pest@example.org' })];
    const alias = await server.signUp({ email: 'pest+2@example.org' });
    const ids = [];
    for (const reporters of [[pest], [pest, alias]]) {
      const { id: targetId } = await author.call(createPost, { body: { text: 'Harmless' } });
      for (const reporter of reporters)
        await reporter.call(createReport, { body: { targetType: 'post', targetId, reason: 'Spam' } });
      for (let count = 0; count < 2; count++) await report('post', targetId);
      ids.push(targetId);
    }
    await decide((await report('user', pest.id)).id, 'suspend');
    const posts = await Promise.all(ids.map((id) => author.call(getPost, { params: { id } })));
    expect(posts).toMatchObject([{ hidden: false }, { hidden: true }]);
    const left = await cases();
    expect(left).toMatchObject([
      { count: 2, autoHidden: false },
      { count: 3, autoHidden: true },
    ]);
    for (const { id } of left) await decide(id, 'dismiss');
    await moderator.call(queue.liftSuspension, { params: { userId: pest.id } });
  });

  test('a reported comment can be hidden and restored', async () => {
    const [author, reader] = [await server.signUp(), await server.signUp()];
    const params = { id: (await reader.call(createPost, { body: { text: 'Any tips?' } })).id };
    const comment = await author.call(createComment, { params, body: { text: 'Give up' } });
    const { id } = await report('comment', comment.id);
    expect(await cases()).toMatchObject([{ id, author: { id: author.id }, versions: [{ text: 'Give up' }] }]);
    await decide(id, 'hide');
    expect((await reader.call(listComments, { params })).items).toEqual([]);
    await moderator.call(queue.restoreTakedown, { params: { id } });
    expect((await reader.call(listComments, { params })).items).toMatchObject([{ text: 'Give up' }]);
  });

  test('a moderator sees the reported message and no other, and hiding deletes it', async () => {
    const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
    const conversation = await startChat(amara, [mei]);
    const quoted = await say(mei, conversation, 'Private');
    const { id: targetId } = await say(amara, conversation, { text: 'Rude', replyToId: quoted.id });
    const { id } = await mei.call(createReport, {
      body: { targetType: 'message', targetId, reason: 'Abuse' },
    });
    expect(await cases()).toMatchObject([{ id, author: { id: amara.id }, versions: [{ text: 'Rude' }] }]);
    expect(JSON.stringify(await cases())).not.toMatch(new RegExp(`Private|${conversation.id}`));
    await refused(history(moderator, conversation), 'NOT_FOUND');
    await decide(id, 'hide');
    expect(await history(mei, conversation)).toMatchObject([{ text: 'Private' }, { deleted: true }]);
  });

  test('suspending ends sessions, closes ownerless listings with a refund, and can be lifted', async () => {
    const [owner, student] = [await signUpEmployer(server), await server.signUp()];
    const [reported, other] = [await owner.post(), await owner.post()];
    await student.call(createApplication, { body: { opportunityId: other } });
    await decide((await report('listing', reported)).id, 'suspend');

    await refused(owner.call(getMe), 'UNAUTHENTICATED');
    expect((await student.call(getListing, { params: { id: other } })).status).toBe('closed');
    expect((await student.call(getMe)).coins).toBe(15);
    await deliverQueuedMail(server.ctx);
    expect(server.mail.at(-1)).toMatchObject({ to: owner.email, subject: 'Your account is suspended' });
    expect((await moderator.call(queue.listSuspensions)).items).toMatchObject([{ id: owner.id }]);

    await moderator.call(queue.liftSuspension, { params: { userId: owner.id } });
    const { user } = await openSession(server.ctx, await readAccount(server.ctx, owner.id));
    expect(user).toMatchObject({ verified: false, orgId: null });
    await deleteAccount(server.ctx, owner.id);
    expect(await lastEntry()).toMatchObject({ action: 'unsuspend', moderatorName: 'Noor', personName: null });
    const { items } = await moderator.call(queue.listModerationLog);
    expect(items.slice(1, 3)).toMatchObject([
      { action: 'suspend', reason: null },
      { action: 'hide', subject: null, reason: null },
    ]);
  });

  test('a moderator is not suspended, and the report stays open', async () => {
    const { id } = await report('user', moderator.id);
    await refused(decide(id, 'suspend'), 'FORBIDDEN');
    await decide(id, 'dismiss');
  });
});
