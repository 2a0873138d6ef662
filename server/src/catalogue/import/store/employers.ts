import { sql } from 'kysely';

import { toJson } from '../../../platform/database/tables';
import type { Run } from '../import-listings';
import type { Employer } from '../listings/employer';

const BATCH_SIZE = 200;

/** Fills the gaps in company pages that no owner has edited. */
export const saveEmployers = (
  { paced, step }: Run,
  employers: (Employer & { id: string })[],
): Promise<void> =>
  paced(employers, BATCH_SIZE, (batch) =>
    step(({ db }) =>
      sql`
        update organisations as page
        set website = coalesce(page.website, given.website), size = coalesce(page.size, given.size),
          about = coalesce(nullif(page.about, ''), given.about)
        from json_to_recordset(${toJson(batch)}) as given(id uuid, website text, size text, about text)
        where page.id = given.id and page.type = 'company' and page.edited_at is null
          and (page.website is null and given.website is not null or page.size is null and given.size is not null
            or page.about = '' and given.about <> '')`.execute(db),
    ),
  );
