import { MAX_ENTRIES } from '@student-career/contract/tracker/tracked';

import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';

/** Call it in the transaction that has added an entry, which the refusal undoes. */
export const refuseTooMany = async (ctx: Context, userId: string): Promise<void> => {
  const entries = ctx.db.selectFrom('tracked').select('seq').where('userId', '=', userId);
  if (!(await entries.offset(MAX_ENTRIES).limit(1).executeTakeFirst())) return;
  const limit = MAX_ENTRIES.toLocaleString('en');
  throw new Refusal('CONFLICT', `My applications holds ${limit} entries. Remove some to add more.`);
};
