import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TONES } from '@/common/content/tones';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import type { Tone } from '@/constants/colors';
import { useLargeText } from '@/utils/device/largeText';

interface NoticeProps {
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** A sentence on a tinted ground: a warning, a refusal or an explanation. */
const Notice = ({ tone = 'neutral', action, children }: NoticeProps): ReactElement => {
  const layout = useLargeText() ? 'items-start' : 'flex-row items-center';
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`rounded-xl ${layout} ${TONES[tone].ground}`}
    >
      <AppText variant="small" color={TONES[tone].text} className="shrink grow px-3.5 py-3">
        {children}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} className="min-h-11 justify-center px-3.5">
          <AppText variant="small" weight="bold" color={TONES[tone].text}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

export default Notice;
