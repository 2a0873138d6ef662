import {
  exportApplicants,
  getApplicant,
  listApplicants,
  listProspects,
  listUndecided,
} from '@student-career/contract/console/applicants';

import type { Feature } from '../../platform/feature';
import { readAllApplicants, readApplicant, readApplicants, readUndecidedIds } from './applicants';
import { readProspects } from './candidates';
import { applicantsAsCsv } from './csv';
import { announceApplicants, mailNewApplicants } from './news';

export const applicants: Feature = {
  routes: (api) => {
    api.handle(listApplicants, ({ ctx, user, query }) => readApplicants(ctx, user.id, query));
    api.handle(listUndecided, async ({ ctx, user, query }) => ({
      ids: await readUndecidedIds(ctx, user.id, query),
    }));
    api.handle(getApplicant, ({ ctx, user, params }) => readApplicant(ctx, user.id, params.id));
    api.handle(exportApplicants, async ({ ctx, user, query }) => ({
      csv: applicantsAsCsv(await readAllApplicants(ctx, user.id, query)),
    }));
    api.handle(listProspects, ({ ctx, user, query }) => readProspects(ctx, user, query));
  },
  jobs: [
    { name: 'announce-applicants', cron: '* * * * *', run: announceApplicants },
    { name: 'mail-new-applicants', cron: '0 7 * * *', run: mailNewApplicants },
  ],
};
