import { useEffect } from 'react';

import { useComingUp } from '@/api/tracker';
import { replaceReminders } from '@/utils/device/notifications';

/** Schedules on the device what the server will also put in the inbox. */
export const useStepReminders = (): void => {
  const reminders = useComingUp()?.reminders;
  useEffect(() => {
    if (!reminders) return;
    replaceReminders(
      'steps',
      reminders.map((reminder) => ({ ...reminder, at: Date.parse(reminder.at) })),
    );
  }, [reminders]);
};
