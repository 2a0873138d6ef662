import { sql } from 'kysely';

import type { Context } from '../context';

/** Something that one person did which concerns another, such as a like. */
export interface Activity {
  userId: string;
  actorId: string;
  /** With the actor, it identifies what was done: the liked post, the followed account, the comment. */
  sourceId: string;
  /** Activities with the same key share one notification until it is read. No two accounts share a key. */
  batchKey: string;
  /** Follows the actors' names: "liked your post". */
  title: string;
  body: string;
  link: string;
  /** Opened in place of `link` while this is the notification's only actor. */
  actorLink?: string;
}

/**
 * Runs in the caller's transaction. Nothing is sent over the socket, since a device that hears of a notification
 * reloads what it shows, and anybody could make it do so at will. The app asks for its inbox every minute.
 */
export const notifyOfActivity = async (ctx: Context, activity: Activity): Promise<void> => {
  const { userId, actorId, sourceId, batchKey, title, body, link, actorLink = null } = activity;
  if (userId === actorId) return;
  await sql`
    with batch as (
      insert into notifications (user_id, batch_key, title, body, link, created_at)
      select id, ${batchKey}, ${title}, ${body}, ${link}, ${ctx.now()}
      from users where id = ${userId} and community_notifications
      on conflict (batch_key) where not read and batch_key is not null
      do update set seq = default, created_at = excluded.created_at
      returning id
    )
    insert into notification_actors (notification_id, actor_id, source_id, link)
    select id, ${actorId}, ${sourceId}, ${actorLink} from batch
    on conflict do nothing`.execute(ctx.db);
};

/** Takes back one activity or, with no source, all of the actor's. A notification goes with its last actor. */
export const retractActivity = async (ctx: Context, actorId: string, sourceId?: string): Promise<void> => {
  await ctx.db
    .deleteFrom('notificationActors')
    .where((eb) => eb.and({ actorId, sourceId }))
    .execute();
};

/** Takes each of the two out of the other's notifications. */
export const retractActivityBetween = async (ctx: Context, people: [string, string]): Promise<void> => {
  await ctx.db
    .deleteFrom('notificationActors')
    .using('notifications')
    .whereRef('notifications.id', '=', 'notificationId')
    .where('actorId', 'in', people)
    .where('notifications.userId', 'in', people)
    .execute();
};

export const removeBatches = async (ctx: Context, userId: string, batchKeys: string[]): Promise<void> => {
  await ctx.db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('batchKey', 'in', batchKeys)
    .execute();
};
