import { createContext, use, useSyncExternalStore } from 'react';
import { PixelRatio, Platform } from 'react-native';

import { REM } from '@/constants/typography';
import { onForeground } from '@/utils/device/foreground';

const measure = (): boolean =>
  (Platform.OS === 'web'
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / REM
    : PixelRatio.getFontScale()) > 1.3;

export const LargeText = createContext(false);

/** The value for `LargeText`. The setting is changed outside the app, so it is read again on returning. */
export const useLargeTextSetting = (): boolean => useSyncExternalStore(onForeground, measure);

/** The reader's text size is one at which columns should stack and lines wrap further. */
export const useLargeText = (): boolean => use(LargeText);
