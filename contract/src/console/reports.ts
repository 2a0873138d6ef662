import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import { choice, id, instant, text, typed } from '../platform/fields';

export const REPORT_TARGETS = ['post', 'comment', 'user', 'message', 'listing', 'group'] as const;
export const MAX_REASON_LENGTH = 1000;

export type ReportTargetType = (typeof REPORT_TARGETS)[number];

const targetSchema = object({ targetType: choice(REPORT_TARGETS), targetId: id });

export const reportSchema = targetSchema.shape({
  id,
  reason: text,
  status: choice(['open', 'resolved']),
  createdAt: instant,
});

export type ReportTarget = InferType<typeof targetSchema>;
export type Report = InferType<typeof reportSchema>;

export const createReport = endpoint({
  method: 'POST',
  path: '/reports',
  summary: 'Report something that you can see. Reporting it again replaces the reason of your open report',
  body: targetSchema.shape({ reason: typed('The reason', MAX_REASON_LENGTH).required('Give a reason') }),
  response: reportSchema,
});
