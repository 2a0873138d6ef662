import { lookUp } from '../platform/export-section';
import type { ExportSections } from '../platform/export-section';

const OWN = { owner: 'user_id', orderBy: ['seq'], omit: ['edit_times'] };

export const GOALS_EXPORT: ExportSections = {
  goals: OWN,
  tasks: { ...OWN, add: { goal_title: lookUp('goals', 'title', 'goal_id') } },
};
