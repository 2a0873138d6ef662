import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useConnectionWatch } from '@/api/connection';
import { useDeletionWatch } from '@/api/privacy';
import ToastHost from '@/common/overlays/ToastHost';
import DialogProvider from '@/features/shell/DialogProvider';
import Themed from '@/features/shell/Themed';
import { useStartUp } from '@/features/shell/useStartUp';

const AppRoot = (): ReactElement | null => {
  const ready = useStartUp();
  useConnectionWatch();
  useDeletionWatch();
  if (!ready) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <Themed>
          <DialogProvider>
            <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
          </DialogProvider>
          <ToastHost />
        </Themed>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
};

export default AppRoot;
