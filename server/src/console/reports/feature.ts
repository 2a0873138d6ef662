import { createReport } from '@student-career/contract/console/reports';

import type { Feature } from '../../platform/feature';
import { fileReport, isReportedMedia } from './report';
import { reportableUser } from './user';

export const reports: Feature = {
  routes: (api) => api.handle(createReport, ({ ctx, user, body }) => fileReport(ctx, user, body)),
  reportable: { user: reportableUser },
  sharesMedia: isReportedMedia,
  // The report still waits for a moderator, without its author's words.
  forgetAccount: async ({ db }, userId) => {
    await db
      .updateTable('reports')
      .set({ reason: 'Reported by a deleted account' })
      .where('reporterId', '=', userId)
      .execute();
  },
};
