import { useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, RefreshControl } from 'react-native';
import type { RefreshControlProps } from 'react-native';

import { usePalette } from '@/stores/theme';

/** Spins only for a pull, not for a refetch in the background. Browsers have no such gesture to offer. */
export const useRefreshControl = (
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined => {
  const [pulled, setPulled] = useState(false);
  const { muted } = usePalette();
  if (!refresh || Platform.OS === 'web') return undefined;

  const onRefresh = (): void => {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  };
  return <RefreshControl refreshing={pulled} onRefresh={onRefresh} tintColor={muted} />;
};
