import { createApplication } from '@student-career/contract/applying/applications';
import { createConversation, updateGroup } from '@student-career/contract/chat/conversations';
import { updateMe } from '@student-career/contract/people/accounts';
import { createMediaLink, MEGABYTE } from '@student-career/contract/platform/media';
import { MINUTE_MS } from '@student-career/contract/platform/time';
import { strToU8, zipSync } from 'fflate';
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  TextSubtitleSource,
  WebMOutputFormat,
} from 'mediabunny';
import type { OutputFormat } from 'mediabunny';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { A_PDF, addOrganisation, signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';
import { aVideo } from '../../../testing/video';
import { publishOwnMedia } from './access';
import { safeName } from './format';

const server = useTestServer();

const PLACE = '+52.5200+013.4050/';

const photo = (width = 8, height = 8) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();

const bytesAt = async (reader: Tester, url: string) =>
  Buffer.from(await (await reader.fetch(url)).arrayBuffer());

describe('an image', () => {
  const isPublic = async (url: string) => (await server.nobody.fetch(url)).ok;
  const uploadPhotos = (owner: Tester, length: number) =>
    Promise.all(Array.from({ length }, async () => (await owner.upload(await photo())).url));

  test('is shrunk and loses its location', async () => {
    const me = await server.signUp();
    const image = await me.upload(await photo(3200, 1600), 'me.pdf');
    expect(image).toMatchObject({ type: 'image', name: 'me.jpg', width: 1600, height: 800 });
    expect((await sharp(await bytesAt(me, image.url)).metadata()).exif).toBeUndefined();
  });

  test('of 61 megapixels is too large', async () => {
    const claimed = await photo();
    const frameHeader = claimed.lastIndexOf('ffc0', -1, 'hex');
    claimed.writeUInt16BE(6100, frameHeader + 5);
    claimed.writeUInt16BE(10_000, frameHeader + 7);
    await expect((await server.signUp()).upload(claimed)).rejects.toMatchObject({ code: 'TOO_LARGE' });
  });

  test('is public only while it is the profile photo', async () => {
    const me = await server.signUp();
    const urls = await uploadPhotos(me, 2);
    const after = async (avatarUrl: string | null) => {
      await me.call(updateMe, { body: { avatarUrl } });
      return Promise.all(urls.map(isPublic));
    };
    expect(await after(urls[0]!)).toEqual([true, false]);
    expect(await after(urls[1]!)).toEqual([false, true]);
    expect(await after(null)).toEqual([false, false]);
  });

  test('is public until the last profile or page stops showing it, or the page is deleted', async () => {
    const me = await server.signUp();
    const { db } = server.ctx;
    const id = await addOrganisation(server.ctx);
    const urls = await uploadPhotos(me, 3);
    const [logoUrl, coverUrl, avatarUrl] = urls;
    const after = async (page: object) => {
      await db.updateTable('organisations').set(page).where('id', '=', id).execute();
      return Promise.all(urls.map(isPublic));
    };
    for (const url of urls) await publishOwnMedia(server.ctx, me.id, url, ['image']);
    await me.call(updateMe, { body: { avatarUrl } });
    await after({ logoUrl, coverUrl });

    expect(await after({ logoUrl: coverUrl, coverUrl: logoUrl })).toEqual([true, true, true]);
    expect(await after({ coverUrl: avatarUrl })).toEqual([false, true, true]);
    await me.call(updateMe, { body: { avatarUrl: null } });
    expect(await isPublic(avatarUrl!)).toBe(true);
    await db.deleteFrom('organisations').where('id', '=', id).execute();
    expect(await Promise.all(urls.map(isPublic))).toEqual([false, false, false]);
  });

  test("is for a group's members only while it is the group's picture", async () => {
    const [admin, member] = [await server.signUp(), await server.signUp()];
    const [pictureUrl = ''] = await uploadPhotos(admin, 1);
    const { id } = await admin.call(createConversation, {
      body: { memberIds: [member.id], name: 'Maths', pictureUrl },
    });
    expect([await isPublic(pictureUrl), (await member.fetch(pictureUrl)).ok]).toEqual([false, true]);
    await admin.call(updateGroup, { params: { id }, body: { pictureUrl: null } });
    expect((await member.fetch(pictureUrl)).status).toBe(404);
  });
});

describe('a video', () => {
  /** Has the place in a tag, in a track of text, and after its end. It starts early, as one from a phone does. */
  const filmed = async (format: OutputFormat, start: number) => {
    const output = new Output({ format, target: new BufferTarget() });
    const [frames, positions] = [new EncodedVideoPacketSource('vp8'), new TextSubtitleSource('webvtt')];
    output.addVideoTrack(frames);
    output.addSubtitleTrack(positions);
    output.setMetadataTags({ comment: PLACE, raw: { LOCATION: PLACE } });
    await output.start();
    await positions.add(`WEBVTT\n\n00:00.000 --> 00:02.000\n${PLACE}\n`);
    for (let second = start; second < 5; second++) {
      const decoderConfig = { codec: 'vp8', codedWidth: 320, codedHeight: 240 };
      await frames.add(new EncodedPacket(Buffer.from(`PICTURE ${second}`), 'key', second, 1), {
        decoderConfig,
      });
    }
    await output.finalize();
    const xmp = Buffer.from(`\0\0\0\0uuid${'x'.repeat(16)}${PLACE}`);
    xmp.writeUInt32BE(xmp.length);
    return Buffer.concat([
      Buffer.from(output.target.buffer!),
      ...(format instanceof Mp4OutputFormat ? [xmp] : []),
    ]);
  };

  test('has its length read from its bytes, and is served in ranges', async () => {
    const me = await server.signUp();
    expect(await me.upload(await aVideo(60))).toMatchObject({ type: 'clip', durationSec: 60 });
    await expect(me.upload(await aVideo(181))).rejects.toMatchObject({ code: 'TOO_LARGE' });

    const video = await me.upload(await aVideo(61));
    expect(video).toMatchObject({ type: 'video', durationSec: 61 });
    const part = await me.fetch(video.url, { headers: { range: 'bytes=0-9' } });
    expect([part.status, (await part.arrayBuffer()).byteLength]).toEqual([206, 10]);
  });

  test.each([
    ['MP4', () => filmed(new Mp4OutputFormat(), -0.5), 'PICTURE 3.5'],
    ['WebM', () => filmed(new WebMOutputFormat(), 0), 'PICTURE 4'],
    ['MOV', () => aVideo(5, PLACE), 'moov'],
  ])('in %s keeps its picture and loses the place where it was filmed', async (_name, film, kept) => {
    const me = await server.signUp();
    const sent = Buffer.from(await film());
    const video = await me.upload(sent);
    const stored = await bytesAt(me, video.url);
    expect([sent.includes(PLACE), stored.includes(PLACE), stored.includes(kept)]).toEqual([
      true,
      false,
      true,
    ]);
    expect(video).toMatchObject({ bytes: stored.length, width: 320 });
  });
});

describe('a document or file', () => {
  const office = (type: string) =>
    zipSync({
      '[Content_Types].xml': strToU8(`<Types><Override ContentType="application/${type}.main+xml"/></Types>`),
    });
  const OLD_OFFICE = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');

  test('downloads under its name, by a link that soon expires', async () => {
    const me = await server.signUp();
    const { url } = await me.upload(A_PDF, 'Łucja; CV.pdf.exe');
    const link = await me.call(createMediaLink, { params: { id: url.replace('/media/', '') } });
    const { headers } = await server.nobody.fetch(link.url);
    expect(headers.get('content-disposition')).toMatch(/filename\*=UTF-8''%C5%81ucja%3B%20CV\.pdf$/);

    server.advance(5 * MINUTE_MS);
    expect((await server.nobody.fetch(link.url)).status).toBe(404);
  });

  test('that an earlier release stored as cv.hta downloads as cv.pdf', async () => {
    const me = await server.signUp();
    const { url } = await me.upload(A_PDF);
    await server.ctx.db.updateTable('media').set({ name: 'cv.hta' }).where('url', '=', url).execute();
    expect((await me.fetch(url)).headers.get('content-disposition')).toBe('attachment; filename="cv.pdf"');
  });

  test.each([
    ['CV.PDF', 'CV.PDF'],
    ['cv.EXE. ', 'cv.pdf'],
    ['J.Doe', 'J.Doe.pdf'],
    ['CV v1.2', 'CV v1.2.pdf'],
    ['cv.application', 'cv.application.pdf'],
    ['..\\cv.exe:.pdf', '..-cv.exe-.pdf'],
    ['', 'file.pdf'],
  ])('that is a PDF named "%s" becomes %s', (name, safe) => {
    expect(safeName({ name, mimeType: 'application/pdf' })).toBe(safe);
  });

  test.each([
    ['Talk.zip', office('vnd.openxmlformats-officedocument.presentationml.presentation'), 'Talk.pptx'],
    ['Marks.xlsx', office('vnd.openxmlformats-officedocument.spreadsheetml.sheet'), 'Marks.xlsx'],
    ['Lecture.ppt', OLD_OFFICE, 'Lecture.ppt'],
    ['health.csv', 'BMI,Age\n22,19\n', 'health.csv'],
    ['notes.txt', Buffer.from('\ufeffNotes', 'utf16le'), 'notes.txt'],
    ['page.md', '<html><script>1</script>', 'page.md'],
  ])('such as %s is kept whole, and is never opened as a page', async (sentAs, content, name) => {
    const me = await server.signUp();
    const file = await me.upload(content, sentAs);
    expect(file).toMatchObject({ type: 'file', name });
    expect(await bytesAt(me, file.url)).toEqual(Buffer.from(content));
    expect(Object.fromEntries((await me.fetch(file.url)).headers)).toMatchObject({
      'content-disposition': `attachment; filename="${name}"`,
      'content-security-policy': expect.stringContaining('sandbox'),
      'x-content-type-options': 'nosniff',
    });
  });

  test('is refused if it is a page, a program, damaged, empty or has macros', async () => {
    const me = await server.signUp();
    for (const [name, content] of Object.entries({
      'cv.pdf': '<html><script>1</script>',
      'logo.svg': '<svg onload="1"/>',
      'notes.txt': 'MZ\0\0',
      'setup.msi': OLD_OFFICE,
      'marks.xlsx': office('vnd.ms-excel.sheet.macroEnabled'),
      'empty.txt': '',
      'me.jpg': (await photo(3200, 1600)).subarray(0, 300),
      'talk.webm': (await aVideo(5)).subarray(0, 60),
    })) {
      await expect(me.upload(content, name), name).rejects.toMatchObject({ code: 'UNSUPPORTED_MEDIA' });
    }
  });

  test('can be 25 MB, but over 10 MB it is no CV', async () => {
    const me = await server.signUp();
    const { url, type } = await me.upload(A_PDF.padEnd(25 * MEGABYTE));
    expect(type).toBe('file');
    const body = { opportunityId: await (await signUpEmployer(server)).post(), coverNote: '', cvUrl: url };
    await expect(me.call(createApplication, { body })).rejects.toThrow('10 MB at most');
    await expect(me.upload(A_PDF.padEnd(25 * MEGABYTE + 1))).rejects.toMatchObject({ code: 'TOO_LARGE' });
  });
});

test.each([
  ['?kind=document', new File(['Notes'], 'cv.txt'), 'That file cannot be used. Choose PDF, DOCX or ODT.'],
  ['?kind=document', new File([A_PDF.padEnd(11 * MEGABYTE)], 'cv.pdf'), 'The limit for documents is 10 MB.'],
  ['?kind=video', new File([A_PDF], 'talk.mp4'), 'That file cannot be used. Choose MP4, MOV or WebM.'],
  ['', new File(['RIFF\0\0\0\0AVI LIST'], 'talk.avi'), 'That file cannot be used. Choose MP4, MOV or WebM.'],
  [
    '',
    new File(['<svg/>'], 'logo.svg', { type: 'image/svg+xml' }),
    'That file cannot be used. Choose JPEG, PNG, WebP or GIF.',
  ],
  ['', new File(['Text'], 'cv.pdf'), 'That file cannot be used. Choose PDF, DOCX or ODT.'],
])('a refusal speaks of what was being uploaded (%#)', async (query, file, message) => {
  const body = new FormData();
  body.append('file', file);
  const response = await (await server.signUp()).fetch(`/media${query}`, { method: 'POST', body });
  expect(await response.json()).toMatchObject({ message });
});
