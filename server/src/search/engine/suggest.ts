import type { SearchCriteria, Suggestion } from '@student-career/contract/search';

import type { ListingIndex } from './listing-index';
import { countWithin, keyOf } from './slots';
import type { Group, Slots } from './slots';

interface Source {
  group: keyof ListingIndex['groups'];
  type: Suggestion['type'];
  most: number;
  follow: (id: string, group: Group) => SearchCriteria;
}

const SOURCES: Source[] = [
  {
    group: 'title',
    type: 'title',
    most: 5,
    follow: (_id, { label }) => ({ q: label.replace(/(^|\s)-+|["“”„]/g, '$1') }),
  },
  { group: 'orgId', type: 'organisation', most: 3, follow: (orgId) => ({ q: '', orgId }) },
  { group: 'country', type: 'place', most: 1, follow: (code) => ({ q: '', country: [code] }) },
  { group: 'city', type: 'place', most: 2, follow: (_id, { label }) => ({ q: '', city: [label] }) },
];

/** Longer names are one listing's own, and no use as a search. */
const LONGEST_SUGGESTION = 60;

/** Names with a word that begins with what was typed, commonest first. Only `visible` listings count. */
export const suggest = (index: ListingIndex, typed: string, visible: Slots): Suggestion[] => {
  const start = keyOf(typed);
  if (start.trim() === '') return [];

  return SOURCES.flatMap(({ group: name, type, most, follow }) => {
    const best: { id: string; group: Group; count: number; merit: number }[] = [];
    for (const [id, group] of index.groups[name].all) {
      const toBeat = best[most - 1]?.merit ?? 0;
      if (
        group.slots.length <= toBeat ||
        group.label.length > LONGEST_SUGGESTION ||
        !group.key.includes(start)
      )
        continue;
      const count = countWithin(group, visible);
      // Between equally common names, the shorter wins.
      const merit = count - group.label.length / 100;
      if (merit <= toBeat) continue;
      best.push({ id, group, count, merit });
      best.sort((a, b) => b.merit - a.merit).splice(most);
    }
    return best.map(({ id, group, count }) => ({
      type,
      label: group.label,
      count,
      criteria: follow(id, group),
    }));
  });
};
