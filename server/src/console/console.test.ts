import {
  answerApplications,
  createApplication,
  withdrawApplication,
} from '@student-career/contract/applying/applications';
import {
  BLANK_LISTING,
  closeListing,
  getListing,
  renewListings,
} from '@student-career/contract/catalogue/listings';
import * as people from '@student-career/contract/console/applicants';
import { createClaim } from '@student-career/contract/console/claims';
import type { Claim } from '@student-career/contract/console/claims';
import * as listings from '@student-career/contract/console/listings';
import { approveClaim, rejectClaim } from '@student-career/contract/console/moderation';
import * as pages from '@student-career/contract/console/workspace';
import { getMe, updateMe, updatePreferences } from '@student-career/contract/people/accounts';
import { listNotifications } from '@student-career/contract/platform/notifications';
import { DAY_MS } from '@student-career/contract/platform/time';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { A_PDF, addOrganisation, signUpEmployer } from '../../testing/listings';
import type { Employer } from '../../testing/listings';
import { useTestServer } from '../../testing/server';
import type { Tester } from '../../testing/server';
import { addOwner } from '../catalogue/organisations/ownership';
import { deliverQueuedMail } from '../platform/notifications/outbox';

const server = useTestServer();

const form = (values = {}) => ({ ...BLANK_LISTING, title: 'Analyst', ...values });
const draft = (owner: Employer, values = {}) =>
  owner.call(listings.createListing, { params: { id: owner.orgId }, body: form(values) });
const edit = (owner: Tester, id: string, values = {}) =>
  owner.call(listings.updateListing, { params: { id }, body: form(values) });
const publish = (owner: Tester, id: string) => owner.call(listings.publishListing, { params: { id } });
const apply = (student: Tester, opportunityId: string, values = {}) =>
  student.call(createApplication, { body: { opportunityId, coverNote: 'Hello', ...values } });
const applicants = async (owner: Tester, query = {}) =>
  (await owner.call(people.listApplicants, { query })).items;
const pageOf = async (owner: Tester, id: string) =>
  (await owner.call(pages.getWorkspace, { params: { id } })).page;
const refused = (call: Promise<unknown>, code: string) => expect(call).rejects.toMatchObject({ code });

