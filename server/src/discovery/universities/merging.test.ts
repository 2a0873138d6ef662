import { createApplication } from '@student-career/contract/applying/applications';
import { createFeedKey } from '@student-career/contract/catalogue/sources';
import { getListing } from '@student-career/contract/catalogue/listings';
import { rankingText } from '@student-career/contract/catalogue/ranking';
import { listApplicants } from '@student-career/contract/console/applicants';
import { listModerationLog, mergeOrganisation } from '@student-career/contract/console/moderation';
import { getWorkspace } from '@student-career/contract/console/workspace';
import {
  getOrganisation,
  listSavedUniversities,
  saveUniversity,
  searchUniversities,
} from '@student-career/contract/discovery/organisations';
import { expect, test } from 'vitest';

import { addListing, addOrganisation, signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import { importReading } from '../../catalogue/import/run';
import { csv, read } from '../../catalogue/import/testing/files';
import { mergeUniversity } from '../../catalogue/organisations/merge';

const server = useTestServer();

const list = async (country: string, ...rows: [string, string?, string?][]) => {
  const file = csv(
    rows.map(([university, domain = '', ranking = '']) => ({ university, country, domain, ranking })),
  );
  return (await importReading(server.ctx, await read(file), { patienceMs: 0 })).report;
};

const inCountry = async (country: string) =>
  (await (await server.signUp()).call(searchUniversities, { query: { country: [country] } })).items;

const university = (name: string, page: Parameters<typeof addOrganisation>[1] = {}) =>
  addOrganisation(server.ctx, { type: 'university', name, ...page });

const signUpModerator = async () => {
  const moderator = await server.signUp();
  await server.ctx.db
    .updateTable('users')
    .set({ role: 'moderator' })
    .where('id', '=', moderator.id)
    .execute();
  return moderator;
};

test('short names and a shared domain lead to one university, whichever comes first', async () => {
  await list(
    'India',
    ['Indian Institute of Mining, Kota'],
    ['NIF Agra'],
    ['Rao University of Bihar'],
    ['ZITK - ZIT Kochi'],
    ['Surat Guild', 'sgu.ac.in'],
  );
  const others = await list(
    'India',
    ['IIM Kota'],
    ['National Institute of Forestry Agra'],
    ['ZIT Kochi (Zonal Institute of Technology)'],
    ['Vidyapith of Gujarat', 'www.sgu.ac.in'],
    ['SGU'],
    ['Rao University'],
  );
  expect(others.created).toBe(0);
});

test('ambiguous initials, another domain, a shared host, a subject or a slip in one list join nothing', async () => {
  await list(
    'Kenya',
    ['Kenya Arts University Meru'],
    ['Kenya Air University Meru'],
    ['Lake Polytechnic Voi', 'lp.ke'],
  );
  await list(
    'Kenya',
    ['KAU Meru'],
    ['LP Voi', 'law.ke'],
    ['Ash College', 'ash.ke'],
    ['Elm College', 'ash.ke'],
  );
  await list('Kenya', ['Oak College', 'pages.example/oak']);
  await list('Kenya', ['Yew College', 'pages.example/yew']);
  await list('Kenya', ['Lamu University of Technology'], ['Lamu University']);
  expect(await inCountry('KE')).toHaveLength(11);
});

test('a band of ranks is shown as a band, until a later ranking gives a place', async () => {
  await list(
    'Peru',
    ['Ash College', '', '=12'],
    ['Elm College', '', '1,201–1,400'],
    ['Oak College', '', '1401+'],
  );
  expect((await inCountry('PE')).map(rankingText)).toEqual(['#12', '1,201–1,400', '1,401+']);
  await list('Peru', ['Elm College', '', '640'], ['Oak College']);
  expect((await inCountry('PE')).map(rankingText)).toEqual(['#12', '#640', '1,401+']);
});

test('both owners stay when both pages have a feed key', async () => {
  const [kept, duplicate] = [
    await signUpEmployer(server, { type: 'university', name: 'Fir College', country: 'GH' }),
    await signUpEmployer(server, { type: 'university', name: 'Pine School', country: 'GH' }),
  ];
  for (const owner of [kept, duplicate]) await owner.call(createFeedKey, { params: { id: owner.orgId } });
  await mergeUniversity(server.ctx, duplicate.orgId, kept.orgId);
  for (const owner of [kept, duplicate])
    expect((await owner.call(getWorkspace, { params: { id: kept.orgId } })).name).toBe('Fir College');
});

test('after an upgrade stored duplicates merge, unless one has an owner', async () => {
  await university('Royal Technical School Gulu', { country: 'UG', ranking: 40, createdAt: new Date(0) });
  await university('Nile Business School Jinja', { country: 'UG', ranking: 50 });
  await addListing(server.ctx, await university('RTS Gulu', { country: 'UG' }), { kind: 'program' });
  await signUpEmployer(server, { type: 'university', name: 'NBS Jinja', country: 'UG' });
  await server.ctx.db.updateTable('installation').set({ universitiesMerged: false }).execute();

  await server.runJob('merge-universities');
  expect(await inCountry('UG')).toMatchObject([
    { ranking: 40, programCount: 1 },
    { ranking: 50 },
    { name: 'NBS Jinja' },
  ]);
});

test("a moderator's merge keeps applicants, owners, bookmarks, links and names, and is recorded once", async () => {
  const [moderator, student] = [await signUpModerator(), await server.signUp()];
  const id = await university('Harbour University', { country: 'FJ', ranking: 9, about: 'Imported' });
  const imported = await addListing(server.ctx, id, { kind: 'program' });
  const page = {
    type: 'university',
    name: 'Old Dock School',
    about: 'Ours',
    editedAt: server.ctx.now(),
  } as const;
  const owner = await signUpEmployer(server, page);
  const opportunityId = await owner.post({ kind: 'program' });
  await student.call(createApplication, { body: { opportunityId, coverNote: 'Hello' } });
  for (const each of [id, owner.orgId]) await student.call(saveUniversity, { params: { id: each } });

  const merge = { params: { id: owner.orgId }, body: { intoId: id } };
  await moderator.call(mergeOrganisation, merge);
  await moderator.call(mergeOrganisation, merge);

  expect(await student.call(getOrganisation, { params: merge.params })).toMatchObject({
    id,
    ranking: 9,
    about: 'Ours',
    programCount: 2,
    ownerIds: [owner.id],
  });
  expect((await student.call(listSavedUniversities)).items).toMatchObject([{ id }]);
  expect((await student.call(getListing, { params: { id: imported } })).appliesHere).toBe(true);
  expect((await owner.call(getWorkspace, { params: { id } })).unreviewed).toBe(1);
  expect((await owner.call(listApplicants)).items).toHaveLength(1);
  expect((await moderator.call(listModerationLog)).items).toMatchObject([
    { subject: 'Old Dock School into Harbour University' },
  ]);
  expect((await list('Fiji', ['Old Dock School'])).created).toBe(0);
});

test('a page is not merged into itself, a company, a sample or a namesake abroad', async () => {
  const moderator = await signUpModerator();
  const id = await university('Coast University', { country: 'TO' });
  const into = (intoId: string) => moderator.call(mergeOrganisation, { params: { id }, body: { intoId } });
  await expect(into(id)).rejects.toThrow('two different pages');
  await expect(into(await addOrganisation(server.ctx))).rejects.toThrow('university');
  await expect(into(await university('Coast', { isSample: true }))).rejects.toThrow('sample');
  await expect(into(await university('Coast University', { country: 'WS' }))).rejects.toThrow(
    'different countries',
  );
});
