import type { Fee } from '@student-career/contract/catalogue/money';
import type { Fees } from '@student-career/contract/catalogue/tuition';

import { figuresIn, periodIn, rangeIn } from '../values/amounts';
import { currencyFor, feePeriod } from '../values/money';
import type { Units } from '../values/money';
import { feeFiguresIn } from './fee-figures';
import type { FeeFigure } from './fee-figures';
import type { Audience } from './fee-labels';

const NO_FEES: Fees = { tuition: null, homeTuition: null, internationalTuition: null };
const ONLY_FREE = /^(?:no (?:tuition|fees?)(?: fees?)?|none|free|tuition[- ]free)\.?$/i;
const FREE_FOR_SOME = /(?<=: ?)(?:no tuition(?: fees?)?|no fees?|free)\b/gi;
const ONLY_ABOUT_FUNDING = /^(?!.*(?:fee|tuition|cost)).*(?:loan|scholarship|bursar)/i;
const UNIT_WORDS = /from|euros?|year\w*|annu\w+|semester|month\w*|total/gi;
/** Beside the main fee, anything this many times smaller is a charge of another sort. */
const SIDE_CHARGE_RATIO = 20;

/** One amount or range, with at most its unit: "€3,000–4,500 a semester". */
export const isBareAmount = (text: string): boolean => {
  const figures = figuresIn(text);
  const isOneRange =
    figures.length === 1 || (figures.length === 2 && rangeIn(text)?.max === figures[1]?.value);
  return isOneRange && !/\p{L}{4}|\b(?:UK|EU|EEA)\b/u.test(text.replace(UNIT_WORDS, ''));
};

/** The full-time figures that are for the same period as the first. */
const mainFigures = (figures: FeeFigure[]): FeeFigure[] => {
  const fullTime = figures.filter(({ isPartTime }) => !isPartTime);
  const candidates = fullTime.length > 0 ? fullTime : figures;
  const period = candidates.find((figure) => figure.period)?.period;
  const alike = candidates.filter((figure) => !figure.period || figure.period === period);
  const highest = Math.max(...alike.map(({ value }) => value));
  return alike.filter(({ value }) => value === 0 || value * SIDE_CHARGE_RATIO >= highest);
};

/** Where the labels come round again, as over a list of deposits, the first round has the fees. */
const firstRunFor = (audience: Audience, figures: FeeFigure[]): FeeFigure[] => {
  const start = figures.findIndex((figure) => figure.audience === audience && !figure.isOtherCharge);
  const rest = start < 0 ? [] : figures.slice(start);
  const end = rest.findIndex((figure) => figure.audience !== audience);
  const run = rest.slice(0, end < 0 ? undefined : end);
  return run.filter(({ isOtherCharge, value }) => !isOtherCharge && (value > 0 || audience !== 'all'));
};

const spanOf = (figures: FeeFigure[], currency: string, usualPeriod: Fee['period']): Fee | null => {
  if (figures.length === 0) return null;
  const values = figures.map(({ value }) => value);
  const period = figures.find((figure) => figure.period)?.period ?? usualPeriod;
  return { min: Math.min(...values), max: Math.max(...values), currency, period };
};

/** Reads a source's words on fees. `country` is the program's, which decides whether "EU" means home. */
export const readFees = (words: string, units: Units, country: string | undefined): Fees => {
  const isBare = isBareAmount(words);
  const firstSign = isBare ? words : (figuresIn(words).find(({ sign }) => sign)?.sign ?? '');
  const currency = currencyFor(firstSign, units) ?? units.local;
  if (!currency || ONLY_ABOUT_FUNDING.test(words)) return NO_FEES;
  if (ONLY_FREE.test(words)) return { ...NO_FEES, tuition: { min: 0, max: 0, currency, period: 'year' } };
  if (isBare) {
    const range = rangeIn(words);
    const period = feePeriod(periodIn(words) ?? units.period);
    return { ...NO_FEES, tuition: range ? { ...range, currency, period } : null };
  }

  const figures = feeFiguresIn(words.replace(FREE_FOR_SOME, `${currency} 0`), currency, country);
  const [home, international, all] = (['home', 'international', 'all'] as const).map((audience) =>
    mainFigures(firstRunFor(audience, figures)),
  ) as [FeeFigure[], FeeFigure[], FeeFigure[]];
  // "Fee: £9,000. International fee: £15,000" leaves the first unlabelled.
  const locals = home.length === 0 && international.length > 0 ? all : home;
  const outsiders = international.length === 0 && home.length > 0 ? all : international;
  const kept = locals.length + outsiders.length > 0 ? [...locals, ...outsiders] : all;

  const periods = new Set(kept.flatMap(({ period }) => period ?? []));
  const lastPeriod = figures.findLast(({ isOtherCharge }) => !isOtherCharge)?.period;
  const [shared = lastPeriod ?? feePeriod(units.period)] = periods;
  const span = (some: FeeFigure[]): Fee | null => spanOf(some, currency, shared);
  const [homeTuition, internationalTuition] = [span(locals), span(outsiders)];
  const tuition = periods.size > 1 ? internationalTuition : span(kept);
  const isOneFee = JSON.stringify(homeTuition) === JSON.stringify(internationalTuition);
  return isOneFee ? { ...NO_FEES, tuition } : { tuition, homeTuition, internationalTuition };
};
