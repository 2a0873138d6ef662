import { around, matchesIn } from './patterns';

/** A length of time named in a sentence, such as "3+ years" or "six to 12 months". */
export interface Span {
  /** The lower end, in years. */
  years: number;
  /** Written as a threshold ("3+", "3 or more", "3–5"), which a plain duration seldom is. */
  isThreshold: boolean;
  inMonths: boolean;
  position: number;
  before: string;
  after: string;
}

const REACH = 200;
const MAX_SPANS = 12;

/** English, German, French and Spanish, from zero upwards. */
const NUMBER_NAMES = [
  'zero',
  'one ein eine einem une un',
  'two zwei deux dos',
  'three drei trois tres',
  'four vier quatre cuatro',
  'five fünf cinq cinco',
  'six sechs seis',
  'seven sieben sept',
  'eight acht huit',
  'nine neun',
  'ten zehn dix',
  'eleven',
  'twelve zwölf douze doce',
  'thirteen',
  'fourteen',
  'fifteen',
  'sixteen',
];
const NUMBERS = new Map(
  NUMBER_NAMES.flatMap((names, value) => names.split(' ').map((name) => [name, value] as const)),
);

export const numberOf = (written: string): number =>
  NUMBERS.get(written.toLowerCase()) ?? Number(written.replace(',', '.'));

export const NUMBER = String.raw`\d{1,2}(?:[.,]\d)?|${[...NUMBERS.keys()].join('|')}`;
const ECHO = String.raw`(?: ?\(\d{1,2}(?:\+|[-–]\d{1,2})?\))?`;
const OR_MORE = String.raw` ?\+| plus| or more`;
const UP_TO = String.raw` ?(?:[-–—‑~]|(?:years? )?to(?: less than)?|or|bis|à) ?(?:${NUMBER})${ECHO}`;
const UNIT = String.raw`(?:years?|yrs?|yoe|jahren?|jahr|jährige[nr]?|ans?|années?|años?|lata?|(months?|monate|mois|meses))\b`;

/** Spares most sentences the full pattern. */
export const TIME_UNIT = /year|yr|yoe|month|j[aä]hr|monat|\d (?:an|lat)| ans\b|année|año|mois/g;
const SPAN = new RegExp(
  String.raw`(?<![\w$£€.,])(${NUMBER})${ECHO}\)?((?:${OR_MORE})?(?:${UP_TO})?(?:${OR_MORE})?)[ -]?(?:full )?${UNIT}`,
  'gi',
);

export const spansIn = (text: string): Span[] =>
  matchesIn(text, SPAN)
    .slice(0, MAX_SPANS)
    .map((match) => {
      const [, figure = '', threshold, months] = match;
      const count = numberOf(figure);
      return {
        years: months ? Math.round(count / 1.2) / 10 : count,
        isThreshold: Boolean(threshold),
        inMonths: Boolean(months),
        position: match.index,
        ...around(text, match, REACH),
      };
    });
