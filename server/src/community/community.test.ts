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
import { getMe, updateMe, updatePreferences } from '@student-career/contract/people/accounts';
import { deleteMe } from '@student-career/contract/people/privacy';
import { blockPerson, followPerson, unfollowPerson } from '@student-career/contract/people/relations';
import { listNotifications, readNotifications } from '@student-career/contract/platform/notifications';
import { DAY_MS } from '@student-career/contract/platform/time';
import fc from 'fast-check';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

import { A_PDF } from '../../testing/listings';
import { useTestServer } from '../../testing/server';
import type { Tester } from '../../testing/server';
import { aVideo } from '../../testing/video';
import { deleteAccount } from '../people/privacy/delete-account';
import { inTransaction } from '../platform/context';
import { reportableOf } from '../platform/reportable';
import { MAX_COMMENTS_A_DAY } from './comments';
import { TRENDING_COUNT, TRENDING_PER_AUTHOR } from './feed';

const server = useTestServer();
let mei: Tester, ravi: Tester, sade: Tester, tomas: Tester;

// Trending posts reach everybody, so each test starts with none.
const forgetPosts = () => server.ctx.db.deleteFrom('posts').execute();
beforeEach(async () => {
  await forgetPosts();
  [mei, ravi, sade, tomas] = await Promise.all([
    server.signUp({ name: 'Mei' }),
    server.signUp({ name: 'Ravi' }),
    server.signUp({ name: 'Sade' }),
    server.signUp({ name: 'Tomas' }),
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
  const authors = await Promise.all(
    Array.from({ length: TRENDING_COUNT / TRENDING_PER_AUTHOR }, () => server.signUp()),
  );
  await like(await post(sade, 'Yesterday, three likes'), mei, ravi, tomas);
  await like(await post(sade, 'Yesterday, five likes'), ...authors.slice(0, 5));
  server.advance(DAY_MS);
  for (const author of [...authors, ...authors]) await like(await post(author, 'Today'), ravi, tomas);
  expect(texts(await feedOf(mei))).toEqual([
    ...Array(TRENDING_COUNT - 1).fill('Today'),
    'Yesterday, five likes',
  ]);
});

test("Trending takes two posts of an author, and counts likes by mailbox, without the author's", async () => {
  for (const text of ['First', 'Second', 'Third']) await like(await post(sade, text), ravi, tomas);
  const signUpAll = (...emails: string[]) => Promise.all(emails.map((email) => server.signUp({ email })));
  const [spammer, ...own] = await signUpAll('spam@example.org', 'spam+1@example.org', 'spam+2@example.org');
  const aliases = await signUpAll('a.b@gmail.com', 'ab+x@gmail.com', 'ab@googlemail.com');
  const spam = await post(spammer, 'Spam');
  await like(spam, spammer, ...own, ...aliases);
  expect(texts(await feedOf(mei))).toEqual(['Third', 'Second']);

  await like(spam, ravi);
  expect((await feedOf(mei))[0]).toMatchObject({ text: 'Spam', likeCount: 7 });
  await ravi.call(unlikePost, at(spam));
  expect(texts(await feedOf(mei))).toEqual(['Third', 'Second']);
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
      const shown: Post[] = [];
      for (const { by, hidden, hot } of plan) {
        const made = await post(by, 'Text');
        if (hot) await like(made, ravi, sade);
        if (hidden) await moderate('hide', 'post', made.id);
        else if (by !== tomas || hot) shown.unshift(made);
      }
      const crowdedOut = shown.filter(({ authorId }) => authorId === tomas.id).slice(TRENDING_PER_AUTHOR);
      const expected = shown.filter((each) => !crowdedOut.includes(each)).map(({ id }) => id);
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

  expect(await feedOf(mei)).toMatchObject([
    { text: 'Look', repostOf: his.id, original: null, commentCount: 0 },
  ]);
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
  await expect(sade.call(deleteComment, at(kept))).rejects.toMatchObject(NOT_FOUND);
  await mei.call(deleteComment, at(await comment(tomas, hers, 'Removed by the author of the post')));
  await ravi.call(deleteComment, at(deleted));
  await report(mei, 'comment', rude.id);
  await moderate('hide', 'comment', rude.id);
  await moderate('hide', 'comment', rude.id);
  await sade.call(deleteComment, at(rude));
  expect((await mei.call(listComments, at(hers))).items).toEqual([kept]);
  expect(await ravi.call(getPost, at(hers))).toMatchObject({ liked: true, likeCount: 2, commentCount: 1 });
});

test('the comment count is what each reader is shown, through blocks, suspension and deletion', async () => {
  const hers = await post(mei, 'Hello');
  for (const author of [ravi, ravi, sade, tomas]) await comment(author, hers);
  const counts = () =>
    Promise.all(
      [mei, sade].map(async (reader) => {
        const { commentCount } = await reader.call(getPost, at(hers));
        expect((await reader.call(listComments, at(hers))).items).toHaveLength(commentCount);
        return commentCount;
      }),
    );
  await ravi.call(blockPerson, { params: { userId: sade.id } });
  await sade.call(blockPerson, { params: { userId: ravi.id } });
  expect(await counts()).toEqual([4, 2]);
  await moderate('hide', 'user', ravi.id);
  expect(await counts()).toEqual([2, 2]);
  await moderate('restore', 'user', ravi.id);
  expect(await counts()).toEqual([4, 2]);
  await moderate('hide', 'user', ravi.id);
  await deleteAccount(server.ctx, ravi.id);
  expect(await counts()).toEqual([2, 2]);
});

test('a post counts its reposts, until they are deleted or hidden', async () => {
  const hers = await post(mei, 'Hello');
  const first = await post(ravi, { repostOf: hers.id });
  const second = await post(sade, { repostOf: first.id });
  expect((await post(tomas, { repostOf: hers.id })).original?.repostCount).toBe(3);
  await ravi.call(deletePost, at(first));
  await moderate('hide', 'post', second.id);
  expect((await mei.call(getPost, at(hers))).repostCount).toBe(1);
});

test('comments are limited by the day, and deleting one gives nothing back', async () => {
  const hers = await post(mei, 'Hello');
  await comment(ravi, hers);
  const quota = server.ctx.db.updateTable('dailyQuotas').where('userId', '=', ravi.id);
  await quota.set({ used: MAX_COMMENTS_A_DAY - 1 }).execute();
  await ravi.call(deleteComment, at(await comment(ravi, hers)));
  await expect(comment(ravi, hers)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  server.advance(DAY_MS);
  await comment(ravi, hers);
  expect((await mei.call(getPost, at(hers))).commentCount).toBe(2);
});

describe('notifications', () => {
  const inbox = async () => (await mei.call(listNotifications)).items;
  const titles = async () => (await inbox()).map(({ title }) => title);

  test('those of one kind about one post gather until they are read', async () => {
    const hers = await post(mei, `I got it!\n${'Long '.repeat(30)}`);
    await like(hers, mei, ravi, ravi);
    await follow(ravi, mei);
    const shared = await post(sade, { repostOf: hers.id });
    for (const author of [tomas, sade, tomas, mei]) await comment(author, hers);
    expect(await inbox()).toMatchObject([
      { title: 'Tomas and Sade commented on your post', link: `/posts/${hers.id}` },
      { title: 'Sade reposted your post', link: `/posts/${shared.id}` },
      { title: 'Ravi followed you', link: `/people/${ravi.id}` },
      { title: 'Ravi liked your post', body: expect.stringMatching(/^“I got it! Long .{60,66}…”$/) },
    ]);

    for (const fan of [await server.signUp(), tomas, sade]) await like(hers, fan);
    expect(await mei.call(listNotifications)).toMatchObject({ unread: 4 });
    expect((await titles())[0]).toBe('Sade and 3 others liked your post');
    await mei.call(readNotifications, { body: {} });
    await follow(sade, mei);
    await follow(tomas, mei);
    expect((await inbox()).filter(({ read }) => !read)).toMatchObject([
      { title: 'Tomas and Sade followed you', link: '/connections?tab=followers' },
    ]);
  });

  const doEverything = async () => {
    const hers = await post(mei, 'Hello');
    await like(hers, sade);
    await like(hers, ravi);
    await follow(ravi, mei);
    return { hers, said: await comment(ravi, hers), shared: await post(ravi, { repostOf: hers.id }) };
  };

  test.each<[string, (done: Awaited<ReturnType<typeof doEverything>>) => Promise<unknown>]>([
    [
      'undoes it',
      async ({ hers, said, shared }) => {
        await ravi.call(unlikePost, at(hers));
        await ravi.call(unfollowPerson, { params: { userId: mei.id } });
        await ravi.call(deleteComment, at(said));
        await ravi.call(deletePost, at(shared));
      },
    ],
    ['is blocked', () => mei.call(blockPerson, { params: { userId: ravi.id } })],
    ['blocks', () => ravi.call(blockPerson, { params: { userId: mei.id } })],
    ['is suspended', () => moderate('hide', 'user', ravi.id)],
    ['deletes their account', () => deleteAccount(server.ctx, ravi.id)],
  ])('somebody who %s leaves them', async (_case, leave) => {
    const done = await doEverything();
    expect(await titles()).toHaveLength(4);
    await leave(done);
    expect(await titles()).toEqual(['Sade liked your post']);
  });

  test('they go with their post, and the setting stops new ones', async () => {
    await mei.call(deletePost, at((await doEverything()).hers));
    await mei.call(updatePreferences, { body: { communityNotifications: false } });
    await doEverything();
    await follow(sade, mei);
    expect(await titles()).toEqual(['Ravi followed you']);
  });
});

test("a deleted account's posts, likes and comments leave others' feeds", async () => {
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
