import type { Fee } from '@student-career/contract/catalogue/money';

import { rangeIn } from '../../values/amounts';
import { currencyIn } from '../../values/currencies';
import type { Prose } from '../prose';
import { amountsIn } from '../work/amounts';

const BARE_FIGURE = /^[\d,. ]+$/;
const CUE = /\d\d\d/g;

/** A source's "1000" is an award once the text gives that figure with its currency. */
export const readAward = (prose: Prose, note: string | null, local: string | undefined): Fee | null => {
  const range = note && BARE_FIGURE.test(note) ? rangeIn(note) : undefined;
  if (!range?.max) return null;
  const amount = prose
    .sentencesWith(CUE)
    .flatMap(({ text }) => amountsIn(text))
    .find((each) => each.range.max === range.max);
  const currency = amount && currencyIn(amount.written, local);
  return currency ? { ...amount.range, currency, period: null } : null;
};
