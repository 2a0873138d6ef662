-- The change log that search indexes follow: one row for each listing that has ever been open, rewritten
-- by every change. Readers go by transaction id, since a sequence number can commit out of order.
create table search_changes (
  opportunity_id uuid primary key,
  -- The order in which listings were first published.
  arrival bigint generated always as identity,
  is_open boolean not null,
  version uuid not null default gen_random_uuid(),
  xid xid8 not null default pg_current_xact_id()
);
create index on search_changes (xid);

create function log_listing_change() returns trigger language plpgsql as $$
begin
  insert into search_changes (opportunity_id, is_open)
  values (coalesce(new.id, old.id), coalesce(new.status = 'open', false))
  on conflict (opportunity_id) do update set is_open = excluded.is_open, version = default, xid = default;
  return null;
end $$;

create trigger log_insert after insert on opportunities
  for each row when (new.status = 'open') execute function log_listing_change();
create trigger log_update after update on opportunities
  for each row when ('open' in (old.status, new.status)) execute function log_listing_change();
create trigger log_delete after delete on opportunities
  for each row when (old.status = 'open') execute function log_listing_change();

create function log_organisation_rename() returns trigger language plpgsql as $$
begin
  update search_changes set version = default, xid = default
  where opportunity_id in (select id from opportunities where org_id = new.id and status = 'open');
  return null;
end $$;

create trigger log_rename after update of name on organisations
  for each row when (old.name <> new.name) execute function log_organisation_rename();

insert into search_changes (opportunity_id, is_open)
select id, true from opportunities where status = 'open' order by seq;

create table hidden_from_search (
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  opportunity_id uuid references opportunities on delete cascade,
  org_id uuid references organisations on delete cascade,
  check (num_nonnulls(opportunity_id, org_id) = 1)
);
create unique index on hidden_from_search (user_id, coalesce(opportunity_id, org_id));
create index on hidden_from_search (opportunity_id);
create index on hidden_from_search (org_id);

create table saved_searches (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  name text not null,
  criteria jsonb not null,
  -- Both are arrivals in search_changes. A later listing is new.
  seen_up_to bigint not null,
  alerted_up_to bigint not null,
  created_at timestamptz not null
);
create index on saved_searches (user_id);
