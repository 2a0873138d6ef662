import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

const APP_NAME = 'Student Career';

/** Names the browser's tab and its history after the screen in front. */
export const usePageTitle = (title: string | undefined): void =>
  useFocusEffect(
    useCallback(() => {
      if (!title || Platform.OS !== 'web') return undefined;
      const own = `${title} · ${APP_NAME}`;
      document.title = own;
      return () => {
        if (document.title === own) document.title = APP_NAME;
      };
    }, [title]),
  );
