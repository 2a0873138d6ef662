import { applyEdit, sendEdit } from '@student-career/contract/goals/edits';
import type { GoalEdit } from '@student-career/contract/goals/edits';
import { listGoals } from '@student-career/contract/goals/goals';
import type { Goal } from '@student-career/contract/goals/goals';
import { MAX_PAGE_SIZE } from '@student-career/contract/platform/paging';
import { useMemo } from 'react';
import { create } from 'zustand';

import { createAccountStore } from '@/stores/createAccountStore';
import { hasCode, isRetryable, messageOf } from '@/utils/network/errors';
import { request } from '@/utils/network/http';
import { showToast } from '@/utils/overlays/toast';

interface GoalStore {
  /** As the server last had them. Null until it has been heard from on this device. */
  confirmed: Goal[] | null;
  /** Oldest first. An edit leaves only once the server has accepted or refused it. */
  queue: GoalEdit[];
}

const useGoalStore = createAccountStore<GoalStore>('goals', { confirmed: null, queue: [] });

/** The goals with every edit made on this device, sent or not. Undefined while nothing is known of them. */
export const useGoals = (): Goal[] | undefined => {
  const { confirmed, queue } = useGoalStore();
  return useMemo(
    () => (confirmed || queue.length > 0 ? queue.reduce(applyEdit, confirmed ?? []) : undefined),
    [confirmed, queue],
  );
};

export const useUnsentGoalEdits = (): number => useGoalStore(({ queue }) => queue.length);

/** Rejects, and keeps the edit, wherever sending it later could still succeed. */
const send = async (edit: GoalEdit): Promise<void> => {
  const accepted = await sendEdit(request, edit).then(
    () => true,
    (error: unknown) => {
      if (isRetryable(error) || hasCode(error, 'UNAUTHENTICATED')) throw error;
      // What another device has deleted stays deleted, which needs no message.
      if (!hasCode(error, 'NOT_FOUND')) showToast(messageOf(error));
      return false;
    },
  );
  // Found by content, because another browser tab may have sent it and reloaded the queue meanwhile.
  useGoalStore.setState(({ confirmed, queue }) => ({
    confirmed: accepted ? applyEdit(confirmed ?? [], edit) : confirmed,
    queue: JSON.stringify(queue[0]) === JSON.stringify(edit) ? queue.slice(1) : queue,
  }));
};

const fetchGoals = async (cursor?: string): Promise<Goal[]> => {
  const { items, nextCursor } = await request(listGoals, { query: { cursor, limit: MAX_PAGE_SIZE } });
  return nextCursor ? [...items, ...(await fetchGoals(nextCursor))] : items;
};

const nextEdit = (): GoalEdit | undefined => useGoalStore.getState().queue[0];

const exchangeEdits = async (): Promise<void> => {
  do {
    for (let edit = nextEdit(); edit; edit = nextEdit()) await send(edit);
    useGoalStore.setState({ confirmed: await fetchGoals() });
  } while (nextEdit());
};

/** The last run ended with edits unsent. */
export const useGoalSyncFailed = create(() => false);

let running: Promise<void> | undefined;

/** Sends the queue in order, then takes in what other devices did. One run goes at a time. */
export const syncGoals = (): Promise<void> =>
  (running ??= exchangeEdits().finally(() => {
    running = undefined;
    useGoalSyncFailed.setState(nextEdit() !== undefined);
  }));

/** For callers with nobody to tell: after a failure the edits wait for the next try. */
export const syncGoalsQuietly = (): void => void syncGoals().catch(() => undefined);

export const editGoals = (edit: GoalEdit): void => {
  useGoalStore.setState(({ queue }) => ({ queue: [...queue, edit] }));
  syncGoalsQuietly();
};
