import { newPoll, pollOption, pollRequestSchema } from '@student-career/contract/chat/attachments/poll';
import type { PollAttachment } from '@student-career/contract/chat/attachments/poll';
import { flag, listOf } from '@student-career/contract/platform/fields';
import { object } from 'yup';
import type { InferType } from 'yup';

/** An option that is left empty is dropped. */
export const pollFormSchema = pollRequestSchema.pick(['question']).shape({
  multiple: flag,
  options: listOf(object({ text: pollOption })).test((options, { createError }) => {
    const texts = options.map(({ text }) => text);
    const repeated = texts.findIndex((text, index) => text && texts.indexOf(text) < index);
    const errorAt = (index: number, message: string) =>
      createError({ path: `options[${index}].text`, message });
    if (repeated >= 0) return errorAt(repeated, 'This is already an option');
    return texts.filter(Boolean).length >= 2 || errorAt(texts.indexOf(''), 'Offer at least two options');
  }),
});

export type PollForm = InferType<typeof pollFormSchema>;

export const toPoll = ({ options, ...rest }: PollForm): PollAttachment =>
  newPoll({ ...rest, options: options.map(({ text }) => text).filter(Boolean) });
