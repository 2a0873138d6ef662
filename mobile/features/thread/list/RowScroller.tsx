import { Children, useImperativeHandle } from 'react';
import type { ReactElement, Ref, RefObject } from 'react';
import { Platform, ScrollView } from 'react-native';
import type { ScrollViewProps } from 'react-native';

/** Tab and screen readers follow the page's order, so a browser gets the oldest row first, laid out last. */
const inReadingOrder = ({ children, contentContainerStyle }: ScrollViewProps): ScrollViewProps => ({
  children: Children.toArray(children).reverse(),
  contentContainerStyle: [
    contentContainerStyle,
    { flexDirection: 'column-reverse', justifyContent: 'flex-end' },
  ],
});

interface RowScrollerProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** The chat library keeps its list's ref to itself, so this view answers to two. */
  shared: RefObject<ScrollView | null>;
}

/** The scroll view under the inverted list. */
const RowScroller = ({ ref, shared, ...props }: RowScrollerProps): ReactElement => {
  useImperativeHandle(ref, () => shared.current as ScrollView, [shared]);
  return <ScrollView ref={shared} {...props} {...(Platform.OS === 'web' && inReadingOrder(props))} />;
};

export default RowScroller;
