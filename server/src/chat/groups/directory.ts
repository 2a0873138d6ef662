import type { DirectoryEntry, GroupCard, searchGroups } from '@student-career/contract/chat/groups';
import type { QueryOf } from '@student-career/contract/platform/endpoint';
import type { Page } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';

import type { Context } from '../../platform/context';
import { spendQuota } from '../../platform/daily-quota';
import type { DailyQuota } from '../../platform/daily-quota';
import { scanForWords } from '../../platform/database/conditions';
import type { Condition } from '../../platform/database/conditions';
import { pageBySeq } from '../../platform/paging';
import { notFound, Refusal } from '../../platform/refusal';
import { lockGroup } from '../conversations/groups';

const LISTINGS: DailyQuota = {
  name: 'listed groups',
  perDay: 20,
  why: 'You can list or change 20 groups a day.',
};

/** Of a row of `opportunities`. */
const IS_PUBLIC: Condition = sql`(opportunities.status <> 'draft' and closed_by is distinct from 'moderator')`;

export const groupNotFound = notFound('group');

const selectCards = (ctx: Context, viewerId: string) =>
  ctx.db
    .selectFrom('conversations')
    .leftJoin('listedGroups as entry', (join) =>
      join
        .onRef('entry.conversationId', '=', 'conversations.id')
        .on('entry.hidden', '=', false)
        .on('entry.unlisted', '=', false),
    )
    .leftJoin('organisations', 'organisations.id', 'entry.orgId')
    .leftJoin('opportunities', (join) => join.onRef('opportunities.id', '=', 'entry.listingId').on(IS_PUBLIC))
    .where('isGroup', '=', true)
    .select([
      'conversations.id',
      sql<string>`conversations.name`.as('name'),
      sql<number>`(select count(*) from members where conversation_id = conversations.id)`.as('size'),
      sql<GroupCard['listed']>`case when entry.seq is not null then json_build_object(
        'description', entry.description, 'orgId', organisations.id, 'orgName', organisations.name,
        'listingId', opportunities.id, 'listingTitle', opportunities.title) end`.as('listed'),
      sql<GroupCard['standing']>`coalesce(
        (select 'member' from members where conversation_id = conversations.id and user_id = ${viewerId}),
        (select standing from group_standings where conversation_id = conversations.id and user_id = ${viewerId}),
        'none')`.as('standing'),
    ]);

/** It checks no access. */
export const readCard = (ctx: Context, viewerId: string, id: string): Promise<GroupCard> =>
  selectCards(ctx, viewerId).where('conversations.id', '=', id).executeTakeFirstOrThrow(groupNotFound);

export const readVisibleCard: typeof readCard = async (ctx, viewerId, id) => {
  const card = await readCard(ctx, viewerId, id);
  if (!card.listed && card.standing !== 'member') throw groupNotFound();
  return card;
};

export const findGroups = (
  ctx: Context,
  viewerId: string,
  { q, orgId, listingId, ...page }: QueryOf<typeof searchGroups>,
): Promise<Page<GroupCard>> => {
  let found = selectCards(ctx, viewerId).where('entry.seq', 'is not', null);
  if (orgId) found = found.where('entry.orgId', '=', orgId);
  if (listingId) {
    found = found.where(sql<boolean>`entry.org_id = (select org_id from opportunities where id = ${listingId})
      and coalesce(entry.listing_id = ${listingId}, true)`);
  }
  if (q) {
    const words = sql`concat_ws(' ', conversations.name, entry.description, organisations.name, opportunities.title)`;
    found = found.where(scanForWords(words, q));
  }
  return pageBySeq(found, 'entry.seq', page);
};

const findOrganisation = async (ctx: Context, { orgId, listingId }: DirectoryEntry): Promise<string> => {
  if (listingId) {
    const listing = ctx.db
      .selectFrom('opportunities')
      .select('orgId')
      .where('id', '=', listingId)
      .where(IS_PUBLIC);
    return (await listing.executeTakeFirstOrThrow(notFound('listing'))).orgId;
  }
  if (!orgId)
    throw new Refusal('INVALID_INPUT', 'Choose an organisation or a listing to list the group under.');
  const page = ctx.db
    .selectFrom('organisations')
    .select('id')
    .where('id', '=', orgId)
    .where('status', '=', 'published');
  return (await page.executeTakeFirstOrThrow(notFound('organisation'))).id;
};

export const list = async (
  ctx: Context,
  userId: string,
  conversationId: string,
  entry: DirectoryEntry,
): Promise<void> => {
  await lockGroup(ctx, userId, conversationId, 'admin');
  await spendQuota(ctx, userId, LISTINGS);
  const { description, listingId = null } = entry;
  const values = {
    description,
    listingId,
    orgId: await findOrganisation(ctx, entry),
    listedBy: userId,
    unlisted: false,
  };
  await ctx.db
    .insertInto('listedGroups')
    .values({ conversationId, ...values })
    .onConflict((conflict) =>
      conflict.column('conversationId').doUpdateSet(values).where('listedGroups.hidden', '=', false),
    )
    .returning('seq')
    .executeTakeFirstOrThrow(
      () => new Refusal('FORBIDDEN', 'A moderator has hidden this group, so it cannot be listed.'),
    );
};

/** The entry stays, so that a moderator can still hide it and listing it again does not undo that. */
export const unlist = async (ctx: Context, userId: string, conversationId: string): Promise<void> => {
  await lockGroup(ctx, userId, conversationId, 'admin');
  await ctx.db
    .updateTable('listedGroups')
    .set({ unlisted: true })
    .where('conversationId', '=', conversationId)
    .execute();
};
