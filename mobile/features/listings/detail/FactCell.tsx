import { use } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { originOf, ShowEvidence } from '@/features/listings/detail/evidence';
import type { Cell, KeyFact } from '@/features/listings/detail/keyFact';
import type { ShownListing } from '@/features/listings/detail/shown';
import { useLargeText } from '@/utils/device/largeText';

/** A longer fact, such as a list of places, takes the whole width. */
const HALF_WIDTH_CHARACTERS = 60;
/** A longer note waits in the sheet. */
const NOTE_IN_CELL_CHARACTERS = 50;
const LINE_CHARACTERS = 21;

/** A value of two lines breaks before "Hybrid" or "a year", and not in the middle. */
const wrapped = (value: string): string =>
  value.length > LINE_CHARACTERS ? value.replace(/ · (?=[^·]+$)|(?<=\d) (?=(?:an?|in) \w+$)/, '\n') : value;

interface FactCellProps {
  listing: ShownListing;
  fact: KeyFact;
  cell: Cell;
}

/** It opens the sentence that it was read from, or names its source. */
const FactCell = ({ listing, fact: { label, fields, topics = [] }, cell }: FactCellProps): ReactElement => {
  const show = use(ShowEvidence);
  const { value, full, note, remarks = [] } = cell;
  const origin = originOf(listing, fields, topics);
  const quotes = [...origin.quotes, ...(note ? [note] : [])];
  const aside = cell.aside || (note && note.length <= NOTE_IN_CELL_CHARACTERS && note);
  const isWide = useLargeText() || (value ?? '').length > HALF_WIDTH_CHARACTERS;

  const open = (): void =>
    show({
      title: label,
      value: full || value || undefined,
      quotes,
      remarks: [...remarks, ...origin.remarks].flatMap((remark) => remark || []),
    });

  return (
    <View role="listitem" className={isWide ? 'w-full' : 'w-1/2 grow'}>
      <Touchable
        feedback="tint"
        disabled={!listing.facts}
        onPress={open}
        className="-ml-2 mr-1 min-h-11 rounded-lg px-2 py-1.5"
      >
        <View className="flex-row items-center gap-1">
          <AppText variant="detail" color="muted">
            {label}
          </AppText>
          {quotes.length > 0 && <Icon name="information-circle-outline" size={13} color="muted" />}
        </View>
        <AppText variant="label">{value && wrapped(value)}</AppText>
        {aside ? (
          <AppText variant="detail" color="muted">
            {aside}
          </AppText>
        ) : null}
      </Touchable>
    </View>
  );
};

export default FactCell;
