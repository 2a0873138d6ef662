-- "1201-1400" or "1401+", where a ranking gives a band. `ranking` is then its first place.
alter table organisations add column ranking_band text;

-- A band used to be stored as its first place. It shows as many universities on a place such as 1,201, with
-- nobody after them until the next such place.
update organisations set ranking_band = place || coalesce('-' || next_place - 1, '+')
from (
  select ranking as place, count(*) as sharing, lead(ranking) over (order by ranking) as next_place
  from organisations where ranking is not null and edited_at is null and not is_sample group by ranking
) as places
where ranking = place and edited_at is null and not is_sample and place % 10 = 1
  and case when next_place is null then sharing >= 20 else sharing >= 5 and next_place % 10 = 1 end;

-- Links to a page that was merged into another lead to that one.
create table merged_organisations (
  id uuid primary key,
  org_id uuid not null references organisations on delete cascade
);
create index on merged_organisations (org_id);

-- Stored universities are checked for duplicates once, in the background.
alter table installation add column universities_merged boolean not null default true;
update installation set universities_merged = false;

-- Points every foreign key at another organisation, so that a new table needs no code to survive a merge.
-- A row that the other has already, such as a bookmark on both, stays behind.
create function move_to_organisation(from_id uuid, to_id uuid) returns void language plpgsql as $$
declare
  link record;
  found_row tid;
begin
  for link in
    select conrelid::regclass as table_name, attname as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'organisations'::regclass
  loop
    for found_row in execute
      format('select ctid from %s where %I = $1 for no key update', link.table_name, link.column_name) using from_id
    loop
      begin
        execute format('update %s set %I = $1 where ctid = $2', link.table_name, link.column_name)
          using to_id, found_row;
      exception when unique_violation then null;
      end;
    end loop;
  end loop;
end $$;

-- A merge changes applications' received_by, so a listing's old and new rows can name two organisations.
create or replace function recount_applicants() returns trigger language plpgsql as $$
begin
  insert into applicant_counts as counts
  select opportunity_id, (array_agg(received_by order by sign desc))[1],
    sum(sign * is_live(status)), sum(sign * is_unreviewed(status, refunded))
  from (select 1 as sign, * from added union all select -1, * from removed) as changes
  group by 1
  having sum(sign * is_live(status)) <> 0 or sum(sign * is_unreviewed(status, refunded)) <> 0
  order by 1
  on conflict (opportunity_id) do update
  set applicants = counts.applicants + excluded.applicants, unreviewed = counts.unreviewed + excluded.unreviewed;
  return null;
end $$;
