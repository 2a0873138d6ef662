import { randomUUID } from 'node:crypto';

import {
  exportApplicants,
  getApplicant,
  getApplicantOptions,
  getNeighbours,
  messageApplicants,
  reviewApplicant,
  listApplicants,
  listProspects,
  listUndecided,
} from '@student-career/contract/console/applicants';

import type { Feature } from '../../platform/feature';
import { sha256 } from '../../platform/secrets';
import {
  readAllApplicants,
  readApplicant,
  readApplicants,
  readNeighbours,
  readOptions,
  readUndecidedIds,
} from './applicants';
import { readProspects } from './candidates';
import { applicantsAsCsv } from './csv';
import { heavyWork } from '../../platform/workers/heavy-work';
import { messageEach } from './message';
import { announceApplicants, mailNewApplicants } from './news';
import { forgetReviewsOf, review } from './review';

export const applicants: Feature = {
  routes: (api) => {
    api.handle(listApplicants, ({ ctx, user, query }) => readApplicants(ctx, user.id, query));
    api.handle(listUndecided, async ({ ctx, user, query }) => ({
      ids: await readUndecidedIds(ctx, user.id, query),
    }));
    api.handle(getApplicant, ({ ctx, user, params }) => readApplicant(ctx, user.id, params.id));
    api.handle(getApplicantOptions, ({ ctx, user, query }) => readOptions(ctx, user.id, query));
    api.handle(getNeighbours, ({ ctx, user, params, query }) =>
      readNeighbours(ctx, user.id, params.id, query),
    );
    api.handle(reviewApplicant, ({ ctx, user, params, body }) => review(ctx, user.id, params.id, body));
    api.handle(
      messageApplicants,
      ({ ctx, user, body, request }) =>
        messageEach(ctx, user.id, body, sha256(String(request.headers['idempotency-key'] || randomUUID()))),
      { transaction: false },
    );
    api.handle(
      exportApplicants,
      async ({ ctx, user, query }) => ({
        csv: applicantsAsCsv(
          await heavyWork.run({ accountId: user.id }, () => readAllApplicants(ctx, user.id, query)),
        ),
      }),
      { isExport: true },
    );
    api.handle(listProspects, ({ ctx, user, query }) => readProspects(ctx, user, query));
  },
  jobs: [
    { name: 'announce-applicants', cron: '* * * * *', run: announceApplicants },
    { name: 'mail-new-applicants', cron: '0 7 * * *', run: mailNewApplicants },
  ],
  forgetAccount: forgetReviewsOf,
};
