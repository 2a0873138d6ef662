import {
  listReminders,
  listSaved,
  markSeen,
  saveListing,
  unsaveListing,
} from '@student-career/contract/discovery/saved';

import type { Feature } from '../../platform/feature';
import { DISCOVERY_EXPORT } from '../export';
import { listSavedListings } from './list';
import { sendDueReminders, upcomingReminders } from './reminders';
import { recordView, save, unsave } from './store';

export const saved: Feature = {
  routes: (api) => {
    api.handle(listSaved, ({ ctx, user, query }) => listSavedListings(ctx, user, query));
    api.handle(saveListing, ({ ctx, user, params, body }) => save(ctx, user, params.id, body));
    api.handle(unsaveListing, async ({ ctx, user, params }) => ({
      removed: await unsave(ctx, user.id, params.id),
    }));
    api.handle(listReminders, async ({ ctx, user }) => ({ items: await upcomingReminders(ctx, user.id) }));
    api.handle(markSeen, ({ ctx, user, params }) => recordView(ctx, user, params.id));
  },
  jobs: [{ name: 'deadline-reminders', cron: '0 * * * *', run: sendDueReminders }],
  exported: DISCOVERY_EXPORT,
};
