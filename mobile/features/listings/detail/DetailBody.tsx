import type { Listing } from '@student-career/contract/listings';
import { useDeferredValue } from 'react';
import type { ReactElement } from 'react';

import AppText from '@/common/AppText';
import Markdown from '@/common/markdown/Markdown';
import AfterDescription from '@/features/listings/detail/AfterDescription';
import FitCard from '@/features/listings/detail/FitCard';

interface DetailBodyProps {
  listing: Listing;
}

const DetailBody = ({ listing }: DetailBodyProps): ReactElement => {
  // What starts out of sight is drawn once the top has been painted.
  const later = useDeferredValue<Listing | null>(listing, null);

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
