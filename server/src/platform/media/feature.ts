import {
  createMediaLink,
  MAX_UPLOAD_BYTES,
  readMedia,
  uploadMedia,
} from '@student-career/contract/platform/media';
import { MINUTE_MS } from '@student-career/contract/platform/time';

import type { Context } from '../context';
import type { Feature } from '../feature';
import { shifted } from '../local-time';
import { notFound, Refusal } from '../refusal';
import { newToken, sha256 } from '../secrets';
import { mayReadMedia } from './access';
import { sendMedia } from './send';
import { removeDiscardedFiles, storeUpload } from './store';
import { discardUnusedUploads, removeAbandonedParts } from './sweep';

const PASS_LIFETIME_MS = 5 * MINUTE_MS;

const readableMedia = async (ctx: Context, id: string, userId: string | undefined) => {
  const found = await ctx.db.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst();
  if (!found || !(await mayReadMedia(ctx, userId, found))) throw notFound('file')();
  return found;
};

/** A pass stands in for its holder, whose access is checked again at each use. */
const holderOfPass = async (ctx: Context, mediaId: string, pass: string): Promise<string | undefined> => {
  const found = await ctx.db
    .selectFrom('mediaPasses')
    .select('userId')
    .where((eb) => eb.and({ tokenHash: sha256(pass), mediaId }))
    .where('expiresAt', '>', ctx.now().toISOString())
    .executeTakeFirst();
  return found?.userId;
};

export const media: Feature = {
  routes: (api) => {
    api.handle(
      uploadMedia,
      async ({ ctx, user, query: { kind }, request }) => {
        // A longer file is cut one byte past the limit, which is enough for it to be refused.
        const limits = { fileSize: MAX_UPLOAD_BYTES[kind ?? 'video'] + 1, files: 1, fields: 10 };
        const part = await request.file({ limits }).catch(() => undefined);
        if (!part) throw new Refusal('INVALID_INPUT', 'Send one file as multipart/form-data.');
        return storeUpload(ctx, user.id, {
          kind,
          name: part.filename,
          mimeType: part.mimetype,
          content: part.file,
        });
      },
      { transaction: false },
    );

    api.handle(readMedia, async ({ ctx, user, params: { id }, query: { pass }, reply }) => {
      const file = await readableMedia(ctx, id, pass ? await holderOfPass(ctx, id, pass) : user?.id);
      await sendMedia(ctx, reply, file);
    });

    api.handle(
      createMediaLink,
      async ({ ctx, user, params: { id } }) => {
        const { url } = await readableMedia(ctx, id, user.id);
        const pass = newToken();
        const expiresAt = shifted(ctx.now(), PASS_LIFETIME_MS);
        await ctx.db
          .insertInto('mediaPasses')
          .values({ tokenHash: sha256(pass), mediaId: id, userId: user.id, expiresAt })
          .execute();
        return { url: `${url}?pass=${pass}` };
      },
      // An answer that is kept for retries would hold the pass unhashed.
      { transaction: false },
    );
  },
  jobs: [
    { name: 'remove-discarded-files', cron: '*/5 * * * *', run: removeDiscardedFiles },
    { name: 'discard-unused-uploads', cron: '23 4 * * *', run: discardUnusedUploads },
    { name: 'remove-abandoned-parts', cron: '29 * * * *', run: removeAbandonedParts },
    {
      name: 'forget-media-passes',
      cron: '17 * * * *',
      run: ({ db, now }) =>
        db.deleteFrom('mediaPasses').where('expiresAt', '<', now().toISOString()).execute(),
    },
  ],
};
