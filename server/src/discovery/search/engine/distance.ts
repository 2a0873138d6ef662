import type { Place } from '@student-career/contract/catalogue/listings';
import { LRUCache } from 'lru-cache';

import type { Coordinates } from '../../../catalogue/places/gazetteer';
import { coordinatesOf, findTown } from '../../../catalogue/places/locate';
import { append } from './lists';
import type { Profile } from './ranking/factor';
import { noSlots } from './slots';
import type { Slots } from './slots';

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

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
  memoMethod: (_key, _stale, { context }) => [coordinatesOf(context) ?? []].flat(),
});

/** Where a listing's towns are. One that the gazetteer lacks is left out. */
export const pointsOf = ({ locations }: { locations: Place[] }): Coordinates[] =>
  locations.flatMap((place) =>
    place.city ? located.memo(`${place.country} ${place.region} ${place.city}`, { context: place }) : [],
  );

/** The named town, or with no name the searcher's own. Null where it is unknown. */
export const originOf = (near: string | undefined, { country, cityCoordinates }: Profile): Origin | null =>
  near ? findTown(near, country) : (cityCoordinates ?? null);

/** Listings by the towns that they are in. */
export class Towns {
  private readonly byPoint = new Map<string, Coordinates & { slots: number[] }>();
  /** By whole degree of latitude, so that a search looks at a band of the globe. */
  private readonly byLatitude = new Map<number, (Coordinates & { slots: number[] })[]>();
  private slotCount = 0;
  /** Every search counts four distances from the searcher's town. */
  private readonly answers = new LRUCache<string, Slots>({ max: 400 });

  add(slot: number, points: Coordinates[]): void {
    this.slotCount = slot + 1;
    for (const point of points) {
      const key = `${point.latitude} ${point.longitude}`;
      const town = this.byPoint.get(key) ?? { ...point, slots: [] as number[] };
      if (town.slots.push(slot) === 1) append(this.byLatitude, Math.floor(point.latitude), town);
      this.byPoint.set(key, town);
    }
  }

  /** Callers must not change the answer. */
  within(km: number, origin: Coordinates): Slots {
    const key = [km, origin.latitude, origin.longitude, this.slotCount].join();
    const found = this.answers.get(key) ?? this.scan(km, origin);
    this.answers.set(key, found);
    return found;
  }

  private scan(km: number, origin: Coordinates): Slots {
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
