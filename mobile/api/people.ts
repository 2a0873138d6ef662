import {
  blockPerson,
  followPerson,
  getPerson,
  listBlocked,
  listFollowers,
  listFollowing,
  searchPeople,
  unblockPerson,
  unfollowPerson,
} from '@student-career/contract/people/relations';
import type { PersonProfile } from '@student-career/contract/people/relations';

import { invalidateAll } from '@/api/invalidate';
import type { ReadState } from '@/api/readState';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';
import { useRead } from '@/api/useRead';
import { request } from '@/utils/network/http';

type PeopleList = ListOf<typeof searchPeople>;

export const usePeopleSearch = (q: string): PeopleList =>
  useList(searchPeople, { query: { q } }, { keepPrevious: true });

export const usePerson = (id: string): ReadState<PersonProfile> => useRead(getPerson, { params: { id } });

export const useFollowing = (): PeopleList => useList(listFollowing, {});

export const useFollowers = (): PeopleList => useList(listFollowers, {});

export const useBlocked = (): PeopleList => useList(listBlocked, {});

// Following and blocking change profiles, lists of people and the feed alike.

export const setFollowing = async (userId: string, following: boolean): Promise<void> => {
  await request(following ? followPerson : unfollowPerson, { params: { userId } });
  invalidateAll();
};

export const setBlocked = async (userId: string, blocked: boolean): Promise<void> => {
  await request(blocked ? blockPerson : unblockPerson, { params: { userId } });
  invalidateAll();
};
