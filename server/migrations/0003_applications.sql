create table applications (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid references users on delete set null,
  opportunity_id uuid not null references opportunities,
  cover_note text not null,
  cv_url text references media (url) on delete set null,
  coin_cost integer not null check (coin_cost > 0),
  boosted boolean not null,
  status text not null check (status in ('submitted', 'reviewed', 'accepted', 'rejected', 'withdrawn')),
  refunded boolean not null default false,
  timeline jsonb not null,
  answered_at timestamptz,
  created_at timestamptz not null
);
create unique index one_live_application on applications (user_id, opportunity_id) where status <> 'withdrawn';
create index on applications (user_id, seq);
create index on applications (user_id, created_at);
create index on applications (opportunity_id, boosted, seq);
create index on applications (cv_url) where cv_url is not null;

-- The day that an account's applications are being counted in.
create table allowance_days (
  user_id uuid primary key references users on delete cascade,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  extra_slots integer not null default 0
);
