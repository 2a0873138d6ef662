import { fold } from '@student-career/contract/platform/fold';

import { createAccountStore } from '@/stores/createAccountStore';

const KEPT = 8;

export const useRecentSearches = createAccountStore<{ queries: string[] }>('recent-searches', {
  queries: [],
});

export const rememberQuery = (query: string): void => {
  if (query === '') return;
  useRecentSearches.setState(({ queries }) => ({
    queries: [query, ...queries.filter((other) => fold(other) !== fold(query))].slice(0, KEPT),
  }));
};

export const forgetQueries = (): void => useRecentSearches.setState({ queries: [] });
