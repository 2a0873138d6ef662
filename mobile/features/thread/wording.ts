import type { FileAttachment } from '@student-career/contract/chat/attachments/file';
import type { Conversation } from '@student-career/contract/chat/conversations';
import type { Message } from '@student-career/contract/chat/messages';
import { DELETED_USER, deliveryOf, describeLine, previewOf } from '@student-career/contract/chat/rules';
import { MEGABYTE } from '@student-career/contract/platform/media';

import { runningTime } from '@/features/community/VideoStill';
import { dotted } from '@/utils/wording/words';

export const firstName = (name: string): string =>
  name === DELETED_USER ? name : (name.split(' ')[0] ?? name);

/** "Sent", "Delivered", "Seen", or in a group "Seen by 4". */
export const deliveryText = (conversation: Conversation, message: Message): string => {
  const { state, seenCount } = deliveryOf(conversation, message);
  if (state !== 'seen') return state === 'sent' ? 'Sent' : 'Delivered';
  return conversation.isGroup ? `Seen by ${seenCount}` : 'Seen';
};

export const typingText = ({ members }: Conversation, userIds: string[]): string => {
  const names = members.filter(({ id }) => userIds.includes(id)).map(({ name }) => firstName(name));
  if (names.length > 2) return `${names.length} people are typing…`;
  return names.length > 0 ? `${names.join(' and ')} ${names.length > 1 ? 'are' : 'is'} typing…` : '';
};

/** "PDF · 240 KB", or "Video · 0:42 · 3.1 MB". */
export const fileDetail = ({ name, size, isVideo, durationSec }: FileAttachment): string =>
  dotted(
    isVideo ? 'Video' : /\.(\w{1,4})$/.exec(name)?.[1]?.toUpperCase(),
    !!durationSec && runningTime(durationSec),
    size < MEGABYTE ? `${Math.ceil(size / 1024)} KB` : `${(size / MEGABYTE).toFixed(1)} MB`,
  );

/** "You: Thanks", "Mei: Photo", or the bare text in a direct conversation. */
export const withAuthor = (message: Message, isGroup: boolean, viewerId = ''): string => {
  if (message.line) return describeLine(message, message.line, viewerId);
  if (message.authorId === viewerId) return `You: ${previewOf(message)}`;
  return isGroup && message.authorId
    ? `${firstName(message.authorName)}: ${previewOf(message)}`
    : previewOf(message);
};
