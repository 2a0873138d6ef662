import { createReport } from '@student-career/contract/console/reports';
import type { ReportTarget } from '@student-career/contract/console/reports';

import { request } from '@/utils/network/http';

export const fileReport = async (target: ReportTarget, reason: string): Promise<void> => {
  await request(createReport, { body: { ...target, reason } });
};
