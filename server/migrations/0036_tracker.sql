-- A student's own record of an application, wherever it was made. Nobody else reads it.
create table tracked (
  -- For an application made here, the application's id.
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  source text not null check (source in ('here', 'marked', 'own')),
  application_id uuid generated always as (case when source = 'here' then id end) stored
    references applications on delete cascade,
  opportunity_id uuid references opportunities on delete set null,
  title text not null,
  organisation text not null,
  url text,
  -- The listing's text when it was applied to.
  posting text not null default '',
  stage text not null
    check (stage in ('offer', 'interview', 'assessment', 'applied', 'accepted', 'rejected', 'withdrawn')),
  -- The list's order, highest first.
  stage_rank integer not null generated always as (array_position(
    array['withdrawn', 'rejected', 'accepted', 'applied', 'assessment', 'interview', 'offer'], stage)) stored,
  timeline jsonb not null,
  notes text not null default '',
  cv_url text references media (url) on delete set null,
  next_step text not null default '',
  next_step_on date,
  remind boolean not null default true,
  -- Whether its owner has changed it since it was made.
  edited boolean not null default false,
  -- Its listing's mark was taken back, and it stays because it was edited.
  unmarked boolean not null default false,
  applied_at timestamptz not null,
  -- The time of the timeline's last event.
  active_at timestamptz not null
);

insert into tracked (id, user_id, source, opportunity_id, title, organisation, url, posting, stage, timeline, notes,
  cv_url, applied_at, active_at)
select entry.id, user_id, source, opportunity_id,
  case when is_public or source = 'here' then title else 'A listing that you applied to' end,
  organisations.name, case when is_public then apply_url end,
  case when is_public then concat_ws(E'\n\n', nullif(description, ''), nullif(opportunities.requirements, '')) else '' end,
  stage, timeline, notes, cv_url, applied_at,
  coalesce((timeline -> -1 ->> 'at')::timestamptz, applied_at)
from (
  select id, user_id, 'here' as source, opportunity_id, '' as notes, cv_url, created_at as applied_at,
    case status when 'accepted' then 'offer' when 'submitted' then 'applied' when 'reviewed' then 'applied'
      else status end as stage,
    (select coalesce(jsonb_agg(jsonb_build_object(
        'event', case step ->> 'status' when 'accepted' then 'offer' when 'submitted' then 'applied'
          else step ->> 'status' end,
        'at', step -> 'at',
        'byOrganisation', step ->> 'status' in ('reviewed', 'accepted', 'rejected')) order by place), '[]')
      from jsonb_array_elements(timeline) with ordinality as steps (step, place)) as timeline
  from applications where user_id is not null
  union all
  select gen_random_uuid(), user_id, 'marked', opportunity_id, note, null, applied_at, 'applied',
    jsonb_build_array(jsonb_build_object('event', 'applied', 'byOrganisation', false,
      'at', to_char(applied_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')))
  from saved_listings where applied_at is not null
) as entry
join opportunities on opportunities.id = opportunity_id
join organisations on organisations.id = org_id
cross join lateral (
  select opportunities.status <> 'draft' and closed_by is distinct from 'moderator' as is_public) as standing
order by applied_at;

create index on tracked (user_id, stage_rank, seq) include (stage);
create index on tracked (user_id, next_step_on) where next_step_on is not null;
create index on tracked (next_step_on) where next_step_on is not null and remind;
create index on tracked (user_id, active_at) where stage in ('applied', 'assessment', 'interview');
create unique index one_marked_entry on tracked (user_id, opportunity_id) where source = 'marked';
create index on tracked (application_id) where application_id is not null;
create index on tracked (opportunity_id) where opportunity_id is not null;
create index on tracked (cv_url) where cv_url is not null;

create index on messages (((interview ->> 'applicationId')::uuid)) where interview ->> 'picked' is not null;
create view booked_meetings as
select id as message_id, conversation_id, (interview ->> 'applicationId')::uuid as application_id,
  (interview ->> 'picked')::timestamptz as starts_at, (interview ->> 'minutes')::integer as minutes,
  interview ->> 'place' as place
from messages where interview ->> 'picked' is not null;
