import type { InferType } from 'yup';

import { endpoint } from './endpoint';
import { id, listOf, text } from './fields';
import { listingSummarySchema } from './listings';
import { pageOf, pageQuery } from './paging';

export const scholarshipMatchSchema = listingSummarySchema.shape({
  /** Why it matches, such as "Open to your country". Never empty. */
  reasons: listOf(text),
});

export type ScholarshipMatch = InferType<typeof scholarshipMatchSchema>;

export const listScholarshipMatches = endpoint({
  method: 'GET',
  path: '/scholarships/matches',
  summary: 'The open scholarships that match the profile, the soonest deadline first',
  query: pageQuery.shape({ orgId: id.optional() }),
  response: pageOf(scholarshipMatchSchema),
});
