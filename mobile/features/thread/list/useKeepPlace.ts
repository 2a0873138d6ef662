import type { RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { AT_END_WITHIN } from '@/features/thread/list/geometry';

/**
 * Keeps the rows in view still while others come and go. With `follow`, a view that is at the end stays at the
 * end. Returns props for the scroll view.
 */
export type UseKeepPlace = (scroller: RefObject<ScrollView | null>, follow: boolean) => ScrollViewProps;

export const useKeepPlace: UseKeepPlace = (_scroller, follow) => ({
  maintainVisibleContentPosition: {
    minIndexForVisible: 0,
    autoscrollToTopThreshold: follow ? AT_END_WITHIN : undefined,
  },
});
