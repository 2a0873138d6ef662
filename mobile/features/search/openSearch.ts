import { router } from 'expo-router';

import { toAddress } from '@/features/search/search';
import type { Search } from '@/features/search/search';

/** Returns to the Search tab from a screen above it, showing this search and nothing of the last one. */
export const openSearch = (search: Search): void =>
  router.dismissTo({ pathname: '/search', params: toAddress(search) });
