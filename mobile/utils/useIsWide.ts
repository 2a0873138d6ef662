import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

/** True where a list and its detail fit side by side. */
export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;
