import { once } from 'node:events';
import { get } from 'node:http';

import { signOut } from '@student-career/contract/people/auth';
import {
  createExportLink,
  deleteMe,
  exportMe,
  findDeletedAccounts,
} from '@student-career/contract/people/privacy';
import { MEGABYTE } from '@student-career/contract/platform/media';
import { MINUTE_MS } from '@student-career/contract/platform/time';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { A_PDF } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import { fileStore } from '../../platform/media/files/keep';

const server = useTestServer();

test("the archive holds the account's JSON and its own files, even if one of them is lost", async () => {
  const [me, other] = [await server.signUp(), await server.signUp()];
  const [cv, lost] = [await me.upload(A_PDF, 'Łucja.hta'), await me.upload(A_PDF)];
  await other.upload(A_PDF);
  await fileStore(server.ctx).remove(lost.url.replace('/media/', ''));

  const response = await server.nobody.fetch((await me.call(createExportLink)).url);
  const entries = unzipSync(new Uint8Array(await response.arrayBuffer()));
  const { 'data.json': json, ...files } = entries;
  expect(JSON.parse(strFromU8(json!))).toEqual(await me.call(exportMe));
  expect(files).toEqual({
    [`${cv.url.replace('/media', 'files')}-Łucja.pdf`]: new TextEncoder().encode(A_PDF),
  });
});

test('a link to it ends after five minutes, or with its session', async () => {
  const me = await server.signUp();
  const early = await me.call(createExportLink);
  server.advance(5 * MINUTE_MS);
  expect((await me.fetch(early.url)).status).toBe(404);

  const late = await me.call(createExportLink);
  await me.call(signOut);
  expect((await me.fetch(late.url)).status).toBe(404);
});

test('an account has four downloads open at most, and one that is abandoned makes room', async () => {
  const me = await server.signUp();
  // More than the sockets' buffers hold, so that a download which nobody reads stays open.
  await me.upload(A_PDF.padEnd(25 * MEGABYTE));
  const { url } = await me.call(createExportLink);
  const unread = Array.from({ length: 4 }, () => get(server.url + url));
  await Promise.all(unread.map((request) => once(request, 'response')));
  await expect(me.call(exportMe)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  await expect((await server.signUp()).call(exportMe)).resolves.toHaveProperty('data');

  for (const request of unread) request.destroy();
  await expect.poll(() => me.call(exportMe)).toHaveProperty('data');
});

test('a device is told of a deleted account, but not of a signed-out or unknown one', async () => {
  const [deleted, signedOut] = [await server.signUp(), await server.signUp()];
  await deleted.call(deleteMe, { body: { confirm: 'DELETE' } });
  await signedOut.call(signOut);
  const query = { id: [signedOut.id, deleted.id, crypto.randomUUID()] };
  expect(await deleted.call(findDeletedAccounts, { query })).toEqual({ ids: [deleted.id] });
});
