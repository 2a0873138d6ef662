create table conversations (
  id uuid primary key default gen_random_uuid(),
  -- The two people's ids, in order. A group has a name instead.
  pair text unique,
  name text,
  is_group boolean not null generated always as (name is not null) stored,
  picture_url text references media (url) on delete set null,
  position integer not null default 0,
  last_message_seq integer not null default 0,
  active_at timestamptz not null,
  check ((pair is null) <> (name is null))
) with (fillfactor = 70);
create index on conversations (picture_url) where picture_url is not null;

create table members (
  conversation_id uuid not null references conversations on delete cascade,
  user_id uuid not null references users on delete cascade,
  invited_by uuid references users on delete set null,
  is_admin boolean not null default false,
  accepted boolean not null,
  joined_seq integer not null,
  read_seq integer not null,
  delivered_seq integer not null default 0,
  seen_seq integer not null default 0,
  emailed_seq integer not null default 0,
  pinned boolean not null default false,
  muted boolean not null default false,
  archived boolean not null default false,
  marked_unread boolean not null default false,
  primary key (conversation_id, user_id)
) with (fillfactor = 70);
create index on members (user_id);
create index on members (invited_by) where invited_by is not null;
create index on members (conversation_id) where archived;

-- Each time that somebody starts a conversation with, or adds to a group, people who do not know them.
create table approaches (
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null
);
create index on approaches (user_id, created_at);

-- The log, compacted: a change overwrites its message and moves `version` to the change's position.
create table messages (
  id uuid not null unique,
  serial bigint generated always as identity,
  conversation_id uuid not null references conversations on delete cascade,
  seq integer not null,
  version integer not null,
  author_id uuid references users on delete set null,
  client_id text,
  text text not null default '',
  words tsvector not null generated always as (searchable(text)) stored,
  image_url text references media (url) on delete set null,
  image_size jsonb,
  listing jsonb,
  interview jsonb,
  line jsonb,
  reply_to_seq integer,
  mentions uuid[] not null default '{}',
  reactions jsonb not null default '[]',
  forwarded boolean not null default false,
  pinned boolean not null default false,
  deleted boolean not null default false,
  edited_at timestamptz,
  created_at timestamptz not null,
  primary key (conversation_id, seq)
);
create unique index once_per_client_id on messages (author_id, conversation_id, client_id);
create index on messages (conversation_id, version) where version > seq;
create index on messages (conversation_id, seq) where mentions <> '{}';
create index on messages (conversation_id, seq) where pinned;
create index on messages (conversation_id, seq) where image_url is not null;
create index on messages (conversation_id, seq) where listing is not null;
create index on messages (image_url) where image_url is not null;
create index on messages using gin (reactions jsonb_path_ops) where reactions <> '[]';
create index on messages using gin (line jsonb_path_ops) where line is not null;
-- The sender who fills the pending list pays for emptying it, so it is kept short.
create index on messages using gin (words) with (gin_pending_list_limit = 64);
