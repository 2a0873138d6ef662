import { rolesInQuery } from '../../../catalogue/roles/query';
import { neighboursOf } from '../../../catalogue/roles/neighbours';
import type { ListingIndex } from './listing-index';
import type { Reading } from './reading';
import type { Slots } from './slots';

const MOST_RELATED = 6;

/** The neighbours of the role that the words ask for, nearest first, where `within` has a listing of theirs. */
export const relatedRoles = (index: ListingIndex, readings: Reading[], within: Slots): string[] => {
  const [role] = rolesInQuery(readings.map(({ text }) => text).join(' '))[0]?.roles ?? [];
  const isOffered = (name: string): boolean =>
    index.groups.role.all
      .get(name)
      ?.combinations.some(({ slots }) => slots.some((slot) => within.has(slot))) ?? false;
  const related: string[] = [];
  for (const name of role ? neighboursOf(role).keys() : []) {
    if (isOffered(name) && related.push(name) === MOST_RELATED) break;
  }
  return related;
};
