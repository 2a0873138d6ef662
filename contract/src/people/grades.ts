import { object } from 'yup';
import type { InferType } from 'yup';

import { amount, choice } from '../platform/fields';

export const MAX_GPA = 4;

/** A British degree's classes, each as the lowest mark that earns it. */
export const UK_CLASSES = [
  { mark: 70, label: 'First' },
  { mark: 60, label: '2:1' },
  { mark: 50, label: '2:2' },
  { mark: 40, label: 'Third' },
] as const;

export const ukClassOf = (percent: number): string | undefined =>
  UK_CLASSES.find(({ mark }) => percent >= mark)?.label;

interface Scale {
  max: number;
  /** Grades with the GPA that each roughly equals, lowest first. Every university has a table of its own. */
  equivalents: [grade: number, gpa: number][];
}

/** The scales other than the 4-point GPA. */
// prettier-ignore
export const GRADE_SCALES = {
  five: { max: 5, equivalents: [[0, 0], [5, 4]] },
  ten: { max: 10, equivalents: [[0, 0], [5, 2], [7, 3], [9, 3.9], [10, 4]] },
  percent: { max: 100, equivalents: [[0, 0], [50, 1.7], [75, 3], [90, 3.9], [100, 4]] },
  uk: { max: 100, equivalents: [[0, 0], [40, 2.3], [50, 2.8], [60, 3.3], [70, 3.8], [100, 4]] },
} satisfies Record<string, Scale>;

export type GradeScale = keyof typeof GRADE_SCALES;

export const gradeSchema = object({
  scale: choice(Object.keys(GRADE_SCALES) as GradeScale[]),
  value: amount
    .label('Your grade')
    .min(0)
    .when('scale', ([scale], value) => {
      const { max = 100 } = (GRADE_SCALES as Record<string, Scale>)[scale as string] ?? {};
      return value.max(max, `Give your grade out of ${max}`);
    }),
}).default(undefined);

export type Grade = NonNullable<InferType<typeof gradeSchema>>;

export interface Graded {
  gpa: number | null;
  grade?: Grade | null;
}

/** A rough guide, so it never decides whether somebody qualifies. */
export const approximateGpa = ({ scale, value }: Grade): number => {
  const { equivalents } = GRADE_SCALES[scale];
  const [low, lowGpa] = equivalents.findLast(([grade]) => grade < value) ?? [0, 0];
  const [high, highGpa] = equivalents.find(([grade]) => grade > low) ?? [value, MAX_GPA];
  return Math.round((lowGpa + ((value - low) / (high - low)) * (highGpa - lowGpa)) * 10) / 10;
};

/** "3.6 of 4", "8.2 of 10", "78%" or "2:1 (UK)". */
export const gradeLabel = ({ gpa, grade }: Graded): string | null => {
  if (!grade) return gpa === null ? null : `${gpa} of ${MAX_GPA}`;
  const { scale, value } = grade;
  if (scale === 'uk') return `${ukClassOf(value) ?? `${value}%`} (UK)`;
  return scale === 'percent' ? `${value}%` : `${value} of ${GRADE_SCALES[scale].max}`;
};
