import type { SearchResult } from '@student-career/contract/discovery/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Button from '@/common/controls/Button';
import EmptyState from '@/common/states/EmptyState';
import { choicesOf } from '@/features/search/filters';
import type { Filter, SearchTab } from '@/features/search/filters';
import { activeFilters, isBlank } from '@/features/search/search';
import { TABS } from '@/features/search/tabs';
import type { SearchControl } from '@/features/search/useSearch';
import { plural } from '@/utils/wording/words';

interface NoMatchesProps {
  control: SearchControl;
  /** The one filter whose removal brings back the most. */
  drop?: { name: Filter | 'kind'; count: number } | null;
  /** What the other tabs hold for the same search. */
  elsewhere?: NonNullable<SearchResult['counts']>['kind'];
}

const NoMatches = ({ control, drop, elsewhere = [] }: NoMatchesProps): ReactElement => {
  const { search, change, labelOf } = control;
  if (isBlank(search)) {
    const title = `No ${TABS[search.tab].label.toLowerCase()} yet`;
    return <EmptyState icon="search" title={title} message="Try another tab, or look again later." />;
  }

  const choices = choicesOf(activeFilters(search));
  const dropped = choices.filter(([filter]) => filter === drop?.name).map(labelOf);
  const otherTabs = elsewhere.filter(({ value, count }) => value !== search.tab && count > 0);

  return (
    <View>
      <EmptyState
        icon="search"
        title="No matches — clear filters"
        message={dropped.length > 0 ? undefined : 'Check the spelling, or try fewer words.'}
      />
      <View className="-mt-8 gap-2.5 px-10 pb-8">
        {drop && dropped.length > 0 && (
          <Button
            small
            label={`Drop “${dropped.join(', ')}” for ${plural(drop.count, 'result')}`}
            onPress={() => change({ chosen: { ...search.chosen, [drop.name]: [] } })}
          />
        )}
        {otherTabs.map(({ value }) => (
          <Button
            key={value}
            small
            variant="tinted"
            label={`Look in ${TABS[value as SearchTab].label}`}
            onPress={() => change({ tab: value as SearchTab, open: undefined })}
          />
        ))}
        <Button
          small
          variant="secondary"
          label={choices.length > 0 ? 'Clear filters' : 'Clear the words'}
          onPress={() => change(choices.length > 0 ? { chosen: {}, currency: undefined } : { q: '' })}
        />
      </View>
    </View>
  );
};

export default NoMatches;