describe('listings', () => {
  const shared = {
    description: '## Work\n\n- Charts',
    requirements: 'Curiosity',
    locations: [{ city: 'Austin', region: 'Texas', country: 'US' }],
    degreeLevel: 'undergrad',
    minGpa: 3.2,
    durationMonths: 6,
    startsOn: '2027-09-01',
    deadline: '2027-03-01',
    deadlineNote: 'Rolling',
    moneyNote: 'Plus travel',
    subject: 'law',
    applyUrl: 'https://example.org/a',
  };
  const money = { min: 25.5, max: 30, currency: 'USD', period: 'month' };
  const byKind = {
    job: { pay: money, employmentType: 'parttime', entryLevel: true, minYears: 0, visa: 'sponsors' },
    internship: { workMode: 'remote', remoteAnywhere: true },
    program: {
      tuition: money,
      modules: ['Law'],
      languages: ['Welsh'],
      intakes: [1, 9],
      studyModes: ['online'],
    },
    scholarship: { award: money, basis: 'need', countries: ['KE'], deadlineRecurs: true },
  };

  test.each(Object.entries(byKind))('%s: every field reaches Detail and the editor', async (kind, own) => {
    const owner = await signUpEmployer(server);
    const { id, form: saved } = await draft(owner, { kind, ...shared, ...own });
    expect(saved).toMatchObject({ ...shared, ...own });
    await publish(owner, id);
    const listing = await (await server.signUp()).call(getListing, { params: { id } });
    expect(listing).toMatchObject({
      countries: ['US'],
      ...shared,
      ...own,
      postedAt: server.now.toISOString(),
    });
  });

  test('markup is cleaned, and the fields of other kinds are dropped', async () => {
    const description = '<p>R&amp;D</p><script>alert(1)</script><img src="https://example.org/x.png">';
    const listing = await draft(await signUpEmployer(server), { description, tuition: { ...money, max: 1 } });
    expect(listing.form).toMatchObject({ description: 'R&D', tuition: null });
    await refused(draft(await signUpEmployer(server), { pay: { ...money, max: 1 } }), 'INVALID_INPUT');
  });

  test('an entry-level listing that asks for years warns its poster, until the sentence goes', async () => {
    const owner = await signUpEmployer(server);
    const description = 'You have at least five years of experience.';
    const listing = await draft(owner, { entryLevel: true, description });
    expect(listing).toMatchObject({
      minYears: 5,
      warning: expect.stringMatching(/5\+ years.*at least five/),
    });
    expect((await edit(owner, listing.id, { ...listing.form, minYears: 0 })).warning).toContain('5+ years');
    const mended = await edit(owner, listing.id, { ...listing.form, description: 'We teach you.' });
    expect(mended).toMatchObject({ minYears: null, warning: null });
  });

  test("a deadline ends in its poster's zone, and a colleague's edit does not move it", async () => {
    const [owner, colleague] = [
      await signUpEmployer(server),
      await server.signUp({ timeZone: 'Asia/Tokyo' }),
    ];
    await addOwner(server.ctx, colleague.id, owner.orgId);
    await owner.call(updateMe, { body: { timeZone: 'America/Los_Angeles' } });
    const { id } = await draft(owner, { deadline: '2027-01-19' });
    await publish(owner, id);
    const edited = await edit(colleague, id, { title: 'Analyst II', deadline: '2027-01-19' });
    expect(edited.expiresAt).toBe('2027-01-20T08:00:00.000Z');
    await refused(edit(owner, id, { deadline: '2027-01-01' }), 'CONFLICT');
    await refused(publish(owner, (await draft(owner, { deadline: '2027-01-01' })).id), 'CONFLICT');
  });

  test('an application fixes the kind and basis, and rules out draft and deletion', async () => {
    const owner = await signUpEmployer(server);
    const id = await owner.post({ kind: 'scholarship', basis: 'merit' });
    const params = { id };
    expect((await owner.call(listings.unpublishListing, { params })).status).toBe('draft');
    await publish(owner, id);
    await apply(await server.signUp(), id);
    await refused(edit(owner, id, { kind: 'job' }), 'CONFLICT');
    await refused(edit(owner, id, { kind: 'scholarship', basis: 'need' }), 'CONFLICT');
    await refused(owner.call(listings.unpublishListing, { params }), 'CONFLICT');
    await refused(owner.call(listings.deleteDraft, { params }), 'CONFLICT');
    await owner.call(closeListing, { params });
    expect(await publish(owner, id)).toMatchObject({ status: 'open', applicants: 1, unreviewed: 0 });
  });

  test('the list follows the clock, and offers what is ending for renewal', async () => {
    const owner = await signUpEmployer(server);
    const params = { id: owner.orgId };
    const [undated, lapsing] = [await owner.post(), await owner.post({ deadline: '2027-02-01' })];
    const [kept, dropped] = [await draft(owner), await draft(owner)];
    await owner.call(listings.deleteDraft, { params: { id: dropped.id } });
    server.advance(85 * DAY_MS);
    for (const [status, id] of [
      ['open', undated],
      ['closed', lapsing],
      ['draft', kept.id],
    ] as const) {
      const { items } = await owner.call(listings.listManagedListings, { params, query: { status } });
      expect(items).toMatchObject([{ id, status }]);
    }
    expect((await owner.call(pages.getWorkspace, { params })).endingIds).toEqual([undated]);
    await owner.call(renewListings, { body: { ids: [undated] } });
    expect((await owner.call(pages.getWorkspace, { params })).endingIds).toEqual([]);
  });
});

