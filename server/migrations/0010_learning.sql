create table activity_attempts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- Activities live in files, so this is a slug and not a reference.
  activity_id text not null,
  score integer not null check (score between 0 and 100),
  is_retake boolean not null,
  coins_awarded integer not null check (coins_awarded = 0 or not is_retake),
  -- For the first attempt at a challenge: when the next one of its kind may pay.
  counts_until timestamptz,
  completed_at timestamptz not null
);
create unique index one_paid_attempt on activity_attempts (user_id, activity_id) where not is_retake;
create index on activity_attempts (user_id, is_retake, counts_until);

create table subscriptions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid unique references users on delete set null,
  provider_customer_id text not null,
  status text not null check (status in ('active', 'past_due', 'canceled')),
  current_period_end timestamptz not null,
  coins_granted integer not null check (coins_granted between 0 and 50)
);

-- A receipt outlives its account, so that a new account cannot send it again.
create table receipts (
  hash text primary key,
  user_id uuid references users on delete set null
);
create index on receipts (user_id);
