import type { Fee } from '@student-career/contract/catalogue/money';

import { figuresIn, periodIn, rangeIn } from './amounts';
import type { Figure } from './amounts';
import { currencyIn } from './currencies';
import { currencyFor, feePeriod } from './money';
import type { Units } from './money';

const NO_TUITION = /^(no (tuition|fees?)( fees?)?|none|free|tuition[- ]free)\.?$/i;
const UNIT_WORDS = /from|euros?|year\w*|annu\w+|semester|month\w*|total/gi;
const OTHER_CHARGE_BEFORE =
  /deposit|module|credit|scholarship|discount|bursar|loan|application fee|living|additional|individual|split|registration|enrol|placement|diploma|certificate|services|excluding|\ba \S$/i;
const OTHER_CHARGE_AFTER =
  /^[^.:]{0,12}(per|\/|each) ?(\w+ )?(credit|module|unit|ects)|^ ?(deposit|discount|scholarship)/i;
const PART_TIME = /part[- ]?time(?!.*full[- ]?time)/i;
const BRACKETS = /^ ?\([^)]*\)/;
/** Beside the main fee, anything this many times smaller is a charge of another sort. */
const SIDE_CHARGE_RATIO = 20;

/** A figure's label stands before it, unless it follows in brackets or the text starts with a figure. */
const isPartTime = ({ before, after, end }: Figure, text: string): boolean => {
  const following =
    BRACKETS.exec(text.slice(end))?.[0] ?? (/^\D{0,4}\d[\d,.]{3,}(?!\/)/.test(text) ? after : '');
  return PART_TIME.test(/time/i.test(following) ? following : before.replace(BRACKETS, ''));
};

const mainFees = (figures: Figure[], text: string): Figure[] => {
  const fees = figures.filter(
    ({ value, before, end }) =>
      value > 0 &&
      !OTHER_CHARGE_BEFORE.test(before.slice(-40)) &&
      !OTHER_CHARGE_AFTER.test(text.slice(end, end + 40)),
  );
  const fullTime = fees.filter((figure) => !isPartTime(figure, text));
  const kept = fullTime.length > 0 ? fullTime : fees;
  const highest = Math.max(...kept.map(({ value }) => value));
  return kept.filter(({ value }) => value * SIDE_CHARGE_RATIO >= highest);
};

/** Several full-time rates, such as home and overseas, become a range. */
export const parseTuition = (text: string, units: Units): Fee | null => {
  const figures = figuresIn(text);
  const isOneRange =
    figures.length === 1 || (figures.length === 2 && rangeIn(text)?.max === figures[1]?.value);
  const isBareAmount = isOneRange && !/\p{L}{4}/u.test(text.replace(UNIT_WORDS, ''));
  // Later currencies are conversions of the first.
  const firstSign = isBareAmount ? text : (figures.find(({ sign }) => sign)?.sign ?? '');
  const currency = currencyFor(firstSign, units) ?? units.local;
  if (!currency) return null;
  if (NO_TUITION.test(text)) return { min: 0, max: 0, currency, period: 'year' };

  const stated = periodIn(text.replace(/\d+[- ]year|year \d|(first|second|each|every) year/gi, ''));
  const period = feePeriod(stated ?? units.period);
  if (isBareAmount) {
    const range = rangeIn(text);
    return range ? { ...range, currency, period } : null;
  }
  const fees = mainFees(
    figures.filter(({ sign }) => sign && currencyIn(sign, currency) === currency),
    text,
  );
  const periods = new Set(fees.flatMap(({ after }) => periodIn(after.slice(0, 14)) ?? []));
  const values = fees.map(({ value }) => value);
  if (values.length === 0 || periods.size > 1) return null;
  return { min: Math.min(...values), max: Math.max(...values), currency, period };
};
