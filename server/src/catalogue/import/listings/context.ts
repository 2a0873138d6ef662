import type { DateOrder } from '@student-career/contract/catalogue/imports';
import type { ListingContent, ListingKind, Qualification } from '@student-career/contract/catalogue/listings';

import type { Gazetteer } from '../../places/gazetteer';
import { parsePlaces } from '../../places/parse';
import type { Whereabouts } from '../../places/parse';
import { qualificationIn } from '../../study/awards';
import { readDate } from '../../values/dates';
import type { DateReading } from '../../values/dates';
import { readDeadline } from '../../values/deadline';
import type { DeadlineReading } from '../../values/deadline';
import { degreeLevelIn } from '../../values/study';
import type { MappedRow } from '../columns/row';
import { remembered } from '../text';
import { levelsByCode } from './level-codes';
import { newValidator } from './validator';

/** What the whole file settles for each of its rows. */
export interface FileSettings {
  /** The kind of rows that state none. Left out, each is a job or an internship, as its title says. */
  kind: ListingKind | undefined;
  usualCountry: string | undefined;
  dateOrder: DateOrder | undefined;
  today: string;
  /** It was made today, so "3 days ago" is a date. */
  isFresh?: boolean;
  /** Its references are no greater than its number of rows, so they may only count them. */
  isNumbered: boolean;
  levelsByCode: Map<string, NonNullable<ListingContent['degreeLevel']>>;
  qualificationsByCode: Map<string, Qualification>;
}

/** The settings, with readers that remember repeated cells. */
export interface FileContext extends FileSettings {
  places: (cell: string, statedCountry: string | undefined) => Whereabouts;
  date: (cell: string) => DateReading;
  deadline: (cell: string) => DeadlineReading;
  validated: (content: ListingContent) => ListingContent;
}

const SAMPLE_ROWS = 500;
const MIN_SETTLED_ROWS = 10;
const USUAL_SHARE = 0.85;

const usualCountryOf = (rows: MappedRow[], gazetteer: Gazetteer): string | undefined => {
  const step = Math.ceil(rows.length / SAMPLE_ROWS);
  const countries = rows
    .filter((_row, at) => at % step === 0)
    .flatMap(
      (row) => parsePlaces(row.text('location') || row.text('city'), { gazetteer }).places[0]?.country ?? [],
    );
  if (countries.length < MIN_SETTLED_ROWS) return undefined;
  // A value that fills more than half of a sorted list is in its middle.
  const middle = countries.sort()[countries.length >> 1];
  return countries.filter((each) => each === middle).length >= USUAL_SHARE * countries.length
    ? middle
    : undefined;
};

/** `rows` is a sample of the file's. */
export const settingsOf = (
  rows: MappedRow[],
  gazetteer: Gazetteer,
  {
    rowCount,
    ...given
  }: Pick<FileSettings, 'kind' | 'today' | 'isFresh' | 'dateOrder'> & { rowCount: number },
): FileSettings => {
  const references = rows.flatMap((row) => row.text('reference') || []);
  return {
    ...given,
    isNumbered: references.length > 0 && references.every((each) => Number(each) <= rowCount),
    usualCountry: usualCountryOf(rows, gazetteer),
    levelsByCode: levelsByCode(rows, degreeLevelIn),
    qualificationsByCode: levelsByCode(rows, qualificationIn),
  };
};

export const contextOf = (settings: FileSettings, gazetteer: Gazetteer): FileContext => {
  const { usualCountry: usual, dateOrder: order, today } = settings;
  const placesWithin = remembered((stated) =>
    remembered((cell) => parsePlaces(cell, { gazetteer, usual, stated: stated || undefined })),
  );
  return {
    ...settings,
    places: (cell, stated) => placesWithin(stated ?? '')(cell),
    date: remembered((cell) => readDate(cell, order, today)),
    deadline: remembered((cell) => readDeadline(cell, order, today)),
    validated: newValidator(),
  };
};
