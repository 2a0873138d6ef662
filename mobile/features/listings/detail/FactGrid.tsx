import { countryName } from '@student-career/contract/platform/countries';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';
import FactNote from '@/features/listings/detail/FactNote';
import FactValue from '@/features/listings/detail/FactValue';
import { COUNTRIES_IN_GRID, FACT_LABELS, keyFact, PLACES_IN_GRID } from '@/features/listings/detail/keyFacts';
import type { ShownListing } from '@/features/listings/detail/shown';
import { placeText } from '@/features/listings/wording';
import { useLargeText } from '@/utils/device/largeText';

/** A longer fact, such as a list of places, takes the whole width. */
const HALF_WIDTH_CHARACTERS = 70;

const MONEY_LABELS = { job: 'Pay', internship: 'Pay', program: 'Fees', scholarship: 'Award' };

/** What is too long for a cell: the source's own words, and whole lists. */
const notesOf = (listing: ShownListing): [label: string, text: string | false | null | undefined][] => {
  const { kind, countries, locations } = listing;
  return [
    [MONEY_LABELS[kind], listing.moneyNote],
    ['Deadline', listing.deadlineNote],
    ['Places', locations.length > PLACES_IN_GRID && placeText(listing, locations.length)],
    [
      'Open to',
      kind === 'scholarship' &&
        countries.length > COUNTRIES_IN_GRID &&
        countries.map(countryName).sort().join(', '),
    ],
  ];
};

interface FactGridProps {
  listing: ShownListing;
}

const FactGrid = ({ listing }: FactGridProps): ReactElement => {
  const largeText = useLargeText();
  return (
    <View className="gap-3">
      <View role="list" aria-label="Key facts" className="flex-row flex-wrap gap-y-3">
        {FACT_LABELS[listing.kind].map((label) => {
          const value = keyFact(listing, label);
          const whole = largeText || (value?.length ?? 0) > HALF_WIDTH_CHARACTERS;
          return (
            <View key={label} role="listitem" className={whole ? 'w-full' : 'w-1/2 pr-3'}>
              <AppText variant="detail" color="muted">
                {label}
              </AppText>
              <FactValue value={value} />
            </View>
          );
        })}
      </View>
      {notesOf(listing).map(([label, text]) =>
        text ? <FactNote key={label} label={label} text={text} /> : null,
      )}
    </View>
  );
};

export default FactGrid;
