import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    /** Filled by a trigger on applications. */
    applicantNews: { applicationId: string; inInbox: Generated<boolean> };
    /** Kept by triggers on applications. A listing has no row until its first. */
    applicantCounts: { opportunityId: string; orgId: string; applicants: number; unreviewed: number };
  }
}
