import type { Page, Route } from '@playwright/test';

import { createPost } from '../contract/src/community/posts';
import { getMe, updateMe } from '../contract/src/people/accounts';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('a form waits for its photo, and saves nothing while that has stalled, failed or been cancelled', async ({
  signUp,
}) => {
  const { page, open, api } = await signUp();
  const held: Route[] = [];
  await page.route(/\/media\?/, (route) => void held.push(route));
  await page.clock.install();
  await open('/profile/edit');
  await page.getByLabel('Name').fill('Amara O.');
  const choosePhoto = async () => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose photo').click();
    await (await chooser).setFiles('mobile/assets/favicon.png');
    await expect(button(page, 'Cancel upload')).toBeVisible();
  };

  await choosePhoto();
  await button(page, 'Save').click();
  await button(page, 'Cancel upload').click();
  await expect(page.getByText('A file was not uploaded, so nothing was sent.')).toBeVisible();

  await choosePhoto();
  await page.clock.fastForward(31_000);
  await expect(page.getByText('The upload stalled')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('Retry it, or remove it')).toBeVisible();
  expect(await api(getMe)).toMatchObject({ name: 'Amara Okoye', avatarUrl: null });

  held.length = 0;
  await button(page, 'Retry').click();
  await button(page, 'Save').click();
  await expect.poll(() => held.length).toBe(1);
  await held[0]!.continue();
  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(await api(getMe)).toMatchObject({
    name: 'Amara O.',
    avatarUrl: expect.stringMatching(/^\/media\//),
  });
});

test('an edit leaves another device’s changes alone, and says when both changed one field', async ({
  signUp,
}) => {
  const { page, open, api } = await signUp();
  await open('/profile/edit');
  await page.getByLabel('Name').fill('Amara Here');
  await page.getByLabel('Graduation year').fill('2029');
  await api(updateMe, { body: { name: 'Amara There', skills: ['SQL'] } });

  await button(page, 'Save').click();
  await expect(page.getByText('Changed elsewhere while you were editing: name.')).toBeVisible();
  await expect(button(page, 'Remove SQL')).toBeVisible();
  await button(page, 'Show theirs').click();
  await expect(page.getByLabel('Name')).toHaveValue('Amara There');
  await button(page, 'Show mine').click();

  await api(updateMe, { body: { needFlag: true } });
  await button(page, 'Save').click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(await api(getMe)).toMatchObject({
    name: 'Amara Here',
    graduationYear: 2029,
    skills: ['SQL'],
    needFlag: true,
  });
});

test('a screen is fetched again on coming back to it, or to its window', async ({ signUp }) => {
  const { page, open, api } = await signUp();
  await api(createPost, { body: { text: 'Before leaving' } });
  await open('/community');
  await expect(page.getByText('Before leaving')).toBeVisible();

  await page.getByRole('tab', { name: 'More' }).click();
  await api(createPost, { body: { text: 'While on another tab' } });
  await page.getByRole('tab', { name: 'Community' }).click();
  await expect(page.getByText('While on another tab')).toBeVisible();

  await page.evaluate(() => window.dispatchEvent(new Event('blur')));
  await api(createPost, { body: { text: 'While in another window' } });
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await expect(page.getByText('While in another window')).toBeVisible();
});
