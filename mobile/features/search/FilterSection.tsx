import { fold } from '@student-career/contract/platform/fold';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import Chip from '@/common/controls/Chip';
import SearchField from '@/common/controls/SearchField';
import AppText from '@/common/text/AppText';
import { FILTERS, isChosen } from '@/features/search/filters';
import type { Choice, Counts } from '@/features/search/filters';
import type { FilterGroup } from '@/features/search/tabs';
import type { SearchControl } from '@/features/search/useSearch';
import { numeral, plural } from '@/utils/wording/words';

const SHOWN_AT_FIRST = 6;
const SHOWN_AT_MOST = 30;

interface FilterSectionProps {
  group: FilterGroup;
  control: SearchControl;
  counts: Counts;
  /** Beside the title. */
  action?: ReactNode;
  /** Above the chips. */
  children?: ReactNode;
}

/** One heading of the filter sheet. Each chip says how many results it would leave, or add. */
const FilterSection = ({
  group,
  control,
  counts,
  action,
  children,
}: FilterSectionProps): ReactElement | null => {
  const [expanded, setExpanded] = useState(false);
  const [wanted, setWanted] = useState('');

  const options = group.filters.flatMap((filter) =>
    (counts[filter] ?? []).map(({ value, count, adds }) => {
      const choice: Choice = [filter, value];
      const selected = isChosen(control.search.chosen, choice);
      return { choice, count, adds: selected ? undefined : adds, selected, label: control.labelOf(choice) };
    }),
  );
  if (options.length === 0 && !children) return null;

  const folds = group.filters.every((filter) => FILTERS[filter].many) && options.length > SHOWN_AT_FIRST + 1;
  const limit = folds && !expanded ? SHOWN_AT_FIRST : SHOWN_AT_MOST;
  const matches = options.filter(({ label }) => fold(label).includes(fold(wanted.trim())));
  const shown = matches.filter(({ selected }, index) => selected || index < limit);

  return (
    <View role="group" aria-label={group.title}>
      <View className="min-h-7 flex-row items-center justify-between">
        <AppText role="heading" variant="label" weight="semibold">
          {group.title}
        </AppText>
        {action}
      </View>
      {group.hint ? (
        <AppText variant="detail" color="muted" className="mb-1">
          {group.hint}
        </AppText>
      ) : null}
      {children}
      {expanded && (
        <SearchField
          label={`Find a ${group.title.toLowerCase()}`}
          value={wanted}
          onChangeText={setWanted}
          className="my-1.5"
        />
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {shown.map(({ choice, count, adds, selected, label }) => (
          <Chip
            key={choice.join()}
            label={`${label} · ${adds === undefined ? numeral(count) : `+${numeral(adds)}`}`}
            accessibilityLabel={`${label}, ${adds === undefined ? '' : 'adds '}${plural(adds ?? count, 'result')}`}
            selected={selected}
            onPress={() => control.toggle(choice)}
          />
        ))}
        {!expanded && shown.length < matches.length && (
          <Chip
            label={`${matches.length - shown.length} more`}
            accessibilityLabel={`More under ${group.title}`}
            trailingIcon="chevron-down"
            onPress={() => setExpanded(true)}
          />
        )}
      </View>
      {expanded && (matches.length === 0 || shown.length < matches.length) && (
        <AppText variant="detail" color="muted" className="pt-1">
          {matches.length === 0
            ? 'None of that name has results for this search.'
            : `Type to find the other ${matches.length - shown.length}.`}
        </AppText>
      )}
    </View>
  );
};

export default FilterSection;