describe('applicants', () => {
  test('boosted ones come first across pages, and only what was agreed is shared', async () => {
    const owner = await signUpEmployer(server);
    const [job, bursary] = [await owner.post(), await owner.post({ kind: 'scholarship', basis: 'need' })];
    const [ada, ben] = [await server.signUp({ gpa: 3.5, needFlag: true, coins: 50 }), await server.signUp()];
    const cv = await ada.upload(A_PDF, 'cv.pdf');
    const boosted = await apply(ada, job, { boosted: true, cvUrl: cv.url });
    const [needy, plain] = [await apply(ada, bursary), await apply(ben, job)];

    const first = await owner.call(people.listApplicants, { query: { limit: 1 } });
    expect([...first.items, ...(await applicants(owner, { cursor: first.nextCursor }))]).toMatchObject([
      { id: boosted.id, coverNote: 'Hello', cvUrl: cv.url, email: ada.email, gpa: 3.5, needFlag: null },
      { id: plain.id },
      { id: needy.id, needFlag: true },
    ]);

    await ada.call(withdrawApplication, { params: { id: boosted.id } });
    await server.ctx.db.deleteFrom('users').where('id', '=', ben.id).execute();
    const nothing = { coverNote: '', cvUrl: null, email: null, gpa: null };
    expect(await applicants(owner, { listingId: job })).toMatchObject([
      { ...nothing, status: 'withdrawn' },
      { ...nothing, person: null },
    ]);
    const { csv } = await owner.call(people.exportApplicants, { query: { listingId: job } });
    expect(csv).toContain('Deleted user');
    expect(csv).not.toMatch(/Hello|@/);
  });

  test('owners get one notice for a rush, and one mail a day unless they turned it off', async () => {
    const [owner, quiet] = [
      await signUpEmployer(server),
      await server.signUp({ emailApplicationUpdates: false }),
    ];
    await addOwner(server.ctx, quiet.id, owner.orgId);
    const job = await owner.post();
    for (let count = 0; count < 2; count++) await apply(await server.signUp(), job);
    for (const name of ['announce-applicants', 'mail-new-applicants']) {
      await server.runJob(name);
      await server.runJob(name);
    }
    await deliverQueuedMail(server.ctx);
    expect((await quiet.call(listNotifications)).items).toMatchObject([{ body: '2 new applicants.' }]);
    expect(server.mail.filter(({ to }) => to === owner.email || to === quiet.email)).toMatchObject([
      { to: owner.email, subject: 'You have 2 new applicants' },
    ]);
  });

  test('only verified educators find students, and only those who opted in', async () => {
    const educator = await signUpEmployer(server, { type: 'university' });
    const willing = [await server.signUp({ country: 'KE', interests: ['law'] }), await server.signUp()];
    for (const student of willing)
      await student.call(updatePreferences, { body: { openToUniversities: true } });
    const first = await educator.call(people.listProspects, { query: { limit: 1 } });
    const rest = await educator.call(people.listProspects, { query: { cursor: first.nextCursor! } });
    expect([...first.items, ...rest.items].map(({ id }) => id).sort()).toEqual(
      willing.map(({ id }) => id).sort(),
    );
    const query = { country: 'KE', interest: 'law', q: 'test' } as const;
    expect((await educator.call(people.listProspects, { query })).items).toMatchObject([
      { id: willing[0].id },
    ]);
    await refused((await server.signUp({ role: 'educator' })).call(people.listProspects), 'NOT_VERIFIED');
    await refused((await signUpEmployer(server)).call(people.listProspects), 'NOT_VERIFIED');
  });
});

describe('editing beside somebody else', () => {
  test('a listing takes only the changed fields, and refuses one that has changed meanwhile', async () => {
    const owner = await signUpEmployer(server);
    const { id } = await draft(owner, { description: 'Needs 3+ years of experience.' });
    const change = (body: object) => owner.call(listings.changeListing, { params: { id }, body });
    const pay = { min: 20, max: 20, currency: 'EUR', period: 'hour' };
    await change({ pay, previous: { pay: null } });
    await change({ title: 'Clerk', previous: { title: 'Analyst' } });
    // As after a lost answer.
    await change({ title: 'Clerk', previous: { title: 'Analyst' } });
    await refused(
      change({ title: 'Typist', subject: 'law', previous: { title: 'Analyst' } }),
      'CHANGED_MEANWHILE',
    );
    await refused(change({ pay: { ...pay, currency: 'EUO' } }), 'INVALID_INPUT');
    expect(await change({ applyUrl: 'www.example.org/a', previous: { applyUrl: null } })).toMatchObject({
      minYears: 3,
      form: { title: 'Clerk', pay, minYears: null, applyUrl: 'https://www.example.org/a' },
    });
  });

  test('of two changes to one field of a page or a profile, made at once, one is refused', async () => {
    const owner = await signUpEmployer(server);
    const params = { id: owner.orgId };
    const { name } = await owner.call(getMe);
    const outcomes = await Promise.allSettled(
      ['Leeds', 'York'].flatMap((word) => [
        owner.call(pages.changePage, { params, body: { city: word, previous: { city: null } } }),
        owner.call(updateMe, { body: { name: word, previous: { name } } }),
      ]),
    );
    const codes = outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? outcome.reason.code : []));
    expect(codes).toEqual(['CHANGED_MEANWHILE', 'CHANGED_MEANWHILE']);

    const { city } = await pageOf(owner, owner.orgId);
    const { page } = await owner.call(pages.changePage, { params, body: { website: 'example.org' } });
    expect(page).toMatchObject({ city, website: 'https://example.org' });
    await refused(
      owner.call(pages.changePage, { params, body: { website: 'javascript:a.bc' } }),
      'INVALID_INPUT',
    );
  });
});

