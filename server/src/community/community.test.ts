import {
  createComment,
  createPost,
  deleteComment,
  deletePost,
  getPost,
  likePost,
  listComments,
  listFeed,
  listPostsBy,
  unlikePost,
} from '@student-career/contract/community/posts';
import type { NewPost, Post } from '@student-career/contract/community/posts';
import { createReport } from '@student-career/contract/console/reports';
import type { ReportTargetType } from '@student-career/contract/console/reports';
import { getMe, updateMe } from '@student-career/contract/people/accounts';
import { deleteMe } from '@student-career/contract/people/privacy';
import { blockPerson, followPerson } from '@student-career/contract/people/relations';
import { DAY_MS } from '@student-career/contract/platform/time';
import fc from 'fast-check';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';

import { A_PDF } from '../../testing/listings';
import { useTestServer } from '../../testing/server';
import type { Tester } from '../../testing/server';
import { aVideo } from '../../testing/video';
import { inTransaction } from '../platform/context';
import { reportableOf } from '../platform/reportable';
import { TRENDING_COUNT } from './feed';

const server = useTestServer();
let mei: Tester, ravi: Tester, sade: Tester, tomas: Tester;

// Trending posts reach everybody, so each test starts with none.
const forgetPosts = () => server.ctx.db.deleteFrom('posts').execute();
beforeEach(async () => {
  await forgetPosts();
  [mei, ravi, sade, tomas] = await Promise.all([
    server.signUp(),
    server.signUp(),
    server.signUp(),
    server.signUp(),
  ]);
});

const INVALID = { code: 'INVALID_INPUT' };
const NOT_FOUND = { code: 'NOT_FOUND' };
const at = ({ id }: { id: string }) => ({ params: { id } });
const post = (author: Tester, body: NewPost | string) =>
  author.call(createPost, { body: typeof body === 'string' ? { text: body } : body });
const comment = (author: Tester, on: Post, text = 'Nice') =>
  author.call(createComment, { ...at(on), body: { text } });
const like = (liked: Post, ...fans: Tester[]) =>
  Promise.all(fans.map((fan) => fan.call(likePost, at(liked))));
const follow = (follower: Tester, { id }: Tester) => follower.call(followPerson, { params: { userId: id } });
const feedOf = async (reader: Tester) => (await reader.call(listFeed, { query: { limit: 100 } })).items;
const texts = (items: { text: string }[]) => items.map(({ text }) => text);
const report = (reporter: Tester, targetType: ReportTargetType, targetId: string) =>
  reporter.call(createReport, { body: { targetType, targetId, reason: 'Spam' } });
const moderate = (action: 'hide' | 'restore', type: ReportTargetType, id: string) =>
  inTransaction(server.ctx, (ctx) => reportableOf(ctx, type)[action](ctx, id));
const image = async (owner: Tester, width = 8) => {
  const picture = sharp({ create: { width, height: 8, channels: 3, background: 'blue' } });
  return (await owner.upload(await picture.png().toBuffer())).url;
};
const statusOf = async (reader: Pick<Tester, 'fetch'>, url: string) => (await reader.fetch(url)).status;

test("the feed holds one's own, followed and trending posts, latest first", async () => {
  await follow(mei, ravi);
  await post(mei, 'Own');
  await like(await post(sade, 'Liked by its author'), sade);
  await like(await post(sade, 'Popular'), ravi, tomas);
  await like(await post(ravi, 'Followed'), sade, tomas);
  expect(await feedOf(mei)).toMatchObject([
    { text: 'Followed', trending: false },
    { text: 'Popular', trending: true, likeCount: 2, liked: false },
    { text: 'Own', authorId: mei.id },
  ]);
});

test('only the hottest posts trend, and a day of age halves the worth of likes', async () => {
  await like(await post(sade, 'Yesterday, three likes'), ravi, sade, tomas);
  await like(await post(sade, 'Yesterday, five likes'), mei, ravi, sade, tomas, await server.signUp());
  server.advance(DAY_MS);
  for (let count = 0; count < TRENDING_COUNT; count++) await like(await post(sade, 'Today'), ravi, tomas);
  expect(texts(await feedOf(mei))).toEqual([
    ...Array(TRENDING_COUNT - 1).fill('Today'),
    'Yesterday, five likes',
  ]);
});

