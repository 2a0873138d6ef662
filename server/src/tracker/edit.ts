import type { BodyOf } from '@student-career/contract/platform/endpoint';
import { HOUR_MS } from '@student-career/contract/platform/time';
import type { createTracked, updateTracked } from '@student-career/contract/tracker/tracked';

import { lockAccount } from '../people/accounts/store';
import type { Account } from '../people/accounts/tables';
import { refuseConflicts } from '../platform/changes';
import type { Context } from '../platform/context';
import { endOfDay, localDay, shifted } from '../platform/local-time';
import { requireOwnMedia } from '../platform/media/access';
import { notFound, Refusal } from '../platform/refusal';
import { refuseTooMany } from './limit';
import { eventNow, startingAt, withEvent } from './timeline';

const EARLIEST_DAY = '2000-01-01';

const lockEntry = (ctx: Context, userId: string, id: string) =>
  ctx.db
    .selectFrom('tracked')
    .selectAll()
    .where((eb) => eb.and({ id, userId }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound('application'));

/** Changes only what is given. Call inside a transaction, as with everything here. */
export const changeEntry = async (
  ctx: Context,
  userId: string,
  id: string,
  body: BodyOf<typeof updateTracked>,
): Promise<void> => {
  const stored = await lockEntry(ctx, userId, id);
  refuseConflicts<object>(stored, body);
  const { source, stage, timeline } = stored;
  const { followedUp, cvUrl, previous, ...change } = body;
  const { title, organisation, url, posting } = change;
  if (source !== 'own' && [title, organisation, url, posting].some((value) => value !== undefined)) {
    throw new Refusal(
      'CONFLICT',
      'The title, organisation, link and text of this entry come from its listing.',
    );
  }
  if (source === 'here' && cvUrl !== undefined) {
    throw new Refusal('CONFLICT', 'This entry keeps the CV that was sent with the application.');
  }
  if (cvUrl) await requireOwnMedia(ctx, userId, cvUrl, ['document', 'image']);

  const event = change.stage && change.stage !== stage ? change.stage : followedUp && 'followedUp';
  await ctx.db
    .updateTable('tracked')
    .set({
      ...change,
      ...(cvUrl !== undefined && { cvUrl: cvUrl || null }),
      ...(event && withEvent(timeline, eventNow(ctx, event))),
      edited: true,
    })
    .where('id', '=', id)
    .execute();
};

/** Now for today, and noon for an earlier day. */
const momentOn = (ctx: Context, day: string | null | undefined, timeZone: string): string => {
  const today = localDay(ctx.now(), timeZone);
  if (!day || day === today) return ctx.now().toISOString();
  if (day > today || day < EARLIEST_DAY)
    throw new Refusal('INVALID_INPUT', 'Choose the day on which you applied.');
  return shifted(endOfDay(day, timeZone), -12 * HOUR_MS);
};

/** Returns its id. */
export const addEntry = async (
  ctx: Context,
  { id: userId, timeZone }: Account,
  { title, organisation, appliedOn, ...details }: BodyOf<typeof createTracked>,
): Promise<string> => {
  await lockAccount(ctx, userId);
  const { id } = await ctx.db
    .insertInto('tracked')
    .values({ userId, source: 'own', title, organisation, ...startingAt(momentOn(ctx, appliedOn, timeZone)) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await refuseTooMany(ctx, userId);
  await changeEntry(ctx, userId, id, details);
  return id;
};

export const removeEntry = async (ctx: Context, userId: string, id: string): Promise<void> => {
  const { source, opportunityId } = await lockEntry(ctx, userId, id);
  const live = ctx.db
    .selectFrom('applications')
    .select('id')
    .where('id', '=', id)
    .where('status', '<>', 'withdrawn');
  if (await live.executeTakeFirst())
    throw new Refusal(
      'CONFLICT',
      'An application that was made here stays in your list unless you withdraw it.',
    );
  await ctx.db.deleteFrom('tracked').where('id', '=', id).execute();
  if (source !== 'marked' || !opportunityId) return;
  await ctx.db
    .updateTable('savedListings')
    .set({ appliedAt: null })
    .where((eb) => eb.and({ userId, opportunityId }))
    .execute();
};
