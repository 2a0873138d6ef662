import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import { memo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/account';
import { rememberSummary } from '@/api/listings';
import ResultRow from '@/common/content/ResultRow';
import IconButton from '@/common/controls/IconButton';
import AppText from '@/common/text/AppText';
import BookmarkButton from '@/features/listings/BookmarkButton';
import Highlighted from '@/features/listings/Highlighted';
import { openListing } from '@/features/listings/openListing';
import { dateNote, isNew, rowTags } from '@/features/listings/tags';
import type { RowListing } from '@/features/listings/tags';
import { placeSeenFrom, termsText } from '@/features/listings/wording';
import { dotted } from '@/utils/wording/words';

interface ListingRowProps {
  listing: RowListing;
  /** Replaces pushing Detail, as in a SplitView. */
  onOpen?: (listing: ListingSummary) => void;
  /** Adds a "More" button under the bookmark, and a long press. */
  onMenu?: (listing: ListingSummary) => void;
  selected?: boolean;
  /** Reaches over the gutter of a scrolling Screen. */
  bleed?: boolean;
  /** More lines under the tags, such as a note. No buttons. */
  children?: ReactNode;
  /** Below the pressable part, so it may hold a button. */
  footer?: ReactNode;
}

const ListingRow = ({ listing, onOpen, onMenu, ...rest }: ListingRowProps): ReactElement => {
  const { title, saved, seen } = listing;
  const me = useMe();

  const open = (): void => {
    rememberSummary(listing);
    if (onOpen) onOpen(listing);
    else openListing(listing.id);
  };

  // "Seen" takes the place of the listing's age, so that opening a row does not make it taller.
  const notes =
    seen && !listing.applied ? [listing.deadline && dateNote(listing), 'Seen'] : [dateNote(listing)];
  const heading = (
    <View className="flex-row gap-1">
      <AppText variant="label" color={seen ? 'muted' : 'ink'} numberOfLines={3} className="shrink">
        <Highlighted text={title} spans={listing.highlights} />
      </AppText>
      {isNew(listing) && <View role="img" aria-label="New" className="h-1.5 w-1.5 rounded-full bg-danger" />}
    </View>
  );
  const actions = (
    <>
      <BookmarkButton id={listing.id} title={title} saved={saved} />
      {onMenu && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`More for ${title}`}
          color="muted"
          size={16}
          onPress={() => onMenu(listing)}
        />
      )}
    </>
  );

  return (
    <ResultRow
      orgName={listing.orgName}
      logoUrl={listing.orgLogoUrl}
      title={heading}
      lines={[
        dotted(listing.orgName, placeSeenFrom(me.country, listing)),
        dotted(termsText(listing, me), ...notes),
      ]}
      tags={rowTags(listing)}
      actions={actions}
      onPress={open}
      onLongPress={onMenu && (() => onMenu(listing))}
      {...rest}
    />
  );
};

export default memo(ListingRow);
