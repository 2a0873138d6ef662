import { closePoll } from '@student-career/contract/chat/attachments/poll';
import * as meetings from '@student-career/contract/chat/meetings';
import * as stars from '@student-career/contract/chat/stars';
import * as chat from '@student-career/contract/chat/conversations';
import * as messages from '@student-career/contract/chat/messages';
import * as community from '@student-career/contract/community/posts';
import * as moderation from '@student-career/contract/console/moderation';
import { createReport } from '@student-career/contract/console/reports';
import * as people from '@student-career/contract/people/relations';

import { allBut, SIGNED_IN } from './cast';
import { forEveryAccount, on, rule } from './rule';
import { SLOT } from './world';
import type { World } from './world';

export const MEMBERS = ['student', 'friend'] as const;

export const peopleRules = ({ cast: { student, suspended } }: World) => {
  const toStudent = { params: { userId: student.id }, otherwise: [400, 403] };
  return [
    ...forEveryAccount(people.listFollowing, people.listFollowers, people.listBlocked),
    rule(people.searchPeople, SIGNED_IN, { query: { q: 'shy' } }),
    rule(people.getPerson, allBut('blocked'), on(student.id)),
    rule(people.getPerson, [], on(suspended.id)),
    rule(people.followPerson, allBut('student', 'blocked'), toStudent),
    rule(people.unfollowPerson, allBut('student'), toStudent),
    rule(people.blockPerson, allBut('student'), toStudent),
    rule(people.unblockPerson, allBut('student'), toStudent),
  ];
};

export const chatRules = ({ ids, cast: { student, friend, stranger } }: World) => {
  const friendInGroup = { id: ids.group, userId: friend.id };
  const invitation = { memberIds: [student.id] };
  return [
    ...forEveryAccount(chat.listConversations, chat.getBadge),
    rule(chat.listConversations, SIGNED_IN, { query: { q: 'secret' } }),
    rule(messages.searchMessages, SIGNED_IN, { query: { q: 'secret', conversationId: ids.group } }),
    rule(messages.listListingCards, SIGNED_IN, { query: { id: [ids.job, ids.draft, ids.hiddenListing] } }),
    rule(chat.createConversation, allBut('student', 'blocked'), { body: invitation, otherwise: [400, 403] }),
    rule(chat.createConversation, [], { body: { memberIds: [ids.goal], name: 'Club' } }),
    ...[chat.getConversation, chat.acceptConversation, chat.markConversationRead].map((endpoint) =>
      rule(endpoint, MEMBERS, on(ids.group)),
    ),
    rule(chat.getConversation, ['student', 'owner'], on(ids.direct)),
    rule(chat.updateConversationSettings, MEMBERS, on(ids.group, { muted: true })),
    rule(chat.updateGroup, ['student'], on(ids.group, { name: 'Club' })),
    rule(chat.addMembers, ['student'], on(ids.group, { memberIds: [stranger.id] })),
    rule(chat.updateMember, ['student'], { params: friendInGroup, body: { isAdmin: true } }),
    rule(chat.removeMember, MEMBERS, { params: friendInGroup }),
    rule(chat.removeMember, ['student'], { params: { id: ids.group, userId: student.id } }),
    rule(messages.listMessages, MEMBERS, on(ids.group)),
    rule(messages.getHistory, MEMBERS, on(ids.group)),
    rule(messages.listShared, MEMBERS, { ...on(ids.group), query: { kind: 'images' } }),
    rule(messages.sendMessage, MEMBERS, on(ids.group, { text: 'Hello', replyToId: ids.message })),
    rule(messages.sendMessage, [], on(ids.direct, { text: 'Hello', replyToId: ids.message })),
    ...[ids.draft, ids.hiddenListing].map((listingId) =>
      rule(messages.sendMessage, [], on(ids.group, { listingId })),
    ),
    rule(messages.sendMessage, ['student'], {
      ...on(ids.direct, { imageUrl: ids.chatImage }),
      otherwise: [400, 404],
    }),
    rule(messages.editMessage, ['student'], on(ids.message, { text: 'Hello' })),
    rule(messages.reactToMessage, MEMBERS, on(ids.message, { emoji: '👍' })),
    rule(messages.pinMessage, MEMBERS, on(ids.message, { pinned: true })),
    rule(messages.pickInterviewTime, ['student'], on(ids.interview, { slot: SLOT })),
    rule(meetings.settleMeeting, ['student'], on(ids.interview, { slot: SLOT })),
    rule(messages.voteOnMessage, MEMBERS, on(ids.ballot, { options: [0] })),
    rule(closePoll, ['student'], on(ids.ballot)),
    ...forEveryAccount(meetings.listMeetings, stars.listStarred),
    rule(stars.starMessage, MEMBERS, on(ids.message, { starred: true })),
    rule(stars.getStars, MEMBERS, on(ids.group)),
    rule(messages.withdrawMessage, MEMBERS, { params: { id: ids.group, clientId: ids.message } }),
    rule(messages.deleteMessage, ['student'], on(ids.message)),
  ];
};

export const communityRules = ({ ids, cast }: World) => [
  ...forEveryAccount(community.listFeed),
  rule(community.listPostsBy, SIGNED_IN, on(cast.student.id)),
  rule(community.listPostsBy, SIGNED_IN, on(cast.friend.id)),
  rule(community.createPost, allBut('blocked'), { body: { text: 'Hello', repostOf: ids.repost } }),
  rule(community.createPost, [], { body: { repostOf: ids.hiddenPost } }),
  ...[community.getPost, community.listComments].flatMap((endpoint) => [
    rule(endpoint, allBut('blocked'), on(ids.post)),
    rule(endpoint, SIGNED_IN, on(ids.repost)),
    rule(endpoint, ['student', 'moderator'], on(ids.hiddenPost)),
  ]),
  rule(community.likePost, allBut('blocked'), on(ids.post)),
  rule(community.unlikePost, allBut('blocked'), on(ids.post)),
  rule(community.createComment, allBut('blocked'), on(ids.post, { text: 'Hello' })),
  rule(community.deleteComment, ['student', 'friend'], on(ids.comment)),
  rule(community.deletePost, ['student'], on(ids.post)),
];

export const moderationRules = ({ ids, cast }: World) => {
  const about = (targetType: string, targetId: string) => ({
    body: { targetType, targetId, reason: 'Spam' },
    otherwise: [400, 404],
  });
  const { listWaitingClaims, listReportCases, listTakedowns, listSuspensions, listModerationLog } =
    moderation;
  return [
    rule(createReport, ['friend'], about('message', ids.message)),
    rule(createReport, allBut('student', 'blocked'), about('post', ids.post)),
    rule(createReport, ['owner'], about('listing', ids.draft)),
    ...[listWaitingClaims, listReportCases, listTakedowns, listSuspensions, listModerationLog].map(
      (endpoint) => rule(endpoint, ['moderator']),
    ),
    rule(moderation.approveClaim, ['moderator'], on(ids.claim, { orgId: ids.draftPage })),
    rule(moderation.rejectClaim, ['moderator'], on(ids.claim, { reason: 'No evidence' })),
    rule(moderation.decideReport, ['moderator'], on(ids.report, { verdict: 'hide', reason: 'Spam' })),
    rule(moderation.mergeOrganisation, ['moderator'], on(cast.blocked.orgId, { intoId: ids.university })),
    rule(moderation.restoreTakedown, ['moderator'], on(ids.takedown)),
    rule(moderation.liftSuspension, ['moderator'], { params: { userId: cast.suspended.id } }),
  ];
};
