import type { InferType } from 'yup';

import { listingSummarySchema } from '../catalogue/listings';
import { endpoint } from '../platform/endpoint';
import { id, listOf, text } from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';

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
