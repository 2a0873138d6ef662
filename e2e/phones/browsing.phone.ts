import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { listApplications } from '../../contract/src/applying/applications';
import { searchListings } from '../../contract/src/discovery/search';
import { freshEmail } from '../support/accounts';
import { expect, test } from './fixtures';
import { aPdf, attach, download, startApplying } from './steps';

const DEADLINE = `${new Date().getFullYear() + 1}-03-15`;

test.beforeAll(async ({ server }) => {
  const file = join(server.dataDir, 'ice.csv');
  const rows = Array.from(
    { length: 45 },
    (_, n) =>
      `Glaciology Intern ${n},Quillon Ice,internship,Oslo,€${900 + n} a month,${DEADLINE},Drill at site ${n}.`,
  );
  await writeFile(file, ['title,organisation,kind,location,pay,deadline,description', ...rows].join('\n'));
  await server.cli('import', file, '--owner', freshEmail());
});

test('an internship is found on a later page, read, and applied to with a CV', async ({
  server,
  account,
  phoneOf,
}) => {
  const amara = await account();
  const phone = phoneOf(amara);
  await phone.start();
  await phone.tap('Search');
  await phone.tap('Internships');
  await phone.type('Search internships', 'glaciolgy', { submit: true });
  await phone.see(/^45 results/);
  await phone.tap(/^Sort by/);
  await phone.choose('Highest pay');
  await phone.see('Glaciology Intern 44');
  await phone.seeNo('Glaciology Intern 3');
  await phone.scrollTo('Glaciology Intern 3');
  await phone.tap('Glaciology Intern 3');
  await phone.see('Drill at site 3.');

  const cv = aPdf();
  await phone.tap('Apply · 5 coins');
  await phone.type(/Cover note/, 'I like ice.');
  await attach(phone, cv);
  await phone.see(cv.name);
  await phone.tap(/^Submit/);
  await phone.see('My applications');

  const [{ coverNote, cvUrl }] = (await amara.api(listApplications)).items;
  expect([coverNote, await download(server, amara, cvUrl)]).toEqual(['I like ice.', cv.content]);
});

test('a file is uploaded under its own name, whatever that holds', async ({ account, phoneOf }) => {
  const amara = await account();
  const phone = phoneOf(amara);
  await startApplying(phone, amara);
  for (const name of ['CV [final].pdf', 'Ana | CV.pdf', '100% me #2 ^{}.pdf', '履歴書 é.pdf']) {
    await attach(phone, aPdf(name));
    // The server replaces what Windows refuses in a name.
    await phone.see(name.replace('|', '-'));
    await phone.tap('Remove file');
  }
});

test('a deadline goes to the calendar’s dialog, and only iOS 16 is asked for access', async ({
  account,
  phoneOf,
  platform,
}) => {
  const amara = await account();
  const phone = phoneOf(amara);
  const [{ id, title }] = (await amara.api(searchListings, { query: { q: 'glaciology' } })).items;

  for (const version of platform === 'ios' ? [16, 17] : [0]) {
    phone.iosVersion = version;
    await phone.start(`/opportunities/${id}`);
    await phone.tap('Add the deadline to a calendar');
    const event = await phone.callTo('ExpoCalendar.createEventInCalendarAsync');
    expect(event).toMatchObject({
      title: `Deadline: ${title} at Quillon Ice`,
      allDay: true,
      startDate: expect.stringContaining(DEADLINE),
    });
    expect(new Date(event.startDate).toLocaleDateString('sv')).toBe(DEADLINE);
    expect(phone.callsTo('ExpoCalendar.requestCalendarPermissionsAsync')).toHaveLength(
      version === 16 ? 1 : 0,
    );
  }
});
