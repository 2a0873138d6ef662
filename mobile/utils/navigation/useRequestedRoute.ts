import { useGlobalSearchParams, useNavigation, useUnstableGlobalHref } from 'expo-router';
import { findFocusedRoute } from 'expo-router/react-navigation';
import { Platform } from 'react-native';

/** Where a layout's visitor is headed, also before the screens below it have been drawn. */
export const useRequestedRoute = (): string => {
  const href = useUnstableGlobalHref() || '/';
  // On a phone that is not yet the link. One that launched the app is in the state, and a later one in the params.
  const state = useNavigation().getState();
  const { path = state && findFocusedRoute(state)?.path } = useGlobalSearchParams();
  return Platform.OS !== 'web' && typeof path === 'string' ? path.replace(/^\/*/, '/') : href;
};
