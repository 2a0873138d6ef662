-- Owners can also search by university and field, for as long as the application stands.
create function applicant_profile(person users, status text)
returns table (sort_name text, sort_year integer, skills text[], words tsvector) language sql stable as $$
  select coalesce(left(folded(person.name), 40), '~'), coalesce(person.graduation_year, 9999),
    array(select lower(skill) from unnest(person.skills) as skill),
    searchable(concat_ws(' ', person.name, array_to_string(person.skills, ' '),
      case when status <> 'withdrawn' then person.university || ' ' || person.field_of_study end))
$$;

create or replace function copy_applicants(ids uuid[]) returns void language sql as $$
  insert into applicants as stored (id, opportunity_id, org_id, seq, status, boosted, sort_name, sort_year, skills, words)
  select applications.id, opportunity_id, received_by, applications.seq, status, boosted, profile.*
  from applications left join users as person on person.id = user_id
  cross join applicant_profile(person, status) as profile
  where applications.id = any(ids)
  order by applications.id
  on conflict (id) do update set (status, boosted, sort_name, sort_year, skills, words) =
    (excluded.status, excluded.boosted, excluded.sort_name, excluded.sort_year, excluded.skills, excluded.words)
$$;

-- It leaves the status alone, which another transaction may be changing.
create or replace function copy_applicant_profile() returns trigger language plpgsql as $$
begin
  update applicants set (sort_name, sort_year, skills, words) = (select * from applicant_profile(new, status))
  where id = any(array(select id from applications where user_id = new.id));
  return null;
end $$;
drop function applicant_words;

create or replace trigger copy_applicant_profile
  after update of name, skills, graduation_year, university, field_of_study on users
  for each row execute function copy_applicant_profile();
