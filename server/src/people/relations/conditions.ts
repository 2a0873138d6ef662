import { sql } from 'kysely';
import type { Expression } from 'kysely';

import { probe } from '../../platform/database/conditions';
import type { Condition } from '../../platform/database/conditions';
import type { Account } from '../accounts/tables';

/** An account's id, or a column that holds one: `sql.ref('posts.authorId')`. */
export type Who = string | Expression<unknown>;

export const follows = (follower: Who, followee: Who): Condition =>
  sql`exists (select from follows f where f.follower_id = ${follower} and f.followee_id = ${followee})`;

export const hasBlocked = (blocker: Who, blocked: Who): Condition =>
  sql`exists (select from blocks b where b.blocker_id = ${blocker} and b.blocked_id = ${blocked})`;

export const blockedEitherWay = (one: Who, other: Who): Condition =>
  sql`(${hasBlocked(one, other)} or ${hasBlocked(other, one)})`;

/** The ids of all whom the account has blocked or is blocked by, as an array. */
export const blockedIdsOf = (userId: string): Expression<string[]> => sql`array(
  select blocked_id from blocks where blocker_id = ${userId}
  union all select blocker_id from blocks where blocked_id = ${userId})`;

/** A withdrawn application does not count: it is free, so it would be a way round Requests. */
const hasAppliedTo = (applicant: Who, owner: Who): Condition =>
  probe(
    sql`from organisation_owners w where w.user_id = ${owner} and ${probe(sql`from applications a
    where a.user_id = ${applicant} and a.received_by = w.org_id and a.status <> 'withdrawn'`)}`,
  );

/** Whether a conversation from `sender` reaches `recipient` without being accepted first. */
export const knows = (recipient: Who, sender: Who): Condition =>
  sql`(${follows(recipient, sender)} or ${hasAppliedTo(recipient, sender)} or ${hasAppliedTo(sender, recipient)})`;

/** The row of `users` in a query, as a `Who`. */
export const USER = sql.ref('users.id');

/** Whether an educator may find and write to the row of `users`. Other roles may reach anyone. */
export const isOpenTo = (viewer: Account): Condition => {
  if (viewer.role !== 'educator') return sql`true`;
  if (!viewer.verified) return sql`(users.role <> 'student')`;
  return sql`(users.role <> 'student' or users.open_to_universities or ${hasAppliedTo(USER, viewer.id)})`;
};

/** Whether the viewer may start a conversation with the row of `users`. */
export const isReachableBy = (viewer: Account): Condition =>
  sql`(users.id <> ${viewer.id} and users.suspended_at is null
    and not ${blockedEitherWay(viewer.id, USER)} and ${isOpenTo(viewer)})`;
