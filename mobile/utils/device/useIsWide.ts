import { useWindowDimensions } from 'react-native';

import { WIDE_FROM } from '@/constants/layout';

/** True where a list and its detail fit side by side. */
export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;
