import { readFile } from 'node:fs/promises';

import type { CvReading } from '@student-career/contract/people/cv';

import { documentText } from './document-text';
import { readCvText } from './read';

export const readCvFile = async ({
  path,
  thisYear,
}: {
  path: string;
  thisYear: number;
}): Promise<CvReading> => readCvText(await documentText(await readFile(path)), thisYear);
