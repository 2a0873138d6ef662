import type { Listing } from '@student-career/contract/catalogue/listings';
import { useDeferredValue, useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import { recordSeen } from '@/api/listings';
import AfterDescription from '@/features/listings/detail/AfterDescription';
import Description from '@/features/listings/detail/description/Description';
import FitCard from '@/features/listings/detail/FitCard';
import NoteCard from '@/features/listings/detail/NoteCard';
import NoteSheet from '@/features/saved/NoteSheet';

interface DetailBodyProps {
  listing: Listing;
}

const DetailBody = ({ listing }: DetailBodyProps): ReactElement => {
  const [noting, setNoting] = useState(false);
  // What starts out of sight is drawn, and the visit recorded, once the top has been painted.
  const later = useDeferredValue<Listing | null>(listing, null);
  const unseenId = later?.seen === false ? later.id : undefined;
  useEffect(() => {
    if (unseenId) recordSeen(unseenId);
  }, [unseenId]);

  return (
    <>
      {listing.saved && listing.note ? <NoteCard note={listing.note} onEdit={() => setNoting(true)} /> : null}
      <FitCard listing={listing} />
      <Description listing={listing} />
      {later && <AfterDescription listing={later} onNote={setNoting} />}
      {noting && <NoteSheet listing={listing} onClose={() => setNoting(false)} />}
    </>
  );
};

export default DetailBody;
