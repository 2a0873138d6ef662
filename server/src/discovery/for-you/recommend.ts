import { MAX_RECOMMENDATIONS } from '@student-career/contract/discovery/for-you';
import type { Recommendation } from '@student-career/contract/discovery/for-you';
import { instant, integer } from '@student-career/contract/platform/fields';
import type { Page, PageQuery } from '@student-career/contract/platform/paging';
import { object } from 'yup';

import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import { decodeCursor, toPage } from '../../platform/paging';
import { unseenMatches } from '../saved-searches/new-matches';
import { scopeOf } from '../search/engine/filters';
import { visibleTo } from '../search/engine/matches';
import { unionOf } from '../search/engine/slots';
import { viewFor } from '../search/live-index';
import { readRows } from '../search/rows';
import { choose } from './choose';
import { explain } from './explain';
import { readHistory, roleWeights } from './history';

const cursorSchema = object({ at: instant, skip: integer.min(0).max(MAX_RECOMMENDATIONS) });

export const recommend = async (
  ctx: Context,
  viewer: Account,
  { cursor, limit }: PageQuery,
): Promise<Page<Recommendation>> => {
  const { at, skip } = decodeCursor(cursor, cursorSchema) ?? { at: ctx.now().toISOString(), skip: 0 };
  const [history, { index, hidden }] = await Promise.all([
    readHistory(ctx, viewer.id, at),
    viewFor(ctx, viewer.id),
  ]);
  const scope = scopeOf(index, {}, ctx.now().getTime(), viewer);

  const ownOrganisation = viewer.verified && viewer.orgId ? [viewer.orgId] : [];
  const offered = visibleTo(index, [...hidden, ...history.known, ...ownOrganisation], scope.now);
  const unseen = unionOf(await unseenMatches(index, viewer, history.searches, offered, scope.now));
  const hiddenRoles = hidden.flatMap((id) => index.traitsOf(id)?.role ?? []);
  const choices = choose(scope, offered, unseen, roleWeights(history, hiddenRoles));

  const { items, nextCursor } = toPage(choices.slice(skip), limit, () => ({ at, skip: skip + limit }));
  const rows = await readRows(
    ctx,
    viewer.id,
    items.map(({ listing }) => listing),
  );
  return {
    items: items.flatMap((choice) => {
      const row = rows.find(({ id }) => id === choice.listing.id);
      return row && !row.applied ? { ...row, ...explain(choice, scope, history) } : [];
    }),
    nextCursor,
  };
};
