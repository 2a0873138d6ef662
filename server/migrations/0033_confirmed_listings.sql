-- When a source last offered the listing. It is rewritten only weekly, since search reads a changed row again.
alter table opportunities add column confirmed_at timestamptz;
