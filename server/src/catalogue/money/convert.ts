import type { Listing } from '@student-career/contract/catalogue/listings';
import type { Money } from '@student-career/contract/catalogue/money';

import { currencyOfCountries } from '../values/currencies';
import { fromDollars, toDollars } from './rates';
import type { Rates } from './rates';

/** An amount in the currency of `country`, to three figures. Null where that would say nothing new. */
export const inCurrencyOf = (
  rates: Rates,
  country: string | null,
  money: Money | null,
): Listing['converted'] => {
  const currency = currencyOfCountries([country ?? '']);
  if (!money || money.max === 0 || !currency || currency === money.currency) return null;
  const convert = (amount: number | null): number | null =>
    amount && Number(fromDollars(rates, toDollars(rates, amount, money.currency), currency).toPrecision(3));
  const [min, max] = [convert(money.min), convert(money.max)];
  return [min, max].some(Number.isNaN) ? null : { min, max, currency, rateDate: rates.date };
};
