import { FileProblem } from '../import/problems';
import { readTable } from '../import/read/file';
import type { SourceFile } from '../import/read/file';
import type { SourceRow } from '../import/read/table';
import { nameKey, oneLine } from '../import/text';

export const REGISTER_LIMITS = { bytes: 50 * 1024 * 1024, rows: 500_000 };
const MAX_NAME_LENGTH = 300;

const COLUMNS = {
  name: /^((organi[sz]ation|organisatie|employer|company|sponsor|business)( name)?|name)$/,
  route: /^route$/,
  rating: /\brating$/,
};

/** The UK's other routes are for transfers within a company, or for sport, the arts, religion and volunteers. */
const HIRES_NEWCOMERS = /skilled worker|scale.?up|tier 2 general/i;
/** Such a sponsor may keep its workers, but take on no new ones. */
const IS_RESTRICTED = /\bB.rat(ing|ed)\b|provisional/i;

export interface Register {
  names: string[];
  /** Rows for licences under which nobody new can be hired into an ordinary job. */
  leftOut: number;
}

export const readRegister = async (file: SourceFile, encoding?: string): Promise<Register> => {
  const find = (headings: string[], pattern: RegExp): string | undefined =>
    headings.find((heading) => pattern.test(nameKey(heading)));
  const patterns = Object.values(COLUMNS);
  const table = readTable(file, {
    encoding,
    limits: REGISTER_LIMITS,
    score: (headings) => patterns.filter((pattern) => find(headings, pattern)).length,
  });
  const rows: SourceRow[] = [];
  for await (const row of table.rows) rows.push(row);
  if (!rows[0]) throw new FileProblem('The file has no rows to import.');
  const columns = [...rows[0].cells.keys()];
  const found = patterns.map((pattern) => find(columns, pattern));
  if (!found[0]) throw new FileProblem('No column names the employers. Call it "Organisation Name".');

  const names = rows.flatMap(({ number, cells, fault }) => {
    const [name = '', route, rating = ''] = found.map((column) =>
      oneLine(cells.get(column ?? '')?.[0] ?? ''),
    );
    if (fault) throw new FileProblem(`Row ${number}: ${fault}`);
    if (name.length > MAX_NAME_LENGTH)
      throw new FileProblem(`Row ${number}: A name can have at most ${MAX_NAME_LENGTH} characters.`);
    return name && (!route || HIRES_NEWCOMERS.test(route)) && !IS_RESTRICTED.test(rating) ? name : [];
  });
  if (names.length === 0) throw new FileProblem('No row names an employer that can sponsor a new worker.');
  return { names, leftOut: rows.length - names.length };
};
