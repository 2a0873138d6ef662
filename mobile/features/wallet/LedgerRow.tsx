import type { CoinTransaction } from '@student-career/contract/applying/wallet';
import type { ReactElement } from 'react';

import Row from '@/common/content/Row';
import AppText from '@/common/text/AppText';
import { timeAgo } from '@/utils/wording/dates';
import { dotted } from '@/utils/wording/words';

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
