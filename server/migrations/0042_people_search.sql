-- What others can find a person by.
create function public_text(name text, shown boolean, university text, field text, headline text) returns text
language sql immutable parallel safe
return case when shown then name || ' ' || university || ' ' || field || ' ' || headline else name end;

create index users_public_words on users
  using gin (searchable(public_text(name, show_studies, university, field_of_study, headline)));
