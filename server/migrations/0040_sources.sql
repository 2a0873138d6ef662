-- A feed whose every file is all that it offers: the operator's, by name, or an organisation's own.
create table sources (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  name text unique,
  org_id uuid unique references organisations on delete cascade,
  options jsonb not null default '{}',
  owner_id uuid references users on delete set null,
  ends_with_newline boolean not null default false,
  last_run jsonb,
  -- The last run that succeeded, and when the next one is overdue.
  confirmed_at timestamptz,
  quiet_at timestamptz,
  check (num_nonnulls(name, org_id) = 1)
);
create index on sources (owner_id);

create table source_listings (
  source_id uuid not null references sources on delete cascade,
  opportunity_id uuid not null references opportunities on delete cascade,
  primary key (source_id, opportunity_id)
);
create index on source_listings (opportunity_id);

-- A key ends when the account that made it stops being an owner.
create table feed_keys (
  org_id uuid primary key,
  user_id uuid not null references users on delete cascade,
  key_hash text not null unique,
  created_at timestamptz not null,
  foreign key (org_id, user_id) references organisation_owners on update cascade on delete cascade
);
create index on feed_keys (user_id);

alter table organisations add column size text;

-- Imports now wait only for those that touch the same organisations. The old table's rows lasted a minute.
drop table import_lease;
create table import_leases (
  holder uuid primary key,
  scopes text[] not null,
  held_until timestamptz not null,
  -- Servers move this on for as long as people are using them.
  gives_way_until timestamptz
);

-- False once its file has marked it inactive, or its source has dropped it.
alter table imported_listings add column is_active boolean not null default true;

-- A listing keeps the link and reference of the posting that it shows. A reference followed its link or file's name.
update imported_listings
set is_active = closed_by is distinct from 'source',
  identity = identity - '{links,references,site,file,posted}'::text[] || jsonb_build_object(
    'link', coalesce(identity->'links'->>0, ''),
    'reference', case
      when starts_with(identity->'references'->>0, coalesce(identity->'links'->>0, identity->>'file') || ' ')
      then substr(identity->'references'->>0, length(coalesce(identity->'links'->>0, identity->>'file')) + 2)
      else '' end,
    'places', case when locations = '[]' and work_mode = 'remote' and not stated ? 'workMode'
      then '["remote"]' else identity->'places' end,
    'variant', jsonb_strip_nulls(jsonb_build_object(
      'employmentType', employment_type,
      'degreeLevel', degree_level,
      'durationMonths', duration_months::text,
      'pay', pay->>'period'
    )) - array(select jsonb_object_keys(stated))
  )
from opportunities
where id = opportunity_id;
