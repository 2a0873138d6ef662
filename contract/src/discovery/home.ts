import { object } from 'yup';
import type { InferType } from 'yup';

import { allowanceSchema } from '../applying/applications';
import { activitySummarySchema } from '../applying/learning';
import { endpoint } from '../platform/endpoint';
import { integer, listOf } from '../platform/fields';
import { recommendationSchema } from './for-you';
import { scholarshipMatchSchema } from './scholarships';

export const homeSchema = object({
  allowance: allowanceSchema,
  coins: integer,
  xp: integer,
  /** The daily one, then the monthly one. */
  challenges: listOf(activitySummarySchema),
  /** The first of /for-you. */
  matches: listOf(recommendationSchema),
  scholarships: listOf(scholarshipMatchSchema),
});

export type Home = InferType<typeof homeSchema>;

export const getHome = endpoint({
  method: 'GET',
  path: '/home',
  summary: 'Everything on the Home screen',
  response: homeSchema,
});
