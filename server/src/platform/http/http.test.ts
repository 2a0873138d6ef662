import { once } from 'node:events';
import { get } from 'node:http';

import { getMe, updateMe } from '@student-career/contract/people/accounts';
import { requestEmailLink } from '@student-career/contract/people/auth';
import { createMediaLink } from '@student-career/contract/platform/media';
import { MINUTE_MS } from '@student-career/contract/platform/time';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { A_PDF } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import { aVideo } from '../../../testing/video';

const server = useTestServer();

const patchMe = async (body: string) => {
  const headers = { 'content-type': 'application/json' };
  const response = await (await server.signUp()).fetch('/me', { method: 'PATCH', headers, body });
  return { status: response.status, ...((await response.json()) as object) };
};

describe('every route', () => {
  test.each([
    ['broken JSON', '{"name":'],
    ['a list for an object', '[]'],
    ['a key named constructor', '{"constructor":1}'],
    ['a NUL character', '{"name":"a\\u0000"}'],
    ['half a surrogate pair', '{"name":"\\ud800"}'],
    ['deep nesting', `{"name":${'['.repeat(5000)}${']'.repeat(5000)}}`],
  ])('refuses %s in the one error shape', async (_name, body) => {
    expect(await patchMe(body)).toEqual({ status: 400, code: 'INVALID_INPUT', message: expect.any(String) });
  });

  test('refuses a body over a megabyte', async () => {
    expect(await patchMe(JSON.stringify({ name: 'a'.repeat(2 ** 20) }))).toMatchObject({ code: 'TOO_LARGE' });
  });

  test.each([
    ['/nowhere', 'NOT_FOUND'],
    ['/opportunities/not-an-id', 'NOT_FOUND'],
    ['/opportunities/%E0%A4%A', 'INVALID_INPUT'],
    ['/wallet?cursor=rubbish', 'INVALID_INPUT'],
    ['/wallet?limit=101', 'INVALID_INPUT'],
  ])('answers GET %s with %s', async (path, code) => {
    expect(await (await (await server.signUp()).fetch(path)).json()).toEqual({
      code,
      message: expect.any(String),
    });
  });

  test('needs a session unless the OpenAPI document says that it is open', async () => {
    const { paths } = (await (await server.nobody.fetch('/openapi.json')).json()) as { paths: object };
    const open: string[] = [];
    for (const [path, methods] of Object.entries(paths)) {
      for (const [method, { security }] of Object.entries<{ security: object[] }>(methods)) {
        if (security.length === 0) open.push(path);
        else
          expect(
            (await server.nobody.fetch(path.replace(/{\w+}/g, 'x'), { method: method.toUpperCase() })).status,
            path,
          ).toBe(401);
      }
    }
    expect(open.filter((path) => !path.startsWith('/auth/')).sort()).toEqual(['/health', '/media/{id}']);
  });

  test('is described in the OpenAPI document from its schemas', async () => {
    const { paths } = (await (await server.nobody.fetch('/openapi.json')).json()) as {
      paths: Record<string, object>;
    };
    const json = (schema: object) => ({ content: { 'application/json': { schema } } });
    expect(paths['/applications']).toMatchObject({
      post: {
        requestBody: json({ required: ['opportunityId'], properties: { coverNote: { maxLength: 2000 } } }),
        responses: {
          200: json({ properties: { cvUrl: { type: ['string', 'null'] }, coinCost: { type: 'integer' } } }),
        },
      },
    });
  });
});

