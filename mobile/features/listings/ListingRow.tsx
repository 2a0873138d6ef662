import type { ListingSummary } from '@student-career/contract/listings';
import type { SearchHit } from '@student-career/contract/search';
import { router } from 'expo-router';
import { memo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { rememberSummary } from '@/api/listings';
import { setSaved } from '@/api/saved';
import AppText from '@/common/AppText';
import Avatar from '@/common/Avatar';
import IconButton from '@/common/IconButton';
import Tag from '@/common/Tag';
import Touchable from '@/common/Touchable';
import Highlighted from '@/features/listings/Highlighted';
import { isNew, rowTags } from '@/features/listings/tags';
import { placeText, termsText } from '@/features/listings/wording';
import { tapFeedback } from '@/utils/haptics';
import { dotted } from '@/utils/words';

interface ListingRowProps {
  listing: ListingSummary & Partial<Pick<SearchHit, 'highlights'>>;
  /** Replaces pushing Detail, as in a SplitView. */
  onOpen?: (listing: ListingSummary) => void;
  /** Adds a "More" button under the bookmark, and a long press. */
  onMenu?: (listing: ListingSummary) => void;
  selected?: boolean;
  /** Reaches over the gutter of a scrolling Screen. */
  bleed?: boolean;
  /** More lines under the tags, such as a note. No buttons. */
  children?: ReactNode;
}

const ListingRow = ({
  listing,
  onOpen,
  onMenu,
  selected,
  bleed,
  children,
}: ListingRowProps): ReactElement => {
  const { title, saved, seen } = listing;
  const terms = termsText(listing);
  const tags = rowTags(listing);

  const open = (): void => {
    rememberSummary(listing);
    if (onOpen) onOpen(listing);
    else router.push(`/opportunities/${listing.id}`);
  };
  const toggleSaved = (): void => {
    tapFeedback();
    setSaved(listing, !saved);
  };

  return (
    <View className={`${selected ? 'bg-press' : ''} ${bleed ? '-mx-5' : ''}`}>
      <Touchable
        feedback="tint"
        onPress={open}
        onLongPress={onMenu && (() => onMenu(listing))}
        className={`flex-row gap-3 py-3.5 pl-5 pr-[52px] ${onMenu ? 'min-h-[92px]' : ''}`}
      >
        <Avatar square name={listing.orgName} url={listing.orgLogoUrl} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row gap-1">
            <AppText variant="label" color={seen ? 'muted' : 'ink'} numberOfLines={3} className="shrink">
              <Highlighted text={title} spans={listing.highlights} />
            </AppText>
            {isNew(listing) && (
              <View role="img" aria-label="New" className="h-1.5 w-1.5 rounded-full bg-danger" />
            )}
          </View>
          <AppText variant="detail" color="muted" numberOfLines={2}>
            {dotted(listing.orgName, placeText(listing))}
          </AppText>
          {terms || seen ? (
            <AppText variant="detail" color="muted" numberOfLines={2}>
              {dotted(terms, seen && !listing.applied && 'Seen')}
            </AppText>
          ) : null}
          {tags.length > 0 && (
            <View className="mt-1 flex-row flex-wrap gap-1.5">
              {tags.map((tag) => (
                <Tag key={tag.label} {...tag} />
              ))}
            </View>
          )}
          {children}
        </View>
      </Touchable>
      <View className="absolute right-2 top-0.5">
        <IconButton
          icon={saved ? 'bookmark' : 'bookmark-outline'}
          label={`${saved ? 'Unsave' : 'Save'} ${title}`}
          color={saved ? 'accent' : 'muted'}
          size={20}
          onPress={toggleSaved}
        />
        {onMenu && (
          <IconButton
            icon="ellipsis-horizontal"
            label={`More for ${title}`}
            color="muted"
            size={16}
            onPress={() => onMenu(listing)}
          />
        )}
      </View>
      <View className="absolute bottom-0 left-5 right-5 h-px bg-line" />
    </View>
  );
};

export default memo(ListingRow);
