import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import { probe } from '../../platform/database/conditions';

/**
 * From this moment an open listing is "probably closed": the term or year that it names has passed, or it is a
 * year old with no sign of life. An owner, who must renew it, is such a sign. So is a source that still offers it,
 * and a deadline settles the matter. Null where that moment never comes.
 */
export const STALE_FROM = sql<
  string | null
>`case when opportunities.deadline is null or deadline_recurs then least(
  ((jsonb_path_query_first(facts, '$[*] ? (@.topic == "timeframe").value') #>> '{}')::date + 1)::timestamp
    at time zone 'UTC',
  case when opportunities.kind <> 'program' and posted_at is not null
    and not ${probe(sql`from organisation_owners where org_id = opportunities.org_id`)}
  then greatest(posted_at + interval '1 year', confirmed_at + interval '14 days') end
) end`;

export const isProbablyClosed = (now: Date): RawBuilder<boolean> =>
  sql`coalesce(${STALE_FROM} <= ${now}, false)`;
