import type { Subscription } from '@student-career/contract/applying/plan';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Card from '@/common/content/Card';
import PremiumBadge from '@/common/content/PremiumBadge';
import AppText from '@/common/text/AppText';
import { longDate } from '@/utils/wording/dates';

const standing = (isPremium: boolean, subscription: Subscription | null): string => {
  if (!subscription) return 'Everything that you need to search, learn and apply.';
  const end = longDate(subscription.currentPeriodEnd);
  if (!isPremium) return `Your Premium ended on ${end}.`;
  return subscription.status === 'canceled' ? `Cancelled. Premium lasts until ${end}.` : `Paid until ${end}.`;
};

interface CurrentPlanProps {
  isPremium: boolean;
  subscription: Subscription | null;
}

const CurrentPlan = ({ isPremium, subscription }: CurrentPlanProps): ReactElement => (
  <Card className="gap-1">
    <View className="flex-row flex-wrap items-center gap-2">
      <AppText role="heading" variant="heading">
        {isPremium ? 'You are on Premium' : 'You are on the free plan'}
      </AppText>
      {isPremium && <PremiumBadge />}
    </View>
    <AppText variant="detail" color="muted">
      {standing(isPremium, subscription)}
    </AppText>
  </Card>
);

export default CurrentPlan;
