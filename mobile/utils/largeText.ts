import { PixelRatio, Platform } from 'react-native';

import { REM } from '@/constants/typography';

const fontScale =
  Platform.OS === 'web'
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / REM
    : PixelRatio.getFontScale();

/** The reader's text size, as the app started, is one at which columns should stack and lines wrap further. */
export const LARGE_TEXT = fontScale > 1.3;
