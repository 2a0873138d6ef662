import { LISTING_NAMES, ORGANISATION_NAME } from '../catalogue/listings/export-names';
import type { ExportSections } from '../platform/export-section';

export const DISCOVERY_EXPORT: ExportSections = {
  saved_listings: { owner: 'user_id', orderBy: ['seq'], add: LISTING_NAMES },
  saved_universities: { owner: 'user_id', orderBy: ['seq'], add: ORGANISATION_NAME },
  saved_searches: { owner: 'user_id', orderBy: ['seq'] },
  listing_views: { owner: 'user_id', orderBy: ['opportunity_id'], add: LISTING_NAMES },
  hidden_from_search: { owner: 'user_id', orderBy: ['seq'], add: { ...LISTING_NAMES, ...ORGANISATION_NAME } },
};
