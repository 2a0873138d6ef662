import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The screen that was asked for before sign-in. It is stored, since the mail's link opens a new tab. */
export const useReturnTo = create<{ route: string }>()(
  persist(() => ({ route: '/' }), {
    name: 'return-to',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const returnTo = (route: string): void => void useReturnTo.setState({ route });
