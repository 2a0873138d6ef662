import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import { flag, id, integer } from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';
import { recommendationSchema } from './for-you';

export const scholarshipMatchSchema = recommendationSchema.shape({
  /** It also fits their nationality, level, field and destination. */
  fits: flag,
});

export type ScholarshipMatch = InferType<typeof scholarshipMatchSchema>;

export const listScholarshipMatches = endpoint({
  method: 'GET',
  path: '/scholarships/matches',
  summary: 'The open scholarships that match the profile and are not hidden, the soonest deadline first',
  query: pageQuery.shape({
    orgId: id.optional(),
    /** Only those that could fund this program. */
    programId: id.optional(),
    /** Those that fit come first, and those that are probably closed last. */
    grouped: flag.optional(),
  }),
  response: pageOf(scholarshipMatchSchema).shape({ total: integer, fitting: integer }),
});
