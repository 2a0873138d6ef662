// What a page or a change does to a thread. Nothing here has effects.
import type { LogFrame } from '@student-career/contract/chat/frames';
import type { History, Message } from '@student-career/contract/chat/messages';
import { quoteOf } from '@student-career/contract/chat/rules';
import { reuse } from './store';
import type { Thread } from './types';

export const MAX_WINDOW = 150;
/** Each new message moves every row above it, so a window that follows the end is kept to a few screens. */
const FOLLOWING_WINDOW = 50;

export const BLANK_THREAD: Thread = {
  messages: [],
  hasOlder: false,
  hasNewer: false,
  position: 0,
  joinedSeq: 0,
  loaded: false,
  loading: null,
  error: null,
  divider: null,
};

export const messageIn = ({ type, position, ...message }: LogFrame): Message => message;

/** A held message after `changed` arrived, which may be a newer copy of it, or of what it quotes. */
export const revised = (held: Message, changed: Message): Message => {
  if (held.id === changed.id) return changed.version < held.version ? held : reuse(held, changed);
  return held.replyTo?.id === changed.id ? reuse(held, { ...held, replyTo: quoteOf(changed) }) : held;
};

/** Whether the window holds `seq` or, without one, the end. */
export const covers = ({ loaded, messages, hasOlder, hasNewer }: Thread, seq?: number): boolean => {
  if (seq === undefined) return loaded && !hasNewer;
  return loaded && seq <= (messages.at(-1)?.seq ?? 0) && (!hasOlder || seq >= (messages[0]?.seq ?? 0));
};

/** Drops what is over the limit from one end. */
export const trimmed = (thread: Thread, drop: 'oldest' | 'newest', limit = MAX_WINDOW): Thread => {
  if (thread.messages.length <= limit) return thread;
  return drop === 'oldest'
    ? { ...thread, messages: thread.messages.slice(-limit), hasOlder: true }
    : { ...thread, messages: thread.messages.slice(0, limit), hasNewer: true };
};

/** New messages must come in the order of their `seq`. A full window moves on only if it `follows` the end. */
export const withMessage = (thread: Thread, message: Message, follows: boolean): Thread => {
  const messages = thread.messages.map((held) => revised(held, message));
  const isNext =
    !thread.hasNewer && message.seq > (messages.at(-1)?.seq ?? 0) && message.seq >= thread.joinedSeq;
  if (isNext) {
    const longer = { ...thread, messages: [...messages, message] };
    return follows ? trimmed(longer, 'oldest', FOLLOWING_WINDOW) : trimmed(longer, 'newest');
  }
  return messages.some((held, index) => held !== thread.messages[index]) ? { ...thread, messages } : thread;
};

export const withWindow = (thread: Thread, { items, ...page }: History): Thread => {
  const held = new Map(thread.messages.map((message) => [message.id, message]));
  return { ...thread, ...page, loaded: true, messages: items.map((item) => reuse(held.get(item.id), item)) };
};

/** The whole is true as of the earlier of the two positions. */
export const withPage = (thread: Thread, page: History, side: 'older' | 'newer'): Thread => {
  const joined = { ...thread, position: Math.min(thread.position, page.position) };
  return side === 'older'
    ? trimmed({ ...joined, messages: [...page.items, ...thread.messages], hasOlder: page.hasOlder }, 'newest')
    : trimmed(
        { ...joined, messages: [...thread.messages, ...page.items], hasNewer: page.hasNewer },
        'oldest',
      );
};
