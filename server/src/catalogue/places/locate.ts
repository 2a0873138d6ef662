import type { Place } from '@student-career/contract/catalogue/listings';

import type { Coordinates, Gazetteer } from './gazetteer';
import { parsePlaces } from './parse';
import { statesNamed } from './settle';

/** Where a place's town is. Of namesakes in one country, it is the one in the named state, or else the largest. */
export const coordinatesOf = ({ city, region, country }: Place, gazetteer: Gazetteer): Coordinates | null => {
  const state = statesNamed(region ?? '', gazetteer).find((each) => each.country === country);
  const town = gazetteer
    .towns(city ?? '')
    .find((each) => each.country === country && (!state || each.state === state.code));
  return town ? { latitude: town.latitude, longitude: town.longitude } : null;
};

/** The town that a person typed, such as "Leeds, UK". `homeCountry` chooses among namesakes. */
export const findTown = (
  typed: string,
  gazetteer: Gazetteer,
  homeCountry?: string,
): (Place & Coordinates) | null => {
  const [place] = parsePlaces(typed, { gazetteer, usual: homeCountry }).places;
  const coordinates = place && coordinatesOf(place, gazetteer);
  return place && coordinates ? { ...place, ...coordinates } : null;
};
