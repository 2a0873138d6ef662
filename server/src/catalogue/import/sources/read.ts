import type { Source } from '@student-career/contract/catalogue/sources';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';

import type { Context } from '../../../platform/context';
import type { Tables } from '../../../platform/database/tables';

export const selectSources = (ctx: Context): SelectQueryBuilder<Tables, 'sources', Source> =>
  ctx.db
    .selectFrom('sources')
    .select(['id', 'orgId', 'lastRun', 'confirmedAt'])
    .select([
      sql<string>`coalesce(name, (select name from organisations where id = org_id))`.as('name'),
      sql<number>`(select count(*) from source_listings where source_id = sources.id)`.as('listings'),
      sql<boolean>`(quiet_at <= ${ctx.now()}) is true`.as('isQuiet'),
    ]);
