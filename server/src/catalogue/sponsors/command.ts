import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { countryName } from '@student-career/contract/platform/countries';
import { day } from '@student-career/contract/platform/fields';

import type { Context } from '../../platform/context';
import { FileProblem, quoted } from '../import/problems';
import { checkSize } from '../import/read/table';
import { countryOf } from '../places/countries';
import { readRegister, REGISTER_LIMITS } from './read-register';
import { replaceRegister } from './store';

export interface SponsorOptions {
  country: string;
  date?: string;
  encoding?: string;
}

const figure = (count: number): string => count.toLocaleString('en');

/** Gives the report to print. */
export const importSponsors = async (
  ctx: Context,
  path: string,
  options: SponsorOptions,
): Promise<string> => {
  const name = basename(path);
  const country = countryOf(options.country);
  if (!country)
    throw new FileProblem(`${quoted(options.country)} is not a known country. Give one such as GB.`);
  const publishedOn = options.date ?? /\d{4}-\d\d-\d\d/.exec(name)?.[0];
  if (!day.isValidSync(publishedOn))
    throw new FileProblem('Give the day on which the register was published, such as --date 2026-08-14.');

  const found = await stat(path).catch(() => undefined);
  if (!found?.isFile()) throw new FileProblem(`${path}: There is no such file.`);
  checkSize(found.size, REGISTER_LIMITS);
  const { names, leftOut } = await readRegister({ name, bytes: await readFile(path) }, options.encoding);

  const { sponsors, listings } = await replaceRegister(ctx, { country, publishedOn }, names);
  return [
    `${countryName(country)}, ${publishedOn}`,
    `Licensed sponsors: ${figure(sponsors)}`,
    `Rows left out, for other routes or restricted licences: ${figure(leftOut)}`,
    `Open listings marked: ${figure(listings)}`,
  ].join('\n');
};
