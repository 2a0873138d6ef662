import { useEffect } from 'react';

import { useReminders } from '@/api/saved';
import { replaceReminders } from '@/utils/device/notifications';

/** Schedules on the device what the server will also put in the inbox. Offline, the last set stays. */
export const useDeadlineReminders = (): void => {
  const reminders = useReminders();
  useEffect(() => {
    if (!reminders) return;
    replaceReminders(
      'deadlines',
      reminders.map((reminder) => ({ ...reminder, at: Date.parse(reminder.at) })),
    );
  }, [reminders]);
};
