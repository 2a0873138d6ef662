import type { Place } from '@student-career/contract/catalogue/listings';
import { countryName } from '@student-career/contract/platform/countries';
import { LRUCache } from 'lru-cache';

import { GAZETTEER } from '../../../catalogue/places/gazetteer';
import type { Coordinates } from '../../../catalogue/places/gazetteer';
import { coordinatesOf } from '../../../catalogue/places/locate';
import { countryOf } from '../../../catalogue/places/countries';
import { spelledOut, usualName } from '../../../catalogue/places/spellings';
import { append } from './lists';
import type { Profile } from './ranking/factor';
import { noSlots } from './slots';
import type { Slots } from './slots';

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;
/** A bare name means the town at home if that is this large, or if no namesake abroad is. */
const SIZEABLE_TOWN = 50_000;

export interface Origin extends Coordinates {
  /** "Portland, ME, United States". Absent, as is the country, for the searcher's own town. */
  name?: string;
  country?: string;
}

/** By the haversine formula. */
const kmBetween = (a: Coordinates, b: Coordinates): number => {
  const half = (degrees: number): number => Math.sin((degrees * RADIANS) / 2) ** 2;
  const across =
    Math.cos(a.latitude * RADIANS) * Math.cos(b.latitude * RADIANS) * half(b.longitude - a.longitude);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, half(b.latitude - a.latitude) + across)));
};

/** Infinity where there are no points. */
export const nearestKm = (points: Coordinates[], origin: Coordinates): number =>
  Math.min(...points.map((point) => kmBetween(point, origin)));

const located = new LRUCache<string, Coordinates[], Place>({
  max: 50_000,
  memoMethod: (_key, _stale, { context }) => [coordinatesOf(context, GAZETTEER) ?? []].flat(),
});

/** Where a listing's towns are. One that the gazetteer lacks is left out. */
export const pointsOf = ({ locations }: { locations: Place[] }): Coordinates[] =>
  locations.flatMap((place) =>
    place.city ? located.memo(`${place.country} ${place.region} ${place.city}`, { context: place }) : [],
  );

const withCapitals = (name: string): string =>
  name === name.toLowerCase()
    ? name.replace(/(?<!\p{L}|')\p{L}/gu, (initial) => initial.toUpperCase())
    : name;

/** The town in "Leeds", "Leeds, UK" or "Portland, Maine, US". */
export const townNamed = (
  typed: string,
  home: string | null,
): (Required<Origin> & { population: number }) | null => {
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

/** The named town, or with no name the searcher's own. Null where it is unknown. */
export const originOf = (near: string | undefined, { country, cityCoordinates }: Profile): Origin | null =>
  near ? townNamed(near, country) : (cityCoordinates ?? null);

/** Listings by the towns that they are in. */
export class Towns {
  private readonly byPoint = new Map<string, Coordinates & { slots: number[] }>();
  /** By whole degree of latitude, so that a search looks at a band of the globe. */
  private readonly byLatitude = new Map<number, (Coordinates & { slots: number[] })[]>();
  private slotCount = 0;

  add(slot: number, points: Coordinates[]): void {
    this.slotCount = slot + 1;
    for (const point of points) {
      const key = `${point.latitude} ${point.longitude}`;
      const town = this.byPoint.get(key) ?? { ...point, slots: [] as number[] };
      if (town.slots.push(slot) === 1) append(this.byLatitude, Math.floor(point.latitude), town);
      this.byPoint.set(key, town);
    }
  }

  /** A new set. */
  within(km: number, origin: Coordinates): Slots {
    const found = noSlots(this.slotCount);
    const degrees = km / EARTH_RADIUS_KM / RADIANS;
    for (let band = Math.floor(origin.latitude - degrees); band <= origin.latitude + degrees; band++) {
      for (const town of this.byLatitude.get(band) ?? []) {
        if (kmBetween(town, origin) <= km) for (const slot of town.slots) found.add(slot);
      }
    }
    return found;
  }
}
