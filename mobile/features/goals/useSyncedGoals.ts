import type { Goal } from '@student-career/contract/goals/goals';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { syncGoals, useGoals } from '@/api/goals';
import type { ReadState } from '@/api/readState';
import type { ApiError } from '@/utils/network/errors';

/** The goals as a read, which syncs whenever its screen comes into view. */
export const useSyncedGoals = (): ReadState<Goal[]> => {
  const [error, setError] = useState<ApiError>();
  const refresh = useCallback(() => syncGoals().then(() => setError(undefined), setError), []);
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  const data = useGoals();
  return { data, error: data ? undefined : error, savedAt: undefined, refresh };
};
