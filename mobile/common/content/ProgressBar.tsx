import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePalette } from '@/stores/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  className?: string;
}

const ProgressBar = ({ value, label, className = '' }: ProgressBarProps): ReactElement => {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  const { accent } = usePalette();
  const fill = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }), [percent]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1.5 overflow-hidden rounded-full bg-line ${className}`}
    >
      <Animated.View style={[{ height: '100%', borderRadius: 3, backgroundColor: accent }, fill]} />
    </View>
  );
};

export default ProgressBar;
