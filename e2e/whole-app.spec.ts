import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

import { freshEmail } from './support/accounts';
import { expect, test } from './support/fixtures';
import { tabTo } from './support/keyboard';
import { SHEETS } from './support/sheets';
import { prepareTour, routesLeftOut, STOPS } from './support/tour';

test.use({ samples: true });

test('a repeat visit opens with the server gone, and shows what was read with its age', async ({
  signUp,
  server,
}) => {
  const { page, open } = await signUp({}, { serviceWorkers: 'allow' });
  await open('/search?tab=internship&q=data+analyst');
  await page.getByRole('button', { name: /^Data Analyst Intern/ }).click();
  await expect(page.getByRole('heading', { name: 'How you fit' })).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await server.stop();
  try {
    await page.reload();
    await expect(page.getByRole('heading', { name: 'How you fit' })).toBeVisible();
    await expect(page.getByText(/Last updated .*(now|ago)/).last()).toBeVisible();
  } finally {
    await server.start();
  }
});

/** As the history buttons do. Loading the page for each screen would double the time. */
const goWithoutLoading = (page: Page, route: string) =>
  page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${route}`);

const seriousFaults = async (page: Page, within = 'html') => {
  const axe = new AxeBuilder({ page })
    .include(within)
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} at ${nodes[0].html.slice(0, 200)}`);
};

const checkSheet = async (page: Page, buttons: RegExp[]) => {
  const dialog = page.getByRole('dialog');
  for (const name of buttons) await page.getByRole('button', { name }).last().click();
  await expect(
    dialog
      .last()
      .getByRole('button', { name: /^(Close|Cancel)$/ })
      .last(),
  ).toBeInViewport();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  expect.soft(await seriousFaults(page, '[role=dialog]'), buttons.join(' ')).toEqual([]);
  await page.keyboard.press('Escape');
  await expect(dialog).toHaveCount(0);
};

test('axe finds nothing serious on any screen or in its sheets', async ({ server, browse }) => {
  test.setTimeout(6 * 60_000);
  expect(routesLeftOut()).toEqual([]);
  const tour = await prepareTour(server.url);

  for (const [who, account] of Object.entries(tour.accounts)) {
    const { page, open } = await browse(
      account,
      { colorScheme: who === 'student' ? 'light' : 'dark' },
      tour.stored,
    );
    for (const [index, { route, address, shows }] of STOPS.filter(({ as }) => as === who).entries()) {
      if (index === 0) await open(address(tour));
      else await goWithoutLoading(page, address(tour));
      await expect(page.getByText(shows).filter({ visible: true }).first(), route).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' }), route).toHaveCount(0);
      expect.soft(await seriousFaults(page), route).toEqual([]);
      expect
        .soft(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth), route)
        .toBe(0);
      for (const buttons of SHEETS[route] ?? []) await checkSheet(page, buttons);
    }
  }
});

test('the keyboard alone signs up, finds a listing, applies and writes to its owner', async ({ page }) => {
  const { keyboard } = page;
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const press = (control: Locator, key = 'Enter') => tabTo(page, control).then(() => keyboard.press(key));
  const type = (field: Locator, text: string) => tabTo(page, field).then(() => keyboard.type(text));
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  const dialog = page.getByRole('dialog');

  await page.goto('/app/');
  await type(field('Email'), `${freshEmail()}\n`);
  await press(button('Continue without the code'), 'Space');
  await press(button(/Student/));
  await type(field('Name'), 'Kaito Mori');
  await press(button(/^Country/));
  await type(dialog.getByRole('searchbox'), 'japan');
  await press(page.getByRole('radio', { name: 'Japan' }), 'Space');
  await expect(button('Country where you live: Japan')).toBeFocused();
  await press(page.getByRole('radio', { name: 'Secondary school' }), 'ArrowRight');
  await keyboard.press('Space');
  await expect(page.getByRole('radio', { name: 'Undergraduate' })).toBeChecked();
  await press(page.getByRole('checkbox', { name: 'Data and AI' }), 'Space');
  await expect(page.getByRole('checkbox', { name: 'Data and AI' })).toBeChecked();
  await press(button('Continue'));
  await press(button('Skip'));

  await expect(page.getByRole('heading', { name: 'Hi, Kaito' })).toBeVisible();
  await keyboard.press('Shift+Tab');
  await expect(page.getByRole('tab', { name: 'More' })).toBeFocused();
  await tabTo(page, page.getByRole('tab', { name: 'Search' }), 'Shift+Tab');
  await keyboard.press('Space');
  await expect(page).toHaveTitle('Search · Student Career');
  await press(page.getByRole('tab', { name: 'Internships' }));
  await tabTo(page, page.getByRole('searchbox'), 'Shift+Tab');
  await keyboard.type('data analyst northwind\n');
  await expect(page.getByText(/results? for/)).toBeVisible();
  const result = button(/^Data Analyst Intern/);
  await press(result);

  await press(button('Share'));
  expect(await seriousFaults(page)).toEqual([]);
  await tabTo(page, button('Cancel'), 'Shift+Tab');
  await keyboard.press('Escape');
  await expect(button('Share')).toBeFocused();

  await press(button('Apply · 5 coins'));
  await tabTo(page, button(/^Submit/));
  await keyboard.press('Tab');
  await expect(button('Close')).toBeFocused();
  await keyboard.press('Escape');
  await expect(button('Apply · 5 coins')).toBeFocused();
  await keyboard.press('Space');
  await type(field('Cover note'), 'I like charts.');
  await press(page.getByRole('switch', { name: /^Boost/ }), 'Space');
  expect(await seriousFaults(page)).toEqual([]);
  await press(button('Submit · 15 coins'));
  await expect(page.getByRole('heading', { name: 'My applications' })).toBeVisible();

  await press(button('Back'));
  await press(button('Message Northwind Labs'));
  await type(field('Message'), 'When does it start?\n');
  await expect(page.getByRole('article').filter({ hasText: 'When does it start?' })).toBeVisible();
  await press(button('Back'));
  await expect(button('Message Northwind Labs')).toBeFocused();
  await press(button('Back'));
  await expect(result).toBeFocused();
});
