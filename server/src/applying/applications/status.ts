import type { ApplicationStatus } from '@student-career/contract/applying/applications';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Context } from '../../platform/context';
import { toJson } from '../../platform/database/tables';

export const timelineStep = (ctx: Context, status: ApplicationStatus): string =>
  toJson([{ status, at: ctx.now() }]);

/** The columns to set for a new status, which keep the timeline in step with it. */
export const statusChange = (
  ctx: Context,
  status: ApplicationStatus,
): { status: ApplicationStatus; timeline: RawBuilder<string> } => ({
  status,
  timeline: sql`timeline || ${timelineStep(ctx, status)}::jsonb`,
});

export const announceStatusChange = async (ctx: Context, ids: string[]): Promise<void> => {
  for (const feature of ctx.features) await feature.onApplicationsChanged?.(ctx, ids);
};
