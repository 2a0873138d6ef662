import type { ReportTargetType } from '@student-career/contract/reports';

import type { Reportable } from '../reports/reportable';
import type { Context } from './context';
import type { Api } from './http/api';

/** Work on a timetable. It runs in one process at a time, and must be safe to run again. */
export interface Job {
  name: string;
  /** In UTC. */
  cron: string;
  run: (ctx: Context) => Promise<unknown>;
}

/** What one folder of the server adds to the whole. */
export interface Feature {
  routes?: (api: Api) => void | Promise<void>;
  jobs?: Job[];
  /** Fills an empty local database. Features seed in the order in which they are listed. */
  samples?: (ctx: Context) => Promise<void>;
  /** Whether this feature has sent the private upload at `url` to the account. */
  sharesMedia?: (ctx: Context, userId: string, url: string) => Promise<boolean>;
  /** The kinds of thing of this feature's that can be reported. */
  reportable?: Partial<Record<ReportTargetType, Reportable>>;
  /**
   * Runs in the transaction that deletes an account, just before its row goes.
   * Rows that reference it with `on delete cascade` need nothing here.
   */
  forgetAccount?: (ctx: Context, userId: string) => Promise<void>;
}
