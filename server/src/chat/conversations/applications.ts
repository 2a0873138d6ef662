import type { SharedApplication } from '@student-career/contract/chat/conversations';
import { sql } from 'kysely';

import { isAnyOf } from '../../platform/database/conditions';
import { builtOnce } from '../../platform/database/prepared';

/** In the account's direct conversations among `conversationIds`, what either side has sent to the other. */
export const readSharedApplications = builtOnce(
  (_ctx, userId: string, conversationIds: string[]) => sql<SharedApplication & { conversationId: string }>`
    select applicant.conversation_id, shared.id, applicant.user_id as applicant_id, opportunity_id, title,
      org_name, shared.status
    from conversations
    join members applicant on applicant.conversation_id = conversations.id
    join members owner on owner.conversation_id = conversations.id and owner.user_id <> applicant.user_id
    cross join lateral (
      select org_id, name as org_name from organisation_owners join organisations on id = org_id
      where user_id = owner.user_id offset 0
    ) as owned
    cross join lateral (
      select applications.id, applications.seq, applications.status, opportunity_id, title
      from applications join opportunities on opportunities.id = opportunity_id
      where applications.user_id = applicant.user_id and received_by = owned.org_id
      order by applications.seq desc
    ) as shared
    where ${isAnyOf('conversations.id', conversationIds)} and not is_group
      and ${userId} in (applicant.user_id, owner.user_id)
    order by shared.seq desc`,
);
