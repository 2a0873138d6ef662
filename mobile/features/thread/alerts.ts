import type { Conversation } from '@student-career/contract/chat/conversations';
import type { Message } from '@student-career/contract/chat/messages';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { withAuthor } from '@/features/thread/wording';
import { notifyNow } from '@/utils/device/notifications';
import { onAccountChange } from '@/utils/storage/accountStorage';

interface Banner {
  conversationId: string;
  title: string;
  body: string;
  pictureUrl: string | null;
}

export const useBanner = create<{ banner: Banner | null }>(() => ({ banner: null }));

export const hideBanner = (): void => useBanner.setState({ banner: null });

onAccountChange(hideBanner);

let inView: string | undefined;

/** Holds back the banners of the conversation on screen. Returns the way to stop. */
export const markInView = (conversationId: string): (() => void) => {
  inView = conversationId;
  if (useBanner.getState().banner?.conversationId === conversationId) hideBanner();
  return () => {
    if (inView === conversationId) inView = undefined;
  };
};

export const alertOfMessage = (message: Message, { id, title, pictureUrl, isGroup }: Conversation): void => {
  const body = withAuthor(message, isGroup);
  if (AppState.currentState === 'background') void notifyNow({ title, body, link: `/conversations/${id}` });
  else if (id !== inView) useBanner.setState({ banner: { conversationId: id, title, body, pictureUrl } });
};
