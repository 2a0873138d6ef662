import type { Answer } from '@student-career/contract/applying/applications';
import { DAY_MS } from '@student-career/contract/platform/time';
import { sql } from 'kysely';

import { ownedOrganisations } from '../../catalogue/organisations/ownership';
import type { Context } from '../../platform/context';
import { shifted } from '../../platform/local-time';
import { notify } from '../../platform/notifications/notify';
import { notFound } from '../../platform/refusal';
import { announceStatusChange, statusChange } from './status';

/** An organisation is judged on applications that it has had this long to answer, from the last year. */
const DAYS_TO_ANSWER = 14;
const DAYS_REMEMBERED = 365;
const FEWEST_TO_JUDGE = 5;

const NEWS: Record<Answer, string> = {
  reviewed: 'has reviewed your application',
  accepted: 'has accepted your application',
  rejected: 'is not taking your application further',
};

/** Sets the status of applications to the owner's listings and tells the applicants. Returns those that stay withdrawn. */
export const answer = async (
  ctx: Context,
  ownerId: string,
  ids: string[],
  status: Answer,
): Promise<{ withdrawn: string[] }> => {
  const owned = await ctx.db
    .selectFrom('applications')
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
    .innerJoin('organisations', 'organisations.id', 'opportunities.orgId')
    .leftJoin('users', 'users.id', 'applications.userId')
    .select([
      'applications.id',
      'applications.status',
      'userId',
      'title',
      'organisations.name',
      'emailApplicationUpdates',
    ])
    .where('applications.id', 'in', ids)
    .where('opportunities.orgId', 'in', ownedOrganisations(ctx, ownerId))
    .orderBy('applications.id')
    .forNoKeyUpdate('applications')
    .execute();
  if (owned.length < new Set(ids).size) throw notFound('application')();

  const withdrawn = owned.filter((application) => application.status === 'withdrawn').map(({ id }) => id);
  const changing = owned.filter(
    (application) => application.status !== status && application.status !== 'withdrawn',
  );
  if (changing.length === 0) return { withdrawn };
  const changedIds = changing.map((application) => application.id);
  await ctx.db
    .updateTable('applications')
    .set((eb) => ({
      ...statusChange(ctx, status),
      answeredAt: eb.fn.coalesce('answeredAt', eb.val(ctx.now())),
    }))
    .where('id', 'in', changedIds)
    .execute();
  await announceStatusChange(ctx, changedIds);
  await notify(
    ctx,
    changing.flatMap(({ id, userId, title, name, emailApplicationUpdates }) =>
      userId
        ? {
            userId,
            title,
            body: `${name} ${NEWS[status]}.`,
            link: `/applications/${id}`,
            email: emailApplicationUpdates === true,
          }
        : [],
    ),
  );
  return { withdrawn };
};

/** Stores each organisation's share of applications answered, and its median wait. */
export const refreshAnswerRecords = async (ctx: Context): Promise<void> => {
  const daysAgo = (days: number): string => shifted(ctx.now(), -days * DAY_MS);
  await sql`
    with records as (
      select org_id, jsonb_build_object(
        'rate', round(count(answered_at)::numeric / count(*), 2),
        'usualDays', ceil(percentile_cont(0.5) within group (
          order by extract(epoch from answered_at - applications.created_at) / 86400))
      ) as answers
      from applications join opportunities on opportunities.id = opportunity_id
      where applications.status <> 'withdrawn'
        and applications.created_at between ${daysAgo(DAYS_REMEMBERED)} and ${daysAgo(DAYS_TO_ANSWER)}
      group by org_id
      having count(*) >= ${FEWEST_TO_JUDGE}
    )
    update organisations set answers = records.answers
    from organisations as stored left join records on records.org_id = stored.id
    where organisations.id = stored.id and stored.answers is distinct from records.answers
  `.execute(ctx.db);
};
