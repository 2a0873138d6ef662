import { MAX_SIDE_BY_SIDE } from '@student-career/contract/discovery/saved';
import type { SavedGroup, SavedListing } from '@student-career/contract/discovery/saved';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSavedListings } from '@/api/saved';
import Button from '@/common/controls/Button';
import Chip from '@/common/controls/Chip';
import { toggled } from '@/common/controls/options';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import AlertsPrompt from '@/features/saved/AlertsPrompt';
import NoteSheet from '@/features/saved/NoteSheet';
import PickRow from '@/features/saved/PickRow';
import { hasReminder } from '@/features/saved/reminders';
import SavedRow from '@/features/saved/SavedRow';
import UnlistedRow from '@/features/saved/UnlistedRow';
import { showToast } from '@/utils/overlays/toast';

const EMPTY: Record<SavedGroup, { title: string; message: string }> = {
  all: {
    title: 'Nothing saved yet',
    message: 'Tap the bookmark on a listing to keep it here, in order of deadline.',
  },
  jobs: { title: 'No saved jobs', message: 'Jobs and internships that you bookmark are kept here.' },
  study: {
    title: 'No saved programs',
    message: 'Programs and scholarships that you bookmark are kept here.',
  },
  applied: {
    title: 'None applied to yet',
    message: "After applying on an organisation's own site, mark the listing as applied to track it here.",
  },
};

interface SavedListProps {
  group: SavedGroup;
}

const SavedList = ({ group }: SavedListProps): ReactElement => {
  const list = useSavedListings(group);
  const [noted, setNoted] = useState<SavedListing>();
  /** Set while listings are being picked to go side by side. */
  const [picked, setPicked] = useState<string[]>();

  const pick = (id: string): void => {
    const next = toggled(picked ?? [], id);
    if (next.length > MAX_SIDE_BY_SIDE) showToast(`Side by side holds ${MAX_SIDE_BY_SIDE}`);
    else setPicked(next);
  };

  const drawRow = (listing: SavedListing): ReactElement => {
    if (listing.unlisted) return <UnlistedRow listing={listing} onEditNote={setNoted} />;
    if (!picked) return <SavedRow listing={listing} onEditNote={setNoted} />;
    return (
      <PickRow listing={listing} picked={picked.includes(listing.id)} onPress={() => pick(listing.id)} />
    );
  };

  const header = list.items.length > 0 && (
    <View className="px-5">
      {list.items.some(hasReminder) && <AlertsPrompt />}
      {list.items.filter(({ unlisted }) => !unlisted).length > 1 && (
        <View className="flex-row pt-1">
          <Chip
            icon="git-compare-outline"
            label="Side by side"
            selected={!!picked}
            onPress={() => setPicked(picked ? undefined : [])}
          />
        </View>
      )}
    </View>
  );

  return (
    <>
      <PagedList
        list={list}
        header={header}
        estimatedItemSize={130}
        renderItem={drawRow}
        empty={
          <EmptyState
            icon="bookmark-outline"
            {...EMPTY[group]}
            action={{ label: 'Search listings', onPress: () => router.dismissTo('/search') }}
          />
        }
      />
      {picked && (
        <View className="border-t border-line px-5 py-3">
          <Button
            label={picked.length < 2 ? 'Pick two or three' : `Show ${picked.length} side by side`}
            disabled={picked.length < 2}
            onPress={() => router.push(`/side-by-side?ids=${picked.join()}`)}
          />
        </View>
      )}
      {noted && <NoteSheet listing={noted} onClose={() => setNoted(undefined)} />}
    </>
  );
};

export default SavedList;
