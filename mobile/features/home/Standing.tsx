import type { Home } from '@student-career/contract/home';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/common/AppText';
import Card from '@/common/Card';
import ProgressBar from '@/common/ProgressBar';
import { applicationsLeft } from '@/features/applications/wording';
import { levelText } from '@/features/learn/wording';
import { LARGE_TEXT } from '@/utils/largeText';
import { numeral } from '@/utils/words';

const CARD = LARGE_TEXT ? 'gap-1' : 'flex-1 gap-1 pr-2';

interface StandingProps {
  home: Home;
}

/** The half-width pair at the top of Home. */
const Standing = ({ home: { allowance, coins, xp } }: StandingProps): ReactElement => (
  <View className={`gap-2.5 ${LARGE_TEXT ? '' : 'flex-row'}`}>
    <Card className={CARD} onPress={() => router.push('/applications')}>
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
    <Card className={CARD} onPress={() => router.push('/wallet')}>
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

export default Standing;
