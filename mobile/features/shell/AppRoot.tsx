import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useConnectionWatch } from '@/api/connection';
import ConfirmDialog from '@/common/ConfirmDialog';
import ToastHost from '@/common/ToastHost';
import Themed from '@/features/shell/Themed';
import { useStartUp } from '@/features/shell/useStartUp';

const AppRoot = (): ReactElement | null => {
  const ready = useStartUp();
  useConnectionWatch();
  if (!ready) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <Themed>
          <ActionSheetProvider>
            <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
          </ActionSheetProvider>
          <ToastHost />
          <ConfirmDialog />
        </Themed>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
};

export default AppRoot;
