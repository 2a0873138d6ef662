import { createApplication } from '@student-career/contract/applying/applications';
import { closePoll } from '@student-career/contract/chat/attachments/poll';
import {
  deleteMessage,
  listShared,
  reactToMessage,
  voteOnMessage,
} from '@student-career/contract/chat/messages';
import { getStars, listStarred, starMessage } from '@student-career/contract/chat/stars';
import { deleteMe, exportMe } from '@student-career/contract/people/privacy';
import { expect, test } from 'vitest';

import { A_PDF, signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';
import { reportableMessage } from '../messages/reportable';
import { add, found, history, refused, remove } from '../testing/calls';
import type { Params } from '../testing/calls';
import { say, signUpCircle, startChat, uploadImage } from '../testing/device';

const server = useTestServer();

const vote = (voter: Tester, { id }: Params, ...options: number[]) =>
  voter.call(voteOnMessage, { params: { id }, body: { options } });
const latest = async (reader: Tester, chat: Params) =>
  (await history(reader, chat)).findLast(({ line }) => !line)!;
const tally = async (reader: Tester, chat: Params) =>
  (await latest(reader, chat)).poll!.options.map(({ userIds }) => userIds.length);
const statuses = (url: string, ...readers: Tester[]) =>
  Promise.all(readers.map(async (reader) => (await reader.fetch(url)).status));

test('a file is for those who can see its message, until the last such message is deleted', async () => {
  const [amara, mei, ravi, sade] = await signUpCircle(server, 'Amara', 'Mei', 'Ravi', 'Sade');
  const group = await startChat(amara, [mei], 'Class');
  const { url } = await amara.upload(A_PDF, 'Week_3 notes.pdf');
  await refused(say(mei, group, { fileUrl: url }), 'INVALID_INPUT');
  const sent = await say(amara, group, { text: 'Here', fileUrl: url });
  expect(sent.file).toEqual({ url, name: 'Week_3 notes.pdf', size: A_PDF.length });
  await add(amara, group, ravi);
  expect(await statuses(url, mei, ravi, sade)).toEqual([200, 404, 404]);
  expect(await found(mei, 'week notes')).toEqual(['Here']);
  expect((await mei.call(listShared, { params: group, query: { kind: 'files' } })).items).toEqual([sent]);

  const forwarded = await say(mei, await startChat(mei, [sade]), { fileUrl: url, forwarded: true });
  await amara.call(deleteMessage, { params: sent });
  expect(await statuses(url, sade)).toEqual([200]);
  expect(await found(amara, 'notes')).toEqual([]);
  await mei.call(deleteMessage, { params: forwarded });
  expect(await statuses(url, amara, mei, sade)).toEqual([404, 404, 404]);
});

test("an applicant's CV can be sent by the applicant alone, and outlives its message", async () => {
  const [employer, student] = [await signUpEmployer(server), await server.signUp()];
  const { url } = await student.upload(A_PDF, 'cv.pdf');
  await student.call(createApplication, { body: { opportunityId: await employer.post(), cvUrl: url } });
  const chat = await startChat(employer, [student]);
  await refused(say(employer, chat, { fileUrl: url }), 'INVALID_INPUT');
  await student.call(deleteMessage, { params: await say(student, chat, { fileUrl: url }) });
  expect(await statuses(url, student, employer)).toEqual([200, 200]);
});

test('an album keeps its order, a listing is found by its title, and links are collected', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const chat = await startChat(amara, [mei]);
  const listingId = await (await signUpEmployer(server)).post({ title: 'Apiary Assistant' });
  const album = [await uploadImage(amara), await uploadImage(amara)].map((url) => ({
    kind: 'image' as const,
    url,
  }));
  expect(
    await say(amara, chat, {
      text: 'See main.py',
      attachments: [...album, { kind: 'listing', id: listingId }],
    }),
  ).toMatchObject({
    imageUrl: album[0]!.url,
    listing: { title: 'Apiary Assistant' },
    attachments: [...album, { kind: 'listing' }],
  });
  expect(await found(mei, 'apiary')).toEqual(['See main.py']);
  const link = await say(mei, chat, '请看example.org/a');
  expect((await mei.call(listShared, { params: chat, query: { kind: 'links' } })).items).toEqual([link]);

  for (const attachments of [
    Array(11).fill(album[0]),
    [{ kind: 'sticker' }],
    [null],
    [{ kind: 'poll' }],
    [],
  ]) {
    await refused(say(amara, chat, { attachments }), 'INVALID_INPUT');
  }
});

