import {
  acceptConversation,
  addMembers,
  createConversation,
  getBadge,
  getConversation,
  listConversations,
  markConversationRead,
  removeMember,
  updateConversationSettings,
  updateGroup,
  updateMember,
} from '@student-career/contract/chat/conversations';

import { inTransaction } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { oncePerKey } from '../../platform/http/idempotency';
import { requireMembership } from '../membership';
import { addToGroup, changeAdmin, changeGroup, removeFromGroup } from './groups';
import { readBadge, readConversation, readInbox } from './inbox';
import { accept, changeSettings, markRead } from './settings';
import { startConversation } from './start';

export const serveConversations = (api: Api): void => {
  api.handle(listConversations, ({ ctx, user, query }) => readInbox(ctx, user.id, query));
  api.handle(getBadge, ({ ctx, user }) => readBadge(ctx, user.id));
  api.handle(getConversation, ({ ctx, user, params }) => readConversation(ctx, user.id, params.id));
  api.handle(
    createConversation,
    async ({ ctx: root, user, body, request }) => {
      // Only the id is kept for a retry: the whole answer quotes a message, which may be deleted later.
      const id = await inTransaction(root, (ctx) =>
        oncePerKey(ctx, request, () => startConversation(ctx, user.id, body)),
      );
      return readConversation(root, user.id, id);
    },
    { transaction: false },
  );

  api.handle(updateConversationSettings, async ({ ctx, user, params, body }) =>
    changeSettings(ctx, await requireMembership(ctx, user.id, params.id), body),
  );
  api.handle(acceptConversation, async ({ ctx, user, params }) =>
    accept(ctx, await requireMembership(ctx, user.id, params.id)),
  );
  api.handle(markConversationRead, async ({ ctx, user, params, body }) =>
    markRead(ctx, await requireMembership(ctx, user.id, params.id), body.seq),
  );

  api.handle(updateGroup, ({ ctx, user, params, body }) => changeGroup(ctx, user.id, params.id, body));
  api.handle(addMembers, ({ ctx, user, params, body }) =>
    addToGroup(ctx, user.id, params.id, body.memberIds),
  );
  api.handle(updateMember, ({ ctx, user, params, body }) => changeAdmin(ctx, user.id, params, body.isAdmin));
  api.handle(removeMember, ({ ctx, user, params }) => removeFromGroup(ctx, user.id, params));
};
