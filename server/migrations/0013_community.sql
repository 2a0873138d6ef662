create table posts (
  id uuid primary key default gen_random_uuid(),
  -- No index starts with this, so that no plan can walk everybody's posts to find one author's.
  seq bigint generated always as identity,
  author_id uuid not null references users on delete cascade,
  text text not null,
  -- Not a foreign key: a repost and its note outlive the original.
  repost_of uuid,
  like_count integer not null default 0 check (like_count >= 0),
  comment_count integer not null default 0 check (comment_count >= 0),
  hidden boolean not null default false,
  created_at timestamptz not null
);
create index on posts (author_id, seq);

-- Twice the likes are worth a day of age. Time passing changes no post's heat, so an index can hold the ranking.
create function heat(likes integer, posted timestamptz) returns double precision language sql immutable parallel safe
return ln(likes) / ln(2) + date_part('epoch', posted at time zone 'UTC') / 86400;
create index on posts (heat(like_count, created_at)) where like_count > 1 and not hidden;

create table post_media (
  url text primary key references media (url) on delete cascade,
  post_id uuid not null references posts on delete cascade,
  position integer not null
);
create index on post_media (post_id);

create table post_likes (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (user_id, post_id)
);
create index on post_likes (post_id);

create table comments (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  post_id uuid not null references posts on delete cascade,
  author_id uuid not null references users on delete cascade,
  text text not null,
  hidden boolean not null default false,
  created_at timestamptz not null
);
create index on comments (post_id, seq);
create index on comments (author_id);

-- Triggers keep the counts, so they also hold when rows go by cascade with an account.
create function count_like() returns trigger language plpgsql as $$
begin
  update posts set like_count = like_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new.post_id, old.post_id);
  return null;
end $$;
create trigger count_like after insert or delete on post_likes for each row execute function count_like();

create function count_comment() returns trigger language plpgsql as $$
begin
  update posts set comment_count = comment_count + (new.hidden is false)::integer - (old.hidden is false)::integer
  where id = coalesce(new.post_id, old.post_id);
  return null;
end $$;
create trigger count_comment after insert or delete or update of hidden on comments
for each row execute function count_comment();
