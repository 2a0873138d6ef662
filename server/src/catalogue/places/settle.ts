import type { Place } from '@student-career/contract/catalogue/listings';

import { worldRegionNamed } from '@student-career/contract/catalogue/regions';
import { nameKey } from '../import/text';
import { countryNamed, countryOf } from './countries';
import type { Gazetteer, Region, Town } from './gazetteer';
import { spelledOut, usualName } from './spellings';

/** What else is known about where a place is. */
export interface Setting {
  gazetteer: Gazetteer;
  /** The row's own country column. */
  stated?: string;
  /** The country of nearly all of the file. It only chooses among towns and states that exist. */
  usual?: string;
  /** The cell lists several places, so the country column may speak for only some of them. */
  several?: boolean;
}

const BIG_CITY = 300_000;
const KNOWN_TOWN = 100_000;
const VILLAGE = 20_000;
/** A bare name means its largest town once that is this many times the size of any namesake abroad. */
const DOMINANCE = 3.5;
/** Countries whose addresses give a state in place of the country. */
const FEDERAL = ['US', 'CA', 'AU'];

const isBigCity = (name: string, { gazetteer }: Setting): boolean =>
  (gazetteer.towns(name)[0]?.population ?? 0) >= BIG_CITY;

export const statesNamed = (name: string, gazetteer: Gazetteer): Region[] =>
  gazetteer.regions(name).filter(({ country }) => FEDERAL.includes(country));

const placeAt = (city: string | null, country: string, region?: string): Place => ({
  city: city && usualName(spelledOut(city), country),
  ...(region && { region }),
  country,
});

const likeliestTown = (name: string, { gazetteer, stated, usual, several }: Setting): Town | undefined => {
  const towns = gazetteer.towns(name);
  const [largest] = towns;
  const rival = towns.find(({ country }) => country !== largest?.country);
  const dominant =
    largest && (!rival || largest.population >= Math.max(KNOWN_TOWN, DOMINANCE * rival.population));
  const isFamous = dominant && largest.population >= KNOWN_TOWN;
  const local = towns.find(({ country }) => country === (stated ?? usual));
  if (local && (!isFamous || local.population >= KNOWN_TOWN || (stated && !several))) return local;
  // A village abroad is likelier to be the namesake of one at home that the gazetteer lacks.
  const isForeignVillage = (stated ?? usual) && (largest?.population ?? 0) < VILLAGE;
  return dominant && !isForeignVillage ? largest : undefined;
};

const settleOne = (name: string, setting: Setting): Place | undefined => {
  const world = worldRegionNamed(name);
  if (world) return { city: null, region: world.label, country: null };

  const near = setting.stated ?? setting.usual;
  const isShortForm = spelledOut(name) !== name;
  const country = isShortForm ? undefined : countryOf(name);
  const states = isShortForm ? [] : statesNamed(name, setting.gazetteer);
  if (country && (states.length === 0 || country === near)) return placeAt(null, country);

  const state =
    states.find((each) => each.country === near) ?? (states.length === 1 && !country && states[0]);
  const isCode = !isShortForm && /^[A-Z]{2}$/.test(name);
  const mayBeTown = !country && !isCode && (!state || isBigCity(name, setting));
  const town = mayBeTown ? likeliestTown(name, setting) : undefined;
  if (town) return placeAt(name, town.country);
  return state ? placeAt(null, state.country, name) : undefined;
};

/** "Town, X", where X is a country, a state, or (as CA and Georgia are) either. */
const settleTwo = (name: string, within: string, setting: Setting): Place | undefined => {
  const { gazetteer } = setting;
  const country = countryOf(within);
  const states = statesNamed(within, setting.gazetteer);
  const stateOf = (town: Town): Region | undefined =>
    states.find(
      (each) => each.country === town.country && (town.country !== 'US' || each.code === town.state),
    );

  const isRegion = gazetteer.regions(name).some((region) => region.country === country);
  const town = gazetteer.towns(name).find((each) => each.country === country || stateOf(each));
  const namesState =
    isRegion && statesNamed(name, setting.gazetteer).length > 0 && (town?.population ?? 0) < KNOWN_TOWN;
  if (town && !namesState) return placeAt(name, town.country, stateOf(town)?.code);
  if (country && isRegion) return placeAt(null, country, name);
  if (country && countryOf(name) === country)
    return placeAt(null, country, name.length > 3 ? name : undefined);
  if (countryNamed(name)) return undefined;

  // "Dublin, Singapore" is a list of two cities.
  const namesOnlyCountry =
    country && states.length === 0 && !(isBigCity(name, setting) && isBigCity(within, setting));
  if (namesOnlyCountry) return placeAt(name, country);
  if (isBigCity(name, setting) && (spelledOut(name) !== name || isBigCity(within, setting))) return undefined;

  const options = [...states, ...(country ? [{ country, code: undefined }] : [])];
  const chosen =
    options.length === 1
      ? options[0]
      : options.find((each) => each.country === (setting.stated ?? setting.usual));
  if (chosen) return placeAt(name, chosen.country, chosen.code);

  // Any other country's region counts when the town is known there: "Pune, Maharashtra".
  const regions = isBigCity(within, setting) ? [] : gazetteer.regions(within);
  const inRegion = gazetteer
    .towns(name)
    .find((each) => regions.some((region) => region.country === each.country));
  return inRegion && within.length > 3 ? placeAt(name, inRegion.country, within) : undefined;
};

const settleThree = (name: string, region: string, last: string, setting: Setting): Place | undefined => {
  const country = countryOf(last);
  if (!country) return undefined;
  const known = setting.gazetteer.regions(region).find((each) => each.country === country);
  const hasTown = setting.gazetteer.towns(name).some((town) => town.country === country);
  if (!hasTown && (countryNamed(name) || (isBigCity(name, setting) && !known))) return undefined;
  if (!known) {
    const isAnotherPlace = isBigCity(region, setting) && nameKey(region) !== nameKey(name);
    const mayBeState = statesNamed(last, setting.gazetteer).length > 0 && !hasTown;
    if (isAnotherPlace || mayBeState || (countryNamed(region) ?? country) !== country) return undefined;
  }
  return placeAt(name, country, known && FEDERAL.includes(country) ? known.code : region);
};

/** The one place that these names describe together, narrowest first, if they agree on one. */
export const settle = (names: string[], setting: Setting): Place | undefined => {
  const [first = '', second, third] = names;
  if (second === undefined) return settleOne(first, setting);
  if (names.some(worldRegionNamed)) return undefined;
  return third === undefined ? settleTwo(first, second, setting) : settleThree(first, second, third, setting);
};
