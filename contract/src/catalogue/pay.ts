import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import { amount, integer } from '../platform/fields';

/** Amounts are the middles of the listings' ranges, in the currency and period of the listing's own pay. */
export const payComparisonSchema = object({
  listings: integer,
  employers: integer,
  own: amount,
  lowerQuartile: amount,
  median: amount,
  upperQuartile: amount,
});

export type PayComparison = InferType<typeof payComparisonSchema>;

export const comparePay = endpoint({
  method: 'GET',
  path: '/opportunities/:id/pay',
  summary: 'What other employers pay for open listings of the same kind, field, level and country',
  response: object({ comparison: payComparisonSchema.nullable() }),
});
