import type { Application } from '@student-career/contract/applications';
import type { ReactElement } from 'react';

import { withdraw } from '@/api/applications';
import Button from '@/common/Button';
import { confirm } from '@/utils/confirm';
import { showToast } from '@/utils/toast';
import { useAction } from '@/utils/useAction';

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
    <Button variant="danger" label="Withdraw application" busy={busy} onPress={() => run(application)} />
  );
};

export default WithdrawButton;
