import { join } from 'node:path';

import type { Locator } from '@playwright/test';

import { getConversation, markConversationRead } from '../contract/src/chat/conversations';
import { listMessages } from '../contract/src/chat/messages';
import type { Account } from './support/accounts';
import { actOn, composer, converse, expectThread, messageWith, say, write } from './support/chat';
import { expect, test } from './support/fixtures';

const PICTURE = join(__dirname, '../mobile/assets/icon.png');

const topOf = async (locator: Locator) => (await locator.boundingBox()).y;

const textsIn = async ({ api }: Account, id: string) =>
  (await api(listMessages, { params: { id } })).items.map(({ text }) => text);

test('the keyboard: Enter, an input method, Hebrew, and every action on a message', async ({
  signUp,
  account,
}) => {
  const [amara, mei] = await Promise.all([signUp(), account({ name: 'Mei Lin' })]);
  const { page } = amara;
  const id = await converse([amara, mei]);
  await amara.open(`/conversations/${id}`);
  await expect(composer(page)).toBeFocused();

  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Input.imeSetComposition', { text: 'めんせつ', selectionStart: 4, selectionEnd: 4 });
  await devtools.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await devtools.send('Input.insertText', { text: '面接' });
  await expect(composer(page)).toHaveValue('面接');
  await page.keyboard.press('Enter');
  await expect(composer(page)).toHaveValue('');

  await page.keyboard.type('See example.com/jobs.');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('<b>soon</b>');
  await page.keyboard.press('Enter');
  await expect.poll(() => textsIn(mei, id)).toEqual(['面接', 'See example.com/jobs.\n<b>soon</b>']);
  await expect(page.getByRole('link', { name: 'example.com/jobs' })).toHaveAttribute(
    'href',
    'https://example.com/jobs',
  );

  await write(page, 'Zoom בשעה חמש מחר');
  await say(mei, id, 'נתראה ב Zoom מחר');
  const [own, theirs] = [page.getByText('Zoom בשעה חמש מחר'), page.getByText('נתראה ב Zoom מחר')];
  for (const text of [own, theirs]) await expect(text).toHaveCSS('direction', 'rtl');
  expect((await own.boundingBox()).x).toBeGreaterThan(195);
  expect((await theirs.boundingBox()).x).toBeLessThan(40);

  await page.getByRole('button', { name: 'Add to message' }).focus();
  for (const text of ['נתראה ב Zoom מחר', 'Zoom בשעה חמש מחר']) {
    await page.keyboard.press('Shift+Tab');
    await expect(messageWith(page, text).getByRole('button', { name: 'Message actions' })).toBeFocused();
  }

  await composer(page).fill('x'.repeat(4001));
  await expect(page.getByText('1 character over the limit of 4,000.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();

  await composer(page).fill('A draft');
  const handle = messageWith(page, '面接').getByRole('button', { name: 'Message actions' });
  await handle.focus();
  await expect(handle).toHaveCSS('opacity', '1');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(composer(page)).toHaveValue('面接');
  await write(page, 'Interview');
  await expect(messageWith(page, 'Interview')).toContainText('Edited');
  await expect(composer(page)).toHaveValue('A draft');

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await actOn(page, 'soon', 'Copy');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('See example.com/jobs.\n<b>soon</b>');

  await actOn(page, 'Interview', 'React with 👍');
  await expect(page.getByRole('checkbox', { name: '👍 1' })).toBeChecked();
  await actOn(page, 'Interview', 'Pin');
  await expect(page.getByRole('button', { name: 'Pinned: Interview' })).toBeVisible();
  await actOn(page, 'Interview', 'Delete for everyone');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Message deleted')).toBeVisible();
  await expect(page.getByText('Interview')).toHaveCount(0);
});

test('a draft and an unsent photo outlive a restart, in their own thread and account', async ({
  signUp,
  account,
  server,
}) => {
  const [amara, mei, ravi] = await Promise.all([
    signUp(),
    account({ name: 'Mei Lin' }),
    account({ name: 'Ravi Shah' }),
  ]);
  const { page } = amara;
  const [withMei, withRavi] = [await converse([amara, mei]), await converse([amara, ravi])];
  await say(mei, withMei, 'How did it go?');
  await say(ravi, withRavi, 'Send me the logo');
  const goTo = async (name: string) => {
    await page.getByRole('button', { name: 'Back' }).click();
    await page
      .getByRole('button', { name: new RegExp(name) })
      .first()
      .click();
  };

  await amara.open(`/conversations/${withMei}`);
  await composer(page).fill('It went');
  await goTo('Ravi Shah');
  await expectThread(page, ['Send me the logo']);
  await expect(composer(page)).toHaveValue('');

  // The page itself still loads, as an installed app would start.
  let reachable = false;
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => (reachable ? route.continue() : route.abort()),
  );
  await page.routeWebSocket(/\/chat/, (socket) =>
    reachable ? void socket.connectToServer() : socket.close(),
  );
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach photos' }).click();
  await (await chooser).setFiles(PICTURE);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await write(page, 'Here it is');
  await expect(page.getByText("You're offline · Retry")).toBeVisible();

  await page.reload();
  await expectThread(page, ['Send me the logo', 'Here it is']);
  await expect(page.getByText("You're offline · Retry")).toBeVisible();
  reachable = true;
  await page.getByText("You're offline · Retry").dispatchEvent('click');
  await expect(messageWith(page, 'Here it is')).toContainText('Sent');
  const { items } = await ravi.api(listMessages, { params: { id: withRavi } });
  expect(items.slice(1)).toMatchObject([{ text: 'Here it is', imageSize: { width: 1024, height: 1024 } }]);
  await page.getByRole('button', { name: 'Open photo' }).click();
  await expect(page.getByRole('dialog', { name: 'Photo' })).toContainText('Here it is');
  await page.keyboard.press('Escape');
  await goTo('Mei Lin');
  await expect(composer(page)).toHaveValue('It went');

  await page.evaluate(
    ({ token, user }) => {
      localStorage.setItem('session-token', token);
      localStorage.setItem('session-user', JSON.stringify(user));
    },
    { token: mei.token, user: mei.user },
  );
  await page.goto(`${server.url}/app/conversations/${withMei}`);
  await expectThread(page, ['How did it go?']);
  await expect(composer(page)).toHaveValue('');
});

test('a long thread opens at the first unread, stays put under "3 new", and jumps to a quoted message', async ({
  signUp,
}) => {
  const [amara, mei] = await Promise.all([signUp(), signUp({ name: 'Mei Lin' })]);
  const { page } = amara;
  const id = await converse([amara, mei]);
  const first = await say(amara, id, 'The first question');
  const notes = [];
  for (let count = 1; count <= 200; count++)
    notes.push(await say(count <= 170 ? amara : mei, id, `Note ${count}.`));
  for (const { api } of [amara, mei])
    await api(markConversationRead, { params: { id }, body: { seq: notes[169].seq } });
  await Promise.all([amara.open(`/conversations/${id}`), mei.open(`/conversations/${id}`)]);
  const unread = async () => (await amara.api(getConversation, { params: { id } })).unread;

  await expect(page.getByText('30 unread')).toBeInViewport();
  await expect(page.getByText('Note 200.')).not.toBeInViewport();
  await expect.poll(unread).toBeLessThan(30);
  expect(await unread()).toBeGreaterThan(0);
  await page.getByRole('button', { name: /go to the latest/ }).click();
  await expect(page.getByText('Note 200.')).toBeInViewport();
  await expect.poll(unread).toBe(0);

  const older = page.getByText('Note 180.');
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, -600);
  await expect(page.getByRole('button', { name: 'Go to the latest' })).toBeVisible();
  const place = await topOf(older);
  await say(mei, id, 'One');
  await composer(mei.page).evaluate(async (input) => {
    const canvas = new OffscreenCanvas(300, 200);
    canvas.getContext('2d').fillRect(0, 0, 300, 200);
    const clipboardData = new DataTransfer();
    clipboardData.items.add(new File([await canvas.convertToBlob()], 'shot.png', { type: 'image/png' }));
    input.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  });
  await expect(mei.page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await write(mei.page, 'Two, with a picture');
  await expect(page.getByText('2 new')).toBeVisible();
  await say(mei, id, { text: 'Three', replyToId: first.id });
  await expect(page.getByText('3 new')).toBeVisible();
  expect(await topOf(older)).toBeCloseTo(place, 0);

  await page.getByText('3 new').click();
  await expect(messageWith(page, 'Two, with a picture').locator('img')).toHaveJSProperty('naturalWidth', 300);
  await page.getByRole('button', { name: 'In reply to You: The first question' }).click();
  await expect(page.getByText('Note 1.', { exact: true })).toBeInViewport();
  await expect(messageWith(page, 'The first question').first()).toBeInViewport();

  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 700);
  await expect(page.getByText('Note 60.')).toBeAttached();
  await expect(page.getByText('Note 25.')).toBeInViewport();
  await expect(page.getByText('Note 200.')).not.toBeAttached();

  await actOn(page, 'Note 25.', 'Reply');
  await write(page, 'Still open');
  await expect(messageWith(page, 'Still open')).toBeInViewport();
  await expect(messageWith(mei.page, 'Still open')).toContainText('Note 25.');
});
