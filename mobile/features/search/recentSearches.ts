import { createAccountStore } from '@/stores/createAccountStore';
import { folded } from '@/utils/wording/words';

const KEPT = 8;

export const useRecentSearches = createAccountStore<{ queries: string[] }>('recent-searches', {
  queries: [],
});

export const rememberQuery = (query: string): void => {
  if (query === '') return;
  useRecentSearches.setState(({ queries }) => ({
    queries: [query, ...queries.filter((other) => folded(other) !== folded(query))].slice(0, KEPT),
  }));
};

export const forgetQueries = (): void => useRecentSearches.setState({ queries: [] });
