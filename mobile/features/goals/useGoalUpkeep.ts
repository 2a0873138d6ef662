import { useEffect } from 'react';

import { syncGoalsQuietly, useGoals, useUnsentGoalEdits } from '@/api/goals';
import { goalReminders } from '@/features/goals/due';
import { onReconnect } from '@/stores/connection';
import { onForeground } from '@/utils/device/foreground';
import { replaceReminders } from '@/utils/device/notifications';

const RETRY_MS = 30_000;

/** Keeps goals in step with the server, and the device's reminders in step with the goals. */
export const useGoalUpkeep = (): void => {
  const goals = useGoals();
  const hasUnsent = useUnsentGoalEdits() > 0;

  useEffect(() => {
    syncGoalsQuietly();
    const stops = [onReconnect(syncGoalsQuietly), onForeground(syncGoalsQuietly)];
    return () => stops.forEach((stop) => stop());
  }, []);

  useEffect(() => {
    if (!hasUnsent) return undefined;
    const timer = setInterval(syncGoalsQuietly, RETRY_MS);
    return () => clearInterval(timer);
  }, [hasUnsent]);

  useEffect(() => {
    if (goals) replaceReminders('goals', goalReminders(goals));
  }, [goals]);
};
