import { object } from 'yup';
import type { InferType } from 'yup';

import { APPLICATION_STATUSES } from '../applying/applications';
import { contactSchema } from '../people/relations';
import { endpoint } from '../platform/endpoint';
import { choice, flag, id, instant, integer, listOf, text, typed } from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';
import { directoryEntrySchema } from './groups';
import { MAX_GROUP_MEMBERS, messageSchema, position } from './messages';

const MAX_GROUP_NAME_LENGTH = 80;

/** Counting stops here, so that a long-ignored group costs no more than any other. */
export const MAX_UNREAD_COUNT = 999;
export const INBOX_FILTERS = ['all', 'unread', 'groups', 'requests', 'archived'] as const;

export const memberSchema = contactSchema.shape({
  isAdmin: flag,
  joinedSeq: position,
  /** How far their devices have received, and how far they have read, as far as they let others know. */
  deliveredSeq: position,
  seenSeq: position,
});

export const sharedApplicationSchema = object({
  id,
  applicantId: id,
  opportunityId: id,
  title: text,
  orgName: text,
  status: choice(APPLICATION_STATUSES),
});

/** Each member's own. A new message brings an archived conversation back. If it is muted, only a mention does. */
export const conversationSettingsSchema = object({
  pinned: flag,
  muted: flag,
  /** When a mute ends by itself. Setting `muted` without this mutes until further notice. */
  mutedUntil: instant.nullable(),
  archived: flag,
  markedUnread: flag,
});

export const conversationSchema = conversationSettingsSchema.shape({
  id,
  /** The same as `id`: chat runs on this server. */
  chatServiceId: id,
  isGroup: flag,
  name: text.nullable(),
  /** A group's name, or the other person's. */
  title: text,
  /** A group's picture, or the other person's. */
  pictureUrl: text.nullable(),
  memberIds: listOf(id),
  /** You among them, in order of joining. */
  members: listOf(memberSchema),
  /** How far the last 50 people to leave had come, so that a message stays seen by them. */
  formerMembers: listOf(memberSchema.pick(['joinedSeq', 'deliveredSeq', 'seenSeq'])),
  /** In a group, the members and authors whom you have blocked. Their messages count as neither unread nor mentions. */
  blockedIds: listOf(id),
  /** In a direct conversation, newest first. */
  applications: listOf(sharedApplicationSchema),
  /** False while it comes from a stranger: it then gives no receipts, typing signal or alerts. */
  accepted: flag,
  /** You have blocked the other person. */
  blocked: flag,
  /** False after a block by either side, and once the other account is gone. */
  canSend: flag,
  lastMessage: messageSchema.nullable(),
  unread: integer,
  unreadMentions: integer,
  /** The oldest unread message that mentions you. */
  nextMentionSeq: position.nullable(),
  readSeq: position,
  joinedSeq: position,
  position,
  activeAt: instant,
});

/** `badge` is what the conversation adds to the tab's badge. */
export const attentionSchema = object({ id, badge: integer, isRequest: flag });

export const groupName = typed('The name', MAX_GROUP_NAME_LENGTH).required('Give the group a name');

// No upper limit here: a list that is too long is refused as GROUP_FULL.
const memberIds = listOf(id).min(1, `Choose from 1 to ${MAX_GROUP_MEMBERS - 1} people`);
const pictureUrl = text.max(200).nullable().optional();

export type InboxFilter = (typeof INBOX_FILTERS)[number];
export type Member = InferType<typeof memberSchema>;
export type SharedApplication = InferType<typeof sharedApplicationSchema>;
export type ConversationSettings = InferType<typeof conversationSettingsSchema>;
export type Conversation = InferType<typeof conversationSchema>;
export type Attention = InferType<typeof attentionSchema>;

export const listConversations = endpoint({
  method: 'GET',
  path: '/conversations',
  summary: 'The inbox: pinned conversations first, then by latest message. `q` finds them by title',
  query: pageQuery.shape({
    filter: choice(INBOX_FILTERS).default('all'),
    q: typed('The search', 100).optional(),
  }),
  response: pageOf(conversationSchema),
});

export const getBadge = endpoint({
  method: 'GET',
  path: '/conversations/badge',
  summary: "The tab's badge, the number of requests, and the conversations behind both",
  response: object({ badge: integer, requests: integer, items: listOf(attentionSchema) }),
});

export const getConversation = endpoint({
  method: 'GET',
  path: '/conversations/:id',
  summary: 'One of your conversations',
  response: conversationSchema,
});

export const createConversation = endpoint({
  method: 'POST',
  path: '/conversations',
  summary: 'With a name, start a group. Without, open your one direct conversation with a person',
  body: object({
    /** A group can start with nobody else. */
    memberIds: listOf(id),
    name: groupName.nullable().optional(),
    pictureUrl,
    /** Lists a new group, as `PUT /groups/:id` does. */
    listed: directoryEntrySchema.optional().default(undefined),
  }),
  response: conversationSchema,
});

export const updateConversationSettings = endpoint({
  method: 'PATCH',
  path: '/conversations/:id/settings',
  summary: 'Pin, mute, archive or mark unread, for you alone. Archiving a request declines it',
  body: conversationSettingsSchema.partial(),
});

export const acceptConversation = endpoint({
  method: 'POST',
  path: '/conversations/:id/accept',
  summary: 'Accept a request, or a group to which a stranger added you',
});

export const markConversationRead = endpoint({
  method: 'POST',
  path: '/conversations/:id/read',
  summary: 'Mark as read up to `seq` or, without one, to the end',
  body: object({ seq: position.optional() }),
});

export const updateGroup = endpoint({
  method: 'PATCH',
  path: '/conversations/:id',
  summary: "As an admin, change a group's name or picture",
  body: object({ name: groupName.optional(), pictureUrl }),
});

export const addMembers = endpoint({
  method: 'POST',
  path: '/conversations/:id/members',
  summary: 'As an admin, add people to a group',
  body: object({ memberIds }),
});

export const updateMember = endpoint({
  method: 'PATCH',
  path: '/conversations/:id/members/:userId',
  summary: 'As an admin, make a member an admin or take that back. A group always keeps one',
  body: object({ isAdmin: flag }),
});

export const removeMember = endpoint({
  method: 'DELETE',
  path: '/conversations/:id/members/:userId',
  summary: 'Leave a group or, as an admin, remove a member',
});
