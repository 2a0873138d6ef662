import type { Client } from '../../../../testing/client';
import type { Context } from '../../../platform/context';
import { readInParts } from '../read-in-parts';
import { importReading } from '../run';
import type { ImportOptions } from '../run';
import { sheetOf } from './files';

export const readFile = async (
  content: string,
  options: Parameters<typeof sheetOf>[1],
  fingerprints?: Set<string>,
) => readInParts(await sheetOf(content, options), { today: '2027-01-06', fingerprints });

export const importFile = async (
  ctx: Context,
  content: string,
  { name, ...options }: Partial<ImportOptions> & { name?: string } = {},
) =>
  importReading(ctx, await readFile(content, { name, limits: { bytes: 2 ** 20, rows: 1000 } }), {
    patienceMs: 10_000,
    ...options,
  });

export const sendFile = (sender: Client, path: string, content: string) => {
  const body = new FormData();
  body.append('file', new Blob([content]), 'jobs');
  return sender.fetch(path, { method: 'POST', body });
};

export const listingsOf = ({ db }: Context, organisation: string) =>
  db
    .selectFrom('opportunities')
    .innerJoin('organisations', 'organisations.id', 'orgId')
    .selectAll('opportunities')
    .where('name', '=', organisation)
    .orderBy('seq')
    .execute();
