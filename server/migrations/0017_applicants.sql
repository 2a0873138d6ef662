-- The listing's organisation, repeated here so that one index holds its applicants in the console's order.
-- Only drafts move between organisations, and a draft's organisation has never had an applicant.
alter table applications add column received_by uuid;
update applications set received_by = org_id from opportunities where opportunities.id = opportunity_id;
alter table applications alter column received_by set not null;

create function note_receiver() returns trigger language plpgsql as $$
begin
  new.received_by := (select org_id from opportunities where id = new.opportunity_id);
  return new;
end $$;
create trigger note_receiver before insert on applications
  for each row execute function note_receiver();

create index on applications (received_by, boosted, seq);
create index on applications (received_by, status, boosted, seq);

-- The console's counts read these alone, and never the rows with their cover notes.
create index on applications (received_by) where status = 'submitted' and not refunded;
create index on applications (opportunity_id) where status = 'submitted' and not refunded;
create index on applications (opportunity_id) where status <> 'withdrawn';
