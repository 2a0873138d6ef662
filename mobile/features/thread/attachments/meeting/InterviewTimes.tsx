import type { ReactElement } from 'react';
import { View } from 'react-native';

import { bookMeeting } from '@/api/messages';
import BallotOption from '@/features/thread/attachments/BallotOption';
import type { TimesProps } from '@/features/thread/attachments/meeting/parts';
import { hasPassed, slotLabel } from '@/features/thread/attachments/meeting/wording';
import { useAction } from '@/utils/input/useAction';

/** The proposed times of an interview. The applicant's pick books it. */
const InterviewTimes = ({ message, meeting, open }: TimesProps): ReactElement => {
  const book = useAction((start: string) => bookMeeting(message, start));

  return (
    <View role="radiogroup" aria-label="Interview times" className="gap-1.5">
      {meeting.options.map(({ start }) => (
        <BallotOption
          key={start}
          role="radio"
          label={slotLabel(meeting, start)}
          checked={false}
          disabled={!open || hasPassed(start)}
          onPress={() => book.run(start)}
        />
      ))}
    </View>
  );
};

export default InterviewTimes;
