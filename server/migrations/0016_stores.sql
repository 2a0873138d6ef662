create table store_purchases (
  user_id uuid not null references users on delete cascade,
  store text not null check (store in ('app-store', 'app-store-sandbox', 'play')),
  reference text not null,
  status text not null check (status in ('active', 'past_due', 'canceled')),
  premium_until timestamptz not null,
  check_at timestamptz,
  primary key (user_id, store, reference)
);
create index on store_purchases (check_at);

alter table subscriptions add column granted_until timestamptz;

-- A grant outlives its account until Apple has been told to revoke it.
create table apple_grants (
  refresh_token text primary key,
  client_id text not null,
  user_id uuid unique references users on delete set null
);
