import type { InferType } from 'yup';

import { listingSummarySchema } from '../catalogue/listings';
import { endpoint } from '../platform/endpoint';
import { listOf, text } from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';
import { reasonSchema } from './search';

export const MAX_RECOMMENDATIONS = 60;

export const recommendationSchema = listingSummarySchema.shape({
  /** Why it is offered, such as "Open to your country". */
  reasons: listOf(text),
  /** What stands in the way, or may: "For another level". */
  caution: reasonSchema.nullable(),
});

export type Recommendation = InferType<typeof recommendationSchema>;

export const listForYou = endpoint({
  method: 'GET',
  path: '/for-you',
  summary: `Up to ${MAX_RECOMMENDATIONS} current listings that suit you, each with its reasons`,
  query: pageQuery,
  response: pageOf(recommendationSchema),
});
