-- A profile's count, which would otherwise take longer with every follower.
create table follower_counts (
  user_id uuid primary key references users on delete cascade,
  followers integer not null
);
insert into follower_counts select followee_id, count(*) from follows group by 1;

create function count_follower() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    insert into follower_counts as counts values (new.followee_id, 1)
    on conflict (user_id) do update set followers = counts.followers + 1;
  else
    -- A leaver's own count goes with them, and need not be lowered once for each follower first.
    update follower_counts set followers = followers - 1
    where user_id = old.followee_id and exists (select from users where id = old.followee_id);
  end if;
  return null;
end $$;
create trigger count_follower after insert or delete on follows for each row execute function count_follower();
