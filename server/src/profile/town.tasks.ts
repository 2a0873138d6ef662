import { loadGazetteer } from '../catalogue/places/gazetteer';
import type { Coordinates } from '../catalogue/places/gazetteer';
import { coordinatesOf } from '../catalogue/places/locate';

/** `typed` is a town, perhaps with its state after a comma: "Portland, Maine". */
export const locateTown = async (town: { typed: string; country: string }): Promise<Coordinates | null> => {
  const [city = '', region] = town.typed.split(',').map((part) => part.trim());
  return coordinatesOf({ city, region, country: town.country }, await loadGazetteer());
};
