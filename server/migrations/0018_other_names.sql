-- What imported files call a university besides the name on its page, such as a translation.
create table organisation_names (
  org_id uuid not null references organisations on delete cascade,
  name_key text not null,
  primary key (name_key, org_id)
);
create index on organisation_names (org_id);
