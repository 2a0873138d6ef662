import * as chat from '@student-career/contract/chat/conversations';
import { listShared, searchMessages } from '@student-career/contract/chat/messages';
import type { SharedKind } from '@student-career/contract/chat/messages';
import { listStarred } from '@student-career/contract/chat/stars';
import type { BodyOf } from '@student-career/contract/platform/endpoint';

import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { request } from '@/utils/network/http';

// These writes update nothing here: their results reach the chat engine over the socket.

export const startConversation = (body: BodyOf<typeof chat.createConversation>): Promise<chat.Conversation> =>
  request(chat.createConversation, { body });

export const acceptConversation = (id: string): Promise<void> =>
  request(chat.acceptConversation, { params: { id } });

export const updateGroup = (id: string, body: BodyOf<typeof chat.updateGroup>): Promise<void> =>
  request(chat.updateGroup, { params: { id }, body });

export const addMembers = (id: string, memberIds: string[]): Promise<void> =>
  request(chat.addMembers, { params: { id }, body: { memberIds } });

export const setAdmin = (id: string, userId: string, isAdmin: boolean): Promise<void> =>
  request(chat.updateMember, { params: { id, userId }, body: { isAdmin } });

export const removeMember = (id: string, userId: string): Promise<void> =>
  request(chat.removeMember, { params: { id, userId } });

export const useConversationSearch = (q: string): ListOf<typeof chat.listConversations> =>
  useList(chat.listConversations, q ? { query: { q } } : null, { keepPrevious: true });

export const useMessageSearch = (q: string, conversationId?: string): ListOf<typeof searchMessages> =>
  useList(searchMessages, { query: { q, conversationId } }, { keepPrevious: true });

export const useStarredMessages = (conversationId?: string): ListOf<typeof listStarred> =>
  useList(listStarred, { query: { conversationId } });

export const useSharedMessages = (id: string, kind: SharedKind): ListOf<typeof listShared> =>
  useList(listShared, { params: { id }, query: { kind } });
