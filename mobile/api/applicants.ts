import { answerApplications } from '@student-career/contract/applying/applications';
import type { Answer } from '@student-career/contract/applying/applications';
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
import type {
  Applicant,
  ApplicantFilter,
  ProspectFilter,
  Review,
} from '@student-career/contract/console/applicants';
import type { BodyOf, ResponseOf } from '@student-career/contract/platform/endpoint';
import { MAX_PAGE_SIZE } from '@student-career/contract/platform/paging';

import { invalidate, invalidateAll, patchReads } from '@/api/invalidate';
import type { ReadState } from '@/api/readState';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import { saveFile } from '@/utils/files/saveFile';
import { request } from '@/utils/network/http';
import { today } from '@/utils/wording/dates';

// Nothing here is kept for reading offline, since a withdrawal must end the owner's access.

export const useApplicants = (query: ApplicantFilter): ListOf<typeof listApplicants> =>
  useList(listApplicants, { query }, { keepPrevious: true });

export const useApplicant = (id: string): ReadState<Applicant> => useRead(getApplicant, { params: { id } });

export const useNeighbours = (
  id: string,
  query: ApplicantFilter,
): ResponseOf<typeof getNeighbours> | undefined => useRead(getNeighbours, { params: { id }, query }).data;

export const useApplicantOptions = ({
  orgId,
  listingId,
}: ApplicantFilter): ResponseOf<typeof getApplicantOptions> | undefined =>
  useRead(getApplicantOptions, { query: { orgId, listingId } }).data;

export const saveReview = async (id: string, body: BodyOf<typeof reviewApplicant>): Promise<Review> => {
  const stored = await request(reviewApplicant, { params: { id }, body });
  const changed = (applicant: Applicant): Applicant =>
    applicant.id === id ? { ...applicant, ...stored } : applicant;
  patchReads(getApplicant, changed);
  patchReads(listApplicants, (page) => ({ ...page, items: page.items.map(changed) }));
  invalidate(listApplicants);
  return stored;
};

export const messageEach = (ids: string[], text: string): Promise<ResponseOf<typeof messageApplicants>> =>
  request(messageApplicants, { body: { ids, text } });

export const useProspects = (query: ProspectFilter): ListOf<typeof listProspects> =>
  useList(listProspects, { query }, { keepPrevious: true });

export const findUndecided = async (query: ApplicantFilter): Promise<string[]> =>
  (await request(listUndecided, { query })).ids;

/** Returns how many were left as they are, because their applicants had withdrawn. */
export const setStatuses = async (ids: string[], status: Answer): Promise<number> => {
  let withdrawn = 0;
  try {
    for (let from = 0; from < ids.length; from += MAX_PAGE_SIZE) {
      const body = { ids: ids.slice(from, from + MAX_PAGE_SIZE), status };
      withdrawn += (await request(answerApplications, { body })).withdrawn.length;
    }
  } finally {
    invalidateAll();
  }
  return withdrawn;
};

export const downloadApplicants = async (query: ApplicantFilter): Promise<void> => {
  const { csv } = await request(exportApplicants, { query });
  await saveFile({ name: `applicants-${today()}.csv`, mimeType: 'text/csv', text: csv });
};
