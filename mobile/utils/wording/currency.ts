import countryToCurrency from 'country-to-currency';

export const currencyOf = (country: string | null | undefined): string =>
  (countryToCurrency as Record<string, string>)[country ?? ''] ?? 'USD';
