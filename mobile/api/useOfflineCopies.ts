import { getProgramCosts } from '@student-career/contract/catalogue/costs';
import { getListing } from '@student-career/contract/catalogue/listings';
import { getOrganisation } from '@student-career/contract/discovery/organisations';
import type { SavedListing } from '@student-career/contract/discovery/saved';
import type { Endpoint } from '@student-career/contract/platform/endpoint';
import { DAY_MS } from '@student-career/contract/platform/time';
import { useEffect } from 'react';

import { readKey } from '@/api/readState';
import { useSavedListings } from '@/api/saved';
import { dropRead, loadRead, saveRead, setSavedKeys } from '@/api/savedReads';
import { useEntries } from '@/api/tracker';
import { useSavedUniversities } from '@/api/universities';
import { isRetryable } from '@/utils/network/errors';
import { requestLoosely } from '@/utils/network/http';

const MOST_LISTINGS = 100;
const MOST_UNIVERSITIES = 50;
const MAX_AGE_MS = 3 * DAY_MS;

interface Copy {
  key: string;
  endpoint: Endpoint;
  id: string;
  /** Values known from the list. A copy that has others is out of date. */
  known: object;
}

const copyOf = (endpoint: Endpoint, id: string, known: object = {}): Copy => ({
  key: readKey(endpoint, { params: { id } }),
  endpoint,
  id,
  known,
});

const copiesOf = ({ id, kind, title, status, deadline, saved, applied, note }: SavedListing): Copy[] => [
  copyOf(getListing, id, { title, status, deadline, saved, applied, note }),
  ...(kind === 'program' ? [copyOf(getProgramCosts, id)] : []),
];

const isCurrent = ({ key, known }: Copy): boolean => {
  const stored = loadRead<Record<string, unknown>>(key);
  if (!stored || Date.now() - stored.savedAt > MAX_AGE_MS) return false;
  return Object.entries(known).every(([field, value]) => stored.data[field] === value);
};

/** One at a time, so that the screen's own requests do not wait. */
const download = async (copies: Copy[], signal: AbortSignal): Promise<void> => {
  for (const { key, endpoint, id } of copies.filter((copy) => !isCurrent(copy))) {
    try {
      const answer = await requestLoosely(endpoint, { params: { id } });
      if (signal.aborted) return;
      saveRead(key, answer, 'saved');
    } catch (error) {
      if (signal.aborted || isRetryable(error)) return;
      dropRead(key);
    }
  }
};

/** Keeps My applications, Saved and the pages of what is saved on the device, whether or not they were opened. */
export const useOfflineCopies = (): void => {
  useEntries(undefined);
  const { data: listings, error } = useSavedListings('all');
  const universities = useSavedUniversities().items;

  useEffect(() => {
    if (!listings || error) return;
    for (const { key } of listings.items.filter(({ unlisted }) => unlisted).flatMap(copiesOf)) dropRead(key);
    const copies = [
      ...listings.items
        .filter(({ unlisted }) => !unlisted)
        .slice(0, MOST_LISTINGS)
        .flatMap(copiesOf),
      ...universities
        .slice(0, MOST_UNIVERSITIES)
        .map(({ id }) => copyOf(getOrganisation, id, { saved: true })),
    ];
    setSavedKeys(new Set(copies.map(({ key }) => key)));
    const run = new AbortController();
    void download(copies, run.signal);
    return () => run.abort();
  }, [listings, error, universities]);
};
