import { remindOfMeetings } from './meetings/notices';
import { serveMeetings } from './meetings/routes';
import { followApplications } from './meetings/settle';
import type { Feature } from '../platform/feature';
import { serveConversations } from './conversations/routes';
import { CHAT_EXPORT } from './export';
import { forgetChatAccount } from './forget';
import { reportableGroup } from './groups/reportable';
import { serveGroups } from './groups/routes';
import { withdrawAdditions } from './groups/unwanted';
import { deleteExpiredTickets } from './live/tickets';
import { sharesUpload } from './uploads';
import { serveSocket } from './live/socket';
import { reportableMessage } from './messages/reportable';
import { serveMessages } from './messages/routes';
import { seedConversations } from './samples/conversations';
import { mailAboutUnread } from './unread-mail';

export const chat: Feature = {
  routes: (api) => {
    serveConversations(api);
    serveGroups(api);
    serveMessages(api);
    serveMeetings(api);
    serveSocket(api);
  },
  jobs: [
    { name: 'mail-about-unread-messages', cron: '*/10 * * * *', run: mailAboutUnread },
    { name: 'remind-of-meetings', cron: '*/5 * * * *', run: remindOfMeetings },
    { name: 'delete-expired-socket-tickets', cron: '17 * * * *', run: deleteExpiredTickets },
  ],
  samples: seedConversations,
  reportable: { message: reportableMessage, group: reportableGroup },
  sharesMedia: sharesUpload,
  onApplicationsChanged: followApplications,
  onSuspended: withdrawAdditions,
  forgetAccount: forgetChatAccount,
  exported: CHAT_EXPORT,
};
