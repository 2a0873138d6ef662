import type { Goal } from '@student-career/contract/goals/goals';

export const CATEGORY_LABELS: Record<Goal['category'], string> = {
  personal: 'Personal',
  academic: 'Academic',
  career: 'Career',
};
