import type { Listing } from '@student-career/contract/catalogue/listings';
import { useDeferredValue, useEffect } from 'react';
import type { ReactElement } from 'react';

import { recordSeen } from '@/api/listings';
import AppText from '@/common/text/AppText';
import Markdown from '@/common/text/markdown/Markdown';
import AfterDescription from '@/features/listings/detail/AfterDescription';
import FitCard from '@/features/listings/detail/FitCard';

interface DetailBodyProps {
  listing: Listing;
}

const DetailBody = ({ listing }: DetailBodyProps): ReactElement => {
  // What starts out of sight is drawn, and the visit recorded, once the top has been painted.
  const later = useDeferredValue<Listing | null>(listing, null);
  const unseenId = later?.seen === false ? later.id : undefined;
  useEffect(() => {
    if (unseenId) recordSeen(unseenId);
  }, [unseenId]);

  return (
    <>
      <FitCard listing={listing} />
      {listing.description ? (
        <Markdown source={listing.description} />
      ) : (
        <AppText color="muted">No description was given.</AppText>
      )}
      {later && <AfterDescription listing={later} />}
    </>
  );
};

export default DetailBody;
