import type { Understood } from '@student-career/contract/discovery/search';
import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import Chip from '@/common/controls/Chip';
import { choicesOf, isChosen } from '@/features/search/filters';
import type { Choice, Counts } from '@/features/search/filters';
import { activeFilters } from '@/features/search/search';
import { TABS } from '@/features/search/tabs';
import type { SearchControl } from '@/features/search/useSearch';

const PLACE_FILTERS = ['country', 'region', 'withinKm'];

interface FilterChipsProps {
  control: SearchControl;
  counts: Counts | undefined;
  understood: Understood[];
}

/** The filters in use, then the user's own country and the tab's shortcuts. */
const FilterChips = ({
  control: { search, toggle, labelOf },
  counts,
  understood,
}: FilterChipsProps): ReactElement => {
  const { country } = useMe();
  const active = activeFilters(search);
  const home: Choice[] = country && search.tab !== 'scholarship' ? [['country', country]] : [];
  const leavesAny = ([filter, value]: Choice): boolean =>
    !counts || !!counts[filter]?.some((option) => option.value === value && option.count > 0);
  const typed = understood.flatMap(({ criteria }) => Object.keys(criteria));
  const hasPlace = PLACE_FILTERS.some((filter) => typed.includes(filter) || filter in active);
  const isSettled = ([filter]: Choice): boolean =>
    typed.includes(filter) || (hasPlace && PLACE_FILTERS.includes(filter));
  const offered = [...home, ...TABS[search.tab].shortcuts].filter(
    (choice) => !isChosen(active, choice) && !isSettled(choice) && leavesAny(choice),
  );

  return (
    <>
      {[...choicesOf(active), ...offered].map((choice) => (
        <Chip
          key={choice.join()}
          label={labelOf(choice)}
          selected={isChosen(active, choice)}
          onPress={() => toggle(choice)}
        />
      ))}
    </>
  );
};

export default FilterChips;
