import type { ListingContent, ListingStatus } from '@student-career/contract/catalogue/listings';
import { sql } from 'kysely';

import type { Context } from '../../../platform/context';
import type { Condition } from '../../../platform/database/conditions';
import type { ClosedBy } from '../../listings/tables';
import { identityOf, linkOf, titleOf } from '../matching/identity';
import type { Identity } from '../matching/identity';

/** A listing in the database, as much of it as matching needs. */
export interface Stored extends Pick<ListingContent, 'kind' | 'locations' | 'countries'> {
  id: string;
  orgId: string;
  status: ListingStatus;
  closedBy: ClosedBy | null;
  editedAt: string | null;
  identity: Identity;
  /** Of the posting as last imported. Null for a listing that its owner wrote. */
  digest: string | null;
}

const PAGE_SIZE = 500;
/** For more postings than this, it is quicker to read every listing than to ask each about them all. */
export const FEW_POSTINGS = 50;

/** The longest word that any ASCII title with this key must hold. The key's first word is its kind, and "and" may be "&". */
const tellingWordOf = ({ title }: Identity): string =>
  title
    .split(' ')
    .slice(1)
    .filter((word) => word !== 'and')
    .sort((a, b) => b.length - a.length)[0] ?? '';

/** Passes at least the listings that can match: every rule needs the same title, reference, or wording with a link. */
const mayMatch = (wanted: Identity[]): Condition => {
  if (wanted.length > FEW_POSTINGS) return sql`true`;
  const linked = wanted.filter(({ text, links }) => text && links.length > 0);
  return sql`case when identity is null
    then (apply_url is not null and ${linked.length > 0}) or octet_length(title) > char_length(title)
      or translate(lower(title collate "C"), '''.', '') like any(${wanted.map((each) => `%${tellingWordOf(each)}%`)})
    else identity->>'title' = any(${wanted.map(({ title }) => title)})
      or identity->>'text' = any(${linked.map(({ text }) => text)})
      or identity->'references' ?| ${wanted.flatMap(({ references }) => references)} end`;
};

const storedAfter = (ctx: Context, orgIds: string[], isWanted: Condition, seq: number) =>
  ctx.db
    .selectFrom('opportunities')
    .leftJoin('importedListings', 'opportunityId', 'id')
    .select([
      'id',
      'seq',
      'orgId',
      'kind',
      'title',
      'applyUrl',
      'locations',
      'countries',
      'status',
      'closedBy',
      'editedAt',
      'identity',
      'digest',
    ])
    .where((eb) => eb('orgId', '=', eb.fn.any(eb.val(orgIds))))
    .where('isSample', '=', false)
    .where(isWanted)
    .where('seq', '>', seq)
    .orderBy('seq')
    .limit(PAGE_SIZE)
    .execute();

const identitiesOf = async (ctx: Context, ids: string[]): Promise<Map<string, Identity>> => {
  if (ids.length === 0) return new Map();
  const rows = await ctx.db.selectFrom('opportunities').selectAll().where('id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.id, identityOf(row, '', '')]));
};

/** A listing that its owner wrote has no stored identity. Only one that shares a title or a link can match. */
export const loadStored = async (ctx: Context, orgIds: string[], wanted: Identity[]): Promise<Stored[]> => {
  const titles = new Set(wanted.map(({ title }) => title));
  const links = new Set<string | null>(wanted.flatMap((identity) => identity.links));
  const stored: Stored[] = [];
  for (let after: number | undefined = 0; after !== undefined;) {
    const page = await storedAfter(ctx, orgIds, mayMatch(wanted), after);
    const written = await identitiesOf(
      ctx,
      page
        .filter((row) => !row.identity)
        .filter((row) => titles.has(titleOf(row)) || links.has(linkOf(row.applyUrl)))
        .map(({ id }) => id),
    );
    for (const row of page) {
      const identity = row.identity ?? written.get(row.id);
      if (identity) stored.push({ ...row, identity });
    }
    after = page[PAGE_SIZE - 1]?.seq;
  }
  return stored;
};
