import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { deleteMe } from '@student-career/contract/people/privacy';
import { describe, expect, test } from 'vitest';

import { A_PDF } from '../../../testing/listings';
import { S3 } from '../../../testing/production';
import { useTestServer } from '../../../testing/server';
import { inspectArchive } from '../../operations/backup/archive';
import { backUp } from '../../operations/backup/backup';
import { restore } from '../../operations/backup/restore';
import { openContext } from '../open-context';
import { fileStore, mediaFolder } from './files/keep';
import { s3Store } from './files/s3';

describe.runIf(S3.S3_BUCKET_URL)('uploads in an S3-compatible store', () => {
  const server = useTestServer(S3);
  const stored = (url: string) => fileStore(server.ctx).read(url.replace('/media/', ''));

  test('are served whole and in ranges, never stay on disk, and go with their account', async () => {
    const me = await server.signUp();
    const content = A_PDF + 'x'.repeat(3_000_000);
    const { url } = await me.upload(content);
    expect(await readdir(mediaFolder(server.ctx))).toEqual([]);
    expect(await (await me.fetch(url)).text()).toBe(content);

    const part = await me.fetch(url, { headers: { range: 'bytes=1-3' } });
    expect([part.status, part.headers.get('content-range'), await part.text()]).toEqual([
      206,
      `bytes 1-3/${content.length}`,
      'PDF',
    ]);
    expect((await me.fetch(url, { headers: { range: 'bytes=9999999-' } })).status).toBe(416);

    await me.call(deleteMe, { body: { confirm: 'DELETE' } });
    expect(await stored(url)).toBeNull();
  });

  test('are in a backup, and a restore puts them back', async () => {
    const me = await server.signUp();
    const { url } = await me.upload(A_PDF);
    const { config } = server.ctx;
    const file = join(config.dataDir, 'backup.tar.gz');
    await backUp(server.ctx, file);
    await me.call(deleteMe, { body: { confirm: 'DELETE' } });

    await server.stop();
    const ctx = await openContext(config, { features: [], role: 'command' });
    await restore(ctx, file, await inspectArchive(file), () => undefined).finally(ctx.close);
    await server.start();
    expect(await (await me.fetch(url)).text()).toBe(A_PDF);
  });

  test('a wrong secret or bucket is found at the start', async () => {
    const settings = server.ctx.config.s3!;
    await expect(s3Store({ ...settings, secretAccessKey: 'wrong' }).check()).rejects.toThrow('403');
    await expect(s3Store({ ...settings, bucketUrl: `${settings.bucketUrl}-absent` }).check()).rejects.toThrow(
      '404',
    );
  });
});
