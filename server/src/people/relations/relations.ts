import { publish } from '../../platform/bus';
import type { Topic } from '../../platform/bus';
import type { Context } from '../../platform/context';
import { spendQuota } from '../../platform/daily-quota';
import type { DailyQuota } from '../../platform/daily-quota';
import {
  notifyOfActivity,
  retractActivity,
  retractActivityBetween,
} from '../../platform/notifications/activity';
import { notFound, Refusal } from '../../platform/refusal';
import { blockedEitherWay } from './conditions';

/** A follow or a block between two people began or ended. */
export const relationChanged: Topic<[string, string]> = 'relation-changed';

export const MAX_FOLLOWS_A_DAY = 300;

const FOLLOWS: DailyQuota = {
  name: 'follows',
  perDay: MAX_FOLLOWS_A_DAY,
  why: `You can follow ${MAX_FOLLOWS_A_DAY} people a day.`,
};

type Change = (ctx: Context, userId: string, otherId: string) => Promise<void>;

/** Locks both accounts while the change is made, so that a follow cannot slip past a block. */
const between =
  (change: Change): Change =>
  async (ctx, userId, otherId) => {
    if (userId === otherId) throw new Refusal('INVALID_INPUT', 'Choose somebody other than yourself.');
    const locked = await ctx.db
      .selectFrom('users')
      .select('id')
      .where('id', 'in', [userId, otherId])
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    if (locked.length < 2) throw notFound('person')();
    await change(ctx, userId, otherId);
    await publish(ctx.db, relationChanged, [userId, otherId]);
  };

export const follow = between(async (ctx, followerId, followeeId) => {
  const { blocked } = await ctx.db
    .selectFrom('users')
    .select(blockedEitherWay(followerId, followeeId).as('blocked'))
    .where('id', '=', followeeId)
    .where('suspendedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound('person'));
  if (blocked) throw new Refusal('BLOCKED', 'You cannot follow this person.');
  const added = await ctx.db
    .insertInto('follows')
    .values({ followerId, followeeId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('seq')
    .executeTakeFirst();
  if (!added) return;
  await spendQuota(ctx, followerId, FOLLOWS);
  await notifyOfActivity(ctx, {
    userId: followeeId,
    actorId: followerId,
    sourceId: followeeId,
    batchKey: `follow ${followeeId}`,
    title: 'followed you',
    body: '',
    link: '/connections?tab=followers',
    actorLink: `/people/${followerId}`,
  });
});

export const unfollow = between(async (ctx, followerId, followeeId) => {
  await ctx.db
    .deleteFrom('follows')
    .where((eb) => eb.and({ followerId, followeeId }))
    .execute();
  await retractActivity(ctx, followerId, followeeId);
});

export const block = between(async (ctx, blockerId, blockedId) => {
  await ctx.db
    .insertInto('blocks')
    .values({ blockerId, blockedId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await ctx.db
    .deleteFrom('follows')
    .where('followerId', 'in', [blockerId, blockedId])
    .where('followeeId', 'in', [blockerId, blockedId])
    .execute();
  await retractActivityBetween(ctx, [blockerId, blockedId]);
});

export const unblock = between(async (ctx, blockerId, blockedId) => {
  await ctx.db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .execute();
});
