import { createReport } from '@student-career/contract/reports';
import type { ReportTarget } from '@student-career/contract/reports';

import { request } from '@/utils/http';

export const fileReport = async (target: ReportTarget, reason: string): Promise<void> => {
  await request(createReport, { body: { ...target, reason } });
};
