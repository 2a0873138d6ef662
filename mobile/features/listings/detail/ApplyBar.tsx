import { APPLY_COST } from '@student-career/contract/applying/economy';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/account';
import Button from '@/common/controls/Button';
import IconButton from '@/common/controls/IconButton';
import ApplySheet from '@/features/applications/ApplySheet';
import ApplyElsewhere from '@/features/listings/detail/ApplyElsewhere';
import type { ShownListing } from '@/features/listings/detail/shown';

interface ApplyBarProps {
  listing: ShownListing;
}

const ApplyBar = ({ listing }: ApplyBarProps): ReactElement => {
  const { id, orgId, orgName, contactId, appliesHere, applied, status } = listing;
  const me = useMe();
  const [applying, setApplying] = useState(false);

  if (contactId === me.id || (me.verified && me.orgId === orgId) || status === 'draft') {
    return (
      <Button variant="secondary" label="Manage in your console" onPress={() => router.push('/console')} />
    );
  }

  const mainButton = (): ReactElement => {
    if (applied) {
      return (
        <Button
          variant="tinted"
          icon="checkmark"
          label="Applied · See its status"
          onPress={() => router.push('/applications')}
        />
      );
    }
    if (status === 'open' && !appliesHere) return <ApplyElsewhere listing={listing} />;
    return (
      <Button
        label={status === 'open' ? `Apply · ${APPLY_COST} coins` : 'Closed to applications'}
        disabled={status !== 'open'}
        onPress={() => setApplying(true)}
      />
    );
  };

  return (
    <View className="flex-row items-center gap-2.5">
      {appliesHere && (
        <IconButton
          filled
          icon="chatbubble-outline"
          label={`Message ${orgName}`}
          size={22}
          disabled={!contactId}
          onPress={() => router.push(`/messages/new?to=${contactId ?? ''}&listing=${id}`)}
        />
      )}
      <View className="flex-1">{mainButton()}</View>
      {appliesHere && applying && <ApplySheet listing={listing} onClose={() => setApplying(false)} />}
    </View>
  );
};

export default ApplyBar;
