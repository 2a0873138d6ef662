import type { ReportTargetType } from '@student-career/contract/console/reports';

export const OTHER_REASON = 'Something else';

const CONDUCT = ['Spam or scam', 'Harassment', 'Hate or violence', 'Sexual content'];

export const REPORT_REASONS: Record<ReportTargetType, string[]> = {
  listing: ['Scam or asks for money', 'No longer open', 'Wrong details', 'Not entry level', 'Discriminatory'],
  user: [...CONDUCT, 'Pretends to be someone'],
  post: CONDUCT,
  comment: CONDUCT,
  message: CONDUCT,
  group: [...CONDUCT, 'Pretends to be official'],
};
