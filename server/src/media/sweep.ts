import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { DAY_MS } from '@student-career/contract/time';
import { sql } from 'kysely';

import { inTransaction } from '../platform/context';
import type { Context } from '../platform/context';
import { readForeignKeys } from '../platform/database/catalogue';
import { shifted } from '../platform/local-time';
import { nullIfMissing } from './files/disk';
import { mediaFolder, PARTIAL_SUFFIX } from './files/keep';

/** Long enough for a draft or an unsent message to be taken up again. */
export const UNUSED_LIFETIME_MS = 7 * DAY_MS;

/** An upload is in use if it has been published, if any foreign key names it, or if a report shows it. */
export const discardUnusedUploads = async (root: Context): Promise<void> => {
  const uses = (await readForeignKeys(root.db))
    .filter(({ target }) => target === 'media.url')
    .map(({ table, column }) => sql`select from ${sql.id(table)} where ${sql.id(table, column)} = media.url`)
    .concat(
      sql`select from reports, jsonb_array_elements_text(snapshot -> 'mediaUrls') shown where shown = media.url`,
    );
  const unused = sql<boolean>`not is_public and media.created_at < ${shifted(root.now(), -UNUSED_LIFETIME_MS)}
    and ${sql.join(
      uses.map((use) => sql`not exists (${use})`),
      sql` and `,
    )}`;

  await inTransaction(root, async ({ db }) => {
    // Locked first and checked again, so that a use that is being stored at this moment is seen.
    const held = await db.selectFrom('media').select('id').where(unused).forUpdate().skipLocked().execute();
    await db
      .deleteFrom('media')
      .where((eb) => eb('id', '=', eb.fn.any(eb.val(held.map(({ id }) => id)))))
      .where(unused)
      .execute();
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
