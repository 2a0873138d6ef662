import type { ReactElement } from 'react';

import AppText from '@/common/text/AppText';
import BallotFrame from '@/features/thread/attachments/BallotFrame';
import Booking from '@/features/thread/attachments/meeting/Booking';
import InterviewTimes from '@/features/thread/attachments/meeting/InterviewTimes';
import SettleButton from '@/features/thread/attachments/meeting/SettleButton';
import TimeVotes from '@/features/thread/attachments/meeting/TimeVotes';
import { useRights } from '@/features/thread/attachments/useRights';
import type { CardProps } from '@/features/thread/attachments/view';
import LinkedText from '@/features/thread/bubble/LinkedText';
import { zoneName } from '@/features/thread/attachments/meeting/wording';
import { dotted } from '@/utils/wording/words';

const MeetingCard = ({ attachments: [meeting], message, sent }: CardProps<'meeting'>): ReactElement => {
  const { title, application, minutes, place, picked, cancelled } = meeting;
  const rights = useRights(message);
  const open = sent && rights.canSend && !cancelled;
  const length = `${minutes} min`;
  const parts = { message, meeting };

  if (cancelled) {
    return <BallotFrame title={application ? 'Interview called off' : 'Called off'} detail={title} />;
  }

  const unbooked = rights.isAuthor ? 'Waiting for their pick' : 'Pick an interview time';
  const heading = application
    ? { title: picked ? 'Interview booked' : unbooked, detail: dotted(title, length) }
    : { title, detail: dotted(picked ? 'Booked' : 'Mark when you can', length) };

  return (
    <BallotFrame {...heading}>
      {place ? <LinkedText variant="detail" text={place} /> : null}
      {picked ? (
        <Booking {...parts} start={picked} />
      ) : application ? (
        <InterviewTimes {...parts} open={open && !rights.isAuthor} />
      ) : (
        <TimeVotes {...parts} open={open} />
      )}
      {open && <SettleButton {...parts} rights={rights} />}
      <AppText variant="caption" weight="regular" color="muted">
        Shown in {zoneName()}
      </AppText>
    </BallotFrame>
  );
};

export default MeetingCard;
