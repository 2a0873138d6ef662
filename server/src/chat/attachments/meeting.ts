import { newMeeting } from '@student-career/contract/chat/attachments/meeting';
import type { MeetingAttachment, MeetingRequest } from '@student-career/contract/chat/attachments/meeting';
import { isLiveApplication } from '@student-career/contract/chat/rules';

import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { readSharedApplications } from '../conversations/applications';
import { notifyOfChange } from '../meetings/notices';
import type { AttachmentHandler, Sender } from './handler';

const subjectOf = async (
  ctx: Context,
  { authorId, conversationId }: Sender,
  { title, applicationId }: MeetingRequest,
): Promise<Pick<MeetingAttachment, 'title' | 'application'>> => {
  if (!applicationId) {
    if (!title) throw new Refusal('INVALID_INPUT', 'Say what the meeting is for.');
    return { title, application: null };
  }
  const application = (await readSharedApplications(ctx, authorId, [conversationId])).find(
    (shared) => shared.id === applicationId && shared.applicantId !== authorId && isLiveApplication(shared),
  );
  if (!application) throw new Refusal('FORBIDDEN', 'You can propose an interview only to your applicant.');
  return { title: application.title, application: { id: applicationId, orgName: application.orgName } };
};

export const meeting: AttachmentHandler<'meeting'> = {
  prepare: async (ctx, sender, request) => {
    const subject = await subjectOf(ctx, sender, request);
    // A proposal that waited in an outbox, or is forwarded, may have some times that have passed.
    const slots = request.slots.filter((slot) => new Date(slot) > ctx.now());
    if (slots.length === 0) throw new Refusal('INVALID_INPUT', 'Offer times that are still to come.');
    return newMeeting({ ...request, slots }, subject);
  },
  checkVote: ({ application, picked, cancelled }) => {
    if (application) throw new Refusal('INVALID_INPUT', 'An interview is booked by picking one time.');
    if (picked || cancelled) throw new Refusal('CONFLICT', 'The time has been settled.');
  },
  onDelete: (ctx, message, deleted, deletedBy) =>
    notifyOfChange(ctx, message, { before: deleted, picked: null, actorId: deletedBy }),
};
