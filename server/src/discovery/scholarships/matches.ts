import { scholarshipConditions } from '@student-career/contract/catalogue/fit';
import type { ScholarshipMatch } from '@student-career/contract/discovery/scholarships';
import { day, id } from '@student-career/contract/platform/fields';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { sql } from 'kysely';
import { object } from 'yup';

import { isOpenAt } from '../../catalogue/listings/expiry';
import { selectSummaries } from '../../catalogue/listings/summaries';
import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import { decodeCursor, toPage } from '../../platform/paging';

const NO_DEADLINE = '9999-12-31';
const closingDay = sql`coalesce(deadline, ${sql.lit(NO_DEADLINE)})`;
const cursorSchema = object({ day, id });

/** Open scholarships whose `scholarshipConditions` the account meets, the soonest deadline first. */
export const matchScholarships = async (
  ctx: Context,
  account: Account,
  { orgId, cursor, limit }: PageQuery & { orgId?: string },
): Promise<Page<ScholarshipMatch>> => {
  const { country, nationalities, gpa, needFlag } = account;
  const from = decodeCursor(cursor, cursorSchema);

  let query = selectSummaries(ctx, account.id)
    .where('kind', '=', 'scholarship')
    .where(isOpenAt(ctx.now()))
    .where(sql<boolean>`(countries = '{}' or countries && ${[country, ...nationalities]})`);
  if (gpa !== null) query = query.where((eb) => eb('minGpa', 'is', null).or('minGpa', '<=', gpa));
  if (!needFlag) query = query.where('basis', 'is distinct from', 'need');
  if (orgId) query = query.where('opportunities.orgId', '=', orgId);
  if (from) query = query.where(sql<boolean>`(${closingDay}, opportunities.id) > (${from.day}, ${from.id})`);

  const rows = await query
    .orderBy(closingDay)
    .orderBy('opportunities.id')
    .limit(limit + 1)
    .execute();
  const matches = rows.map((row) => ({
    ...row,
    reasons: scholarshipConditions(row, account)
      .filter(({ verdict }) => verdict === 'yes')
      .map(({ text }) => text),
  }));
  return toPage(matches, limit, (match) => ({ day: match.deadline ?? NO_DEADLINE, id: match.id }));
};
