import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import { choice, integer, listOf, text } from '../platform/fields';
import { EDUCATION_LEVELS } from './accounts';

/** Null is what the CV does not make clear. All but `degree` are fields of the profile, and within their limits. */
export const cvReadingSchema = object({
  skills: listOf(text),
  /** The highest one, finished or not, as the CV names it. The rest describe that degree. */
  degree: text.nullable(),
  educationLevel: choice(EDUCATION_LEVELS).nullable(),
  fieldOfStudy: text.nullable(),
  university: text.nullable(),
  graduationYear: integer.nullable(),
});

export type CvReading = InferType<typeof cvReadingSchema>;

export const readCv = endpoint({
  method: 'POST',
  path: '/me/read-cv',
  summary: 'Suggest skills and studies from a PDF, DOCX or ODT that you uploaded. Nothing is stored',
  body: object({ cvUrl: text.max(200) }),
  response: cvReadingSchema,
});
