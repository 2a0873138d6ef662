import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { createComment, createPost, listFeed, listPostsBy } from '../contract/src/community/posts';
import { createReport } from '../contract/src/console/reports';
import { getMe } from '../contract/src/people/accounts';
import { followPerson } from '../contract/src/people/relations';
import { expect, test } from './support/fixtures';
import { chooseFromMenu } from './support/menu';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();

const attach = async (page: Page, label: string, names: string[]) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(names.map((name) => join(__dirname, 'files', name)));
};

test('a post with photos survives a restart and being offline, and one with a clip plays', async ({
  signUp,
}) => {
  const { page, open, api } = await signUp();
  await open('/community');
  await button(page, 'New post').click();
  await page.getByLabel('Your post').fill('Graduation day');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await expect(button(page, 'Adding your files…')).toBeDisabled();
  await (await chooser).setFiles(Array(5).fill(join(__dirname, 'files', 'wide.png')));
  await expect(page.getByText('1 photo was left out.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toHaveCount(4);
  await page.reload();
  await expect(page.getByRole('img', { name: 'Photo 4' })).toHaveJSProperty('naturalWidth', 1600);

  await page.context().setOffline(true);
  await button(page, 'Post').click();
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" }).last()).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await expect(button(page, 'Open photo 4 of 4').locator('img')).toHaveJSProperty('naturalWidth', 1600);
  expect((await api(listFeed)).items.filter(({ text }) => text === 'Graduation day')).toHaveLength(1);

  await button(page, 'Open photo 3 of 4').click();
  await button(page, 'Next photo').click();
  await expect(page.getByRole('img', { name: 'Photo 4 of 4' })).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('img', { name: 'Photo 1 of 4' })).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'New post').click();
  await expect(page.getByLabel('Your post')).toHaveValue('');
  await attach(page, 'Add video', ['clip.webm']);
  await button(page, 'Remove video').locator('..').locator('img').waitFor();
  await button(page, 'Post').click();
  await expect(button(page, 'Play clip').locator('img')).toHaveJSProperty('naturalWidth', 160);
  await button(page, 'Play clip').click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test('a post whose answer is lost is published once, after a restart or an edit', async ({ signUp }) => {
  const { page, open, api, user } = await signUp();
  const published = async () =>
    (await api(listPostsBy, { params: { id: user.id } })).items.map(({ text }) => text);
  const postAndLoseAnswer = async () => {
    await page.route('**/posts', async (route) => {
      if (route.request().method() !== 'POST') return route.fallback();
      await route.fetch();
      await route.fulfill({ status: 502 });
    });
    await button(page, 'Post').click();
    await button(page, 'Retry').waitFor();
    await page.unroute('**/posts');
  };

  await open('/posts/new');
  await page.getByLabel('Your post').fill('First');
  await postAndLoseAnswer();
  await page.reload();
  await button(page, 'Post').click();
  await button(page, 'New post').click();
  expect(await published()).toEqual(['First']);

  await page.getByLabel('Your post').fill('Secnod');
  await attach(page, 'Add photos', ['wide.png']);
  await postAndLoseAnswer();
  await page.getByLabel('Your post').fill('Second');
  await button(page, 'Retry').click();
  await expect(page.getByText('An earlier version of this post is already published.')).toBeVisible();
  expect(await published()).toEqual(['Secnod', 'First']);
  await button(page, 'Post again').click();
  await expect.poll(published).toEqual(['Second', 'Secnod', 'First']);
});

test('an author hears of a comment, and deletes it', async ({ signUp, account }) => {
  const { page, open, api } = await signUp();
  const { id } = await api(createPost, { body: { text: 'Any tips for Monday?' } });
  const ravi = await account({ name: 'Ravi Menon' });
  await ravi.api(createComment, { params: { id }, body: { text: 'Give up' } });
  await open('/notifications');
  await page.getByText('Ravi Menon commented on your post').click();
  await button(page, 'Options for Ravi Menon’s comment').click();
  await chooseFromMenu(page, 'Delete comment');
  await button(page, 'Delete').click();
  await expect(button(page, 'Comment, 0 comments')).toBeVisible();
});

test('a follower likes, comments on, reposts and reports a post', async ({ signUp, account }) => {
  const mei = await account({ name: 'Mei Tanaka' });
  const { id } = await mei.api(createPost, { body: { text: 'I got the internship' } });
  const { page, open, api } = await signUp({ name: 'Ravi Menon' });
  await api(followPerson, { params: { userId: mei.user.id } });
  await open(`/people/${mei.user.id}`);
  await button(page, 'Like, 0 likes').click();
  await page.getByRole('link', { name: 'I got the internship' }).click();

  await button(page, 'Add a comment').click();
  await page.getByLabel('Your comment').fill('Well done!');
  await button(page, 'Post comment').click();
  await button(page, 'Options for Ravi Menon’s comment').waitFor();
  await button(page, 'Share').click();
  await page.getByLabel('Note (optional)').fill('Proud of her');
  await button(page, 'Repost').click();
  await expect(page.getByLabel('Note (optional)')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(button(page, 'Comment, 1 comment')).toBeVisible();
  await expect(button(page, 'Unlike, 1 like')).toBeVisible();
  await expect(button(page, 'Share, 1 repost')).toBeVisible();

  for (const other of [await account(), await account()]) {
    await other.api(createReport, { body: { targetType: 'post', targetId: id, reason: 'Spam' } });
  }
  await open('/community');
  await button(page, 'Options for Mei Tanaka’s post').click();
  await chooseFromMenu(page, 'Report post');
  await page.getByRole('radio').first().click();
  await button(page, 'Send report').click();
  await expect(page.getByText('The shared post is no longer available.')).toBeVisible();
  await expect(page.getByText('I got the internship')).toHaveCount(0);

  await button(page, 'Options for Ravi Menon’s post').click();
  await chooseFromMenu(page, 'Delete post');
  await button(page, 'Delete').click();
  await expect(page.getByText('Proud of her')).toHaveCount(0);
});

test('a deleted account’s posts leave other feeds, and its old session is refused', async ({ signUp }) => {
  const phone = await signUp({ name: 'Sade Okafor' });
  const laptop = await signUp({ email: phone.email });
  const reader = await signUp();
  await phone.api(createPost, { body: { text: 'Leaving for good' } });
  await reader.api(createPost, { body: { text: 'Still here' } });
  await reader.api(followPerson, { params: { userId: phone.user.id } });
  await Promise.all([reader.open('/community'), laptop.open('/community'), phone.open('/settings/delete')]);
  for (const { page } of [reader, laptop]) await expect(page.getByText('Leaving for good')).toBeVisible();

  await phone.page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(phone.page, 'Delete my account').click();
  for (const { page } of [phone, laptop]) await expect(page).toHaveURL(/\/welcome/);
  await expect(laptop.api(getMe)).rejects.toMatchObject({ status: 401 });

  await reader.page.reload();
  await expect(reader.page.getByText('Still here')).toBeVisible();
  await expect(reader.page.getByText('Leaving for good')).toHaveCount(0);
});
