import type { PendingMessage, Thread } from '@student-career/chat-sync/types';
import { toShorthand } from '@student-career/contract/chat/attachments/shorthand';
import type { Message } from '@student-career/contract/chat/messages';
import { MINUTE_MS } from '@student-career/contract/platform/time';

/** After a pause this long, the same author starts a new run of bubbles. */
const RUN_PAUSE_MS = 5 * MINUTE_MS;

/** A message with what is drawn around it. A row whose fields are all the same is not drawn again. */
export interface Row {
  /** The same before and after the server confirms the message. */
  rowKey: string;
  message: Message;
  pending?: PendingMessage;
  startsDay: boolean;
  /** The count on the unread divider above it, or 0. */
  unread: number;
  startsRun: boolean;
  endsRun: boolean;
}

const asMessage = (pending: PendingMessage, viewerId: string): Message => ({
  id: pending.clientId,
  conversationId: pending.conversationId,
  clientId: pending.clientId,
  seq: 0,
  version: 0,
  authorId: viewerId,
  authorName: 'You',
  authorAvatarUrl: null,
  text: pending.text ?? '',
  attachments: pending.attachments ?? [],
  ...toShorthand([]),
  line: null,
  replyTo: pending.replyTo ?? null,
  mentions: pending.mentions ?? [],
  reactions: [],
  forwarded: !!pending.forwarded,
  pinned: false,
  deleted: false,
  editedAt: null,
  createdAt: pending.createdAt,
});

export const ownRowKey = (clientId: string): string => `own:${clientId}`;

const dayOf = ({ createdAt }: Message): string => new Date(createdAt).toDateString();

/** Newest first, as the inverted list takes them. */
export const buildRows = (
  { messages, hasOlder, hasNewer, divider, loading, error }: Thread,
  unsent: PendingMessage[],
  viewerId: string,
): Row[] => {
  const windowStart = hasOlder ? (messages[0]?.seq ?? 0) : 0;
  // Once the window has moved past the divider's place, its first message is not the first unread.
  const firstUnread =
    divider &&
    windowStart <= divider.afterSeq + 1 &&
    messages.find(({ seq, authorId, line }) => seq > divider.afterSeq && authorId !== viewerId && !line);
  const rows: Row[] = [];

  const add = (message: Message, pending?: PendingMessage): void => {
    const { id, clientId, authorId, line, createdAt } = message;
    const above = rows.at(-1);
    // An unsent message has only this device's time, which may be wrong, so that decides nothing.
    const startsDay = !pending && (!above || dayOf(above.message) !== dayOf(message));
    const paused =
      !pending && above && Date.parse(createdAt) - Date.parse(above.message.createdAt) > RUN_PAUSE_MS;
    const unread = (message === firstUnread && divider?.count) || 0;
    const follows = above?.message.authorId === authorId && !above.message.line && !line;
    const startsRun = !follows || startsDay || !!paused || unread > 0;
    if (above && !startsRun) above.endsRun = false;

    const rowKey = authorId === viewerId && clientId ? ownRowKey(clientId) : id;
    rows.push({ rowKey, message, pending, startsDay, unread, startsRun, endsRun: true });
  };

  for (const message of messages) add(message);
  // Unsent messages belong at the end. While that cannot be loaded, they follow what there is.
  if (!hasNewer || error || loading === 'window')
    for (const pending of unsent) add(asMessage(pending, viewerId), pending);
  return rows.reverse();
};
