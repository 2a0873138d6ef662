import type { FitLine } from '@student-career/contract/catalogue/fit';
import { use } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { quoting, ShowEvidence } from '@/features/listings/detail/evidence';

export const FIT_MARKS = {
  yes: { name: 'checkmark-circle', color: 'good', label: 'Fits' },
  check: { name: 'help-circle', color: 'warn', label: 'Check' },
  no: { name: 'close-circle', color: 'danger', label: 'Does not fit' },
} as const;

interface FitLinesProps {
  lines: FitLine[];
  /** For a row, where nothing can be tapped. */
  small?: boolean;
}

const FitLines = ({ lines, small }: FitLinesProps): ReactElement => {
  const show = use(ShowEvidence);
  return (
    <View className={small ? 'gap-1' : ''}>
      {lines.map(({ verdict, text, sentence }) => {
        const content = (
          <>
            <Icon {...FIT_MARKS[verdict]} size={small ? 17 : 19} />
            <AppText variant={small ? 'detail' : 'small'} weight="regular" className="flex-1">
              {text}
            </AppText>
          </>
        );
        return sentence && !small ? (
          <Touchable
            key={text}
            onPress={() => show(quoting('What the posting says', sentence))}
            className="-my-2 min-h-11 flex-row gap-2 py-3"
          >
            {content}
            <View className="pt-0.5">
              <Icon name="information-circle-outline" size={15} color="muted" />
            </View>
          </Touchable>
        ) : (
          <View key={text} className={`flex-row ${small ? 'gap-1' : 'gap-2 py-1'}`}>
            {content}
          </View>
        );
      })}
    </View>
  );
};

export default FitLines;
