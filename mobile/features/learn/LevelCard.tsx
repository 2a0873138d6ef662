import { xpForLevel } from '@student-career/contract/applying/economy';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/account';
import Card from '@/common/content/Card';
import ProgressBar from '@/common/content/ProgressBar';
import AppText from '@/common/text/AppText';
import { levelText } from '@/features/learn/wording';
import { plural } from '@/utils/wording/words';

const LevelCard = (): ReactElement => {
  const { xp, level, coins } = useMe();
  const floor = xpForLevel(level);

  return (
    <Card className="gap-3" onPress={() => router.push('/wallet')}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="label">{levelText(xp)}</AppText>
        <AppText variant="label" weight="bold" color="info">
          {plural(coins, 'coin')}
        </AppText>
      </View>
      <ProgressBar
        value={(xp - floor) / (xpForLevel(level + 1) - floor)}
        label={`Progress to level ${level + 1}`}
      />
    </Card>
  );
};

export default LevelCard;
