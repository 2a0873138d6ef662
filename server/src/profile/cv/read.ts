import type { CvReading } from '@student-career/contract/people/cv';

import { readEducation } from './education';
import { sortLines } from './sections';
import { readSkills } from './skills';

export const readCvText = (text: string, thisYear: number): CvReading => {
  const lines = sortLines(text);
  return { skills: readSkills(lines), ...readEducation(lines, thisYear) };
};
