import { LegendList } from '@legendapp/list/react-native';
import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useMemo, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';

import type { List } from '@/api/useList';
import Button from '@/common/controls/Button';
import { SCROLLS_BY_KEY } from '@/common/frame/scrollsByKey';
import ErrorState from '@/common/states/ErrorState';
import Skeleton from '@/common/states/Skeleton';
import StaleNote from '@/common/states/StaleNote';
import { useRefreshControl } from '@/common/states/useRefreshControl';
import { useDebounced } from '@/utils/input/useDebounced';

const SETTLES_AFTER_MS = 600;

// In a browser the list is a plain element, which does not know the props for a phone's keyboard.
const KEYBOARD_PROPS =
  Platform.OS === 'web'
    ? SCROLLS_BY_KEY
    : ({ keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const);

interface PagedListProps<Item> {
  list: List<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  /** An EmptyState. */
  empty: ReactNode;
  /** Scrolls with the rows. It remounts when the list empties, so a search field belongs above the list. */
  header?: ReactNode;
  estimatedItemSize?: number;
  /** Returns to the top when it changes. A new `key` does too, but blinks. */
  resetKey?: string;
}

/** An infinite list with pull to refresh and every state. */
const PagedList = <Item extends { id: string }>(props: PagedListProps<Item>): ReactElement => {
  const { list, renderItem, empty, header, estimatedItemSize = 76, resetKey } = props;
  const refreshControl = useRefreshControl(list.refresh);
  const rows = useRef<LegendListRef>(null);
  useEffect(() => {
    if (resetKey) void rows.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  // While every key press replaces the rows, only those in view are drawn.
  const settled = useDebounced(resetKey, SETTLES_AFTER_MS) === resetKey;
  // A row that is edited between two pages can be on both.
  const items = useMemo(() => [...new Map(list.items.map((item) => [item.id, item])).values()], [list.items]);
  const top = (
    <View>
      {header}
      <StaleNote read={list} className="px-5" />
    </View>
  );

  if (list.items.length === 0) {
    const pending = list.error ? <ErrorState error={list.error} onRetry={list.refresh} /> : <Skeleton />;
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        {top}
        {list.data === undefined ? pending : empty}
      </ScrollView>
    );
  }

  const more = list.error ? (
    <Button variant="plain" label="Load more" onPress={() => void list.refresh()} />
  ) : (
    <Skeleton still count={1} />
  );

  return (
    // global.css finds the list by this id.
    <View testID="paged-list" className="flex-1">
      <LegendList
        ref={rows}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => renderItem(item, index)}
        extraData={renderItem}
        recycleItems={false}
        drawDistance={settled ? undefined : 0}
        estimatedItemSize={estimatedItemSize}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        ListHeaderComponent={top}
        ListFooterComponent={<View className="pb-4">{list.hasMore && more}</View>}
        style={{ flex: 1, minHeight: 0 }}
        {...KEYBOARD_PROPS}
      />
    </View>
  );
};

export default PagedList;
