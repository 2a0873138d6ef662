import { id, instant } from '@student-career/contract/fields';
import type { Page, PageQuery } from '@student-career/contract/paging';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';
import { tuple } from 'yup';

import { decodeCursor, toPage } from '../platform/paging';

const momentCursor = tuple([instant, id]).defined();

/** One page, newest first, of a table that has no `seq`. The query selects `id` and the column. */
export const pageByMoment = async <DB, Table extends keyof DB, Row extends { id: string }>(
  query: SelectQueryBuilder<DB, Table, Row>,
  column: keyof Row & string,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> => {
  const from = decodeCursor<[string, string]>(cursor, momentCursor);
  const rest = from ? query.where(sql<boolean>`(${sql.ref(column)}, id) < (${sql.join(from)})`) : query;
  const rows = await rest
    .orderBy(sql.ref(column), 'desc')
    .orderBy(sql.ref('id'), 'desc')
    .limit(limit + 1)
    .$castTo<Row>()
    .execute();
  return toPage(rows, limit, (row) => [row[column], row.id]);
};
