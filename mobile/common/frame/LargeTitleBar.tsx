import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';

interface LargeTitleBarProps {
  title: string;
  /** IconButtons. */
  actions?: ReactNode;
}

/** The header of a tab. */
const LargeTitleBar = ({ title, actions }: LargeTitleBarProps): ReactElement => (
  <View className="min-h-[60px] flex-row items-center pl-5 pr-2.5">
    <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4} className="flex-1">
      {title}
    </AppText>
    {actions}
  </View>
);

export default LargeTitleBar;
