import type { Allowance } from '@student-career/contract/applying/applications';
import { coinsShortMessage, EXTRA_SLOT_COST } from '@student-career/contract/applying/economy';
import { router } from 'expo-router';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { refreshCoins } from '@/api/wallet';
import Notice from '@/common/content/Notice';
import Button from '@/common/controls/Button';
import ExtraSlotButton from '@/features/applications/ExtraSlotButton';

const RECHECK_MS = 30_000;

interface DailyLimitNoticeProps {
  allowance: Allowance;
  coins: number;
  /** Of the application itself, on top of the slot. */
  cost: number;
}

const DailyLimitNotice = ({ allowance, coins, cost }: DailyLimitNoticeProps): ReactElement => {
  // The server says when the next day starts, which is not always the device's midnight.
  useEffect(() => {
    const timer = setInterval(refreshCoins, RECHECK_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View className="gap-2">
      <Notice tone="warn">
        Daily limit reached. Your draft is kept for tomorrow.
        {coins < EXTRA_SLOT_COST + cost &&
          ` You are ${coinsShortMessage(EXTRA_SLOT_COST + cost - coins)} of an extra slot and this application.`}
      </Notice>
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          variant="tinted"
          label="Upgrade"
          className="grow"
          onPress={() => router.push('/plan')}
        />
        <View className="grow">
          <ExtraSlotButton
            allowance={allowance}
            reserve={cost}
            coins={coins}
            label={`Extra slot · ${EXTRA_SLOT_COST} coins`}
          />
        </View>
      </View>
    </View>
  );
};

export default DailyLimitNotice;
