// Most of a source's rows are the same as yesterday. Those are known by a hash of their cells, and not read again.
import { isWork } from '@student-career/contract/catalogue/listings';

import { version } from '../../../../../package.json';
import { READING_VERSION } from '../../listings/reading-version';
import { orgNameOf } from '../listings/posting';
import type { Posting } from '../listings/posting';
import { hashOf } from '../matching/identity';
import { readRows } from '../read-rows';
import type { Part, SheetReading } from '../read-rows';
import { mappedRows } from '../sheet';
import { unspool } from '../spool';

export interface KnownRow extends Pick<Posting, 'row' | 'orgName'> {
  fingerprint: string;
  /** For the rare one that has to be stored after all. */
  read: () => Posting;
}

/** It holds on to the part's place on disk, and not to its rows. */
const readerOf = (part: Part, at: number) => (): Posting =>
  readRows({ ...part, rows: { value: unspool(part.rows).slice(at, at + 1) } }).postings[0] as Posting;

/** Reads those of a part's rows whose fingerprints are new. */
export const readChangedRows = async (
  part: Part,
  seen: ReadonlySet<string>,
  read: (part: Part) => Promise<SheetReading>,
): Promise<SheetReading> => {
  const { layout, settings } = part;
  const { kind, usualCountry, dateOrder, isNumbered } = settings;
  const rules = hashOf([
    version,
    READING_VERSION,
    [...layout.byField],
    layout.defaults,
    kind,
    usualCountry,
    dateOrder,
    isNumbered,
  ]);
  const columns = [...layout.byField].flatMap(([field, names]) => (field === 'ignore' ? [] : names));

  const rows = unspool(part.rows);
  const known: KnownRow[] = [];
  const changed = new Map<number, string>();
  for (const [at, row] of mappedRows(layout, rows).entries()) {
    const { number, cells, hyperlinks = [], fault, isHidden } = row.source;
    const fingerprint = hashOf([
      rules,
      columns.map((name) => cells.get(name)),
      [...hyperlinks],
      fault,
      isHidden,
    ]);
    if (!seen.has(fingerprint) || row.isFiller()) changed.set(number, fingerprint);
    else known.push({ row: number, orgName: orgNameOf(row), fingerprint, read: readerOf(part, at) });
  }

  const reading = await read({ ...part, rows: { value: rows.filter(({ number }) => changed.has(number)) } });
  // A warning must be given each time, and a program's or scholarship's deadline can depend on the day.
  for (const { row } of reading.warnings) changed.delete(row);
  const postings = reading.postings.map((posting) =>
    posting.active && isWork(posting.content.kind)
      ? { ...posting, fingerprint: changed.get(posting.row) }
      : posting,
  );
  return { ...reading, postings, known };
};
