import { once } from 'node:events';

import { commitImport } from '@student-career/contract/catalogue/imports';
import { BLANK_LISTING } from '@student-career/contract/catalogue/listings';
import { CLIENT_FRAMES } from '@student-career/contract/chat/frames';
import { createListing } from '@student-career/contract/console/listings';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import WebSocket from 'ws';

import { connect, socketUrl } from '../../src/chat/testing/device';
import { listRoutes } from '../routes';
import { useTestServer } from '../server';
import { mangled, misdirected, spoiled } from './bad-input';
import { ANYONE, SECRETS, SIGNED_IN, SIGNED_OUT } from './cast';
import type { Actor } from './cast';
import { markDatabase } from './rewind';
import type { Rewind } from './rewind';
import { attempt, nameOf, on } from './rule';
import type { Input, Rule } from './rule';
import { RULES } from './rules';
import { A_SHEET } from './rules-listings';
import { buildWorld } from './world';
import type { World } from './world';

/** Bad values tried in each field. FUZZ_RUNS sets more. */
const RUNS = Number(process.env.FUZZ_RUNS ?? 2);

const server = useTestServer();
let world: World;
let rewind: Rewind;

beforeAll(async () => {
  world = await buildWorld(server);
  rewind = await markDatabase(server.ctx);
});

const leaks = (actor: Actor, text: string) =>
  Object.entries(SECRETS).flatMap(([secret, readers]) =>
    text.includes(secret) && !readers.includes(actor) ? `leaks ${secret}` : [],
  );

/** Every try starts from the same world. */
const tryAs = async (actor: Actor, endpoint: Rule['endpoint'], input: Input) => {
  const answer = await attempt(world.cast[actor], endpoint, input);
  return { ...answer, written: await rewind() };
};

const breaches = async (actor: Actor, { endpoint, allowed, otherwise = [403, 404], ...input }: Rule) => {
  const { status, text, written } = await tryAs(actor, endpoint, input);
  const needsSignIn = endpoint.access !== 'anyone' && SIGNED_OUT.some((other) => other === actor);
  const may = allowed.includes(actor);
  const asExpected = may ? status < 300 : (needsSignIn ? [401] : otherwise).includes(status);
  return [
    ...(asExpected ? [] : [`${status} ${text.slice(0, 80)}`]),
    ...(may ? [] : written.map((table) => `writes ${table}`)),
    ...leaks(actor, text),
  ].map((breach) => `${nameOf(endpoint)} as ${actor}: ${breach}`);
};

const framesFor = (conversationId: string): Record<keyof typeof CLIENT_FRAMES, object> => ({
  send: { type: 'send', conversationId, text: 'Hello' },
  typing: { type: 'typing', conversationId },
  delivered: { type: 'delivered', conversationId, seq: 2 },
  read: { type: 'read', conversationId, seq: 2 },
  ping: { type: 'ping' },
});

describe('access', () => {
  test('the table has every route', async () => {
    const listed = Object.values(RULES).flatMap((rules) =>
      rules(world).map(({ endpoint }) => nameOf(endpoint)),
    );
    expect(new Set(listed)).toEqual(new Set(await listRoutes(server.url)));
  });

  test.each(Object.entries(RULES))(
    '%s: only those listed get through, and nothing leaks',
    async (_area, rules) => {
      const found = [];
      for (const rule of rules(world))
        for (const actor of ANYONE) found.push(...(await breaches(actor, rule)));
      expect(found).toEqual([]);
    },
  );

  test('a socket needs a live session', async () => {
    for (const token of ['', world.cast.suspended.token]) {
      const [error] = await once(new WebSocket(socketUrl(server, token)), 'error');
      expect(error.message).toContain('401');
    }
  });

  test("a conversation's frames come from its members alone, and go to them alone", async () => {
    const { student, friend } = world.cast;
    const devices = await Promise.all(SIGNED_IN.map((actor) => connect(server, world.cast[actor])));
    const [ofStudent, ofFriend, ...outsiders] = devices;
    const frames = Object.values(framesFor(world.ids.group));
    for (const device of outsiders) {
      for (const frame of frames) device.send(frame);
      await device.receives('error', { code: 'NOT_FOUND' });
    }
    // The friend's frames come last, so once they have had their effect, the others' have had theirs.
    for (const frame of frames) ofFriend!.send(frame);
    await ofStudent!.receives('message', { authorId: friend.id });
    await ofStudent!.receives('receipts');
    await Promise.all(devices.map((device) => device.drained()));

    for (const { frames } of outsiders)
      expect(frames.map(({ type }) => type).sort()).toEqual(['error', 'pong']);
    const named = SIGNED_IN.map((actor) => world.cast[actor].id).filter(
      (id) => id !== student.id && JSON.stringify(ofStudent!.frames).includes(id),
    );
    expect(named).toEqual([friend.id]);
    await rewind();
  });
});

