import { object } from 'yup';

import { endpoint } from '../platform/endpoint';
import { flag, id, listOf } from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';
import { messageHitSchema } from './messages';

export const MAX_STARS = 2000;

export const starMessage = endpoint({
  method: 'PUT',
  path: '/messages/:id/star',
  summary: 'Star a message, or take the star off. Nobody else can tell',
  body: object({ starred: flag }),
});

export const listStarred = endpoint({
  method: 'GET',
  path: '/starred-messages',
  summary: 'Your starred messages, most recently starred first',
  query: pageQuery.shape({ conversationId: id.optional() }),
  response: pageOf(messageHitSchema),
});

export const getStars = endpoint({
  method: 'GET',
  path: '/conversations/:id/stars',
  summary: 'Which messages of a conversation you have starred',
  response: object({ messageIds: listOf(id) }),
});
