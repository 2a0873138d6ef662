import {
  approveClaim,
  decideReport,
  liftSuspension,
  listModerationLog,
  listReportCases,
  listSuspensions,
  listTakedowns,
  listWaitingClaims,
  mergeOrganisation,
  rejectClaim,
  restoreTakedown,
} from '@student-career/contract/console/moderation';

import type { Feature } from '../../platform/feature';
import { readCases, readTakedowns } from './cases';
import { forgetInLog, readLog } from './log';
import { mergePages } from './merge';
import { seedQueue } from './samples';
import { readSuspensions, unsuspend } from './suspensions';
import { decide, restoreHidden } from './verdicts';
import { approve, readWaitingClaims, reject } from './verification';

export const moderation: Feature = {
  routes: (api) => {
    api.handle(listWaitingClaims, ({ ctx, query }) => readWaitingClaims(ctx, query));
    api.handle(approveClaim, ({ ctx, user, params, body }) => approve(ctx, user.id, params.id, body.orgId));
    api.handle(rejectClaim, ({ ctx, user, params, body }) => reject(ctx, user.id, params.id, body.reason));
    api.handle(listReportCases, ({ ctx, query }) => readCases(ctx, query));
    api.handle(decideReport, ({ ctx, user, params, body }) => decide(ctx, user.id, params.id, body));
    api.handle(listTakedowns, ({ ctx, query }) => readTakedowns(ctx, query));
    api.handle(restoreTakedown, ({ ctx, user, params }) => restoreHidden(ctx, user.id, params.id));
    api.handle(listSuspensions, ({ ctx, query }) => readSuspensions(ctx, query));
    api.handle(liftSuspension, ({ ctx, user, params }) => unsuspend(ctx, user.id, params.userId));
    api.handle(
      mergeOrganisation,
      ({ ctx, user, params, body }) => mergePages(ctx, user.id, params.id, body.intoId),
      { transaction: false },
    );
    api.handle(listModerationLog, ({ ctx, query }) => readLog(ctx, query));
  },
  forgetAccount: forgetInLog,
  samples: seedQueue,
};
