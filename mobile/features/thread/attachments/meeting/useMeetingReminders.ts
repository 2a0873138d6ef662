import { REMINDER_LEAD_MS } from '@student-career/contract/chat/meetings';
import { useEffect } from 'react';

import { useBookedMeetings } from '@/api/messages';
import { replaceReminders } from '@/utils/device/notifications';
import { clockTime } from '@/utils/wording/dates';
import { dotted } from '@/utils/wording/words';

/** Schedules on the device what the server will also put in the inbox. Offline, the last set stays. */
export const useMeetingReminders = (): void => {
  const meetings = useBookedMeetings();
  useEffect(() => {
    const reminders = meetings?.map(({ title, startsAt, place, conversationId, seq }) => ({
      title,
      body: dotted(`Starts at ${clockTime(startsAt)}`, place),
      link: `/conversations/${conversationId}?seq=${seq}`,
      at: Date.parse(startsAt) - REMINDER_LEAD_MS,
    }));
    if (reminders) replaceReminders('meetings', reminders);
  }, [meetings]);
};
