import { EXTRA_SLOT_COST } from '@student-career/contract/applying/economy';
import type { ReactElement } from 'react';

import { redeemExtraSlot } from '@/api/applications';
import Button from '@/common/controls/Button';
import { useAction } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';

interface ExtraSlotButtonProps {
  coins: number;
  label: string;
}

const ExtraSlotButton = ({ coins, label }: ExtraSlotButtonProps): ReactElement => {
  const { run, busy } = useAction(async () => {
    await redeemExtraSlot();
    showToast('You have one more application today');
  });

  return (
    <Button
      small
      variant="tinted"
      label={label}
      accessibilityLabel={`Redeem an extra slot for ${EXTRA_SLOT_COST} coins`}
      disabled={coins < EXTRA_SLOT_COST}
      busy={busy}
      onPress={run}
    />
  );
};

export default ExtraSlotButton;
