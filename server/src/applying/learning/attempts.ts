import { levelForXp } from '@student-career/contract/applying/economy';
import type { Attempt } from '@student-career/contract/applying/learning';

import { addCoins } from '../../people/accounts/ledger';
import { lockAccount, updateAccount } from '../../people/accounts/store';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import type { Question } from './exercises';
import { readProgress } from './progress';

const reviewOf = (questions: Question[], answers: number[]): Attempt['review'] =>
  questions.map(({ correctIndex, explanations }, index) => {
    const explanation = explanations[answers[index] ?? -1];
    if (explanation === undefined || answers.length > questions.length) {
      throw new Refusal('INVALID_INPUT', `Choose one option for each of the ${questions.length} questions.`);
    }
    return { correctIndex, explanation };
  });

/** Call inside a transaction: the account's lock is what makes one attempt the first. */
export const markAttempt = async (
  ctx: Context,
  userId: string,
  activityId: string,
  answers: number[],
): Promise<Attempt> => {
  const account = await lockAccount(ctx, userId);
  const progress = await readProgress(ctx, account);
  const { exercise, countsUntil } = progress.open(activityId);
  const review = reviewOf(exercise.questions, answers);

  const right = review.filter(
    ({ correctIndex }, index) => correctIndex === null || correctIndex === answers[index],
  );
  // Multiplying first keeps the arithmetic exact.
  const shareOf = (whole: number): number => Math.floor((whole * right.length) / review.length);
  const isRetake = progress.summarise(exercise).completed !== null;
  const coinsAwarded = isRetake ? 0 : shareOf(exercise.coinReward);
  const xpAwarded = isRetake ? 0 : shareOf(exercise.xpReward);

  const result = { userId, activityId, score: shareOf(100), isRetake, coinsAwarded };
  const { id, completedAt } = await ctx.db
    .insertInto('activityAttempts')
    .values({ ...result, countsUntil: isRetake ? null : countsUntil, completedAt: ctx.now() })
    .returning(['id', 'completedAt'])
    .executeTakeFirstOrThrow();
  // A daily challenge has its topic's title, as the module does.
  const label = exercise.period === 'daily' ? `Daily challenge: ${exercise.title}` : exercise.title;
  await addCoins(ctx, { userId, amount: coinsAwarded, reason: 'activity', refId: id, label });
  if (xpAwarded > 0) await updateAccount(ctx, userId, { xp: account.xp + xpAwarded });

  const level = levelForXp(account.xp + xpAwarded);
  const newLevel = level > levelForXp(account.xp) ? level : null;
  return { ...result, id, completedAt, xpAwarded, newLevel, review };
};
