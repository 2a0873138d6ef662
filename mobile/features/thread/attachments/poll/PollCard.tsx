import type { ReactElement } from 'react';
import { View } from 'react-native';

import { endPoll } from '@/api/messages';
import Button from '@/common/controls/Button';
import { toggled } from '@/common/controls/options';
import BallotFrame from '@/features/thread/attachments/BallotFrame';
import BallotOption from '@/features/thread/attachments/BallotOption';
import { useRights } from '@/features/thread/attachments/useRights';
import { useVote } from '@/features/thread/attachments/useVote';
import type { CardProps } from '@/features/thread/attachments/view';
import { useThreadScope } from '@/features/thread/threadContext';
import { attempt } from '@/utils/input/useAction';
import { confirm } from '@/utils/overlays/confirm';
import { dotted } from '@/utils/wording/words';

const CLOSING = {
  title: 'Close this poll?',
  message: 'Nobody can vote after that, and it cannot be opened again.',
  confirmLabel: 'Close poll',
};

const PollCard = ({ attachments: [poll], message, sent }: CardProps<'poll'>): ReactElement => {
  const { question, multiple, closed } = poll;
  const { show } = useThreadScope();
  const { isAuthor, isAdmin, canSend } = useRights(message);
  const { options, chosen, voterCount, choose } = useVote(message, poll);
  const open = sent && canSend && !closed;
  const status = closed ? 'Poll closed' : multiple ? 'Choose one or more' : 'Choose one';

  const close = async (): Promise<void> => {
    if (await confirm(CLOSING)) attempt(() => endPoll(message));
  };

  return (
    <BallotFrame title={question} detail={dotted(status, `${voterCount} voted`)}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={question} className="gap-1.5">
        {options.map(({ text, userIds }, index) => (
          <BallotOption
            key={index}
            role={multiple ? 'checkbox' : 'radio'}
            label={text}
            checked={chosen.includes(index)}
            disabled={!open}
            tally={{ count: userIds.length, of: voterCount }}
            onPress={() => choose(multiple || chosen.includes(index) ? toggled(chosen, index) : [index])}
          />
        ))}
      </View>
      <View className="-mb-2 -mt-1 flex-row flex-wrap justify-around">
        <Button
          small
          variant="plain"
          label="See votes"
          disabled={voterCount === 0}
          onPress={() => show({ kind: 'votes', messageId: message.id })}
        />
        {open && (isAuthor || isAdmin) && (
          <Button small variant="plain" label="Close poll" onPress={() => void close()} />
        )}
      </View>
    </BallotFrame>
  );
};

export default PollCard;
