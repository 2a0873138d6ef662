import type { Conversation, SharedApplication } from '@student-career/contract/chat';
import { proposalSchema } from '@student-career/contract/chat-messages';
import type { Proposal } from '@student-career/contract/chat-messages';
import { day, listOf, text } from '@student-career/contract/fields';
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

/** "14:30", "14.30", "1430" or "9". */
const CLOCK_TIME = /^([01]?\d|2[0-3])(?:[:.]?([0-5]\d))?$/;

/** In the device's time zone. */
const momentOf = (date: string, time: string): dayjs.Dayjs => {
  const [, hour, minute = 0] = CLOCK_TIME.exec(time) ?? [];
  return dayjs(date).hour(Number(hour)).minute(Number(minute));
};

const slotSchema = object({
  date: day.required('Choose a day'),
  time: text
    .trim()
    .matches(CLOCK_TIME, 'Write it as 14:30')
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
