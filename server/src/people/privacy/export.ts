import { Readable } from 'node:stream';

import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Context } from '../../platform/context';
import type { ExportSection } from '../../platform/export-section';
import { heavyWork } from '../../platform/workers/heavy-work';

const ROWS_PER_PAGE = 500;

interface Row {
  json: string;
  /** The row's values of `orderBy`, from which the next page goes on. */
  position: string[];
}

const asJson = ({ omit = [], add = {} }: ExportSection, userId: string): RawBuilder<string> => {
  const stored = omit === 'all' ? sql`'{}'::jsonb` : sql`(to_jsonb(own) - ${omit}::text[])`;
  const added = Object.entries(add).map(
    ([name, value]) => sql`${sql.lit(name)}, ${typeof value === 'function' ? value(userId) : value}`,
  );
  return sql`(${stored} || jsonb_build_object(${sql.join(added)}))::text`;
};

/**
 * A section's rows as JSON, a page at a time. No transaction spans the pages, because on the embedded database
 * everybody would wait for the slowest download.
 */
export async function* readSection(
  ctx: Context,
  userId: string,
  name: string,
  section: ExportSection,
): AsyncGenerator<string[]> {
  const { table = name, owner, orderBy, rowsPerPage = ROWS_PER_PAGE } = section;
  const order = sql.join(orderBy.map((column) => sql.id('own', column)));
  const position = sql.join(orderBy.map((column) => sql`${sql.id('own', column)}::text`));
  const isOwn = typeof owner === 'string' ? sql`${sql.id('own', owner)} = ${userId}` : owner(userId);

  for (let isNext = sql`true`; ;) {
    const page = sql<Row>`
      select ${asJson(section, userId)} as json, array[${position}] as position
      from (
        select * from ${sql.id(table)} as own where (${isOwn}) and ${isNext} order by ${order} limit ${rowsPerPage}
      ) as own
      order by ${order}`;
    const { rows } = await heavyWork.run({ accountId: userId }, () => page.execute(ctx.db));
    const last = rows.at(-1);
    if (last) yield rows.map(({ json }) => json);
    if (!last || rows.length < rowsPerPage) return;
    isNext = sql`(${order}) > (${sql.join(last.position)})`;
  }
}

export const exportSections = (ctx: Context): [string, ExportSection][] =>
  ctx.features.flatMap(({ exported = {} }) => Object.entries(exported));

async function* writeJson(ctx: Context, userId: string): AsyncGenerator<string> {
  yield `{"exportedAt": ${JSON.stringify(ctx.now())}, "data": {`;
  for (const [at, [name, section]] of exportSections(ctx).entries()) {
    yield `${at === 0 ? '' : ','}\n${JSON.stringify(name)}: [`;
    let separator = '\n  ';
    for await (const rows of readSection(ctx, userId, name, section)) {
      yield separator + rows.join(',\n  ');
      separator = ',\n  ';
    }
    yield '\n]';
  }
  yield '\n}}\n';
}

/** All that features hold about an account, as JSON with a row on each line. It is read as fast as it is taken. */
export const exportJson = (ctx: Context, userId: string): Readable =>
  Readable.from(writeJson(ctx, userId), { objectMode: false });