test('pages give each post once and in order, while new ones arrive', async () => {
  await Promise.all([follow(mei, ravi), follow(mei, sade)]);
  const aPost = fc.record({
    by: fc.constantFrom(mei, ravi, sade, tomas),
    hidden: fc.boolean(),
    hot: fc.boolean(),
  });
  const pagesAgree = fc.asyncProperty(
    fc.array(aPost, { minLength: 6 }),
    fc.integer({ min: 1, max: 4 }),
    async (plan, limit) => {
      await forgetPosts();
      const expected: string[] = [];
      for (const { by, hidden, hot } of plan) {
        const made = await post(by, 'Text');
        if (hot) await like(made, ravi, sade);
        if (hidden) await moderate('hide', 'post', made.id);
        else if (by !== tomas || hot) expected.unshift(made.id);
      }
      const seen: string[] = [];
      let cursor: string | undefined;
      do {
        const page = await mei.call(listFeed, { query: { limit, cursor } });
        seen.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor ?? undefined;
        await post(ravi, 'Later');
      } while (cursor);
      expect(seen).toEqual(expected);
    },
  );
  await fc.assert(pagesAgree, { seed: 7, numRuns: 8 });
  await expect(mei.call(listFeed, { query: { cursor: 'nonsense' } })).rejects.toMatchObject(INVALID);
});

test.each([
  ['blocked', () => mei.call(blockPerson, { params: { userId: ravi.id } })],
  ['blocking', () => ravi.call(blockPerson, { params: { userId: mei.id } })],
  ['suspended', () => moderate('hide', 'user', ravi.id)],
])("a %s person's posts, files and comments are out of reach", async (_case, part) => {
  await Promise.all([follow(mei, ravi), follow(mei, sade)]);
  const url = await image(ravi);
  const his = await post(ravi, { mediaUrls: [url] });
  await like(his, sade, tomas);
  const shared = await post(sade, { repostOf: his.id, text: 'Look' });
  await comment(ravi, shared);
  await part();

  expect(await feedOf(mei)).toMatchObject([{ text: 'Look', repostOf: his.id, original: null }]);
  expect((await mei.call(listPostsBy, at(ravi))).items).toEqual([]);
  expect((await mei.call(listComments, at(shared))).items).toEqual([]);
  expect(await statusOf(mei, url)).toBe(404);
  await expect(mei.call(getPost, at(his))).rejects.toMatchObject(NOT_FOUND);
  await expect(like(his, mei)).rejects.toMatchObject(NOT_FOUND);
  await expect(comment(mei, his)).rejects.toMatchObject(NOT_FOUND);
  await expect(post(mei, { repostOf: shared.id })).rejects.toMatchObject(NOT_FOUND);
});

test('a post takes 3,000 characters and four images or one video, all its own', async () => {
  const images = await Promise.all([3200, 8, 8, 8].map((width) => image(mei, width)));
  const [spare, theirs] = [await image(mei), await image(ravi)];
  const [clip, video] = [await mei.upload(await aVideo(60)), await mei.upload(await aVideo(61))];
  const refused: NewPost[] = [
    { text: '  ' },
    { text: 'x'.repeat(3001) },
    { mediaUrls: [...images, spare] },
    { mediaUrls: [spare, spare] },
    { mediaUrls: [spare, clip.url] },
    { mediaUrls: [clip.url, video.url] },
    { mediaUrls: [theirs] },
    { mediaUrls: [clip.url], posterUrl: theirs },
    { mediaUrls: [clip.url], posterUrl: video.url },
    { text: 'No video', posterUrl: spare },
    { mediaUrls: [(await mei.upload(A_PDF)).url] },
    { mediaUrls: [spare], repostOf: (await post(ravi, 'His')).id },
  ];
  for (const body of refused) await expect(post(mei, body)).rejects.toMatchObject(INVALID);
  expect(await feedOf(mei)).toEqual([]);
  expect(await statusOf(ravi, spare)).toBe(404);

  const { media } = await post(mei, { text: 'x'.repeat(3000), mediaUrls: images });
  expect(media.map(({ url }) => url)).toEqual(images);
  expect(media[0]).toMatchObject({ type: 'image', width: 1600 });
  expect((await post(mei, { mediaUrls: [clip.url] })).media).toMatchObject([
    { type: 'clip', durationSec: 60, posterUrl: null },
  ]);
  const filmed = await post(mei, { mediaUrls: [video.url], posterUrl: spare });
  expect(filmed.media).toMatchObject([{ type: 'video', posterUrl: spare }]);
  expect(await statusOf(ravi, spare)).toBe(200);
  expect((await ravi.fetch(video.url, { headers: { range: 'bytes=0-9' } })).status).toBe(206);
  expect(await statusOf(server.nobody, video.url)).toBe(404);
  await mei.call(deletePost, at(filmed));
  expect(await statusOf(mei, spare)).toBe(404);
});

