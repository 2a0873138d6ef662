import type { Attachment, Upload } from '@student-career/contract/chat/attachments/kinds';
import type {
  Attention,
  Conversation,
  ConversationSettings,
  InboxFilter,
} from '@student-career/contract/chat/conversations';
import type { Message, Quote } from '@student-career/contract/chat/messages';
import type { Endpoint, InputOf, ResponseOf } from '@student-career/contract/platform/endpoint';

/** `code` is the server's, or the HTTP client's own, such as OFFLINE. */
export interface Failure {
  code: string;
  message: string;
}

export interface SocketEvents {
  onOpen: () => void;
  onText: (text: string) => void;
  onClose: (code?: number) => void;
}

export interface Socket {
  send: (text: string) => void;
  close: () => void;
}

/** All that the engine needs from a device. One engine serves one account. */
export interface ChatPlatform {
  userId: string;
  /** Opens `/chat?token=`. A failure to connect is an `onClose` too. */
  openSocket: (events: SocketEvents) => Socket;
  /** Rejects with a `Failure`. */
  request: <E extends Endpoint>(endpoint: E, input: InputOf<E>) => Promise<ResponseOf<E>>;
  /** Sends a file from the device, and gives its address on the server. Progress runs from 0 to 1. */
  upload: (file: Upload, onProgress: (share: number) => void, signal: AbortSignal) => Promise<string>;
  /** The device's copy at this `url` is no longer needed. */
  discardFile: (url: string) => void;
  /** The account's own, shared with no other. */
  storage: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
  };
  /** Runs `task` after a delay, and returns a function that cancels it. */
  schedule: (task: () => void, milliseconds: number) => () => void;
  random: () => number;
  newId: () => string;
  now: () => Date;
  /** A message arrived that deserves a banner: accepted, and not muted or naming you. It may be in view. */
  onAlert?: (message: Message, conversation: Conversation) => void;
  /** A message was edited, deleted, pinned or the like, whether or not a window holds it. */
  onMessageChanged?: (message: Message) => void;
  /** Something changed that no frame describes, such as a star, or every message of a deleted account. */
  onConversationChanged?: () => void;
  /** The notification inbox has something new. */
  onNotified?: () => void;
}

export interface Outgoing {
  text?: string;
  /** An upload's `url` is a path on the server, or else names a file on the device that survives a restart. */
  attachments?: Attachment[];
  /** From `quoteOf(message)`. */
  replyTo?: Quote;
  mentions?: string[];
  forwarded?: boolean;
}

export interface PendingMessage extends Outgoing {
  clientId: string;
  conversationId: string;
  /** Says where it was going, once the conversation is gone. */
  conversationTitle?: string;
  /** By the device's clock, for display only. */
  createdAt: string;
  /**
   * `offline` goes by itself once connected. `failed` waits for `retry` or `discard`.
   * `withdrawn` was discarded, and stays until the server has deleted any copy that reached it.
   */
  state: 'uploading' | 'sending' | 'offline' | 'failed' | 'withdrawn';
  /** The server's address for each of the device's files that has been uploaded. */
  uploaded: Record<string, string>;
  /** It went out on a socket, and no answer has said that it was not stored. */
  mayHaveArrived: boolean;
  progress: number;
  error: Failure | null;
}

/** What a screen shows of a thread. */
export interface ThreadView {
  atEnd: boolean;
  /** The newest message in view. */
  seq?: number;
}

/** An unbroken stretch of a conversation, true as of `position`. */
export interface Thread {
  /** Oldest first, and bounded. A message that has not changed stays the same object. */
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  position: number;
  joinedSeq: number;
  /** False until there is something to show, from the server or from storage. */
  loaded: boolean;
  loading: 'window' | 'older' | 'newer' | null;
  /** NOT_FOUND means that you are not, or no longer, a member. */
  error: Failure | null;
  /**
   * What was unread on opening or, with `missed`, what came while the open thread was offline or out of sight.
   * The divider goes above the first message by another after `afterSeq`.
   */
  divider: { afterSeq: number; count: number; missed?: boolean } | null;
}

export interface InboxList {
  loaded: boolean;
  loading: boolean;
  error: Failure | null;
  nextCursor: string | null;
}

/** Immutable: each part stays the same object until it changes. Selectors are in `./select`. */
export interface ChatState {
  connection: 'connecting' | 'online' | 'offline';
  /** Whether storage has been read. */
  restored: boolean;
  conversations: Record<string, Conversation>;
  lists: Partial<Record<InboxFilter, InboxList>>;
  /** The server's count for conversations that are not loaded. */
  attention: Attention[];
  threads: Record<string, Thread>;
  /** Oldest first. A message leaves it in the same change that confirms it. */
  outbox: PendingMessage[];
  /** Who is typing, by conversation. */
  typing: Record<string, string[]>;
  drafts: Record<string, Outgoing>;
}

/** Functions that return a promise of a load never reject: the failure is in the state. */
export interface ChatEngine {
  subscribe: (listener: () => void) => () => void;
  getSnapshot: () => ChatState;
  /** Reads storage, then connects. */
  start: () => Promise<void>;
  /** Disconnects for good, and saves. */
  stop: () => Promise<void>;
  /** Call when the network or the app comes back: reconnects now, or checks that the socket still lives. */
  wake: () => void;
  /** Call when the app leaves or returns to the front. It saves on leaving, and wakes on return. */
  setForeground: (foreground: boolean) => void;

  /** Loads a list's first page, also for pull to refresh. It is then kept in step. */
  loadInbox: (filter: InboxFilter) => Promise<void>;
  loadMoreInbox: (filter: InboxFilter) => Promise<void>;
  /** Fetches one conversation into the state, such as one just created. */
  loadConversation: (id: string) => Promise<void>;
  /** Shows at once. Rejects, and takes it back, if the server does not store it. */
  updateSettings: (id: string, settings: Partial<ConversationSettings>) => Promise<void>;

  /** Opens around `seq`, or at the first unread, or at the end. Returns the function that closes it. */
  openThread: (id: string, seq?: number) => () => void;
  loadOlder: (id: string) => Promise<void>;
  loadNewer: (id: string) => Promise<void>;
  /** Makes the window hold `seq` or, without one, the end. It is also Retry after an error. */
  jumpTo: (id: string, seq?: number) => Promise<void>;
  /** Resolves once the thread shows every change made so far. */
  catchUp: (id: string) => Promise<void>;
  /** While the view is away from the end, a full window stops growing and drops nothing. Null is out of sight. */
  setView: (id: string, view: ThreadView | null) => void;
  /** Up to the newest message in view or, without `seq`, everything. It works offline. */
  markRead: (id: string, seq?: number) => void;
  /** Call at each keystroke. Changes those parts of the draft, and tells the others that you are typing. */
  setDraft: (id: string, changes: Outgoing) => void;

  /** Returns the `clientId`. It leaves the draft alone. */
  send: (id: string, message: Outgoing) => string;
  forward: (message: Message, toIds: string[]) => void;
  retry: (clientId: string) => void;
  /** Also stops its upload and, if it had arrived after all, deletes it for everyone. */
  discard: (clientId: string) => void;
}
