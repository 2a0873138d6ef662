import type { Conversation, Member } from '@student-career/contract/chat/conversations';
import type { Message } from '@student-career/contract/chat/messages';
import { deliveryOf } from '@student-career/contract/chat/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Avatar from '@/common/content/Avatar';
import Row from '@/common/content/Row';
import Sheet from '@/common/overlays/Sheet';
import AppText from '@/common/text/AppText';
import { useThreadScope } from '@/features/thread/threadContext';
import { clockTime, longDate } from '@/utils/wording/dates';
import { dotted } from '@/utils/wording/words';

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
  const { seenBy, deliveredTo } = deliveryOf(conversation, message);

  const groups: [heading: string, people: Member[]][] = [
    ...reactions.map(({ emoji, userIds }): [string, Member[]] => [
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
      {groups
        .filter(([, people]) => people.length > 0)
        .map(([heading, people]) => (
          <View key={heading} role="group" aria-label={heading}>
            <AppText role="heading" variant="small" weight="semibold">
              {heading}
            </AppText>
            {people.map(({ id, name, avatarUrl }) => (
              <Row key={id} bare title={name} leading={<Avatar name={name} url={avatarUrl} size={32} />} />
            ))}
          </View>
        ))}
    </Sheet>
  );
};

export default DetailsSheet;
