import { createApplication } from '@student-career/contract/applying/applications';
import { listForYou } from '@student-career/contract/discovery/for-you';
import { saveListing } from '@student-career/contract/discovery/saved';
import { hideFromSearch } from '@student-career/contract/discovery/search';
import { updateMe } from '@student-career/contract/people/accounts';
import { beforeAll, beforeEach, expect, test } from 'vitest';

import { signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';

const TITLES = ['Junior Accountant', 'Junior Data Analyst', 'Junior Graphic Designer'];
const server = useTestServer();
let student: Tester;

beforeAll(async () => {
  const inBonn = { countries: ['DE'], locations: [{ city: 'Bonn', country: 'DE' }] };
  for (const name of ['Alder', 'Birch', 'Cedar']) {
    const { post } = await signUpEmployer(server, { name });
    // One employer's are the freshest, and would otherwise fill the top.
    const postedAt = name === 'Alder' ? server.now.toISOString() : null;
    for (const title of TITLES) await post({ title, postedAt, ...inBonn });
    await post({ title: 'Senior Data Analyst', ...inBonn });
    await post({ title: 'Data Intern, Summer 2018', ...inBonn });
    await post({
      title: 'Junior Spy',
      visa: 'citizens',
      countries: ['US'],
      locations: [{ city: null, country: 'US' }],
    });
    await post({ title: 'MSc Data Science', kind: 'program', ...inBonn });
  }
});
beforeEach(async () => void (student = await server.signUp({ nationalities: ['DE'] })));

const offered = async () => (await student.call(listForYou)).items;

test('offers only current work within reach, each with a reason, from one employer after another', async () => {
  const items = await offered();
  expect(items.map(({ title }) => title).sort()).toEqual(TITLES.flatMap((title) => [title, title, title]));
  expect(new Set(items.slice(0, 3).map(({ orgName }) => orgName)).size).toBe(3);
  for (const { reasons } of items) expect(reasons).toEqual(['In your country']);
});

test('keeps to the kinds and interests in the profile', async () => {
  await student.call(updateMe, { body: { interests: ['data'], lookingFor: { kinds: ['job', 'program'] } } });
  expect(new Set((await offered()).map(({ title }) => title))).toEqual(
    new Set(['Junior Data Analyst', 'MSc Data Science']),
  );
});

test.each([
  ['saved', (id: string) => student.call(saveListing, { params: { id }, body: {} })],
  ['applied to', (id: string) => student.call(createApplication, { body: { opportunityId: id } })],
])('a listing that was %s makes way for others like it', async (what, act) => {
  const [first, ...rest] = await offered();
  const { id, title } = rest.findLast((each) => each.title !== first.title)!;
  await act(id);
  const items = await offered();
  expect(items[0]).toMatchObject({ title, reasons: [`Like one that you ${what}`, 'In your country'] });
  expect(items.map((each) => each.id)).not.toContain(id);
});

test('hiding removes a listing or an organisation, and marks down that role', async () => {
  const [{ id, title, orgId }] = await offered();
  await student.call(hideFromSearch, { params: { id } });
  expect(await offered()).toHaveLength(8);
  expect((await offered()).slice(0, 3).map((each) => each.title)).not.toContain(title);
  await student.call(hideFromSearch, { params: { id: orgId } });
  expect((await offered()).map((each) => each.orgId)).not.toContain(orgId);
});

test('saving and applying from one page neither repeats nor skips any on the next', async () => {
  const all = (await offered()).map(({ id }) => id);
  const { nextCursor } = await student.call(listForYou, { query: { limit: 4 } });
  server.advance(1000);
  await student.call(saveListing, { params: { id: all[1] }, body: {} });
  await student.call(createApplication, { body: { opportunityId: all[0] } });
  const { items } = await student.call(listForYou, { query: { cursor: nextCursor! } });
  expect(items.map(({ id }) => id)).toEqual(all.slice(4));
});
