import { getPlan, verifyReceipt } from '@student-career/contract/applying/plan';
import type { Plan } from '@student-career/contract/applying/plan';
import type { User } from '@student-career/contract/people/accounts';
import useSWR from 'swr';

import { billingFor } from '@/api/billing';
import type { Billing, Offer } from '@/api/billing';
import { invalidate, invalidateAll } from '@/api/invalidate';
import type { ReadState } from '@/api/readState';
import { useRead } from '@/api/useRead';
import { setSessionUser } from '@/stores/session';
import { request } from '@/utils/network/http';

export const usePlan = (): ReadState<Plan> => useRead(getPlan, {}, { offline: true });

export const useOffer = (billing: Billing): Offer | undefined =>
  useSWR('premium-offer', billing.getOffer).data;

const redeemReceipt = async (receipt: string | null): Promise<User | null> => {
  if (receipt === null) return null;
  const user = await request(verifyReceipt, { body: { receipt } });
  setSessionUser(user);
  // The plan decides locks, limits and badges on many screens.
  invalidateAll();
  return user;
};

/** Null if the user backed out. Checkout opens only once the server has answered, so nobody pays offline. */
export const buyPremium = async (billing: Billing): Promise<User | null> => {
  await request(getPlan);
  return redeemReceipt(await billing.purchase());
};

export const restorePremium = async (billing: Billing): Promise<User | null> =>
  redeemReceipt(await billing.restore());

/** Opens the store's own page for a subscription that is still active. False if the user chose to keep it. */
export const manageSubscription = async (): Promise<boolean> => {
  const plan = await request(getPlan);
  if (plan.subscription?.status !== 'active') return true;
  const cancelled = await billingFor(plan)?.manage();
  invalidate(getPlan);
  return cancelled !== false;
};
