import type { ReportTargetType } from '@student-career/contract/console/reports';

import type { Context } from './context';
import type { ExportSections } from './export-section';
import type { Api } from './http/api';
import type { Reportable } from './reportable';

/** Work on a timetable. It runs in one process at a time, and must be safe to run again. */
export interface Job {
  name: string;
  /** In UTC. */
  cron: string;
  run: (ctx: Context) => Promise<unknown>;
}

/** What one folder of the server adds to the whole. Its hooks let a lower group reach it without importing it. */
export interface Feature {
  routes?: (api: Api) => void | Promise<void>;
  jobs?: Job[];
  /** Fills an empty local database. Features seed in the order in which they are listed. */
  samples?: (ctx: Context) => Promise<void>;
  /** Whether this feature has sent the private upload at `url` to the account. */
  sharesMedia?: (ctx: Context, userId: string, url: string) => Promise<boolean>;
  /** Its part of "Download my data", by the name of each list. */
  exported?: ExportSections;
  /** The kinds of thing of this feature's that can be reported. */
  reportable?: Partial<Record<ReportTargetType, Reportable>>;
  /** Runs in the transaction that closes listings, with those that it has closed. */
  onListingsClosed?: (ctx: Context, ids: string[]) => Promise<void>;
  /** Runs in the transaction that makes applications or changes their status. */
  onApplicationsChanged?: (ctx: Context, ids: string[]) => Promise<void>;
  /** Runs in the transaction in which an interview's time is settled. */
  onInterviewBooked?: (ctx: Context, applicationId: string) => Promise<void>;
  /** Runs in the transaction that marks a saved listing as applied to elsewhere, or takes the mark back. */
  onAppliedElsewhere?: (ctx: Context, userId: string, listingId: string) => Promise<void>;
  /** Runs in the transaction that suspends an account. */
  onSuspended?: (ctx: Context, userId: string) => Promise<void>;
  /** Runs in the transaction that changes an account's role, just before the change. */
  onRoleChange?: (ctx: Context, userId: string) => Promise<void>;
  /**
   * Runs in the transaction that deletes an account, just before its row goes.
   * Rows that reference it with `on delete cascade` need nothing here.
   */
  forgetAccount?: (ctx: Context, userId: string) => Promise<void>;
}
