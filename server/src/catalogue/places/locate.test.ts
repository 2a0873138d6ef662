import { expect, test } from 'vitest';

import { coordinatesOf, findTown } from './locate';

test.each([
  ['Leeds, UK', undefined, 'Leeds GB 54 -2'],
  ['münchen', undefined, 'Munich DE 48 12'],
  ['Portland, ME', undefined, 'Portland US 44 -70'],
  ['Windsor, NS', undefined, 'Windsor CA 45 -64'],
  ['Cambridge', 'GB', 'Cambridge GB 52 0'],
])('the typed town %s is found', (typed, home, expected) => {
  const town = findTown(typed, home ?? null)!;
  expect(
    [town.name.split(',')[0], town.country, Math.round(town.latitude), Math.round(town.longitude)].join(' '),
  ).toBe(expected);
});

test('an unknown town, or a whole country, has no coordinates', () => {
  expect(findTown('Cambridge, Peru')).toBeNull();
  expect(coordinatesOf({ city: 'Atlantis Minor', country: 'GR' })).toBeNull();
  expect(coordinatesOf({ city: null, country: 'GR' })).toBeNull();
});
