alter table opportunities
  add column level text,
  add column terms text[] not null default '{}',
  add column role text,
  add column qualification text,
  add column home_tuition jsonb,
  add column international_tuition jsonb,
  -- For each field whose value was read from the text, what its poster or file had said. Usually that is null.
  add column stated jsonb not null default '{}',
  -- The rules that last read the text. Rows with an older version are read again in the background.
  add column reading_version integer not null default 0;

create index on opportunities (reading_version);

-- Until now, a value that came from the text was known only by the sentence kept with it.
update opportunities
set stated = case when facts @> '[{"topic": "years"}]' then '{"minYears": null}' else '{}' end::jsonb
  || case when facts @> '[{"topic": "visa"}]' then '{"visa": null}' else '{}' end::jsonb
where facts @> '[{"topic": "years"}]' or facts @> '[{"topic": "visa"}]';
