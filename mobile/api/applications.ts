import { AlreadySentError, requestOnce } from '@/api/intents';
import { refreshTracker } from '@/api/tracker';
import { today } from '@/utils/wording/dates';
import {
  boostApplication,
  buyExtraSlot,
  createApplication,
  getApplication,
  getApplyContext,
  listApplications,
  withdrawApplication,
} from '@student-career/contract/applying/applications';
import type { Allowance, Application } from '@student-career/contract/applying/applications';
import { getQuestions, setQuestions } from '@student-career/contract/applying/screening';
import { getListing } from '@student-career/contract/catalogue/listings';
import { listReminders, listSaved } from '@student-career/contract/discovery/saved';
import type { BodyOf, ResponseOf } from '@student-career/contract/platform/endpoint';

import { invalidate } from '@/api/invalidate';
import { markListing } from '@/api/listings';
import type { ReadState } from '@/api/readState';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import { refreshCoins } from '@/api/wallet';
import { request } from '@/utils/network/http';

export const useBoostableApplications = (): ListOf<typeof listApplications> =>
  useList(listApplications, { query: { boostable: true } });

export const useApplication = (id: string): ReadState<Application> =>
  useRead(getApplication, { params: { id } }, { offline: true });

export const useQuestions = (listingId: string): ReadState<ResponseOf<typeof getQuestions>> =>
  useRead(getQuestions, { params: { id: listingId } });

export const fetchQuestions = async (listingId: string): Promise<string[]> =>
  (await request(getQuestions, { params: { id: listingId } })).questions;

export const saveQuestions = async (listingId: string, body: BodyOf<typeof setQuestions>): Promise<void> => {
  await request(setQuestions, { params: { id: listingId }, body });
  invalidate(getQuestions);
};

export const useApplyContext = (): ReadState<ResponseOf<typeof getApplyContext>> =>
  useRead(getApplyContext, {});

/** Also after a refusal, which often means that another device has spent the coins or the last slot. */
const refreshApplications = (): void => {
  refreshCoins();
  refreshTracker();
  invalidate(listApplications, getApplication);
};

const showApplied = (listingId: string, applied: boolean): void => {
  markListing(listingId, { applied });
  invalidate(getListing, listSaved, listReminders);
};

const isWithdrawnNow = async ({ id }: Application): Promise<boolean> =>
  (await request(getApplication, { params: { id } })).status === 'withdrawn';

export const submitApplication = async (body: BodyOf<typeof createApplication>): Promise<void> => {
  const send = (): Promise<Application> =>
    requestOnce(`apply:${body.opportunityId}`, createApplication, { body }, { wasUndone: isWithdrawnNow });
  try {
    // Whether an earlier version still stands is for the server to say: it takes one live application.
    await send().catch((error: unknown) => {
      if (error instanceof AlreadySentError) return send();
      throw error;
    });
    showApplied(body.opportunityId, true);
  } catch (error) {
    // It may have gone through all the same, or have been sent from another device.
    invalidate(getListing, getQuestions);
    throw error;
  } finally {
    refreshApplications();
  }
};

export const withdraw = async (id: string): Promise<void> => {
  const { listing } = await request(withdrawApplication, { params: { id } }).finally(refreshApplications);
  showApplied(listing.id, listing.applied);
};

export const redeemBoost = (id: string): Promise<Application> =>
  request(boostApplication, { params: { id } }).finally(refreshApplications);

/** Raising today's limit from one number is one purchase, however often it is tried. */
export const redeemExtraSlot = ({ limit, left }: Allowance): Promise<Allowance> =>
  requestOnce(`extra-slot:${today()}:${limit}`, buyExtraSlot, {
    query: { limit: limit ?? undefined, left: left ?? undefined },
  }).finally(refreshCoins);
