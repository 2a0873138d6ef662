import { createContext, use } from 'react';

/** The ids of the open thread's starred messages. */
export const StarredIds = createContext<string[] | undefined>(undefined);

export const useIsStarred = (messageId: string): boolean => use(StarredIds)?.includes(messageId) ?? false;
