import { join } from 'node:path';

import { getConversation } from '../contract/src/chat/conversations';
import { actOn, composer, converse, expectThread, messageWith, say, write } from './support/chat';
import { expect, test } from './support/fixtures';
import { chooseFromMenu } from './support/menu';

const PICTURE = join(__dirname, 'files/wide.png');

test('a file, an album and a poll written offline arrive in order, and the group settles a time', async ({
  signUp,
}) => {
  const [amara, mei] = await Promise.all([
    signUp(),
    signUp({ name: 'Mei Lin' }, { timezoneId: 'Europe/London' }),
  ]);
  const { page } = amara;
  const id = await converse([amara, mei], 'Statistics');
  await say(mei, id, 'Who has the notes?');
  await Promise.all([amara, mei].map(({ open }) => open(`/conversations/${id}`)));

  await actOn(page, 'Who has the notes?', 'Reply');
  const dataTransfer = await page.evaluateHandle(() => {
    const dropped = new DataTransfer();
    dropped.items.add(new File(['Bayes'], 'week 3.txt', { type: 'text/plain' }));
    return dropped;
  });
  await composer(page).dispatchEvent('drop', { dataTransfer });
  await expect(page.getByRole('button', { name: 'Remove file' })).toBeVisible();
  await page.context().setOffline(true);
  await write(page, '*Here*');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach photos' }).click();
  await (await chooser).setFiles([PICTURE, PICTURE, PICTURE]);
  await expect(page.getByRole('button', { name: 'Remove photo 3' })).toBeVisible();
  await write(page, 'The board');
  await page.getByRole('button', { name: 'Add to message' }).click();
  await chooseFromMenu(page, 'Poll');
  await page.getByLabel('Question').fill('Where?');
  await page.getByLabel('Option 1').fill('Library');
  await page.getByLabel('Option 2').fill('Café');
  await page.getByRole('button', { name: 'Send poll' }).click();
  await page.context().setOffline(false);

  await expectThread(mei.page, ['Who has the notes?', 'week 3.txt', 'The board', 'Where?']);
  await expect(messageWith(mei.page, 'The board').getByRole('button', { name: /Open photo/ })).toHaveCount(3);
  await mei.page.getByRole('radio', { name: /Library/ }).click();
  await mei.page.getByRole('radio', { name: /Café/ }).click();
  await expect(page.getByRole('radio', { name: 'Café, 1 vote' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Library, 0 votes' })).toBeVisible();

  await page.getByRole('button', { name: 'Add to message' }).click();
  await chooseFromMenu(page, 'Find a time');
  await page.getByLabel('What for').fill('Revision');
  await page.getByRole('button', { name: 'Send times' }).click();
  await mei.page.getByRole('checkbox', { name: /9:00–10:00/ }).click();
  await expect(page.getByRole('checkbox', { name: /10:00–11:00, 1 vote/ })).toBeVisible();
  await page.getByRole('button', { name: 'Settle on a time' }).click();
  await page.getByRole('button', { name: /1 can$/ }).click();
  await expect(messageWith(mei.page, 'Revision')).toContainText('Booked');
});

test('an open thread that missed 150 messages stays in place, and none of them counts as read', async ({
  signUp,
  account,
}) => {
  const [amara, mei] = await Promise.all([signUp(), account({ name: 'Mei Lin' })]);
  const { page } = amara;
  const id = await converse([amara, mei], 'Statistics');
  const { seq } = await say(mei, id, 'Before the tunnel');
  const readSeq = async () => (await amara.api(getConversation, { params: { id } })).readSeq;
  await amara.open(`/conversations/${id}`);
  await expect.poll(readSeq).toBe(seq);

  await page.context().setOffline(true);
  await expect(page.getByText(/No connection/)).toBeVisible();
  await Promise.all(Array.from({ length: 149 }, (_, index) => say(mei, id, `Missed ${index}`)));
  await say(mei, id, { text: '@Amara Okoye?', mentions: [amara.user.id] });
  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: '150 new, go to the latest' })).toBeVisible();
  await expect(page.getByText('Before the tunnel')).toBeInViewport();
  await expect(page.getByText('150 unread')).toBeInViewport();
  expect(await readSeq()).toBe(seq);
  await page.getByRole('button', { name: /next mention/ }).click();
  await expect(messageWith(page, '@Amara Okoye?')).toBeInViewport();
});
