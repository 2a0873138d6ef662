import type { Feature } from '../platform/feature';
import { serveConversations } from './conversations/routes';
import { CHAT_EXPORT } from './export';
import { forgetChatAccount } from './forget';
import { sharesImage } from './images';
import { serveSocket } from './live/socket';
import { reportableMessage } from './messages/reportable';
import { serveMessages } from './messages/routes';
import { seedConversations } from './samples/conversations';
import { mailAboutUnread } from './unread-mail';

export const chat: Feature = {
  routes: (api) => {
    serveConversations(api);
    serveMessages(api);
    serveSocket(api);
  },
  jobs: [{ name: 'mail-about-unread-messages', cron: '*/10 * * * *', run: mailAboutUnread }],
  samples: seedConversations,
  reportable: { message: reportableMessage },
  sharesMedia: sharesImage,
  forgetAccount: forgetChatAccount,
  exported: CHAT_EXPORT,
};
