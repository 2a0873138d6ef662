import { createRequire } from 'node:module';

import { COUNTRY_CODES, COUNTRY_NAMES } from '@student-career/contract/platform/countries';
import type { LocaleData } from 'i18n-iso-countries';
import isoCountries from 'i18n-iso-countries/index.js';

import { nameKey } from '../import/text';

const LANGUAGES = ['nl', 'pl', 'it', 'pt', 'es', 'fr', 'de', 'en'];

// The package's main entry loads every language, which would hold up a running server.
const load = createRequire(import.meta.url);
for (const language of LANGUAGES)
  isoCountries.registerLocale(load(`i18n-iso-countries/langs/${language}.json`) as LocaleData);

const OTHER_NAMES: Record<string, string> = {
  GB: 'England,Scotland,Wales,Northern Ireland,Britain',
  CN: 'Mainland China,China Mainland',
  HK: 'Hong Kong',
  MO: 'Macau',
  KR: 'Korea,Korea South',
  KP: 'Korea North,Democratic Peoples Republic of Korea',
  CD: 'DR Congo,Democratic Republic of Congo,Congo the Democratic Republic of the,Congo Democratic Republic of the,Zaire',
  VN: 'Viet Nam',
  SZ: 'Swaziland',
  WS: 'Western Samoa',
  LA: 'Laos',
  SY: 'Syria',
  MK: 'Macedonia',
  MM: 'Burma',
  CV: 'Cabo Verde',
  NL: 'Holland',
  PS: 'Palestinian Territory,Palestinian Authority',
  VA: 'Holy See',
  CY: 'Northern Cyprus',
  SA: 'KSA',
  TL: 'East Timor',
  VG: 'Virgin Islands UK',
};

const BY_NAME = new Map<string, string>(
  [
    ...LANGUAGES.flatMap((language) => Object.entries(isoCountries.getNames(language, { select: 'all' }))),
    ...Object.entries(COUNTRY_NAMES).map(([code, name]): [string, string[]] => [code, [name]]),
    ...Object.entries(OTHER_NAMES).map(([code, names]): [string, string[]] => [code, names.split(',')]),
  ].flatMap(([code, names]) =>
    COUNTRY_CODES.has(code) ? names.map((name) => [nameKey(name), code] as const) : [],
  ),
);

/** Words that official lists add to a name: "Iran (Islamic Republic of)", "Hong Kong SAR, China". */
const OFFICIAL_PADDING =
  /\b(the|sar( china)?|province of china|(islamic |united |bolivarian )?republic of|(plurinational )?state of)\b/g;

/** The country with this name. Bare codes are left out, since "CA" and "IN" are also states. */
export const countryNamed = (name: string): string | undefined => {
  const key = nameKey(name);
  return BY_NAME.get(key) ?? BY_NAME.get(key.replace(OFFICIAL_PADDING, '').trim());
};

/** The country with this name or ISO code. */
export const countryOf = (value: string): string | undefined => {
  const code = /^[A-Z]{3}$/.test(value) ? (isoCountries.alpha3ToAlpha2(value) ?? '') : value.toUpperCase();
  return countryNamed(value) ?? (COUNTRY_CODES.has(code) ? code : undefined);
};

/** Reads "Canada, Bosnia and Herzegovina and Peru", where commas and "and" both part names and occur in them. */
export const countriesIn = (list: string): { codes: string[]; unknown: string[] } => {
  const parts = list.split(/([,;|/]| and )/);
  const codes = new Set<string>();
  const unknown: string[] = [];
  for (let at = 0; at < parts.length; at += 2) {
    const nameOf = (extra: number): string =>
      parts
        .slice(at, at + extra + 1)
        .join('')
        .trim();
    const extra = [4, 2].find((length) => countryNamed(nameOf(length))) ?? 0;
    const name = nameOf(extra);
    const code = countryOf(name) ?? countryNamed(name.replace(/\(.*/, ''));
    if (code) codes.add(code);
    else if (name) unknown.push(name);
    at += extra;
  }
  return { codes: [...codes], unknown };
};
