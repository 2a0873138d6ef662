import { Platform } from 'react-native';

/** Props for a scroller. Safari's keyboard cannot otherwise reach one that holds no control. */
export const SCROLLS_BY_KEY = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};
