import type { Generated } from 'kysely';

declare module '../platform/database/tables' {
  interface Tables {
    /** Filled by a trigger on applications. */
    applicantNews: { applicationId: string; inInbox: Generated<boolean> };
  }
}
