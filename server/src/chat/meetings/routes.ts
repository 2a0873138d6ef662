import { listMeetings, settleMeeting } from '@student-career/contract/chat/meetings';
import { pickInterviewTime } from '@student-career/contract/chat/messages';

import type { Api } from '../../platform/http/api';
import { readUpcomingMeetings } from './read';
import { settle } from './settle';

export const serveMeetings = (api: Api): void => {
  api.handle(listMeetings, async ({ ctx, user }) => ({
    items: await readUpcomingMeetings(ctx, user.id),
    nextCursor: null,
  }));
  api.handle(settleMeeting, ({ ctx, user, params, body }) => settle(ctx, user.id, params.id, body.slot));
  api.handle(pickInterviewTime, ({ ctx, user, params, body }) => settle(ctx, user.id, params.id, body.slot));
};
