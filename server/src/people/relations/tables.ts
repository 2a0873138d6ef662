import type { GeneratedAlways } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    follows: { seq: GeneratedAlways<number>; followerId: string; followeeId: string };
    blocks: { seq: GeneratedAlways<number>; blockerId: string; blockedId: string };
  }
}
