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
import type { Verdict, WaitingClaim } from '@student-career/contract/console/moderation';

import { invalidateAll } from '@/api/invalidate';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { request } from '@/utils/network/http';

export const useWaitingClaims = (): ListOf<typeof listWaitingClaims> => useList(listWaitingClaims, {});
export const useReportCases = (): ListOf<typeof listReportCases> => useList(listReportCases, {});
export const useTakedowns = (): ListOf<typeof listTakedowns> => useList(listTakedowns, {});
export const useSuspensions = (): ListOf<typeof listSuspensions> => useList(listSuspensions, {});
export const useModerationLog = (): ListOf<typeof listModerationLog> => useList(listModerationLog, {});

// A refusal often means that another moderator came first, so the queue is fetched again either way.

export const approve = ({ id, organisation }: WaitingClaim): Promise<void> =>
  request(approveClaim, { params: { id }, body: { orgId: organisation.id } }).finally(invalidateAll);

export const reject = (id: string, reason: string): Promise<void> =>
  request(rejectClaim, { params: { id }, body: { reason } }).finally(invalidateAll);

export const decide = (id: string, verdict: Verdict, reason?: string): Promise<void> =>
  request(decideReport, { params: { id }, body: { verdict, reason } }).finally(invalidateAll);

export const restore = (id: string): Promise<void> =>
  request(restoreTakedown, { params: { id } }).finally(invalidateAll);

export const mergePage = (id: string, intoId: string): Promise<void> =>
  request(mergeOrganisation, { params: { id }, body: { intoId } }).finally(invalidateAll);

export const unsuspend = (userId: string): Promise<void> =>
  request(liftSuspension, { params: { userId } }).finally(invalidateAll);
