import type { ImportRemark } from '@student-career/contract/catalogue/imports';

import { interpret } from '../listings/interpret';
import type { Item } from './import-listings';
import type { Progress } from './report';
import type { ImportResult } from './run';
import type { Sheet } from './sheet';
import { addTo, clipped, oneLine } from './text';

export type FileResult = ImportResult & { sheet: Sheet };

const COUNTS = ['created', 'updated', 'unchanged', 'duplicates'] as const;
const PROGRESS_EVERY_MS = 2000;
const PROGRESS_FROM_ROWS = 500;
const EXAMPLES = 3;

/** The console shows the same messages beside its own controls, so only the command names its options. */
const OPTION_FOR_ADVICE = {
  'set the date order': '--date-order dmy or mdy',
  'set its encoding': '--encoding NAME',
  'Match a column to it': '--map "Their column=title"',
  'name the site that it starts from': '--set baseUrl=https://…',
  'name one for the whole file': '--org NAME',
};

export const withOptions = (message: string): string =>
  Object.entries(OPTION_FOR_ADVICE).reduce(
    (text, [advice, option]) => text.replace(advice, `$& with ${option}`),
    message,
  );

const figure = (count: number): string => count.toLocaleString('en');

/** Says nothing about a file that is small or done within moments. */
export const progressOnStderr = (fileName: string): Progress => {
  let shownAt = performance.now();
  return (stage, done, total) => {
    if (total < PROGRESS_FROM_ROWS || performance.now() - shownAt < PROGRESS_EVERY_MS) return;
    shownAt = performance.now();
    console.error(`${stage} ${fileName}: ${figure(done)} of ${figure(total)}`);
  };
};

/** A few examples of each kind of remark, since a fault of a column repeats in every row. */
const remarkLines = (label: string, remarks: ImportRemark[]): string[] => {
  const kinds = new Map<string, ImportRemark[]>();
  for (const remark of remarks) addTo(kinds, remark.reason.replace(/".*"/, ''), remark);
  return [...kinds.values()].flatMap((group) => [
    ...group.slice(0, EXAMPLES).map(({ row, reason }) => `${label} row ${row}: ${withOptions(reason)}`),
    ...(group.length > EXAMPLES
      ? [`  and ${figure(group.length - EXAMPLES)} more like it (--json lists them all)`]
      : []),
  ]);
};

export const describeResult = ({ sheet, report }: FileResult, dryRun = false): string => {
  const counts = [
    ...COUNTS.map((name) => `${figure(report[name])} ${name}`),
    `${figure(report.refused.length)} refused`,
  ];
  const unused = sheet.columns
    .filter(({ field, example }) => !field && example)
    .map(({ name }) => oneLine(name));
  return [
    `${sheet.fileName}: ${counts.join(', ')}${dryRun ? ' (dry run, nothing stored)' : ''}`,
    ...remarkLines('Refused', report.refused),
    ...remarkLines('Note on', report.warnings),
    ...(unused.length > 0
      ? [`Columns left out (--map matches one): ${clipped(unused.join(', '), 300)}`]
      : []),
  ].join('\n  ');
};

const asStored = ({ content, orgName, status, ...provenance }: Item): object => {
  const { stated, ...listing } = interpret(content, provenance);
  return { ...listing, orgName, status };
};

/** One report for all the files. With several, each remark names its own. */
export const jsonOf = (results: FileResult[], dryRun = false): object => {
  const remarks = (kind: 'refused' | 'warnings'): ImportRemark[] =>
    results.flatMap(({ sheet, report }) =>
      report[kind].map((remark) => ({
        ...remark,
        reason: withOptions(remark.reason),
        ...(results.length > 1 && { file: sheet.fileName }),
      })),
    );
  const universities = results.flatMap((result) => result.universities.map(({ row, ...record }) => record));
  return {
    ...Object.fromEntries(
      COUNTS.map((name) => [name, results.reduce((sum, { report }) => sum + report[name], 0)]),
    ),
    refused: remarks('refused'),
    warnings: remarks('warnings'),
    ...(dryRun && {
      items: [...results.flatMap(({ items }) => items.map(asStored)), ...universities],
    }),
  };
};
