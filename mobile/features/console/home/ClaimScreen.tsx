import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useClaims } from '@/api/console';
import ClaimEditor from '@/features/console/home/ClaimEditor';
import { standingClaims } from '@/features/console/home/ClaimsCard';
import Loaded from '@/features/console/Loaded';

/** `again` is the id of a claim to correct, or to add evidence to. */
const ClaimScreen = (): ReactElement => {
  const { again } = useLocalSearchParams<{ again?: string }>();
  const claims = useClaims();
  const earlier = claims.items.find(({ id }) => id === again);
  const rejected = standingClaims(claims.items).find(
    ({ status, draftId }) => status === 'rejected' && draftId,
  );
  const { orgName, orgId, draftId } = earlier ?? { orgName: '', orgId: null, draftId: null };

  return (
    <Loaded title="Claim" read={claims}>
      {() => (
        <ClaimEditor values={{ orgName, orgId, draftId, evidenceUrl: null }} drafted={earlier ?? rejected} />
      )}
    </Loaded>
  );
};

export default ClaimScreen;
