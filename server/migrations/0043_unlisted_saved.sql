-- A saved listing that is unpublished stays in Saved with its note, even if the draft is then deleted.
-- `last_listed` names it as it was last public, since a draft's edits are private.
alter table saved_listings add column last_listed jsonb, drop constraint saved_listings_opportunity_id_fkey;

create function listed_as(listing opportunities) returns jsonb language sql stable
return jsonb_build_object('title', listing.title, 'kind', listing.kind, 'orgId', listing.org_id,
  'orgName', (select name from organisations where id = listing.org_id));

update saved_listings set last_listed = listed_as(opportunities) || '{"title": "A listing that you saved"}'
from opportunities where opportunities.id = opportunity_id and status = 'draft';

create function name_unpublished() returns trigger language plpgsql as $$
begin
  update saved_listings set last_listed = listed_as(old) where opportunity_id = old.id;
  return null;
end $$;
create trigger name_unpublished after update of status on opportunities
  for each row when (old.status <> 'draft' and new.status = 'draft') execute function name_unpublished();

create function unsave_deleted() returns trigger language plpgsql as $$
begin
  delete from saved_listings where opportunity_id = old.id and last_listed is null;
  return null;
end $$;
create trigger unsave_deleted after delete on opportunities for each row execute function unsave_deleted();
