create index universities_by_ranking on organisations (coalesce(ranking::float8, 1e18), name_key, id)
  where type = 'university' and status = 'published';

create table saved_universities (
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  org_id uuid not null references organisations on delete cascade,
  primary key (user_id, org_id)
);
create index on saved_universities (org_id);

create index open_programs on opportunities (org_id, expires_at) where kind = 'program' and status = 'open';
