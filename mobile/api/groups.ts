import * as groups from '@student-career/contract/chat/groups';
import type { BodyOf, QueryOf, ResponseOf } from '@student-career/contract/platform/endpoint';

import { invalidate } from '@/api/invalidate';
import type { ReadState } from '@/api/readState';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import { request } from '@/utils/network/http';

// These reload after a refusal too, which means that the screen was out of date.
const reloadCards = (): void => invalidate(groups.getGroup, groups.getInvite, groups.searchGroups);
const reloadInvites = (): void => invalidate(groups.listInvites);

export const useGroupSearch = (
  query: Partial<QueryOf<typeof groups.searchGroups>>,
): ListOf<typeof groups.searchGroups> =>
  useList(groups.searchGroups, { query }, { keepPrevious: 'q' in query });

export const useGroupCard = (id: string): ReadState<groups.GroupCard> =>
  useRead(groups.getGroup, { params: { id } });

export const listGroup = (id: string, body: groups.DirectoryEntry): Promise<void> =>
  request(groups.listGroup, { params: { id }, body }).finally(reloadCards);

export const unlistGroup = (id: string): Promise<void> =>
  request(groups.unlistGroup, { params: { id } }).finally(reloadCards);

export const useInvite = (code: string): ReadState<ResponseOf<typeof groups.getInvite>> =>
  useRead(groups.getInvite, { params: { code } });

export const useInvites = (id: string): ReadState<ResponseOf<typeof groups.listInvites>> =>
  useRead(groups.listInvites, { params: { id } });

export const createInvite = (id: string, body: BodyOf<typeof groups.createInvite>): Promise<groups.Invite> =>
  request(groups.createInvite, { params: { id }, body }).finally(reloadInvites);

export const revokeInvite = (code: string): Promise<void> =>
  request(groups.revokeInvite, { params: { code } }).finally(reloadInvites);

export const joinByInvite = (code: string): Promise<groups.GroupCard> =>
  request(groups.joinByInvite, { params: { code } }).finally(reloadCards);

export const askToJoin = (id: string): Promise<groups.GroupCard> =>
  request(groups.askToJoin, { params: { id } }).finally(reloadCards);

export const cancelJoinRequest = (id: string): Promise<void> =>
  request(groups.cancelJoinRequest, { params: { id } }).finally(reloadCards);

/** Null waits. */
export const useJoinRequests = (id: string | null): ListOf<typeof groups.listJoinRequests> =>
  useList(groups.listJoinRequests, id ? { params: { id } } : null);

export const answerJoinRequest = (id: string, userId: string, approved: boolean): Promise<void> =>
  request(groups.answerJoinRequest, { params: { id, userId }, body: { approved } }).finally(() =>
    invalidate(groups.listJoinRequests),
  );

export const countGroupsAddedBy = async (userId: string): Promise<number> =>
  (await request(groups.countGroupsAddedBy, { params: { userId } })).count;

export const leaveGroupsAddedBy = (userId: string): Promise<void> =>
  request(groups.leaveGroupsAddedBy, { params: { userId } });
