import { sharedBy } from '@student-career/contract/applying/applications';
import type { Shareable } from '@student-career/contract/applying/applications';
import type { Applicant } from '@student-career/contract/console/applicants';

import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/conditions';
import { CANDIDATE_COLUMNS, toCandidate } from './candidates';
import { readListingSkills, skillsHeld } from './skills';

/** What owners may see of the applications that `findApplicants` found, in that order. */
export const presentApplicants = async (ctx: Context, found: { id: string }[]): Promise<Applicant[]> => {
  if (found.length === 0) return [];
  const ids = found.map(({ id }) => id);
  const rows = await ctx.db
    .selectFrom('applications')
    .innerJoin('applicants', 'applicants.id', 'applications.id')
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
    .select(['applications.id', 'applications.opportunityId as listingId', 'title as listingTitle'])
    .select(['applications.status', 'applications.boosted', 'applications.createdAt', 'shortlisted', 'note'])
    .select(['userId', 'coverNote', 'answers', 'cvUrl', 'shared', 'kind', 'basis'])
    .select((eb) =>
      eb
        .selectFrom('bookedMeetings')
        .select(({ fn }) => fn.max('startsAt').as('latest'))
        .whereRef('applicationId', '=', 'applications.id')
        .as('interviewAt'),
    )
    .where(isAnyOf('applications.id', ids))
    .execute();
  const accounts = await ctx.db
    .selectFrom('users')
    .select([...CANDIDATE_COLUMNS, 'email', 'gpa', 'grade', 'needFlag'])
    .select(['university', 'fieldOfStudy', 'headline'])
    .where(
      isAnyOf(
        'id',
        rows.flatMap((row) => row.userId ?? []),
      ),
    )
    .execute();
  const accountsById = new Map(accounts.map((account) => [account.id, account]));
  const listingSkills = await readListingSkills(ctx, [...new Set(rows.map((row) => row.listingId))]);

  const applicants = rows.map(
    ({ userId, coverNote, interviewAt, answers, cvUrl, shared, kind, basis, ...row }): Applicant => {
      const account = accountsById.get(userId ?? '');
      const sender = row.status === 'withdrawn' ? undefined : account;
      const sharing = (detail: Shareable): typeof sender =>
        shared.includes(detail) && sharedBy({ kind, basis }).includes(detail) ? sender : undefined;
      const asked = listingSkills.get(row.listingId) ?? [];
      return {
        ...row,
        person: account ? toCandidate(ctx, account) : null,
        matchedSkills: skillsHeld(asked, account?.skills ?? []),
        listingSkillCount: asked.length,
        coverNote: sender ? coverNote : '',
        interviewAt: sender ? interviewAt : null,
        answers: sender ? answers : [],
        cvUrl: sender ? cvUrl : null,
        email: sharing('email')?.email ?? null,
        university: sender?.university ?? '',
        fieldOfStudy: sender?.fieldOfStudy ?? '',
        headline: sender?.headline ?? '',
        gpa: sharing('gpa')?.gpa ?? null,
        grade: sharing('gpa')?.grade ?? null,
        needFlag: sharing('need')?.needFlag ?? null,
      };
    },
  );
  const byId = new Map(applicants.map((applicant) => [applicant.id, applicant]));
  return ids.flatMap((id) => byId.get(id) ?? []);
};
