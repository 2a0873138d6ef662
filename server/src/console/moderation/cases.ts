import type { ReportCase, Takedown } from '@student-career/contract/console/moderation';
import type { Person } from '@student-career/contract/people/accounts';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';

import { readPeople } from '../../people/accounts/present';
import type { Context } from '../../platform/context';
import { pageBySeq } from '../../platform/paging';
import { ANSWERABLE_IDS, authorAmong } from './answerable';

/** Of one thing's reports, the queue quotes this many. */
const MOST_QUOTED = 20;

const SAME_CASE = sql`from reports as other where other.status = 'open'
  and (other.target_type, other.target_id) = (reports.target_type, reports.target_id)`;
const QUOTED = sql`from (select other.* ${SAME_CASE} order by other.seq limit ${sql.lit(MOST_QUOTED)}) as quoted`;

const withAuthors = async <Row extends { answerableIds: string[] }>(
  ctx: Context,
  rows: Row[],
): Promise<(Omit<Row, 'answerableIds'> & { author: Person | null })[]> => {
  const authors = await readPeople(
    ctx,
    rows.flatMap((row) => authorAmong(row.answerableIds) ?? []),
  );
  return rows.map(({ answerableIds, ...row }) => ({
    ...row,
    author: authors.get(authorAmong(answerableIds) ?? '') ?? null,
  }));
};

export const readCases = async (ctx: Context, page: PageQuery): Promise<Page<ReportCase>> => {
  const firstReports = ctx.db
    .selectFrom('reports')
    .select(['id', 'targetType', 'createdAt', 'autoHidden', ANSWERABLE_IDS])
    .select([
      sql<number>`(select count(*) ${SAME_CASE})`.as('count'),
      sql<string[]>`(select array_agg(reason order by seq) ${QUOTED})`.as('reasons'),
      sql<ReportCase['versions']>`(select jsonb_agg(distinct snapshot) ${QUOTED})`.as('versions'),
    ])
    .where('status', '=', sql.lit('open'))
    .where(sql<boolean>`not exists (select ${SAME_CASE} and other.seq < reports.seq)`);
  const { items, nextCursor } = await pageBySeq(firstReports, 'reports.seq', page, 'asc');
  return { items: await withAuthors(ctx, items), nextCursor };
};

export const readTakedowns = async (ctx: Context, page: PageQuery): Promise<Page<Takedown>> => {
  const hidden = ctx.db
    .selectFrom('takedowns')
    .innerJoin('reports', 'reports.id', 'takedowns.reportId')
    .select(['id', 'targetType', 'snapshot', 'takedowns.createdAt', ANSWERABLE_IDS]);
  const { items, nextCursor } = await pageBySeq(hidden, 'takedowns.seq', page);
  const rows = items.map(({ snapshot: { title, text }, ...row }) => ({ ...row, title, text }));
  return { items: await withAuthors(ctx, rows), nextCursor };
};