test('a vote replaces the one before, until the author or an admin closes the poll', async () => {
  const [amara, mei, ravi] = await signUpCircle(server, 'Amara', 'Mei', 'Ravi');
  const group = await startChat(amara, [mei, ravi], 'Class');
  await refused(
    say(mei, group, { poll: { question: 'Where?', options: ['Café', 'Café '] } }),
    'INVALID_INPUT',
  );
  const poll = await say(mei, group, { poll: { question: 'Where?', options: ['Library', 'Café'] } });
  await vote(ravi, poll, 0);
  await vote(ravi, poll, 1);
  await vote(amara, poll, 1, 1);
  for (const options of [[0, 1], [2], [-1]]) await refused(vote(mei, poll, ...options), 'INVALID_INPUT');
  expect(await tally(mei, group)).toEqual([0, 2]);
  expect(await found(ravi, 'cafe')).toHaveLength(1);
  expect(await reportableMessage.describe(server.ctx, ravi as never, poll.id)).toMatchObject({
    text: 'Where?\nLibrary\nCafé',
  });

  await refused(ravi.call(closePoll, { params: poll }), 'FORBIDDEN');
  await amara.call(closePoll, { params: poll });
  await refused(vote(ravi, poll, 0), 'CONFLICT');
  expect((await latest(ravi, group)).poll).toMatchObject({ closed: true });

  expect((await ravi.call(exportMe)).data.votes).toMatchObject([{ chosen: [{ text: 'Café' }] }]);
  expect(JSON.stringify((await mei.call(exportMe)).data.messages)).not.toContain(ravi.id);
  await ravi.call(deleteMe, { body: { confirm: 'DELETE' } });
  expect(await tally(mei, group)).toEqual([0, 1]);
});

test('fifty votes at once all count', async () => {
  const [founder, ...others] = await signUpCircle(
    server,
    ...Array.from({ length: 50 }, (_, n) => `Voter ${n}`),
  );
  const group = await startChat(founder!, others, 'Year');
  const poll = await say(founder!, group, {
    poll: { question: 'When?', options: ['A', 'B', 'C'], multiple: true },
  });
  await Promise.all([founder!, ...others].map((voter, index) => vote(voter, poll, index % 2, 2)));
  expect(await tally(founder!, group)).toEqual([25, 25, 50]);
});

test('any one emoji is a reaction, and a star is private and goes with the right to read', async () => {
  const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
  const group = await startChat(amara, [mei], 'Class');
  const params = { id: (await say(amara, group, 'Room 4')).id };
  for (const emoji of ['🦉', '👩🏽‍🔬', '🇳🇬']) await mei.call(reactToMessage, { params, body: { emoji } });
  for (const emoji of ['', 'a', '1', '🦉🦉'])
    await refused(mei.call(reactToMessage, { params, body: { emoji } }), 'INVALID_INPUT');

  const before = await latest(amara, group);
  await mei.call(starMessage, { params, body: { starred: true } });
  expect(await latest(amara, group)).toEqual(before);
  expect(await amara.call(getStars, { params: group })).toEqual({ messageIds: [] });
  expect((await mei.call(listStarred)).items).toMatchObject([
    { message: params, conversationTitle: 'Class' },
  ]);
  await remove(amara, group, mei);
  expect((await mei.call(listStarred)).items).toEqual([]);
});
