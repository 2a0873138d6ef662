import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';
import { appLink } from '../../platform/mailer';
import { notify } from '../../platform/notifications/notify';
import { queueMail } from '../../platform/notifications/outbox';

const newApplicants = (count: number): string => `${count} new ${count === 1 ? 'applicant' : 'applicants'}`;

/** One row for each owner and listing, counting those of the applications that still wait for an answer. */
const countByListing = (ctx: Context, news: { applicationId: string }[]) =>
  ctx.db
    .selectFrom('applications')
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
    .innerJoin('organisationOwners as owners', 'owners.orgId', 'opportunities.orgId')
    .innerJoin('users', 'users.id', 'owners.userId')
    .select(['users.id as userId', 'emailApplicationUpdates', 'opportunities.id as listingId', 'title'])
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb('applications.id', '=', eb.fn.any(eb.val(news.map((row) => row.applicationId)))))
    .where((eb) => eb.and({ 'applications.status': 'submitted', refunded: false }))
    .groupBy(['users.id', 'opportunities.id'])
    .orderBy('title')
    .execute();

/** It runs apart from applying, so that a rush on one listing makes one notice and slows no applicant. */
export const announceApplicants = (root: Context): Promise<void> =>
  inTransaction(root, async (ctx) => {
    const news = await ctx.db
      .updateTable('applicantNews')
      .set({ inInbox: true })
      .where('inInbox', '=', false)
      .returning('applicationId')
      .execute();
    const notices = (await countByListing(ctx, news)).map(({ userId, listingId, title, count }) => ({
      userId,
      title,
      body: `${newApplicants(count)}.`,
      link: `/console/applicants?listing=${listingId}`,
    }));
    await notify(ctx, notices);
  });

/** One mail for each owner. It holds counts only, since a mail outlives a withdrawal. */
export const mailNewApplicants = (root: Context): Promise<void> =>
  inTransaction(root, async (ctx) => {
    const news = await ctx.db
      .deleteFrom('applicantNews')
      .where('inInbox', '=', true)
      .returning('applicationId')
      .execute();
    const digests = new Map<string, { total: number; lines: string[] }>();
    for (const { userId, emailApplicationUpdates, title, count } of await countByListing(ctx, news)) {
      if (!emailApplicationUpdates) continue;
      const digest = digests.get(userId) ?? { total: 0, lines: [] };
      digest.total += count;
      digest.lines.push(`${title}: ${newApplicants(count)}`);
      digests.set(userId, digest);
    }
    const mails = [...digests].map(([userId, { total, lines }]) => ({
      userId,
      subject: `You have ${newApplicants(total)}`,
      body: `${lines.join('\n')}\n\n${appLink(ctx.config, '/console/applicants')}`,
    }));
    await queueMail(ctx, mails);
  });
