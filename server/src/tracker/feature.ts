import { getComingUp } from '@student-career/contract/tracker/coming-up';
import {
  createTracked,
  deleteTracked,
  exportTracked,
  getTracked,
  listTracked,
  updateTracked,
} from '@student-career/contract/tracker/tracked';

import type { Feature } from '../platform/feature';
import { readComingUp } from './coming-up';
import { entriesAsCsv } from './csv';
import { addEntry, changeEntry, removeEntry } from './edit';
import { TRACKER_EXPORT } from './export';
import { readAllEntries, readEntries, readEntry } from './read';
import { sendStepReminders, upcomingReminders } from './reminders';
import { seedEntries } from './samples';
import { followApplications, followInterview, followMark } from './sync';

export const tracker: Feature = {
  routes: (api) => {
    api.handle(listTracked, ({ ctx, user, query }) => readEntries(ctx, user.id, query));
    api.handle(getTracked, ({ ctx, user, params }) => readEntry(ctx, user.id, params.id));
    api.handle(createTracked, async ({ ctx, user, body }) =>
      readEntry(ctx, user.id, await addEntry(ctx, user, body)),
    );
    api.handle(updateTracked, async ({ ctx, user, params, body }) => {
      await changeEntry(ctx, user.id, params.id, body);
      return readEntry(ctx, user.id, params.id);
    });
    api.handle(deleteTracked, ({ ctx, user, params }) => removeEntry(ctx, user.id, params.id));
    api.handle(
      exportTracked,
      async ({ ctx, user }) => ({
        csv: entriesAsCsv(await readAllEntries(ctx, user.id), user.timeZone),
      }),
      { isExport: true },
    );
    api.handle(getComingUp, async ({ ctx, user }) => ({
      items: await readComingUp(ctx, user),
      reminders: await upcomingReminders(ctx, user.id),
    }));
  },
  jobs: [{ name: 'step-reminders', cron: '2 * * * *', run: sendStepReminders }],
  onApplicationsChanged: followApplications,
  onInterviewBooked: followInterview,
  onAppliedElsewhere: followMark,
  samples: seedEntries,
  exported: TRACKER_EXPORT,
};
