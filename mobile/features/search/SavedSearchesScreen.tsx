import type { SavedSearch } from '@student-career/contract/saved-searches';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { addSavedSearch, removeSavedSearch, resetNewCount, useSavedSearches } from '@/api/savedSearches';
import EmptyState from '@/common/EmptyState';
import IconButton from '@/common/IconButton';
import PagedList from '@/common/PagedList';
import Row from '@/common/Row';
import Screen from '@/common/Screen';
import Tag from '@/common/Tag';
import TitleBar from '@/common/TitleBar';
import { openSearch } from '@/features/search/openSearch';
import { withCriteria } from '@/features/search/search';
import { showToast } from '@/utils/toast';
import { attempt } from '@/utils/useAction';

const open = ({ id, criteria, newCount }: SavedSearch): void => {
  if (newCount > 0) attempt(() => resetNewCount(id));
  openSearch({ ...withCriteria(criteria), sort: newCount > 0 ? 'newest' : 'best' });
};

const remove = async (saved: SavedSearch): Promise<void> => {
  await removeSavedSearch(saved.id);
  showToast('Saved search deleted', { label: 'Undo', onPress: () => attempt(() => addSavedSearch(saved)) });
};

const drawRow = (saved: SavedSearch): ReactElement => (
  <Row
    icon="search"
    title={saved.name}
    detail={saved.newCount === 0 && 'Nothing new since you last looked'}
    trailing={saved.newCount > 0 && <Tag tone="info" label={`${saved.newCount} new`} />}
    onPress={() => open(saved)}
    action={
      <IconButton
        icon="trash-outline"
        label={`Delete ${saved.name}`}
        color="muted"
        size={20}
        onPress={() => attempt(() => remove(saved))}
      />
    }
  />
);

const SavedSearchesScreen = (): ReactElement => (
  <Screen header={<TitleBar title="Saved searches" backTo="/search" />}>
    <PagedList
      list={useSavedSearches()}
      renderItem={drawRow}
      empty={
        <EmptyState
          icon="search"
          title="No saved searches"
          message="Press “Save search” above any results, and new matches will reach your inbox."
          action={{ label: 'Search listings', onPress: () => router.dismissTo('/search') }}
        />
      }
    />
  </Screen>
);

export default SavedSearchesScreen;
