import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';
import MenuButton from '@/features/search/MenuButton';
import { SORT_LABELS, TABS } from '@/features/search/tabs';
import type { SearchControl } from '@/features/search/useSearch';
import { useLargeText } from '@/utils/device/largeText';
import { useDebounced } from '@/utils/input/useDebounced';

const SLOW_AFTER_MS = 400;

interface ResultLineProps {
  control: SearchControl;
  /** "128 results". Left out while there is no answer. */
  count?: string;
  /** The query as the server understood it. */
  query: string;
  /** The count belongs to the last search. */
  outdated: boolean;
  action?: ReactNode;
}

const ResultLine = ({ control, count, query, outdated, action }: ResultLineProps): ReactElement => {
  const largeText = useLargeText();
  const { search, change } = control;
  const [answered, setAnswered] = useState(query);
  if (!outdated && answered !== query) setAnswered(query);
  const slow = useDebounced(outdated, SLOW_AFTER_MS) && outdated;

  return (
    <View className={`flex-row items-center gap-x-3 px-5 ${largeText ? 'flex-wrap' : '-mt-1.5'}`}>
      <AppText
        aria-live="polite"
        variant="detail"
        color="muted"
        numberOfLines={2}
        className={largeText ? 'w-full' : 'flex-1'}
      >
        {slow ? 'Searching…' : count}
        {!slow && count && answered ? (
          <>
            {' for '}
            <AppText color="ink" weight="semibold">
              {answered}
            </AppText>
          </>
        ) : null}
      </AppText>
      {action}
      <MenuButton
        title="Sort by"
        options={TABS[search.tab].sorts.map((sort) => ({ value: sort, label: SORT_LABELS[sort] }))}
        value={search.sort}
        onChange={(sort) => change({ sort })}
      />
    </View>
  );
};

export default ResultLine;
