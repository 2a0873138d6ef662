import type { Role } from '@student-career/contract/people/accounts';

import type { Context } from '../../platform/context';
import { updateAccount } from './store';
import type { Account } from './tables';

/** Verification was granted for one role, so it does not follow the account into another. */
export const changeRole = async (ctx: Context, account: Account, role: Role): Promise<void> => {
  if (role === account.role) return;
  for (const feature of ctx.features) await feature.onRoleChange?.(ctx, account.id);
  await updateAccount(ctx, account.id, { role });
};
