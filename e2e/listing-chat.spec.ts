import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { listMessages } from '../contract/src/chat/messages';
import { searchListings } from '../contract/src/discovery/search';
import { freshEmail } from './support/accounts';
import { actOn, converse, messageWith, write } from './support/chat';
import { expect, test } from './support/fixtures';
import { chooseFromMenu } from './support/menu';

test('on a desktop, a listing goes from the results into a chat, is forwarded, and starts a talk with its owner', async ({
  server,
  signUp,
  account,
}) => {
  const owner = await account({ email: freshEmail(), name: 'Olu Owner', role: 'professional' });
  const file = join(server.dataDir, 'bees.csv');
  await writeFile(file, 'title,kind,description\nApiary Assistant,job,Keep bees.');
  await server.cli('import', file, '--org', 'Hive Works', '--owner', owner.email);

  const me = await signUp({}, { viewport: { width: 1280, height: 800 } });
  const { page } = me;
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
  const withMei = await converse([me, await account({ name: 'Mei Lin' })]);
  const group = await converse([me, await account()], 'Beekeepers');
  const [{ id: listingId }] = (await me.api(searchListings, { query: { q: 'apiary' } })).items;
  const sentTo = async (id: string) => (await me.api(listMessages, { params: { id } })).items;

  await me.open('/search?q=apiary');
  await button(/^Apiary Assistant/).click();
  await expect(page.getByText('Keep bees.')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await button('Share').click();
  await chooseFromMenu(page, 'Send in a chat');
  await page.getByRole('checkbox', { name: /Beekeepers/ }).click();
  await button('Send').click();
  await expect.poll(() => sentTo(group)).toMatchObject([{ listing: { id: listingId } }]);

  await button('Message Hive Works').click();
  await expect(button('Send')).toBeVisible();
  await write(page, 'Is this still open?');
  await expect(messageWith(page, 'Is this still open?')).toContainText('Apiary Assistant');

  await me.open(`/conversations/${withMei}`);
  await write(page, 'Bees!');
  await expect.poll(() => sentTo(withMei)).toHaveLength(1);
  await actOn(page, 'Bees!', 'Forward');
  await page.getByRole('checkbox', { name: /Beekeepers/ }).click();
  await button('Send').click();
  await expect.poll(() => sentTo(group)).toMatchObject([{}, { text: 'Bees!', forwarded: true }]);
});
