import type { Understood } from '@student-career/contract/discovery/search';

import { choicesOf, FILTERS } from '@/features/search/filters';
import { withCriteria } from '@/features/search/search';

/** Empty for a word such as "intern", which the tab already shows. */
export const typedLabel = ({ criteria }: Understood): string => {
  if (criteria.kind) return '';
  const labels = choicesOf(withCriteria(criteria).chosen).map(([filter, value]) =>
    FILTERS[filter].label(value, { currency: 'USD', near: criteria.near }),
  );
  // A season with no year stands for two terms.
  return criteria.term && labels.length > 1 ? (labels[0]?.split(' ')[0] ?? '') : labels.join(' or ');
};
