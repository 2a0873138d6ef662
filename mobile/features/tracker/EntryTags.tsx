import type { Entry } from '@student-career/contract/tracker/tracked';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tag from '@/common/content/Tag';
import { STATUS_TAGS } from '@/features/applications/wording';
import { interviewLabel } from '@/features/tracker/wording';
import { daysUntil, longDate, relativeDay } from '@/utils/wording/dates';

/** The stage "Accepted" is the student's own yes, so the organisation's says whose it is. */
const TAGS = { ...STATUS_TAGS, accepted: { ...STATUS_TAGS.accepted, label: 'Accepted by them' } };

interface EntryTagsProps {
  entry: Entry;
}

const EntryTags = ({ entry }: EntryTagsProps): ReactElement => {
  const { application, interviews, nextStep, nextStepOn, needsFollowUp } = entry;
  const { status, boosted, refunded, refundDueAt, coinCost = 0 } = application ?? {};
  const interview = interviews.find(({ startsAt }) => dayjs().isBefore(startsAt));

  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      {status ? <Tag {...TAGS[status]} /> : <Tag label="Applied elsewhere" />}
      {boosted && <Tag label="Boosted" icon="flash" />}
      {refundDueAt ? (
        <>
          <Tag label="Deadline passed" />
          <Tag label={`Refund by ${longDate(refundDueAt)} unless reviewed`} />
        </>
      ) : null}
      {status === 'submitted' && refunded && <Tag label="Listing closed" />}
      {refunded && <Tag label={`${coinCost} coins refunded`} tone="good" />}
      {interview && <Tag label={interviewLabel(interview.startsAt)} tone="info" icon="calendar-outline" />}
      {nextStepOn ? (
        <Tag
          label={`${nextStep || 'Next step'} · ${relativeDay(nextStepOn)}`}
          tone={daysUntil(nextStepOn) <= 0 ? 'warn' : 'neutral'}
          icon="flag-outline"
        />
      ) : null}
      {needsFollowUp && <Tag label="Time to follow up" tone="warn" />}
    </View>
  );
};

export default EntryTags;
