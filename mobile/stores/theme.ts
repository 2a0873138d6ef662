import AsyncStorage from '@react-native-async-storage/async-storage';
import { useColorScheme } from 'react-native';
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

export const useScheme = (): Scheme => {
  const choice = useThemeChoice((state) => state.choice);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return choice === 'system' ? system : choice;
};

/** Colour values, for the props that take no class. */
export const usePalette = (): Palette => PALETTES[useScheme()];
