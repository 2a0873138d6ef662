import type { Place } from '@student-career/contract/catalogue/listings';
import { countryName } from '@student-career/contract/platform/countries';

import { clipped } from '../import/text';
import { countryNamed, countryOf } from './countries';
import { namesWithoutCommas, withoutSiteCodes } from './layouts';
import { distinctPlaces } from './lists';
import { settle, statesNamed } from './settle';
import type { Setting } from './settle';

export interface Whereabouts {
  places: Place[];
  remote: boolean;
  hybrid: boolean;
  anywhere: boolean;
}

const MAX_TEXT_LENGTH = 6000;
const REMOTE =
  /\b(?:(?:100% |fully )?remote(?:ly)?|work from home|telework(?:er)?|home ?office|télétravail)\b(?: (?:in|from|within)\b)?/gi;
/** Beside "Remote", a code is a country: "CA-Remote", "Remote (US; CA)". */
const REMOTE_COUNTRIES = /(?<!, )\b[A-Z]{2}(?=-Remote\b(?!-))|(?<=Remote \()[A-Z]{2}(; [A-Z]{2})+(?=\))/g;
const ANYWHERE = /\b(?:anywhere(?: in the world)?|worldwide|global(?:ly)?)\b(?! in\b)/gi;
const FILLER =
  /\b(?:hybrid(?: in)?|on-?site|considered|metroplex|(?:east|west) coast|hq|headquarters|office|only|anywhere in|multiple|various|locations?|greater|(?:metropolitan |metro )?area|unrestricted|tbd|\d{4,6}(?:-\d{4})?)\b/gi;
const TIME_ZONE =
  /\b(?:(?:eastern|central|mountain|pacific|european)(?: \w+)? time(?: ?zones?)?|time ?zones?|(?:UTC|GMT|CES?T|[ECMP][SD]T)\b(?:[ +±/\d–-]|to\b|hours\b)*)/gi;
const BETWEEN_PLACES = /[;/|\n•]| or | and | & | Or | And |(?<!,) OR /;
/** Commas, brackets, spaced dashes, the space in "Aurora CO", and the dash in "US-Chicago" but not in "Saint-Denis". */
const BETWEEN_NAMES = /[,():]|\s[-–]|[-–]\s|(?<=\b[A-Z]{2,3}|Canada)-|(?<=[a-z]) (?=[A-Z]{1,2}$)/;

/** Keeps "Trinidad and Tobago" whole while a list is split at "and". */
const segmentsOf = (text: string): string[] =>
  text
    .replace(/\p{L}+ (?:and|&) \p{L}+/gu, (name) =>
      countryNamed(name) ? name.replaceAll(' ', '\u00a0') : name,
    )
    .split(BETWEEN_PLACES);

const namesIn = (segment: string): string[] =>
  segment
    .split(BETWEEN_NAMES)
    .map((name) => name.replace(/\s+/g, ' ').replace(/^[ -]+|[ -]+$/g, ''))
    .filter((name) => /\p{L}.|\p{Lo}/u.test(name));

/** "US, CA, Santa Clara". In "Sweden, Dublin" the city is famous elsewhere, so it is the next place of a list. */
const settleWidestFirst = (names: string[], setting: Setting): Place | undefined => {
  const [first = '', second = ''] = names;
  const stated = names.length > 1 ? countryOf(first) : undefined;
  const alone = names.length === 2 ? settle([second], { ...setting, stated, several: true }) : undefined;
  const isState =
    names.length === 2 && /^[A-Z]{2}$/.test(first) && statesNamed(first, setting.gazetteer).length > 0;
  if (isState && setting.gazetteer.towns(second).some(({ state }) => state === first))
    return settle([second, first], setting);
  return stated && (alone?.country ?? stated) === stated ? settle(names.toReversed(), setting) : undefined;
};

/** "Cartago Costa Rica", or a metropolitan area such as "Dallas-Fort Worth", which counts as its first city. */
const settleUnpunctuated = (name: string, setting: Setting): Place | undefined => {
  const names = namesWithoutCommas(name, setting.gazetteer);
  if (names) return names.length > 1 ? settle(names, setting) : undefined;
  const cities = name.split(/-+/, 2);
  const isMetropolis = cities.length > 1 && cities.every((city) => setting.gazetteer.towns(city).length > 0);
  return isMetropolis ? settle(cities.slice(0, 1), setting) : undefined;
};

/** The place that starts a list of names, and how many names it takes up. The longest reading wins. */
const firstPlace = (names: string[], setting: Setting): [Place | undefined, number] => {
  for (let length = Math.min(3, names.length); length > 0; length--) {
    const window = names.slice(0, length);
    const place = settle(window, setting) ?? settleWidestFirst(window, setting);
    if (place) return [place, length];
  }
  return [settleUnpunctuated(names[0] ?? '', setting), 1];
};

const placesIn = (segment: string, setting: Setting): Place[] => {
  const all = namesIn(withoutSiteCodes(segment.trim(), setting.gazetteer));
  const names = all.filter((name) => !/^\d+\w? \S+ \S/.test(name));
  const places: Place[] = [];
  const unsettled: string[] = [];
  for (let at = 0; at < names.length;) {
    const [place, length] = firstPlace(names.slice(at, at + 3), setting);
    if (place) places.push(place);
    else unsettled.push(names[at] ?? '');
    at += length;
  }
  // Beside one small town, an unknown name casts doubt on it: "Hanover, Atlantis".
  const doubtful = places.length === 1 && unsettled.length > 0 && !settle(names.slice(-1), setting);
  const isSure = (place: Place): boolean =>
    !doubtful ||
    !place.city ||
    place.region !== undefined ||
    place.country === (setting.stated ?? setting.usual);
  if (all.length === 0 || (places.length > 0 && places.every(isSure))) return places;
  return [{ city: clipped(all.join(', '), 200), country: setting.stated ?? null }];
};

/** In "Berlin, Europe" the region only says where the town is. Remote work may be open to both. */
const withoutBroaderRegions = (places: Place[], isRemote: boolean): Place[] =>
  isRemote || !places.some(({ country }) => country)
    ? places
    : places.filter(({ city, country }) => city ?? country);

/** Reads a location cell, which may list several places and say that the work is remote. */
export const parsePlaces = (cell: string, setting: Setting): Whereabouts => {
  const text = cell.slice(0, MAX_TEXT_LENGTH);
  // "Remote" ends a place: in "Chicago, Remote-US" the country is a second place, not Chicago's.
  const bare = text
    .replace(REMOTE_COUNTRIES, (codes) => codes.replace(/[A-Z]{2}/g, (code) => `;${countryName(code)};`))
    .replace(REMOTE, ';')
    .replace(ANYWHERE, ';')
    .replace(TIME_ZONE, ' ')
    .replace(FILLER, ' ');
  const several =
    namesIn(bare.replaceAll(';', ',')).length > 1 || segmentsOf(bare.replaceAll(';', '')).length > 1;
  const places = segmentsOf(bare).flatMap((segment) => placesIn(segment, { ...setting, several }));
  const remote = text.search(REMOTE) >= 0 || text.search(ANYWHERE) >= 0;
  return {
    places: distinctPlaces(withoutBroaderRegions(places, remote)),
    remote,
    hybrid: /\bhybrid\b/i.test(text),
    anywhere: text.search(ANYWHERE) >= 0,
  };
};
