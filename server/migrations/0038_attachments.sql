-- A message's image, listing and interview become a list of attachments.
drop view if exists booked_meetings;
alter table messages
  drop column words,
  add column attachments jsonb not null default '[]',
  add column attachment_text text not null default '',
  add column has_links boolean not null default false;

update messages set
  attachments =
    case when image_url is null then '[]' else jsonb_build_array(jsonb_build_object(
      'kind', 'image', 'url', image_url, 'width', image_size->'width', 'height', image_size->'height')) end
    || case when listing is null then '[]' else jsonb_build_array(listing || '{"kind": "listing"}') end
    || case when interview is null then '[]' else jsonb_build_array(jsonb_build_object(
      'kind', 'meeting', 'title', interview->'title', 'minutes', interview->'minutes', 'place', interview->'place',
      'application', jsonb_build_object('id', interview->'applicationId', 'orgName', interview->'orgName'),
      'options', (
        select jsonb_agg(jsonb_build_object('start', slot, 'userIds', '[]'::jsonb) order by slot)
        from jsonb_array_elements_text(interview->'slots') as slot),
      'picked', interview->'picked', 'sequence', 0, 'cancelled', false)) end,
  attachment_text = concat_ws(' ', listing->>'title', listing->>'orgName', interview->>'title', interview->>'place')
where image_url is not null or listing is not null or interview is not null;

update messages set has_links = true
where text ~* '(https?://|\mwww\.)\S|[a-z0-9]\.(com|org|net|edu|gov|io|co|ac)\M|[a-z0-9]\.[a-z]{2}/';

-- The uploads that each message's attachments name. Its foreign key keeps them from being swept away.
create table message_uploads (
  message_id uuid not null references messages (id) on delete cascade,
  url text not null references media (url) on delete cascade,
  primary key (message_id, url)
);
create index on message_uploads (url);
insert into message_uploads select id, image_url from messages where image_url is not null;

create function list_message_uploads() returns trigger language plpgsql as $$
begin
  delete from message_uploads where message_id = new.id;
  insert into message_uploads
  select distinct new.id, attachment->>'url' from jsonb_array_elements(new.attachments) as attachment
  where attachment ? 'url';
  return null;
end $$;
create trigger list_new_uploads after insert on messages
  for each row when (new.attachments <> '[]') execute function list_message_uploads();
create trigger list_changed_uploads after update of attachments on messages
  for each row when (jsonb_path_query_array(new.attachments, '$[*].url') <> jsonb_path_query_array(old.attachments, '$[*].url'))
  execute function list_message_uploads();

alter table messages
  drop column image_url,
  drop column image_size,
  drop column listing,
  drop column interview,
  add column words tsvector not null generated always as (searchable(text || ' ' || attachment_text)) stored;

create function meeting_start(attachments jsonb) returns text language sql immutable parallel safe
return jsonb_path_query_first(attachments, '$[*] ? (@.kind == "meeting").picked') #>> '{}';

create index messages_words_idx on messages using gin (words) with (gin_pending_list_limit = 1024);
create index on messages (conversation_id, seq) where attachments <> '[]';
create index on messages (conversation_id, seq) where has_links;
create index on messages using gin (attachments jsonb_path_ops) with (fastupdate = off) where attachments <> '[]';
create index on messages (conversation_id) where attachments @> '[{"kind": "meeting"}]';
create index on messages (meeting_start(attachments)) where attachments @> '[{"kind": "meeting"}]';

create function meeting_application(attachments jsonb) returns uuid language sql immutable parallel safe
return (jsonb_path_query_first(attachments, '$[*] ? (@.kind == "meeting").application.id') #>> '{}')::uuid;
create index on messages (meeting_application(attachments)) where attachments @> '[{"kind": "meeting"}]';

-- The interviews whose time is settled, for the tracker.
create view booked_meetings as
select id as message_id, conversation_id, meeting_application(attachments) as application_id,
  meeting_start(attachments)::timestamptz as starts_at,
  jsonb_path_query_first(attachments, '$[*] ? (@.kind == "meeting").minutes')::integer as minutes,
  jsonb_path_query_first(attachments, '$[*] ? (@.kind == "meeting").place') #>> '{}' as place
from messages
where attachments @> '[{"kind": "meeting"}]'
  and meeting_application(attachments) is not null and meeting_start(attachments) is not null;
