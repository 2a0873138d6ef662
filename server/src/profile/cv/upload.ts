import { basename } from 'node:path';

import type { CvReading } from '@student-career/contract/people/cv';

import type { Context } from '../../platform/context';
import { requireOwnMedia } from '../../platform/media/access';
import { fileStore, withLocalCopy } from '../../platform/media/files/keep';
import { notFound } from '../../platform/refusal';
import { processTasks } from '../../platform/workers/processes';
import type * as tasks from './cv.tasks';

const inProcess = processTasks<typeof tasks>('cv', { memoryMb: 256, cpuSeconds: 10 });

export const readUploadedCv = async (ctx: Context, accountId: string, cvUrl: string): Promise<CvReading> => {
  const { url } = await requireOwnMedia(ctx, accountId, cvUrl, ['document']);
  const content = await fileStore(ctx).read(basename(url));
  if (!content) throw notFound('file')();
  return withLocalCopy(ctx, content, (path) =>
    inProcess('readCvFile', { path, thisYear: ctx.now().getUTCFullYear() }, { accountId }),
  );
};
