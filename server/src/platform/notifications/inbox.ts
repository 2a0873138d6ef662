import type { InboxNotification } from '@student-career/contract/platform/notifications';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';

import type { Context } from '../context';
import { pageBySeq } from '../paging';

interface Actors {
  count: number;
  /** The latest two, latest first. */
  latest: { name: string; link: string | null }[];
}

const ACTORS = sql<Actors | null>`case when batch_key is not null then (
  with actors as (
    select distinct on (actor_id) actor_id, link, seq from notification_actors
    where notification_id = notifications.id order by actor_id, seq desc
  )
  select json_build_object('count', (select count(*) from actors), 'latest', (
    select coalesce(json_agg(json_build_object('name', users.name, 'link', latest.link) order by latest.seq desc), '[]')
    from (select * from actors order by seq desc limit 2) as latest join users on users.id = latest.actor_id
  ))
) end`;

/** An account that has not finished Profile setup has no name. */
const UNNAMED = 'Somebody';

/** "Mei", "Mei and Ravi" or "Mei and 3 others". */
const namesOf = ({ count, latest }: Actors): string => {
  const [first = UNNAMED, second] = latest.map(({ name }) => name || UNNAMED);
  if (count > 2) return `${first} and ${(count - 1).toLocaleString('en')} others`;
  return second ? `${first} and ${second}` : first;
};

const withActors = (notification: InboxNotification, actors: Actors): InboxNotification => ({
  ...notification,
  title: `${namesOf(actors)} ${notification.title}`,
  link: (actors.count === 1 && actors.latest[0]?.link) || notification.link,
});

export const readInbox = async (
  ctx: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<InboxNotification>> => {
  const inbox = ctx.db
    .selectFrom('notifications')
    .select(['id', 'title', 'body', 'link', 'read', 'createdAt', ACTORS.as('actors')])
    .where('userId', '=', userId);
  const { items, nextCursor } = await pageBySeq(inbox, 'seq', page);
  return { items: items.map(({ actors, ...row }) => (actors ? withActors(row, actors) : row)), nextCursor };
};

export const countUnread = async (ctx: Context, userId: string): Promise<number> => {
  const { count } = await ctx.db
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('read', '=', false)
    .executeTakeFirstOrThrow();
  return count;
};

/** With no id, marks them all. */
export const markRead = async (ctx: Context, userId: string, id?: string): Promise<void> => {
  await ctx.db
    .updateTable('notifications')
    .set({ read: true })
    .where((eb) => eb.and({ userId, id }))
    .where('read', '=', false)
    .execute();
};
