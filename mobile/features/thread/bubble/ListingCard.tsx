import type { Message } from '@student-career/contract/chat-messages';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { rememberSummary } from '@/api/listings';
import { setSaved } from '@/api/saved';
import AppText from '@/common/AppText';
import Avatar from '@/common/Avatar';
import IconButton from '@/common/IconButton';
import Touchable from '@/common/Touchable';
import { closingTag } from '@/features/listings/tags';
import { useLiveListing } from '@/features/thread/bubble/liveListings';
import { dotted } from '@/utils/words';

interface ListingCardProps {
  listing: NonNullable<Message['listing']>;
  onLongPress: () => void;
}

const ListingCard = ({ listing, onLongPress }: ListingCardProps): ReactElement => {
  const live = useLiveListing(listing.id);
  const { id, title, orgName } = live ?? listing;
  const closing = live && closingTag(live)?.label.replace(/^./, (letter) => letter.toLowerCase());

  const open = (): void => {
    if (live) rememberSummary(live);
    router.push(`/opportunities/${id}`);
  };

  return (
    <View className="my-[3px] w-[320px] max-w-full flex-row items-center rounded-xl bg-surface">
      <Touchable
        onPress={open}
        onLongPress={onLongPress}
        className="flex-1 flex-row items-center gap-2.5 py-2.5 pl-2.5"
      >
        <Avatar square name={orgName} url={live?.orgLogoUrl} size={36} />
        <View className="flex-1">
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="detail" color="muted" numberOfLines={2}>
            {dotted(orgName, live?.applied ? 'applied' : closing)}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={live?.saved ? 'bookmark' : 'bookmark-outline'}
        label={`${live?.saved ? 'Unsave' : 'Save'} ${title}`}
        color={live?.saved ? 'accent' : 'muted'}
        size={20}
        disabled={!live}
        onPress={() => setSaved(listing, !live?.saved)}
      />
    </View>
  );
};

export default ListingCard;
