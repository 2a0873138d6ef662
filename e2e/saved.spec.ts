import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { unpublishListing } from '../contract/src/console/listings';
import { saveListing } from '../contract/src/discovery/saved';
import { searchListings } from '../contract/src/discovery/search';
import { freshEmail } from './support/accounts';
import { expect, test } from './support/fixtures';

test('Saved keeps an unpublished listing, and opens unseen ones offline under heads that stay', async ({
  signUp,
  account,
  server,
}) => {
  const [email, file] = [freshEmail(), join(server.dataDir, 'kelp.csv')];
  const rows = ['Leeds', 'York', 'Bath'].map((town) => `Kelp Farmer,job,Grow kelp in ${town}.,"${town}, UK"`);
  await writeFile(file, ['title,kind,description,location', ...rows].join('\n'));
  await server.cli('import', file, '--org', 'Kelp Works', '--owner', email);
  const owner = await account({ email });
  const { page, open, api } = await signUp({}, { viewport: { width: 390, height: 600 } });
  const ids = (await api(searchListings, { query: { q: 'kelp farmer' } })).items.map(({ id }) => id);
  for (const id of ids) await api(saveListing, { params: { id }, body: { note: 'Bring boots' } });
  await owner.api(unpublishListing, { params: { id: ids[0] } });

  await open('/more');
  const keptPages = () => page.evaluate(() => JSON.stringify(localStorage).split('Grow kelp in').length - 1);
  await expect.poll(keptPages).toBe(2);
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await open('/saved?tab=jobs');
  await expect(
    page.getByRole('button', { name: /Kelp Farmer.*No longer listed.*Bring boots/ }),
  ).toBeVisible();
  await page.getByRole('checkbox', { name: 'Side by side' }).click();
  for (const index of [0, 1]) await page.getByRole('checkbox', { name: 'Kelp' }).nth(index).click();
  await page.getByRole('button', { name: 'Show 2 side by side' }).click();
  await page.getByText('How you fit').scrollIntoViewIfNeeded();
  const heads = page.getByRole('columnheader');
  await expect(heads.first()).toBeInViewport({ ratio: 1 });
  expect(new Set(await heads.allTextContents()).size).toBe(2);

  await page.unrouteAll();
  await open(`/side-by-side?ids=${ids.join()}`);
  await expect(page.getByText('One of these is no longer listed')).toBeVisible();
  await expect(heads).toHaveCount(2);
});
