import type { Home } from '@student-career/contract/discovery/home';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Card from '@/common/content/Card';
import ProgressBar from '@/common/content/ProgressBar';
import AppText from '@/common/text/AppText';
import { applicationsLeft } from '@/features/applications/wording';
import { levelText } from '@/features/learn/wording';
import { useLargeText } from '@/utils/device/largeText';
import { numeral } from '@/utils/wording/words';

interface StandingProps {
  home: Home;
}

/** The half-width pair at the top of Home. */
const Standing = ({ home: { allowance, coins, xp } }: StandingProps): ReactElement => {
  const largeText = useLargeText();
  const card = largeText ? 'gap-1' : 'flex-1 gap-1 pr-2';
  return (
    <View className={`gap-2.5 ${largeText ? '' : 'flex-row'}`}>
      <Card className={card} onPress={() => router.push('/applications')}>
        <AppText variant="detail" color="muted">
          Applications left today
        </AppText>
        <AppText variant="display">{applicationsLeft(allowance)}</AppText>
        {allowance.limit === null ? (
          <AppText variant="detail" color="muted">
            {allowance.used} sent today
          </AppText>
        ) : (
          <ProgressBar
            value={(allowance.left ?? 0) / allowance.limit}
            label="Applications left"
            className="mr-2 mt-1.5"
          />
        )}
      </Card>
      <Card className={card} onPress={() => router.push('/wallet')}>
        <AppText variant="detail" color="muted">
          Coins
        </AppText>
        <AppText variant="display">{numeral(coins)}</AppText>
        <AppText variant="detail" color="muted">
          {levelText(xp)}
        </AppText>
      </Card>
    </View>
  );
};

export default Standing;
