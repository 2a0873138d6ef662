import type { Place } from '@student-career/contract/catalogue/listings';
import { worldRegionNamed } from '@student-career/contract/catalogue/regions';

import { unique } from '../import/text';
import { townKey, usualName } from './spellings';

/** As many as a listing can hold. */
export const MAX_PLACES = 100;

/** Equal for the names of one town. It leaves out the state, which sources often do. */
export const placeKey = ({ city, region, country }: Place): string =>
  `${country ?? ''}:${townKey(city ? usualName(city, country) : (region ?? ''))}`;

/** Each place once. Springfield, IL and Springfield, MO are two. */
export const distinctPlaces = (places: Place[]): Place[] => {
  const statesByKey = new Map<string, string[]>();
  return places.filter((place) => {
    const state = /^[A-Z]{2,3}$/.exec(place.region ?? '')?.[0] ?? '';
    const states = statesByKey.get(placeKey(place)) ?? [];
    statesByKey.set(placeKey(place), [...states, state]);
    return states.every((other) => other && state && other !== state);
  });
};

export const joinPlaces = (places: Place[]): Place[] => distinctPlaces(places).slice(0, MAX_PLACES);

/** A world region, such as EMEA, stands for all of its countries. */
export const countriesOf = (places: Place[]): string[] =>
  unique(places.flatMap(({ region, country }) => country ?? worldRegionNamed(region ?? '')?.countries ?? []));
