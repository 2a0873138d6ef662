import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { createApplication } from '../contract/src/applying/applications';
import { listConversations } from '../contract/src/chat/conversations';
import { searchListings } from '../contract/src/discovery/search';
import { createTracked } from '../contract/src/tracker/tracked';
import { freshEmail } from './support/accounts';
import { expect, test } from './support/fixtures';
import { chooseFromMenu } from './support/menu';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

test('a student adds an application, is told to follow one up, and reads the list offline', async ({
  signUp,
}) => {
  const { page, open, api } = await signUp();
  const appliedOn = new Date(Date.now() - 20 * 86_400_000).toISOString().slice(0, 10);
  await api(createTracked, {
    body: { title: 'Lab Assistant', organisation: 'Fernhill', appliedOn, notes: 'Ask for Dr Osei' },
  });

  await open('/');
  await expect(shown(page, /^Follow up$/)).toBeVisible();
  await open('/applications');
  await press(page, 'Add an application');
  await page.getByLabel('Title').fill('Map Maker');
  await page.getByLabel('Organisation').fill('Atlas');
  await press(page, 'Add');
  await press(page, /Map Maker/);
  await page.getByRole('radio', { name: 'Offer' }).click();
  await expect(shown(page, 'Learn to read an offer')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Offer · 1' })).toBeVisible();

  const download = page.waitForEvent('download');
  await press(page, 'Export as CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('"Map Maker","Atlas","offer"');

  await page.route('**/tracked**', (route) => route.abort());
  await page.reload();
  await press(page, /Lab Assistant.*Time to follow up/);
  await expect(shown(page, 'Ask for Dr Osei')).toBeVisible();
});

test('a recruiter asks a question, sorts by skills, shortlists and writes to the shortlist', async ({
  signUp,
  account,
  server,
}) => {
  const [email, file] = [freshEmail(), join(server.dataDir, 'orchard.csv')];
  await writeFile(
    file,
    'title,kind,description\nOrchard Analyst,job,You need experience with SQL and Python.',
  );
  await server.cli('import', file, '--org', 'Orchard Data', '--owner', email);
  const { page, open } = await signUp({ email, name: 'Jonas Weber' });
  const mei = await signUp({ name: 'Mei Lin', skills: ['SQL', 'Python'], graduationYear: 2028 });
  const [{ id }] = (await mei.api(searchListings, { query: { q: 'orchard analyst' } })).items;

  await open(`/console/listings/${id}/questions`);
  await page.getByLabel('Question 1').fill('How old are you?');
  await expect(shown(page, 'This seems to ask about age')).toBeVisible();
  await page.getByLabel('Question 1').fill('When could you start?');
  await press(page, 'Save questions');
  await expect(shown(page, 'Questions saved')).toBeVisible();

  await mei.open(`/opportunities/${id}`);
  await press(mei.page, /^Apply ·/);
  await mei.page.getByLabel('When could you start?').fill('In June');
  await press(mei.page, /^Submit/);
  await expect(shown(mei.page, 'Application sent')).toBeVisible();
  const ravi = await account({ name: 'Ravi Shah', skills: ['SQL'] });
  await ravi.api(createApplication, { body: { opportunityId: id } });

  await open(`/console/applicants?listing=${id}`);
  await press(page, 'Sort');
  await chooseFromMenu(page, 'Most matching skills');
  await press(page, /Mei Lin.*Class of 2028.*2 of 2 skills/);
  await expect(shown(page, 'In June')).toBeVisible();
  await press(page, 'Shortlist Mei Lin');
  await press(page, 'Next applicant');
  await expect(shown(page, '1 of 2 skills: SQL')).toBeVisible();
  await press(page, 'Back');

  await press(page, 'Shortlist');
  await chooseFromMenu(page, 'Shortlisted');
  await press(page, 'Select several');
  await press(page, 'Select all undecided');
  await press(page, 'Message the selected');
  await page.getByRole('textbox', { name: 'Message' }).fill('Are you free on Thursday?');
  await press(page, 'Send');
  await expect(shown(page, 'Sent to 1 applicant')).toBeVisible();
  expect((await mei.api(listConversations)).items).toHaveLength(1);
  expect((await ravi.api(listConversations)).items).toEqual([]);
});
