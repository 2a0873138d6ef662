import type { ReactElement } from 'react';

import type { Billing } from '@/api/billing';
import { buyPremium, manageSubscription, restorePremium, useOffer } from '@/api/plan';
import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';
import { successFeedback } from '@/utils/device/haptics';
import { useAction } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';

interface CheckoutProps {
  billing: Billing;
  isPremium: boolean;
  isCancelled: boolean;
}

const Checkout = ({ billing, isPremium, isCancelled }: CheckoutProps): ReactElement => {
  const offer = useOffer(billing);
  const manage = useAction(manageSubscription);
  const buy = useAction(async () => {
    if (await buyPremium(billing)) successFeedback();
  });
  const restore = useAction(async () => {
    const user = await restorePremium(billing);
    showToast(user?.plan === 'premium' ? 'Premium restored' : 'There is no current purchase to restore');
  });

  if (isPremium && !isCancelled) {
    return <Button variant="tinted" label="Manage or cancel" busy={manage.busy} onPress={manage.run} />;
  }
  return (
    <>
      <AppText variant="detail" color="muted" className="text-center">
        {offer?.price}
      </AppText>
      <Button
        label={isPremium ? 'Resume Premium' : 'Get Premium'}
        disabled={!offer}
        busy={buy.busy}
        onPress={buy.run}
      />
      {!isPremium && (
        <Button small variant="plain" label="Restore purchase" busy={restore.busy} onPress={restore.run} />
      )}
    </>
  );
};

export default Checkout;