describe('bad input gives no server error, and a refusal writes nothing', () => {
  // Each field gets a seed of its own, or all would be given the same few values.
  let seed = fc.readConfigureGlobal().seed!;
  const sample = <T>(values: fc.Arbitrary<T>, numRuns = RUNS) =>
    fc.sample(values, { numRuns, seed: seed++, unbiased: true });
  const anId = () =>
    fc.constantFrom(...Object.values(world.ids), world.cast.student.id, world.cast.blocked.id);

  const faults = async (actor: Actor, endpoint: Rule['endpoint'], inputs: Input[]) => {
    const found = [];
    for (const input of inputs) {
      const { status, written } = await tryAs(actor, endpoint, input);
      if (status < 400 || (status < 500 && written.length === 0)) continue;
      const sent = (await input.file?.text()) ?? JSON.stringify(input);
      found.push(`${nameOf(endpoint)}: ${status}, wrote [${written}] for ${sent.slice(0, 1500)}`);
    }
    return found;
  };

  const badInputs = ({ endpoint, allowed, otherwise, ...valid }: Rule): Input[] => {
    const { body, query } = endpoint;
    return [
      ...misdirected(valid.params ?? {}, anId()).map((bad) => bad.map((params) => ({ params }))),
      ...(body ? spoiled(body, valid.body, anId()) : []).map((bad) => bad.map((body) => ({ body }))),
      ...(query ? spoiled(query, valid.query, anId()) : []).map((bad) => bad.map((query) => ({ query }))),
    ].flatMap((bad) => sample<object>(bad).map((change) => ({ ...valid, ...change })));
  };

  test.each(Object.entries(RULES))('%s', async (_area, rules) => {
    const firstOfEach = new Map(
      rules(world)
        .reverse()
        .map((rule) => [rule.endpoint, rule]),
    );
    const found = [];
    for (const [endpoint, rule] of firstOfEach) {
      found.push(...(await faults(rule.allowed[0] ?? 'student', endpoint, badInputs(rule))));
    }
    expect(found).toEqual([]);
  });

  test('imported files', async () => {
    const files = Object.entries({
      'jobs.csv': A_SHEET,
      'jobs.json': '[{"title":"Clerk","description":"<p>Files</p>","pay":{"min":20},"deadline":"1 May"}]',
      'jobs.xml':
        '<source><job><title>Clerk</title><description><![CDATA[<b>Files</b>]]></description></job></source>',
    }).flatMap(([name, text]) => sample(mangled(text), RUNS * 10).map((bad) => new File([bad], name)));
    const inputs = files.map((file) => ({ ...on(world.ids.company), file }));
    expect(await faults('owner', commitImport, inputs)).toEqual([]);
  });

  test('Markdown and HTML in a description', async () => {
    const texts = sample(
      mangled('## Work\n\n- [Charts](https://example.org)\n\n<p><b>Pay</b></p>'),
      RUNS * 20,
    );
    const inputs = texts.map((description) =>
      on(world.ids.company, { ...BLANK_LISTING, title: 'Clerk', description }),
    );
    expect(await faults('owner', createListing, inputs)).toEqual([]);
  });

  test('frames', async () => {
    const device = await connect(server, world.cast.student);
    for (const [type, valid] of Object.entries(framesFor(world.ids.group))) {
      const fields = spoiled(CLIENT_FRAMES[type as 'ping'], valid, anId());
      for (const frame of fields.flatMap((bad) => sample(bad))) device.send(frame as object);
    }
    device.send({ ...framesFor(world.ids.group).send, clientId: 'last' });
    await device.receives('message', { clientId: 'last' });
    const codes = new Set(device.all('error').map(({ code }) => code));
    expect(codes).toContain('INVALID_INPUT');
    expect(codes).not.toContain('INTERNAL');
  });
});
