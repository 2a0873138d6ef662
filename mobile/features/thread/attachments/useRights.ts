import type { Message } from '@student-career/contract/chat/messages';

import { useChat } from '@/api/chatEngine';
import { useThreadScope } from '@/features/thread/threadContext';

export type Rights = Record<'isAuthor' | 'isAdmin' | 'isGroup' | 'canSend', boolean>;

/** What decides whether the viewer may answer, close or settle a message. */
export const useRights = ({ authorId }: Message): Rights => {
  const { conversationId: id, viewerId, isGroup } = useThreadScope();
  const canSend = useChat(({ conversations }) => !!conversations[id]?.canSend);
  const isAdmin = useChat(
    ({ conversations }) => !!conversations[id]?.members.find((member) => member.id === viewerId)?.isAdmin,
  );
  return { isAuthor: authorId === viewerId, isAdmin, isGroup, canSend };
};
