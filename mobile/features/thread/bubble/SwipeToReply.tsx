import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Animated, PanResponder, Platform, View } from 'react-native';

import Icon from '@/common/content/Icon';
import { tapFeedback } from '@/utils/device/haptics';
import { useSteady } from '@/utils/input/useSteady';

const START_PX = 14;
const REPLY_PX = 56;
const IN_BROWSER = Platform.OS === 'web';

interface SwipeToReplyProps {
  enabled: boolean;
  onReply: () => void;
  children: ReactNode;
}

/** Either direction counts, since apps differ and iOS may take a swipe to the right for going back. */
const SwipeToReply = ({ enabled, onReply, children }: SwipeToReplyProps): ReactElement => {
  const [shift] = useState(() => new Animated.Value(0));
  const [uncovered, setUncovered] = useState<'left-0' | 'right-0'>();
  const reply = useSteady<void>(onReply);

  const [{ panHandlers }] = useState(() => {
    const slideBack = (): void => {
      setUncovered(undefined);
      Animated.timing(shift, { toValue: 0, duration: 120, useNativeDriver: !IN_BROWSER }).start();
    };
    return PanResponder.create({
      // Dragging a mouse selects text.
      onMoveShouldSetPanResponderCapture: ({ type }, { dx, dy }) =>
        type !== 'mousemove' && Math.abs(dx) > Math.max(START_PX, 2 * Math.abs(dy)),
      onPanResponderMove: (_, { dx }) => {
        shift.setValue(Math.max(-REPLY_PX, Math.min(REPLY_PX, dx)));
        setUncovered(Math.abs(dx) < REPLY_PX ? undefined : dx > 0 ? 'left-0' : 'right-0');
      },
      onPanResponderRelease: (_, { dx }) => {
        slideBack();
        if (Math.abs(dx) < REPLY_PX) return;
        tapFeedback();
        reply();
      },
      onPanResponderTerminate: slideBack,
    });
  });

  return (
    <View className="w-full justify-center web:[touch-action:pan-y_pinch-zoom]" {...(enabled && panHandlers)}>
      {uncovered && (
        <View className={`absolute px-3 ${uncovered}`}>
          <Icon name="arrow-undo" size={20} color="accent" />
        </View>
      )}
      <Animated.View style={{ transform: [{ translateX: shift }] }}>{children}</Animated.View>
    </View>
  );
};

export default SwipeToReply;
