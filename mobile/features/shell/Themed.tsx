import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useLayoutEffect, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cssVariables, PALETTES } from '@/constants/colors';
import { useScheme, useThemeChoice } from '@/stores/theme';
import { LargeText, useLargeTextSetting } from '@/utils/device/largeText';
import { applySystemTheme } from '@/utils/device/systemTheme';

const VARIABLES = { light: vars(cssVariables('light')), dark: vars(cssVariables('dark')) };

interface ThemedProps {
  children: ReactNode;
}

const Themed = ({ children }: ThemedProps): ReactElement => {
  const scheme = useScheme();
  const choice = useThemeChoice((state) => state.choice);
  const largeText = useLargeTextSetting();
  useLayoutEffect(() => applySystemTheme(scheme, choice), [scheme, choice]);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: PALETTES[scheme].surface },
    }),
    [scheme],
  );

  return (
    <View className="flex-1" style={VARIABLES[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>
        <LargeText value={largeText}>{children}</LargeText>
      </ThemeProvider>
    </View>
  );
};

export default Themed;
