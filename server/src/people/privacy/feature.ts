import {
  createExportLink,
  deleteMe,
  exportMe,
  findDeletedAccounts,
  getOperator,
  readExportArchive,
} from '@student-career/contract/people/privacy';
import contentDisposition from 'content-disposition';

import type { Feature } from '../../platform/feature';
import { bearerToken } from '../../platform/http/guards';
import { exportArchive } from './archive';
import { deleteAccount, deletedAmong } from './delete-account';
import { createArchiveLink, forgetExpiredPasses, holderOfPass, sendDownload } from './downloads';
import { exportJson } from './export';
import { PEOPLE_EXPORT } from './sections';

const AS_JSON = { 'content-type': 'application/json; charset=utf-8' };
const AS_ZIP = {
  'content-type': 'application/zip',
  'content-disposition': contentDisposition('student-career-data.zip'),
};

export const privacy: Feature = {
  routes: (api) => {
    api.handle(deleteMe, ({ ctx, user }) => deleteAccount(ctx, user.id), { transaction: false });
    api.handle(findDeletedAccounts, async ({ ctx, query }) => ({
      ids: await deletedAmong(ctx, query.id ?? []),
    }));
    api.handle(getOperator, ({ ctx }) => ctx.config.operator);

    // The contract gives the shape of what is streamed.
    api.handle(
      exportMe,
      ({ ctx, user, reply }) => sendDownload(ctx, reply, user.id, AS_JSON, exportJson) as never,
      { isExport: true },
    );
    api.handle(
      createExportLink,
      async ({ ctx, user, request }) => ({
        url: await createArchiveLink(ctx, user.id, bearerToken(request) ?? ''),
      }),
      // An answer that is kept for retries would hold the pass unhashed.
      { transaction: false, isExport: true },
    );
    api.handle(readExportArchive, async ({ ctx, query, reply }) => {
      await sendDownload(ctx, reply, await holderOfPass(ctx, query.pass), AS_ZIP, exportArchive);
    });
  },
  jobs: [{ name: 'forget-export-passes', cron: '19 * * * *', run: forgetExpiredPasses }],
  exported: PEOPLE_EXPORT,
};
