import { isWork } from '@student-career/contract/catalogue/listings';
import type { ListingKind } from '@student-career/contract/catalogue/listings';
import type { SearchResult } from '@student-career/contract/discovery/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Notice from '@/common/content/Notice';
import { toCriteria } from '@/features/search/search';
import { TABS } from '@/features/search/tabs';
import type { SearchControl } from '@/features/search/useSearch';
import { plural } from '@/utils/wording/words';

const FEW_RESULTS = 10;

interface OtherTabNoticeProps {
  control: SearchControl;
  result: SearchResult;
}

/** Says so when this tab has few matches for the words and another has more. */
const OtherTabNotice = ({
  control: { search, change },
  result,
}: OtherTabNoticeProps): ReactElement | null => {
  const here = result.total - result.nearTotal;
  const shown = [toCriteria(search).kind ?? []].flat();
  const counts = result.counts?.kind?.map(({ value, count }) => ({ tab: value as ListingKind, count })) ?? [];
  const isSibling = (tab: ListingKind): boolean => isWork(tab) && shown.every(isWork);
  const others = counts.filter(({ tab, count }) => !shown.includes(tab) && count > here);
  // Somebody who has found a job or two is not looking for a degree.
  const best = others.find(({ tab }) => isSibling(tab)) ?? (here === 0 ? others[0] : undefined);
  if (!best || search.q === '' || here >= FEW_RESULTS || result.countsNear) return null;

  const { label } = TABS[best.tab];
  return (
    <View className="px-5 py-1.5">
      <Notice
        tone="info"
        action={{
          label: `Show ${label.toLowerCase()}`,
          onPress: () => change({ tab: best.tab, open: undefined }),
        }}
      >
        {/* Other tabs have other filters, so only a sibling's number is sure. */}
        {isSibling(best.tab)
          ? `${plural(best.count, 'match', 'matches')} in ${label}`
          : `${label} has matches`}
      </Notice>
    </View>
  );
};

export default OtherTabNotice;
