import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import { id, instant, integer, typed } from '../platform/fields';
import { pageOf } from '../platform/paging';
import { criteriaSchema } from './search';

export const MAX_SAVED_SEARCHES = 20;

const draftSchema = object({
  /** How the list and the alerts refer to it, such as "data analyst · Internships · Germany". */
  name: typed('Name', 300).required('Name this search'),
  criteria: criteriaSchema.required(),
  /** Listings published after this are new. Left out, it is now. Give a deleted search's own to restore it. */
  seenUpTo: integer.min(0).optional(),
});

export const savedSearchSchema = draftSchema.shape({
  id,
  seenUpTo: integer,
  /** Full matches that were published since the search was last opened. */
  newCount: integer,
  createdAt: instant,
});

export type SavedSearch = InferType<typeof savedSearchSchema>;

export const listSavedSearches = endpoint({
  method: 'GET',
  path: '/saved-searches',
  summary: 'Every saved search, latest first, in one page',
  response: pageOf(savedSearchSchema),
});

export const saveSearch = endpoint({
  method: 'POST',
  path: '/saved-searches',
  summary: 'Save a search. Saving the same criteria again renames it',
  body: draftSchema,
  response: savedSearchSchema,
});

export const markSearchSeen = endpoint({
  method: 'POST',
  path: '/saved-searches/:id/seen',
  summary: 'Reset the count of new matches',
  /** The `latestArrival` of the results that were shown, so that anything later stays new. */
  query: object({ upTo: integer.min(0).optional() }),
});

export const deleteSavedSearch = endpoint({
  method: 'DELETE',
  path: '/saved-searches/:id',
  summary: 'Delete a saved search',
});
