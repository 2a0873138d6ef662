import type { ReactElement } from 'react';
import type { DateData, DayState } from 'react-native-calendars/src/types';

import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { dayHeading } from '@/utils/wording/dates';

interface DayCellProps {
  date?: DateData;
  state?: DayState;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

const DayCell = ({ date, state, marking, onPress }: DayCellProps): ReactElement => {
  const chosen = !!marking?.selected;
  const disabled = state === 'disabled';
  const name = dayHeading(date?.dateString);

  return (
    <Touchable
      aria-label={chosen ? `${name}, chosen` : name}
      disabled={disabled}
      onPress={() => onPress?.(date)}
      className={`h-11 w-11 items-center justify-center rounded-full ${chosen ? 'bg-button' : ''} ${disabled ? 'opacity-30' : ''}`}
    >
      <AppText
        variant="label"
        color={chosen ? 'white' : state === 'today' ? 'info' : 'ink'}
        maxFontSizeMultiplier={1.5}
      >
        {date?.day}
      </AppText>
    </Touchable>
  );
};

export default DayCell;
