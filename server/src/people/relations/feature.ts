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

import type { Feature } from '../../platform/feature';
import { listRelated, readProfile } from './read';
import { block, follow, unblock, unfollow } from './relations';
import { findPeople } from './search';

export const relations: Feature = {
  routes: (api) => {
    api.handle(searchPeople, ({ ctx, user, query }) => findPeople(ctx, user, query));
    api.handle(getPerson, ({ ctx, user, params }) => readProfile(ctx, user, params.id));
    api.handle(listFollowing, ({ ctx, user, query }) => listRelated(ctx, user.id, 'following', query));
    api.handle(listFollowers, ({ ctx, user, query }) => listRelated(ctx, user.id, 'followers', query));
    api.handle(listBlocked, ({ ctx, user, query }) => listRelated(ctx, user.id, 'blocked', query));
    api.handle(followPerson, ({ ctx, user, params }) => follow(ctx, user.id, params.userId));
    api.handle(unfollowPerson, ({ ctx, user, params }) => unfollow(ctx, user.id, params.userId));
    api.handle(blockPerson, ({ ctx, user, params }) => block(ctx, user.id, params.userId));
    api.handle(unblockPerson, ({ ctx, user, params }) => unblock(ctx, user.id, params.userId));
  },
};
