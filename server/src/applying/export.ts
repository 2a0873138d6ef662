import { LISTING_NAMES } from '../catalogue/listings/export-names';
import type { ExportSections } from '../platform/export-section';

export const APPLYING_EXPORT: ExportSections = {
  applications: { owner: 'user_id', orderBy: ['seq'], add: LISTING_NAMES },
  coin_transactions: { owner: 'user_id', orderBy: ['seq'] },
  activity_attempts: { owner: 'user_id', orderBy: ['completed_at', 'id'] },
  subscriptions: { owner: 'user_id', orderBy: ['id'] },
  receipts: { owner: 'user_id', orderBy: ['hash'] },
  store_purchases: { owner: 'user_id', orderBy: ['store', 'reference'] },
};
