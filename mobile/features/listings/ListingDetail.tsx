import { memo } from 'react';
import type { ReactElement } from 'react';

import { useListing, useRememberedSummary } from '@/api/listings';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ErrorState from '@/common/states/ErrorState';
import Skeleton from '@/common/states/Skeleton';
import StaleNote from '@/common/states/StaleNote';
import ApplyBar from '@/features/listings/detail/ApplyBar';
import DetailBody from '@/features/listings/detail/DetailBody';
import DetailHead from '@/features/listings/detail/DetailHead';
import EvidenceSheet from '@/features/listings/detail/EvidenceSheet';
import HeaderActions from '@/features/listings/detail/HeaderActions';
import { hasCode } from '@/utils/network/errors';

interface ListingDetailProps {
  id: string;
}

/** A whole screen, or a SplitView's pane. The row that was tapped stands in until the listing has loaded. */
const ListingDetail = ({ id }: ListingDetailProps): ReactElement => {
  const read = useListing(id);
  const row = useRememberedSummary(id);
  const listing = read.data ?? (hasCode(read.error, 'NOT_FOUND') ? undefined : row);

  return (
    <Screen
      key={id}
      scroll
      className="gap-5"
      onRefresh={read.refresh}
      header={
        <TitleBar
          backTo="/search"
          actions={listing && listing.status !== 'draft' && <HeaderActions listing={listing} />}
        />
      }
      footer={listing && <ApplyBar listing={listing} />}
    >
      <StaleNote read={read} />
      <EvidenceSheet>
        {listing && <DetailHead listing={listing} />}
        {read.data ? (
          <DetailBody listing={read.data} />
        ) : read.error ? (
          <ErrorState error={read.error} onRetry={read.refresh} />
        ) : (
          <Skeleton bare shape="text" count={listing ? 3 : 6} />
        )}
      </EvidenceSheet>
    </Screen>
  );
};

export default memo(ListingDetail);
