-- Changes whenever somebody joins or leaves, by whatever route, so a server can tell that its copy of the members is current.
alter table conversations add column roster_version integer not null default 0;

create function count_roster_change() returns trigger language plpgsql as $$
begin
  update conversations set roster_version = roster_version + 1 where id in (select conversation_id from changed);
  return null;
end $$;

create trigger count_joining after insert on members
  referencing new table as changed for each statement execute function count_roster_change();
create trigger count_leaving after delete on members
  referencing old table as changed for each statement execute function count_roster_change();

-- The server empties the pending list in the background. A sender does so only if that falls behind.
alter index messages_words_idx set (gin_pending_list_limit = 1024);
