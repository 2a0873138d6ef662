create table organisations (
  id uuid primary key default gen_random_uuid(),
  type text not null check (type in ('university', 'company')),
  name text not null,
  name_key text not null,
  country text,
  city text,
  website text,
  logo_url text,
  cover_url text,
  about text not null default '',
  requirements text not null default '',
  ranking integer,
  tuition_per_year double precision,
  living_cost_per_year double precision,
  currency text,
  status text not null default 'published' check (status in ('draft', 'published')),
  drafted_by uuid references users on delete set null,
  answers jsonb,
  is_sample boolean not null default false,
  edited_at timestamptz,
  created_at timestamptz not null
);
create index on organisations (name_key);
create index on organisations (drafted_by) where drafted_by is not null;

alter table users add foreign key (org_id) references organisations on delete set null;

create table organisation_owners (
  org_id uuid not null references organisations on delete cascade,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (org_id, user_id)
);
create index on organisation_owners (user_id);

create table claims (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  org_id uuid not null references organisations on delete cascade,
  evidence_url text references media (url) on delete set null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  reason text,
  created_at timestamptz not null
);
create index on claims (user_id, seq);
create unique index one_pending_claim on claims (user_id, org_id) where status = 'pending';

create table opportunities (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  org_id uuid not null references organisations on delete cascade,
  kind text not null check (kind in ('job', 'internship', 'program', 'scholarship')),
  title text not null,
  description text not null,
  requirements text not null,
  employment_type text,
  entry_level boolean not null,
  degree_level text,
  basis text,
  min_gpa double precision,
  countries text[] not null,
  locations jsonb not null,
  work_mode text,
  remote_anywhere boolean not null,
  pay jsonb,
  tuition jsonb,
  award jsonb,
  money_note text,
  duration_months double precision,
  starts_on date,
  deadline date,
  deadline_recurs boolean not null,
  deadline_note text,
  time_zone text,
  posted_at timestamptz,
  subject text,
  min_years double precision,
  visa text,
  facts jsonb not null,
  modules text[] not null,
  languages text[] not null,
  intakes integer[] not null,
  study_modes text[] not null,
  apply_url text,
  status text not null check (status in ('draft', 'open', 'closed')),
  closed_by text check (closed_by in ('owner', 'moderator', 'source', 'time')),
  expires_at timestamptz,
  is_sample boolean not null default false,
  edited_at timestamptz,
  created_at timestamptz not null,
  check ((status = 'closed') = (closed_by is not null))
);
create index on opportunities (org_id, seq);
create index on opportunities (expires_at) where status = 'open';

create table saved_listings (
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  opportunity_id uuid not null references opportunities on delete cascade,
  note text not null default '',
  remind boolean not null default true,
  applied_at timestamptz,
  saved_at timestamptz not null,
  primary key (user_id, opportunity_id)
);
create index on saved_listings (opportunity_id);

create table listing_views (
  user_id uuid not null references users on delete cascade,
  opportunity_id uuid not null references opportunities on delete cascade,
  primary key (user_id, opportunity_id)
);
