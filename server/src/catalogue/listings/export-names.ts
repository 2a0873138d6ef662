import { sql } from 'kysely';

import { lookUp } from '../../platform/export-section';

/** What names the listing in an exported row's `opportunity_id`. A draft's title is private. */
export const LISTING_NAMES = {
  listing_title: sql`(select title from opportunities where id = own.opportunity_id and status <> 'draft')`,
  organisation_name: sql`(
    select name from opportunities join organisations on organisations.id = opportunities.org_id
    where opportunities.id = own.opportunity_id)`,
};

/** What names the organisation in its `org_id`. */
export const ORGANISATION_NAME = { organisation_name: lookUp('organisations', 'name', 'org_id') };
