import type { Place } from '@student-career/contract/catalogue/listings';

import { nameKey, unique, uniqueBy } from '../import/text';

const MAX_PLACES = 100;

export const placeKey = ({ city, region, country }: Place): string =>
  `${country ?? ''}:${nameKey(city ?? region ?? '')}`;

export const joinPlaces = (places: Place[]): Place[] => uniqueBy(places, placeKey).slice(0, MAX_PLACES);

export const countriesOf = (places: Place[]): string[] =>
  unique(places.flatMap(({ country }) => country ?? []));
