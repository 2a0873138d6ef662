import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it, so Back then leads to `fallback`. */
export const goBack = (fallback = '/'): void =>
  router.canGoBack() ? router.back() : router.replace(fallback);

export const openPerson = (id: string): void => router.push(`/people/${id}`);

export const openOrganisation = (id: string): void => router.push(`/organisations/${id}`);
