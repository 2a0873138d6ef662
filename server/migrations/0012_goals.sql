create table goals (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  category text not null check (category in ('personal', 'academic', 'career')),
  title text not null,
  description text not null default '',
  target_date date,
  status text not null default 'active' check (status in ('active', 'done', 'archived')),
  edit_times jsonb not null default '{}'
);
create index on goals (user_id, seq);

create table tasks (
  id uuid primary key,
  seq bigint generated always as identity,
  goal_id uuid not null references goals on delete cascade,
  user_id uuid not null references users on delete cascade,
  description text not null,
  due_date date,
  done boolean not null default false,
  done_at timestamptz,
  edit_times jsonb not null default '{}'
);
create index on tasks (goal_id, seq);
create index on tasks (user_id);

-- Ids come from devices, so a late copy of a request could otherwise bring back what was deleted.
create table deleted_goal_items (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  primary key (user_id, id)
);
