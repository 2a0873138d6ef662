import { selectBadge } from '@student-career/chat-sync/select';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { chatEngine, onChatAlert, useChat } from '@/api/chatEngine';
import { alertOfMessage } from '@/features/thread/alerts';
import { useMeetingReminders } from '@/features/thread/attachments/meeting/useMeetingReminders';
import { onReconnect } from '@/stores/connection';
import { setMessagesBadge } from '@/stores/tabBadges';

/** Ties the chat engine to the device: the network, the app's state, the tab's badge, alerts and reminders. */
export const useChatConnection = (): void => {
  const engine = chatEngine();
  const badge = useChat(selectBadge);

  useMeetingReminders();
  useEffect(() => setMessagesBadge(badge), [badge]);
  useEffect(() => onReconnect(() => engine.wake()), [engine]);
  useEffect(() => onChatAlert(alertOfMessage), []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      engine.setForeground(state === 'active'),
    );
    return () => subscription.remove();
  }, [engine]);
};
