import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { addSavedSearch, useSavedSearches } from '@/api/savedSearches';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { choicesOf } from '@/features/search/filters';
import { activeFilters, isBlank, searchKey, toCriteria, withCriteria } from '@/features/search/search';
import { TABS } from '@/features/search/tabs';
import type { SearchControl } from '@/features/search/useSearch';
import { useAction } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';
import { dotted } from '@/utils/wording/words';

const MAX_NAME_LENGTH = 300;

const showSavedSearches = (): void => router.push('/saved-searches');

interface SaveSearchButtonProps {
  control: SearchControl;
}

/** Saves the search. Where there is nothing to save, it leads to the saved ones. */
const SaveSearchButton = ({ control: { search, labelOf } }: SaveSearchButtonProps): ReactElement | null => {
  const { items } = useSavedSearches();
  const save = useAction(async () => {
    const name = dotted(search.q, TABS[search.tab].label, ...choicesOf(activeFilters(search)).map(labelOf));
    await addSavedSearch({ name: name.slice(0, MAX_NAME_LENGTH), criteria: toCriteria(search) });
    showToast('Search saved. New matches will reach your inbox.');
  });

  const blank = isBlank(search);
  if (blank && items.length === 0) return null;
  const key = searchKey(search);
  const saved = items.some(({ criteria }) => searchKey(withCriteria(criteria)) === key);
  const fresh = items.reduce((sum, { newCount }) => sum + newCount, 0);
  const ownLabel = saved ? 'Search saved' : 'Save search';

  return (
    <Touchable
      aria-busy={save.busy}
      onPress={() => (blank || saved ? showSavedSearches() : save.run())}
      className="min-h-11 justify-center"
    >
      <AppText variant="detail" weight="semibold" color={saved ? 'good' : 'info'}>
        {blank ? dotted('Saved searches', fresh > 0 && `${fresh} new`) : ownLabel}
      </AppText>
    </Touchable>
  );
};

export default SaveSearchButton;
