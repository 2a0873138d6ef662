import { getApplyContext } from '@student-career/contract/applying/applications';
import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import { closePoll } from '@student-career/contract/chat/attachments/poll';
import { listMeetings, settleMeeting } from '@student-career/contract/chat/meetings';
import type { BookedMeeting } from '@student-career/contract/chat/meetings';
import * as messages from '@student-career/contract/chat/messages';
import { getStars, listStarred, starMessage } from '@student-career/contract/chat/stars';
import type { Media } from '@student-career/contract/platform/media';
import { useEffect, useEffectEvent } from 'react';

import { chatEngine, onMessageChanged } from '@/api/chatEngine';
import { invalidate } from '@/api/invalidate';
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

export const setStarred = async (id: string, starred: boolean): Promise<void> => {
  await request(starMessage, { params: { id }, body: { starred } });
  invalidate(getStars, listStarred);
};

// These three resolve once the thread shows their result, which may be after the server has answered.

export const vote = async ({ id, conversationId }: messages.Message, options: number[]): Promise<void> => {
  await request(messages.voteOnMessage, { params: { id }, body: { options } });
  await chatEngine().catchUp(conversationId);
};

export const endPoll = async ({ id, conversationId }: messages.Message): Promise<void> => {
  await request(closePoll, { params: { id } });
  await chatEngine().catchUp(conversationId);
};

/** Null calls the booking off. */
export const bookMeeting = async (
  { id, conversationId }: messages.Message,
  slot: string | null,
): Promise<void> => {
  await request(settleMeeting, { params: { id }, body: { slot } });
  await chatEngine().catchUp(conversationId);
};

export const useBookedMeetings = (): BookedMeeting[] | undefined => {
  useEffect(
    () =>
      onMessageChanged(({ deleted, attachments }) => {
        const wasBooked = attachments.some(
          (attachment) => attachment.kind === 'meeting' && attachment.sequence > 0,
        );
        if (deleted || wasBooked) invalidate(listMeetings);
      }),
    [],
  );
  return useRead(listMeetings, {}).data?.items;
};

export const useStarredIds = (id: string): string[] | undefined => {
  const ids = useRead(getStars, { params: { id } }, { offline: true }).data?.messageIds;
  // Every row reads this, so an empty answer must not count as a change.
  return ids?.length ? ids : undefined;
};

export const useLastCv = (): Media | null | undefined =>
  useRead(getApplyContext, {}, { offline: true }).data?.lastCv;

/** The current state of up to 50 listings, in one request. One that is gone is left out. */
export const useListingCards = (ids: string[]): ListingSummary[] | undefined =>
  useRead(messages.listListingCards, ids.length > 0 ? { query: { id: ids } } : null, {
    offline: true,
    keepPrevious: true,
  }).data?.items;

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
