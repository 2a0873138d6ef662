import type { Application } from '@student-career/contract/applying/applications';
import type { ReactElement } from 'react';

import { withdraw } from '@/api/applications';
import Button from '@/common/controls/Button';
import { useAction } from '@/utils/input/useAction';
import { confirm } from '@/utils/overlays/confirm';
import { showToast } from '@/utils/overlays/toast';

const askThenWithdraw = async ({ id, coinCost, refunded, listing }: Application): Promise<void> => {
  const refund = refunded ? '' : ` Your ${coinCost} coins come back.`;
  const agreed = await confirm({
    title: 'Withdraw this application?',
    message: `${listing.orgName} will no longer see your note or CV.${refund}`,
    confirmLabel: 'Withdraw',
    destructive: true,
  });
  if (!agreed) return;
  await withdraw(id);
  showToast('Application withdrawn');
};

interface WithdrawButtonProps {
  application: Application;
}

const WithdrawButton = ({ application }: WithdrawButtonProps): ReactElement => {
  const { run, busy } = useAction(askThenWithdraw);
  return (
    <Button
      small
      variant="danger"
      className="mt-3"
      label="Withdraw application"
      busy={busy}
      onPress={() => run(application)}
    />
  );
};

export default WithdrawButton;
