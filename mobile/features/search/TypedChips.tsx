import type { Understood } from '@student-career/contract/discovery/search';
import type { ReactElement } from 'react';

import Chip from '@/common/controls/Chip';
import { choicesOf, FILTERS } from '@/features/search/filters';
import { withCriteria } from '@/features/search/search';
import type { SearchControl } from '@/features/search/useSearch';
import { showToast } from '@/utils/overlays/toast';

interface TypedChipsProps {
  control: SearchControl;
  understood: Understood[];
  /** They are still those of the last query, so their places in the text may be wrong. */
  outdated: boolean;
}

/** Empty for a word such as "intern", which the tab already shows. */
const labelOf = ({ criteria }: Understood): string => {
  const labels = choicesOf(withCriteria(criteria).chosen).map(([filter, value]) =>
    FILTERS[filter].label(value, { currency: 'USD', near: criteria.near }),
  );
  // A season with no year stands for two terms.
  return criteria.term && labels.length > 1 ? (labels[0]?.split(' ')[0] ?? '') : labels.join(' or ');
};

/** The filters that were read from the query. One tap takes a filter's words out of it. */
const TypedChips = ({ control: { search, change }, understood, outdated }: TypedChipsProps): ReactElement => {
  const remove = ({ start, end }: Understood): void => {
    const { q } = search;
    const words = q.slice(start, end);
    const replacedBy = (text: string): string =>
      `${q.slice(0, start)}${text}${q.slice(end)}`.replace(/ +/g, ' ').trim();
    change({ q: replacedBy('') });
    showToast(`Removed “${words}”`, {
      label: 'Search as words',
      onPress: () => change({ q: replacedBy(`"${words}"`) }),
    });
  };

  return (
    <>
      {understood.filter(labelOf).map((phrase) => (
        <Chip
          key={phrase.start}
          selected
          label={labelOf(phrase)}
          trailingIcon="close"
          onPress={() => outdated || remove(phrase)}
        />
      ))}
    </>
  );
};

export default TypedChips;
