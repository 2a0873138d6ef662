import type { SearchHit } from '@student-career/contract/discovery/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLookalikes } from '@/api/search';
import type { ListingQuery } from '@/api/search';
import Button from '@/common/controls/Button';
import ReadView from '@/common/states/ReadView';

interface LookalikesProps {
  leaderId: string;
  query: ListingQuery;
  drawRow: (hit: SearchHit) => ReactElement;
}

/** The results that were folded into one row, set in beneath it. */
const Lookalikes = ({ leaderId, query, drawRow }: LookalikesProps): ReactElement => {
  const list = useLookalikes(leaderId, query);
  return (
    <View role="group" aria-label="More with this title" className="ml-5 border-l-2 border-line">
      <ReadView read={list}>
        {() => list.items.map((hit) => <View key={hit.id}>{drawRow(hit)}</View>)}
      </ReadView>
      {list.hasMore && <Button small variant="plain" label="Show more of these" onPress={list.loadMore} />}
    </View>
  );
};

export default Lookalikes;
