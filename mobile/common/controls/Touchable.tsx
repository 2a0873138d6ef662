import { useGuardedPress } from '@/utils/input/useGuardedPress';
import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Animated, Platform, Pressable } from 'react-native';
import type { PressableProps, View, ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const SPRING = { speed: 40, bounciness: 4, useNativeDriver: Platform.OS !== 'web' };

const PRESSED = {
  dim: { scale: 0.95, className: 'active:opacity-75' },
  // A full-width row moves further at the same scale.
  tint: { scale: 0.98, className: 'active:bg-press web:hover:bg-press' },
};

/** Only what both a phone and a browser support. */
export interface TouchableProps extends Pick<
  PressableProps,
  | 'className'
  | 'disabled'
  | 'role'
  | 'aria-busy'
  | 'aria-checked'
  | 'aria-expanded'
  | 'aria-label'
  | 'aria-selected'
> {
  onPress: () => void;
  onLongPress?: () => void;
  /** `tint` for rows and cards, `dim` for controls with a ground of their own. */
  feedback?: keyof typeof PRESSED;
  style?: Pick<ViewStyle, 'aspectRatio' | 'boxShadow'>;
  children?: ReactNode;
}

// Animated wraps this and not Pressable itself, so that nativewind sees plain styles.
const StyledPressable = (props: PressableProps & { ref?: Ref<View> }): ReactElement => (
  <Pressable {...props} />
);
const SpringPressable = Animated.createAnimatedComponent(StyledPressable);

/** Whatever can be tapped. It is a button unless `role` says otherwise, and it ignores stray taps. */
const Touchable = ({
  feedback = 'dim',
  className = '',
  style,
  onPress,
  ...rest
}: TouchableProps): ReactElement => {
  const [scale] = useState(() => new Animated.Value(1));
  const still = useReducedMotion();
  const press = useGuardedPress(onPress, rest['aria-label']);
  const springTo = (toValue: number): void => {
    if (!still) Animated.spring(scale, { ...SPRING, toValue }).start();
  };

  return (
    <SpringPressable
      role="button"
      onPress={press}
      onPressIn={() => springTo(PRESSED[feedback].scale)}
      onPressOut={() => springTo(1)}
      className={`${PRESSED[feedback].className} ${className}`}
      style={[style, { transform: [{ scale }] }]}
      {...rest}
    />
  );
};

export default Touchable;
