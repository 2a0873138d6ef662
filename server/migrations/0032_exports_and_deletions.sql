create table export_passes (
  token_hash text primary key,
  session_hash text not null references sessions on delete cascade,
  expires_at timestamptz not null
);
create index on export_passes (session_hash);

-- Lets a device that still holds an account's data learn that it must erase it, however late it asks.
create table deleted_accounts (id_hash text primary key);
