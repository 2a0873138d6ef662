import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import type { SearchHit } from '@student-career/contract/discovery/search';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ListingQuery, ListingResults } from '@/api/search';
import ListHeading from '@/common/content/ListHeading';
import Notice from '@/common/content/Notice';
import { toggled } from '@/common/controls/options';
import PagedList from '@/common/states/PagedList';
import AppText from '@/common/text/AppText';
import ListingRow from '@/features/listings/ListingRow';
import Lookalikes from '@/features/search/Lookalikes';
import LookalikesToggle from '@/features/search/LookalikesToggle';
import NoMatches from '@/features/search/NoMatches';
import OtherTabNotice from '@/features/search/OtherTabNotice';
import Recommendations from '@/features/search/Recommendations';
import RelatedRoles from '@/features/search/RelatedRoles';
import { resultCount } from '@/features/search/resultCount';
import ResultLine from '@/features/search/ResultLine';
import SaveSearchButton from '@/features/search/SaveSearchButton';
import { isBlank, searchKey } from '@/features/search/search';
import { typedLabel } from '@/features/search/typedLabel';
import { useHiding } from '@/features/search/useHiding';
import type { HiddenNote } from '@/features/search/useHiding';
import type { SearchControl } from '@/features/search/useSearch';
import { dotted } from '@/utils/wording/words';

const ROW_HEIGHT = 118;
/** Related roles follow this many rows, so that the first screen holds results. */
const ROWS_BEFORE_RELATED = 5;

interface ListingListProps {
  control: SearchControl;
  query: ListingQuery;
  results: ListingResults;
  selectedId?: string;
  onOpen: (listing: ListingSummary) => void;
}

/** Full matches that follow near ones need a heading of their own, or they would read as near matches. */
const headingBefore = ({ near, probablyClosed }: SearchHit, previous?: SearchHit): ReactElement | null => {
  if (near === (previous?.near ?? false)) return null;
  if (near) return <ListHeading title="Near matches" detail="These lack some of what you typed." />;
  if (probablyClosed) return <ListHeading title="Probably closed" />;
  return (
    <ListHeading
      title="Harder to get"
      detail="These match, but may need a visa or more than your profile shows."
    />
  );
};

const ListingList = ({ control, query, results, selectedId, onOpen }: ListingListProps): ReactElement => {
  const { search } = control;
  const { data, items } = results;
  const listKey = searchKey(search) + search.sort;
  const { rows, showRowMenu } = useHiding(items, listKey);
  const headings = new Map(items.map((hit, at) => [hit.id, headingBefore(hit, items[at - 1])]));
  const beforeRelatedId = items.slice(0, ROWS_BEFORE_RELATED).at(-1)?.id;
  const [unfolded, setUnfolded] = useState<string[]>([]);

  const recommends = search.tab === 'scholarship' && search.sort === 'best' && isBlank(search);
  const header = recommends ? (
    <Recommendations selectedId={selectedId} onOpen={onOpen} />
  ) : (
    data && items.length > 0 && !results.outdated && <OtherTabNotice control={control} result={data} />
  );

  const isUnfolded = ({ id, lookalikes }: SearchHit): boolean =>
    lookalikes > 0 && unfolded.includes(listKey + id);
  const missingFrom = ({ lacks }: SearchHit): string =>
    dotted(...(data?.understood ?? []).filter((_phrase, at) => lacks.includes(at)).map(typedLabel));
  const drawHit = (hit: SearchHit): ReactElement => (
    <ListingRow
      listing={hit}
      selected={hit.id === selectedId}
      onOpen={onOpen}
      onMenu={showRowMenu}
      footer={
        hit.lookalikes > 0 && (
          <LookalikesToggle
            hit={hit}
            expanded={isUnfolded(hit)}
            onPress={() => setUnfolded(toggled(unfolded, listKey + hit.id))}
          />
        )
      }
    >
      {missingFrom(hit) !== '' && (
        <AppText variant="detail" color="warn" className="mt-1">
          Missing: {missingFrom(hit)}
        </AppText>
      )}
    </ListingRow>
  );
  const drawRow = (row: SearchHit | HiddenNote): ReactElement =>
    'undo' in row ? (
      <View role="alert" className="px-5 py-3">
        <Notice action={{ label: 'Undo', onPress: row.undo }}>{row.message}</Notice>
      </View>
    ) : (
      <>
        {headings.get(row.id)}
        {drawHit(row)}
        {isUnfolded(row) && <Lookalikes leaderId={row.id} query={query} drawRow={drawHit} />}
        {row.id === beforeRelatedId && <RelatedRoles control={control} result={data} />}
      </>
    );

  return (
    <>
      <ResultLine
        control={control}
        outdated={results.outdated}
        count={data && resultCount(data.total, data.nearTotal)}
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
