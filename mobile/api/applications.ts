import {
  boostApplication,
  buyExtraSlot,
  createApplication,
  getApplication,
  getApplyContext,
  listApplications,
  withdrawApplication,
} from '@student-career/contract/applying/applications';
import type { Allowance, Application, ApplicationForm } from '@student-career/contract/applying/applications';
import { getListing } from '@student-career/contract/catalogue/listings';
import { listReminders, listSaved } from '@student-career/contract/discovery/saved';
import type { ResponseOf } from '@student-career/contract/platform/endpoint';

import { invalidate } from '@/api/invalidate';
import { markListing } from '@/api/listings';
import type { ReadState } from '@/api/readState';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import { refreshCoins } from '@/api/wallet';
import { request } from '@/utils/network/http';

export const useApplications = (): ListOf<typeof listApplications> =>
  useList(listApplications, {}, { offline: true });

export const useBoostableApplications = (): ListOf<typeof listApplications> =>
  useList(listApplications, { query: { boostable: true } });

export const useApplication = (id: string): ReadState<Application> =>
  useRead(getApplication, { params: { id } }, { offline: true });

export const useApplyContext = (): ReadState<ResponseOf<typeof getApplyContext>> =>
  useRead(getApplyContext, {});

/** Also after a refusal, which often means that another device has spent the coins or the last slot. */
const refreshApplications = (): void => {
  refreshCoins();
  invalidate(listApplications, getApplication);
};

const showApplied = (listingId: string, applied: boolean): void => {
  markListing(listingId, { applied });
  invalidate(getListing, listSaved, listReminders);
};

export const submitApplication = async (opportunityId: string, form: ApplicationForm): Promise<void> => {
  await request(createApplication, { body: { ...form, opportunityId } }).finally(refreshApplications);
  showApplied(opportunityId, true);
};

export const withdraw = async (id: string): Promise<void> => {
  const { listing } = await request(withdrawApplication, { params: { id } }).finally(refreshApplications);
  showApplied(listing.id, listing.applied);
};

export const redeemBoost = (id: string): Promise<Application> =>
  request(boostApplication, { params: { id } }).finally(refreshApplications);

export const redeemExtraSlot = (): Promise<Allowance> => request(buyExtraSlot).finally(refreshCoins);
