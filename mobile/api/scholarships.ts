import { listScholarshipMatches } from '@student-career/contract/discovery/scholarships';

import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';

/** With `orgId`, only that organisation's. */
export const useScholarshipMatches = (orgId?: string): ListOf<typeof listScholarshipMatches> =>
  useList(listScholarshipMatches, { query: { orgId } }, { offline: true });
