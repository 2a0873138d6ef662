import * as groups from '@student-career/contract/chat/groups';

import type { Api } from '../../platform/http/api';
import { findGroups, list, readCard, readVisibleCard, unlist } from './directory';
import { findInvite, makeInvite, readInvites, revoke } from './invites';
import { answerRequest, cancelRequest, join, readRequests } from './joining';
import { countAddedBy, leaveAddedBy } from './unwanted';

export const serveGroups = (api: Api): void => {
  api.handle(groups.createInvite, ({ ctx, user, params, body }) => makeInvite(ctx, user.id, params.id, body));
  api.handle(groups.listInvites, async ({ ctx, user, params }) => ({
    items: await readInvites(ctx, user.id, params.id),
    nextCursor: null,
  }));
  api.handle(groups.revokeInvite, ({ ctx, user, params }) => revoke(ctx, user.id, params.code));
  api.handle(groups.getInvite, async ({ ctx, user, params }) => {
    const { conversationId, needsApproval, expiresAt } = await findInvite(ctx, user.id, params.code);
    return { needsApproval, expiresAt, group: await readCard(ctx, user.id, conversationId) };
  });
  api.handle(groups.joinByInvite, async ({ ctx, user, params }) =>
    join(ctx, user.id, await findInvite(ctx, user.id, params.code)),
  );

  api.handle(groups.listGroup, ({ ctx, user, params, body }) => list(ctx, user.id, params.id, body));
  api.handle(groups.unlistGroup, ({ ctx, user, params }) => unlist(ctx, user.id, params.id));
  api.handle(groups.searchGroups, ({ ctx, user, query }) => findGroups(ctx, user.id, query));
  api.handle(groups.getGroup, ({ ctx, user, params }) => readVisibleCard(ctx, user.id, params.id));

  api.handle(groups.askToJoin, async ({ ctx, user, params }) => {
    const { id } = await readVisibleCard(ctx, user.id, params.id);
    return join(ctx, user.id, { conversationId: id, needsApproval: true });
  });
  api.handle(groups.cancelJoinRequest, ({ ctx, user, params }) => cancelRequest(ctx, user.id, params.id));
  api.handle(groups.listJoinRequests, ({ ctx, user, params, query }) =>
    readRequests(ctx, user.id, params.id, query),
  );
  api.handle(groups.answerJoinRequest, ({ ctx, user, params, body }) =>
    answerRequest(ctx, user.id, params, body.approved),
  );

  api.handle(groups.countGroupsAddedBy, ({ ctx, user, params }) => countAddedBy(ctx, user.id, params.userId));
  api.handle(groups.leaveGroupsAddedBy, ({ ctx, user, params }) => leaveAddedBy(ctx, user.id, params.userId));
};
