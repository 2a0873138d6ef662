import type { Page } from '@playwright/test';

import { createGoal } from '../contract/src/goals/goals';
import { converse, messageWith, say } from './support/chat';
import { expect, test } from './support/fixtures';
import { chooseFromMenu } from './support/menu';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last();

/** As the browser's own setting does, which is changed in another tab. */
const doubleTextSize = async (page: Page) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
};

test('a larger text size stacks columns at once, and every way out stays on screen', async ({
  signUp,
  account,
}) => {
  const me = await signUp({}, { viewport: { width: 360, height: 640 } });
  const { page, open, api } = me;
  const unbroken = 'W'.repeat(80);
  const friend = await account({ name: unbroken });
  const conversation = await converse([me, friend]);
  await say(friend, conversation, 'Hello');
  const goal = await api(createGoal, { body: { title: unbroken, category: 'career' } });

  await open('/');
  const leftOf = async (name: string) => (await button(page, name).boundingBox())?.x;
  expect(await leftOf('Goals')).not.toBe(await leftOf('Learn'));
  await doubleTextSize(page);
  await expect.poll(async () => (await leftOf('Goals')) === (await leftOf('Learn'))).toBe(true);

  await open(`/conversations/${conversation}`);
  await button(page, 'Message actions').click();
  await expect(button(page, 'Close')).toBeInViewport({ ratio: 1 });

  await open(`/goals/${goal.id}`);
  await button(page, 'Goal options').click();
  await chooseFromMenu(page, 'Delete');
  await expect(button(page, 'Cancel')).toBeInViewport({ ratio: 1 });
});

test('a wrong field’s error is scrolled clear of the form’s footer', async ({ signUp }) => {
  const { page, open } = await signUp({}, { viewport: { width: 360, height: 640 } });
  await open('/profile/edit');
  await page.getByLabel('Graduation year').fill('1');
  await page.getByLabel('Name', { exact: true }).focus();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: '1950' })).toBeInViewport({ ratio: 0.99 });
});

test('one Retry loads all of a profile', async ({ signUp, account }) => {
  const [{ page, open }, other] = await Promise.all([signUp(), account()]);
  await page.route(/\d\/people\//, (route) => route.fulfill({ status: 503 }));
  await open(`/people/${other.user.id}`);
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(page.getByText('No posts yet')).toBeVisible();
});

test('with reduced motion, skeletons, presses and sheets stay still', async ({ signUp }) => {
  const { page, open } = await signUp({}, { reducedMotion: 'reduce' });
  const animations = () => page.evaluate(() => document.getAnimations().length);

  await page.route(/\/opportunities\?/, () => undefined);
  await open('/search');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  expect(await animations()).toBe(0);

  const filters = button(page, 'Filters');
  await filters.hover();
  await page.mouse.down();
  expect(await animations()).toBe(0);
  await expect(filters).toHaveCSS('transform', 'none');

  const places = await page.evaluateHandle(() => {
    const seen = new Set<number>();
    const look = () => {
      const top = document.querySelector('[role=dialog] [role=heading]')?.getBoundingClientRect().top;
      if (top && top < innerHeight) seen.add(top);
      requestAnimationFrame(look);
    };
    look();
    return seen;
  });
  await page.mouse.up();
  await page.getByRole('dialog').getByRole('heading', { name: 'Filters' }).hover();
  // Where the library mounts the sheet, and where it rests. Sliding passes through dozens.
  expect(await places.evaluate((seen) => seen.size)).toBeLessThanOrEqual(2);
});

test('a wide window keeps its open thread through Back and a reload', async ({ signUp, account }) => {
  const me = await signUp({}, { viewport: { width: 1280, height: 800 } });
  const { page, open } = me;
  const friend = await account();
  await say(friend, await converse([me, friend], 'Beekeepers'), 'Swarm at noon');
  const openInfo = async () => {
    await button(page, 'Conversation options').click();
    await chooseFromMenu(page, 'Group info');
    await expect(page).toHaveURL(/info$/);
  };

  await open('/messages');
  await page.getByRole('button', { name: /Beekeepers/ }).click();
  await openInfo();
  await page.goBack();
  await expect(page).toHaveURL(/messages\?open=/);
  await page.reload();
  await expect(messageWith(page, 'Swarm at noon')).toBeVisible();

  // An open thread would read itself again.
  await openInfo();
  await button(page, 'Mark as unread').click();
  await expect(page.getByText('Choose a conversation')).toBeVisible();
});
