import type { Place } from '@student-career/contract/catalogue/listings';
import { countryName } from '@student-career/contract/platform/countries';

import { countryOf } from './countries';
import { GAZETTEER } from './gazetteer';
import type { Coordinates, Town } from './gazetteer';
import { statesNamed } from './settle';
import { spelledOut, usualName } from './spellings';

/** A bare name means the town at home if that is this large, or if no namesake abroad is. */
const SIZEABLE_TOWN = 50_000;

/** Where a place's town is. Of namesakes in one country, it is the one in the named state, or else the largest. */
export const coordinatesOf = ({ city, region, country }: Place): Coordinates | null => {
  const state = statesNamed(region ?? '', GAZETTEER).find((each) => each.country === country);
  const town = GAZETTEER.towns(city ?? '').find(
    (each) => each.country === country && (!state || each.state === state.code),
  );
  return town ? { latitude: town.latitude, longitude: town.longitude } : null;
};

const withCapitals = (name: string): string =>
  name === name.toLowerCase()
    ? name.replace(/(?<!\p{L}|')\p{L}/gu, (initial) => initial.toUpperCase())
    : name;

/** The town in "Leeds", "Leeds, UK" or "Portland, Maine, US", under a name that finds it again. */
export const findTown = (
  typed: string,
  home: string | null,
): (Omit<Town, 'state'> & { name: string }) | null => {
  const [name = '', ...areas] = typed
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  const towns = GAZETTEER.towns(name).filter(({ country, state }) =>
    areas.every(
      (area) =>
        countryOf(area) === country ||
        GAZETTEER.regions(area).some(
          (region) => region.country === country && (state ? region.code === state : area.length > 3),
        ),
    ),
  );
  const [largest] = towns;
  const local = towns.find(({ country }) => country === home);
  const town =
    local && (local.population >= SIZEABLE_TOWN || (largest?.population ?? 0) < SIZEABLE_TOWN)
      ? local
      : largest;
  if (!town) return null;
  const { state, ...found } = town;
  const city = usualName(withCapitals(spelledOut(name)), town.country);
  return { ...found, name: [city, state, countryName(town.country)].filter(Boolean).join(', ') };
};
