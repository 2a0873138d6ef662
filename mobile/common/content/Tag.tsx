import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from '@/common/content/Icon';
import type { IconName } from '@/common/content/Icon';
import { TONES } from '@/common/content/tones';
import AppText from '@/common/text/AppText';
import type { Tone } from '@/constants/colors';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** Put tags in a `flex-row flex-wrap gap-1.5` view. */
const Tag = ({ label, tone = 'neutral', icon }: TagProps): ReactElement => (
  <View className={`max-w-full flex-row items-center gap-1 rounded-md px-2 py-[3px] ${TONES[tone].ground}`}>
    {icon && <Icon name={icon} size={12} color={TONES[tone].text} />}
    <AppText variant="caption" weight="semibold" color={TONES[tone].text} className="shrink">
      {label}
    </AppText>
  </View>
);

export default memo(Tag);
