-- Notifications of follows, likes, comments and reposts. Those that share a key gather in one until it is read.
alter table users add column community_notifications boolean not null default true;
alter table notifications add column batch_key text;
create unique index on notifications (batch_key) where not read and batch_key is not null;

-- Names are looked up when a notification is read, so none outlives an account.
create table notification_actors (
  seq bigint generated always as identity,
  notification_id uuid not null references notifications on delete cascade,
  actor_id uuid not null references users on delete cascade,
  source_id uuid not null,
  link text,
  primary key (actor_id, source_id)
);
create index on notification_actors (notification_id, seq);

create function drop_empty_notification() returns trigger language plpgsql as $$
begin
  delete from notifications where id = old.notification_id
    and not exists (select from notification_actors where notification_id = old.notification_id);
  return null;
end $$;
create trigger drop_empty_notification after delete on notification_actors
for each row execute function drop_empty_notification();

-- Reposts of a post that are not hidden.
alter table posts add column repost_count integer not null default 0 check (repost_count >= 0);
update posts set repost_count = counted.reposts
from (select repost_of, count(*) as reposts from posts where not hidden group by 1) as counted
where posts.id = counted.repost_of;

create function count_repost() returns trigger language plpgsql as $$
begin
  update posts set repost_count = repost_count + (new.hidden is false)::integer - (old.hidden is false)::integer
  where id = coalesce(new.repost_of, old.repost_of);
  return null;
end $$;
create trigger count_repost after insert or delete or update of hidden on posts
for each row execute function count_repost();

-- A suspended person's comments are not shown, so they leave the count as well.
alter table comments add column author_suspended boolean not null default false;
create index on comments (author_id, post_id);
drop index comments_author_id_idx;

create or replace function count_comment() returns trigger language plpgsql as $$
begin
  update posts set comment_count = comment_count
    + ((new.hidden or new.author_suspended) is false)::integer
    - ((old.hidden or old.author_suspended) is false)::integer
  where id = coalesce(new.post_id, old.post_id);
  return null;
end $$;
create or replace trigger count_comment after insert or delete or update of hidden, author_suspended on comments
for each row execute function count_comment();
update comments set author_suspended = true where author_id in (select id from users where suspended_at is not null);

create function mark_suspended_comments() returns trigger language plpgsql as $$
begin
  update comments set author_suspended = new.suspended_at is not null where author_id = new.id;
  return null;
end $$;
create trigger mark_suspended_comments after update of suspended_at on users
for each row execute function mark_suspended_comments();
