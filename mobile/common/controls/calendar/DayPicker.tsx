import type { ReactElement } from 'react';
import Calendar from 'react-native-calendars/src/calendar';

import DayCell from '@/common/controls/calendar/DayCell';
import MonthBar from '@/common/controls/calendar/MonthBar';

const MONDAY = 1;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface DayPickerProps {
  /** YYYY-MM-DD. */
  value: string | null | undefined;
  onChange: (day: string) => void;
  minDate?: string;
}

/** The library's own header is a nameless slider in a browser, and its days are too small for a thumb. */
const DayPicker = ({ value, onChange, minDate }: DayPickerProps): ReactElement => (
  <Calendar
    current={value ?? undefined}
    minDate={minDate}
    firstDay={MONDAY}
    hideExtraDays
    markedDates={value ? { [value]: { selected: true } } : {}}
    onDayPress={({ dateString }) => onChange(dateString)}
    customHeader={MonthBar}
    dayComponent={DayCell}
    theme={THEME}
    // Six weeks and the bar, so that the arrows stay under the finger from month to month.
    style={{ minHeight: 332, paddingLeft: 0, paddingRight: 0 }}
  />
);

export default DayPicker;
