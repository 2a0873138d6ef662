import { forEachYielding } from '../report';
import type { Stored } from '../store/stored';
import { addTo, unique } from '../text';
import { contentOf, MAX_COMPARED } from './candidates';
import type { Candidate } from './candidates';
import { conflict, isLightEdit } from './evidence';
import { RULES } from './rules';
import type { Rule } from './rules';

export type Change = { candidate: Candidate } & (
  | { outcome: 'created'; stored?: undefined }
  | { outcome: 'updated' | 'unchanged' | 'duplicates'; stored: Stored }
);

type ReadText = (listing: Stored) => Promise<string>;

const keysOf = (rule: Rule, { orgId, identity, digest }: Candidate | Stored): string[] =>
  rule.keys(identity, digest).map((key) => orgId + key);

const indexed = async <T extends Candidate | Stored>(
  rule: Rule,
  items: T[],
  keys?: Set<string>,
): Promise<Map<string, T[]>> => {
  const byKey = new Map<string, T[]>();
  await forEachYielding(items, (item) => {
    for (const key of keysOf(rule, item)) if (!keys || keys.has(key)) addTo(byKey, key, item);
  });
  return byKey;
};

/** An owner's edits and a moderator's decision stand, whatever the source says later. */
export const isProtected = ({ editedAt, closedBy }: Stored): boolean =>
  editedAt !== null || closedBy === 'moderator';

/**
 * A copy leaves the listing alone, or two files would overwrite each other at every import. It takes over only
 * once the original is gone, or where it comes from a source and the original has neither a source nor an owner.
 */
const speaksFor = (
  { active, identity }: Candidate,
  stored: Stored,
  rule: Rule,
  mayTakeOver: boolean,
): boolean => {
  if (stored.digest === null) return false;
  if (rule.isCopy)
    return active && (!stored.isActive || (mayTakeOver && !stored.hasOtherSource && identity.link !== ''));
  return true;
};

const outcomeOf = ({ digest, identity }: Candidate, stored: Stored): 'updated' | 'unchanged' => {
  const isSame = digest === stored.digest && identity.reference === stored.identity.reference;
  // A board's list of jobs often lacks the descriptions that its pages gave.
  const losesText = stored.identity.text !== '' && identity.text === '';
  return isSame || losesText || isProtected(stored) ? 'unchanged' : 'updated';
};

/** For each waiting candidate, the listings that share a key of the rule with it and agree. */
const findOptions = async (
  rule: Rule,
  all: { candidates: Candidate[]; listings: Stored[] },
  waiting: Candidate[],
  free: Stored[],
): Promise<Map<Candidate, Stored[]>> => {
  const wanted = rule.needsUniqueKey && new Set((await indexed(rule, waiting)).keys());
  const rivals = wanted && (await indexed(rule, all.candidates, wanted));
  const index = await indexed(rule, wanted ? all.listings : free, wanted);
  const listingsAt = (key: string): Stored[] => {
    const found = index.get(key) ?? [];
    const isTelling = rivals
      ? found.length === 1 && rivals.get(key)?.length === 1
      : found.length <= MAX_COMPARED;
    return isTelling ? found : [];
  };
  const options = new Map<Candidate, Stored[]>();
  await forEachYielding(waiting, (candidate) => {
    for (const listing of unique(keysOf(rule, candidate).flatMap(listingsAt))) {
      if (rule.agrees(listing.identity, candidate.identity)) addTo(options, candidate, listing);
    }
  });
  return options;
};

/** Pairs candidates with stored listings one rule at a time, so that a surer match is never taken by a looser one. */
export const planChanges = async (
  candidates: Candidate[],
  listings: Stored[],
  { readText, mayTakeOver }: { readText: ReadText; mayTakeOver: (original: Stored) => boolean },
): Promise<Change[]> => {
  const changes = new Map<Candidate, Change>();
  const free = new Set(listings);
  const isReworded = async (stored: Stored, candidate: Candidate): Promise<boolean> => {
    if (!conflict(stored.identity.text, candidate.identity.text)) return false;
    const { description, requirements } = contentOf(candidate);
    return !isLightEdit(await readText(stored), `${description} ${requirements}`);
  };

  for (const rule of RULES) {
    const waiting = candidates.filter((candidate) => !changes.has(candidate));
    if (free.size === 0 || waiting.length === 0) break;
    for (const [candidate, options] of await findOptions(rule, { candidates, listings }, waiting, [
      ...free,
    ])) {
      const fitting: Stored[] = [];
      for (const option of options.filter((each) => free.has(each))) {
        if (!(rule.needsLightEdit && (await isReworded(option, candidate)))) fitting.push(option);
      }
      const [stored, another] = fitting;
      if (!stored || (another && !rule.takesAny)) continue;
      const outcome = speaksFor(candidate, stored, rule, mayTakeOver(stored))
        ? outcomeOf(candidate, stored)
        : 'duplicates';
      changes.set(candidate, { candidate, stored, outcome });
      free.delete(stored);
    }
  }
  return candidates.map((candidate) => changes.get(candidate) ?? { candidate, outcome: 'created' });
};
