import { createAttempt, getActivity, listActivities } from '@student-career/contract/applying/learning';
import type { Activity, Attempt } from '@student-career/contract/applying/learning';
import type { ResponseOf } from '@student-career/contract/platform/endpoint';

import { invalidate } from '@/api/invalidate';
import type { ReadState } from '@/api/readState';
import { useRead } from '@/api/useRead';
import { refreshCoins } from '@/api/wallet';
import { request } from '@/utils/network/http';

export const useActivities = (): ReadState<ResponseOf<typeof listActivities>> =>
  useRead(listActivities, {}, { offline: true });

export const useActivity = (slug: string): ReadState<Activity> => useRead(getActivity, { params: { slug } });

export const handIn = async (slug: string, answers: number[]): Promise<Attempt> => {
  const attempt = await request(createAttempt, { params: { slug }, body: { answers } });
  refreshCoins();
  invalidate(listActivities, getActivity);
  return attempt;
};
