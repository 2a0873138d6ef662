import { closeListing, renewListings } from '@student-career/contract/catalogue/listings';
import {
  changeListing,
  createListing,
  deleteDraft,
  getManagedListing,
  listManagedListings,
  publishDrafts,
  publishListing,
  unpublishListing,
} from '@student-career/contract/console/listings';
import type { ListingForm, ManagedListing } from '@student-career/contract/console/listings';
import type { Changes } from '@student-career/contract/platform/changes';
import type { QueryOf } from '@student-career/contract/platform/endpoint';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { endIntent, requestOnce } from '@/api/intents';
import { invalidate, invalidateAll, patchReads } from '@/api/invalidate';
import type { ReadState } from '@/api/readState';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import { request } from '@/utils/network/http';

export const useManagedListings = (
  orgId: string,
  query: Partial<QueryOf<typeof listManagedListings>>,
): ListOf<typeof listManagedListings> =>
  useList(listManagedListings, { params: { id: orgId }, query }, { keepPrevious: true });

export const useManagedListing = (id: string | undefined): ReadState<ManagedListing> =>
  useRead(getManagedListing, id ? { params: { id } } : null);

/** A listing also shows in Search, Saved and chats, so a change refreshes everything on screen. */
const show = (saved: ManagedListing): ManagedListing => {
  patchReads(getManagedListing, (shown) => (shown.id === saved.id ? saved : shown));
  invalidateAll();
  return saved;
};

/** For one open form, so that editing and saving it again after a lost answer makes no second draft unawares. */
export const useSaveNewListing = (orgId: string): ((body: ListingForm) => Promise<ManagedListing>) => {
  const [intent] = useState(() => `new-listing:${randomUUID()}`);
  useEffect(() => () => endIntent(intent), [intent]);
  return (body) => requestOnce(intent, createListing, { params: { id: orgId }, body }).then(show);
};

export const fetchListingForm = async (id: string): Promise<ListingForm> =>
  (await request(getManagedListing, { params: { id } })).form;

export const saveListing = (id: string, body: Changes<ListingForm>): Promise<ManagedListing> =>
  request(changeListing, { params: { id }, body }).then(show);

export const publish = (id: string): Promise<unknown> =>
  request(publishListing, { params: { id } }).then(show);

/** Gives how many were published. */
export const publishAllDrafts = async (orgId: string): Promise<number> =>
  (await request(publishDrafts, { params: { id: orgId } }).finally(invalidateAll)).published;

export const unpublish = (id: string): Promise<unknown> =>
  request(unpublishListing, { params: { id } }).then(show);

export const close = (id: string): Promise<void> =>
  request(closeListing, { params: { id } }).then(invalidateAll);

export const renew = (ids: string[]): Promise<void> =>
  request(renewListings, { body: { ids } }).then(invalidateAll);

export const removeDraft = async (id: string): Promise<void> => {
  await request(deleteDraft, { params: { id } });
  invalidate(listManagedListings);
};
