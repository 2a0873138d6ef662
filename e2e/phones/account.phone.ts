import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { listFeed } from '../../contract/src/community/posts';
import { createGoal, createTask } from '../../contract/src/goals/goals';
import { getPreferences } from '../../contract/src/people/accounts';
import { signOut } from '../../contract/src/people/auth';
import { expect, test } from './fixtures';
import { aPdf, attach, startApplying } from './steps';

const FONT = 'cache/ExponentAsset-font.ttf';

test('a link leads through sign-in to a goal, whose reminder is scheduled, and Back never leaves the app', async ({
  server,
  account,
  phoneOf,
  platform,
}) => {
  const { api, email } = await account();
  const { id } = await api(createGoal, { body: { title: 'Finish the thesis', category: 'academic' } });
  await api(createTask, { params: { id }, body: { description: 'Chapter 2', dueDate: '2099-01-16' } });
  const phone = phoneOf(null);
  const goBack = () => (platform === 'android' ? phone.back() : phone.tap('Back'));

  await phone.start(`/goals/${id}`);
  await phone.type('Email', email);
  await phone.tap('Continue with email');
  await phone.see('Code');
  await goBack();
  // The address is still there.
  await phone.tap('Continue with email');
  await phone.see('Code');
  await phone.settle();
  const [, code] = [...server.output.matchAll(/code: (\d+)/g)].at(-1);
  await phone.type('Code', code, { submit: true });
  await phone.see('Chapter 2');
  expect(phone.keychain.has('session-token')).toBe(true);

  await phone.callTo('ExpoNotificationScheduler.scheduleNotificationAsync');
  const channels = phone.callsTo('ExpoNotificationChannelManager.setNotificationChannelAsync');
  expect(channels.includes('default')).toBe(platform === 'android');
  await goBack();
  await phone.see('New goal');
});

test('Settings saves a switch and hands the export to the browser, and signing out leaves none of its files', async ({
  account,
  phoneOf,
  platform,
}) => {
  const amara = await account();
  const phone = phoneOf(amara);
  await startApplying(phone, amara);
  await attach(phone, aPdf());
  await phone.see('Remove file');
  await phone.open('/settings');

  await phone.toggle('Read receipts');
  await expect.poll(() => amara.api(getPreferences)).toMatchObject({ readReceipts: false });
  await phone.tap('Download my data');
  const link = await phone.callTo(`${platform === 'ios' ? 'LinkingManager' : 'IntentAndroid'}.openURL`);
  expect((await (await fetch(link)).blob()).type).toBe('application/zip');

  const [own, ofAnother] = [amara.user.id, 'another'].map((id) => `documents/kept/${id}_a.pdf`);
  for (const path of [own, ofAnother, 'cache/ImageManipulator/a.jpg', 'cache/applicants.csv', FONT])
    phone.disk.write(path, Buffer.from('…'), { intermediates: true });
  await phone.tap('Sign out');
  await phone.see('Continue with email');
  await phone.callTo('ExpoImage.clearDiskCache');
  await expect.poll(() => phone.disk.files()).toEqual([ofAnother, FONT]);
  expect([...phone.keychain]).toEqual([]);
});

test('a session that the server ends takes the picked CV and the pictures with it', async ({
  account,
  phoneOf,
}) => {
  const amara = await account();
  const phone = phoneOf(amara);
  await startApplying(phone, amara);
  await attach(phone, aPdf());
  await phone.see('Remove file');
  expect(phone.disk.files()).toHaveLength(1);

  await amara.api(signOut);
  await phone.see('Continue with email');
  await phone.callTo('ExpoImage.clearDiskCache');
  expect(phone.disk.files()).toEqual([]);
});

test('a video is picked with no prompt, compressed and from iCloud if need be, unless access is refused', async ({
  account,
  phoneOf,
}) => {
  const amara = await account();
  const phone = phoneOf(amara);
  await phone.start('/posts/new');
  const content = await readFile(join(__dirname, '../files/clip.webm'));
  phone.toPick.push({ name: 'clip.webm', mimeType: 'video/webm', content });
  await phone.tap('Add video');
  const options = await phone.callTo('ExponentImagePicker.launchImageLibraryAsync');
  expect(options.shouldDownloadFromNetwork).toBe(true);
  // 0 would pass the video through as it is.
  expect(options.videoExportPreset).toBeGreaterThan(0);
  await phone.see(/^Remove/);
  await phone.tap('Post');
  const posted = async () =>
    (await amara.api(listFeed)).items.find(({ authorId }) => authorId === amara.user.id);
  await expect.poll(posted).toMatchObject({ media: [{ url: expect.any(String) }] });

  phone.photoAccess = 'denied';
  await phone.start('/posts/new');
  await phone.see('Photo access is off.');
  expect(phone.shows('Add video')).toBe(false);
});
