import { currencyIn } from './currencies';

export type Period = 'hour' | 'day' | 'week' | 'month' | 'semester' | 'year' | 'total';

export interface Figure {
  value: number;
  /** What a unit such as "k" or "lakh" multiplied it by. */
  scale: number;
  /** The text between the previous figure and this one, and between this one and the next. */
  before: string;
  after: string;
  /** Where it starts and ends in the text. */
  start: number;
  end: number;
  /** The currency's sign, code or name right beside it, if there is one. */
  sign: string | undefined;
}

export interface Range {
  min: number | null;
  max: number | null;
}

const MAX_TEXT_LENGTH = 2000;
const NUMBER =
  /(\d{1,3}(?:,\d\d)+,\d{3}|\d{1,3}(?:[,.'’ ]\d{3})+(?!\d)|\d+)(?:[.,](\d+))?(?: ?(k|m|million|lakhs?|lacs?|crores?|lpa)(?![\p{L}/])| ?(k)(?=\/)|(万))?/giu;
const MULTIPLIERS: Record<string, number> = {
  k: 1e3,
  m: 1e6,
  million: 1e6,
  lakh: 1e5,
  lakhs: 1e5,
  lac: 1e5,
  lacs: 1e5,
  lpa: 1e5,
  crore: 1e7,
  crores: 1e7,
  万: 1e4,
};
/** Not a sign that belongs to the next figure, as in "2024 €900". */
const SIGN_AFTER = /^ ?(?:\p{L}+|[^\s\d](?! ?\d))/u;
/** The one spreadsheet error with a figure in it, in any language: "#DIV/0!" does not mean free. */
const DIVISION_ERROR = /#\p{L}+\/0!/u;
/** Data sets write a negative number where a value is missing. */
export const MISSING_VALUE = /^[-−]\d+(?:\.0+)?$/;
const RANGE_WORD = /^\D{0,16}?(?:[-–—~〜]|\b(?:to|and|bis|do)\b|à)\D{0,6}$/i;

const PERIODS: [Period, RegExp][] = [
  ['hour', /hour|\bhrs?\b|\/ ?h\b|\bp\/?h\b|\bHUR\b|heure|stunde|godz|\bhora|時給/i],
  ['day', /\bday\b|daily|\bjour\b|\btag\b/i],
  ['week', /week(?!s)|\bwk\b|\bWEE\b|semaine|woche/i],
  ['month', /month(?!s)|\b(mo|mth)\b|\bpcm\b|\bMON\b|\bmois\b|mensu|monat|\bmes\b|miesi|月給/i],
  ['semester', /semester(?!s)/i],
  [
    'year',
    /(?<!(?<!per |\/ ?)academic )year(?!s)|annu|\byr\b|\bp\.?a\b|\bANN\b|\bLPA\b|par an\b|\/ ?an\b|j[aä]hr|\baño|rocznie|年収/i,
  ],
  ['total', /\btotal\b|(whole|entire|full) (course|program)|one-time/i],
];

/** The period that a text names first. */
export const periodIn = (text: string): Period | undefined =>
  PERIODS.map(([period, words]) => ({ period, at: text.search(words) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)[0]?.period;

/** How often some employers pay, as a number of weeks or months. */
const PAY_CYCLES: [RegExp, Period, number | undefined][] = [
  [/bi[- ]?week|fortnight|every (?:two|2|other) weeks?|^2 weeks?$/i, 'week', 2],
  [/semi[- ]?month|twice (?:a|per) month/i, 'month', 0.5],
  // Lever's "bi-month" is two months. In plain words, "bimonthly" can also mean twice a month.
  [/bi-month\b/i, 'month', 2],
  [/bi[- ]?monthly/i, 'month', undefined],
  [/quarterly|per quarter/i, 'month', 3],
];

/** What one payment covers. `count` is missing where the words can be read in two ways. */
export interface PayCycle {
  period: Period;
  count: number | undefined;
}

/** Reads "per hour", "every two weeks" and Ashby's "6 MONTH". */
export const payCycleIn = (text: string): PayCycle | undefined => {
  const [, period, count] = PAY_CYCLES.find(([words]) => words.test(text)) ?? [];
  if (period) return { period, count };
  const single = periodIn(text);
  return single && { period: single, count: Number(/^(\d+) [A-Z]+$/.exec(text)?.[1] ?? 1) };
};

/** Money has at most two decimals, so "1.234" and "1,234" are both over a thousand. */
export const figuresIn = (text: string): Figure[] => {
  if (DIVISION_ERROR.test(text) || MISSING_VALUE.test(text)) return [];
  const matches = [...text.slice(0, MAX_TEXT_LENGTH).matchAll(NUMBER)];
  const endOf = (match?: RegExpExecArray): number => (match ? match.index + match[0].length : 0);
  return matches.map((match, at) => {
    const [, whole = '', decimals = '0', ...units] = match;
    const unit = units.find((each) => each !== undefined)?.toLowerCase();
    const before = text.slice(endOf(matches[at - 1]), match.index);
    const after = text.slice(endOf(match), matches[at + 1]?.index);
    const scale = MULTIPLIERS[unit ?? ''] ?? 1;
    const value = Number(`${whole.replace(/\D/g, '')}.${decimals}`) * scale;
    const end = endOf(match);
    const sign = [
      /\S{1,4} ?$/.exec(before.slice(-6))?.[0],
      SIGN_AFTER.exec(text.slice(end, end + 20))?.[0],
      unit,
    ].find((word) => word && currencyIn(word));
    return { value: Math.round(value * 100) / 100, scale, before, after, start: match.index, end, sign };
  });
};

/** The first amount or range in a text: "$20–25", "up to 500 EUR", "$120,000+". */
export const rangeIn = (text: string): Range | undefined => {
  const figures = figuresIn(/^\d(\.\d+)?e\+?\d+$/i.test(text) ? Number(text).toFixed(2) : text);
  const pairsUp = (at: number): boolean =>
    at + 1 < figures.length && RANGE_WORD.test(figures[at]?.after ?? '');
  const marked = figures.findIndex(({ sign }, at) => sign ?? (pairsUp(at) && figures[at + 1]?.sign));
  const at = Math.max(marked, 0);
  const first = figures[at];
  const second = pairsUp(at) ? figures[at + 1] : undefined;
  if (
    !first ||
    (marked < 0 && /^ ?(%|months|weeks|years|days|hours|credits)/i.test((second ?? first).after))
  ) {
    return undefined;
  }
  if (second && second.value >= first.value) {
    // "50–60k" and "6-8 LPA" share their unit.
    const scaled = first.value * second.scale;
    const sharesUnit = first.scale === 1 && scaled <= second.value;
    return { min: (sharesUnit ? scaled : first.value) || null, max: second.value || null };
  }
  if (/(up ?to|max\w*( of)?|jusqu|bis zu|hasta)\D{0,8}$/i.test(first.before))
    return { min: null, max: first.value };
  const isFloor =
    /(from|at least|min\w*( of)?|start(ing|s)|over|desde|\bab|partir de)\D{0,8}$/i.test(first.before) ||
    /^\S{0,3}\+(?! ?[a-z]{5})|^\D{0,5}(or more|and up)/i.test(first.after);
  return { min: first.value, max: isFloor ? null : first.value };
};
