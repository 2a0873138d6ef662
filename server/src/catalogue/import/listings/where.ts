import type { ListingContent } from '@student-career/contract/catalogue/listings';

import { countryOf } from '../../places/countries';
import { countriesOf, distinctPlaces, joinPlaces, MAX_PLACES } from '../../places/lists';
import type { Whereabouts } from '../../places/parse';
import { isYes } from '../../values/flags';
import type { MappedRow } from '../columns/row';
import { unique } from '../text';
import type { FileContext } from './context';

type Where = Pick<ListingContent, 'locations' | 'countries' | 'workMode' | 'remoteAnywhere'>;

const statedCountries = (row: MappedRow): (string | undefined)[] =>
  row
    .list('country')
    .map((name) => countryOf(name) ?? countryOf(name.replace(/ (locations|offices?)$/i, '')));

/** From separate city, region and country columns, which line up where there are several of each. */
const fromParts = (row: MappedRow, file: FileContext): Whereabouts[] => {
  const [cities, regions, countries] = [row.list('city'), row.list('region'), row.list('country')];
  const stated = statedCountries(row);
  return Array.from({ length: Math.max(cities.length, regions.length, countries.length) }, (_, at) => {
    const city = cities[at]?.replace(/\(.*/, '');
    const country = stated[at] ?? stated[0];
    const parts =
      country && !city
        ? [country === 'CA' ? 'Canada' : country]
        : [city, regions[at], country ?? countries[at]];
    return file.places(parts.filter(Boolean).join(', '), country);
  });
};

/** Some boards split an address at its commas: ["Aurora", "IL", "US"]. */
const asOneAddress = (cells: string[], file: FileContext): Whereabouts[] | undefined => {
  const [, region = '', country = ''] = cells;
  if (cells.length !== 3 || !/^[A-Z]{2}$/.test(region) || !countryOf(country)) return undefined;
  const address = file.places(cells.join(', '), undefined);
  return address.places.length === 1 && address.places[0]?.region === region ? [address] : undefined;
};

const workModeOf = (row: MappedRow, found: Whereabouts[]): ListingContent['workMode'] => {
  const stated = row.all('workMode');
  if (/hybrid/i.test(stated) || isYes(row.text('hybrid'))) return 'hybrid';
  if (/remote|telecommute|home/i.test(stated)) return 'remote';
  if (/on.?site|office|in.person/i.test(stated)) return 'onsite';
  if (found.some(({ hybrid }) => hybrid) || /[(\-–|,] ?hybrid ?(\)|$)/i.test(row.text('title')))
    return 'hybrid';
  const inTitle = /[(\-–|,] ?(100% |fully )?remote ?(\)|$)/i.test(row.text('title'));
  return inTitle || isYes(row.text('remote')) || found.some(({ remote }) => remote) ? 'remote' : null;
};

export const whereOf = (row: MappedRow, file: FileContext): Where => {
  const stated = unique(statedCountries(row));
  const country = stated.length === 1 ? stated[0] : undefined;
  const read = (cells: string[]): Whereabouts[] => cells.map((cell) => file.places(cell, country));

  const found = asOneAddress(row.list('location'), file) ?? read(row.list('location'));
  const isSettled = found.some(({ places, anywhere }) => anywhere || places.some((place) => place.country));
  if (!isSettled) found.push(...fromParts(row, file));
  found.push(...read(row.list('otherLocations')));

  const named = found.flatMap(({ places }) => places);
  const locations = joinPlaces(named);
  if (locations.length === MAX_PLACES && distinctPlaces(named).length > MAX_PLACES) {
    row.warnings.push(`A listing can have ${MAX_PLACES} places, so the rest of this row's are left out.`);
  }
  const workMode = workModeOf(row, found);
  // A bare "Remote" on a board that serves one country does not mean the whole world.
  const isUnbounded =
    found.some(({ anywhere }) => anywhere) || (locations.length === 0 && !file.usualCountry);
  return {
    locations,
    countries: countriesOf(locations),
    workMode,
    remoteAnywhere: workMode === 'remote' && isUnbounded,
  };
};
