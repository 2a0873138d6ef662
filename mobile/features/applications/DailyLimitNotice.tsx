import { coinsShortMessage, EXTRA_SLOT_COST } from '@student-career/contract/applying/economy';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Notice from '@/common/content/Notice';
import Button from '@/common/controls/Button';
import ExtraSlotButton from '@/features/applications/ExtraSlotButton';

interface DailyLimitNoticeProps {
  coins: number;
}

const DailyLimitNotice = ({ coins }: DailyLimitNoticeProps): ReactElement => (
  <View className="gap-2">
    <Notice tone="warn">
      Daily limit reached. Your note is kept for tomorrow.
      {coins < EXTRA_SLOT_COST && ` You are ${coinsShortMessage(EXTRA_SLOT_COST - coins)} of an extra slot.`}
    </Notice>
    <View className="flex-row flex-wrap gap-2">
      <Button small variant="tinted" label="Upgrade" className="grow" onPress={() => router.push('/plan')} />
      <View className="grow">
        <ExtraSlotButton coins={coins} label={`Extra slot · ${EXTRA_SLOT_COST} coins`} />
      </View>
    </View>
  </View>
);

export default DailyLimitNotice;
