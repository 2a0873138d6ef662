import { CALENDAR_MIME_TYPE, calendarFile } from '@student-career/contract/platform/calendar';

import { saveFile } from '@/utils/files/saveFile';

import type { addToCalendar as onPhone } from './calendar';

export const addToCalendar: typeof onPhone = (event) =>
  saveFile({
    name: 'day' in event.when ? 'deadline.ics' : 'event.ics',
    mimeType: CALENDAR_MIME_TYPE,
    text: calendarFile(event),
  });
