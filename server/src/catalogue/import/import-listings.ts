import type { ImportReport } from '@student-career/contract/catalogue/imports';

import type { Context } from '../../platform/context';
import { inBatches } from '../../platform/database/batches';
import type { Provenance } from '../listings/interpret';
import type { Posting } from './listings/posting';
import { byName, toOnly } from './matching/assign';
import { Candidates } from './matching/merge';
import { planChanges } from './matching/plan';
import type { Change } from './matching/plan';
import { inTurns } from './report';
import type { Progress } from './report';
import { rowsToWrite, statusOf } from './store/content';
import type { Destination } from './store/content';
import type { KnownOrganisation } from './store/directory';
import { editProblems } from './store/edit-problems';
import type { Step } from './store/lease';
import { saveListings } from './store/listings';
import type { Batch } from './store/listings';
import { saveOrganisations } from './store/organisations';
import { loadStored } from './store/stored';
import { inOrder } from './threads/pool';

export interface Run {
  ctx: Context;
  step: Step;
  report: ImportReport;
  /** The address of the account that is to own every organisation in the file. */
  owner?: string;
  /** The only organisation that may be imported into. */
  only?: KnownOrganisation & { asDrafts: boolean };
  progress?: Progress;
}

export interface Item extends Provenance {
  content: Posting['content'];
  orgName: string;
  status: ReturnType<typeof statusOf>;
}

/** The embedded database runs one transaction at a time, so requests wait for the whole of a batch. */
const BATCH_SIZE = 50;
const BATCHES_AHEAD = 2;

const tally = (report: ImportReport, changes: Change[]): void => {
  for (const { outcome, candidate, stored } of changes) {
    report[outcome]++;
    if (outcome === 'unchanged' && stored.digest !== candidate.digest) {
      const who = stored.closedBy === 'moderator' ? 'A moderator has hidden' : 'Its owner has edited';
      report.warnings.push({
        row: candidate.row,
        reason: `${who} this listing, so the file's changes are left out.`,
      });
    }
  }
};

/** While the database writes one batch, threads read the facts of the next ones. */
const saveChanges = async (
  { ctx, step, progress }: Run,
  changes: Change[],
  to: Destination,
): Promise<void> => {
  const prepare = async (batch: Change[]): Promise<Batch> => ({
    changes: batch,
    rows: await rowsToWrite(batch, to, ctx.now()),
  });
  let done = 0;
  for await (const batch of inOrder(inBatches(changes, BATCH_SIZE), BATCHES_AHEAD, prepare)) {
    await step((inside) => saveListings(inside, batch, to));
    progress?.('Storing', (done += batch.changes.length), changes.length);
  }
};

/** Stores postings as listings, and returns each distinct one in the file's order. */
export const importListings = async (run: Run, postings: Posting[]): Promise<Item[]> => {
  const { ctx, step, report, owner, only } = run;
  const assign = only ? toOnly(only) : await byName(ctx, postings, owner);
  const organisations = new Map<string, KnownOrganisation>();
  const candidates = new Candidates();
  const collect = (posting: Posting): void => {
    const organisation = assign(posting);
    if (typeof organisation === 'string') {
      report.refused.push({ row: posting.row, reason: organisation });
      return;
    }
    organisations.set(organisation.id, organisation);
    if (candidates.add(posting, organisation.id) === 'repeat') report.duplicates++;
  };
  await inTurns(postings, collect, (done) => run.progress?.('Matching', done, postings.length));

  const known = [...organisations.values()].filter(({ isNew }) => !isNew).map(({ id }) => id);
  const identities = candidates.all.map(({ identity }) => identity);
  const planned = await planChanges(candidates.all, await loadStored(ctx, known, identities));
  const isOwned = (id: string): boolean => Boolean(owner ?? organisations.get(id)?.ownerEmails.length);
  const updates = planned.flatMap(({ outcome, stored, candidate }) =>
    outcome === 'updated' && isOwned(stored.orgId) ? [[stored.id, candidate.content] as const] : [],
  );
  const problems = await editProblems(ctx, new Map(updates));
  const changes = planned.filter(({ stored, candidate }) => {
    const reason = problems.get(stored?.id ?? '');
    if (reason) report.refused.push({ row: candidate.row, reason });
    return !reason;
  });
  tally(report, changes);

  await saveOrganisations(step, [...organisations.values()], owner);
  const destination = {
    asDrafts: only?.asDrafts ?? false,
    isOwned,
  };
  await saveChanges(run, changes, destination);
  return candidates.all.map(({ content, orgId, orgName, active }) => ({
    content,
    owned: destination.isOwned(orgId),
    now: ctx.now(),
    orgName: organisations.get(orgId)?.name ?? orgName,
    status: statusOf(active, destination.asDrafts),
  }));
};
