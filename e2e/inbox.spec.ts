import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createConversation, getConversation, listConversations } from '../contract/src/chat/conversations';
import { sendMessage } from '../contract/src/chat/messages';
import { followPerson } from '../contract/src/people/relations';
import type { Account } from './support/accounts';
import { expect, test } from './support/fixtures';
import { chooseFromMenu } from './support/menu';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last();
const follow = (who: Account, whom: Account) => who.api(followPerson, { params: { userId: whom.user.id } });

const write = async (from: Account, to: Account, ...texts: string[]) => {
  const { id } = await from.api(createConversation, { body: { memberIds: [to.user.id] } });
  for (const text of texts) await from.api(sendMessage, { params: { id }, body: { text } });
  return id;
};

test('the inbox sorts friends from strangers, and pins, mutes, marks and archives', async ({
  signUp,
  account,
}) => {
  const me = await signUp();
  const [mei, ravi, stranger] = await Promise.all(
    ['Mei Lin', 'Ravi Rao', 'Sam Stranger'].map((name) => account({ name })),
  );
  await Promise.all([follow(me, mei), follow(me, ravi)]);
  const { page } = me;
  const badge = page.getByRole('tab', { name: /Messages/ });
  const choose = async (name: RegExp, action: string) => {
    await button(page, name).click({ button: 'right' });
    await chooseFromMenu(page, action);
  };

  await write(mei, me, 'Lunch?', 'At noon');
  await me.open('/messages');
  await expect(button(page, /Mei Lin.*At noon.*2 unread/)).toBeVisible();
  await write(ravi, me, 'Got the offer');
  await write(stranger, me, 'Hello there');
  await expect(badge).toContainText('3');
  await expect(page.getByRole('tab', { name: 'Requests · 1' })).toBeVisible();
  await expect(page.getByText('Sam Stranger')).toBeHidden();

  await choose(/Mei Lin.*2 unread/, 'Pin');
  await choose(/Mei Lin.*Pinned/, 'Mute');
  await chooseFromMenu(page, 'For 8 hours');
  await expect(badge).toContainText('1');
  await choose(/Ravi Rao.*1 unread/, 'Mark as read');
  await expect(badge).not.toContainText(/\d/);
  await choose(/Ravi Rao Got the offer \d/, 'Mark as unread');
  await expect(button(page, /Ravi Rao.*Marked as unread/)).toBeVisible();
  await choose(/Ravi Rao.*Marked/, 'Archive');
  await expect
    .poll(async () => (await me.api(listConversations)).items)
    .toMatchObject([{ title: 'Mei Lin', pinned: true, muted: true }]);
  await button(page, 'Archived').click();
  await expect(button(page, /Ravi Rao Got the offer \d/)).toBeVisible();
});

test('searching messages jumps to one that is far back', async ({ signUp, account }) => {
  const [me, mei] = await Promise.all([signUp(), account({ name: 'Mei Lin' })]);
  await follow(mei, me);
  await write(
    me,
    mei,
    'The café in Łódź was great',
    ...Array.from({ length: 50 }, (_, index) => `Later ${index}`),
  );

  await me.open('/messages');
  await button(me.page, 'Search messages').click();
  await me.page.getByRole('searchbox').fill('lodz');
  await button(me.page, /The café in Łódź/).click();
  await expect(me.page).toHaveURL(/conversations/);
  await expect(me.page.getByText('The café in Łódź was great').last()).toBeInViewport();
});

test('from a profile to a group: follow, create, add, rename, hand over and leave', async ({
  signUp,
  account,
}) => {
  const surname = `X${randomUUID().slice(0, 6)}`;
  const [me, mei, ravi] = await Promise.all([
    signUp(),
    account({ name: `Mei ${surname}` }),
    account({ name: `Ravi ${surname}` }),
  ]);
  const { page } = me;

  await me.open(`/people/${mei.user.id}`);
  await button(page, 'Follow').click();
  await expect(page.getByText('1 follower')).toBeVisible();

  await me.open('/messages/new');
  await button(page, 'New group').click();
  await page.getByRole('checkbox', { name: mei.user.name }).click();
  await button(page, 'Next').click();
  await page.getByLabel('Group name').fill('Practice');
  await button(page, 'Create group').click();
  await expect(page.getByText('You created the group “Practice”')).toBeVisible();
  const id = page.url().split('/').at(-1)!;

  await me.open(`/conversations/${id}/info`);
  await button(page, 'Add people').click();
  await page.getByRole('searchbox').fill(ravi.user.name);
  await page.getByRole('checkbox', { name: ravi.user.name }).click();
  await button(page, 'Add to group').click();
  await expect(page.getByText('3 members')).toBeVisible();
  await button(page, /Change name or picture/).click();
  await page.getByLabel('Group name').fill('Interview practice');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Interview practice' })).toBeVisible();
  await button(page, ravi.user.name).click();
  await chooseFromMenu(page, 'Make admin');
  await expect(button(page, new RegExp(`${ravi.user.name}.*Admin`))).toBeVisible();
  await button(page, 'Leave group').click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(page.getByText('No conversations yet')).toBeVisible();
  expect((await mei.api(getConversation, { params: { id } })).members).toMatchObject([
    { id: mei.user.id, isAdmin: false },
    { id: ravi.user.id, isAdmin: true },
  ]);
});
