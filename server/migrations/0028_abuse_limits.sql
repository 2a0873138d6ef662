-- Addresses that reach one inbox have one mailbox: a +tag is ignored, and so are dots at Gmail.
-- An account with no address is a mailbox of its own.
create function mailbox_of(email text, user_id uuid) returns text language sql immutable parallel safe
return case
  when email is null then user_id::text
  when split_part(email, '@', 2) in ('gmail.com', 'googlemail.com')
    then replace(regexp_replace(email, '[+@].*', ''), '.', '') || '@gmail.com'
  else regexp_replace(email, '\+[^@]*', '')
end;
create index on users (mailbox_of(email, id));

create table daily_quotas (
  user_id uuid not null references users on delete cascade,
  name text not null,
  used integer not null,
  resets_at timestamptz not null,
  primary key (user_id, name)
);

-- The likes that count towards Trending: one for each mailbox, and none from the author's.
create table trending_votes (
  user_id uuid not null,
  post_id uuid not null,
  mailbox text not null,
  primary key (user_id, post_id),
  unique (post_id, mailbox),
  foreign key (user_id, post_id) references post_likes (user_id, post_id) on delete cascade
);
insert into trending_votes
select fan.id, posts.id, mailbox_of(fan.email, fan.id)
from post_likes
join posts on posts.id = post_likes.post_id
join users fan on fan.id = post_likes.user_id
join users author on author.id = posts.author_id
where mailbox_of(fan.email, fan.id) <> mailbox_of(author.email, author.id)
on conflict do nothing;

alter table posts add column vote_count integer not null default 0 check (vote_count >= 0);
update posts set vote_count = counted.votes
from (select post_id, count(*) as votes from trending_votes group by 1) as counted
where posts.id = counted.post_id;

create function count_vote() returns trigger language plpgsql as $$
begin
  update posts set vote_count = vote_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new.post_id, old.post_id);
  return null;
end $$;
create trigger count_vote after insert or delete on trending_votes for each row execute function count_vote();

drop index posts_heat_idx;
create index on posts (heat(vote_count, created_at), seq) where vote_count > 1 and not hidden;
create index on posts (author_id, heat(vote_count, created_at), seq) where vote_count > 1 and not hidden;

alter table reports
  add column can_hide boolean not null default true,
  add column auto_hidden boolean not null default false;
update reports set auto_hidden = true
where status = 'open' and target_id in (select id from posts where hidden except select target_id from takedowns);
create index on reports (target_id) where status = 'resolved';

-- People search no longer reads through everybody by name.
drop index users_name_id_idx;
