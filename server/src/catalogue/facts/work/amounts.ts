import { figuresIn, rangeIn } from '../../values/amounts';
import type { Figure, Range } from '../../values/amounts';

/** An amount or range of money in a sentence, with the words on each side in lower case. */
export interface Amount {
  range: Range;
  /** From its first sign to its last, as written. */
  written: string;
  before: string;
  after: string;
  position: number;
}

const REACH = 110;
const UNIT = String.raw`(?: ?(?:[A-Z]{3}|[€$£]|zł|euros?))?(?: ?(?:\/ ?|per |an? )[a-z]{1,5}\.?| annually| hourly)?`;
const SIGN = String.raw`(?:[A-Z]{1,3} ?)?[$€£₹¥]? ?`;
const TO_MAXIMUM = String.raw`(?:[,;–-] ?|(?:and|to) an? )?max(?:imum)?(?: salary| pay| rate| of)?:?`;
const JOINS_RANGE = new RegExp(
  `^\\.?${UNIT} ?(?:[-–—~]{1,2}|(?:up )?to|through|and|bis|und|à|et|a|y|${TO_MAXIMUM}) ?${SIGN}$`,
  'i',
);
/** A scale lists each of its steps: "$21.08, $21.69, $22.33". */
const JOINS_STEPS = /^ ?[,/] ?[$€£] ?$/;
/** "Min: $50,000 Mid: $60,000 Max: $70,000". */
const JOINS_BAND = /^[ ,;|/–-]{1,3}(?:mid(?:.?point)?|max(?:imum)?):? ?[$€£] ?$/i;
/** After this, figures need no sign: "Salary: 65-74k". */
const PAY_LABEL =
  /\b(?:salary|pay|wage|rate|compensation|gehalt|salaire|salario)(?: range)?(?: \([a-z]{3}\)| for th\w+ \w+)?(?: ?[:–-]| is|(?<!rate) of)?(?: between| from)? ?$/i;
const EARNS = /\b(?:earn|starting at|pays|paying) $/i;
const WITH_CENTS = /^\d\d\.\d\d$/;
const IN_THOUSANDS = /^\d{2,3},\d{3}$/;
const BY_THE_HOUR = /^ ?(?:\/ ?h|(?:per|an) hour|hourly)/i;

/** Hourly rates are sometimes given to a tenth of a cent, and thousands with a stray space or only once: "$80 - 95,000". */
const tidied = (text: string): string =>
  text
    .replace(/(?<=\$ ?\d\d\.\d\d)\d\b(?![.,]\d)(?! ?(?:per year|a year|annual|\/ ?y))/g, ' ')
    .replace(/(\d), (?=000\b)/g, '$1,')
    .replace(/(?<=[$£] ?\d{2,3})(?= ?(?:[-–]|to) ?[$£]?\d{2,3},000\b(?!,))/g, ',000');

const continues = (figure: Figure, next: Figure | undefined, isFirst: boolean): boolean =>
  next !== undefined &&
  next.value >= figure.value &&
  (JOINS_STEPS.test(figure.after.replace(/^ /, '')) ||
    JOINS_BAND.test(figure.after) ||
    (isFirst && JOINS_RANGE.test(figure.after.replace(/^ {2}/, ' '))));

/** `label` is the line above, which may be all that marks a figure as money. */
export const amountsIn = (sentence: string, label = ''): Amount[] => {
  const text = tidied(sentence);
  const figures = figuresIn(text);
  const amounts: Amount[] = [];
  for (let index = 0; index < figures.length; index++) {
    const first = figures[index] as Figure;
    let last = first;
    while (continues(last, figures[index + 1], last === first)) last = figures[++index] as Figure;

    const before = text.slice(Math.max(0, first.start - REACH), first.start);
    const digits = text.slice(first.start, first.end);
    const [isHourly, hasCents] = [BY_THE_HOUR.test(last.after), WITH_CENTS.test(digits)];
    const isLabelled =
      (last !== first || first.scale > 1 || isHourly || hasCents || IN_THOUSANDS.test(digits)) &&
      (PAY_LABEL.test(before || label) || (isHourly && (hasCents || EARNS.test(before)))) &&
      !/^ ?(?:%|hours|hrs|days|years)/.test(last.after);
    if ((!first.sign && !last.sign && !isLabelled) || first.value === 0) continue;
    const after = text.slice(last.end, last.end + REACH);
    const figuresOnly = [...new Set([first, last])]
      .map(({ start, end }) => text.slice(start, end))
      .join(' - ');
    // The words next to the figures say whether they are a floor or a ceiling.
    const range = rangeIn(
      `${before.slice(-20).replace(/^.*\d/, '')}${figuresOnly}${/^\+(?! ?[a-z$£€\d])/i.test(after) ? '+' : ''}`,
    );
    if (!range) continue;
    amounts.push({
      range,
      written: text.slice(Math.max(0, first.start - 6), last.end + 6),
      before: before.toLowerCase(),
      after: after.toLowerCase(),
      position: first.start,
    });
  }
  return amounts;
};
