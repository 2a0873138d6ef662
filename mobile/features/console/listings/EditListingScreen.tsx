import type { ListingForm } from '@student-career/contract/console/listings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { saveListing, useManagedListing } from '@/api/consoleListings';
import ListingEditor from '@/features/console/listings/ListingEditor';
import Loaded from '@/features/console/Loaded';
import { goBack } from '@/utils/navigation/routes';
import { showToast } from '@/utils/overlays/toast';

const EditListingScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();

  const save = async (form: ListingForm): Promise<void> => {
    await saveListing(id, form);
    showToast('Listing saved');
    goBack(`/console/listings/${id}`);
  };

  return (
    <Loaded title="Edit listing" read={useManagedListing(id)}>
      {(listing) => (
        <ListingEditor
          title="Edit listing"
          submitLabel="Save"
          values={listing.form}
          saved={listing}
          onSave={save}
        />
      )}
    </Loaded>
  );
};

export default EditListingScreen;
