import { getHome } from '@student-career/contract/discovery/home';
import type { Home } from '@student-career/contract/discovery/home';
import { useIsFocused } from 'expo-router';

import type { ReadState } from '@/api/readState';
import { useRead } from '@/api/useRead';

/** Almost any write changes Home, so it is fetched each time that it comes into view, and only then. */
export const useHome = (): ReadState<Home> =>
  useRead(getHome, useIsFocused() ? {} : null, { offline: 'own', keepPrevious: true });
