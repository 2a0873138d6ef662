import { createConversation } from '../contract/src/chat/conversations';
import { createInvite } from '../contract/src/chat/groups';
import { freshEmail } from './support/accounts';
import { expect, test } from './support/fixtures';

test('a link brings somebody with no account into the group, or asks the admin first', async ({
  page,
  server,
  signUp,
}) => {
  const [amara, ravi] = await Promise.all([signUp(), signUp({ name: 'Ravi Shah' })]);
  const { id } = await amara.api(createConversation, { body: { name: 'Statistics', memberIds: [] } });
  await amara.open(`/conversations/${id}`);
  for (const name of ['Invite people by link', 'New link', 'Make link'])
    await amara.page.getByRole('button', { name }).click();
  const link = await amara.page.getByText(/\/app\/join\//).innerText();

  const email = freshEmail();
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await page.goto(link);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await button('Continue with email').click();
  const signInLink = () => /http:\S+sign-in\?token=\S+/.exec(server.output.split(email)[1] ?? '')?.[0];
  await expect.poll(signInLink).toBeDefined();
  await page.goto(signInLink());
  await button('Sign in').click();
  await button(/Student/).click();
  await page.getByLabel('Name').fill('Mei Lin');
  await button(/^Country/).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('jap');
  await page.getByRole('radio', { name: 'Japan' }).click();
  await page.getByRole('radio', { name: 'Undergraduate' }).click();
  await button('Continue').click();
  await button('Skip').click();
  await button('Join group').click();
  await expect(page.getByText('You joined')).toBeVisible();

  const { code } = await amara.api(createInvite, { params: { id }, body: { needsApproval: true } });
  await amara.page.getByRole('button', { name: 'Back' }).click();
  await ravi.open(`/join/${code}`);
  await ravi.page.getByRole('button', { name: 'Ask to join' }).click();
  await amara.page.getByRole('button', { name: '1 person asks to join' }).click();
  await amara.page.getByRole('button', { name: 'Let Ravi Shah in' }).click();
  await expect(ravi.page.getByText('You joined')).toBeVisible();
});
