import type { Message } from '@student-career/contract/chat/messages';
import { createContext, use } from 'react';

/** What lies over the thread. Messages are named by their row's key, so that a sheet follows their changes. */
export type Overlay =
  | { kind: 'actions' | 'details'; key: string }
  | { kind: 'report'; messageId: string }
  | { kind: 'image'; url: string; caption: string }
  | { kind: 'interview' };

/** What the composer is doing besides writing a new message. */
export interface Subject {
  kind: 'reply' | 'edit';
  message: Message;
}

/** It keeps its identity while a thread is open, so reading it never redraws a row. */
export interface ThreadScope {
  conversationId: string;
  viewerId: string;
  isGroup: boolean;
  show: (overlay: Overlay | null) => void;
  compose: (subject: Subject | null) => void;
  /** Scrolls to a message, loading it if need be. Without `seq`, to the end. */
  reveal: (seq?: number) => void;
}

export const ThreadContext = createContext<ThreadScope | null>(null);

export const useThreadScope = (): ThreadScope => {
  const scope = use(ThreadContext);
  if (!scope) throw new Error('This part belongs inside a Thread');
  return scope;
};
