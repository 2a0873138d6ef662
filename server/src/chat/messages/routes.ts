import { closePoll } from '@student-career/contract/chat/attachments/poll';
import {
  deleteMessage,
  editMessage,
  getHistory,
  listListingCards,
  listMessages,
  listShared,
  pinMessage,
  reactToMessage,
  searchMessages,
  sendMessage,
  voteOnMessage,
  withdrawMessage,
} from '@student-career/contract/chat/messages';

import { readSummaries } from '../../catalogue/listings/summaries';
import type { Api } from '../../platform/http/api';
import { sha256 } from '../../platform/secrets';
import { requireMembership } from '../membership';
import { edit, erase, pin, withdraw } from './change';
import { endPoll, react, vote } from './respond';
import { readStarIds, readStarred, star } from './stars';
import { getStars, listStarred, starMessage } from '@student-career/contract/chat/stars';
import { readAfter, readHistory, readShared } from './history';
import { findMessages } from './search';
import { sendQueue } from './send';

export const serveMessages = (api: Api): void => {
  api.handle(listMessages, async ({ ctx, user, params, query }) =>
    readAfter(ctx, await requireMembership(ctx, user.id, params.id), query),
  );
  api.handle(getHistory, async ({ ctx, user, params, query }) =>
    readHistory(ctx, await requireMembership(ctx, user.id, params.id), query),
  );
  api.handle(listShared, async ({ ctx, user, params, query }) =>
    readShared(ctx, await requireMembership(ctx, user.id, params.id), query),
  );
  api.handle(searchMessages, ({ ctx, user, query }) => findMessages(ctx, user.id, query));
  api.handle(listListingCards, async ({ ctx, user, query }) => ({
    items: [...(await readSummaries(ctx, user.id, query.id ?? [])).values()],
    nextCursor: null,
  }));

  const queue = sendQueue(api.ctx);
  api.handle(
    sendMessage,
    async ({ user, params, body, request }) => {
      // The key serves as the client id. The usual way would store the answer, whose text may be deleted later.
      const key = request.headers['idempotency-key'];
      const clientId = body.clientId ?? (key ? sha256(String(key)) : null);
      const sender = { conversationId: params.id, authorId: user.id };
      return queue.readStored(sender, await queue.send(sender, { ...body, clientId }));
    },
    { transaction: false },
  );
  api.handle(editMessage, ({ ctx, user, params, body }) => edit(ctx, user.id, params.id, body));
  api.handle(deleteMessage, ({ ctx, user, params }) => erase(ctx, user.id, params.id));
  api.handle(reactToMessage, ({ ctx, user, params, body }) => react(ctx, user.id, params.id, body.emoji));
  api.handle(pinMessage, ({ ctx, user, params, body }) => pin(ctx, user.id, params.id, body.pinned));
  api.handle(voteOnMessage, ({ ctx, user, params, body }) => vote(ctx, user.id, params.id, body.options));
  api.handle(closePoll, ({ ctx, user, params }) => endPoll(ctx, user.id, params.id));
  api.handle(withdrawMessage, ({ ctx, user, params }) => withdraw(ctx, user.id, params.id, params.clientId));

  api.handle(starMessage, ({ ctx, user, params, body }) => star(ctx, user.id, params.id, body.starred));
  api.handle(listStarred, ({ ctx, user, query }) => readStarred(ctx, user.id, query));
  api.handle(getStars, async ({ ctx, user, params }) => ({
    messageIds: await readStarIds(ctx, await requireMembership(ctx, user.id, params.id)),
  }));
};
