import type { ReactElement } from 'react';
import Calendar from 'react-native-calendars/src/calendar';

import Icon from '@/common/Icon';
import { FONT_FAMILIES } from '@/constants/typography';
import { usePalette } from '@/stores/theme';

interface DayPickerProps {
  /** YYYY-MM-DD. */
  value: string | null | undefined;
  onChange: (day: string) => void;
  minDate?: string;
}

const DayPicker = ({ value, onChange, minDate }: DayPickerProps): ReactElement => {
  const palette = usePalette();
  return (
    <Calendar
      // The calendar reads its theme only once.
      key={palette.surface}
      current={value ?? undefined}
      minDate={minDate}
      firstDay={1}
      showSixWeeks
      markedDates={value ? { [value]: { selected: true } } : {}}
      onDayPress={({ dateString }) => onChange(dateString)}
      renderArrow={(side) => (
        <Icon
          name={side === 'left' ? 'chevron-back' : 'chevron-forward'}
          label={side === 'left' ? 'Previous month' : 'Next month'}
        />
      )}
      theme={{
        calendarBackground: palette.surface,
        monthTextColor: palette.ink,
        dayTextColor: palette.ink,
        textSectionTitleColor: palette.muted,
        textDisabledColor: palette.faint,
        todayTextColor: palette.info,
        selectedDayBackgroundColor: palette.button,
        selectedDayTextColor: palette.white,
        textDayFontFamily: FONT_FAMILIES.medium,
        textMonthFontFamily: FONT_FAMILIES.bold,
        textDayHeaderFontFamily: FONT_FAMILIES.medium,
      }}
    />
  );
};

export default DayPicker;
