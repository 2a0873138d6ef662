import type { ListingForm } from '@student-career/contract/console/listings';

import { currencyOf } from '@/utils/wording/currency';

/** Gives the amounts that are not yet stated their fields, in `currency` or else that of the listing's country. */
export const withBlankAmounts = (values: ListingForm, currency?: string | null): ListingForm => {
  const country = values.locations[0]?.country;
  const blank = {
    min: null,
    max: null,
    currency: currency ?? (country ? currencyOf(country) : ''),
    period: 'year',
  } as const;
  return {
    ...values,
    pay: values.pay ?? blank,
    tuition: values.tuition ?? blank,
    award: values.award ?? blank,
  };
};
