import type { Timestamp } from '../../platform/database/tables';

declare module '../../platform/database/tables' {
  interface Tables {
    exportPasses: { tokenHash: string; sessionHash: string; expiresAt: Timestamp };
    deletedAccounts: { idHash: string };
  }
}
