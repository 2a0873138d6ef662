import type { ExportSections } from '../platform/export-section';

export const TRACKER_EXPORT: ExportSections = {
  tracked: {
    owner: 'user_id',
    orderBy: ['seq'],
    omit: ['stage_rank', 'edited', 'unmarked'],
    rowsPerPage: 50,
  },
};
