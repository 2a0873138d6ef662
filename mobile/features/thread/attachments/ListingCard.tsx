import type { ReactElement } from 'react';
import { View } from 'react-native';

import Avatar from '@/common/content/Avatar';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import BookmarkButton from '@/features/listings/BookmarkButton';
import { openListing } from '@/features/listings/openListing';
import { closingTag } from '@/features/listings/tags';
import { useLiveListing } from '@/features/thread/attachments/liveListings';
import type { CardProps } from '@/features/thread/attachments/view';
import { dotted } from '@/utils/wording/words';

const ListingCard = ({ attachments: [listing], onLongPress }: CardProps<'listing'>): ReactElement => {
  const live = useLiveListing(listing.id);
  const { id, title, orgName } = live ?? listing;
  const closing = live && closingTag(live)?.label.replace(/^./, (letter) => letter.toLowerCase());

  return (
    <View className="my-[3px] w-[320px] max-w-full flex-row items-center rounded-xl bg-surface">
      <Touchable
        onPress={() => openListing(live ?? id)}
        onLongPress={onLongPress}
        className="flex-1 flex-row items-center gap-2.5 py-2.5 pl-2.5"
      >
        <Avatar square name={orgName} url={live?.orgLogoUrl} size={36} />
        <View className="flex-1">
          <AppText variant="label" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="detail" color="muted" numberOfLines={2}>
            {dotted(orgName, live?.applied ? 'applied' : closing)}
          </AppText>
        </View>
      </Touchable>
      <BookmarkButton id={id} title={title} saved={live?.saved} />
    </View>
  );
};

export default ListingCard;
