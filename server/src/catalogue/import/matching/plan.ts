import { inTurns } from '../report';
import type { Stored } from '../store/stored';
import type { Candidate } from './merge';
import { inSamePlace, RETURN_RULES, RuleIndex, share } from './rules';

export type Change = { candidate: Candidate } & (
  | { outcome: 'created'; stored?: undefined }
  | { outcome: 'updated' | 'unchanged' | 'duplicates'; stored: Stored }
);

/** Pairs candidates with stored listings one rule at a time, so that a surer match is never taken by a looser one. */
const pairUp = async (candidates: Candidate[], stored: Stored[]): Promise<Map<Candidate, Stored>> => {
  const pairs = new Map<Candidate, Stored>();
  const free = new Set(stored);
  for (const rule of RETURN_RULES) {
    if (free.size === 0 || pairs.size === candidates.length) break;
    const index = new RuleIndex<Stored>(rule);
    await inTurns([...free], (listing) => index.add(listing.orgId, listing));
    await inTurns(candidates, (candidate) => {
      const match =
        !pairs.has(candidate) && index.find(candidate.orgId, candidate.identity, (each) => free.has(each));
      if (!match) return;
      pairs.set(candidate, match);
      free.delete(match);
    });
  }
  return pairs;
};

/**
 * Whether the candidate is the listing's own source speaking again, or a better one.
 * Any other copy leaves the content alone, or two files would overwrite each other at every import.
 */
const supersedes = ({ identity: next, active }: Candidate, { identity: last, closedBy }: Stored): boolean => {
  if (share(last.links, next.links) || share(last.references, next.references)) return true;
  if (last.text && !next.text) return false;
  if (!last.site && !next.site) return last.file === next.file || inSamePlace(last, next);
  const isRepost =
    last.site === next.site &&
    inSamePlace(last, next) &&
    (next.posted > last.posted || next.deadline > last.deadline);
  return active && (isRepost || closedBy === 'source' || (!last.text && next.text !== ''));
};

/** An owner's edits and a moderator's decision stand, whatever the source says later. */
export const isProtected = ({ editedAt, closedBy, digest }: Stored): boolean =>
  editedAt !== null || digest === null || closedBy === 'moderator';

export const planChanges = async (candidates: Candidate[], existing: Stored[]): Promise<Change[]> => {
  const pairs = await pairUp(candidates, existing);
  const changes: Change[] = [];
  await inTurns(candidates, (candidate) => {
    const { digest } = candidate;
    const stored = pairs.get(candidate);
    if (!stored) return void changes.push({ candidate, outcome: 'created' });
    const isCopy = stored.digest !== digest && (stored.digest === null || !supersedes(candidate, stored));
    const revision = stored.digest === digest || isProtected(stored) ? 'unchanged' : 'updated';
    changes.push({ candidate, stored, outcome: isCopy ? 'duplicates' : revision });
  });
  return changes;
};
