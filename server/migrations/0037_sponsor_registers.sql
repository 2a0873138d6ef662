-- A government's list of the employers that may sponsor work visas. Each country has one, replaced whole.
create table sponsor_registers (
  country text primary key,
  published_on date not null
);

create table licensed_sponsors (
  country text not null references sponsor_registers on delete cascade,
  key text not null,
  name text not null,
  primary key (country, key)
);

-- An organisation's name_key without its legal form or a last "UK". Any other difference means another employer.
create function sponsor_key(name_key text) returns text language sql immutable
return replace(
  regexp_replace(name_key, '( (ltd|limited|plc|p l c|llp|llc|inc|gmbh|b v|bv|n v|nv|pty|uk|u k))+$', ''), ' ', ''
);
