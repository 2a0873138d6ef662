import { readFile } from 'node:fs/promises';

import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test } from 'vitest';

import { knownMigrations } from '../platform/database/migrate';
import { shippedFile } from '../platform/files';

const MARKED_AS_APPLIED = `
  insert into users (name, created_at) values ('Mei', now());
  insert into organisations (type, name, name_key, created_at) values ('company', 'Acme', 'acme', now());
  insert into opportunities (org_id, kind, title, description, requirements, apply_url, status, closed_by, entry_level,
    countries, locations, remote_anywhere, deadline_recurs, facts, modules, languages, intakes, study_modes, created_at)
  select id, 'job', title, 'Text', '', 'https://example.org', given.status, closed_by, true,
    '{}', '[]', false, false, '[]', '{}', '{}', '{}', '{}', now()
  from organisations, (values ('Open', 'open', null), ('Draft', 'draft', null), ('Hidden', 'closed', 'moderator'))
    as given (title, status, closed_by);
  insert into saved_listings (user_id, opportunity_id, note, applied_at, saved_at)
  select users.id, opportunities.id, 'Mine', now(), now() from users, opportunities`;

test('earlier marks become entries with their notes, and copy nothing of a draft or a hidden listing', async () => {
  const database = new PGlite();
  onTestFinished(() => database.close());
  for (const name of await knownMigrations()) {
    if (name.endsWith('_tracker')) await database.exec(MARKED_AS_APPLIED);
    await database.exec(await readFile(shippedFile(`migrations/${name}.sql`), 'utf8'));
  }

  const { rows } = await database.query('select title, posting, url, notes from tracked order by title');
  const unnamed = { title: 'A listing that you applied to', posting: '', url: null, notes: 'Mine' };
  expect(rows).toEqual([
    unnamed,
    unnamed,
    { title: 'Open', posting: 'Text', url: 'https://example.org', notes: 'Mine' },
  ]);
});
