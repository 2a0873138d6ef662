import { createRequire } from 'node:module';

import { COUNTRY_CODES } from '@student-career/contract/platform/countries';

import { countryNamed } from '../../places/countries';
import { matchesIn } from '../patterns';

const { nationalities } = createRequire(import.meta.url)('i18n-nationality/langs/en.json') as {
  nationalities: Record<string, string>;
};

const BY_NATIONALITY = new Map([
  ...Object.entries(nationalities)
    .filter(([code]) => COUNTRY_CODES.has(code))
    .map(([code, name]) => [name.toLowerCase(), code] as const),
  ...Object.entries({
    us: 'US',
    korean: 'KR',
    nepali: 'NP',
    argentine: 'AR',
    ecuadorian: 'EC',
    emirati: 'AE',
    kazakh: 'KZ',
    uzbek: 'UZ',
    slovak: 'SK',
    philippine: 'PH',
    scottish: 'GB',
    welsh: 'GB',
  }),
]);

const WORD = /[\p{L}.'’-]+/gu;
const LONGEST_NAME = 5;
/** Parts of the world, and peoples within a country. A list that names one cannot be given as countries. */
const REGION =
  /\b(?:(?<!south )africa|asia|europe|(?:latin|north|south|central) america|caribbean|commonwealth|pacific|middle east|arab|nordic|balkan|asean|e\.?u\b|eea\b|member states)/i;
const UNNAMED_COUNTRIES =
  /\b(?:developing|income|following|eligible|these|listed|certain|selected|partner) (?:\S+ )?(?:countr|nations)/i;
const NOT_A_COUNTRY_BEFORE =
  /(?:latin|north|south|central|native|african|asian|new|state of|university of)[ -]$/i;

const codeOf = (name: string): string | undefined => {
  const word = name.replaceAll('.', '').toLowerCase();
  return BY_NATIONALITY.get(word) ?? BY_NATIONALITY.get(word.replace(/s$/, '')) ?? countryNamed(name);
};

export const namesRegion = (text: string): boolean => REGION.test(text);

export const pointsToCountries = (text: string): boolean => UNNAMED_COUNTRIES.test(text);

/** The countries that a few words name, by noun or adjective. Names count only with their capitals: "US", not "us". */
export const countriesMentioned = (text: string): string[] => {
  const words = matchesIn(text, WORD);
  const codes = new Set<string>();
  for (let at = 0; at < words.length; at++) {
    const first = words[at] as RegExpExecArray;
    if (!/^\p{Lu}/u.test(first[0]) || NOT_A_COUNTRY_BEFORE.test(text.slice(0, first.index).slice(-15)))
      continue;
    for (let length = Math.min(LONGEST_NAME, words.length - at); length > 0; length--) {
      const last = words[at + length - 1] as RegExpExecArray;
      const name = text.slice(first.index, last.index + last[0].length);
      const code = /^\p{Lu}/u.test(last[0]) ? codeOf(name) : undefined;
      if (!code) continue;
      codes.add(code);
      at += length - 1;
      break;
    }
  }
  return [...codes];
};
