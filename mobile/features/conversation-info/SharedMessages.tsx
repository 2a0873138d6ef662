import { ofKind } from '@student-career/contract/chat/attachments/kinds';
import { findLinks } from '@student-career/contract/chat/links';
import type { Message, SharedKind } from '@student-career/contract/chat/messages';
import { previewOf } from '@student-career/contract/chat/rules';
import type { ComponentProps, ReactElement } from 'react';

import { useSharedMessages } from '@/api/conversations';
import { openPrivateFile } from '@/api/media';
import Avatar from '@/common/content/Avatar';
import Row from '@/common/content/Row';
import IconButton from '@/common/controls/IconButton';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import { openListing } from '@/features/listings/openListing';
import FoundMessage from '@/features/messages/FoundMessage';
import { openConversation } from '@/features/messages/openConversation';
import { fileDetail } from '@/features/thread/wording';
import { openLink } from '@/utils/device/links';
import { attempt } from '@/utils/input/useAction';
import { shortDate } from '@/utils/wording/dates';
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
  files: {
    icon: 'document-text-outline',
    title: 'No files yet',
    message: 'Use + beside the input to send a document or a video.',
  },
  links: {
    icon: 'link-outline',
    title: 'No links yet',
    message: 'Web and email addresses from this conversation collect here.',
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

type Entry = Pick<ComponentProps<typeof Row>, 'icon' | 'leading' | 'onPress'> & {
  title: string;
  detail?: string;
};

/** Draws a row for each thing that a message holds. The row opens the thing, and its button the message. */
const drawEntries =
  (entriesOf: (message: Message) => Entry[]) =>
  (message: Message): ReactElement => (
    <>
      {entriesOf(message).map((entry, index) => (
        <Row
          key={index}
          {...entry}
          detail={dotted(entry.detail, `from ${message.authorName}`, shortDate(message.createdAt))}
          action={
            <IconButton
              icon="chatbubble-outline"
              label="Show in the conversation"
              color="muted"
              size={20}
              onPress={() => openConversation(message.conversationId, message.seq)}
            />
          }
        />
      ))}
    </>
  );

const DRAW: Record<SharedKind, (message: Message) => ReactElement> = {
  pinned: drawMessage,
  images: drawMessage,
  files: drawEntries(({ attachments }) =>
    ofKind(attachments, 'file').map((file) => ({
      icon: file.isVideo ? 'videocam-outline' : 'document-text-outline',
      title: file.name,
      detail: fileDetail(file),
      onPress: () => attempt(() => openPrivateFile(file.url)),
    })),
  ),
  links: drawEntries(({ text }) =>
    findLinks(text).map(({ start, end, url }) => ({
      icon: 'link-outline',
      title: text.slice(start, end),
      onPress: () => openLink(url),
    })),
  ),
  listings: drawEntries(({ attachments }) =>
    ofKind(attachments, 'listing').map(({ id, title, orgName }) => ({
      leading: <Avatar square name={orgName} />,
      title,
      detail: orgName,
      onPress: () => openListing(id),
    })),
  ),
};

interface SharedMessagesProps {
  conversationId: string;
  kind: SharedKind;
}

const SharedMessages = ({ conversationId, kind }: SharedMessagesProps): ReactElement => (
  <PagedList
    list={useSharedMessages(conversationId, kind)}
    renderItem={DRAW[kind]}
    empty={<EmptyState {...EMPTY[kind]} />}
  />
);

export default SharedMessages;
