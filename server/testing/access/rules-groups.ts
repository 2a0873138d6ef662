import { createSocketTicket } from '@student-career/contract/chat/frames';
import * as groups from '@student-career/contract/chat/groups';
import { createReport } from '@student-career/contract/console/reports';

import { allBut, SIGNED_IN } from './cast';
import { forEveryAccount, on, rule } from './rule';
import { MEMBERS } from './rules-people';
import type { World } from './world';

export const groupRules = ({ cast: { student, stranger }, ids }: World) => {
  const byCode = { params: { code: ids.invite } };
  const report = (targetId: string) => ({ body: { targetType: 'group', targetId, reason: 'Spam' } });
  return [
    ...forEveryAccount(createSocketTicket),
    rule(groups.createInvite, ['student'], on(ids.group, { needsApproval: true, expiresInHours: 24 })),
    ...[groups.listInvites, groups.listJoinRequests, groups.unlistGroup].map((endpoint) =>
      rule(endpoint, ['student'], on(ids.group)),
    ),
    rule(groups.revokeInvite, ['student'], byCode),
    ...[groups.getInvite, groups.joinByInvite].map((endpoint) => rule(endpoint, allBut('blocked'), byCode)),
    rule(groups.listGroup, ['student'], on(ids.listedGroup, { description: 'Hello', listingId: ids.job })),
    rule(groups.listGroup, [], on(ids.listedGroup, { description: 'Hello', listingId: ids.draft })),
    rule(groups.searchGroups, SIGNED_IN, { query: { q: 'secret' } }),
    ...[groups.getGroup, groups.askToJoin].flatMap((endpoint) => [
      rule(endpoint, SIGNED_IN, on(ids.listedGroup)),
      rule(endpoint, MEMBERS, on(ids.group)),
    ]),
    rule(groups.cancelJoinRequest, SIGNED_IN, on(ids.listedGroup)),
    rule(groups.answerJoinRequest, ['student'], {
      params: { id: ids.listedGroup, userId: stranger.id },
      body: { approved: true },
    }),
    ...[groups.countGroupsAddedBy, groups.leaveGroupsAddedBy].map((endpoint) =>
      rule(endpoint, SIGNED_IN, { params: { userId: student.id } }),
    ),
    rule(createReport, allBut('student'), { ...report(ids.listedGroup), otherwise: [400] }),
    rule(createReport, [], report(ids.group)),
  ];
};
