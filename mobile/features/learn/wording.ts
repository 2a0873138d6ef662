import { levelForXp, xpForLevel } from '@student-career/contract/applying/economy';
import type { ActivitySummary } from '@student-career/contract/applying/learning';

import { dotted, numeral, plural } from '@/utils/wording/words';

/** "Level 3 · 380 XP to go". */
export const levelText = (xp: number): string => {
  const level = levelForXp(xp);
  return dotted(`Level ${level}`, `${numeral(xpForLevel(level + 1) - xp)} XP to go`);
};

/** "5 questions · 3 min". */
export const effortText = ({ questionCount, minutes }: ActivitySummary): string =>
  dotted(plural(questionCount, 'question'), `${minutes}\u00a0min`);

export const rewardText = ({ type, coinReward }: ActivitySummary): string =>
  `${type === 'questionnaire' ? '' : 'Up to '}${coinReward} coins`;

export const termsOfPlay = ({ type, completed, coinReward, xpReward }: ActivitySummary): string => {
  if (completed) {
    return `Your first attempt earned ${plural(completed.coinsAwarded, 'coin')}. Another is practice, and pays nothing.`;
  }
  const reward = `${coinReward} coins and ${xpReward} XP`;
  return type === 'questionnaire'
    ? `There are no wrong answers, and yours are not stored. Finishing earns ${reward}.`
    : `Earn up to ${reward}, by your score. Only your first attempt pays.`;
};
