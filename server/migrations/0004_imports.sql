-- How a later import recognises a listing, and tells whether its source has changed.
create table imported_listings (
  opportunity_id uuid primary key references opportunities on delete cascade,
  identity jsonb not null,
  digest text not null
);

-- Other names that files have given a university, such as its acronym.
create table organisation_aliases (
  org_id uuid not null references organisations on delete cascade,
  key text not null,
  primary key (org_id, key)
);

create table import_lease (
  only_row boolean primary key default true check (only_row),
  holder uuid not null,
  held_until timestamptz not null
);
