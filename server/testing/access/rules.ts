import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { trackerRules, triageRules } from './rules-tracker';

import * as learning from '@student-career/contract/applying/learning';
import * as plan from '@student-career/contract/applying/plan';
import { getWallet } from '@student-career/contract/applying/wallet';
import { listForYou } from '@student-career/contract/discovery/for-you';
import { getHome } from '@student-career/contract/discovery/home';
import * as goals from '@student-career/contract/goals/goals';
import * as accounts from '@student-career/contract/people/accounts';
import * as auth from '@student-career/contract/people/auth';
import { readCv } from '@student-career/contract/people/cv';
import * as privacy from '@student-career/contract/people/privacy';
import * as media from '@student-career/contract/platform/media';
import {
  listNotifications,
  readNotifications,
  unsubscribe,
} from '@student-career/contract/platform/notifications';

import { A_PDF } from '../listings';
import { allBut, ANYONE, SIGNED_IN } from './cast';
import { forEveryAccount, on, rule } from './rule';
import type { Rule } from './rule';
import { groupRules } from './rules-groups';
import { applyingRules, browsingRules, consoleRules } from './rules-listings';
import { chatRules, communityRules, MEMBERS, moderationRules, peopleRules } from './rules-people';
import type { World } from './world';

const openRules = ({ ids }: World) => {
  const unproven = { otherwise: [400] };
  return [
    rule({ method: 'GET', path: '/health', summary: '', access: 'anyone' }, ANYONE),
    rule(auth.getSignInOptions, ANYONE),
    rule(auth.requestEmailLink, ANYONE, { body: { email: 'new@example.org' } }),
    rule(auth.verifySignIn, ANYONE, { body: { token: ids.signInToken } }),
    rule(unsubscribe, [], { query: { token: ids.goal } }),
    rule(auth.signInWithApple, [], { ...unproven, body: { identityToken: 'a.b.c', nonce: 'n'.repeat(16) } }),
  ];
};

const mediaRules = ({ ids }: World) => {
  const readers = [
    [ids.cv, ['student', 'owner']],
    [ids.withdrawnCv, ['friend']],
    [ids.evidence, ['claimant', 'moderator']],
    [ids.chatImage, MEMBERS],
    [ids.postImage, allBut('blocked')],
  ] as const;
  return [
    rule(media.uploadMedia, SIGNED_IN, { file: new File([A_PDF], 'cv.pdf') }),
    ...readers.flatMap(([url, allowed]) => [
      rule(media.readMedia, allowed, on(basename(url))),
      rule(media.createMediaLink, allowed, on(basename(url))),
    ]),
    rule(readCv, ['student'], { body: { cvUrl: ids.cv }, otherwise: [400] }),
    // An avatar is public, so naming somebody else's image would publish it.
    rule(accounts.updateMe, ['student'], { body: { avatarUrl: ids.chatImage }, otherwise: [400] }),
  ];
};

const goalRules = ({ ids }: World) => {
  const goal = { title: 'Graduate', category: 'academic' };
  return [
    ...forEveryAccount(goals.listGoals),
    rule(goals.createGoal, SIGNED_IN, { body: goal }),
    rule(goals.createGoal, ['student'], { body: { ...goal, id: ids.goal } }),
    rule(goals.updateGoal, ['student'], on(ids.goal, goal)),
    rule(goals.updateGoal, [], {
      ...on(ids.goal, { editedAt: '2027-01-01T00:00:00-99:99' }),
      otherwise: [400],
    }),
    rule(goals.createTask, ['student'], on(ids.goal, { description: 'Revise' })),
    rule(goals.updateTask, ['student'], on(ids.task, { done: true })),
    rule(goals.deleteTask, ['student'], { ...on(ids.task), otherwise: [204] }),
    rule(goals.deleteGoal, ['student'], { ...on(ids.goal), otherwise: [204] }),
  ];
};

const accountRules = ({ quiz: { slug, answers } }: World) => [
  ...forEveryAccount(
    accounts.getMe,
    accounts.getPreferences,
    getHome,
    listForYou,
    getWallet,
    learning.listActivities,
  ),
  ...forEveryAccount(listNotifications, readNotifications, plan.getPlan, plan.cancelSubscription),
  ...forEveryAccount(privacy.exportMe, privacy.createExportLink, privacy.getOperator, auth.signOut),
  rule(privacy.readExportArchive, [], { query: { pass: 'guessed' } }),
  rule(privacy.findDeletedAccounts, ANYONE, { query: { id: [randomUUID()] } }),
  rule(accounts.updateMe, SIGNED_IN, { body: { skills: ['SQL'] } }),
  rule(accounts.updateMe, [], { body: { role: 'moderator' }, otherwise: [400] }),
  rule(accounts.updatePreferences, SIGNED_IN, { body: { readReceipts: false } }),
  rule(learning.getActivity, SIGNED_IN, { params: { slug } }),
  rule(learning.createAttempt, SIGNED_IN, { params: { slug }, body: { answers } }),
  rule(plan.verifyReceipt, SIGNED_IN, { body: { receipt: 'test:1' } }),
  rule(privacy.deleteMe, SIGNED_IN, { body: { confirm: privacy.DELETE_WORD } }),
];

/** Every route, by area. Files come first, since a rewind does not bring back one that a later rule deletes. */
export const RULES: Record<string, (world: World) => Rule[]> = {
  files: mediaRules,
  'open routes': openRules,
  browsing: browsingRules,
  applying: applyingRules,
  console: consoleRules,
  tracker: trackerRules,
  triage: triageRules,
  people: peopleRules,
  chat: chatRules,
  groups: groupRules,
  community: communityRules,
  moderation: moderationRules,
  goals: goalRules,
  account: accountRules,
};
