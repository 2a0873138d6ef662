import { BOOST_COST, coinsShortMessage, EXTRA_SLOT_COST } from '@student-career/contract/applying/economy';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/account';
import { useApplyContext } from '@/api/applications';
import Card from '@/common/content/Card';
import Row from '@/common/content/Row';
import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';
import ExtraSlotButton from '@/features/applications/ExtraSlotButton';
import { applicationsLeft } from '@/features/applications/wording';
import { dotted, plural } from '@/utils/wording/words';

interface WalletHeaderProps {
  coins: number;
  onBoost: () => void;
}

const WalletHeader = ({ coins, onBoost }: WalletHeaderProps): ReactElement => {
  const { plan } = useMe();
  const allowance = useApplyContext().data?.allowance;
  const shortOf = (cost: number): string | false => coins < cost && coinsShortMessage(cost - coins);

  return (
    <View className="px-5 pt-1">
      <Card ground="fill" className="flex-row flex-wrap items-center justify-between gap-3">
        <View>
          <AppText variant="detail" color="muted">
            Balance
          </AppText>
          <AppText variant="display">{plural(coins, 'coin')}</AppText>
        </View>
        <Button small label="Earn more" onPress={() => router.push('/learn')} />
      </Card>

      <AppText role="heading" variant="heading" className="mb-1 mt-6">
        Redeem
      </AppText>
      <Row
        bare
        icon="flash-outline"
        title="Boost an application"
        detail={dotted('The organisation sees it first', shortOf(BOOST_COST))}
        action={
          <Button
            small
            variant="tinted"
            label={`${BOOST_COST} coins`}
            accessibilityLabel={`Redeem a boost for ${BOOST_COST} coins`}
            disabled={coins < BOOST_COST}
            onPress={onBoost}
          />
        }
      />
      {plan === 'free' && (
        <Row
          bare
          icon="add-circle-outline"
          title="Extra slot, for today only"
          detail={dotted(
            allowance && `${applicationsLeft(allowance)} applications left`,
            shortOf(EXTRA_SLOT_COST),
          )}
          action={<ExtraSlotButton allowance={allowance} coins={coins} label={`${EXTRA_SLOT_COST} coins`} />}
        />
      )}

      <AppText role="heading" variant="heading" className="mt-6">
        History
      </AppText>
    </View>
  );
};

export default WalletHeader;
