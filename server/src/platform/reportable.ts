import type { ReportTargetType } from '@student-career/contract/console/reports';

import type { Account } from '../people/accounts/tables';
import type { Context } from './context';
import { notFound } from './refusal';

/** What the reporter saw. It is all that a moderator is shown, and later edits do not change it. */
export interface Snapshot {
  title: string;
  text: string;
  /** Moderators may open these uploads while the report is open, private ones included. */
  mediaUrls: string[];
  /** The app's route to it, or null where a moderator may not go, as into a conversation. */
  link: string | null;
}

/** How a feature lets one kind of its things be reported. `hide` and `restore` must be safe to repeat. */
export interface Reportable {
  /** Throws NOT_FOUND unless the reporter can see it. */
  describe: (ctx: Context, reporter: Account, id: string) => Promise<Snapshot & { authorId: string | null }>;
  hide: (ctx: Context, id: string) => Promise<unknown>;
  restore: (ctx: Context, id: string) => Promise<unknown>;
  /** Open reports by this many people hide it until a moderator decides. Left out, only a moderator does. */
  hideAt?: number;
}

export const reportableOf = (ctx: Context, type: ReportTargetType): Reportable => {
  const found = ctx.features.find((feature) => feature.reportable?.[type])?.reportable?.[type];
  if (!found) throw notFound(type)();
  return found;
};
