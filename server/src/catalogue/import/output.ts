import { pipeline } from 'node:stream/promises';

import { ENCODING_LABELS } from '@student-career/contract/catalogue/imports';
import type { ImportChange, ImportRemark, ImportReport } from '@student-career/contract/catalogue/imports';
import type { Source } from '@student-career/contract/catalogue/sources';

import { interpret } from '../listings/interpret';
import type { Item } from './import-listings';
import { contentOf } from './matching/candidates';
import { quoted } from './problems';
import { COUNTS, figure } from './report';
import type { Progress } from './report';
import type { ImportResult } from './run';
import { addTo, clipped, oneLine, unique } from './text';

export type FileResult = ImportResult & { path: string; fileName: string };

const NAMED_CHANGES = 50;
const PROGRESS_EVERY_MS = 2000;
const PROGRESS_FROM_ROWS = 500;
const EXAMPLES = 3;

/** The console shows the same messages beside its own controls, so only the command names its options. */
const OPTION_FOR_ADVICE = {
  'set the date order': '--date-order dmy or mdy',
  [`such as ${ENCODING_LABELS['windows-1252']}`]: '--encoding windows-1252',
  'Match a column to it': '--map "Their column=title"',
  'name the site that it starts from': '--set baseUrl=https://…',
  'name one for the whole file': '--org NAME',
};

export const withOptions = (message: string): string =>
  Object.entries(OPTION_FOR_ADVICE).reduce(
    (text, [advice, option]) => text.replace(advice, `$& with ${option}`),
    message,
  );

/** Says nothing about a file that is small or done within moments. */
export const progressOnStderr = (fileName: string): Progress => {
  let shownAt = performance.now();
  return (stage, done, total) => {
    if (total < PROGRESS_FROM_ROWS || performance.now() - shownAt < PROGRESS_EVERY_MS) return;
    shownAt = performance.now();
    console.error(`${stage} ${fileName}: ${figure(done)} of ${figure(total)}`);
  };
};

const andMore = (count: number, what: string): string[] =>
  count > 0 ? [`  and ${figure(count)} more ${what} (--json lists them all)`] : [];

/** A few examples of each kind of remark, since a fault of a column repeats in every row. */
const remarkLines = (label: string, remarks: ImportRemark[]): string[] => {
  const kinds = new Map<string, ImportRemark[]>();
  for (const remark of remarks) addTo(kinds, remark.reason.replace(/".*"|\d+/g, ''), remark);
  return [...kinds.values()].flatMap((group) => [
    ...group.slice(0, EXAMPLES).map(({ row, reason }) => `${label} row ${row}: ${withOptions(reason)}`),
    ...andMore(group.length - EXAMPLES, 'like it'),
  ]);
};

const ACTION_LABELS = { updated: 'Updated', closed: 'Closed', reopened: 'Reopened' };

const changeLine = ({ action, title, row, aspects }: ImportChange): string =>
  [
    `${ACTION_LABELS[action]} ${quoted(title)}`,
    row ? `row ${row}` : 'no longer in the file',
    ...aspects,
  ].join(', ');

const countsOf = (counts: Pick<ImportReport, (typeof COUNTS)[number]>, refused: number): string =>
  [
    ...COUNTS.filter((name) => name !== 'closed').map((name) => `${figure(counts[name])} ${name}`),
    `${figure(refused)} refused`,
    ...(counts.closed > 0 ? [`${figure(counts.closed)} closed`] : []),
  ].join(', ');

export const describeResult = ({ fileName, report }: FileResult, dryRun = false): string => {
  const unused = clipped(report.unusedColumns.map(oneLine).join(', '), 300);
  return [
    `${fileName}: ${countsOf(report, report.refused.length)}${dryRun ? ' (dry run, nothing stored)' : ''}`,
    ...remarkLines('Refused', report.refused),
    ...remarkLines('Note on', report.warnings),
    ...remarkLines('Duplicate in', report.duplicateRows),
    ...report.changes.slice(0, NAMED_CHANGES).map(changeLine),
    ...andMore(report.changes.length - NAMED_CHANGES, 'changes'),
    ...report.guessedColumns.map(
      ({ name, field }) => `Read ${quoted(oneLine(name))} as ${field}, going by what it holds`,
    ),
    ...(unused ? [`Columns left out, fullest first (--map matches one): ${unused}`] : []),
  ].join('\n  ');
};

const minuteOf = (instant: string): string => `${instant.slice(0, 16).replace('T', ' ')} UTC`;

export const describeSource = ({ name, orgId, listings, lastRun, confirmedAt, isQuiet }: Source): string => {
  const flags = [
    orgId && "(an organisation's own feed)",
    isQuiet && '[QUIET]',
    lastRun?.problem && '[FAILED]',
  ];
  const outcome = lastRun && (lastRun.problem ?? countsOf(lastRun, lastRun.refusedCount));
  return [
    [oneLine(name), ...flags].filter(Boolean).join(' '),
    confirmedAt ? `${figure(listings)} listings, confirmed ${minuteOf(confirmedAt)}` : 'No run has succeeded',
    ...(lastRun
      ? [`Last run ${minuteOf(lastRun.at)}: ${outcome}`, ...remarkLines('Refused', lastRun.refused)]
      : []),
  ].join('\n  ');
};

const asStored = ({ candidate, orgName, status, owned, now }: Item): object => {
  const { stated, ...listing } = interpret(contentOf(candidate), { owned, now });
  return { ...listing, orgName, status };
};

const LISTS = ['refused', 'warnings', 'duplicateRows', 'changes', 'guessedColumns'] as const;

/** One report for all the files. With several, each entry of a list names its own. */
const totalOf = (results: FileResult[]): object => {
  const entriesOf = (list: (typeof LISTS)[number]): object[] =>
    results.flatMap(({ fileName, report }) =>
      report[list].map((entry) => ({
        ...entry,
        ...('reason' in entry && { reason: withOptions(entry.reason) }),
        ...(results.length > 1 && { file: fileName }),
      })),
    );
  return {
    ...Object.fromEntries(
      COUNTS.map((name) => [name, results.reduce((sum, { report }) => sum + report[name], 0)]),
    ),
    ...Object.fromEntries(LISTS.map((list) => [list, entriesOf(list)])),
    unusedColumns: unique(results.flatMap(({ report }) => report.unusedColumns)),
  };
};

export function* dryRunItems(results: ImportResult[]): Generator<object> {
  for (const { items, reading } of results) {
    for (const item of items) yield asStored(item);
    for (const { row, ...university } of reading.universities) yield university;
  }
}

/** A dry run's items are printed one at a time, since together they are larger than the file. */
export const printJson = async (results: FileResult[], dryRun = false): Promise<void> => {
  const report = JSON.stringify(totalOf(results));
  if (!dryRun) return console.log(report);
  const pieces = function* (): Generator<string> {
    yield `${report.slice(0, -1)},"items":[`;
    let count = 0;
    for (const item of dryRunItems(results)) yield `${count++ > 0 ? ',' : ''}${JSON.stringify(item)}`;
    yield ']}\n';
  };
  await pipeline(pieces, process.stdout, { end: false });
};
