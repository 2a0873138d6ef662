import { lookUp } from '../../platform/export-section';
import type { ExportSection, ExportSections } from '../../platform/export-section';

export const UPLOADS: ExportSection = { owner: 'owner_id', orderBy: ['created_at', 'id'] };

export const PEOPLE_EXPORT: ExportSections = {
  users: { owner: 'id', orderBy: ['id'] },
  follows: {
    owner: 'follower_id',
    orderBy: ['seq'],
    add: { followee_name: lookUp('users', 'name', 'followee_id') },
  },
  blocks: {
    owner: 'blocker_id',
    orderBy: ['seq'],
    add: { blocked_name: lookUp('users', 'name', 'blocked_id') },
  },
  notifications: { owner: 'user_id', orderBy: ['seq'] },
  media: UPLOADS,
};
