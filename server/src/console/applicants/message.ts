import type { Applicant, messageApplicants } from '@student-career/contract/console/applicants';
import type { BodyOf, ResponseOf } from '@student-career/contract/platform/endpoint';

import { startConversation } from '../../chat/conversations/start';
import { sendQueue } from '../../chat/messages/send';
import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { notFound, Refusal } from '../../platform/refusal';
import { readAllApplicants } from './applicants';

/**
 * Sends the text to each applicant as a direct message, under chat's own rules. One refusal does not stop the
 * rest. `clientId` makes it one message a conversation, across retries and for somebody who applied twice.
 */
export const messageEach = async (
  ctx: Context,
  authorId: string,
  { ids, text }: BodyOf<typeof messageApplicants>,
  clientId: string,
): Promise<ResponseOf<typeof messageApplicants>> => {
  const applicants = await readAllApplicants(ctx, authorId, { ids });
  if (applicants.length < new Set(ids).size) throw notFound('application')();

  const sendTo = async ({ person, status }: Applicant): Promise<string> => {
    if (!person) throw new Refusal('NOT_FOUND', 'They deleted their account.');
    if (status === 'withdrawn') throw new Refusal('CONFLICT', 'They withdrew.');
    const conversationId = await inTransaction(ctx, (inside) =>
      startConversation(inside, authorId, { memberIds: [person.id] }),
    );
    await sendQueue(ctx).send({ conversationId, authorId }, { text, clientId });
    return conversationId;
  };

  const reached = new Set<string>();
  const failed = [];
  for (const applicant of applicants) {
    try {
      reached.add(await sendTo(applicant));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      failed.push({ id: applicant.id, reason: error.message });
    }
  }
  return { sent: reached.size, failed };
};
