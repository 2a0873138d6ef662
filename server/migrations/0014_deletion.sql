-- A file cannot be removed in a transaction, so the wish to remove it is committed instead.
create table discarded_files (id uuid primary key);
create function discard_file() returns trigger language plpgsql as $$
begin
  insert into discarded_files values (old.id);
  return null;
end $$;
create trigger discard_file after delete on media for each row execute function discard_file();
