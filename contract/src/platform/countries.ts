// English names after Unicode CLDR, listed because Hermes has no Intl.DisplayNames.
import names from './country-names.json';

export const COUNTRY_NAMES: Readonly<Record<string, string>> = names;

export const COUNTRY_CODES: ReadonlySet<string> = new Set(Object.keys(names));

export const countryName = (code: string): string => COUNTRY_NAMES[code] ?? code;
