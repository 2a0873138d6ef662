import type { CoinTransaction } from '@student-career/contract/wallet';
import type { ReactElement } from 'react';

import AppText from '@/common/AppText';
import Row from '@/common/Row';
import { timeAgo } from '@/utils/dates';
import { dotted } from '@/utils/words';

const REASONS: Record<CoinTransaction['reason'], string> = {
  activity: 'Earned',
  apply: 'Application',
  boost: 'Boost',
  redeem: 'Redeemed',
  premium_grant: 'Premium',
  refund: 'Refund',
};

interface LedgerRowProps {
  entry: CoinTransaction;
}

const LedgerRow = ({ entry: { label, reason, amount, createdAt } }: LedgerRowProps): ReactElement => (
  <Row
    title={label}
    detail={dotted(REASONS[reason], timeAgo(createdAt))}
    trailing={
      <AppText variant="control" color={amount > 0 ? 'good' : 'ink'}>
        {amount > 0 ? `+${amount}` : `−${-amount}`}
      </AppText>
    }
  />
);

export default LedgerRow;
