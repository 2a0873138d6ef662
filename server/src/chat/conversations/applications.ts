import type { SharedApplication } from '@student-career/contract/chat';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';

/** In the account's direct conversations among `conversationIds`, what either side has sent to the other. */
export const readSharedApplications = async (
  ctx: Context,
  userId: string,
  conversationIds: string[],
): Promise<(SharedApplication & { conversationId: string })[]> => {
  const { rows } = await sql<SharedApplication & { conversationId: string }>`
    select applicant.conversation_id, shared.id, applicant.user_id as applicant_id, opportunity_id, title,
      organisations.name as org_name, shared.status
    from conversations
    join members applicant on applicant.conversation_id = conversations.id
    join members owner on owner.conversation_id = conversations.id and owner.user_id <> applicant.user_id
    join organisation_owners owned on owned.user_id = owner.user_id
    join organisations on organisations.id = owned.org_id
    cross join lateral (
      select applications.id, applications.seq, applications.status, opportunity_id, title
      from applications join opportunities on opportunities.id = opportunity_id
      where applications.user_id = applicant.user_id and received_by = owned.org_id
      order by applications.seq desc
    ) as shared
    where conversations.id = any(${conversationIds}) and not is_group
      and ${userId} in (applicant.user_id, owner.user_id)
    order by shared.seq desc
  `.execute(ctx.db);
  return rows;
};
