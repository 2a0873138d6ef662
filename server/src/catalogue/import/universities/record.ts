import type { ImportField } from '@student-career/contract/catalogue/imports';
import { PERIODS_PER_YEAR } from '@student-career/contract/catalogue/money';
import type { Rank } from '@student-career/contract/catalogue/ranking';

import { periodIn, rangeIn } from '../../values/amounts';
import { currencyFor } from '../../values/money';
import type { MappedRow } from '../columns/row';
import type { FileContext } from '../listings/context';
import { unitsOf } from '../listings/cost';
import { linkOf, orgNameOf, websiteOf } from '../listings/posting';
import { descriptionOf, requirementsOf } from '../listings/prose';
import { whereOf } from '../listings/where';
import { quoted, RowProblem } from '../problems';

/** What a file says of a university. Whatever is null or empty is left as it is stored. */
export interface UniversityRecord extends Rank {
  row: number;
  name: string;
  country: string;
  city: string | null;
  website: string | null;
  about: string;
  requirements: string;
  tuitionPerYear: number | null;
  livingCostPerYear: number | null;
  currency: string | null;
}

const MAX_TEXT_LENGTH = 20_000;
const MAX_AMOUNT = 1e10;

const RANK = /^[=#]? ?([1-9]\d{0,5})(?:$|=|\.0$|(\+)| ?(?:[-–—]|to) ?(\d{0,6}))/;

/** A band such as "1001-1200" or "1401+" is sorted and filtered by its first place. "=12" is 12. */
const rankOf = (row: MappedRow): Rank => {
  const text = row.text('ranking');
  const [, first, andLater, last] = RANK.exec(text.replace(/(?<=\d),(?=\d{3})/g, '')) ?? [];
  if (text && !first) row.warnings.push(`The ranking ${quoted(text)} is not a number, so it is left out.`);
  const end = Number(last) > Number(first) ? `-${last}` : andLater;
  return { ranking: first ? Number(first) : null, rankingBand: end ? `${first}${end}` : null };
};

const yearly = (
  row: MappedRow,
  field: ImportField,
  country: string,
): { amount: number; currency: string } | undefined => {
  const text = row.text(field);
  if (!text) return undefined;
  const units = unitsOf(row, field, [country]);
  const range = rangeIn(text);
  const amount = range?.min ?? range?.max ?? undefined;
  const currency = currencyFor(text, units) ?? units.local;
  const period = periodIn(text) ?? units.period ?? (field === 'rent' ? 'month' : 'year');
  if (amount === undefined || amount > MAX_AMOUNT || !currency || period === 'total') {
    row.warnings.push(`${quoted(text)} is not an amount for a year or part of one, so it is left out.`);
    return undefined;
  }
  return { amount: amount * PERIODS_PER_YEAR[period], currency };
};

export const universityOf = (row: MappedRow, file: FileContext): UniversityRecord => {
  const name = orgNameOf(
    row,
    row.cells('organisation')[0]?.column ? undefined : row.text('title') || undefined,
  );
  const place = whereOf(row, file).locations.find(({ country }) => country);
  if (!place?.country)
    throw new RowProblem('The row names no country that is known, and a university needs one.');
  const { country, city } = place;

  const [tuition, living, rent, insurance] = (['tuition', 'livingCost', 'rent', 'insurance'] as const).map(
    (field) => yearly(row, field, country),
  );
  const livingCosts = living ? [living] : rent ? [rent, insurance] : [];
  const currencies = new Set([tuition, ...livingCosts].flatMap((cost) => cost?.currency ?? []));
  if (currencies.size > 1) throw new RowProblem('Tuition and living costs must be in one currency.');

  const [about, requirements] = [descriptionOf(row), requirementsOf(row)];
  if (Math.max(about.length, requirements.length) > MAX_TEXT_LENGTH) {
    throw new RowProblem(
      `A university's texts can have at most ${MAX_TEXT_LENGTH.toLocaleString('en')} characters.`,
    );
  }
  return {
    row: row.source.number,
    name,
    country,
    city,
    website: linkOf(row) ?? websiteOf(row),
    about,
    requirements,
    ...rankOf(row),
    tuitionPerYear: tuition?.amount ?? null,
    livingCostPerYear:
      livingCosts.length > 0 ? livingCosts.reduce((sum, cost) => sum + (cost?.amount ?? 0), 0) : null,
    currency: [...currencies][0] ?? null,
  };
};

const median = (values: (number | null)[]): number | null => {
  const sorted = values.filter((value) => value !== null).sort((a, b) => a - b);
  return sorted[(sorted.length - 1) >> 1] ?? null;
};

/** A cost file has a row for each program. The university gets the middle figure, which is one that was stated. */
export const summarised = (records: [UniversityRecord, ...UniversityRecord[]]): UniversityRecord => {
  const first = <K extends keyof UniversityRecord>(key: K): UniversityRecord[K] =>
    (records.find((record) => record[key]) ?? records[0])[key];
  const priced = records.filter(({ currency }) => currency === first('currency'));
  return {
    ...records[0],
    city: first('city'),
    website: first('website'),
    about: first('about'),
    requirements: first('requirements'),
    ranking: first('ranking'),
    rankingBand: records.find(({ ranking }) => ranking)?.rankingBand ?? null,
    currency: first('currency'),
    tuitionPerYear: median(priced.map(({ tuitionPerYear }) => tuitionPerYear)),
    livingCostPerYear: median(priced.map(({ livingCostPerYear }) => livingCostPerYear)),
  };
};
