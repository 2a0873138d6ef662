import { randomUUID } from 'node:crypto';

import { createApplication } from '@student-career/contract/applying/applications';
import { importPreviewSchema } from '@student-career/contract/catalogue/imports';
import { closeListing, getListing } from '@student-career/contract/catalogue/listings';
import { createClaim } from '@student-career/contract/console/claims';
import { publishDrafts } from '@student-career/contract/console/listings';
import { searchUniversities } from '@student-career/contract/discovery/organisations';
import { getMe } from '@student-career/contract/people/accounts';
import { DAY_MS } from '@student-career/contract/platform/time';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { addListing, addOrganisation, signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';
import { closeListings } from '../listings/close';
import { addOwner } from '../organisations/ownership';
import { contentOf } from './matching/candidates';
import { readInParts } from './read-in-parts';
import { readSheet } from './read-rows';
import { Lease } from './store/lease';
import { MAX_UNVERIFIED_DRAFTS } from './store/quota';
import { FEW_POSTINGS } from './store/stored';
import { PART_ROWS } from './survey';
import { csv, sheetOf } from './testing/files';
import { importFile, listingsOf, sendFile } from './testing/imports';
import { inThread } from './threads/pool';

const server = useTestServer();
let organisation: string;
beforeEach(() => void (organisation = `Firm ${randomUUID()}`));

type Row = Record<string, string>;
const job = (cells: Row = {}): Row => ({
  title: 'Analyst',
  organisation,
  description: 'Count things.',
  location: 'Berlin',
  ...cells,
});
const run = async (rows: Row[], options?: Parameters<typeof importFile>[2]) =>
  (await importFile(server.ctx, csv(rows), options)).report;
const stored = () => listingsOf(server.ctx, organisation);
const idOfFirst = async () => (await stored())[0]!.id;

describe('importing again', () => {
  test('accounts for every row, and the second time changes nothing', async () => {
    const cell = fc.constantFrom;
    const row = fc.record({
      title: cell('Analyst', 'Cook', ''),
      description: cell('One.', 'Two.', ''),
      location: cell('Berlin', 'Paris', ''),
      pay: cell('€20 an hour', '€30 an hour', ''),
      url: cell('https://a.example/1', 'https://a.example/2', 'https://b.example/1', ''),
      active: cell('yes', 'no'),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(row, { minLength: 1, maxLength: 10 }), async (cells) => {
        organisation = `Firm ${randomUUID()}`;
        const first = await run(cells.map(job));
        const before = await stored();
        expect(first.created + first.duplicates + first.refused.length).toBe(cells.length);
        expect(before).toHaveLength(first.created);
        expect(await run(cells.map(job))).toEqual({ ...first, created: 0, unchanged: first.created });
        expect(await stored()).toEqual(before);
      }),
      { numRuns: 25 },
    );
  });

  test('a dry run stores nothing, and two imports at once store once', async () => {
    expect((await run([job()], { dryRun: true, owner: 'dry@example.org' })).created).toBe(1);
    expect(await stored()).toEqual([]);
    await Promise.all([run([job()]), run([job()])]);
    expect(await stored()).toHaveLength(1);
  });

  test('an edited row updates its listing, with or without a link', async () => {
    const linked = { title: 'Cook', url: 'https://a.example/1' };
    await run([job(), job(linked)]);
    const edited = [job({ description: 'Count more things.' }), job({ ...linked, title: 'Head Cook' })];
    expect(await run(edited)).toMatchObject({ created: 0, updated: 2 });
    expect(await stored()).toMatchObject([{ description: 'Count more things.' }, { title: 'Head Cook' }]);
  });

  test('characters that the database refuses are dropped', async () => {
    const odd = '\0\ud800';
    const file = JSON.stringify([
      job({
        title: `Cook${odd}`,
        location: `Nowhere${odd}`,
        description: `Use SQL${odd}.`,
        id: `cook-1${odd}`,
        pay: `${'x'.repeat(999)}😀`,
      }),
    ]);
    await importFile(server.ctx, file);
    expect(await stored()).toMatchObject([{ title: 'Cook', description: 'Use SQL.' }]);
  });

  test('restarts the 60 days of an ownerless job', async () => {
    await run([job()]);
    server.advance(50 * DAY_MS);
    expect((await run([job()])).unchanged).toBe(1);
    expect((await stored())[0]?.expiresAt).toBe(new Date(+server.now + 60 * DAY_MS).toISOString());
  });
});

describe('repeats', () => {
  test('two vacancies on one board, or two degrees with one name, stay apart', async () => {
    const vacancies = ['1', '2'].map((n) =>
      job({ url: `https://a.example/${n}`, description: `Team ${n}.` }),
    );
    const degrees = ['BSc', 'MSc'].map((level) => job({ kind: 'program', description: '', level }));
    expect((await run([...vacancies, ...degrees])).created).toBe(4);
  });

  test('a posting that the owner has already written is a duplicate', async () => {
    const orgId = await addOrganisation(server.ctx, { name: organisation });
    await addListing(server.ctx, orgId, { title: 'ANALYST', description: 'Count things.' });
    expect(await run([job(), job({ title: 'Cook' })])).toMatchObject({ created: 1, duplicates: 1 });
  });

  test('a short file meets the same listings as a long one, for which all are read', async () => {
    const orgId = await addOrganisation(server.ctx, { name: organisation });
    const url = 'https://a.example/1';
    for (const title of ['R&D', 'Ph.D. Intern', "Chef's Aide", 'Caféier', 'C++ Dev'])
      await addListing(server.ctx, orgId, { title, description: 'Count things.' });
    await addListing(server.ctx, orgId, {
      title: 'Porter',
      description: 'Carry things.',
      applyUrl: `${url}/?ref=x`,
    });
    await addListing(server.ctx, orgId, { title: 'Cook', applyUrl: 'https://[unreadable' });
    const imported = { title: 'Clerk', description: 'File.', reference: 'A-123' };
    await run([job(imported), job({ title: 'Cook', description: 'Stir.', url: `${url}0` })]);

    const padding = Array.from({ length: FEW_POSTINGS }, (_, at) => job({ title: `Other ${at}` }));
    const rows = [
      ...['R and D', 'PhD intern', 'Chefs aide', 'CAFEIER', 'c++ dev'].map((title) => job({ title })),
      job({ title: 'Bearer', description: 'Carry things.', url }),
      job({ ...imported, title: 'Head Clerk', description: 'Write.' }),
      job({ title: 'Baker', description: 'Stir.', url: `${url}0` }),
    ];
    for (const row of rows) {
      const alone = await run([row], { dryRun: true });
      expect([row.title, alone.created]).toEqual([row.title, 0]);
      expect(await run([row, ...padding], { dryRun: true })).toEqual({ ...alone, created: FEW_POSTINGS });
    }
  });

  test('samples are never merged with', async () => {
    const sampleId = await addOrganisation(server.ctx, { name: organisation, isSample: true });
    await run([job()]);
    expect((await stored())[0]?.orgId).not.toBe(sampleId);
  });
});

describe('owners', () => {
  test('--owner takes applications, and a row turned inactive closes with a refund', async () => {
    const [owner, student] = [await server.signUp(), await server.signUp()];
    await run([job()], { owner: owner.email });
    expect(await owner.call(getMe)).toMatchObject({ role: 'professional', verified: true });
    const id = await idOfFirst();
    await student.call(createApplication, { body: { opportunityId: id, coverNote: 'Hello' } });

    await run([job({ active: 'false' })], { owner: owner.email });
    expect((await student.call(getListing, { params: { id } })).status).toBe('closed');
    expect((await student.call(getMe)).coins).toBe(15);
    await run([job()], { owner: owner.email });
    expect((await stored())[0]?.status).toBe('open');
    expect((await run([job()], { owner: 'other@example.org' })).refused[0]?.reason).toContain(
      'another owner',
    );
  });

  test("a file obeys the editor's rules: no need basis or other kind once people have applied", async () => {
    const [owner, student] = [await server.signUp(), await server.signUp()];
    const award = (basis: string) => job({ kind: 'scholarship', basis, url: 'https://a.example/award' });
    await run([award('merit')], { owner: owner.email });
    await student.call(createApplication, { body: { opportunityId: await idOfFirst(), coverNote: 'Hello' } });
    expect((await run([award('need')])).refused[0]?.reason).toContain('People have applied');
    expect((await run([{ ...award('merit'), deadline: '2020-01-01' }])).refused[0]?.reason).toContain(
      'has passed',
    );
    expect(await stored()).toMatchObject([{ basis: 'merit', deadline: null }]);
  });

  test('what an owner or moderator closed stays closed, and an edit stays', async () => {
    const owner = await server.signUp();
    const rows = (description: string) =>
      ['A', 'B', 'C'].map((title) => job({ title, description, id: `R-${title}` }));
    await run(rows('Old.'), { owner: owner.email });
    const [a = '', b = '', c = ''] = (await stored()).map(({ id }) => id);
    await owner.call(closeListing, { params: { id: a } });
    await closeListings(server.ctx, [b], 'moderator');
    await server.ctx.db
      .updateTable('opportunities')
      .set({ description: 'Mine.', editedAt: server.now })
      .where('id', '=', c)
      .execute();

    expect((await run(rows('New.'), { owner: owner.email })).warnings).toHaveLength(2);
    expect(await stored()).toMatchObject([
      { status: 'closed' },
      { status: 'closed' },
      { description: 'Mine.' },
    ]);
  });
});

test('lists, rankings, costs and programs meet in one university', async () => {
  const cost = (Program: string, Tuition_USD: string) => ({
    University: 'NIT',
    Country: 'USA',
    Program,
    Tuition_USD,
    Rent_USD: '1000',
  });
  const list = ['United States', 'India'].map((country) => ({
    name: 'Northfield Institute of Technology',
    country,
  }));
  await run(list, { name: 'universities.csv' });
  await run([
    { '2026 Rank': '=12', Institution: 'The Northfield Institute of Technology (NIT)', Country: 'US' },
  ]);
  expect(await run([cost('Law', '9000'), cost('Art', '5000'), cost('Maths', '6000')])).toMatchObject({
    updated: 1,
    duplicates: 2,
  });
  await run([
    job({ kind: 'program', organisation: 'Northfield Institute of Technology', location: 'Boston, MA' }),
  ]);

  const found = await server.ctx.db
    .selectFrom('organisations')
    .selectAll()
    .where('name', 'ilike', '%N%I%T%')
    .where('name', 'not like', 'Firm%')
    .orderBy('country')
    .execute();
  expect(found).toMatchObject([
    { country: 'IN', ranking: null },
    { country: 'US', ranking: 12, tuitionPerYear: 6000, livingCostPerYear: 12_000, currency: 'USD' },
  ]);
});

test('universities that share only an acronym or a label stay apart', async () => {
  const names = [
    'Ash University (AU)',
    'Alder University (AU)',
    'Elm School (Technical University)',
    'Oak School (Technical University)',
  ];
  expect(
    (
      await run(
        names.map((university) => ({ university, country: 'Peru' })),
        { dryRun: true },
      )
    ).created,
  ).toBe(4);
});

test('a university is one record in any language, and is found and claimed by each name', async () => {
  const list = (...names: string[]) => run(names.map((university) => ({ university, country: 'Germany' })));
  const local = [
    'Freie Universität Ulm',
    'Karl-Otto-Universität Jena',
    'Hochschule Jena',
    'Jacobs University Hof',
  ];
  await list(...local, 'Anna Maria Universität Kiel', 'Universität Kiel');
  const english = ['Free University of Ulm', 'University of Jena', 'Jena University of Applied Sciences'];
  expect(await list(...english)).toMatchObject({ created: 0, unchanged: 3 });
  expect((await list('University of Ulm', 'University of Hof', 'Technical University of Jena')).created).toBe(
    3,
  );

  const educator = await server.signUp({ role: 'educator' });
  const found = async (q: string) => (await educator.call(searchUniversities, { query: { q } })).items;
  expect(await found('kiel')).toHaveLength(2);
  for (const [at, name] of english.entries()) expect((await found(name))[0]?.name).toBe(local[at]);
  const claim = await educator.call(createClaim, { body: { orgName: 'University of Jena' } });
  expect(claim.orgName).toBe('Karl-Otto-Universität Jena');
});

test('a long file is read by threads as it would be in one go', async () => {
  const rows = Array.from({ length: PART_ROWS + 1 }, (_, at) =>
    job({ title: at % 500 === 1 ? '' : `Cook ${at}`, deadline: at === 0 ? '25/03/2099' : '04/03/2099' }),
  );
  const sheet = await sheetOf(csv(rows), { limits: { bytes: 2 ** 20, rows: rows.length } });
  const today = '2027-01-06';
  const reading = await readInParts(sheet, { today, readPart: (part) => inThread('readPart', part) });
  const { postings, refused } = readSheet(sheet, { today });
  expect([reading.postings.map(contentOf), reading.refused]).toEqual([
    postings.map(({ content }) => content),
    refused,
  ]);
  expect(postings.at(-1)?.content.deadline).toBe('2099-03-04');
});

describe('the console', () => {
  const upload = (who: Tester, path: string, content: string) =>
    sendFile(who, `/organisations/${path}`, content);

  test('previews, takes a column map, and imports only into the own organisation', async () => {
    const owner = await signUpEmployer(server, { name: organisation });
    const file = 'Gig,company\nBaker,\nCook,Other Firm';
    const unmatched = await (await upload(owner, `${owner.orgId}/imports/preview`, file)).json();
    expect(unmatched).toMatchObject({
      items: [],
      columns: [{ name: 'Gig', field: null, example: 'Baker' }, { field: 'organisation' }],
    });

    const preview = await (await upload(owner, `${owner.orgId}/imports/preview?map=Gig=title`, file)).json();
    expect(importPreviewSchema.validateSync(preview, { strict: true })).toMatchObject({
      items: [{ title: 'Baker' }],
      refused: [{ row: 3 }],
    });
    expect(await stored()).toEqual([]);

    const stranger = await signUpEmployer(server);
    expect((await upload(stranger, `${owner.orgId}/imports?map=Gig=title`, file)).status).toBe(404);
    await upload(owner, `${owner.orgId}/imports?map=Gig=title`, file);
    expect(await stored()).toMatchObject([{ title: 'Baker', status: 'open' }]);
    expect((await upload(owner, `${owner.orgId}/imports`, 'x'.repeat(6 * 2 ** 20))).status).toBe(413);
  });

  const signUpUnverified = async () => {
    const poster = await server.signUp({ role: 'professional' });
    const orgId = await addOrganisation(server.ctx, {
      name: organisation,
      status: 'draft',
      draftedBy: poster.id,
    });
    return { poster, orgId };
  };

  test('an unverified poster gets private drafts, and publishing them all opens none that is filled', async () => {
    const { poster, orgId } = await signUpUnverified();
    const rows = ['Filled', 'Closed', 'Draft', 'Open'].map((status) => job({ title: status, status }));
    await upload(poster, `${orgId}/imports`, csv(rows));
    const reading = (await server.signUp()).call(getListing, { params: { id: await idOfFirst() } });
    await expect(reading).rejects.toMatchObject({ code: 'NOT_FOUND' });

    await addOwner(server.ctx, poster.id, orgId);
    expect(await poster.call(publishDrafts, { params: { id: orgId } })).toEqual({ published: 1 });
    expect((await stored()).map(({ status }) => status)).toEqual(['closed', 'closed', 'closed', 'open']);
  });

  test('a file that would take an unverified poster past the quota stores nothing', async () => {
    const { poster, orgId } = await signUpUnverified();
    await upload(poster, `${orgId}/imports`, csv([job()]));
    const rows = Array.from({ length: MAX_UNVERIFIED_DRAFTS }, (_, at) => ({ title: `Cook ${at}` }));
    expect(await (await upload(poster, `${orgId}/imports`, csv(rows))).json()).toMatchObject({
      code: 'NOT_VERIFIED',
    });
    expect(await stored()).toHaveLength(1);
  });

  test('an import waits only for another into the same organisation', async () => {
    const [busy, other] = [
      await signUpEmployer(server, { name: organisation }),
      await signUpEmployer(server),
    ];
    const lease = new Lease(server.ctx, 0);
    await lease.cover([busy.orgId]);
    await expect(run([job()], { patienceMs: 0 })).rejects.toMatchObject({ code: 'CONFLICT' });
    await lease.cover(['operator']);
    expect((await upload(other, `${other.orgId}/imports`, 'title\nCook')).status).toBe(200);
    await lease.release();
  });

  test('a file whose every row is refused fails', async () => {
    const owner = await signUpEmployer(server);
    const answer = await upload(owner, `${owner.orgId}/imports`, 'title,deadline\nCook,soon');
    expect(await answer.json()).toMatchObject({
      message: expect.stringContaining('Every row was refused. Row 2'),
    });
  });
});

test('an import learns that people are using the server, and gives way', async () => {
  const [student, lease] = [await server.signUp(), new Lease(server.ctx, 0)];
  await lease.cover([organisation]);
  await student.call(getMe);
  await expect.poll(() => lease.renew().then(() => lease.mustGiveWay), { timeout: 10_000 }).toBe(true);
  await lease.release();
});

test("a company's page takes the website, size and description that it lacks", async () => {
  const page = () =>
    server.ctx.db
      .selectFrom('organisations')
      .select(['website', 'size', 'about'])
      .where('name', '=', organisation)
      .execute();
  await run([
    job({ company_website: 'https://www.linkedin.com/company/firm', company_num_employees: '51 to 200' }),
  ]);
  await run([
    job({ company_website: 'firm.example', company_size: '10', company_description: '<b>We</b> count.' }),
  ]);
  expect(await page()).toEqual([
    { website: 'https://firm.example/', size: '51–200', about: '**We** count.' },
  ]);
});
