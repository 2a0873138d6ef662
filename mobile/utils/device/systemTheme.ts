import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { PALETTES } from '@/constants/colors';
import type { Scheme } from '@/constants/colors';
import type { ThemeChoice } from '@/stores/theme';

/** Makes what the system draws (keyboard, alerts, the window behind the app) follow the theme. */
export const applySystemTheme = (scheme: Scheme, choice: ThemeChoice): void => {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(PALETTES[scheme].surface);
};
