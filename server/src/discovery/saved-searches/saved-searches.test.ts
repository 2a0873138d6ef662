import { listForYou } from '@student-career/contract/discovery/for-you';
import {
  deleteSavedSearch,
  listSavedSearches,
  markSearchSeen,
  saveSearch,
} from '@student-career/contract/discovery/saved-searches';
import { hideFromSearch, searchListings } from '@student-career/contract/discovery/search';
import { listNotifications } from '@student-career/contract/platform/notifications';
import { expect, test } from 'vitest';

import { signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';

const server = useTestServer();

/** Their listings are dated now, as publishing dates them. */
const aPoster = async () => {
  const employer = await signUpEmployer(server);
  const { post } = employer;
  return Object.assign(employer, {
    post: (content) => post({ postedAt: server.ctx.now().toISOString(), ...content }),
  });
};

test('saved searches count new matches until seen, and alert once for all of them', async () => {
  const [student, employer] = [await server.signUp(), await aPoster()];
  const old = await employer.post({ title: 'Luthier' });
  const { id } = await student.call(saveSearch, { body: { name: 'Luthier', criteria: { q: 'luthier' } } });
  await student.call(saveSearch, {
    body: { name: 'Remote', criteria: { q: 'luthier', workMode: ['remote'] } },
  });
  const counts = async () => (await student.call(listSavedSearches)).items.map(({ newCount }) => newCount);
  const alerts = async () => {
    await server.runJob('alert-saved-searches');
    return (await student.call(listNotifications)).items;
  };

  await server.ctx.db
    .updateTable('opportunities')
    .set({ description: 'An edit is no news' })
    .where('id', '=', old)
    .execute();
  await employer.post({ title: 'Tuner' });
  await employer.post({ title: 'Undated Luthier', postedAt: null });
  await employer.post({ title: 'Luthier Intern, Summer 2018' });
  expect([await counts(), await alerts()]).toEqual([[0, 0], []]);

  await employer.post({ title: 'Apprentice Luthier' });
  await employer.post({ title: 'Luthier', workMode: 'remote' });
  await student.call(hideFromSearch, { params: { id: await employer.post({ title: 'Hidden Luthier' }) } });
  expect(await counts()).toEqual([1, 2]);
  const fresh = (await student.call(listForYou, { query: { limit: 2 } })).items;
  expect(fresh.map(({ title }) => title).sort()).toEqual(['Apprentice Luthier', 'Luthier']);
  expect(await alerts()).toMatchObject([
    { title: '2 new matches for your saved searches', body: 'Remote (1), Luthier (2)' },
  ]);
  await employer.post({ title: 'Tuner' });
  expect(await alerts()).toHaveLength(1);

  await expect(employer.call(markSearchSeen, { params: { id } })).rejects.toMatchObject({ status: 404 });
  await employer.call(deleteSavedSearch, { params: { id } });
  await student.call(markSearchSeen, { params: { id } });
  expect(await counts()).toEqual([1, 0]);
  await student.call(deleteSavedSearch, { params: { id } });
  expect(await counts()).toEqual([1]);
});

test('new matches come first and are marked, and only those shown count as seen', async () => {
  const [student, employer] = [await server.signUp(), await aPoster()];
  await employer.post({ title: 'Bookbinder' });
  const saved = await student.call(saveSearch, { body: { name: 'Books', criteria: { q: 'bookbinder' } } });
  await employer.post({ title: 'Printer', description: 'Helps the bookbinder' });

  await student.call(deleteSavedSearch, { params: { id: saved.id } });
  const { id, newCount, seenUpTo } = await student.call(saveSearch, { body: saved });
  expect(newCount).toBe(1);

  const shown = await student.call(searchListings, { query: { q: 'bookbinder', newSince: seenUpTo } });
  expect(shown.items).toMatchObject([{ title: 'Printer', isNew: true }, { isNew: false }]);
  await employer.post({ title: 'Late Bookbinder' });
  await student.call(markSearchSeen, { params: { id }, query: { upTo: shown.latestArrival } });
  expect((await student.call(listSavedSearches)).items).toMatchObject([{ newCount: 1 }]);
});

test('the same criteria are kept once, and an account keeps twenty', async () => {
  const student = await server.signUp();
  const saveAs = (name, criteria) => student.call(saveSearch, { body: { name, criteria } });
  const { id } = await saveAs('Free', { maxTuition: 0, country: ['FR', 'DE'] });
  expect(await saveAs('No fees', { maxTuition: 0, country: ['DE', 'FR'], q: '', paid: false })).toMatchObject(
    {
      id,
      name: 'No fees',
      criteria: { maxTuition: 0 },
    },
  );
  await expect(saveAs('Absurd', { q: 'a '.repeat(40) })).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  await Promise.allSettled(Array.from({ length: 22 }, (_, n) => saveAs('More', { q: `word${n}` })));
  expect((await student.call(listSavedSearches)).items).toHaveLength(20);
});
