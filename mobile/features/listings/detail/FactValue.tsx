import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';
import { NOT_STATED } from '@/constants/labels';

interface FactValueProps {
  /** Undefined while it loads. */
  value: string | undefined;
}

const FactValue = ({ value }: FactValueProps): ReactElement =>
  value === undefined ? (
    <View className="my-1 h-[13px] w-20 rounded-md bg-line" />
  ) : (
    <AppText selectable variant="label" color={value === NOT_STATED ? 'muted' : 'ink'}>
      {value}
    </AppText>
  );

export default FactValue;
