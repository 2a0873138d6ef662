import type { ActivitySummary } from '@student-career/contract/applying/learning';
import { DAY_MS, MINUTE_MS } from '@student-career/contract/platform/time';

import { isPremium } from '../../people/accounts/present';
import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import { nextDayEnd } from '../../platform/counted-day';
import { endOfDay, localDay, shifted } from '../../platform/local-time';
import { notFound, Refusal } from '../../platform/refusal';
import { catalogue } from './catalogue';
import { challengeId } from './challenges';
import type { Period } from './challenges';
import type { Exercise } from './exercises';

const PERIODS: Period[] = ['daily', 'monthly'];

/** A challenge begun just before midnight can still be handed in, and counts for its own day. */
const GRACE_MS = 15 * MINUTE_MS;

/** No time zone is still on the date of a challenge that ended longer ago. */
const REMEMBERED_MS = 3 * DAY_MS;

const WORDS_PER_MINUTE = 200;
const QUESTIONS_PER_MINUTE = 2;

interface FirstAttempt {
  activityId: string;
  score: number;
  coinsAwarded: number;
  countsUntil: string | null;
}

/** Where one account stands with learning. */
class Progress {
  constructor(
    private readonly ctx: Context,
    private readonly account: Account,
    /** The latest challenges come first. */
    private readonly attempts: FirstAttempt[],
  ) {}

  challenges(moment = this.ctx.now()): Exercise[] {
    return PERIODS.map((period) => {
      // A challenge that has paid stays the current one until its stored end, whatever the zone is by then.
      const last = this.lastOf(period);
      const id =
        last?.countsUntil && new Date(last.countsUntil) > moment
          ? last.activityId
          : challengeId(period, localDay(moment, this.account.timeZone));
      return catalogue(this.ctx).challenge(id);
    });
  }

  /** An activity that the account may play now and, for a challenge, when the next one may pay. */
  open(id: string): { exercise: Exercise; countsUntil: string | null } {
    const standing = catalogue(this.ctx).standing.find((exercise) => exercise.id === id);
    if (standing && this.isLocked(standing)) {
      throw new Refusal('PREMIUM_REQUIRED', 'Advanced modules and quizzes come with Premium.');
    }
    if (standing) return { exercise: standing, countsUntil: null };

    for (const moment of [this.ctx.now(), new Date(shifted(this.ctx.now(), -GRACE_MS))]) {
      const exercise = this.challenges(moment).find((challenge) => challenge.id === id);
      if (exercise) return { exercise, countsUntil: this.endOf(exercise, moment) };
    }
    if (!PERIODS.some((period) => id.startsWith(`${period}-`))) throw notFound('activity')();
    throw new Refusal('NOT_OPEN', 'That challenge is not running. The current one is in Learn.');
  }

  summarise(exercise: Exercise): ActivitySummary {
    const { questions, reading, ...facts } = exercise;
    const first = this.attempts.find((attempt) => attempt.activityId === exercise.id);
    const words = reading?.split(/\s+/).length ?? 0;
    return {
      ...facts,
      questionCount: questions.length,
      minutes: Math.ceil(words / WORDS_PER_MINUTE + questions.length / QUESTIONS_PER_MINUTE),
      locked: this.isLocked(exercise),
      completed: first ? { score: first.score, coinsAwarded: first.coinsAwarded } : null,
    };
  }

  private isLocked({ tier }: Exercise): boolean {
    return tier === 'advanced' && !isPremium(this.ctx, this.account);
  }

  private lastOf(period: Period): FirstAttempt | undefined {
    return this.attempts.find((attempt) => attempt.countsUntil && attempt.activityId.startsWith(period));
  }

  private endOf({ period, endsAt }: Exercise, moment: Date): string {
    const { timeZone } = this.account;
    return period === 'daily'
      ? nextDayEnd(moment, timeZone, this.lastOf(period)?.countsUntil ?? undefined)
      : endOfDay(String(endsAt), timeZone);
  }
}

const findFirstAttempts = (ctx: Context, userId: string, since: string) =>
  ctx.db
    .selectFrom('activityAttempts')
    .select(['activityId', 'score', 'coinsAwarded', 'countsUntil'])
    .where((eb) => eb.and({ userId, isRetake: false }))
    .where((eb) => eb('countsUntil', 'is', null).or('countsUntil', '>', since))
    .orderBy('countsUntil', 'desc')
    .execute();

/** Leaves out old challenges, so it stays as small after years of them. */
export const readProgress = async (ctx: Context, account: Account): Promise<Progress> =>
  new Progress(ctx, account, await findFirstAttempts(ctx, account.id, shifted(ctx.now(), -REMEMBERED_MS)));

export const readChallenges = async (ctx: Context, account: Account): Promise<ActivitySummary[]> => {
  const progress = await readProgress(ctx, account);
  return progress.challenges().map((challenge) => progress.summarise(challenge));
};
