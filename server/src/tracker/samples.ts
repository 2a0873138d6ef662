import { sampleAccount } from '../people/accounts/samples';
import type { Context } from '../platform/context';
import { addToDay, localDay } from '../platform/local-time';
import { addEntry } from './edit';

export const seedEntries = async (ctx: Context): Promise<void> => {
  const student = await sampleAccount(ctx, 'student');
  const inDays = (count: number): string => addToDay(localDay(ctx.now(), student.timeZone), count);
  const notes = 'A sample entry.';
  await addEntry(ctx, student, {
    title: 'Survey Assistant',
    organisation: 'Fernhill Research',
    appliedOn: inDays(-16),
    notes,
  });
  await addEntry(ctx, student, {
    title: 'Summer Insight Week',
    organisation: 'Harbourside Bank',
    appliedOn: inDays(-6),
    stage: 'assessment',
    nextStep: 'Take the online test',
    nextStepOn: inDays(3),
    notes,
  });
};
