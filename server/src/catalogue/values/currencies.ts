import countryToCurrency from 'country-to-currency';

const CURRENCY_OF_COUNTRY: Readonly<Record<string, string>> = countryToCurrency;

/** Codes that are also English words are left out: "ALL fees", "TOP 100". */
export const CURRENCY_CODES: ReadonlySet<string> = new Set(
  Object.values(CURRENCY_OF_COUNTRY).filter((code) => !['ALL', 'TOP', 'CUP', 'MOP'].includes(code)),
);

/** Most specific first. Where a sign has several currencies, the place decides, or else the first one. */
const SIGNS: [RegExp, string[]][] = [
  [/\bUS ?\$|\bU\.?S\.? dollars?/i, ['USD']],
  [/\b(CA?|CDN|Can) ?\$|\bcanadian( dollars?)?|\bCDN\b/i, ['CAD']],
  [/\bAU?\$|\baustralian dollars?/i, ['AUD']],
  [/\bNZ ?\$/, ['NZD']],
  [/\bSG?\$/, ['SGD']],
  [/\bHK ?\$/, ['HKD']],
  [/\bMX\$/, ['MXN']],
  [/\bNT ?\$/, ['TWD']],
  [/\bR\$/, ['BRL']],
  [/€|(?<![a-z])euros?\b/i, ['EUR']],
  [/£|\bpounds?\b/i, ['GBP']],
  [/\bRMB\b|\byuan\b|元/i, ['CNY']],
  [/[¥￥円]|\byen\b/i, ['JPY', 'CNY']],
  [/₹|\bRs\b|\brupees?\b|\bLPA\b|\bla(kh|c)s?\b/i, ['INR', 'PKR', 'LKR', 'NPR']],
  [/₩|원/, ['KRW']],
  [/zł/i, ['PLN']],
  [/Kč/, ['CZK']],
  [/\bRM\b/, ['MYR']],
  [/\bKshs?\b/i, ['KES']],
  [/₦/, ['NGN']],
  [/₱/, ['PHP']],
  [/₺/, ['TRY']],
  [/\bswiss francs?/i, ['CHF']],
  [/\$|\bdollars?\b/i, ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN', 'TWD']],
];

/** The currency that all of these countries use, if they share one. */
export const currencyOfCountries = (countries: string[]): string | undefined => {
  const currencies = new Set(countries.map((country) => CURRENCY_OF_COUNTRY[country]));
  return currencies.size === 1 ? [...currencies][0] : undefined;
};

/** The currency that a text names by code, sign or word. */
export const currencyIn = (text: string, local?: string): string | undefined => {
  const code = text
    .match(/(?<![A-Za-z])([A-Z]{3}|usd|eur|gbp|cad|aud|chf)(?![A-Za-z])/g)
    ?.map((word) => word.toUpperCase())
    .find((word) => CURRENCY_CODES.has(word));
  const options = code ? [code] : SIGNS.find(([sign]) => sign.test(text))?.[1];
  return options?.find((option) => option === local) ?? options?.[0];
};
