import { object } from 'yup';
import type { InferType } from 'yup';

import { LISTING_KINDS } from '../catalogue/listings';
import { WORLD_REGIONS } from '../catalogue/regions';
import type { WorldRegionId } from '../catalogue/regions';
import { termSchema } from '../catalogue/terms';
import { COUNTRY_CODES, countryName } from '../platform/countries';
import { choice, listOf, text, typed } from '../platform/fields';

const isRegion = (place: string): place is WorldRegionId => Object.hasOwn(WORLD_REGIONS, place);

const place = text.test(
  'place',
  '${path} must be a country code such as DE, or a region such as europe',
  (value) => isRegion(value) || COUNTRY_CODES.has(value),
);

/** An empty list means no preference. */
export const lookingForSchema = object({
  kinds: listOf(choice(LISTING_KINDS)).max(LISTING_KINDS.length).default([]),
  /** Names from the vocabulary of roles. */
  roles: listOf(typed('A role', 80).required()).max(10, 'Choose at most 10 roles').default([]),
  places: listOf(place).max(20, 'Choose at most 20 places').default([]),
  terms: listOf(termSchema).max(12, 'Choose at most 12 terms').default([]),
})
  .default(undefined)
  .defined();

export type LookingFor = InferType<typeof lookingForSchema>;

export const placeName = (place: string): string =>
  isRegion(place) ? WORLD_REGIONS[place].label : countryName(place);

export const countriesWanted = ({ places }: Pick<LookingFor, 'places'>): string[] => [
  ...new Set(places.flatMap((place) => (isRegion(place) ? WORLD_REGIONS[place].countries : place))),
];
