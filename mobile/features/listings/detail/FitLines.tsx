import type { FitLine } from '@student-career/contract/catalogue/fit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from '@/common/content/Icon';
import AppText from '@/common/text/AppText';

export const FIT_MARKS = {
  yes: { name: 'checkmark-circle', color: 'good', label: 'Fits' },
  check: { name: 'help-circle', color: 'warn', label: 'Check' },
  no: { name: 'close-circle', color: 'danger', label: 'Does not fit' },
} as const;

interface FitLinesProps {
  lines: FitLine[];
  /** For a row. */
  small?: boolean;
}

const FitLines = ({ lines, small }: FitLinesProps): ReactElement => (
  <View className={small ? 'gap-1' : 'gap-1.5'}>
    {lines.map(({ verdict, text }) => (
      <View key={text} className={`flex-row ${small ? 'gap-1' : 'gap-2'}`}>
        <Icon {...FIT_MARKS[verdict]} size={small ? 17 : 19} />
        <AppText variant={small ? 'detail' : 'small'} weight="regular" className="flex-1">
          {text}
        </AppText>
      </View>
    ))}
  </View>
);

export default FitLines;
