import type { ImportChange, ImportReport } from '@student-career/contract/catalogue/imports';

import { MAX_COMPARED } from './matching/candidates';
import { differences, inOtherPlaces, isMarked } from './matching/evidence';
import { isProtected } from './matching/plan';
import type { Change } from './matching/plan';
import { quoted } from './problems';
import type { Stored } from './store/stored';
import { addTo } from './text';

export const isWithdrawn = ({ outcome, candidate, stored }: Change): boolean =>
  outcome !== 'duplicates' && !candidate.active && stored?.isActive === true;

export const isRestored = ({ candidate, stored }: Change): boolean =>
  candidate.active && stored?.isActive === false;

const actionOf = (change: Change, { status, closedBy }: Stored): ImportChange['action'] | undefined => {
  if (isWithdrawn(change) && status === 'open') return 'closed';
  if (isRestored(change) && closedBy === 'source') return 'reopened';
  return change.outcome === 'updated' ? 'updated' : undefined;
};

const whyLeftAlone = (stored: Stored): string => {
  if (!isProtected(stored)) return 'The row has no description and its listing has one';
  return `${stored.closedBy === 'moderator' ? 'A moderator has hidden' : 'Its owner has edited'} this listing`;
};

/** Counts each row, and names each stored listing that changes. */
export const tally = (report: ImportReport, changes: Change[], vanished: Stored[]): void => {
  for (const change of changes) {
    const { outcome, stored, candidate } = change;
    const { row, identity } = candidate;
    const action = stored && actionOf(change, stored);
    report[action ? 'updated' : outcome]++;
    if (action) {
      const aspects = outcome === 'updated' ? differences(stored.identity, identity) : [];
      report.changes.push({ id: stored.id, title: stored.title, action, row, aspects });
    }
    if (outcome === 'duplicates') {
      report.duplicateRows.push({ row, reason: `It is already listed, as ${quoted(stored.title)}.` });
    } else if (outcome === 'unchanged' && stored.digest !== candidate.digest) {
      report.warnings.push({ row, reason: `${whyLeftAlone(stored)}, so the file's changes are left out.` });
    }
  }
  for (const { id, title, status } of vanished) {
    if (status === 'open') report.changes.push({ id, title, action: 'closed', row: null, aspects: [] });
  }
  report.closed = report.changes.filter(({ action }) => action === 'closed').length;
};

/** Says where a row was kept beside a listing that it may have been meant to replace. */
export const noteLookAlikes = (report: ImportReport, changes: Change[], unmatched: Stored[]): void => {
  const byTitle = new Map<string, Stored[]>();
  for (const listing of unmatched) {
    if (listing.status !== 'closed' && !listing.isOffered)
      addTo(byTitle, listing.orgId + listing.identity.title, listing);
  }
  for (const { stored, candidate } of changes) {
    const { orgId, identity, row } = candidate;
    const namesakes = stored || isMarked(identity) ? [] : (byTitle.get(orgId + identity.title) ?? []);
    const other = namesakes.slice(0, MAX_COMPARED).find((each) => !inOtherPlaces(each.identity, identity));
    if (!other) continue;
    report.warnings.push({
      row,
      reason: `It differs from the ${quoted(other.title)} that is already listed there, so both are kept. If it replaces that one, close the old one.`,
    });
  }
};
