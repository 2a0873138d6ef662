create table group_invites (
  code text primary key,
  seq bigint generated always as identity,
  conversation_id uuid not null references conversations on delete cascade,
  created_by uuid not null references users on delete cascade,
  needs_approval boolean not null,
  expires_at timestamptz
);
create index on group_invites (conversation_id);
create index on group_invites (created_by);

-- Where somebody who is not a member stands with a group.
create table group_standings (
  seq bigint generated always as identity,
  conversation_id uuid not null references conversations on delete cascade,
  user_id uuid not null references users on delete cascade,
  standing text not null check (standing in ('asked', 'declined', 'removed')),
  primary key (conversation_id, user_id)
);
create index on group_standings (user_id);

create table listed_groups (
  conversation_id uuid primary key references conversations on delete cascade,
  seq bigint generated always as identity unique,
  description text not null,
  org_id uuid not null references organisations on delete cascade,
  listing_id uuid references opportunities on delete set null,
  listed_by uuid references users on delete set null,
  hidden boolean not null default false
);
create index on listed_groups (org_id, seq);
create index on listed_groups (listing_id);
create index on listed_groups (listed_by);

alter table reports
  drop constraint reports_target_type_check,
  add check (target_type in ('post', 'comment', 'user', 'message', 'listing', 'group'));

create table socket_tickets (
  ticket_hash text primary key,
  session_hash text not null references sessions on delete cascade,
  expires_at timestamptz not null
);
create index on socket_tickets (session_hash);
