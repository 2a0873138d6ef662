import type { ReactElement } from 'react';

import { useWaitingClaims } from '@/api/moderation';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import ClaimItem from '@/features/moderation/ClaimItem';
import type { AsksReason } from '@/features/moderation/ReasonSheet';

const ClaimList = ({ askReason }: AsksReason): ReactElement => (
  <PagedList
    list={useWaitingClaims()}
    renderItem={(claim) => <ClaimItem claim={claim} askReason={askReason} />}
    estimatedItemSize={260}
    empty={
      <EmptyState
        icon="shield-checkmark-outline"
        title="No claims waiting"
        message="Requests to be verified for an organisation appear here."
      />
    }
  />
);

export default ClaimList;
