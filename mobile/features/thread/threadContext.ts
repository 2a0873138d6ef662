import type { Message } from '@student-career/contract/chat/messages';
import { createContext, use } from 'react';
import type { ComponentType } from 'react';

import type { FormProps } from '@/features/thread/attachments/view';

/** What lies over the thread. A message is named by its id, so that a sheet follows its changes. */
export type Overlay =
  | { kind: 'actions' | 'details' | 'emoji' | 'votes' | 'report'; messageId: string }
  | { kind: 'photos'; urls: string[]; startAt: number; caption: string }
  | { kind: 'video'; link: string }
  | { kind: 'form'; Sheet: ComponentType<FormProps> };

/** What the composer was last asked to do besides writing a new message. */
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
  reveal: (seq?: number, edge?: 'top' | 'bottom') => void;
}

export const ThreadContext = createContext<ThreadScope | null>(null);

export const useThreadScope = (): ThreadScope => {
  const scope = use(ThreadContext);
  if (!scope) throw new Error('This part belongs inside a Thread');
  return scope;
};
