import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useManagedListing } from '@/api/consoleListings';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ReadView from '@/common/states/ReadView';
import ListingControls from '@/features/console/listings/ListingControls';
import PublishButton from '@/features/console/listings/PublishButton';

const ManageListingScreen = (): ReactElement => {
  const read = useManagedListing(useLocalSearchParams<{ id: string }>().id);
  const listing = read.data;

  return (
    <Screen
      scroll
      ground="canvas"
      className="gap-2.5"
      header={<TitleBar title="Listing" backTo="/console/listings" />}
      footer={listing && listing.status !== 'open' && !listing.hidden && <PublishButton listing={listing} />}
      onRefresh={read.refresh}
    >
      <ReadView read={read}>{(data) => <ListingControls listing={data} />}</ReadView>
    </Screen>
  );
};

export default ManageListingScreen;
