import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import { listOf, text } from '../platform/fields';
import { convertedSchema } from './listings';
import { feeSchema, formatMoney } from './money';
import type { Fee } from './money';
import { rankSchema } from './ranking';

export const costEstimateSchema = object({
  /** Tuition and living for the whole program. Null unless every part of it is known. */
  total: feeSchema.nullable(),
  /** How it was worked out, or what is missing, one step a line. */
  steps: listOf(text),
});

export type CostEstimate = InferType<typeof costEstimateSchema>;

/** "from €10,000 a year", to follow other words. */
export const moneyInSentence = (fee: Fee): string =>
  formatMoney(fee).replace(/^(From|Up to)/, (lead) => lead.toLowerCase());

/** "About €44,000", "From €36,000". */
export const totalText = (total: Fee): string =>
  total.min === null || total.max === null ? formatMoney(total) : `About ${formatMoney(total)}`;

export const getProgramCosts = endpoint({
  method: 'GET',
  path: '/opportunities/:id/costs',
  summary:
    "A program's estimated tuition and living for the caller, with the university whose living costs it uses",
  response: costEstimateSchema.shape({
    /** The total in the currency of the caller's country. */
    converted: convertedSchema,
    university: rankSchema.shape({ city: text.nullable(), country: text.nullable() }),
  }),
});