test('a third reporter hides a post, in reposts too, until it is restored', async () => {
  const url = await image(mei);
  const spam = await post(mei, { text: 'Spam', mediaUrls: [url] });
  const shared = await post(ravi, { repostOf: spam.id });
  expect((await post(sade, { repostOf: shared.id })).repostOf).toBe(spam.id);
  for (const reporter of [ravi, ravi, sade]) await report(reporter, 'post', spam.id);
  expect(await feedOf(ravi)).toMatchObject([{ original: { text: 'Spam' } }]);

  await report(tomas, 'post', spam.id);
  expect(await feedOf(ravi)).toMatchObject([{ original: null }]);
  expect(await statusOf(ravi, url)).toBe(404);
  await expect(ravi.call(listComments, at(spam))).rejects.toMatchObject(NOT_FOUND);
  expect((await mei.call(listPostsBy, at(mei))).items).toMatchObject([{ hidden: true }]);
  const moderator = await server.signUp({ role: 'moderator' });
  expect(await moderator.call(getPost, at(spam))).toMatchObject({ hidden: true });
  expect(await statusOf(moderator, url)).toBe(200);

  await moderate('restore', 'post', spam.id);
  expect(await feedOf(ravi)).toMatchObject([{ original: { text: 'Spam' } }]);
  expect(await statusOf(ravi, url)).toBe(200);
});

test("only its author deletes a post, which takes its files and leaves others' notes", async () => {
  const [url, avatarUrl] = [await image(mei), await image(mei)];
  await mei.call(updateMe, { body: { avatarUrl } });
  const hers = await post(mei, { mediaUrls: [url, avatarUrl] });
  await post(ravi, { repostOf: hers.id, text: 'My note' });
  await expect(ravi.call(deletePost, at(hers))).rejects.toMatchObject(NOT_FOUND);
  expect(await statusOf(ravi, url)).toBe(200);

  await mei.call(deletePost, at(hers));
  expect(await feedOf(ravi)).toMatchObject([{ text: 'My note', original: null }]);
  expect([await statusOf(mei, url), await statusOf(ravi, avatarUrl)]).toEqual([404, 200]);
});

test('counts follow likes and comments through repeats, deletion and moderation', async () => {
  const hers = await post(mei, 'Hello');
  await like(hers, ravi, ravi, sade, tomas);
  await sade.call(unlikePost, at(hers));
  expect(await sade.call(unlikePost, at(hers))).toEqual({ liked: false, likeCount: 2 });

  const [kept, deleted, rude] = [
    await comment(ravi, hers, 'Kept'),
    await comment(ravi, hers),
    await comment(sade, hers),
  ];
  await expect(comment(ravi, hers, ' ')).rejects.toMatchObject(INVALID);
  await expect(mei.call(deleteComment, at(kept))).rejects.toMatchObject(NOT_FOUND);
  await ravi.call(deleteComment, at(deleted));
  await report(mei, 'comment', rude.id);
  await moderate('hide', 'comment', rude.id);
  await moderate('hide', 'comment', rude.id);
  await sade.call(deleteComment, at(rude));
  expect((await mei.call(listComments, at(hers))).items).toEqual([kept]);
  expect(await ravi.call(getPost, at(hers))).toMatchObject({ liked: true, likeCount: 2, commentCount: 1 });
});

test("acceptance check 12: a deleted account's posts, likes and comments leave others' feeds", async () => {
  await follow(ravi, mei);
  const url = await image(mei);
  const [hers, his] = [await post(mei, { mediaUrls: [url] }), await post(ravi, 'His')];
  for (const each of [hers, his]) {
    await like(each, mei, ravi);
    for (const author of [mei, mei, ravi]) await comment(author, each);
  }
  await mei.call(deleteMe, { body: { confirm: 'DELETE' } });

  expect(await feedOf(ravi)).toMatchObject([{ text: 'His', likeCount: 1, commentCount: 1 }]);
  expect(await statusOf(ravi, url)).toBe(404);
  await expect(mei.call(getMe)).rejects.toMatchObject({ status: 401 });
});
