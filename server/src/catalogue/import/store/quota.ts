import type { Context } from '../../../platform/context';
import { Refusal } from '../../../platform/refusal';
import { figure } from '../report';

export const MAX_UNVERIFIED_DRAFTS = 5000;

/** Refuses a file that would leave an unverified account with too many drafts, on all of its pages together. */
export const checkDraftQuota = async (ctx: Context, accountId: string, added: number): Promise<void> => {
  if (added === 0) return;
  const { held } = await ctx.db
    .selectFrom('opportunities')
    .innerJoin('organisations', 'organisations.id', 'orgId')
    .select((eb) => eb.fn.countAll<number>().as('held'))
    .where('draftedBy', '=', accountId)
    .executeTakeFirstOrThrow();
  if (held + added <= MAX_UNVERIFIED_DRAFTS) return;
  throw new Refusal(
    'NOT_VERIFIED',
    `Until a moderator verifies you, you can have ${figure(MAX_UNVERIFIED_DRAFTS)} drafts. You have ${figure(held)}, and this file adds ${figure(added)}.`,
  );
};
