import {
  meetingRequestSchema,
  meetingTitle,
  newMeeting,
} from '@student-career/contract/chat/attachments/meeting';
import type { MeetingAttachment } from '@student-career/contract/chat/attachments/meeting';
import type { Conversation, SharedApplication } from '@student-career/contract/chat/conversations';
import { isLiveApplication } from '@student-career/contract/chat/rules';
import { day, listOf, text } from '@student-career/contract/platform/fields';
import dayjs from 'dayjs';
import { object } from 'yup';
import type { InferType } from 'yup';

/** The applications for which the viewer, on the employer's side, can offer an interview. */
export const interviewable = (
  { applications, canSend }: Conversation,
  viewerId: string,
): SharedApplication[] =>
  applications.filter((shared) => canSend && shared.applicantId !== viewerId && isLiveApplication(shared));

/** "14:30", "14.30", "1430", "9" or "2:30 pm". */
const CLOCK_TIME = /^([01]?\d|2[0-3])(?:[:.]?([0-5]\d))? ?(?:([ap])\.?m?\.?)?$/i;

/** Somebody who writes "2:30" rarely means the night. */
const EITHER_HALF = /^[1-6](?:[:.]?\d\d)?$/;

/** "14:30 am" and "0:15 pm". */
const WRONG_HALF = /^(?:(?:1[3-9]|2[0-3])(?:[:.]?\d\d)? ?a|00?(?:[:.]?\d\d)? ?p)/i;

/** In the device's time zone. */
const momentOf = (date: string, time: string): dayjs.Dayjs => {
  const [, written, minute = 0, half] = CLOCK_TIME.exec(time.toLowerCase()) ?? [];
  const hour = half ? (Number(written) % 12) + (half === 'p' ? 12 : 0) : Number(written);
  return dayjs(date).hour(hour).minute(Number(minute));
};

const slotSchema = object({
  date: day.required('Choose a day'),
  time: text
    .trim()
    .matches(CLOCK_TIME, 'Write it as 14:30 or 2:30 pm')
    .test('half', 'Add am or pm', (time) => !EITHER_HALF.test(time))
    .test('clock', 'Write it as 14:30 or 2:30 pm', (time) => !WRONG_HALF.test(time))
    .test('ahead', 'This has passed', (time, { parent }) => {
      const moment = momentOf((parent as { date: string }).date, time);
      return !moment.isValid() || moment.isAfter(dayjs());
    }),
});

export const proposalFormSchema = meetingRequestSchema.pick(['applicationId', 'place']).shape({
  title: meetingTitle.when('applicationId', ([applicationId], title) =>
    applicationId ? title : title.required('Say what it is for'),
  ),
  minutes: text,
  slots: listOf(slotSchema),
});

export type ProposalForm = InferType<typeof proposalFormSchema>;

/** It is an interview if it names one of `applications`. */
export const toMeeting = (
  { applicationId, title, slots, minutes, place }: ProposalForm,
  applications: SharedApplication[],
): MeetingAttachment => {
  const shared = applications.find(({ id }) => id === applicationId);
  return newMeeting(
    {
      place,
      minutes: Number(minutes),
      slots: slots.map(({ date, time }) => momentOf(date, time).toISOString()),
    },
    {
      title: shared?.title ?? title,
      application: shared ? { id: shared.id, orgName: shared.orgName } : null,
    },
  );
};
