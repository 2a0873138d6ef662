import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { confirm } from '@/utils/overlays/confirm';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/** Asks before unsaved work is left. `isSaved` is read at that moment, for a screen that leaves as it saves. */
export const useLeaveGuard = (dirty: boolean, isSaved: () => boolean = () => false): void => {
  const navigation = useNavigation();

  usePreventRemove(dirty, ({ data: { action } }) => {
    if (isSaved()) navigation.dispatch(action);
    else void confirmDiscard().then((discard) => discard && navigation.dispatch(action));
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);
};
