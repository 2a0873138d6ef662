import { listScholarshipMatches } from '@student-career/contract/discovery/scholarships';

import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';

/** Those that fit come first. With `programId`, only those that could fund that program. */
export const useScholarshipMatches = (programId?: string): ListOf<typeof listScholarshipMatches> =>
  useList(listScholarshipMatches, { query: { programId, grouped: true } }, { offline: true });
