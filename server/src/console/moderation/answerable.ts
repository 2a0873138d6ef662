import { sql } from 'kysely';

/**
 * The accounts that answer for what a row of `reports` names: its author or, since a listing has none,
 * the owners of its organisation.
 */
export const ANSWERABLE_IDS = sql<string[]>`array(
  select reports.author_id where reports.author_id is not null
  union all
  select owners.user_id from opportunities join organisation_owners as owners using (org_id)
  where reports.target_type = 'listing' and opportunities.id = reports.target_id
)`.as('answerableIds');

/** Among several owners, nothing tells who wrote a listing. */
export const authorAmong = (answerableIds: string[]): string | null =>
  answerableIds.length === 1 ? (answerableIds[0] ?? null) : null;
