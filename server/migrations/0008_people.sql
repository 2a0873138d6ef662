-- Words without case or accents. In scripts that use no spaces, each character counts as a word.
create function folded_words(words text) returns text language sql immutable parallel safe
return regexp_replace(
  regexp_replace(
    translate(lower(normalize(regexp_replace(normalize(words, nfkd), '[\u0300-\u036f]', '', 'g'), nfc)), 'łøđı', 'lodi'),
    '[[:punct:]]', ' ', 'g'),
  '[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]', ' \& ', 'g');

create function searchable(words text) returns tsvector language sql immutable parallel safe
return to_tsvector('simple', folded_words(words));

-- Matches a searchable text in which each typed word starts some word.
create function starting_with(typed text) returns tsquery language sql immutable parallel safe
return regexp_replace(plainto_tsquery('simple', folded_words(typed))::text, '''( |$)', ''':*\1', 'g')::tsquery;

create index on users using gin (searchable(name));

create table follows (
  seq bigint generated always as identity,
  follower_id uuid not null references users on delete cascade,
  followee_id uuid not null references users on delete cascade,
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index on follows (follower_id, seq);
create index on follows (followee_id, seq);

create table blocks (
  seq bigint generated always as identity,
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id);
