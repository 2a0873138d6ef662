import type { Json, Timestamp } from '../../platform/database/tables';
import type { Identity } from './matching/identity';

declare module '../../platform/database/tables' {
  interface Tables {
    importedListings: { opportunityId: string; identity: Json<Identity>; digest: string };
    organisationAliases: { orgId: string; key: string };
    importLease: { holder: string; heldUntil: Timestamp };
  }
}
