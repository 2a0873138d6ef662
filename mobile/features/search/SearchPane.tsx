import { MAX_QUERY_LENGTH } from '@student-career/contract/search';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import BellButton from '@/common/BellButton';
import Chip from '@/common/Chip';
import ChipStrip from '@/common/ChipStrip';
import IconButton from '@/common/IconButton';
import SearchField from '@/common/SearchField';
import UnderlineTabs from '@/common/UnderlineTabs';
import { openListing } from '@/features/listings/openListing';
import FilterChips from '@/features/search/FilterChips';
import { choicesOf } from '@/features/search/filters';
import type { SearchTab } from '@/features/search/filters';
import FilterSheet from '@/features/search/FilterSheet';
import ListingList from '@/features/search/ListingList';
import { rememberQuery } from '@/features/search/recentSearches';
import { activeFilters } from '@/features/search/search';
import { TABS } from '@/features/search/tabs';
import UniversityList from '@/features/search/UniversityList';
import { useResults } from '@/features/search/useResults';
import type { SearchControl } from '@/features/search/useSearch';
import { useSuggestionChips } from '@/features/search/useSuggestionChips';
import { useSteady } from '@/features/search/useSteady';
import { openOrganisation } from '@/utils/navigation';
import { useIsWide } from '@/utils/useIsWide';
import { dotted } from '@/utils/words';

const TAB_OPTIONS = Object.entries(TABS).map(([tab, { label }]) => ({ value: tab as SearchTab, label }));

interface SearchPaneProps {
  control: SearchControl;
}

/** The field, the tabs, the chips and the results. */
const SearchPane = ({ control }: SearchPaneProps): ReactElement => {
  const { search, text, change } = control;
  const isWide = useIsWide();
  const [typing, setTyping] = useState(false);
  const [filtering, setFiltering] = useState(false);

  const forUniversities = search.tab === 'university';
  const { listings, universities } = useResults(control);
  const results = forUniversities ? universities : listings;

  const stopTyping = (): void => {
    setTyping(false);
    Keyboard.dismiss();
  };
  const settleQuery = (): void => {
    stopTyping();
    rememberQuery(text.trim());
  };
  const open = useSteady(({ id }: { id: string }) => {
    settleQuery();
    if (isWide) change({ open: id });
    else if (forUniversities) openOrganisation(id);
    else openListing(id);
  });

  const suggestions = useSuggestionChips(control, typing, stopTyping);
  const filterCount = choicesOf(activeFilters(search)).length;
  const list = { control, selectedId: isWide ? search.open : undefined, onOpen: open };

  return (
    <>
      <View className="min-h-14 flex-row items-center pl-5 pr-2.5">
        <SearchField
          label={`Search ${TABS[search.tab].label.toLowerCase()}`}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          onFocus={() => setTyping(true)}
          // In a browser the field loses focus on the way to a suggestion.
          onBlur={() => Platform.OS !== 'web' && setTyping(false)}
          onChangeText={(typed) => {
            setTyping(typed !== '' || typing);
            control.type(typed);
          }}
          onSubmitEditing={() => {
            settleQuery();
            change({});
          }}
          className="mr-1.5 flex-1"
        />
        <BellButton />
        <IconButton icon="bookmark-outline" label="Saved" size={22} onPress={() => router.push('/saved')} />
      </View>
      <UnderlineTabs
        options={TAB_OPTIONS}
        value={search.tab}
        onChange={(tab) => {
          stopTyping();
          change({ tab, open: undefined });
        }}
      />
      <ChipStrip key={search.tab + String(suggestions.length > 0)}>
        <Chip
          icon="options-outline"
          label={dotted('Filters', filterCount > 0 && String(filterCount))}
          onPress={() => {
            stopTyping();
            setFiltering(true);
          }}
        />
        {suggestions.length > 0 ? (
          suggestions
        ) : (
          <FilterChips control={control} counts={results.data?.counts ?? undefined} />
        )}
      </ChipStrip>
      <View className="flex-1" onPointerDown={() => setTyping(false)}>
        {forUniversities ? (
          <UniversityList {...list} results={universities} />
        ) : (
          <ListingList {...list} results={listings} />
        )}
      </View>
      <FilterSheet open={filtering} onClose={() => setFiltering(false)} control={control} results={results} />
    </>
  );
};

export default SearchPane;
