import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { createGoal } from '../contract/src/goals/goals';
import { signOut } from '../contract/src/people/auth';
import { expect, test } from './support/fixtures';

const storedFor = (page: Page, userId: string) =>
  page.evaluate((id) => Object.keys(localStorage).filter((key) => key.includes(id)), userId);

test('a device erases an account once it is deleted, and not when a session merely ends', async ({
  signUp,
}) => {
  const phone = await signUp();
  const { email, user } = phone;
  const [laptop, tablet] = [await signUp({ email }), await signUp({ email })];
  await phone.api(createGoal, { body: { title: 'Move to Lisbon', category: 'personal' } });
  await Promise.all([phone, laptop, tablet].map((device) => device.open('/goals')));
  for (const { page } of [phone, laptop, tablet])
    await expect(page.getByText('Move to Lisbon')).toBeVisible();

  const asked = tablet.page.waitForResponse(/deleted-accounts/);
  await tablet.api(signOut);
  await asked;
  await expect(tablet.page).toHaveURL(/\/welcome/);
  expect(await storedFor(tablet.page, user.id)).not.toEqual([]);

  // The deletion is done, but its answer is lost.
  await phone.open('/settings/delete');
  await phone.page.route('**/me', async (route) => {
    if (route.request().method() !== 'DELETE') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await phone.page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await phone.page.getByRole('button', { name: 'Delete my account' }).click();
  await Promise.all(
    [phone, laptop].map(({ page }) => expect(page.getByText('Your account is deleted')).toBeVisible()),
  );

  await tablet.page.reload();
  for (const { page } of [phone, laptop, tablet])
    await expect.poll(() => storedFor(page, user.id)).toEqual([]);
});

test('Download my data saves an archive', async ({ signUp }) => {
  const { page, open, email } = await signUp();
  await open('/settings');
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: /Download my data/ }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('student-career-data.zip');
  const json = unzipSync(await readFile(await download.path()))['data.json']!;
  expect(JSON.parse(strFromU8(json)).data.users).toMatchObject([{ email }]);
});
