import type { Conversation, SharedApplication } from '@student-career/contract/chat/conversations';
import { proposalSchema } from '@student-career/contract/chat/messages';
import type { Proposal } from '@student-career/contract/chat/messages';
import { day, listOf, text } from '@student-career/contract/platform/fields';
import dayjs from 'dayjs';
import { object } from 'yup';
import type { InferType } from 'yup';

/** The applications for which the viewer, on the employer's side, can offer an interview. */
export const interviewable = (
  { applications, canSend }: Conversation,
  viewerId: string,
): SharedApplication[] =>
  applications.filter(
    ({ applicantId, status }) =>
      canSend && applicantId !== viewerId && !['withdrawn', 'rejected'].includes(status),
  );

/** "14:30", "14.30", "1430", "9" or "2:30 pm". */
const CLOCK_TIME = /^([01]?\d|2[0-3])(?:[:.]?([0-5]\d))? ?(?:([ap])\.?m?\.?)?$/i;

/** Somebody who writes "2:30" rarely means the night. */
const EITHER_HALF = /^[1-6](?:[:.]?\d\d)?$/;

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
    .test('ahead', 'This has passed', (time, { parent }) => {
      const moment = momentOf((parent as { date: string }).date, time);
      return !moment.isValid() || moment.isAfter(dayjs());
    }),
});

export const proposalFormSchema = proposalSchema
  .pick(['applicationId', 'place'])
  .shape({ minutes: text, slots: listOf(slotSchema) });

export type ProposalForm = InferType<typeof proposalFormSchema>;

export const toProposal = ({ slots, minutes, ...rest }: ProposalForm): Proposal => ({
  ...rest,
  minutes: Number(minutes),
  slots: [...new Set(slots.map(({ date, time }) => momentOf(date, time).toISOString()))].sort(),
});