describe('claims', () => {
  const decide = async ({ id, orgId }: Claim, verdict: 'approve' | 'reject') => {
    const moderator = await server.signUp({ role: 'moderator' });
    if (verdict === 'approve') await moderator.call(approveClaim, { params: { id }, body: { orgId } });
    else await moderator.call(rejectClaim, { params: { id }, body: { reason: 'No such name' } });
  };
  const misspelt = async (orgName: string) => {
    const educator = await server.signUp({ role: 'educator', country: 'US' });
    const claim = await educator.call(createClaim, { body: { orgName } });
    await educator.call(listings.createListing, { params: { id: claim.orgId }, body: form() });
    const titlesIn = async (id: string) =>
      (await educator.call(listings.listManagedListings, { params: { id } })).items.map(({ title }) => title);
    return { educator, claim, draftId: claim.draftId, titlesIn };
  };

  test('an id picks among namesakes, and brings a rejected claim’s drafts along on approval', async () => {
    const named = { name: 'Lincoln University', type: 'university' as const };
    await addOrganisation(server.ctx, { ...named, country: 'US' });
    const orgId = await addOrganisation(server.ctx, { ...named, country: 'NZ' });
    const { educator, claim, draftId, titlesIn } = await misspelt('Lincon University');
    await decide(claim, 'reject');

    const stranger = await server.signUp({ role: 'educator' });
    await refused(stranger.call(createClaim, { body: { orgName: 'Mine', draftId } }), 'NOT_FOUND');
    await refused(stranger.call(createClaim, { body: { orgName: 'Mine', orgId: draftId } }), 'NOT_FOUND');

    const again = await educator.call(createClaim, { body: { orgName: named.name, orgId, draftId } });
    expect(again).toMatchObject({ orgId, draftId });
    await refused(titlesIn(orgId), 'NOT_FOUND');
    await decide(again, 'approve');
    expect(await titlesIn(orgId)).toEqual(['Analyst']);
    expect((await educator.call(pages.listManagedOrganisations)).items).toMatchObject([{ id: orgId }]);
  });

  test('a corrected name renames the draft, and cannot be approved under the old one', async () => {
    const { educator, claim, draftId, titlesIn } = await misspelt('Fel Collage');
    const again = await educator.call(createClaim, { body: { orgName: 'Fell College', draftId } });
    expect(again).toMatchObject({ orgId: draftId, orgName: 'Fell College' });
    await refused(decide(claim, 'approve'), 'CONFLICT');
    await decide(again, 'approve');
    expect(await titlesIn(again.orgId)).toEqual(['Analyst']);
  });

  test('an owner takes drafts in at once, and a draft that was published meanwhile is left whole', async () => {
    const { educator, draftId, titlesIn } = await misspelt('Tarn Schol');
    const [owned, other] = [await addOrganisation(server.ctx), await addOrganisation(server.ctx)];
    await addOwner(server.ctx, educator.id, owned);
    await educator.call(createClaim, { body: { orgName: 'Owned', orgId: owned, draftId } });
    expect(await titlesIn(owned)).toEqual(['Analyst']);

    const second = await educator.call(createClaim, { body: { orgName: 'Tarn School' } });
    const carrying = await educator.call(createClaim, {
      body: { orgName: 'Other', orgId: other, draftId: second.draftId },
    });
    await decide(await educator.call(createClaim, { body: { orgName: 'Tarn School' } }), 'approve');
    await decide(carrying, 'approve');
    expect((await educator.call(pages.listManagedOrganisations)).items).toHaveLength(3);
  });
});

