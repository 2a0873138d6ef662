import type { ImportField } from '@student-career/contract/catalogue/imports';

import { GAZETTEER } from '../../places/gazetteer';
import { parsePlaces } from '../../places/parse';
import { periodIn, rangeIn } from '../../values/amounts';
import { readFigures } from '../../values/dates';
import type { Survey } from '../survey';
import { wordsOf } from './match';
import type { ColumnMatch } from './match';
import { blanked } from './row';

/** How to know a field's column when its name is new. */
interface Likeness {
  field: ImportField;
  /** Fields that leave no need for it. */
  rivals?: ImportField[];
  /** Whether a cell looks the part. Where looks cannot settle it, a word of the column's name must. */
  fits: (cell: string, name: string) => boolean;
}

const isDate = (cell: string): boolean => readFigures(cell, 'dmy')?.day !== undefined;

const LIKENESSES: Likeness[] = [
  {
    field: 'description',
    rivals: ['section', 'requirements'],
    fits: (cell) =>
      cell.length >= 100 && (cell.split(' ').length > 12 || cell.includes('。')) && !/^[[{]/.test(cell),
  },
  { field: 'url', fits: (cell) => /^https?:\/\/(?!api\.)\S+(?<!\.(png|jpe?g|svg|webp|gif))$/i.test(cell) },
  {
    field: 'location',
    rivals: ['city'],
    fits: (cell, name) => {
      if (cell.length > 100 || !(cell.includes(',') || /locat|city|town|place|based/.test(name)))
        return false;
      const { places, remote } = parsePlaces(cell, { gazetteer: GAZETTEER });
      return remote || (places.length > 0 && places.every(({ country }) => country));
    },
  },
  {
    field: 'pay',
    rivals: ['payMin', 'payMax', 'tuition', 'award'],
    fits: (cell, name) =>
      cell.length < 100 &&
      /\p{Sc}|\b[A-Z]{3}\b/u.test(cell) &&
      Boolean(rangeIn(cell) && (periodIn(cell) ?? /salary|pay|wage|comp/.test(name))),
  },
  { field: 'deadline', fits: (cell, name) => /deadline|clos|expir/.test(name) && isDate(cell) },
  { field: 'posted', fits: (cell, name) => /posted|publi|listed|advertised/.test(name) && isDate(cell) },
];

/** Columns about something other than the posting itself. */
const ABOUT_OTHERS =
  /company|employer|organi[sz]ation|agency|headq|\bhq\b|recruiter|contact|manager|logo|image|photo|video|internal|private|note|comment|estimate|bonus|budget|disclaimer|privacy|policy|opt out|search|tags|keyword/;
const CELLS_TRIED = 50;
const FITTING_SHARE = 0.8;
/** A known column may hold only a teaser, beside an unknown one with this many times the text. */
const FULLER_TEXT = 3;

/** Matches columns of unknown name to the fields that the file would otherwise lack, by what they hold. */
export const matchByContents = ({ columns, sample }: Survey, known: ColumnMatch[]): ColumnMatch[] => {
  const sizeOf = ({ name }: { name: string }): number => columns.get(name)?.characters ?? 0;
  const unknown = [...columns.keys()]
    .filter((name) => !known.some((match) => match.name === name) && !name.includes('@'))
    .map((name) => ({ name, words: wordsOf(name).join(' ') }))
    .filter(({ words }) => !ABOUT_OTHERS.test(words))
    .sort((a, b) => sizeOf(b) - sizeOf(a));
  const cellsOf = (name: string): string[] =>
    sample.flatMap(
      (row) => row.hyperlinks?.get(name) ?? (blanked(row.cells.get(name)?.[0] ?? '').trim() || []),
    );

  const found: ColumnMatch[] = [];
  for (const { field, rivals = [], fits } of LIKENESSES) {
    const present = known.filter((match) => [field, ...rivals].includes(match.field) && sizeOf(match) > 0);
    const isWanted = (column: { name: string }): boolean =>
      !found.some(({ name }) => name === column.name) &&
      present.every(
        (match) => field === 'description' && match.rank >= 0 && sizeOf(column) > FULLER_TEXT * sizeOf(match),
      );
    const column = unknown.filter(isWanted).find(({ name, words }) => {
      const cells = cellsOf(name);
      const tried = cells.slice(0, CELLS_TRIED);
      const fitting = tried.filter((cell) => fits(cell, words));
      return cells.length >= sample.length / 2 && fitting.length >= FITTING_SHARE * tried.length;
    });
    if (column) found.push({ name: column.name, field, rank: -1 });
  }
  return found;
};
