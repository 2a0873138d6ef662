import type { GeneratedAlways } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    /** Written by triggers only. */
    searchChanges: {
      opportunityId: GeneratedAlways<string>;
      arrival: GeneratedAlways<number>;
      isOpen: GeneratedAlways<boolean>;
      version: GeneratedAlways<string>;
    };
    hiddenFromSearch: {
      seq: GeneratedAlways<number>;
      userId: string;
      opportunityId: string | null;
      orgId: string | null;
    };
  }
}
