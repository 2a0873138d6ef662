import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { freshEmail } from './support/accounts';
import { expect, test } from './support/fixtures';
import { chooseFromMenu } from './support/menu';

const CODERS = ['C++ Developer', 'C# Developer', 'Embedded C Engineer', '.NET Intern', 'Network Intern'];
const UNIVERSITIES = ['Alder', 'Birch', 'Cedar', 'Damson'].map((tree) => `Quillon ${tree} University`);

test.beforeAll(async ({ server }) => {
  const load = async (name: string, rows: string[], ...options: string[]) => {
    const file = join(server.dataDir, name);
    await writeFile(file, rows.join('\n'));
    await server.cli('import', file, ...options);
  };
  await load(
    'quillon-universities.csv',
    ['name,country,ranking', ...UNIVERSITIES.map((name, index) => `${name},Germany,${index + 11}`)],
    ...['--kind', 'university'],
  );
  await load(
    'quillon.csv',
    [
      'title,organisation,kind,location,pay,description',
      ...CODERS.map((title) => `${title},Quillon Code,job,"Reykjavik, Iceland",,Build our tools.`),
      ...Array.from(
        { length: 90 },
        (_, n) =>
          `Glaciology Intern ${n},Quillon Ice,internship,"Oslo, Norway",€${900 + n} a month,Site ${n}.`,
      ),
      'Glaciology Trainee,Quillon Snow,internship,"Turku, Finland",,Measure the snow.',
      `MSc Forestry,${UNIVERSITIES[0]},program,"Berlin, Germany",,Study trees.`,
    ],
    ...['--owner', freshEmail()],
  );
});

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
/** Each row has one bookmark, which is named after it. */
const rows = (page: Page) => button(page, /^Save (?!search)/);

test('C++, c# and .net each find their own listing, also from the address', async ({ signUp }) => {
  const { page, open } = await signUp();
  await open('/search?country=IS');
  for (const [typed, title] of [
    ['C++', 'C++ Developer'],
    ['c#', 'C# Developer'],
    ['.net', '.NET Intern'],
  ] as const) {
    await page.getByRole('searchbox').fill(typed);
    await expect(page.getByText(`1 result for ${typed}`)).toBeVisible();
    await expect(rows(page)).toHaveCount(1);
    await expect(rows(page)).toHaveAccessibleName(`Save ${title}`);
    await expect.poll(() => new URL(page.url()).searchParams.get('q')).toBe(typed);
  }

  await open('/search?q=C%2B%2B&country=IS&sort=nonsense&maxYears=many');
  await expect(page.getByRole('searchbox')).toHaveValue('C++');
  await expect(rows(page)).toHaveAccessibleName('Save C++ Developer');
});

test('words become filters, and going back keeps them and the place in the list', async ({ signUp }) => {
  const { page, open } = await signUp();
  await open('/search');
  await page.getByRole('searchbox').fill('paid glaciology internship in norway');
  await expect(page.getByRole('checkbox', { checked: true })).toContainText(['Paid', 'Norway']);
  await page.getByRole('checkbox', { name: 'Paid' }).click();
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Visa not ruled out, 90 results' }).click();
  await button(page, 'Show 90 results').click();
  await button(page, 'Sort by: Best match').click();
  await chooseFromMenu(page, 'Highest pay');
  await expect(button(page, /^Glaciology Intern 89 /)).toBeInViewport();

  const farDown = button(page, /^Glaciology Intern 20 /);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 450);
    await expect(farDown).toBeInViewport({ ratio: 1, timeout: 150 });
  }).toPass({ intervals: [0] });
  expect(await rows(page).count()).toBeLessThan(30);
  // It is marked once it has loaded, which is after its heading shows.
  const marked = page.waitForRequest(/\/seen/);
  await farDown.click();
  await expect(page.getByRole('heading', { name: 'Glaciology Intern 20' })).toBeVisible();
  await marked;

  await page.goBack();
  await expect(farDown).toBeInViewport();
  await expect(farDown).toContainText('Seen');
  await expect(page.getByRole('searchbox')).toHaveValue('glaciology internship in norway');
  const address = Object.fromEntries(new URL(page.url()).searchParams);
  expect(address).toEqual({
    tab: 'internship',
    q: 'glaciology internship in norway',
    visa: 'possible',
    sort: 'pay',
  });
});

test('hiding can be undone, and a saved search opens again, offline too', async ({ signUp }) => {
  const { page, open } = await signUp();
  await open('/search?tab=internship&q=glaciology&sort=pay');
  const hideOrganisation = async () => {
    await chooseFromMenu(page, 'Hide everything from Quillon Ice');
    await expect(page.getByText('1 result for glaciology')).toBeVisible();
  };
  await button(page, 'More for Glaciology Intern 89').click();
  await hideOrganisation();
  await button(page, 'Undo').press('Enter');
  await expect(page.getByText('91 results for glaciology')).toBeVisible();
  // A long press opens the same menu, and not the listing.
  await button(page, /^Glaciology Intern 89/).hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
  await hideOrganisation();
  await button(page, 'Filters').click();
  await button(page, 'Hidden listings and organisations').click();
  await button(page, 'Unhide Quillon Ice').click();
  await button(page, 'Back').click();
  await page.getByRole('checkbox', { name: 'Finland, 1 result' }).click();
  await button(page, 'Show 1 result').click();

  await button(page, 'Save search').click();
  await expect(button(page, 'Search saved')).toBeVisible();
  await open('/search?tab=program&degreeLevel=postgrad');
  await page.getByRole('checkbox', { name: 'Postgraduate' }).click();
  await button(page, 'Saved searches').click();
  await button(page, /^glaciology · Internships · Finland/).click();
  await expect(page).toHaveURL(/search\?tab=internship&q=glaciology&country=FI$/);
  await expect(page.getByRole('searchbox')).toHaveValue('glaciology');
  await expect(rows(page)).toHaveAccessibleName('Save Glaciology Trainee');

  await page.route(/\/opportunities\?/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/^Last updated (just now|\d+ minutes? ago)/)).toBeVisible();
  await expect(rows(page)).toHaveAccessibleName('Save Glaciology Trainee');
});

test('a fourth university is refused, and Compare stays as it was', async ({ signUp }) => {
  const { page, open } = await signUp();
  await open('/search?tab=university&q=quillon');
  for (const name of UNIVERSITIES.slice(0, 3)) await button(page, `Add ${name} to compare`).click();
  await button(page, /^Quillon Damson University/).click();
  await button(page, /^Add to compare$/).click();
  await expect(page.getByText('Compare holds 3')).toBeVisible();

  await open('/compare');
  await expect(page.getByRole('columnheader')).toContainText(UNIVERSITIES.slice(0, 3));
  await expect(page.getByRole('row', { name: 'Ranking' }).getByRole('cell')).toHaveText([
    '#11',
    '#12',
    '#13',
  ]);

  await button(page, /^Quillon Alder University/).click();
  await button(page, /^Apply$/).click();
  await page.getByRole('dialog', { name: 'Which program?' }).getByText('MSc Forestry').click();
  await expect(page.getByRole('textbox', { name: /Cover note/ })).toBeVisible();
});

test('a wide window shows the listing beside the list', async ({ signUp }) => {
  const { page, open } = await signUp({}, { viewport: { width: 1280, height: 800 } });
  await open('/search?country=IS');
  await button(page, /^Embedded C Engineer/).click();
  await expect(page.getByRole('heading', { name: 'Embedded C Engineer' })).toBeVisible();
  await expect(button(page, 'More for C# Developer')).toBeVisible();
  await expect(page).toHaveURL(/open=/);
});
