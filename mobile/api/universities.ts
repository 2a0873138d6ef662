import {
  getOrganisation,
  listSavedUniversities,
  saveUniversity,
  searchUniversities,
  unsaveUniversity,
} from '@student-career/contract/discovery/organisations';
import type { Organisation, OrganisationSummary } from '@student-career/contract/discovery/organisations';
import { MAX_QUERY_LENGTH } from '@student-career/contract/discovery/search';
import type { QueryOf } from '@student-career/contract/platform/endpoint';

import { invalidate, patchReads } from '@/api/invalidate';
import type { ReadState } from '@/api/readState';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import { useWholeList } from '@/api/useWholeList';
import { request } from '@/utils/network/http';

export type UniversityResults = ListOf<typeof searchUniversities>;

export const useUniversitySearch = (
  query: Partial<QueryOf<typeof searchUniversities>> | null,
): UniversityResults =>
  useList(searchUniversities, query && { query }, { offline: true, keepPrevious: true });

/** The first few that match what has been typed of a name. */
export const useUniversitiesNamed = (typed: string): OrganisationSummary[] => {
  const query = { q: typed.slice(0, MAX_QUERY_LENGTH), limit: 3 };
  const found = useRead(searchUniversities, typed ? { query } : null, { keepPrevious: true }).data;
  return typed ? (found?.items ?? []) : [];
};

export const useOrganisation = (id: string | undefined): ReadState<Organisation> =>
  useRead(getOrganisation, id ? { params: { id } } : null, { offline: true });

export const useSavedUniversities = (): ListOf<typeof listSavedUniversities> =>
  useWholeList(listSavedUniversities);

export const setUniversitySaved = async (id: string, saved: boolean): Promise<void> => {
  await request(saved ? saveUniversity : unsaveUniversity, { params: { id } });
  const mark = (row: OrganisationSummary): OrganisationSummary => (row.id === id ? { ...row, saved } : row);
  patchReads(searchUniversities, (page) => ({ ...page, items: page.items.map(mark) }));
  invalidate(listSavedUniversities, getOrganisation);
};
