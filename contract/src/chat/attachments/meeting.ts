import { object } from 'yup';
import type { InferType } from 'yup';

import { choice, flag, id, instant, integer, listOf, text, typed } from '../../platform/fields';
import type { AttachmentRules } from './rules';

export const MAX_MEETING_SLOTS = 10;

export const meetingTitle = typed('The title', 120);

export const meetingRequestSchema = object({
  kind: choice(['meeting']),
  /** An interview takes its listing's title instead. */
  title: meetingTitle.optional(),
  /** Makes it an interview: only that applicant answers, and their pick books it. */
  applicationId: id.optional(),
  slots: listOf(instant)
    .min(1, 'Offer at least one time')
    .max(MAX_MEETING_SLOTS, `Offer at most ${MAX_MEETING_SLOTS} times`),
  minutes: integer.label('The length').min(5).max(480),
  /** An address, a phone number or a link to a call. */
  place: typed('The place', 300),
});

const schema = meetingRequestSchema.pick(['kind', 'minutes', 'place']).shape({
  title: text,
  application: object({ id, orgName: text }).nullable(),
  /** The proposed times, earliest first, each with who can come. */
  options: listOf(object({ start: instant, userIds: listOf(id) })),
  /** The `start` that was settled on. */
  picked: instant.nullable(),
  /** Counts changes of `picked`, so that a calendar knows the newer copy. */
  sequence: integer,
  /** For good, as when the application was rejected or withdrawn. */
  cancelled: flag,
});

export type MeetingRequest = InferType<typeof meetingRequestSchema>;
export type MeetingAttachment = InferType<typeof schema>;

/** A proposal that nobody has answered. */
export const newMeeting = (
  { slots, minutes, place }: Pick<MeetingRequest, 'slots' | 'minutes' | 'place'>,
  { title, application }: Pick<MeetingAttachment, 'title' | 'application'>,
): MeetingAttachment => ({
  kind: 'meeting',
  title,
  application,
  minutes,
  place,
  options: [...new Set(slots.map((slot) => new Date(slot).toJSON()))]
    .sort()
    .map((start) => ({ start, userIds: [] })),
  picked: null,
  sequence: 0,
  cancelled: false,
});

/** The name of the event, in a calendar or a reminder. */
export const eventTitle = ({ title, application }: MeetingAttachment): string =>
  application ? `Interview: ${title}, ${application.orgName}` : title;

/** An applicant picks their interview's time. Any other is settled by its author, an admin or, between two, either. */
export const maySettle = (
  { application }: MeetingAttachment,
  { isAuthor, isAdmin, isGroup }: Record<'isAuthor' | 'isAdmin' | 'isGroup', boolean>,
): boolean => (application ? !isAuthor : isAuthor || isAdmin || !isGroup);

const slotsOf = ({ options }: MeetingAttachment): string[] => options.map(({ start }) => start);

export const meeting: AttachmentRules<MeetingAttachment, MeetingRequest> = {
  schema,
  requestSchema: meetingRequestSchema,
  maxPerMessage: 1,
  toRequest: (proposed) => {
    const { kind, title, application, minutes, place } = proposed;
    const subject = application ? { applicationId: application.id } : { title };
    return { kind, ...subject, slots: slotsOf(proposed), minutes, place };
  },
  preview: ({ title, application, picked }) =>
    application ? 'Interview times' : `${picked ? 'Event' : 'Find a time'}: ${title}`,
  texts: ({ title, place }) => [title, place],
  forward: (proposed) =>
    proposed.application ? null : newMeeting({ ...proposed, slots: slotsOf(proposed) }, proposed),
};
