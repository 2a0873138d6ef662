import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createApplication, listApplications } from '../contract/src/applying/applications';
import { getListing } from '../contract/src/catalogue/listings';
import { createClaim } from '../contract/src/console/claims';
import { listManagedListings, publishListing } from '../contract/src/console/listings';
import { approveClaim } from '../contract/src/console/moderation';
import { expect, test } from './support/fixtures';

const press = (page: Page, name: string | RegExp, role: 'button' | 'radio' | 'checkbox' | 'tab' = 'button') =>
  page.getByRole(role, { name, exact: true }).last().click();
const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);
const shown = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

test('an unverified educator’s program stays a draft until a moderator approves', async ({
  signUp,
  account,
  server,
}) => {
  const university = `Fell University ${randomUUID().slice(0, 8)}`;
  const [{ page, open }, moderator, student] = await Promise.all([
    signUp({ name: 'Helen Marsh', role: 'educator' }),
    signUp({ name: 'Noor Haddad' }),
    account(),
  ]);
  await server.cli('grant-moderator', moderator.email);

  await open('/console');
  await press(page, 'Claim an organisation');
  await fill(page, 'University', university);
  await press(page, 'Send claim');
  await press(page, /^Listings/);
  await press(page, 'New listing');
  await fill(page, 'Title', 'MSc Cartography');
  await press(page, 'Sep', 'checkbox');
  await fill(page, 'From', '9000');
  await fill(page, 'Currency', 'eur');
  await press(page, 'Save draft');

  await press(page, 'Publish');
  await shown(page, 'This stays a draft until a moderator has verified your organisation.');
  await shown(page, /^Draft$/);
  const params = { id: page.url().split('/').at(-1)! };
  await expect(student.api(getListing, { params })).rejects.toMatchObject({ code: 'NOT_FOUND' });

  await moderator.open('/moderation');
  await moderator.page
    .getByRole('group', { name: university })
    .getByRole('button', { name: 'Approve' })
    .click();
  await press(moderator.page, 'Verify');
  await shown(moderator.page, 'Helen Marsh is verified');

  await press(page, 'Publish');
  await shown(page, /^Open$/);
  expect(await student.api(getListing, { params })).toMatchObject({
    status: 'open',
    kind: 'program',
    orgName: university,
    intakes: [9],
    tuition: { min: 9000, max: null, currency: 'EUR', period: 'year' },
  });
});

test('a poster imports a file, then answers and exports its applicants', async ({
  signUp,
  account,
  server,
}) => {
  const [{ page, open, api }, moderator, ...students] = await Promise.all([
    signUp({ role: 'professional' }),
    account(),
    account({ name: 'Mei Tanaka' }),
    account({ name: 'Ravi Menon' }),
  ]);
  await server.cli('grant-moderator', moderator.email);
  const { id, orgId } = await api(createClaim, { body: { orgName: `Northwind ${randomUUID()}` } });
  await open('/console');
  await press(page, /^Import listings/);

  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  const buffer = Buffer.from(
    'What we need,Location,Pay\nData Intern,"Berlin, Germany",EUR 1800 a month\n,Paris,\n',
  );
  await (await chooser).setFiles({ name: 'roles.csv', mimeType: 'text/csv', buffer });
  await press(page, 'What we need: Not matched');
  await press(page, /^Title/, 'radio');
  await shown(page, 'Internship · Berlin · €1,800 a month');
  await shown(page, 'Row 3. The row has no title.');
  await press(page, 'Import 1 draft');
  await press(page, 'See listings');
  await shown(page, 'Data Intern');

  await moderator.api(approveClaim, { params: { id }, body: { orgId } });
  const opportunityId = (await api(listManagedListings, { params: { id: orgId } })).items[0]!.id;
  await api(publishListing, { params: { id: opportunityId } });
  for (const student of students)
    await student.api(createApplication, { body: { opportunityId, coverNote: '=1+1' } });

  await open(`/console/applicants?listing=${opportunityId}`);
  await press(page, 'Select several');
  await press(page, 'Select all undecided');
  await press(page, 'Mark reviewed');
  await shown(page, '2 applications reviewed');
  for (const student of students)
    expect((await student.api(listApplications)).items[0]!.status).toBe('reviewed');

  const download = page.waitForEvent('download');
  await press(page, 'Export as CSV');
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\ufeff"Name".*\r\n"Ravi Menon".*"'=1\+1".*\r\n"Mei Tanaka"/);
});
