import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { billingFor } from '@/api/billing';
import { usePlan } from '@/api/plan';
import Notice from '@/common/content/Notice';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ReadView from '@/common/states/ReadView';
import Skeleton from '@/common/states/Skeleton';
import Checkout from '@/features/plan/Checkout';
import CurrentPlan from '@/features/plan/CurrentPlan';
import PlanComparison from '@/features/plan/PlanComparison';

const PlanScreen = (): ReactElement => {
  const isPremium = useMe().plan === 'premium';
  const read = usePlan();
  const billing = read.data && billingFor(read.data);
  const isCancelled = read.data?.subscription?.status === 'canceled';

  return (
    <Screen
      scroll
      ground="canvas"
      className="gap-2.5"
      header={<TitleBar title="Plan" backTo="/more" />}
      footer={billing && <Checkout billing={billing} isPremium={isPremium} isCancelled={isCancelled} />}
    >
      <ReadView read={read} skeleton={<Skeleton bare shape="cards" count={3} />}>
        {({ subscription }) => (
          <>
            <CurrentPlan isPremium={isPremium} subscription={subscription} />
            {!billing && <Notice tone="info">Premium cannot be bought in this version of the app.</Notice>}
            <PlanComparison />
          </>
        )}
      </ReadView>
    </Screen>
  );
};

export default PlanScreen;
