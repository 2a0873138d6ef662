import sharp from 'sharp';

import { listMessages } from '../../contract/src/chat/messages';
import { converse, say } from '../support/chat';
import { expect, test as base } from './fixtures';
import { download } from './steps';

const test = base.extend({
  /** Amara's phone, open on her conversation with Mei. */
  chat: async ({ account, phoneOf }, provide) => {
    const [amara, mei] = [await account(), await account({ name: 'Mei Lin' })];
    const id = await converse([amara, mei]);
    await say(mei, id, 'Thursday at 5?');
    const phone = phoneOf(amara);
    await phone.start('/messages');
    await phone.tap(/^Mei Lin/);
    await phone.see('Message');
    const received = async () => (await mei.api(listMessages, { params: { id } })).items.slice(1);
    await provide({ phone, mei, id, received });
  },
});

const aPhoto = async () => {
  const photo = sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'teal' } });
  return { name: 'IMG_1.jpg', mimeType: 'image/jpeg', content: await photo.jpeg().toBuffer() };
};

const write = async (phone, text) => {
  await phone.type('Message', text);
  await phone.tap('Send');
};

const sendPhoto = async (phone) => {
  phone.toPick.push(await aPhoto());
  await phone.tap('Attach photos');
  await phone.see('Remove photo 1');
  await phone.tap('Send');
};

test('text and a photo are sent, and an answer arrives live and gets a reaction', async ({
  server,
  chat: { phone, mei, id, received },
}) => {
  await write(phone, 'Yes');
  await sendPhoto(phone);
  await expect.poll(received).toMatchObject([{ text: 'Yes' }, { imageUrl: expect.any(String) }]);
  const [, photo] = await received();
  expect(await sharp(await download(server, mei, photo.imageUrl)).metadata()).toMatchObject({
    width: 1600,
    height: 800,
  });

  await say(mei, id, 'Lovely');
  await phone.tap('Lovely', { hold: true });
  await phone.tap('React with 🎉');
  await expect.poll(async () => (await received()).at(-1).reactions).toMatchObject([{ emoji: '🎉' }]);
});

test('what is written offline outlasts a restart, and is sent once', async ({
  chat: { phone, id, received },
}) => {
  await phone.settle();
  phone.network.setOnline(false);
  await write(phone, 'In a tunnel');
  await sendPhoto(phone);
  await phone.see(/^You're offline · Retry/);
  await phone.pause(1000);

  await phone.start(`/conversations/${id}`);
  await phone.see('In a tunnel');
  expect(await received()).toEqual([]);

  phone.network.setOnline(true);
  await expect.poll(received).toMatchObject([{ text: 'In a tunnel' }, { imageUrl: expect.any(String) }]);
  await phone.seeNo(/Retry|Sending/);
});
