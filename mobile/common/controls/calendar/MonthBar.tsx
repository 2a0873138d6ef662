import type { ReactElement } from 'react';
import { View } from 'react-native';

import IconButton from '@/common/controls/IconButton';
import AppText from '@/common/text/AppText';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

interface MonthBarProps {
  /** The calendar's own kind of date, which formats itself. */
  month: { toString: (format: string) => string };
  addMonth: (count: number) => void;
}

const MonthBar = ({ month, addMonth }: MonthBarProps): ReactElement => (
  <View className="gap-1 pb-1">
    <View className="flex-row items-center justify-between">
      <IconButton icon="chevron-back" label="Previous month" onPress={() => addMonth(-1)} />
      <AppText aria-live="polite" variant="control" maxFontSizeMultiplier={1.5}>
        {month.toString('MMMM yyyy')}
      </AppText>
      <IconButton icon="chevron-forward" label="Next month" onPress={() => addMonth(1)} />
    </View>
    <View aria-hidden className="flex-row">
      {WEEKDAYS.map((name) => (
        <AppText
          key={name}
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {name}
        </AppText>
      ))}
    </View>
  </View>
);

export default MonthBar;
