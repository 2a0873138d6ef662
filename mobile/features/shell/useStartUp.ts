import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_FILES } from '@/constants/fonts';
import { useReturnTo } from '@/features/shell/returnTo';
import { restoreSession } from '@/stores/session';
import { useThemeChoice } from '@/stores/theme';
import { installPolyfills } from '@/utils/device/polyfills';
import { bindControlKeys } from '@/utils/input/controlKeys';
import { keepAppForOffline } from '@/utils/network/offlineShell';

installPolyfills();
void preventAutoHideAsync();
bindControlKeys();

/** Holds the splash screen until the first frame can be right. A step that fails does not stop the app. */
export const useStartUp = (): boolean => {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([
      loadAsync(FONT_FILES),
      Ionicons.loadFont(),
      restoreSession(),
      useThemeChoice.persist.rehydrate(),
      useReturnTo.persist.rehydrate(),
    ]).then(() => setReady(true));
  }, []);

  useEffect(() => {
    if (!ready) return;
    hide();
    keepAppForOffline();
  }, [ready]);

  return ready;
};
