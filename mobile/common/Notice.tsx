import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/common/AppText';
import { TONES } from '@/common/tones';
import Touchable from '@/common/Touchable';
import type { Tone } from '@/constants/colors';

interface NoticeProps {
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** A sentence on a tinted ground: a warning, a refusal or an explanation. */
const Notice = ({ tone = 'neutral', action, children }: NoticeProps): ReactElement => (
  <View
    role={tone === 'danger' ? 'alert' : undefined}
    className={`flex-row items-center rounded-xl ${TONES[tone].ground}`}
  >
    <AppText variant="small" color={TONES[tone].text} className="flex-1 px-3.5 py-3">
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

export default Notice;
