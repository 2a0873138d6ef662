alter table members add column muted_until timestamptz;

create table starred_messages (
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  message_id uuid not null references messages (id) on delete cascade,
  primary key (user_id, message_id)
);
create index on starred_messages (user_id, seq);
create index on starred_messages (message_id);

-- How far people had read when they left, without saying who they were.
create table former_members (
  conversation_id uuid not null references conversations on delete cascade,
  joined_seq integer not null,
  delivered_seq integer not null,
  seen_seq integer not null
);
create index on former_members (conversation_id, delivered_seq);

create function keep_receipts() returns trigger language plpgsql as $$
begin
  insert into former_members
  select conversation_id, joined_seq, delivered_seq, seen_seq from gone
  where delivered_seq > 0 and exists (select from conversations where id = conversation_id);
  return null;
end $$;
create trigger keep_receipts after delete on members
  referencing old table as gone for each statement execute function keep_receipts();
