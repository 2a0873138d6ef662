import type { User } from '@student-career/contract/people/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/account';
import Card from '@/common/content/Card';
import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';
import { MATCHING_TITLE } from '@/features/account/MatchingForm';
import { isSeeker } from '@/features/account/profileForm';
import { createAccountStore } from '@/stores/createAccountStore';

const usePrompt = createAccountStore('matching-prompt', { dismissed: false });

export const dismissPrompt = (): void => usePrompt.setState({ dismissed: true });

const hasAnswered = ({ nationalities, workRights, lookingFor }: User): boolean =>
  [nationalities, workRights, ...Object.values(lookingFor)].some((list) => list.length > 0);

/** Home's card for those who skipped the last step of setup, or joined before there was one. */
const MatchingPrompt = (): ReactElement | null => {
  const me = useMe();
  const { dismissed } = usePrompt();
  if (dismissed || !isSeeker(me) || hasAnswered(me)) return null;

  return (
    <Card title={MATCHING_TITLE}>
      <AppText variant="detail" color="muted">
        Say where you can work and what you want, and listings that are open to you come first.
      </AppText>
      <View className="mt-3 flex-row flex-wrap gap-2">
        <Button small label="Add details" onPress={() => router.push('/profile/matching')} />
        <Button small variant="plain" label="Not now" onPress={dismissPrompt} />
      </View>
    </Card>
  );
};

export default MatchingPrompt;
