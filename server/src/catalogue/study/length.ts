import { ANY_AWARD, awardRankIn } from './awards';

const NUMBER_WORDS = [
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
  'eleven',
  'twelve',
];
const COUNT = `\\d{1,3}(?:[.,]\\d{1,2})?|\\b(?:${NUMBER_WORDS.join('|')})`;
const LENGTH = new RegExp(
  `(${COUNT})( and a half)?(?: ?(?:-|–|to|or) ?(${COUNT}))?[ -]?(?:academic |calendar )?(year|yr|semester|month|week)`,
  'gi',
);
const MONTHS_IN: Record<string, number> = { year: 12, yr: 12, semester: 6, month: 1, week: 12 / 52 };
/** An award's name with its length after it, as in "MSc: 1 year". Otherwise it comes after: "1 year (MSc)". */
const INTRODUCES = new RegExp(`^(?::| (?:up to )?(?:${COUNT})\\b)`, 'i');
const PART_TIME_FIRST = /^(?:(?!full[- ]?time).)*part[- ]?time.*full[- ]?time/i;

/** The part of a text that is about one award, where it gives a length for each of several. */
const partAbout = (text: string, rank: number): string => {
  const awards = [...text.matchAll(ANY_AWARD)];
  const at = awards.findIndex(([name]) => awardRankIn(name) === rank);
  const award = awards[at];
  if (!award) return text;
  const end = award.index + award[0].length;
  if (INTRODUCES.test(text.slice(end))) return text.slice(end, awards[at + 1]?.index);
  const part = text.slice(awards[at - 1]?.index, award.index);
  return /\d/.test(part) ? part : text;
};

/**
 * The full-time length, which by custom comes first. Where several awards have a length each, it is that of the
 * highest award in `title`. A bare number takes the unit that its column names.
 */
export const monthsIn = (cell: string, column: string, title = ''): number | null => {
  const unit = /year|semester|month|week/i.exec(column)?.[0] ?? '';
  const text = partAbout(/^[\d.,]+$/.test(cell) ? `${cell} ${unit}` : cell.slice(0, 500), awardRankIn(title));
  const lengths = [...text.matchAll(LENGTH)];
  const length = lengths.length === 2 && PART_TIME_FIRST.test(text) ? lengths[1] : lengths[0];
  const [, shortest = '', half, longest, per = ''] = length ?? [];
  // "3-12 months" for "MSc/PGDip/PGCert" runs from the certificate to the degree.
  const spansAwards =
    (title.match(ANY_AWARD)?.length ?? 0) > 1 && /month/i.test(per) && Number(shortest) < 12;
  const count = (spansAwards && longest) || shortest;
  const number =
    (NUMBER_WORDS.indexOf(count.toLowerCase()) + 1 || Number(count.replace(',', '.'))) + (half ? 0.5 : 0);
  const months = Math.round(number * (MONTHS_IN[per.toLowerCase()] ?? 0) * 10) / 10;
  return months > 0 && months <= 120 ? months : null;
};
