import type { Understood } from '@student-career/contract/discovery/search';
import type { ReactElement } from 'react';

import Chip from '@/common/controls/Chip';
import ChipStrip from '@/common/controls/ChipStrip';
import FilterChips from '@/features/search/FilterChips';
import { choicesOf } from '@/features/search/filters';
import type { Counts } from '@/features/search/filters';
import { activeFilters } from '@/features/search/search';
import TypedChips from '@/features/search/TypedChips';
import type { SearchControl } from '@/features/search/useSearch';
import { useSuggestionChips } from '@/features/search/useSuggestionChips';
import { dotted } from '@/utils/wording/words';

interface SearchChipsProps {
  control: SearchControl;
  counts: Counts | undefined;
  understood: Understood[];
  outdated: boolean;
  typing: boolean;
  onPicked: () => void;
  onFilters: () => void;
}

/** The way to the filter sheet and the filters read from the query, then suggestions while the user types, and filters otherwise. */
const SearchChips = ({
  control,
  counts,
  understood,
  outdated,
  typing,
  onPicked,
  onFilters,
}: SearchChipsProps): ReactElement => {
  const { search } = control;
  const suggestions = useSuggestionChips(control, typing, onPicked);
  const filterCount = choicesOf(activeFilters(search)).length;

  return (
    <ChipStrip key={[search.tab, understood.length, suggestions.length > 0].join()}>
      <Chip
        icon="options-outline"
        label={dotted('Filters', filterCount > 0 && String(filterCount))}
        onPress={onFilters}
      />
      <TypedChips control={control} understood={understood} outdated={outdated} />
      {suggestions.length > 0 ? (
        suggestions
      ) : (
        <FilterChips control={control} counts={counts} understood={understood} />
      )}
    </ChipStrip>
  );
};

export default SearchChips;
