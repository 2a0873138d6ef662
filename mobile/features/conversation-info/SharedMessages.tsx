import type { Message, SharedKind } from '@student-career/contract/chat/messages';
import { previewOf } from '@student-career/contract/chat/rules';
import type { ComponentProps, ReactElement } from 'react';

import { useSharedMessages } from '@/api/conversations';
import Avatar from '@/common/content/Avatar';
import Row from '@/common/content/Row';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import { openListing } from '@/features/listings/openListing';
import FoundMessage from '@/features/messages/FoundMessage';
import { dotted } from '@/utils/wording/words';

const EMPTY: Record<SharedKind, ComponentProps<typeof EmptyState>> = {
  pinned: {
    icon: 'pin-outline',
    title: 'Nothing pinned',
    message: 'Press and hold a message to pin it for everyone.',
  },
  images: {
    icon: 'image-outline',
    title: 'No images yet',
    message: 'Those sent in this conversation collect here.',
  },
  listings: {
    icon: 'briefcase-outline',
    title: 'No listings yet',
    message: 'Use Share on a listing to send it here.',
  },
};

const drawMessage = (message: Message): ReactElement => (
  <FoundMessage message={message} title={message.authorName} detail={previewOf(message)} />
);

const drawListing = (message: Message): ReactElement => {
  const { listing, authorName } = message;
  if (!listing) return drawMessage(message);
  return (
    <Row
      chevron
      leading={<Avatar square name={listing.orgName} />}
      title={listing.title}
      detail={dotted(listing.orgName, `from ${authorName}`)}
      onPress={() => openListing(listing.id)}
    />
  );
};

interface SharedMessagesProps {
  conversationId: string;
  kind: SharedKind;
}

const SharedMessages = ({ conversationId, kind }: SharedMessagesProps): ReactElement => (
  <PagedList
    list={useSharedMessages(conversationId, kind)}
    renderItem={kind === 'listings' ? drawListing : drawMessage}
    empty={<EmptyState {...EMPTY[kind]} />}
  />
);

export default SharedMessages;
