create table installation (
  only_row boolean primary key default true check (only_row),
  mode text not null check (mode in ('local', 'production'))
);

create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  apple_subject text unique,
  role text not null default 'student' check (role in ('student', 'professional', 'educator', 'moderator')),
  name text not null default '',
  country text,
  education_level text,
  interests text[] not null default '{}',
  skills text[] not null default '{}',
  graduation_year integer,
  gpa double precision,
  need_flag boolean not null default false,
  time_zone text not null default 'UTC',
  avatar_url text,
  premium_until timestamptz,
  coins integer not null default 0 check (coins >= 0),
  xp integer not null default 0 check (xp >= 0),
  org_id uuid,
  verified boolean not null default false,
  email_application_updates boolean not null default true,
  email_unread_messages boolean not null default true,
  read_receipts boolean not null default true,
  group_invites text not null default 'anyone',
  open_to_universities boolean not null default false,
  is_sample boolean not null default false,
  suspended_at timestamptz,
  created_at timestamptz not null
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  last_used_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_links (
  seq bigint generated always as identity,
  token_hash text primary key,
  code_hash text not null,
  email text not null,
  wrong_tries integer not null default 0,
  spent boolean not null default false,
  created_at timestamptz not null
);
create index on sign_in_links (email, seq);

create table apple_nonces (
  nonce_hash text primary key,
  created_at timestamptz not null
);

create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  request_hash text not null,
  response jsonb,
  created_at timestamptz not null,
  primary key (user_id, key)
);

create table coin_transactions (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  amount integer not null check (amount <> 0),
  reason text not null check (reason in ('activity', 'apply', 'boost', 'redeem', 'premium_grant', 'refund')),
  ref_id text,
  label text not null,
  created_at timestamptz not null
);
create index on coin_transactions (user_id, seq);
create unique index one_refund_each on coin_transactions (ref_id) where reason = 'refund';

-- The only writer of users.coins, so a balance cannot part from its ledger.
create function post_to_balance() returns trigger language plpgsql as $$
begin
  update users set coins = coins + new.amount where id = new.user_id;
  return null;
end $$;
create trigger post_to_balance after insert on coin_transactions for each row execute function post_to_balance();

create table media (
  id uuid primary key,
  url text not null unique generated always as ('/media/' || id::text) stored,
  owner_id uuid not null references users on delete cascade,
  type text not null check (type in ('image', 'video', 'clip', 'document')),
  mime_type text not null,
  name text not null,
  bytes integer not null,
  width integer,
  height integer,
  duration_sec integer,
  is_public boolean not null default false,
  created_at timestamptz not null
);
create index on media (owner_id, created_at);

create table media_passes (
  token_hash text primary key,
  media_id uuid not null references media on delete cascade,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  title text not null,
  body text not null,
  link text,
  once_key text,
  read boolean not null default false,
  created_at timestamptz not null,
  unique (user_id, once_key)
);
create index on notifications (user_id, seq);
create index on notifications (user_id) where not read;

create table outgoing_mail (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  subject text not null,
  body text not null,
  tries integer not null default 0,
  due_at timestamptz not null
);
create index on outgoing_mail (due_at);
