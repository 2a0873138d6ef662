import { textsOf } from '@student-career/contract/chat/attachments/kinds';
import type { AttachmentKind } from '@student-career/contract/chat/attachments/kinds';
import { findLinks } from '@student-career/contract/chat/links';
import type { Message } from '@student-career/contract/chat/messages';
import { sql } from 'kysely';

import type { Condition } from '../platform/database/conditions';
import { toJson } from '../platform/database/tables';

export type Content = Pick<Message, 'text' | 'attachments'>;

/** What a message says, with what search and the Links tab derive from it. */
export type StoredContent = Content & { attachmentText: string; hasLinks: boolean };

export const storedContent = ({ text, attachments }: Content): StoredContent => ({
  text,
  attachments,
  attachmentText: textsOf(attachments).join(' '),
  hasLinks: findLinks(text).length > 0,
});

/** The same, for an update. */
export const contentColumns = (
  content: Content,
): Omit<StoredContent, 'attachments'> & { attachments: string } => ({
  ...storedContent(content),
  attachments: toJson(content.attachments),
});

/** Written as literals, so that PostgreSQL can match it to the partial indexes. */
export const hasAttachment = (kind: AttachmentKind): Condition =>
  sql`(messages.attachments <> '[]' and messages.attachments @> ${sql.lit(JSON.stringify([{ kind }]))})`;
