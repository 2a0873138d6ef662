import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from '../../platform/endpoint';
import { choice, flag, id, listOf, text, typed } from '../../platform/fields';
import type { AttachmentRules } from './rules';

export const MAX_POLL_OPTIONS = 12;

export const pollOption = typed('An option', 100);

export const pollRequestSchema = object({
  kind: choice(['poll']),
  question: typed('The question', 200).required('Ask a question'),
  options: listOf(pollOption.required('An option cannot be empty'))
    .min(2, 'Offer at least two options')
    .max(MAX_POLL_OPTIONS, `Offer at most ${MAX_POLL_OPTIONS} options`)
    .test('distinct', 'Two options are the same', (options = []) => new Set(options).size === options.length),
  /** Whether one person may choose several options. */
  multiple: flag.optional(),
});

const schema = pollRequestSchema.pick(['kind', 'question']).shape({
  options: listOf(object({ text, userIds: listOf(id) })),
  multiple: flag,
  closed: flag,
});

export const pollSchema = schema.omit(['kind']);

export type PollRequest = InferType<typeof pollRequestSchema>;
export type PollAttachment = InferType<typeof schema>;

/** A poll in which nobody has voted. */
export const newPoll = ({
  question,
  options,
  multiple = false,
}: Omit<PollRequest, 'kind'>): PollAttachment => ({
  kind: 'poll',
  question,
  options: options.map((option) => ({ text: option, userIds: [] })),
  multiple,
  closed: false,
});

const toRequest = ({ kind, question, options, multiple }: PollAttachment): PollRequest => ({
  kind,
  question,
  options: options.map((option) => option.text),
  multiple,
});

export const poll: AttachmentRules<PollAttachment, PollRequest> = {
  schema,
  requestSchema: pollRequestSchema,
  maxPerMessage: 1,
  toRequest,
  preview: ({ question }) => `Poll: ${question}`,
  texts: (asked) => [asked.question, ...toRequest(asked).options],
  forward: (asked) => newPoll(toRequest(asked)),
};

export const closePoll = endpoint({
  method: 'POST',
  path: '/messages/:id/close-poll',
  summary: "As a poll's author or an admin, end the voting for good",
});
