create table reports (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  target_type text not null check (target_type in ('post', 'comment', 'user', 'message', 'listing')),
  target_id uuid not null,
  reporter_id uuid references users on delete set null,
  -- The snapshot holds the author's words, so it goes when their account does.
  author_id uuid references users on delete cascade,
  snapshot jsonb not null,
  reason text not null,
  status text not null default 'open' check (status in ('open', 'resolved')),
  created_at timestamptz not null
);
create unique index one_open_report on reports (target_type, target_id, reporter_id) where status = 'open';
create index on reports (reporter_id, created_at);
create index on reports (author_id);

-- Scholarship matches are read in this order.
create index on opportunities (coalesce(deadline, '9999-12-31'), id) where kind = 'scholarship' and status = 'open';

-- A program's estimate falls back on the living costs that other universities in its country state.
create index on organisations (country) where living_cost_per_year is not null;
