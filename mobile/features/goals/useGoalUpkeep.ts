export const useGoalUpkeep = (): void => undefined;
