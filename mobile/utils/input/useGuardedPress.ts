import { useId } from 'react';
import { Platform } from 'react-native';
import type { GestureResponderEvent } from 'react-native';

import { acceptTap } from '@/utils/input/strayTaps';

/** A Pressable's `onPress` that ignores stray taps. In a browser `guardClicks` has done that already. */
export const useGuardedPress = (
  onPress: () => void,
  label?: string,
): ((event?: GestureResponderEvent) => void) => {
  const control = useId();
  return (event) => {
    const touch = Platform.OS === 'web' ? undefined : event?.nativeEvent;
    // A press from a keyboard has no position.
    if (touch?.pageX === undefined) return onPress();
    if (acceptTap({ x: touch.pageX, y: touch.pageY, at: touch.timestamp, control, label })) onPress();
  };
};