describe('uploads', () => {
  const photo = () =>
    sharp({ create: { width: 3200, height: 1600, channels: 3, background: 'teal' } })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();

  test('an image is shrunk and loses its location, and is private until it is an avatar', async () => {
    const me = await server.signUp();
    const image = await me.upload(await photo(), 'me.pdf');
    expect(image).toMatchObject({ type: 'image', width: 1600, height: 800 });
    expect((await sharp(await (await me.fetch(image.url)).arrayBuffer()).metadata()).exif).toBeUndefined();

    expect((await server.nobody.fetch(image.url)).status).toBe(404);
    await me.call(updateMe, { body: { avatarUrl: image.url } });
    expect((await server.nobody.fetch(image.url)).headers.get('content-type')).toBe('image/jpeg');
  });

  test('a video has its length read from its bytes, and is served in ranges', async () => {
    const me = await server.signUp();
    expect(await me.upload(await aVideo(60))).toMatchObject({ type: 'clip', durationSec: 60 });
    await expect(me.upload(await aVideo(181))).rejects.toMatchObject({ code: 'TOO_LARGE' });

    const video = await me.upload(await aVideo(61));
    expect(video).toMatchObject({ type: 'video', durationSec: 61 });
    const part = await me.fetch(video.url, { headers: { range: 'bytes=0-9' } });
    expect([part.status, (await part.arrayBuffer()).byteLength]).toEqual([206, 10]);
  });

  test("a phone's video loses the place where it was filmed, and nothing else", async () => {
    const me = await server.signUp();
    const filmed = Buffer.from(await aVideo(5, '+52.5200+013.4050/'));
    const stored = Buffer.from(await (await me.fetch((await me.upload(filmed)).url)).arrayBuffer());
    expect([filmed, stored].map((bytes) => bytes.includes('+52.5200'))).toEqual([true, false]);
    expect(await me.upload(stored)).toMatchObject({ bytes: filmed.length, durationSec: 5, width: 320 });
  });

  test('a page, a script-bearing picture, a damaged file and an oversized one are refused', async () => {
    const me = await server.signUp();
    for (const content of [
      '<html><script>1</script>',
      '<svg onload="1"/>',
      '',
      (await photo()).subarray(0, 300),
    ]) {
      await expect(me.upload(content, 'cv.pdf')).rejects.toMatchObject({ code: 'UNSUPPORTED_MEDIA' });
    }
    await expect(me.upload(A_PDF.padEnd(11 * 2 ** 20))).rejects.toMatchObject({ code: 'TOO_LARGE' });
  });

  test('a document downloads under its name, by a link that soon expires', async () => {
    const me = await server.signUp();
    const { url } = await me.upload(A_PDF, 'Łucja; CV.pdf');
    const link = await me.call(createMediaLink, { params: { id: url.replace('/media/', '') } });
    const { headers } = await server.nobody.fetch(link.url);
    expect(headers.get('content-disposition')).toContain("filename*=UTF-8''%C5%81ucja%3B%20CV.pdf");
    expect(headers.get('content-security-policy')).toContain('sandbox');

    server.advance(5 * MINUTE_MS);
    expect((await server.nobody.fetch(link.url)).status).toBe(404);
  });
});

describe('modes', () => {
  test('local mode answers only its own host names and origin', async () => {
    expect((await server.nobody.fetch('/health', { headers: { origin: server.url } })).status).toBe(200);
    expect(
      (await server.nobody.fetch('/health', { headers: { origin: 'https://other.example' } })).status,
    ).toBe(403);
    const [response] = await once(
      get(`${server.url}/health`, { headers: { host: 'other.example' } }),
      'response',
    );
    expect(response.resume().statusCode).toBe(403);
  });

  test('a local server that others can reach returns no sign-in token, and limits requests by account', async () => {
    await server.restart({
      MODE: 'local',
      PUBLIC_URL: 'http://laptop.example:3000',
      REQUESTS_PER_MINUTE: '600',
    });
    expect(await server.nobody.call(requestEmailLink, { body: { email: 'phone@example.org' } })).toEqual({});
    expect(server.mail.at(-1)?.text).toContain('http://laptop.example:3000/app/sign-in?token=');

    const [busy, other] = [await server.signUp(), await server.signUp()];
    const ask = () =>
      server.running.app.inject({ url: '/me', headers: { authorization: `Bearer ${busy.token}` } });
    const answers = await Promise.all(Array.from({ length: 601 }, ask));
    expect(answers.filter((answer) => answer.statusCode !== 200).map((answer) => answer.json().code)).toEqual(
      ['RATE_LIMITED'],
    );
    expect((await other.call(getMe)).id).toBe(other.id);
  });

  test('one network address cannot have sign-in mail sent to any number of people', async () => {
    await server.restart({
      MODE: 'local',
      PUBLIC_URL: 'http://laptop.example:3000',
      REQUESTS_PER_MINUTE: '600',
    });
    const ask = (name) => server.nobody.call(requestEmailLink, { body: { email: `${name}@example.org` } });
    for (let person = 1; person <= 150; person++) await ask(person);
    await expect(ask(151)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
    expect(server.mail.at(-1)?.to).toBe('150@example.org');
    server.advance(MINUTE_MS);
    expect(await ask(151)).toEqual({});
  });

  test('production names the settings that it lacks, and will not open local data', async () => {
    await expect(server.restart({ MODE: 'production' })).rejects.toThrow('SMTP_URL, MAIL_FROM');
    await expect(
      server.restart({ SMTP_URL: 'smtp://127.0.0.1:1', MAIL_FROM: 'a@example.org' }),
    ).rejects.toThrow('belongs to local mode');
  });
});