describe('organisations', () => {
  test("a page keeps a colleague's logo, and loses it with that colleague's account", async () => {
    const [owner, colleague] = [await signUpEmployer(server), await server.signUp({ role: 'professional' })];
    await addOwner(server.ctx, colleague.id, owner.orgId);
    const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
    const { url } = await colleague.upload(await picture.png().toBuffer());
    const params = { id: owner.orgId };
    const body = { ...(await pageOf(owner, owner.orgId)), logoUrl: url, ranking: 12 };
    await refused(owner.call(pages.updatePage, { params, body }), 'INVALID_INPUT');
    await refused(
      colleague.call(pages.updatePage, { params, body: { ...body, tuitionPerYear: 9 } }),
      'INVALID_INPUT',
    );
    await colleague.call(pages.updatePage, { params, body });
    await owner.call(pages.updatePage, { params, body: { ...body, about: 'We build.' } });
    expect((await server.nobody.fetch(url)).status).toBe(200);

    await server.ctx.db.deleteFrom('users').where('id', '=', colleague.id).execute();
    expect(await pageOf(owner, owner.orgId)).toMatchObject({
      logoUrl: null,
      ranking: 12,
      about: 'We build.',
    });
  });

  test('an owner of several switches among them', async () => {
    const owner = await signUpEmployer(server, { name: 'Alder' });
    await addOwner(server.ctx, owner.id, await addOrganisation(server.ctx, { name: 'Birch' }));
    const first = await owner.call(pages.listManagedOrganisations, { query: { limit: 1 } });
    const rest = await owner.call(pages.listManagedOrganisations, { query: { cursor: first.nextCursor! } });
    expect([...first.items, ...rest.items]).toMatchObject([{ name: 'Alder' }, { name: 'Birch' }]);
    await owner.call(pages.switchOrganisation, { params: { id: owner.orgId } });
    expect((await owner.call(getMe)).orgId).toBe(owner.orgId);
  });

  test("no owner can read or change another organisation's listings or applicants, by any route", async () => {
    const [owner, rival] = [await signUpEmployer(server, { name: 'Cedar' }), await signUpEmployer(server)];
    await rival.call(createClaim, { body: { orgName: 'Cedar' } });
    const [open, secret] = [await owner.post(), (await draft(owner)).id];
    const student = await server.signUp();
    const cv = await student.upload(A_PDF, 'cv.pdf');
    const application = await apply(student, open, { cvUrl: cv.url });
    const state = () =>
      Promise.all([
        owner.call(listings.listManagedListings, { params: { id: owner.orgId } }),
        pageOf(owner, owner.orgId),
        applicants(owner),
      ]);
    const before = await state();

    // Taken from the contract, so that a route added later is tried too.
    const routes = [pages, listings, people]
      .flatMap(Object.values)
      .filter((value) => value.path?.includes(':id'));
    expect(routes.length).toBeGreaterThan(10);
    const body = { ...before[1], ...form({ title: 'Taken over' }) };
    for (const route of routes) {
      for (const id of [owner.orgId, open, secret, application.id]) {
        await refused(rival.call(route, { params: { id }, body: route.body && body }), 'NOT_FOUND');
      }
    }
    for (const query of [{}, { orgId: owner.orgId }, { listingId: open }]) {
      expect(await applicants(rival, query)).toEqual([]);
      expect((await rival.call(people.exportApplicants, { query })).csv).not.toContain(student.email);
    }
    await refused(rival.call(getListing, { params: { id: secret } }), 'NOT_FOUND');
    await refused(rival.call(closeListing, { params: { id: open } }), 'FORBIDDEN');
    await refused(
      rival.call(answerApplications, { body: { ids: [application.id], status: 'rejected' } }),
      'NOT_FOUND',
    );
    expect(await rival.call(renewListings, { body: { ids: [open] } })).toEqual({ renewed: 0 });
    const imported = await rival.fetch(`/organisations/${owner.orgId}/imports`, { method: 'POST' });
    expect([imported.status, (await rival.fetch(cv.url)).status]).toEqual([404, 404]);
    expect(await state()).toEqual(before);
  });
});
