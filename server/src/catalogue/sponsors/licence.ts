// Both expressions are for a query that joins `opportunities` and `organisations`.
import type { Listing } from '@student-career/contract/catalogue/listings';
import { sql } from 'kysely';

import { probe } from '../../platform/database/conditions';

/** A licence is a fact about the employer, so a posting's own refusal wins. Samples are invented, and have none. */
const ENTRIES = sql`from sponsor_registers as register, lateral (
    select name from licensed_sponsors
    where country = register.country and key = sponsor_key(organisations.name_key) offset 0
  ) as sponsor
  where register.country = any(opportunities.countries)
    and opportunities.kind in ('job', 'internship')
    and coalesce(opportunities.visa, 'sponsors') = 'sponsors'
    and not organisations.is_sample`;

export const HAS_SPONSOR_LICENCE = probe(ENTRIES);

export const SPONSOR_LICENCE = sql<Listing['sponsorLicence']>`(
  select json_build_object('country', register.country, 'name', sponsor.name, 'registerDate', register.published_on)
  ${ENTRIES} order by array_position(opportunities.countries, register.country) limit 1)`;
