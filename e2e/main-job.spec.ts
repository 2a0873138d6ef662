import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { listApplications } from '../contract/src/applying/applications';
import { freshEmail } from './support/accounts';
import { expect, test } from './support/fixtures';

const CV = '%PDF-1.4\n% Amara\n%%EOF\n';

const BOARD = {
  jobs: [
    {
      title: 'Hydrology Intern',
      absolute_url: 'https://example.org/jobs/1',
      location: { name: 'Zürich, Switzerland' },
      content:
        '&lt;h2&gt;Your work&lt;/h2&gt;&lt;p&gt;R&amp;amp;D role&lt;/p&gt;&lt;ul&gt;&lt;li&gt;Gauge rivers&lt;/li&gt;&lt;/ul&gt;',
    },
  ],
};

test('an imported internship is found, read, saved and applied to with a CV, and all of it outlasts a restart', async ({
  server,
  signUp,
}) => {
  const file = join(server.dataDir, 'board.json');
  await writeFile(file, JSON.stringify(BOARD));
  await server.cli('import', file, '--org', 'Limmat Water', '--owner', freshEmail());

  const { page, open, api, token } = await signUp();
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  await open('/search');
  await page.getByRole('tab', { name: 'Internships' }).click();
  await page.getByRole('searchbox').fill('hydrolgy zurich');
  await button(/^Hydrology Intern/).click();
  await expect(page.getByRole('heading', { name: 'Your work' })).toBeVisible();
  await expect(page.getByText('R&D role', { exact: true })).toBeVisible();

  await button(/^Save$/).click();
  await button('Apply · 5 coins').click();
  await page.getByLabel(/Cover note/).fill('I like rivers.');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button('Attach a file').click()]);
  await chooser.setFiles({ name: 'CV.pdf', mimeType: 'application/pdf', buffer: Buffer.from(CV) });
  await expect(button('Remove file')).toBeVisible();
  await button(/^Submit/).click();
  await expect(page.getByRole('heading', { name: 'My applications' })).toBeVisible();

  await server.restart();
  await open('/saved');
  await expect(button(/^Hydrology Intern.*Applied/)).toBeVisible();
  const [{ coverNote, cvUrl }] = (await api(listApplications)).items;
  const stored = await fetch(server.url + cvUrl, { headers: { authorization: `Bearer ${token}` } });
  expect([coverNote, await stored.text()]).toEqual(['I like rivers.', CV]);
});
