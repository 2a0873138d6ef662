import type { ReactElement } from 'react';
import { View } from 'react-native';

import Button from '@/common/controls/Button';
import { toggled } from '@/common/controls/options';
import BallotOption from '@/features/thread/attachments/BallotOption';
import type { TimesProps } from '@/features/thread/attachments/meeting/parts';
import { hasPassed, slotLabel } from '@/features/thread/attachments/meeting/wording';
import { useVote } from '@/features/thread/attachments/useVote';
import { useThreadScope } from '@/features/thread/threadContext';

/** The proposed times, of which each member marks those that suit them. */
const TimeVotes = ({ message, meeting, open }: TimesProps): ReactElement => {
  const { show } = useThreadScope();
  const { options, chosen, voterCount, choose } = useVote(message, meeting);

  return (
    <View role="group" aria-label={`Times for ${meeting.title}`} className="-mb-2 gap-1.5">
      {options.map(({ start, userIds }, index) => (
        <BallotOption
          key={start}
          role="checkbox"
          label={slotLabel(meeting, start)}
          checked={chosen.includes(index)}
          disabled={!open || hasPassed(start)}
          tally={{ count: userIds.length, of: voterCount }}
          onPress={() => choose(toggled(chosen, index))}
        />
      ))}
      <Button
        small
        variant="plain"
        label="See who can"
        disabled={voterCount === 0}
        onPress={() => show({ kind: 'votes', messageId: message.id })}
      />
    </View>
  );
};

export default TimeVotes;
