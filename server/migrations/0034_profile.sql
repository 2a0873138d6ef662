alter table users
  add column city text,
  add column city_coordinates jsonb,
  add column nationalities text[] not null default '{}',
  add column work_rights text[] not null default '{}',
  add column grade jsonb,
  add column university text not null default '',
  add column field_of_study text not null default '',
  add column field_subject text,
  add column headline text not null default '',
  add column show_studies boolean not null default false,
  add column looking_for jsonb not null default '{"kinds": [], "roles": [], "places": [], "terms": []}',
  add check (gpa is null or grade is null);
