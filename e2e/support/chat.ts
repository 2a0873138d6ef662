import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { createConversation } from '../../contract/src/chat/conversations';
import { sendMessage } from '../../contract/src/chat/messages';
import type { NewMessage } from '../../contract/src/chat/messages';
import { followPerson } from '../../contract/src/people/relations';
import type { Account } from './accounts';

/** Everyone follows everyone, so that nothing arrives as a request. */
export const befriend = (...people: Account[]) =>
  Promise.all(
    people.flatMap(({ api, user }) =>
      people
        .filter((other) => other.user.id !== user.id)
        .map((other) => api(followPerson, { params: { userId: other.user.id } })),
    ),
  );

/** Returns the id of a new conversation between friends. With a name it is a group. */
export const converse = async ([first, ...others]: Account[], name?: string) => {
  await befriend(first, ...others);
  const memberIds = others.map(({ user }) => user.id);
  return (await first.api(createConversation, { body: { memberIds, name } })).id;
};

export const say = ({ api }: Account, id: string, message: string | NewMessage) =>
  api(sendMessage, { params: { id }, body: typeof message === 'string' ? { text: message } : message });

export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message', exact: true });

export const write = async (page: Page, text: string) => {
  await composer(page).fill(text);
  await composer(page).press('Enter');
};

/** The messages that hold this text, quotes of it included. */
export const messageWith = (page: Page, text: string | RegExp) =>
  page.getByRole('article').filter({ hasText: text });

/** Checks every message on the page, from top to bottom. */
export const expectThread = async (page: Page, texts: string[]) => {
  await expect(page.getByRole('article')).toContainText(texts);
  await expect(page.getByRole('article')).toHaveCount(texts.length);
};

export const actOn = async (page: Page, text: string, action: string) => {
  await messageWith(page, text).first().getByRole('button', { name: 'Message actions' }).click();
  await page.getByRole('dialog').getByLabel(action, { exact: true }).click();
};
