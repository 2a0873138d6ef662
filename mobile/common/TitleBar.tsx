import { use } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/common/AppText';
import IconButton from '@/common/IconButton';
import { InsidePane } from '@/common/paneContext';
import { goBack } from '@/utils/navigation';
import { useHardwareBack } from '@/utils/useHardwareBack';

interface TitleBarProps {
  title?: string;
  subtitle?: string;
  /** IconButtons. */
  actions?: ReactNode;
  /** Where Back leads when the screen was opened by a link. */
  backTo?: string;
  /** Replaces going back, Android's button included, as between the steps of one screen. */
  onBack?: () => void;
}

/** The header of an inner screen. */
const TitleBar = ({ title, subtitle, actions, backTo, onBack }: TitleBarProps): ReactElement => {
  useHardwareBack(onBack);

  return (
    <View className="min-h-14 flex-row items-center px-2">
      <View className="min-w-11 shrink-0 grow basis-0">
        {!use(InsidePane) && (
          <IconButton icon="chevron-back" label="Back" onPress={onBack ?? (() => goBack(backTo))} />
        )}
      </View>
      <View className="max-w-[54%] shrink px-1">
        {title ? (
          <AppText role="heading" variant="header" numberOfLines={1} className="text-center">
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" color="muted" numberOfLines={1} className="text-center">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View className="min-w-11 shrink-0 grow basis-0 flex-row items-center justify-end">{actions}</View>
    </View>
  );
};

export default TitleBar;
