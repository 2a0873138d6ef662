import type { SearchCriteria, Suggestion } from '@student-career/contract/discovery/search';

import { countWithin, keyOf } from './groups';
import type { Group } from './groups';
import type { ListingIndex } from './listing-index';
import type { Slots } from './slots';

interface Source {
  group: keyof ListingIndex['groups'];
  type: Suggestion['type'];
  most: number;
  follow: (group: Group) => SearchCriteria;
}

const SOURCES: Source[] = [
  {
    group: 'title',
    type: 'title',
    most: 5,
    follow: ({ label }) => ({ q: label.replace(/(^|\s)-+|["“”„]/g, '$1') }),
  },
  { group: 'orgId', type: 'organisation', most: 3, follow: ({ id }) => ({ q: '', orgId: id }) },
  { group: 'country', type: 'place', most: 1, follow: ({ id }) => ({ q: '', country: [id] }) },
  { group: 'city', type: 'place', most: 2, follow: ({ label }) => ({ q: '', city: [label] }) },
];

/** Longer names are one listing's own, and no use as a search. */
const LONGEST_SUGGESTION = 60;

/** Names with a word that begins with what was typed, commonest first. Only `visible` listings count. */
export const suggest = (index: ListingIndex, typed: string, visible: Slots): Suggestion[] => {
  const start = keyOf(typed);
  if (start.trim() === '') return [];

  return SOURCES.flatMap(({ group: name, type, most, follow }) => {
    const best: { group: Group; count: number; merit: number }[] = [];
    for (const group of index.groups[name].candidatesFor(start)) {
      const toBeat = best[most - 1]?.merit ?? 0;
      // Between equally common names, the shorter wins.
      const handicap = group.label.length / 100;
      if (
        group.size - handicap <= toBeat ||
        group.label.length > LONGEST_SUGGESTION ||
        !group.key.includes(start)
      )
        continue;
      const count = countWithin(group, visible);
      const merit = count - handicap;
      if (merit <= toBeat || best.some((kept) => kept.group === group)) continue;
      best.push({ group, count, merit });
      best.sort((a, b) => b.merit - a.merit).splice(most);
    }
    return best.map(({ group, count }) => ({
      type,
      label: group.label,
      count,
      criteria: follow(group),
    }));
  });
};
