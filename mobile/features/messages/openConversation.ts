import { router } from 'expo-router';

/** With `seq`, the thread opens at that message. */
export const openConversation = (id: string, seq?: number): void =>
  router.push({ pathname: '/conversations/[id]', params: { id, ...(seq && { seq }) } });
