import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { Command } from 'commander';

import { readConfig } from '../../platform/config';
import { Refusal } from '../../platform/refusal';
import { withData } from './with-data';

export const backupCommand = new Command('backup')
  .description('write the data and the uploads to one file, also while a server runs')
  .argument('<file>')
  .action(async (path: string) => {
    // A mistyped folder would otherwise give an empty backup that looks like a good one.
    const { databaseUrl, dataDir } = readConfig(process.env);
    if (!databaseUrl && !existsSync(join(dataDir, 'database'))) {
      throw new Refusal('NOT_FOUND', `There is no data in ${dataDir}. Set DATA_DIR or DATABASE_URL.`);
    }
    const { backUp } = await import('../backup/backup');
    const { rows, uploads, lostUploads } = await withData((ctx) => backUp(ctx, path)).catch(
      (error: NodeJS.ErrnoException) => {
        throw error.syscall ? new Refusal('UNAVAILABLE', `${path} was not written: ${error.message}`) : error;
      },
    );
    console.log(`Wrote ${path}. Rows: ${rows}. Uploads: ${uploads}.`);
    if (lostUploads.length > 0) {
      const lost = `Uploads left out because their files were not found: ${lostUploads.length}`;
      throw new Refusal(
        'NOT_FOUND',
        `${lost}, such as ${lostUploads[0]}. Check DATA_DIR and the S3 settings.`,
      );
    }
  });

export const restoreCommand = new Command('restore')
  .description('replace the data and the uploads with a backup; no server may be running on them')
  .argument('<file>')
  .action(async (path: string) => {
    const { inspectArchive } = await import('../backup/archive');
    const { restore } = await import('../backup/restore');
    const backup = await inspectArchive(path);
    await withData(async (ctx) => {
      await restore(ctx, path, backup, (copy) => console.log(`The data that was here is saved in ${copy}.`));
      console.log(`Restored the backup of ${backup.createdAt}.`);
      if (backup.mode !== ctx.config.mode)
        console.log('Samples, sessions and test subscriptions were left out.');
    });
  });
