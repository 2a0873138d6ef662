import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import type { SearchHit, SearchResult } from '@student-career/contract/discovery/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ListingResults } from '@/api/search';
import ListHeading from '@/common/content/ListHeading';
import Notice from '@/common/content/Notice';
import PagedList from '@/common/states/PagedList';
import ListingRow from '@/features/listings/ListingRow';
import ImpliedOffer from '@/features/search/ImpliedOffer';
import NoMatches from '@/features/search/NoMatches';
import Recommendations from '@/features/search/Recommendations';
import ResultLine from '@/features/search/ResultLine';
import SaveSearchButton from '@/features/search/SaveSearchButton';
import { isBlank, searchKey } from '@/features/search/search';
import { useHiding } from '@/features/search/useHiding';
import type { HiddenNote } from '@/features/search/useHiding';
import type { SearchControl } from '@/features/search/useSearch';
import { plural } from '@/utils/wording/words';

const ROW_HEIGHT = 118;

const countText = ({ total, nearTotal }: SearchResult): string =>
  total > 0 && total === nearTotal
    ? plural(total, 'near match', 'near matches')
    : plural(total - nearTotal, 'result');

interface ListingListProps {
  control: SearchControl;
  results: ListingResults;
  selectedId?: string;
  onOpen: (listing: ListingSummary) => void;
}

const ListingList = ({ control, results, selectedId, onOpen }: ListingListProps): ReactElement => {
  const { search } = control;
  const { data, items } = results;
  const listKey = searchKey(search) + search.sort;
  const { rows, showRowMenu } = useHiding(items, listKey);
  const firstNearId = items.find((hit) => hit.near)?.id;

  const recommends = search.tab === 'scholarship' && search.sort === 'best' && isBlank(search);
  const header = recommends ? (
    <Recommendations selectedId={selectedId} onOpen={onOpen} />
  ) : (
    data?.implied && <ImpliedOffer control={control} implied={data.implied} />
  );

  const drawRow = (row: SearchHit | HiddenNote): ReactElement =>
    'undo' in row ? (
      <View role="alert" className="px-5 py-3">
        <Notice action={{ label: 'Undo', onPress: row.undo }}>{row.message}</Notice>
      </View>
    ) : (
      <>
        {row.id === firstNearId && (
          <ListHeading title="Near matches" detail="These lack some of your words." />
        )}
        <ListingRow listing={row} selected={row.id === selectedId} onOpen={onOpen} onMenu={showRowMenu} />
      </>
    );

  return (
    <>
      <ResultLine
        control={control}
        outdated={results.outdated}
        count={data && countText(data)}
        query={data?.correctedQuery ?? search.q}
        action={<SaveSearchButton control={control} />}
      />
      <PagedList
        list={{ ...results, items: rows }}
        resetKey={listKey}
        renderItem={drawRow}
        estimatedItemSize={ROW_HEIGHT}
        header={header}
        empty={<NoMatches control={control} drop={data?.dropFilter} elsewhere={data?.counts?.kind} />}
      />
    </>
  );
};

export default ListingList;
