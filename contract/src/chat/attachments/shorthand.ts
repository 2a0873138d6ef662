// A message can name its first attachment of some kinds in a field of its own, such as `imageUrl`. These fields are
// part of the public API. The app reads and writes only `attachments`, and a new kind needs nothing here.
import { object } from 'yup';
import type { InferType } from 'yup';

import { id, instant, integer, text } from '../../platform/fields';
import { ofKind } from './kinds';
import type { Attachment, AttachmentRequest } from './kinds';
import { meetingRequestSchema } from './meeting';
import { pollRequestSchema, pollSchema } from './poll';

const proposalSchema = meetingRequestSchema.pick(['slots', 'minutes', 'place']).shape({ applicationId: id });

export const shorthandRequestSchema = object({
  imageUrl: text.max(200).nullable().optional(),
  fileUrl: text.max(200).nullable().optional(),
  listingId: id.optional(),
  interview: proposalSchema.optional().default(undefined),
  poll: pollRequestSchema.omit(['kind']).nullable().optional().default(undefined),
});

export const shorthandSchema = object({
  imageUrl: text.nullable(),
  imageSize: object({ width: integer, height: integer }).nullable(),
  file: object({ url: text, name: text, size: integer }).nullable(),
  listing: object({ id, title: text, orgName: text }).nullable(),
  interview: proposalSchema.shape({ title: text, orgName: text, picked: instant.nullable() }).nullable(),
  poll: pollSchema.nullable(),
});

export const fromShorthand = (given: InferType<typeof shorthandRequestSchema>): AttachmentRequest[] => {
  const requests: AttachmentRequest[] = [];
  if (given.imageUrl) requests.push({ kind: 'image', url: given.imageUrl });
  if (given.fileUrl) requests.push({ kind: 'file', url: given.fileUrl });
  if (given.listingId) requests.push({ kind: 'listing', id: given.listingId });
  if (given.interview) requests.push({ kind: 'meeting', ...given.interview });
  if (given.poll) requests.push({ kind: 'poll', ...given.poll });
  return requests;
};

export const toShorthand = (attachments: Attachment[]): InferType<typeof shorthandSchema> => {
  const [image] = ofKind(attachments, 'image');
  const [file] = ofKind(attachments, 'file');
  const [listing] = ofKind(attachments, 'listing');
  const [meeting] = ofKind(attachments, 'meeting');
  const [poll] = ofKind(attachments, 'poll');
  return {
    imageUrl: image?.url ?? null,
    imageSize: image?.width && image.height ? { width: image.width, height: image.height } : null,
    file: file ? { url: file.url, name: file.name, size: file.size } : null,
    listing: listing ? { id: listing.id, title: listing.title, orgName: listing.orgName } : null,
    interview: meeting?.application
      ? {
          applicationId: meeting.application.id,
          orgName: meeting.application.orgName,
          title: meeting.title,
          slots: meeting.options.map(({ start }) => start),
          minutes: meeting.minutes,
          place: meeting.place,
          picked: meeting.picked,
        }
      : null,
    poll: poll
      ? { question: poll.question, options: poll.options, multiple: poll.multiple, closed: poll.closed }
      : null,
  };
};
