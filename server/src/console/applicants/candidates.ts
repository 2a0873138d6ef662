import type { Candidate, ProspectFilter } from '@student-career/contract/console/applicants';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';

import { PERSON_COLUMNS, toPerson } from '../../people/accounts/present';
import type { PersonRow } from '../../people/accounts/present';
import type { Account } from '../../people/accounts/tables';
import { isReachableBy } from '../../people/relations/conditions';
import type { Context } from '../../platform/context';
import { hasWordsStarting } from '../../platform/database/conditions';
import { pageByMoment } from '../../platform/paging';
import { Refusal } from '../../platform/refusal';

const PROFILE_COLUMNS = ['country', 'educationLevel', 'interests', 'skills', 'graduationYear'] as const;

/** The columns of `users` that `toCandidate` needs. */
export const CANDIDATE_COLUMNS = [...PERSON_COLUMNS, ...PROFILE_COLUMNS] as const;

export const toCandidate = (
  ctx: Context,
  row: PersonRow & Pick<Account, (typeof PROFILE_COLUMNS)[number]>,
): Candidate => ({
  ...toPerson(ctx, row),
  country: row.country,
  educationLevel: row.educationLevel,
  interests: row.interests,
  skills: row.skills,
  graduationYear: row.graduationYear,
});

export const readProspects = async (
  ctx: Context,
  educator: Account,
  { q, country, educationLevel, interest, ...page }: PageQuery & ProspectFilter,
): Promise<Page<Candidate>> => {
  if (educator.role !== 'educator' || !educator.verified) {
    throw new Refusal('NOT_VERIFIED', 'Only verified educators can look for prospective students.');
  }
  const students = ctx.db
    .selectFrom('users')
    .select([...CANDIDATE_COLUMNS, 'createdAt'])
    .where('openToUniversities', '=', true)
    .where((eb) => eb.and({ role: 'student', country, educationLevel }))
    .where(isReachableBy(educator))
    .where('name', '<>', '')
    .where(hasWordsStarting('name', q))
    .where((eb) => (interest ? eb(eb.val<string>(interest), '=', eb.fn.any('interests')) : eb.lit(true)));
  const { items, nextCursor } = await pageByMoment(students, 'createdAt', page);
  return { items: items.map((row) => toCandidate(ctx, row)), nextCursor };
};
