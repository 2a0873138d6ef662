import type { ValueCount } from '@student-career/contract/discovery/search';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/account';
import type { ReadState } from '@/api/readState';
import Row from '@/common/content/Row';
import Button from '@/common/controls/Button';
import Sheet from '@/common/overlays/Sheet';
import ReadView from '@/common/states/ReadView';
import AppText from '@/common/text/AppText';
import { choicesOf, FILTERS, keepFilters } from '@/features/search/filters';
import type { Counts } from '@/features/search/filters';
import FilterSection from '@/features/search/FilterSection';
import MenuButton from '@/features/search/MenuButton';
import { resultCount } from '@/features/search/resultCount';
import { activeFilters } from '@/features/search/search';
import { TABS } from '@/features/search/tabs';
import TownField from '@/features/search/TownField';
import type { SearchControl } from '@/features/search/useSearch';
import { currencyOf } from '@/utils/wording/currency';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];

type AllCounts = Counts & { kind?: ValueCount[] };

interface FilterSheetProps {
  open: boolean;
  onClose: () => void;
  control: SearchControl;
  results: ReadState<{ total: number | null; nearTotal?: number; counts: AllCounts | null }>;
}

const countAllWork = ({ kind = [] }: AllCounts): ValueCount[] => [
  {
    value: 'true',
    count: kind.reduce(
      (sum, { value, count }) => sum + (value === 'job' || value === 'internship' ? count : 0),
      0,
    ),
  },
];

/** Every choice applies at once, so the counts and the list behind are always current. */
const FilterSheet = ({ open, onClose, control, results }: FilterSheetProps): ReactElement => {
  const { search, currency, change } = control;
  const total = results.data?.total ?? undefined;
  const currencies = [...new Set([currency, currencyOf(useMe().country), ...COMMON_CURRENCIES])];

  const currencyMenu = (
    <MenuButton
      title="Currency"
      options={currencies.map((code) => ({ value: code, label: code }))}
      value={currency}
      onChange={(code) =>
        code !== currency &&
        change({ currency: code, chosen: keepFilters(search.chosen, (filter) => !FILTERS[filter].money) })
      }
    />
  );
  const footer = (
    <View className="flex-row gap-2.5">
      <Button
        variant="secondary"
        label="Clear"
        accessibilityLabel="Clear filters"
        disabled={choicesOf(activeFilters(search)).length === 0}
        onPress={() => change({ chosen: {}, currency: undefined })}
      />
      <Button
        className="flex-1"
        label={total ? `Show ${resultCount(total, results.data?.nearTotal)}` : 'Done'}
        onPress={onClose}
      />
    </View>
  );

  return (
    <Sheet tall open={open} title="Filters" onClose={onClose} footer={footer}>
      <ReadView read={results}>
        {({ counts }) =>
          TABS[search.tab].groups.map((group) => (
            <FilterSection
              key={group.title}
              group={group}
              control={control}
              counts={{ ...counts, allWork: countAllWork(counts ?? {}) }}
              action={group.filters.some((filter) => FILTERS[filter].money) && currencyMenu}
            >
              {group.filters.includes('withinKm') && <TownField key={search.near} control={control} />}
            </FilterSection>
          ))
        }
      </ReadView>
      {total === 0 && (
        <AppText color="muted">Nothing matches. Turn a filter off or change the words.</AppText>
      )}
      {search.tab !== 'university' && (
        <Row
          bare
          chevron
          icon="eye-off-outline"
          title="Hidden listings and organisations"
          onPress={() => router.push('/hidden')}
        />
      )}
    </Sheet>
  );
};

export default FilterSheet;
