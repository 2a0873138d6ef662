import { useEffect, useLayoutEffect, useRef } from 'react';

import { AT_END_WITHIN } from '@/features/thread/list/geometry';

import type { UseKeepPlace } from './useKeepPlace';

// react-native-web ignores maintainVisibleContentPosition, and browsers' own anchoring stops at offset 0.
export const useKeepPlace: UseKeepPlace = (scroller, follow) => {
  // Not useEffectEvent, which React 19.2 never updates inside `memo`.
  const following = useRef(follow);
  useLayoutEffect(() => void (following.current = follow), [follow]);

  useEffect(() => {
    const view = scroller.current?.getScrollableNode() as HTMLElement;
    const content = view.firstElementChild as HTMLElement;
    view.style.overflowAnchor = 'none';
    let anchor: { row: HTMLElement; top: number; follows: boolean } | undefined;

    const remember = (): void => {
      // The last child is the list's header, which never moves.
      const rows = [...content.children].reverse().slice(1) as HTMLElement[];
      const row = rows.find(({ offsetTop, offsetHeight }) => offsetTop + offsetHeight > view.scrollTop);
      anchor = row && { row, top: row.offsetTop, follows: following.current };
    };
    const restore = (): void => {
      if (anchor?.row.isConnected && anchor.row.offsetTop !== anchor.top) {
        const staysAtEnd = anchor.follows && following.current && view.scrollTop <= AT_END_WITHIN;
        view.scrollTop = staysAtEnd ? 0 : view.scrollTop + anchor.row.offsetTop - anchor.top;
      }
      remember();
    };

    // Both observers report before the next paint. Rows can be swapped without changing the size.
    const resizes = new ResizeObserver(restore);
    const swaps = new MutationObserver(restore);
    resizes.observe(content);
    swaps.observe(content, { childList: true });
    view.addEventListener('scroll', restore);
    return () => {
      resizes.disconnect();
      swaps.disconnect();
      view.removeEventListener('scroll', restore);
    };
  }, [scroller]);

  return {};
};
