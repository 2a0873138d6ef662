// Locations that hiring systems write without commas, rewritten so that their names can be told apart.
import { countryNamed, countryOf } from './countries';
import type { Gazetteer } from './gazetteer';
import { statesNamed } from './settle';

const MAX_NAME_WORDS = 4;
/** A country's code or name, then perhaps a state's code, then the rest. */
const WIDEST_FIRST =
  /^([A-Z]{2,3}(?=[-. ])|[A-Z][A-Za-z ]{3,25}?(?=-))[-. ](?:([A-Z]{2,3})[-. ])?(\p{L}.*)$/u;

/** The longest run of leading parts that is a town: "Winston-Salem" of "Winston-Salem-Plant 2". */
const leadingTown = (parts: string[], isTown: (name: string) => boolean): string | undefined =>
  [3, 2, 1].map((count) => parts.slice(0, count).join('-')).find(isTown);

/** Workday's "US-OH-DAYTON-BLDG 4", "USA.MD.Columbia" and "DEU Wiesbaden - Airfield", as "town, state, country". */
export const withoutSiteCodes = (text: string, gazetteer: Gazetteer): string => {
  const [, first = '', code, rest = ''] = WIDEST_FIRST.exec(text) ?? [];
  const country = first && countryOf(first);
  if (!country || /[,;|/]/.test(rest.replace(/ [-~(].*/, ''))) return text;

  const isState = (name = ''): boolean => gazetteer.regions(name).some((each) => each.country === country);
  const isTown = (name: string): boolean => gazetteer.towns(name).some((each) => each.country === country);
  const parts = rest.replace(/(?: [-~(]|--).*/, '').split('-');
  const [head = '', next = ''] = parts;
  const startsWithState =
    isState(head) && isTown(next) && (!isTown(head) || statesNamed(head, gazetteer).length > 0);
  const state = code ?? (startsWithState ? parts.shift() : undefined);
  const town = leadingTown(parts, isTown) ?? (code && isState(code) ? parts[0] : undefined);
  return town ? [town, isState(state) && state, country].filter(Boolean).join(', ') : text;
};

/** "Cartago Costa Rica" and "Toronto Ontario Canada" as their names, if what is left over is a town. */
export const namesWithoutCommas = (
  text: string,
  gazetteer: Gazetteer,
  widerNames = 2,
): string[] | undefined => {
  if (gazetteer.towns(text).length > 0) return [text];
  const words = text.split(' ');
  for (let count = Math.min(MAX_NAME_WORDS, words.length - 1); count > 0 && widerNames > 0; count--) {
    const wider = words.slice(-count).join(' ');
    if (!countryNamed(wider) && statesNamed(wider, gazetteer).length === 0) continue;
    const narrower = namesWithoutCommas(words.slice(0, -count).join(' '), gazetteer, widerNames - 1);
    if (narrower) return [...narrower, wider];
  }
  return undefined;
};
