import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** Draws nothing for zero. */
const CountBadge = ({ count, className = '' }: CountBadgeProps): ReactElement | null =>
  count > 0 ? (
    <View
      className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-button px-1.5 ${className}`}
    >
      <AppText variant="micro" weight="bold" color="white" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  ) : null;

export default CountBadge;
