import type { Suggestion } from '@student-career/contract/discovery/search';
import { fold } from '@student-career/contract/platform/fold';
import type { ReactElement } from 'react';

import { useSuggestions } from '@/api/search';
import type { IconName } from '@/common/content/Icon';
import Chip from '@/common/controls/Chip';
import { forgetQueries, rememberQuery, useRecentSearches } from '@/features/search/recentSearches';
import { withCriteria } from '@/features/search/search';
import type { SearchControl } from '@/features/search/useSearch';
import { plural } from '@/utils/wording/words';

const ICONS: Record<Suggestion['type'], IconName> = {
  title: 'search',
  organisation: 'business-outline',
  place: 'location-outline',
};

/** While the user types: their recent searches, then the commonest titles, organisations and places. */
export const useSuggestionChips = (
  { search, change }: SearchControl,
  typing: boolean,
  onPicked: () => void,
): ReactElement[] => {
  const { tab, q } = search;
  const queries = useRecentSearches((state) => state.queries);
  const suggestions = useSuggestions(typing && q && tab !== 'university' ? { q, kind: tab } : null);
  if (!typing) return [];

  const pick = (criteria: Suggestion['criteria']): void => {
    onPicked();
    rememberQuery(criteria.q ?? '');
    change(withCriteria(criteria, search));
  };
  const recent = queries.filter((query) => fold(query).startsWith(fold(q)) && fold(query) !== fold(q));
  const known = [q, ...recent].map(fold);
  const fresh = suggestions
    .filter(({ type, label }) => type !== 'title' || !known.includes(fold(label)))
    .sort((a, b) => b.count - a.count);

  return [
    ...recent.map((query) => (
      <Chip
        key={`recent ${query}`}
        icon="time-outline"
        label={query}
        accessibilityLabel={`Recent search: ${query}`}
        onPress={() => pick({ q: query })}
      />
    )),
    ...fresh.map(({ type, label, count, criteria }) => (
      <Chip
        key={`${type} ${label} ${criteria.orgId ?? criteria.country?.[0]}`}
        icon={ICONS[type]}
        label={label}
        accessibilityLabel={`Suggested ${type}: ${label}, ${plural(count, 'result')}`}
        onPress={() => pick(criteria)}
      />
    )),
    ...(q === '' && recent.length > 0
      ? [<Chip key="forget" icon="trash-outline" label="Clear recent searches" onPress={forgetQueries} />]
      : []),
  ];
};
