import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * Hands the focus back to whatever had it before this component appeared. A browser's dialog does that itself,
 * but looks too late where a field inside it has `autoFocus`.
 */
export const useFocusReturn = (): void => {
  const [opener] = useState(() => (Platform.OS === 'web' ? (document.activeElement as HTMLElement) : null));
  useEffect(
    () => () => {
      if (opener && document.activeElement === document.body) opener.focus({ preventScroll: true });
    },
    [opener],
  );
};
