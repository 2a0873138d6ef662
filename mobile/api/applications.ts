import { getMe } from '@student-career/contract/accounts';
import {
  boostApplication,
  buyExtraSlot,
  createApplication,
  getApplication,
  getApplyContext,
  listApplications,
  withdrawApplication,
} from '@student-career/contract/applications';
import type { Application, ApplicationForm } from '@student-career/contract/applications';
import type { ResponseOf } from '@student-career/contract/endpoint';
import { getListing } from '@student-career/contract/listings';
import { MAX_PAGE_SIZE } from '@student-career/contract/paging';

import { invalidate, invalidateAll } from '@/api/invalidate';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import type { Read } from '@/api/useRead';
import { request } from '@/utils/http';

export const useApplications = (): ListOf<typeof listApplications> =>
  useList(listApplications, {}, { offline: true });

export const useBoostableApplications = (): ListOf<typeof listApplications> =>
  useList(listApplications, { query: { boostable: true, limit: MAX_PAGE_SIZE } });

export const useApplication = (id: string): Read<Application> =>
  useRead(getApplication, { params: { id } }, { offline: true });

/** Who answers messages about a listing, if anybody does. */
export const useListingContact = (id: string): string | null | undefined =>
  useRead(getListing, { params: { id } }).data?.contactId;

export const useApplyContext = (): Read<ResponseOf<typeof getApplyContext>> => useRead(getApplyContext, {});

// The balance, the daily count and the "Applied" mark show on many screens, so these writes refresh all.

export const submitApplication = async (opportunityId: string, form: ApplicationForm): Promise<void> => {
  try {
    await request(createApplication, { body: { ...form, opportunityId } });
  } catch (error) {
    // Another device may have spent the coins or the last slot.
    invalidate(getApplyContext, getMe);
    throw error;
  }
  invalidateAll();
};

export const withdraw = (id: string): Promise<Application> =>
  request(withdrawApplication, { params: { id } }).finally(invalidateAll);

export const redeemBoost = (id: string): Promise<Application> =>
  request(boostApplication, { params: { id } }).finally(invalidateAll);

export const redeemExtraSlot = (): Promise<unknown> => request(buyExtraSlot).finally(invalidateAll);
