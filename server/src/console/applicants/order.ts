import type { ApplicantFilter, ApplicantSort } from '@student-career/contract/console/applicants';
import { flag, integer, text } from '@student-career/contract/platform/fields';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { tuple } from 'yup';
import type { Schema } from 'yup';

import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { readListingSkills, spellingsOf } from './skills';

/** A row's values of an order's keys. */
export type Position = (string | number | boolean)[];

/** An order of the `applicants` table. All its keys run one way, so that a row comparison finds the next page. */
export interface Order {
  keys: RawBuilder<unknown>[];
  descending: boolean;
  position: Schema<Position>;
}

const count = integer.min(0).max(2 ** 31 - 1);
const seq = integer.min(0).max(Number.MAX_SAFE_INTEGER);
const name = text.test('storable', (value) => !value.includes('\0'));

const order = (descending: boolean, ...keys: [RawBuilder<unknown>, Schema][]): Order => ({
  descending,
  keys: [...keys.map(([key]) => key), sql`seq`],
  position: tuple([...keys.map(([, schema]) => schema), seq] as never).defined() as Schema<Position>,
});

const matchCount = (skills: string[]): RawBuilder<unknown> =>
  sql`(${sql.join([sql`0::integer`, ...skills.map((skill) => sql`(skills && ${spellingsOf(skill)})::integer`)], sql` + `)})`;

const INDEXED_ORDERS: Record<Exclude<ApplicantSort, 'match'>, Order> = {
  newest: order(true, [sql`boosted`, flag]),
  name: order(false, [sql`sort_name`, name]),
  graduation: order(false, [sql`sort_year`, count]),
};

export const orderFor = async (
  ctx: Context,
  { sort = 'newest', listingId }: ApplicantFilter,
): Promise<Order> => {
  if (sort !== 'match') return INDEXED_ORDERS[sort];
  if (!listingId) throw new Refusal('INVALID_INPUT', 'Choose one listing to sort by its skills.');
  const skills = (await readListingSkills(ctx, [listingId])).get(listingId) ?? [];
  return order(true, [matchCount(skills), count], [sql`boosted`, flag]);
};

export const reversed = (given: Order): Order => ({ ...given, descending: !given.descending });
