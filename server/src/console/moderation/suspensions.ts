import type { Suspension } from '@student-career/contract/console/moderation';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';

import { PERSON_COLUMNS, toPerson } from '../../people/accounts/present';
import { readAccount } from '../../people/accounts/store';
import type { Context } from '../../platform/context';
import { queueMail } from '../../platform/notifications/outbox';
import { pageByMoment } from '../../platform/paging';
import { Refusal } from '../../platform/refusal';
import { reportableOf } from '../../platform/reportable';
import { record } from './log';

export const suspend = async (
  ctx: Context,
  moderatorId: string,
  userId: string,
  reason: string,
): Promise<void> => {
  const { role, suspendedAt } = await readAccount(ctx, userId);
  if (role === 'moderator') throw new Refusal('FORBIDDEN', 'A moderator cannot be suspended from the queue.');
  if (suspendedAt) return;
  await reportableOf(ctx, 'user').hide(ctx, userId);
  await record(ctx, { moderatorId, action: 'suspend', personId: userId, reason });
  await queueMail(ctx, [
    { userId, subject: 'Your account is suspended', body: `A moderator wrote: ${reason}` },
  ]);
};

export const unsuspend = async (ctx: Context, moderatorId: string, userId: string): Promise<void> => {
  const { suspendedAt } = await readAccount(ctx, userId);
  if (!suspendedAt) throw new Refusal('CONFLICT', 'This account is not suspended.');
  await reportableOf(ctx, 'user').restore(ctx, userId);
  await record(ctx, { moderatorId, action: 'unsuspend', personId: userId });
  await queueMail(ctx, [{ userId, subject: 'Your suspension is lifted', body: 'You can sign in again.' }]);
};

export const readSuspensions = async (ctx: Context, page: PageQuery): Promise<Page<Suspension>> => {
  const suspended = ctx.db
    .selectFrom('users')
    .select([...PERSON_COLUMNS, 'suspendedAt'])
    .where('suspendedAt', 'is not', null)
    .$narrowType<{ suspendedAt: string }>();
  const { items, nextCursor } = await pageByMoment(suspended, 'suspendedAt', page);
  return { items: items.map((row) => ({ ...toPerson(ctx, row), suspendedAt: row.suspendedAt })), nextCursor };
};
