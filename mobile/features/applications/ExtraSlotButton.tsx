import { confirm } from '@/utils/overlays/confirm';
import { plural } from '@/utils/wording/words';
import type { Allowance } from '@student-career/contract/applying/applications';
import { APPLY_COST, EXTRA_SLOT_COST } from '@student-career/contract/applying/economy';
import type { ReactElement } from 'react';

import { redeemExtraSlot } from '@/api/applications';
import Button from '@/common/controls/Button';
import { useAction } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';

const askThenRedeem = async (allowance: Allowance, coins: number): Promise<void> => {
  const warnings = [
    'It adds one application for today only, and is not refunded.',
    !!allowance.left && `You still have ${plural(allowance.left, 'application')} left today.`,
    coins < EXTRA_SLOT_COST + APPLY_COST &&
      `You would have too few coins left to apply, which takes ${APPLY_COST}.`,
  ];
  const agreed = await confirm({
    title: `Spend ${EXTRA_SLOT_COST} coins on an extra slot?`,
    message: warnings.filter(Boolean).join(' '),
    confirmLabel: `Spend ${EXTRA_SLOT_COST} coins`,
  });
  if (!agreed) return;
  await redeemExtraSlot(allowance);
  showToast('You have one more application today');
};

interface ExtraSlotButtonProps {
  /** Today's count, once it has loaded. */
  allowance: Allowance | undefined;
  coins: number;
  /** Coins that must be left afterwards, for the application that the slot is for. */
  reserve?: number;
  label: string;
}

const ExtraSlotButton = ({ allowance, coins, reserve = 0, label }: ExtraSlotButtonProps): ReactElement => {
  const { run, busy } = useAction(askThenRedeem);

  return (
    <Button
      small
      variant="tinted"
      label={label}
      accessibilityLabel={`Redeem an extra slot for ${EXTRA_SLOT_COST} coins`}
      disabled={!allowance || coins < EXTRA_SLOT_COST + reserve}
      busy={busy}
      onPress={() => allowance && run(allowance, coins)}
    />
  );
};

export default ExtraSlotButton;
