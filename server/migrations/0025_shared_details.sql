-- The private details that each applicant agreed to share.
alter table applications add column shared text[] not null default '{email,gpa}';

-- Only an import could make a listing need-based after somebody had applied, and it left no date.
-- So financial need counts as agreed only where the listing was never imported.
update applications set shared = '{email,gpa,need}'
from opportunities
where opportunities.id = opportunity_id and kind = 'scholarship' and basis = 'need'
  and not exists (select from imported_listings where imported_listings.opportunity_id = opportunities.id);
