import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/conditions';
import { Refusal } from '../../platform/refusal';
import { IS_ACCEPTED, selectMemberships } from '../membership';
import type { PreparedMessage } from './prepare';

export const MAX_MESSAGES_IN_REQUEST = 20;

export const requestIsFull = (): Refusal =>
  new Refusal(
    'FORBIDDEN',
    `You can send ${MAX_MESSAGES_IN_REQUEST} messages until your request is accepted.`,
  );

/** The messages that would take a direct request past its limit. Their conversations must be locked. */
export const findOverRequestLimit = async (
  ctx: Context,
  messages: PreparedMessage[],
): Promise<Set<PreparedMessage>> => {
  const requests = await selectMemberships(ctx)
    .select(['conversationId', 'invitedBy'])
    .select(
      sql<number>`(select count(*) from (
        select from messages where conversation_id = conversations.id limit ${MAX_MESSAGES_IN_REQUEST}) as sent)`.as(
        'sent',
      ),
    )
    .where(
      isAnyOf(
        'conversationId',
        messages.map(({ conversationId }) => conversationId),
      ),
    )
    .where(sql<boolean>`not is_group and not ${IS_ACCEPTED}`)
    .execute();
  return new Set(
    requests.flatMap(({ conversationId, invitedBy, sent }) =>
      messages
        .filter((message) => message.conversationId === conversationId && message.authorId === invitedBy)
        .slice(MAX_MESSAGES_IN_REQUEST - sent),
    ),
  );
};
