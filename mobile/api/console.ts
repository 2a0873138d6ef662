import { listClaims } from '@student-career/contract/console/claims';
import {
  changePage,
  getWorkspace,
  listManagedOrganisations,
  switchOrganisation,
} from '@student-career/contract/console/workspace';
import type { PageForm, Workspace } from '@student-career/contract/console/workspace';
import { getMe } from '@student-career/contract/people/accounts';
import type { Changes } from '@student-career/contract/platform/changes';
import { useEffect } from 'react';

import { useMe } from '@/api/account';
import { invalidate, invalidateAll, patchReads } from '@/api/invalidate';
import type { ReadState } from '@/api/readState';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import { setSessionUser } from '@/stores/session';
import { request } from '@/utils/network/http';

/** The organisation that the console shows. It waits for ever where the account has none. */
export const useWorkspace = (): ReadState<Workspace> => {
  const { orgId } = useMe();
  return useRead(getWorkspace, orgId ? { params: { id: orgId } } : null);
};

export const useManagedOrganisations = (q = ''): ListOf<typeof listManagedOrganisations> =>
  useList(listManagedOrganisations, { query: { q } }, { keepPrevious: true });

/** A decided claim changes the account too, so that is fetched with them. */
export const useClaims = (): ListOf<typeof listClaims> => {
  const claims = useList(listClaims, {});
  useEffect(() => invalidate(getMe), [claims.data]);
  return claims;
};

export const switchTo = async (id: string): Promise<void> =>
  setSessionUser(await request(switchOrganisation, { params: { id } }));

export const fetchPage = async (id: string): Promise<PageForm> =>
  (await request(getWorkspace, { params: { id } })).page;

export const savePage = async (id: string, body: Changes<PageForm>): Promise<void> => {
  const saved = await request(changePage, { params: { id }, body });
  patchReads(getWorkspace, (shown) => (shown.id === id ? saved : shown));
  // The logo is on every row of its listings.
  invalidateAll();
};
