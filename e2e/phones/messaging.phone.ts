import sharp from 'sharp';

import { listMessages } from '../../contract/src/chat/messages';
import { converse, say } from '../support/chat';
import { expect, test as base } from './fixtures';
import { aPdf, download } from './steps';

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

const NOTES = aPdf('Notes [week 3].pdf');

const sendNotes = async (phone) => {
  phone.toPick.push(NOTES);
  await phone.tap('Add to message');
  await phone.choose('File');
  await phone.see('Remove file');
  await phone.tap('Send');
};

const sendOneOfEach = async (phone) => {
  await sendPhoto(phone);
  await sendNotes(phone);
  await write(phone, 'See you there');
};

const ONE_OF_EACH = [
  { imageUrl: expect.any(String) },
  { file: { name: NOTES.name } },
  { text: 'See you there' },
];

test('a photo, a file and text are sent, and an answer arrives live and gets a reaction', async ({
  server,
  chat: { phone, mei, id, received },
}) => {
  await sendOneOfEach(phone);
  await expect.poll(received).toMatchObject(ONE_OF_EACH);
  const [{ imageUrl }, { file }] = await received();
  expect(await sharp(await download(server, mei, imageUrl)).metadata()).toMatchObject({
    width: 1600,
    height: 800,
  });
  expect(await download(server, mei, file.url)).toEqual(NOTES.content);

  await say(mei, id, 'Lovely');
  await phone.tap('Lovely', { hold: true });
  await phone.tap('React with 🎉');
  await expect.poll(async () => (await received()).at(-1).reactions).toMatchObject([{ emoji: '🎉' }]);
});

test('what is sent offline outlasts a purged cache and an update of the app, and goes once, in order', async ({
  chat: { phone, id, received },
}) => {
  await phone.settle();
  phone.network.setOnline(false);
  await sendOneOfEach(phone);
  await phone.see(/^You're offline · Retry/);
  await phone.settle();

  phone.quit();
  phone.disk.purgeCache();
  phone.disk.relocate();
  await phone.start(`/conversations/${id}`);
  await phone.see('See you there');
  expect(await received()).toEqual([]);

  phone.network.setOnline(true);
  await expect.poll(received).toMatchObject(ONE_OF_EACH);
  await phone.seeNo(/Retry|Sending/);
  await expect.poll(() => phone.disk.files()).toEqual([]);
});
