import { createContext, useCallback, useRef } from 'react';
import type { RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type Scroller = (view: View | null | undefined) => void;
/** React Native and its web twin both have this method, which their types leave out. */
type WithContent = ScrollView & { getInnerViewRef: () => View | null };

const MARGIN = 8;

/** Inside a scrolling Screen, it brings a view to the top. */
export const ScrollToView = createContext<Scroller>(() => undefined);

export const useScrollToView = (): [RefObject<ScrollView | null>, Scroller] => {
  const scrollView = useRef<ScrollView>(null);
  const still = useReducedMotion();
  const scrollTo = useCallback<Scroller>(
    (view) => {
      const content = (scrollView.current as WithContent | null)?.getInnerViewRef();
      if (!content) return;
      view?.measureLayout(content, (_x, y) =>
        scrollView.current?.scrollTo({ y: y - MARGIN, animated: !still }),
      );
    },
    [still],
  );
  return [scrollView, scrollTo];
};
