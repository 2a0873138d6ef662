create table screening_questions (
  opportunity_id uuid primary key references opportunities on delete cascade,
  questions text[] not null
);

-- Each answer with its question as it was asked.
alter table applications add column answers jsonb not null default '[]';

-- The organisation's side of an application: its private marks, and a narrow copy of what its list is searched,
-- filtered and sorted by. Triggers keep the copy current.
create table applicants (
  id uuid primary key references applications on delete cascade,
  opportunity_id uuid not null,
  org_id uuid not null,
  seq bigint not null,
  status text not null,
  boosted boolean not null,
  sort_name text collate "C" not null,
  -- 9999 where it is not known, so that those come last.
  sort_year integer not null,
  -- In lower case.
  skills text[] not null,
  words tsvector not null,
  shortlisted boolean not null default false,
  note text not null default ''
);

create function applicant_words(person users) returns tsvector language sql immutable
return searchable(concat_ws(' ', person.name, array_to_string(person.skills, ' ')));

create function copy_applicants(ids uuid[]) returns void language sql as $$
  insert into applicants as stored (id, opportunity_id, org_id, seq, status, boosted, sort_name, sort_year, skills, words)
  select applications.id, opportunity_id, received_by, applications.seq, status, boosted,
    coalesce(left(folded(person.name), 40), '~'), coalesce(person.graduation_year, 9999),
    array(select lower(skill) from unnest(person.skills) as skill), applicant_words(person)
  from applications left join users as person on person.id = user_id
  where applications.id = any(ids)
  order by applications.id
  on conflict (id) do update set (status, boosted, sort_name, sort_year, skills, words) =
    (excluded.status, excluded.boosted, excluded.sort_name, excluded.sort_year, excluded.skills, excluded.words)
$$;
select copy_applicants(array(select id from applications));

create function copy_new_applicants() returns trigger language plpgsql as $$
begin
  perform copy_applicants(array(select id from added));
  return null;
end $$;
create trigger copy_new_applicants after insert on applications referencing new table as added
  for each statement execute function copy_new_applicants();

create function copy_changed_applicants() returns trigger language plpgsql as $$
begin
  perform copy_applicants(array(
    select id from (select id, status, boosted, user_id from added
      except select id, status, boosted, user_id from removed) as changed));
  return null;
end $$;
create trigger copy_changed_applicants after update on applications referencing old table as removed new table as added
  for each statement execute function copy_changed_applicants();

create function copy_applicant_profile() returns trigger language plpgsql as $$
begin
  perform copy_applicants(array(select id from applications where user_id = new.id));
  return null;
end $$;
create trigger copy_applicant_profile after update of name, skills, graduation_year on users
  for each row execute function copy_applicant_profile();

-- Each order, for one listing and for a whole organisation.
create index on applicants (opportunity_id, boosted, seq);
create index on applicants (opportunity_id, status, boosted, seq);
create index on applicants (opportunity_id, sort_name, seq);
create index on applicants (opportunity_id, sort_year, seq);
create index on applicants (org_id, boosted, seq);
create index on applicants (org_id, status, boosted, seq);
create index on applicants (org_id, sort_name, seq);
create index on applicants (org_id, sort_year, seq);
create index on applicants (org_id, opportunity_id) where shortlisted;
create index on applicants using gin (words) with (gin_pending_list_limit = 64);
create index on applicants using gin (skills) with (gin_pending_list_limit = 64);

drop index applications_received_by_boosted_seq_idx, applications_received_by_status_boosted_seq_idx;
