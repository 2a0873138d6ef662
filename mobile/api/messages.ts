import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import * as messages from '@student-career/contract/chat/messages';
import { useEffect, useEffectEvent } from 'react';

import { onMessageChanged } from '@/api/chatEngine';
import { useRead } from '@/api/useRead';
import { request } from '@/utils/network/http';

// These writes update nothing here: their results reach the chat engine over the socket.

export const editMessage = (id: string, text: string, mentions: string[]): Promise<void> =>
  request(messages.editMessage, { params: { id }, body: { text, mentions } });

export const deleteMessage = (id: string): Promise<void> =>
  request(messages.deleteMessage, { params: { id } });

/** Null takes the reaction back. */
export const setReaction = (id: string, emoji: string | null): Promise<void> =>
  request(messages.reactToMessage, { params: { id }, body: { emoji } });

export const setPinned = (id: string, pinned: boolean): Promise<void> =>
  request(messages.pinMessage, { params: { id }, body: { pinned } });

export const pickInterviewTime = (id: string, slot: string): Promise<void> =>
  request(messages.pickInterviewTime, { params: { id }, body: { slot } });

/** The current state of up to 50 listings, in one request. One that is gone is left out. */
export const useListingCards = (ids: string[]): ListingSummary[] | undefined =>
  useRead(messages.listListingCards, ids.length > 0 ? { query: { id: ids } } : null, {
    offline: true,
    keepPrevious: true,
  }).data?.items;

/** Not through the outbox: a refusal belongs in the form, while its times can still be changed. */
export const proposeInterview = (id: string, interview: messages.Proposal): Promise<messages.Message> =>
  request(messages.sendMessage, { params: { id }, body: { interview } });

/** Newest first. Pins may lie outside the loaded part of the thread, so they are read apart from it. */
export const usePinnedMessages = (id: string): messages.Message[] => {
  const { data, refresh } = useRead(messages.listShared, { params: { id }, query: { kind: 'pinned' } });
  const pins = data?.items ?? [];

  const follow = useEffectEvent((changed: messages.Message) => {
    const concernsPins = changed.pinned || pins.some((pin) => pin.id === changed.id);
    if (changed.conversationId === id && concernsPins) void refresh();
  });
  useEffect(() => onMessageChanged((changed) => follow(changed)), []);
  return pins;
};
