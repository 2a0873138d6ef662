import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect } from 'react';

import { useSteady } from '@/utils/input/useSteady';

/** Calls `listener` when a mounted screen that was out of view comes into view. Outside a screen it does nothing. */
export const useOnReturn = (listener: () => void): void => {
  const navigation = use(NavigationContext);
  const onReturn = useSteady<void>(listener);

  useEffect(() => {
    if (!navigation) return;
    let away = !navigation.isFocused();
    const stops = [
      navigation.addListener('blur', () => (away = true)),
      navigation.addListener('focus', () => {
        if (away) onReturn();
        away = false;
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, onReturn]);
};
