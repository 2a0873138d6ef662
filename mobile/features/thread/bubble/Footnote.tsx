import type { Message } from '@student-career/contract/chat/messages';
import type { ReactElement } from 'react';

import { useChat } from '@/api/chatEngine';
import AppText from '@/common/text/AppText';
import { useIsStarred } from '@/features/thread/stars';
import { deliveryText } from '@/features/thread/wording';
import { clockTime } from '@/utils/wording/dates';
import { dotted } from '@/utils/wording/words';

interface FootnoteProps {
  message: Message;
  /** Shows the time and, for one's own message, how far it has come. */
  timed: boolean;
  mine: boolean;
}

/** "9:36 · Edited · Seen by 4". */
const Footnote = ({ message, timed, mine }: FootnoteProps): ReactElement | null => {
  const { conversationId, createdAt, editedAt, pinned, deleted } = message;
  const delivery = useChat(({ conversations }) => {
    const conversation = conversations[conversationId];
    return timed && mine && !deleted && conversation && deliveryText(conversation, message);
  });
  const text = dotted(
    timed && clockTime(createdAt),
    !deleted && editedAt && 'Edited',
    pinned && 'Pinned',
    useIsStarred(message.id) && !deleted && 'Starred',
    delivery,
  );

  return text ? (
    <AppText variant="detail" color="muted" className="pt-0.5">
      {text}
    </AppText>
  ) : null;
};

export default Footnote;
