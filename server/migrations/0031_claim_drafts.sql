-- A corrected claim brings along the draft page that was started under the wrong name.
alter table claims add column draft_id uuid references organisations on delete set null;
create index on claims (draft_id);
