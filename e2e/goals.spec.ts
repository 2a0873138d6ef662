import type { Page } from '@playwright/test';

import { createGoal, createTask, listGoals } from '../contract/src/goals/goals';
import { expect, test } from './support/fixtures';
import { chooseFromMenu } from './support/menu';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();

test('a task ticked offline shows on another device after reconnecting', async ({ signUp }) => {
  const phone = await signUp();
  const { id } = await phone.api(createGoal, { body: { title: 'Finish the thesis', category: 'academic' } });
  for (const description of ['Write the outline', 'Run the study']) {
    await phone.api(createTask, { params: { id }, body: { description } });
  }
  await phone.open(`/goals/${id}`);
  await expect(phone.page.getByText('0 of 2 tasks done')).toBeVisible();

  await phone.page.context().setOffline(true);
  await phone.page.getByRole('checkbox', { name: 'Write the outline' }).click();
  await expect(phone.page.getByRole('progressbar', { name: 'Tasks done' })).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
  await expect(phone.page.getByText('1 change saved on this device')).toBeVisible();

  await phone.page.context().setOffline(false);
  await expect.poll(async () => (await phone.api(listGoals)).items[0].tasks[0].done).toBe(true);
  const laptop = await signUp({ email: phone.email });
  await laptop.open(`/goals/${id}`);
  await expect(laptop.page.getByRole('checkbox', { name: 'Write the outline' })).toBeChecked();
  await expect(laptop.page.getByText('1 of 2 tasks done')).toBeVisible();

  await laptop.page.getByRole('checkbox', { name: 'Run the study' }).click();
  await press(laptop.page, 'Mark as reached');
  await expect(laptop.page.getByText('Reached', { exact: true })).toBeVisible();
});

test('goals made, edited and deleted with no server survive a restart, then sync once', async ({
  signUp,
}) => {
  const { page, open, api } = await signUp();
  await api(createGoal, { body: { title: 'An old plan', category: 'personal' } });
  await open('/goals');
  await press(page, /An old plan/);

  // The page itself still loads, as a phone's app does.
  const isApi = (url: URL) => !url.pathname.startsWith('/app/');
  await page.route(isApi, (route) => route.abort());
  await press(page, 'Goal options');
  await chooseFromMenu(page, 'Delete');
  await press(page, 'Delete');
  await press(page, 'New goal');
  await page.getByLabel('Title').fill('Get an internship');
  await press(page, 'Save goal');
  await press(page, 'Add a task');
  await page.getByRole('textbox', { name: 'Task' }).fill('Update my CV');
  await press(page, /Due date/);
  await press(page, /today/i);
  await press(page, 'Save task');
  await expect(page.getByText('Due today')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Update my CV' })).toBeVisible();
  await page.unroute(isApi);
  await open('/');
  await expect(page.getByRole('button', { name: /Update my CV.*Due today/ })).toBeVisible();
  await expect
    .poll(async () => (await api(listGoals)).items)
    .toMatchObject([{ title: 'Get an internship', tasks: [{ description: 'Update my CV' }] }]);
});
