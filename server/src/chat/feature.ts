import { remindOfMeetings } from './meetings/notices';
import { serveMeetings } from './meetings/routes';
import { followApplications } from './meetings/settle';
import type { Feature } from '../platform/feature';
import { serveConversations } from './conversations/routes';
import { CHAT_EXPORT } from './export';
import { forgetChatAccount } from './forget';
import { sharesUpload } from './uploads';
import { serveSocket } from './live/socket';
import { reportableMessage } from './messages/reportable';
import { serveMessages } from './messages/routes';
import { seedConversations } from './samples/conversations';
import { mailAboutUnread } from './unread-mail';

export const chat: Feature = {
  routes: (api) => {
    serveConversations(api);
    serveMessages(api);
    serveMeetings(api);
    serveSocket(api);
  },
  jobs: [
    { name: 'mail-about-unread-messages', cron: '*/10 * * * *', run: mailAboutUnread },
    { name: 'remind-of-meetings', cron: '*/5 * * * *', run: remindOfMeetings },
  ],
  samples: seedConversations,
  reportable: { message: reportableMessage },
  sharesMedia: sharesUpload,
  onApplicationsChanged: followApplications,
  forgetAccount: forgetChatAccount,
  exported: CHAT_EXPORT,
};
