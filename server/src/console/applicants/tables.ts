import type { ApplicationStatus } from '@student-career/contract/applying/applications';
import type { Review } from '@student-career/contract/console/applicants';
import type { GeneratedAlways } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    /** One row for each application, with the same id. Triggers write all but the review. */
    applicants: Review & {
      id: GeneratedAlways<string>;
      opportunityId: GeneratedAlways<string>;
      orgId: GeneratedAlways<string>;
      seq: GeneratedAlways<number>;
      status: GeneratedAlways<ApplicationStatus>;
      boosted: GeneratedAlways<boolean>;
      sortYear: GeneratedAlways<number>;
    };
  }
}
