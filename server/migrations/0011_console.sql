-- A page's pictures are its editor's uploads, which go when that account does.
alter table organisations
  add foreign key (logo_url) references media (url) on delete set null,
  add foreign key (cover_url) references media (url) on delete set null;
create index on organisations (logo_url) where logo_url is not null;
create index on organisations (cover_url) where cover_url is not null;

create index on opportunities (org_id, status, seq);
create index on applications (opportunity_id) where status = 'submitted';
create index on users (created_at, id) where open_to_universities;

-- Applications that the owners' daily mail has yet to cover.
create table applicant_news (
  application_id uuid primary key references applications on delete cascade,
  in_inbox boolean not null default false
);

create function note_new_applicant() returns trigger language plpgsql as $$
begin
  insert into applicant_news (application_id) values (new.id);
  return null;
end $$;
create trigger note_new_applicant after insert on applications
  for each row execute function note_new_applicant();

create index on claims (seq) where status = 'pending';
create index on users (suspended_at, id) where suspended_at is not null;

-- People are kept by reference, so that a deleted account's name leaves the record too.
create table moderation_log (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  moderator_id uuid references users on delete set null,
  action text not null,
  person_id uuid references users on delete set null,
  subject text,
  reason text,
  created_at timestamptz not null
);
create index on moderation_log (person_id);

create index on reports (seq) where status = 'open';

-- What a moderator has hidden and not restored, by the report that shows what it was.
create table takedowns (
  report_id uuid primary key references reports on delete cascade,
  seq bigint generated always as identity unique,
  target_id uuid not null unique,
  created_at timestamptz not null
);
