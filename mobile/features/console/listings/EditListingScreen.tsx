import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useManagedListing } from '@/api/consoleListings';
import SavedListingEditor from '@/features/console/listings/SavedListingEditor';
import Loaded from '@/features/console/Loaded';

const EditListingScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded title="Edit listing" read={useManagedListing(id)}>
      {(listing) => <SavedListingEditor listing={listing} />}
    </Loaded>
  );
};

export default EditListingScreen;
