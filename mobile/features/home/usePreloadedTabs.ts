import { useNavigation } from 'expo-router/react-navigation';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const TABS = ['search', 'messages', 'community', 'more'];
/** One at a time, so that a tap on Home never waits for them all. */
const PAUSE_MS = 400;

/** A browser has to compile a tab's code before it can draw it, so that is done while Home is being read. */
export const usePreloadedTabs = (homeIsDrawn: boolean): void => {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();

  useEffect(() => {
    if (!homeIsDrawn || Platform.OS !== 'web') return;
    const preload = (name: string): void => {
      const { routes } = navigation.getState();
      // Without its parameters, a tab that is already there would lose them.
      navigation.preload(name, routes.find((route) => route.name === name)?.params);
    };
    const timers = TABS.map((name, index) => setTimeout(() => preload(name), (index + 1) * PAUSE_MS));
    return () => timers.forEach(clearTimeout);
  }, [homeIsDrawn, navigation]);
};
