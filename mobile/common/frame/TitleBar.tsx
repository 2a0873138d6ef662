import { use, useCallback } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import IconButton from '@/common/controls/IconButton';
import { InsidePane } from '@/common/frame/paneContext';
import AppText from '@/common/text/AppText';
import { goBack } from '@/utils/navigation/routes';
import { useHardwareBack } from '@/utils/navigation/useHardwareBack';
import { usePageTitle } from '@/utils/navigation/usePageTitle';

interface TitleBarProps {
  title?: string;
  subtitle?: string;
  /** IconButtons. */
  actions?: ReactNode;
  /** Where Back leads, Android's button included, when the screen was opened by a link. */
  backTo?: string;
  /** Replaces going back, as between the steps of one screen. */
  onBack?: () => void;
}

/** The header of an inner screen. */
const TitleBar = ({ title, subtitle, actions, backTo, onBack }: TitleBarProps): ReactElement => {
  const inPane = use(InsidePane);
  const leave = useCallback(() => goBack(backTo), [backTo]);
  const back = onBack ?? leave;
  useHardwareBack(inPane ? undefined : back);
  usePageTitle(inPane ? undefined : title);

  return (
    <View className="min-h-14 flex-row items-center px-2">
      <View className="min-w-11 shrink-0 grow basis-0">
        {!inPane && <IconButton icon="chevron-back" label="Back" onPress={back} />}
      </View>
      <View className={`shrink px-1 ${actions ? 'max-w-[54%]' : ''}`}>
        {title ? (
          <AppText
            role="heading"
            variant="header"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText
            variant="caption"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View className="min-w-11 shrink-0 grow basis-0 flex-row items-center justify-end">{actions}</View>
    </View>
  );
};

export default TitleBar;
