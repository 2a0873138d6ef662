import { id, instant } from '@student-career/contract/platform/fields';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';
import { number, tuple } from 'yup';
import type { Schema } from 'yup';

import { Refusal } from './refusal';

export const encodeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export const decodeCursor = <Position>(
  cursor: string | undefined,
  schema: Schema<Position>,
): Position | undefined => {
  if (!cursor) return undefined;
  try {
    return schema.validateSync(JSON.parse(Buffer.from(cursor, 'base64url').toString()), { strict: true });
  } catch {
    throw new Refusal('INVALID_INPUT', 'That cursor does not belong to this list.');
  }
};

/** Cuts `limit + 1` rows down to a page, whose cursor is the position of its last row. */
export const toPage = <Row>(rows: Row[], limit: number, positionOf: (row: Row) => unknown): Page<Row> => {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: rows.length > limit && last ? encodeCursor(positionOf(last)) : null };
};

const seqCursor = number().integer().defined();

/** One page of a query, by a rising number such as `notifications.seq`. */
export const pageBySeq = async <DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  column: string,
  { cursor, limit }: PageQuery,
  order: 'asc' | 'desc' = 'desc',
): Promise<Page<Row>> => {
  const seq = sql.ref<number>(column);
  const from = decodeCursor(cursor, seqCursor);
  const rest = from === undefined ? query : query.where(seq, order === 'desc' ? '<' : '>', from);
  const rows = await rest
    .select(seq.as('pagePosition'))
    .orderBy(seq, order)
    .limit(limit + 1)
    .$castTo<Row & { pagePosition: number }>()
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => row.pagePosition);
  return { items: items.map(({ pagePosition, ...row }) => row as Row), nextCursor };
};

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
