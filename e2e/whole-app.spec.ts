import AxeBuilder from '@axe-core/playwright';

import { listConversations } from '../contract/src/chat';
import { listGoals } from '../contract/src/goals';
import { searchListings } from '../contract/src/search';
import { expect, test } from './support/fixtures';
import type { Visitor } from './support/fixtures';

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
    await expect(page.getByText(/Saved .*(now|ago)/).last()).toBeVisible();
  } finally {
    await server.start();
  }
});

const seriousFaults = async ({ page, open }: Visitor, routes: string[]) => {
  const faults: string[] = [];
  for (const route of routes) {
    await open(route);
    await expect(page.getByRole('button').first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    for (const { id, impact, nodes } of violations) {
      if (impact === 'serious' || impact === 'critical')
        faults.push(`${route}: ${id} at ${nodes[0].html.slice(0, 200)}`);
    }
  }
  return faults;
};

test('axe finds nothing serious on the main screens', async ({ signUp }) => {
  test.slow();
  const student = await signUp({ email: 'student@sample.example' });
  const [program] = (await student.api(searchListings, { query: { q: 'MSc data science' } })).items;
  const [group] = (await student.api(listConversations, { query: { q: 'interview' } })).items;
  const [goal] = (await student.api(listGoals)).items;
  const routes = [
    ...[
      '/',
      '/search?tab=scholarship&q=award',
      '/community',
      '/messages',
      '/more',
      '/applications',
      '/learn',
      '/wallet',
    ],
    ...[
      '/plan',
      '/settings',
      '/profile/edit',
      `/opportunities/${program.id}`,
      `/organisations/${program.orgId}`,
    ],
    ...[`/conversations/${group.id}`, `/goals/${goal.id}`],
  ];
  expect(await seriousFaults(student, routes)).toEqual([]);

  const dark = { colorScheme: 'dark' } as const;
  const educator = await signUp({ email: 'educator@sample.example' }, dark);
  expect(await seriousFaults(educator, ['/console', `/opportunities/${program.id}`])).toEqual([]);
  const moderator = await signUp({ email: 'moderator@sample.example' }, dark);
  expect(await seriousFaults(moderator, ['/moderation'])).toEqual([]);
});
