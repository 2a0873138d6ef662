-- Without these, deleting an account, a listing, an organisation or a file reads a whole table.
create index on media_passes (media_id);
create index on media_passes (user_id);
create index on outgoing_mail (user_id);
create index on users (org_id) where org_id is not null;
create index on claims (org_id);
create index on claims (evidence_url) where evidence_url is not null;
create index on listing_views (opportunity_id);
create index on moderation_log (moderator_id);

-- Deleting an account also removes the kept answers that name it.
create function ids_in(answer jsonb) returns text[] language sql immutable parallel safe
return array(select (regexp_matches(answer::text, '[0-9a-f]{8}-[0-9a-f-]{27}', 'g'))[1]);
create index on idempotency_keys using gin (ids_in(response)) with (gin_pending_list_limit = 64)
  where response is not null;

-- Whether a person has applied to an organisation, however many applications either has.
create index on applications (user_id, received_by);

-- The console's counts, which would otherwise take longer with every applicant.
create table applicant_counts (
  opportunity_id uuid primary key references opportunities on delete cascade,
  org_id uuid not null,
  applicants integer not null,
  unreviewed integer not null
);
create index on applicant_counts (org_id);

create function is_live(status text) returns integer language sql immutable
return (status <> 'withdrawn')::integer;
create function is_unreviewed(status text, refunded boolean) returns integer language sql immutable
return (status = 'submitted' and not refunded)::integer;

insert into applicant_counts
select opportunity_id, received_by, sum(is_live(status)), sum(is_unreviewed(status, refunded))
from applications group by 1, 2;

-- These run once a statement, since closing a listing refunds all its applicants in one.
create function count_new_applicants() returns trigger language plpgsql as $$
begin
  insert into applicant_counts as counts
  select opportunity_id, received_by, sum(is_live(status)), sum(is_unreviewed(status, refunded))
  from added group by 1, 2 order by 1
  on conflict (opportunity_id) do update
  set applicants = counts.applicants + excluded.applicants, unreviewed = counts.unreviewed + excluded.unreviewed;
  return null;
end $$;
create trigger count_new_applicants after insert on applications referencing new table as added
  for each statement execute function count_new_applicants();

create function recount_applicants() returns trigger language plpgsql as $$
begin
  insert into applicant_counts as counts
  select opportunity_id, received_by, sum(sign * is_live(status)), sum(sign * is_unreviewed(status, refunded))
  from (select 1 as sign, * from added union all select -1, * from removed) as changes
  group by 1, 2
  having sum(sign * is_live(status)) <> 0 or sum(sign * is_unreviewed(status, refunded)) <> 0
  order by 1
  on conflict (opportunity_id) do update
  set applicants = counts.applicants + excluded.applicants, unreviewed = counts.unreviewed + excluded.unreviewed;
  return null;
end $$;
create trigger recount_applicants after update on applications referencing old table as removed new table as added
  for each statement execute function recount_applicants();

drop index applications_received_by_idx, applications_opportunity_id_idx1, applications_opportunity_id_idx2;
