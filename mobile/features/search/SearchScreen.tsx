import type { ReactElement } from 'react';

import Screen from '@/common/frame/Screen';
import SplitView from '@/common/frame/SplitView';
import EmptyState from '@/common/states/EmptyState';
import ListingDetail from '@/features/listings/ListingDetail';
import SearchPane from '@/features/search/SearchPane';
import { useSearch } from '@/features/search/useSearch';
import OrganisationPage from '@/features/universities/OrganisationPage';
import { useIsWide } from '@/utils/device/useIsWide';

/** All five tabs fit, since a mouse cannot drag them into view. */
const LIST_WIDTH = 490;

const SearchScreen = (): ReactElement => {
  const control = useSearch();
  const { tab, open } = control.search;
  const Detail = tab === 'university' ? OrganisationPage : ListingDetail;
  const detail = open ? (
    <Detail key={open} id={open} />
  ) : (
    <EmptyState icon="reader-outline" title="Choose a result" message="It opens here, beside the list." />
  );

  return (
    <Screen wide={useIsWide()}>
      <SplitView listWidth={LIST_WIDTH} list={<SearchPane control={control} />} detail={detail} />
    </Screen>
  );
};

export default SearchScreen;
