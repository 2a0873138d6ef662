import { useEffect, useId } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ToastContainer } from 'react-native-root-toast';

import AppText from '@/common/text/AppText';
import { usePalette } from '@/stores/theme';
import { hideToast, useToast } from '@/utils/overlays/toast';

/** Clear of the tab bar and of a footer's button. */
const ABOVE_BOTTOM = 88;

const ToastHost = (): ReactElement | null => {
  const id = useId();
  const toast = useToast((state) => (state.hosts.at(-1) === id ? state.toast : null));
  const { ink } = usePalette();
  // The library notices only a keyboard that opens after the toast, and only on iOS.
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

  useEffect(() => {
    useToast.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useToast.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const onPress = (): void => {
    hideToast();
    action?.onPress();
  };

  return (
    <ToastContainer
      key={toast.id}
      visible
      duration={0}
      position={-(keyboard + ABOVE_BOTTOM)}
      keyboardAvoiding={false}
      opacity={1}
      shadow={false}
      hideOnPress={false}
      backgroundColor={ink}
      containerStyle={{ borderRadius: 14, paddingHorizontal: 16, paddingVertical: 12 }}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-4 web:pointer-events-auto">
        <AppText variant="small" color="surface" className="shrink">
          {message}
        </AppText>
        {action && (
          <AppText role="button" variant="small" weight="bold" color="surface" className="underline">
            {action.label}
          </AppText>
        )}
      </View>
    </ToastContainer>
  );
};

export default ToastHost;
