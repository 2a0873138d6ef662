import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import { startConversation } from '@/api/conversations';
import ErrorState from '@/common/states/ErrorState';
import Skeleton from '@/common/states/Skeleton';

interface OpenDirectProps {
  personId: string;
  listingId?: string;
}

/** Finds or starts the one conversation with a person, and gives way to it. */
const OpenDirect = ({ personId, listingId }: OpenDirectProps): ReactElement => {
  const [failure, setFailure] = useState<unknown>();

  useEffect(() => {
    if (failure) return undefined;
    // Somebody who went back meanwhile must not be pulled into the thread.
    let waiting = true;
    startConversation({ memberIds: [personId] }).then(({ id }) => {
      const params = { id, ...(listingId && { listing: listingId }) };
      if (waiting) router.replace({ pathname: '/conversations/[id]', params });
    }, setFailure);
    return () => void (waiting = false);
  }, [personId, listingId, failure]);

  return failure ? (
    <ErrorState error={failure} onRetry={() => setFailure(undefined)} />
  ) : (
    <Skeleton count={3} />
  );
};

export default OpenDirect;
