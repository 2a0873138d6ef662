import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { DAY_MS } from '@student-career/contract/platform/time';
import { sql } from 'kysely';

import { inTransaction } from '../context';
import type { Context } from '../context';
import { shifted } from '../local-time';
import { discardUploads, isUnused } from './discard';
import { nullIfMissing } from './files/disk';
import { mediaFolder, PARTIAL_SUFFIX } from './files/keep';

/** Long enough for a draft or an unsent message to be taken up again. */
export const UNUSED_LIFETIME_MS = 7 * DAY_MS;

/** An upload is in use if it has been published, if any foreign key names it, or if a report shows it. */
export const discardUnusedUploads = async (root: Context): Promise<void> => {
  const unused = sql<boolean>`${await isUnused(root)} and media.created_at < ${shifted(root.now(), -UNUSED_LIFETIME_MS)}
    and not exists (select from reports, jsonb_array_elements_text(snapshot -> 'mediaUrls') shown where shown = media.url)`;

  await inTransaction(root, async (ctx) => {
    const held = await ctx.db
      .selectFrom('media')
      .select('url')
      .where(unused)
      .forUpdate()
      .skipLocked()
      .execute();
    await discardUploads(
      ctx,
      held.map(({ url }) => url),
      unused,
    );
  });
};

/** A process that is killed during an upload leaves its part behind. File times follow the system's clock. */
export const removeAbandonedParts = async (ctx: Context): Promise<void> => {
  const names = (await readdir(mediaFolder(ctx)).catch(nullIfMissing)) ?? [];
  for (const name of names.filter((found) => found.endsWith(PARTIAL_SUFFIX))) {
    const path = join(mediaFolder(ctx), name);
    const written = await stat(path).catch(nullIfMissing);
    if (written && written.mtimeMs < Date.now() - DAY_MS) await rm(path, { force: true });
  }
};
