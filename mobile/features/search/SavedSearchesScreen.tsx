import type { SavedSearch } from '@student-career/contract/discovery/saved-searches';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { addSavedSearch, removeSavedSearch, useSavedSearches } from '@/api/savedSearches';
import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import IconButton from '@/common/controls/IconButton';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import { openSearch } from '@/features/search/openSearch';
import { withCriteria } from '@/features/search/search';
import { useConnection } from '@/stores/connection';
import { attempt } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';

/** Offline, only the copy from the last visit can be shown, so the count stays. */
const open = ({ id, criteria, newCount, seenUpTo }: SavedSearch): void =>
  openSearch({
    ...withCriteria(criteria),
    ...(newCount > 0 && useConnection.getState().online && { savedId: id, newSince: String(seenUpTo) }),
  });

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
