import type { MessageHit } from '@student-career/contract/chat/messages';
import { DELETED_USER } from '@student-career/contract/chat/rules';
import { sql } from 'kysely';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';

import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { titleFor } from '../conversations/inbox';
import { isReadableBy, joinedSeqOf, selectMessages, toMessage } from './select';
import type { MessageRow } from './select';

type HitRow = MessageRow & { joinedSeq: number; isGroup: boolean; title: string | null };

const ofConversation = <T>(value: RawBuilder<T>): RawBuilder<T> =>
  sql`(select ${value} from conversations where id = messages.conversation_id)`;

/** Messages from any of the account's conversations. Membership is checked in the statement that reads the text. */
export const selectHits = (ctx: Context, userId: string): SelectQueryBuilder<Tables, 'messages', HitRow> =>
  selectMessages(ctx)
    .select([
      joinedSeqOf(userId).as('joinedSeq'),
      ofConversation(sql<boolean>`is_group`).as('isGroup'),
      ofConversation(titleFor(userId)).as('title'),
    ])
    .where(isReadableBy(userId));

export const toHit = ({ joinedSeq, isGroup, title, ...row }: HitRow): MessageHit => ({
  message: toMessage(row, joinedSeq),
  conversationTitle: title ?? DELETED_USER,
  isGroup,
});
