import type { CalendarEvent } from '@student-career/contract/platform/calendar';
// The newer API opens its dialog only with access to the calendar, and Expo Go lacks it.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** From this version on, as on Android, the dialog needs no permission. */
const FIRST_IOS_WITHOUT_PROMPT = 17;

const timesOf = (when: CalendarEvent['when']): { startDate: Date; endDate: Date; allDay: boolean } => {
  if ('start' in when) return { startDate: new Date(when.start), endDate: new Date(when.end), allDay: false };
  // Some calendars read a whole day in UTC and others in local time. The later midnight is on that day in both.
  const midnight = new Date(
    Math.max(Date.parse(`${when.day}T00:00:00Z`), Date.parse(`${when.day}T00:00:00`)),
  );
  return { startDate: midnight, endDate: midnight, allDay: true };
};

/** Opens the system's dialog with the event filled in. A browser downloads an .ics file. Neither tells if it was saved. */
export const addToCalendar = async ({ title, description, location, when }: CalendarEvent): Promise<void> => {
  const mustAsk = Platform.OS === 'ios' && parseInt(Platform.Version) < FIRST_IOS_WITHOUT_PROMPT;
  if (mustAsk && !(await requestCalendarPermissionsAsync()).granted)
    throw new Error('Allow calendar access in your system settings.');

  await createEventInCalendarAsync({
    title,
    notes: description ?? '',
    location: location ?? '',
    ...timesOf(when),
  }).catch((cause: unknown) => {
    throw new Error('No calendar could be opened.', { cause });
  });
};
