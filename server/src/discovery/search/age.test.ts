import { getListing } from '@student-career/contract/catalogue/listings';
import { listSimilar, searchListings } from '@student-career/contract/discovery/search';
import { DAY_MS } from '@student-career/contract/platform/time';
import { expect, test } from 'vitest';

import { addListing, addOrganisation, signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';

// Its clock starts in January 2027.
const server = useTestServer();

const LONG_AGO = '2025-06-01T00:00:00.000Z';
const scholarship = (description) => ({
  kind: 'scholarship',
  description,
  deadline: '2027-01-12',
  deadlineRecurs: true,
});

/** What Detail and Search say, which must agree. */
const marks = async (id) => {
  const student = await server.signUp();
  const { orgId, probablyClosed } = await student.call(getListing, { params: { id } });
  const { items } = await student.call(searchListings, { query: { orgId } });
  return [probablyClosed, items[0].probablyClosed];
};
const imported = async (content) => addListing(server.ctx, await addOrganisation(server.ctx), content);

test.each([
  [true, { kind: 'internship', title: 'Business Intern 2018' }],
  [true, { kind: 'internship', terms: ['summer-2026'] }],
  [false, { kind: 'internship', terms: ['summer-2026', 'summer-2027'] }],
  [false, { title: 'Graduate Programme 2026/27' }],
  [false, { title: 'SQL Server 2019 Administrator' }],
  [true, { title: 'Summer Student', postedAt: '2026-04-13T00:00:00.000Z' }],
  [false, { title: 'Summer Student', postedAt: '2026-10-13T00:00:00.000Z' }],
  [true, { postedAt: LONG_AGO }],
  [false, { postedAt: LONG_AGO, deadline: '2027-03-01' }],
  [false, { postedAt: null }],
  [true, scholarship('Open to those who enrol for the 2012/2013 academic year.')],
  [false, scholarship('The fund was established in 2012. Apply with an essay for $2015.')],
])('probably closed is %s for %j', async (expected, content) => {
  expect(await marks(await imported(content))).toEqual([expected, expected]);
});

test('a probably closed listing is not offered as similar', async () => {
  const [model, current] = [await imported({ title: 'Farrier' }), await imported({ title: 'Farrier' })];
  await imported({ title: 'Farrier', postedAt: LONG_AGO });
  const { items } = await (await server.signUp()).call(listSimilar, { params: { id: model } });
  expect(items.map(({ id }) => id)).toEqual([current]);
});

test('an old listing is current while it has an owner, or a source confirms it', async () => {
  const owned = await (await signUpEmployer(server)).post({ postedAt: LONG_AGO });
  const fed = await imported({ postedAt: LONG_AGO });
  await server.ctx.db
    .updateTable('opportunities')
    .set({ confirmedAt: server.ctx.now() })
    .where('id', '=', fed)
    .execute();
  expect(await marks(fed)).toEqual([false, false]);
  server.advance(15 * DAY_MS);
  expect([await marks(owned), await marks(fed)]).toEqual([
    [false, false],
    [true, true],
  ]);
});
