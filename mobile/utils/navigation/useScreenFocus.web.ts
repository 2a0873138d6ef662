import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import type { Ref } from 'react';

/**
 * A change of screen hides the control that had the focus. The screen that comes to the front takes it:
 * at the control by which it was left, or else at its top.
 */
export const useScreenFocus = (): Ref<HTMLElement> => {
  const frame = useRef<HTMLElement>(null);
  const last = useRef<HTMLElement>(null);

  useFocusEffect(
    useCallback(() => {
      const screen = frame.current;
      const remember = (event: Event): void => void (last.current = event.target as HTMLElement);
      screen?.addEventListener('focusin', remember);

      const focused = document.activeElement;
      if (focused === document.body || focused?.closest('[aria-hidden=true]')) {
        (last.current?.isConnected ? last.current : screen)?.focus({ preventScroll: true });
      }
      return () => screen?.removeEventListener('focusin', remember);
    }, []),
  );
  return frame;
};
