import type { Role, updateMe } from '@student-career/contract/people/accounts';
import type { BodyOf } from '@student-career/contract/platform/endpoint';

import { refuseConflicts } from '../../platform/changes';
import type { Context } from '../../platform/context';
import { publishOwnMedia } from '../../platform/media/access';
import { toUser } from './present';
import { lockAccount, updateAccount } from './store';
import type { Account } from './tables';

/** Verification was granted for one role, so it does not follow the account into another. */
export const changeRole = async (ctx: Context, account: Account, role: Role): Promise<void> => {
  if (role === account.role) return;
  for (const feature of ctx.features) await feature.onRoleChange?.(ctx, account.id);
  await updateAccount(ctx, account.id, { role });
};

export const updateProfile = async (
  ctx: Context,
  account: Account,
  { previous, ...edit }: BodyOf<typeof updateMe>,
): Promise<Account> => {
  if (previous) refuseConflicts(toUser(ctx, await lockAccount(ctx, account.id)), { ...edit, previous });
  const { role, ...changes } = edit;
  // Profile setup always sends a role, and must not undo what the operator granted.
  if (role && account.role !== 'moderator') await changeRole(ctx, account, role);
  if (changes.avatarUrl) await publishOwnMedia(ctx, account.id, changes.avatarUrl, ['image']);
  return updateAccount(ctx, account.id, changes);
};
