import type { ListingForm } from '@student-career/contract/console/listings';

import { currencyOf } from '@/utils/wording/currency';

/** A listing as its editor shows it. An amount that is not stated starts in `currency`, or that of its country. */
export const editorValues = (values: ListingForm, currency?: string | null): ListingForm => {
  const country = values.locations[0]?.country;
  const blank = {
    min: null,
    max: null,
    currency: currency ?? (country ? currencyOf(country) : ''),
    period: 'year',
  } as const;
  return {
    ...values,
    // The form has one control for both.
    level: values.level ?? (values.entryLevel ? 'entry' : null),
    entryLevel: false,
    pay: values.pay ?? blank,
    tuition: values.tuition ?? blank,
    award: values.award ?? blank,
  };
};
