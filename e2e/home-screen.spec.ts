import sharp from 'sharp';

import { listMessages } from '../contract/src/chat/messages';
import { converse, write } from './support/chat';
import { expect, test } from './support/fixtures';

test('the web app has what a home screen needs, and works as a page on plain HTTP does', async ({
  signUp,
  account,
}) => {
  const amara = await signUp();
  const { page, open, api } = amara;
  const id = await converse([amara, await account({ name: 'Mei Lin' })]);
  await page.addInitScript('delete Crypto.prototype.randomUUID');
  await open(`/conversations/${id}`);
  await write(page, 'From the sofa');
  await expect
    .poll(() => api(listMessages, { params: { id } }))
    .toMatchObject({ items: [{ text: 'From the sofa' }] });

  const browser = await page.context().newCDPSession(page);
  const { url, data, errors } = await browser.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([display, errors]).toEqual(['standalone', []]);
  for (const { src, sizes } of icons) {
    const { width, height } = await sharp(await (await fetch(new URL(src, url))).arrayBuffer()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});
