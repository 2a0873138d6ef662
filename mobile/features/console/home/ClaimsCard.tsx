import type { Claim } from '@student-career/contract/console/claims';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Card from '@/common/content/Card';
import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import AppText from '@/common/text/AppText';
import { timeAgo } from '@/utils/wording/dates';

/** Of claims given newest first, each organisation's latest, unless that was approved. */
export const standingClaims = (claims: Claim[]): Claim[] =>
  claims.filter(
    (claim) => claim.status !== 'approved' && claims.find(({ orgId }) => orgId === claim.orgId) === claim,
  );

const nextStep = ({ status, evidenceUrl }: Claim): string => {
  if (status === 'rejected') return 'Claim again';
  return evidenceUrl ? 'Replace the evidence' : 'Add evidence';
};

interface ClaimsCardProps {
  claims: Claim[];
}

const ClaimsCard = ({ claims }: ClaimsCardProps): ReactElement => (
  <Card title="Verification" className="pb-2">
    {claims.map((claim) => (
      <Row
        key={claim.id}
        bare
        title={claim.orgName}
        detail={`Sent ${timeAgo(claim.createdAt)}`}
        onPress={() => router.push({ pathname: '/console/claim', params: { again: claim.id } })}
      >
        <View className="my-1 flex-row">
          {claim.status === 'pending' ? (
            <Tag label="Waiting" tone="warn" />
          ) : (
            <Tag label="Rejected" tone="danger" />
          )}
        </View>
        {claim.reason ? <AppText variant="small">{claim.reason}</AppText> : null}
        <AppText variant="detail" weight="semibold" color="info">
          {nextStep(claim)}
        </AppText>
      </Row>
    ))}
  </Card>
);

export default ClaimsCard;
