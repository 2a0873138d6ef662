export const useChatConnection = (): void => undefined;
