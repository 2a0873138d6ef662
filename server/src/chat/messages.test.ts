import { addMembers } from '@student-career/contract/chat/conversations';
import * as messages from '@student-career/contract/chat/messages';
import { createPost, deletePost } from '@student-career/contract/community/posts';
import { DAY_MS, MINUTE_MS } from '@student-career/contract/platform/time';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { useTestServer } from '../../testing/server';
import type { Tester } from '../../testing/server';
import { MAX_APPROACHES_PER_DAY } from './conversations/invite';
import { findMessages } from './messages/search';
import { SendQueue } from './messages/send';
import { found, history, refused } from './testing/calls';
import { say, signUpCircle, startChat, uploadImage } from './testing/device';

const server = useTestServer();

describe('messages', () => {
  test('text that was edited away or deleted survives in no log, quote, preview or search', async () => {
    const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
    const params = await startChat(amara, [mei]);
    const [imageUrl, forwardedUrl] = [await uploadImage(amara), await uploadImage(amara)];
    const edited = await say(amara, params, 'Regret one');
    const erased = await amara.call(
      messages.sendMessage,
      { params, body: { text: 'Regret two', imageUrl } },
      { 'idempotency-key': 'k' },
    );
    const original = await say(amara, params, { imageUrl: forwardedUrl });
    await say(mei, params, { imageUrl: forwardedUrl, replyToId: edited.id });
    await say(mei, params, { text: 'Why?', replyToId: erased.id });
    await refused(mei.call(messages.editMessage, { params: edited, body: { text: 'Mine' } }), 'FORBIDDEN');
    await refused(mei.call(messages.deleteMessage, { params: erased }), 'FORBIDDEN');

    await amara.call(messages.editMessage, { params: edited, body: { text: 'Better' } });
    for (const message of [erased, original]) await amara.call(messages.deleteMessage, { params: message });
    await refused(amara.call(messages.editMessage, { params: erased, body: { text: 'Back' } }), 'CONFLICT');
    const { items } = await mei.call(messages.listMessages, { params, query: { changes: true } });
    expect(items).toMatchObject([
      { replyTo: { preview: 'Better' } },
      { replyTo: { preview: 'Message deleted' } },
      { seq: 1, version: 6, text: 'Better', editedAt: server.now.toISOString() },
      { seq: 2, version: 7, text: '', imageUrl: null, deleted: true },
      { seq: 3, version: 8 },
    ]);
    const left =
      await sql`select from messages m, lateral (select m::text as row) r where row ilike '%regret%'
      union all select from idempotency_keys where response::text ilike '%regret%'`.execute(server.ctx.db);
    expect(left.rows).toEqual([]);
    expect([(await amara.fetch(imageUrl)).status, (await mei.fetch(forwardedUrl)).status]).toEqual([
      404, 200,
    ]);
  });

  test('each member has one reaction, which is one emoji', async () => {
    const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
    const conversation = await startChat(amara, [mei]);
    const params = await say(amara, conversation, 'Got it!');
    const react = (person: Tester, emoji: string | null) =>
      person.call(messages.reactToMessage, { params, body: { emoji } });
    for (const emoji of [...messages.QUICK_REACTIONS, '👩🏽‍🎓'])
      await Promise.all([react(amara, emoji), react(mei, emoji)]);
    await react(amara, null);
    for (const text of ['', 'no', '👍👍']) await refused(react(mei, text), 'INVALID_INPUT');
    expect((await history(mei, conversation))[0]!.reactions).toEqual([{ emoji: '👩🏽‍🎓', userIds: [mei.id] }]);
  });

  test('history pages both ways and around a message', async () => {
    const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
    const params = await startChat(amara, [mei]);
    await Promise.all(Array.from({ length: 12 }, () => say(amara, params, 'Text')));
    const page = async (query: object) => {
      const { hasOlder, items, hasNewer } = await mei.call(messages.getHistory, {
        params,
        query: { limit: 4, ...query },
      });
      return [hasOlder, items.map(({ seq }) => seq).join(), hasNewer];
    };
    expect(await page({})).toEqual([true, '9,10,11,12', false]);
    expect(await page({ before: 5 })).toEqual([false, '1,2,3,4', true]);
    expect(await page({ after: 2 })).toEqual([true, '3,4,5,6', true]);
    expect(await page({ around: 6 })).toEqual([true, '5,6,7,8', true]);
    expect(await page({ after: 2 ** 31 - 1 })).toEqual([true, '', false]);
    const { nextCursor } = await mei.call(messages.listMessages, { params, query: { after: 8, limit: 3 } });
    const rest = await mei.call(messages.listMessages, { params, query: { after: 8, cursor: nextCursor! } });
    expect(rest).toMatchObject({ items: [{ seq: 12 }], nextCursor: null });
  });

  test('search matches the start of words in any script, without case or accents', async () => {
    const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
    const params = await startChat(amara, [mei]);
    const texts = {
      'lodz zur': 'From Łódź to Zürich',
      面接: '明日は面接です',
      прив: 'Привет!',
      example: 'See https://example.org/a',
      "o'br": "Ask O'Brien",
      שלו: 'שלום Amara',
    };
    for (const text of Object.values(texts)) await say(amara, params, text);
    for (const [q, text] of Object.entries(texts)) expect(await found(mei, q), q).toEqual([text]);
    for (const q of ['', "' & !( :* \\", 'urich', '%']) expect(await found(mei, q), q).toEqual([]);
  });

  test('search pages through the same hits, newest first, however far back it reads before it asks the index', async () => {
    const [amara, mei, ravi] = await signUpCircle(server, 'Amara', 'Mei', 'Ravi');
    const joinedLate = await startChat(amara, [ravi], 'Late');
    await say(amara, joinedLate, 'red green blue');
    await amara.call(addMembers, { params: joinedLate, body: { memberIds: [mei.id] } });
    const threads = [joinedLate, await startChat(amara, [mei]), await startChat(amara, [mei], 'Early')];
    const word = fc.constantFrom('red', 'red', 'red', 'green', 'blue');
    const sent: messages.Message[] = [];
    for (const [params, text] of fc.sample(fc.tuple(fc.constantFrom(...threads), word), 30))
      sent.unshift(await say(amara, params, text));

    const upTo = (max: number) => fc.integer({ min: 1, max });
    const thread = fc.constantFrom(undefined, ...threads.map(({ id }) => id));
    const reach = fc.record({ perThread: upTo(15), inAll: upTo(40) });
    const pagesAgree = fc.asyncProperty(
      word,
      thread,
      upTo(8),
      reach,
      async (q, conversationId, limit, recent) => {
        const hits: messages.Message[] = [];
        for (let cursor: string | null | undefined; cursor !== null;) {
          const page = await findMessages(server.ctx, mei.id, { q, conversationId, limit, cursor }, recent);
          hits.push(...page.items.map(({ message }) => message));
          cursor = page.nextCursor;
        }
        const isInScope = (message: messages.Message) =>
          [undefined, message.conversationId].includes(conversationId);
        expect(hits).toEqual(sent.filter((message) => message.text === q && isInScope(message)));
      },
    );
    await fc.assert(pagesAgree, { numRuns: 25 });
  });

  test('an upload that is in a message and a post stays until both are deleted, in either order', async () => {
    const [amara, mei] = await signUpCircle(server, 'Amara', 'Mei');
    const params = await startChat(amara, [mei]);
    for (const postFirst of [true, false]) {
      const url = await uploadImage(amara);
      const message = await say(amara, params, { imageUrl: url });
      const post = await amara.call(createPost, { body: { mediaUrls: [url] } });
      const deletions = [
        () => amara.call(deletePost, { params: { id: post.id } }),
        () => amara.call(messages.deleteMessage, { params: { id: message.id } }),
      ];
      const left: number[] = [];
      for (const remove of postFirst ? deletions : deletions.toReversed()) {
        await remove();
        left.push(
          (await server.ctx.db.selectFrom('media').select('id').where('url', '=', url).execute()).length,
        );
      }
      expect(left).toEqual([1, 0]);
    }
  });

  test('an account may send at least 300 messages a minute, and start 100 conversations with strangers a day', async () => {
    const [amara, mei, ravi] = await signUpCircle(server, 'Amara', 'Mei', 'Ravi');
    const { id: conversationId } = await startChat(amara, [mei]);
    const queue = new SendQueue({ ...server.ctx, config: { ...server.ctx.config, requestsPerMinute: 600 } });
    const send = () => queue.send({ conversationId, authorId: amara.id }, { text: 'Fast' });
    await Promise.all(Array.from({ length: 300 }, send));
    await refused(send(), 'RATE_LIMITED');
    server.advance(MINUTE_MS);
    await send();

    const earlier = Array(MAX_APPROACHES_PER_DAY - 1).fill({ userId: amara.id, createdAt: server.now });
    await server.ctx.db.insertInto('approaches').values(earlier).execute();
    await startChat(amara, [await server.signUp()]);
    const stranger = await server.signUp();
    await refused(startChat(amara, [stranger]), 'RATE_LIMITED');
    await refused(startChat(amara, [mei, stranger], 'Group'), 'RATE_LIMITED');
    await startChat(amara, [ravi]);
    server.advance(DAY_MS);
    await startChat(amara, [stranger]);
  });
});
