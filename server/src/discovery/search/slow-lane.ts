import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { SearchCriteria } from '@student-career/contract/discovery/search';
import { MINUTE_MS } from '@student-career/contract/platform/time';

import { FairQueue } from '../../platform/workers/queue';
import type { ListingIndex } from './engine/listing-index';
import { phraseSteps } from './engine/operators';
import { parseQuery } from './text/query';

const queue = new FairQueue({
  slots: 1,
  budgetMb: 0,
  smallMb: 0,
  maxWaitingPerAccount: 20,
  maxWaiting: 2000,
  maxWaitMs: MINUTE_MS,
});

/**
 * The index lives on the main thread, so long work on it is cut into steps. The process runs one step in each
 * pass of its event loop, however many requests have such work, and takes the accounts in rotation.
 */
export const inSlowLane = <T>(accountId: string | undefined, step: () => T): Promise<T> =>
  queue.run({ accountId }, () => yieldToEventLoop().then(step));

/** After this, the query's quotes and exclusions are quick to apply. */
export const findPhrases = async (
  index: ListingIndex,
  { q = '' }: SearchCriteria,
  accountId?: string,
): Promise<void> => {
  for (const step of phraseSteps(index, parseQuery(q))) await inSlowLane(accountId, step);
};
