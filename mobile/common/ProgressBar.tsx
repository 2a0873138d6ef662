import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  className?: string;
}

const ProgressBar = ({ value, label, className = '' }: ProgressBarProps): ReactElement => {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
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
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
};

export default ProgressBar;
