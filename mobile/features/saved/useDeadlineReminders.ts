export const useDeadlineReminders = (): void => undefined;
