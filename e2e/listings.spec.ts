import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { saveListing } from '../contract/src/discovery/saved';
import { searchListings } from '../contract/src/discovery/search';
import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { chooseFromMenu } from './support/menu';

const LISTINGS = `title,kind,location,pay,deadline,basis,description
Ferry Data Intern,internship,"Boston, MA",$25.50 an hour,2099-03-01,,"We are unable to sponsor visas for this role."
Harbour Planner,job,"Hamburg, Germany",,2099-02-01,,"You need at least 3 years of experience in planning."
Dock Accountant,job,"Kiel, Germany",,,,"Keep the books of the docks."
Tide Surveyor,job,"Kiel, Germany",,,,"Measure the tides."
Lock Keeper,job,"Kiel, Germany",,,,"<h2>About us</h2><p>We have kept the locks since 1895.</p><h2>Requirements</h2><ul><li>Good Python skills</li></ul><h2>Responsibilities</h2><ul>${'<li>Open a gate</li>'.repeat(30)}</ul>"
Quayside Hardship Grant,scholarship,,,2099-01-15,need,"For students who could not otherwise study."`;

let idOf: Record<string, string>;

test.beforeAll(async ({ server }) => {
  const file = join(server.dataDir, 'quayside.csv');
  await writeFile(file, LISTINGS);
  await server.cli('import', file, '--org', 'Quayside Trust');
  const { items } = await (await createAccount(server.url)).api(searchListings, { query: { q: 'quayside' } });
  idOf = Object.fromEntries(items.map(({ title, id }) => [title, id]));
});

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

test('a student reads how they fit, notes the deadline, applies elsewhere and keeps a note', async ({
  signUp,
}) => {
  const { page, open } = await signUp();
  await open(`/opportunities/${idOf['Ferry Data Intern']}`);
  await expect(page.getByRole('list', { name: 'Key facts' })).toContainText(/Pay\$25.50 an hour≈ €\d/);
  await expect(shown(page, 'Not found: start date, length')).toBeVisible();
  await expect(shown(page, 'No visa sponsorship, and you live in another country')).toBeVisible();
  await button(page, 'No visa sponsorship: show the sentence').click();
  await expect(page.getByRole('dialog')).toContainText('We are unable to sponsor visas for this role.');
  await button(page, 'Close').click();

  const download = page.waitForEvent('download');
  await button(page, 'Add the deadline to a calendar').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('DTSTART;VALUE=DATE:20990301');

  await button(page, 'Apply directly with Quayside Trust').click();
  await button(page, 'I applied').click();
  await button(page, 'Applied · See its status').click();
  await expect(button(page, /Ferry Data Intern.*Applied elsewhere/)).toBeVisible();
  await open('/saved?tab=applied');
  await expect(shown(page, 'Marked as applied today')).toBeVisible();

  await button(page, 'More for Ferry Data Intern').click();
  await chooseFromMenu(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Private note' }).fill('Ask Ravi about the test');
  await button(page, 'Save note').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Unsave Ferry Data Intern').click();
  await expect(shown(page, 'None applied to yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Ask Ravi about the test')).toBeVisible();
});

test('a description is sorted into sections, checked against the profile, and can be read as posted', async ({
  signUp,
}) => {
  const { page, open } = await signUp({ skills: ['Python'] });
  await open(`/opportunities/${idOf['Lock Keeper']}`);
  const sections = page.getByRole('heading', { level: 2 });
  await expect(sections).toContainText(['How you fit', "What you'll do", 'What you need']);
  await expect(page.getByRole('listitem').filter({ hasText: 'Good Python' })).toContainText(
    'You have Python',
  );
  await expect(shown(page, 'We have kept the locks')).toHaveCount(0);

  await button(page, 'Go to About').click();
  await expect(shown(page, 'We have kept the locks')).toBeInViewport();
  await button(page, 'Original order').click();
  await expect(sections).toContainText(['About us', 'Requirements', 'Responsibilities']);

  await button(page, /^Place/).click();
  await expect(page.getByRole('dialog')).toContainText(
    'Given in the file that this listing was imported from.',
  );
});

test('Saved goes by deadline and side by side, and opens offline after a reload', async ({ signUp }) => {
  const { page, open, api } = await signUp();
  const byDeadline = ['Harbour Planner', 'Ferry Data Intern', 'Tide Surveyor', 'Dock Accountant'];
  for (const title of byDeadline.toSorted())
    await api(saveListing, { params: { id: idOf[title] }, body: {} });
  await open('/saved');
  await page.getByRole('checkbox', { name: 'Side by side' }).click();
  const rows = page.getByRole('checkbox').filter({ hasText: 'Quayside Trust' });
  await expect(rows).toContainText(byDeadline);
  for (const title of byDeadline) await rows.filter({ hasText: title }).click();
  await expect(shown(page, 'Side by side holds 3')).toBeVisible();
  await button(page, 'Show 3 side by side').click();
  await expect(page.getByRole('row', { name: 'Pay' })).toHaveText('Not found$25.50 an hourNot found');

  // The app's own files still load, as they do from a phone's disk.
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await open('/saved');
  await expect(shown(page, 'Last updated just now')).toBeVisible();
  await shown(page, 'Harbour Planner').click();
  await expect(shown(page, 'You need at least 3 years of experience in planning.')).toBeVisible();
  await expect(shown(page, 'Last updated just now')).toBeVisible();

  await page.goBack();
  await shown(page, 'Dock Accountant').click();
  await expect(page.getByRole('heading', { name: 'Dock Accountant' })).toBeVisible();
  await expect(shown(page, 'Keep the books of the docks.')).toBeVisible();
});

test('a need-based scholarship is recommended only with the need flag', async ({ signUp }) => {
  const { page, open } = await signUp();
  const answered = page.waitForResponse(/scholarships\/matches/);
  await open('/scholarships');
  await answered;
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(shown(page, 'Quayside Hardship Grant')).toHaveCount(0);

  await button(page, 'Edit profile').click();
  await page.getByRole('switch', { name: /financial/i }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Quayside Hardship Grant/ })).toContainText(
    'For financial need, which your profile states',
  );
});
