import type { LogEntry } from '@student-career/contract/console/moderation';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import type { Insertable } from 'kysely';

import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { pageBySeq } from '../../platform/paging';

type Decision = Omit<Insertable<Tables['moderationLog']>, 'createdAt'>;

export const record = async (ctx: Context, decision: Decision): Promise<void> => {
  await ctx.db
    .insertInto('moderationLog')
    .values({ ...decision, createdAt: ctx.now() })
    .execute();
};

/** A claim's subject and a moderator's reason can name the person. What was decided, by whom and when, stays. */
export const forgetInLog = async (ctx: Context, userId: string): Promise<void> => {
  await ctx.db
    .updateTable('moderationLog')
    .set({ subject: null, reason: null })
    .where('personId', '=', userId)
    .execute();
};

export const readLog = (ctx: Context, page: PageQuery): Promise<Page<LogEntry>> => {
  const entries = ctx.db
    .selectFrom('moderationLog as log')
    .leftJoin('users as moderator', 'moderator.id', 'log.moderatorId')
    .leftJoin('users as person', 'person.id', 'log.personId')
    .select(['log.id', 'action', 'subject', 'reason', 'log.createdAt'])
    .select(['moderator.name as moderatorName', 'person.name as personName']);
  return pageBySeq(entries, 'log.seq', page);
};
