import { create } from 'zustand';

import { onAccountChange } from '@/utils/storage/accountStorage';

export const useTabBadges = create(() => ({ messages: 0 }));

export const setMessagesBadge = (messages: number): void => useTabBadges.setState({ messages });

onAccountChange(() => setMessagesBadge(0));
