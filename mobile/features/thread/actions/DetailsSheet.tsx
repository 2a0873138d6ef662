import type { Conversation } from '@student-career/contract/chat/conversations';
import type { Message } from '@student-career/contract/chat/messages';
import { deliveryOf } from '@student-career/contract/chat/rules';
import type { ReactElement } from 'react';

import Sheet from '@/common/overlays/Sheet';
import AppText from '@/common/text/AppText';
import PeopleGroups from '@/features/thread/actions/PeopleGroups';
import type { PeopleGroup } from '@/features/thread/actions/PeopleGroups';
import { useThreadScope } from '@/features/thread/threadContext';
import { clockTime, longDate } from '@/utils/wording/dates';
import { dotted, plural } from '@/utils/wording/words';

const when = (moment: string): string => `${longDate(moment)} at ${clockTime(moment)}`;

interface DetailsSheetProps {
  message: Message;
  conversation: Conversation;
  onClose: () => void;
}

/** When it was sent, who reacted and, for one's own, who has it. */
const DetailsSheet = ({ message, conversation, onClose }: DetailsSheetProps): ReactElement => {
  const { createdAt, editedAt, reactions, authorId } = message;
  const mine = authorId === useThreadScope().viewerId;
  const { seenBy, seenCount, deliveredTo } = deliveryOf(conversation, message);

  const groups: PeopleGroup[] = [
    ...reactions.map(({ emoji, userIds }): PeopleGroup => [
      `Reacted ${emoji}`,
      conversation.members.filter(({ id }) => userIds.includes(id)),
    ]),
    ['Seen by', mine ? seenBy : []],
    ['Delivered to', mine ? deliveredTo : []],
  ];

  return (
    <Sheet open title="Details" onClose={onClose}>
      <AppText color="muted">
        {dotted(`Sent ${when(createdAt)}`, editedAt && `edited ${when(editedAt)}`)}
      </AppText>
      <PeopleGroups groups={groups} />
      {mine && seenCount > seenBy.length && (
        <AppText variant="detail" color="muted">
          Seen by {plural(seenCount - seenBy.length, 'former member')}
        </AppText>
      )}
    </Sheet>
  );
};

export default DetailsSheet;
