import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { PALETTES } from '@/constants/colors';
import type { Palette, Scheme } from '@/constants/colors';

export type ThemeChoice = Scheme | 'system';

export const useThemeChoice = create<{ choice: ThemeChoice }>()(
  persist((): { choice: ThemeChoice } => ({ choice: 'system' }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const chooseTheme = (choice: ThemeChoice): void => void useThemeChoice.setState({ choice });

// Not `useColorScheme`: in a browser it reads the media query at every render, and Chromium sends no event for a
// change that has been read already. Part of the screen would stay in the old theme.
const useSystemIsDark = create(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => useSystemIsDark.setState(colorScheme === 'dark'));

export const useScheme = (): Scheme => {
  const choice = useThemeChoice((state) => state.choice);
  const system = useSystemIsDark() ? 'dark' : 'light';
  return choice === 'system' ? system : choice;
};

/** Colour values, for the props that take no class. */
export const usePalette = (): Palette => PALETTES[useScheme()];
