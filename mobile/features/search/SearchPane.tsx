import { router } from 'expo-router';
import { memo, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import IconButton from '@/common/controls/IconButton';
import BellButton from '@/common/frame/BellButton';
import { openListing } from '@/features/listings/openListing';
import type { SearchTab } from '@/features/search/filters';
import FilterSheet from '@/features/search/FilterSheet';
import ListingList from '@/features/search/ListingList';
import QueryField from '@/features/search/QueryField';
import { rememberQuery } from '@/features/search/recentSearches';
import SearchChips from '@/features/search/SearchChips';
import SearchTabs from '@/features/search/SearchTabs';
import UniversityList from '@/features/search/UniversityList';
import { useResults } from '@/features/search/useResults';
import type { SearchControl } from '@/features/search/useSearch';
import { useIsWide } from '@/utils/device/useIsWide';
import { useSteady } from '@/utils/input/useSteady';
import { openOrganisation } from '@/utils/navigation/routes';

const ACTIONS = (
  <>
    <BellButton />
    <IconButton icon="bookmark-outline" label="Saved" size={22} onPress={() => router.push('/saved')} />
  </>
);

interface SearchPaneProps {
  control: SearchControl;
}

/** The field, the tabs, the chips and the results. */
const SearchPane = ({ control }: SearchPaneProps): ReactElement => {
  const { search, change } = control;
  const isWide = useIsWide();
  const [typing, setTyping] = useState(false);
  const [filtering, setFiltering] = useState(false);

  const forUniversities = search.tab === 'university';
  const { listingQuery, listings, universities } = useResults(control);
  const results = forUniversities ? universities : listings;

  const stopTyping = (): void => {
    setTyping(false);
    Keyboard.dismiss();
  };
  const settleQuery = (q: string): void => {
    stopTyping();
    rememberQuery(q);
  };
  const switchTo = useSteady((tab: SearchTab) => {
    stopTyping();
    change({ tab, open: undefined });
  });
  const open = useSteady(({ id }: { id: string }) => {
    settleQuery(search.q);
    if (isWide) change({ open: id });
    else if (forUniversities) openOrganisation(id);
    else openListing(id);
  });

  const list = { control, selectedId: isWide ? search.open : undefined, onOpen: open };

  return (
    <>
      <View className="min-h-14 flex-row items-center pl-5 pr-2.5">
        <QueryField control={control} onTyping={setTyping} onSubmit={settleQuery} />
        {ACTIONS}
      </View>
      <SearchTabs tab={search.tab} onChange={switchTo} />
      <SearchChips
        control={control}
        counts={results.data?.counts ?? undefined}
        understood={(!forUniversities && listings.data?.understood) || []}
        outdated={results.outdated}
        typing={typing}
        onPicked={stopTyping}
        onFilters={() => {
          stopTyping();
          setFiltering(true);
        }}
      />
      <View className="flex-1" onPointerDown={() => setTyping(false)}>
        {forUniversities ? (
          <UniversityList {...list} results={universities} />
        ) : (
          <ListingList {...list} query={listingQuery} results={listings} />
        )}
      </View>
      <FilterSheet open={filtering} onClose={() => setFiltering(false)} control={control} results={results} />
    </>
  );
};

export default memo(SearchPane);
