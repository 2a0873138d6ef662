import { object } from 'yup';
import type { InferType } from 'yup';

import { allowanceSchema } from '../applying/applications';
import { activitySummarySchema } from '../applying/learning';
import { listingSummarySchema } from '../catalogue/listings';
import { endpoint } from '../platform/endpoint';
import { integer, listOf } from '../platform/fields';
import { scholarshipMatchSchema } from './scholarships';

export const homeSchema = object({
  allowance: allowanceSchema,
  coins: integer,
  xp: integer,
  /** The daily one, then the monthly one. */
  challenges: listOf(activitySummarySchema),
  matches: listOf(listingSummarySchema),
  scholarships: listOf(scholarshipMatchSchema),
});

export type Home = InferType<typeof homeSchema>;

export const getHome = endpoint({
  method: 'GET',
  path: '/home',
  summary: 'Everything on the Home screen',
  response: homeSchema,
});
