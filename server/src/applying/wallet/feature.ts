import { getWallet } from '@student-career/contract/applying/wallet';

import { findUnbalancedAccounts } from '../../people/accounts/ledger';
import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { pageBySeq } from '../../platform/paging';

const auditBalances = async (ctx: Context): Promise<void> => {
  const userIds = await findUnbalancedAccounts(ctx);
  if (userIds.length > 0) ctx.log.error({ userIds }, 'These balances differ from their ledgers');
};

export const wallet: Feature = {
  routes: (api) => {
    api.handle(getWallet, async ({ ctx, user, query }) => {
      const ledger = ctx.db
        .selectFrom('coinTransactions')
        .select(['id', 'userId', 'amount', 'reason', 'refId', 'label', 'createdAt'])
        .where('userId', '=', user.id);
      return { ...(await pageBySeq(ledger, 'seq', query)), coins: user.coins };
    });
  },
  jobs: [{ name: 'audit-balances', cron: '23 3 * * *', run: auditBalances }],
};
