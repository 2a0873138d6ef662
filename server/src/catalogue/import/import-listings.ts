import type { ImportReport } from '@student-career/contract/catalogue/imports';

import type { Context } from '../../platform/context';
import type { Refusal } from '../../platform/refusal';
import type { Employer } from './listings/employer';
import { byName, toOnly } from './matching/assign';
import { traceOf } from './listings/traces';
import { Candidates, recalled } from './matching/candidates';
import type { Candidate } from './matching/candidates';
import { planChanges } from './matching/plan';
import type { Change } from './matching/plan';
import type { FileReading } from './read-in-parts';
import { forEachYielding } from './report';
import type { Progress } from './report';
import { saveFingerprints, saveOffers } from './sources/offers';
import { doubtAbout, droppedBy } from './sources/snapshot';
import type { Snapshot } from './sources/snapshot';
import { entryOf, saveContent } from './store/content';
import type { KnownOrganisation } from './store/directory';
import { editProblems } from './store/edit-problems';
import { saveEmployers } from './store/employers';
import type { Lease } from './store/lease';
import { saveOrganisations } from './store/organisations';
import type { Paced, Step } from './store/pace';
import { checkDraftQuota } from './store/quota';
import type { Entry } from './store/rows';
import { needsNewClock, restartClocks, restore, withdraw } from './store/status';
import { loadOffered, loadOthers, readStoredText } from './store/stored';
import type { Stored } from './store/stored';
import { isRestored, isWithdrawn, noteLookAlikes, tally } from './tally';

export interface Run {
  ctx: Context;
  /** A dry run has none, and its steps are skipped. */
  lease: Lease | undefined;
  step: Step;
  paced: Paced;
  report: ImportReport;
  /** The address of the account that is to own every organisation in the file. */
  owner?: string;
  /** The only organisation that may be imported into. */
  only?: KnownOrganisation & { asDrafts: boolean };
  /** Who sent the file, unless the operator did. */
  accountId?: string;
  /** The file is all that this source offers. */
  source?: Snapshot;
  progress?: Progress;
}

/** What a file would do to the catalogue. */
export interface Plan {
  organisations: Map<string, KnownOrganisation>;
  /** By the organisation's id. */
  employers: Map<string, Employer>;
  changes: Change[];
  /** What the source no longer offers. */
  dropped: Stored[];
  /** Those of them that no row and no other source speaks for. */
  vanished: Stored[];
  /** Why a source's file must be confirmed first. */
  doubt?: Refusal;
}

export type Item = Entry & { orgName: string };

const isOwnedIn =
  ({ owner }: Run, organisations: Plan['organisations']) =>
  (orgId: string): boolean =>
    Boolean(owner ?? organisations.get(orgId)?.ownerEmails.length);

/** Settles each posting's organisation, and folds the file's repeats. */
const collect = async (
  { ctx, report, owner, only, progress }: Run,
  { postings: read, known, employers: employersByName, traces }: FileReading,
  offered: Stored[],
): Promise<Pick<Plan, 'organisations' | 'employers'> & { candidates: Candidate[] }> => {
  const byFingerprint = new Map(offered.map((listing) => [listing.fingerprint, listing]));
  const postings = [...read, ...known.map((row) => recalled(row, byFingerprint.get(row.fingerprint)))];
  postings.sort((a, b) => a.row - b.row);
  const assign = only ? toOnly(only) : await byName(ctx, postings, owner);
  const organisations: Plan['organisations'] = new Map();
  const employers: Plan['employers'] = new Map();
  const candidates = new Candidates();
  const add = (posting: (typeof postings)[number]): void => {
    const { row, orgName } = posting;
    const organisation = assign(posting);
    if (typeof organisation === 'string') {
      traces.push(traceOf(posting.identity));
      return void report.refused.push({ row, reason: organisation });
    }
    organisations.set(organisation.id, organisation);
    const employer = employersByName.get(orgName);
    if (employer) employers.set(organisation.id, employer);
    const first = candidates.add({ ...posting, orgId: organisation.id });
    if (!first) return;
    report.duplicates++;
    report.duplicateRows.push({ row, reason: `It repeats row ${first.row}.` });
  };
  await forEachYielding(postings, add, (done) => progress?.('Matching', done, postings.length));
  return { organisations, employers, candidates: candidates.all };
};

/** Refuses the updates of owned listings that the editor would refuse. */
const allowedOf = async (
  { ctx, report }: Run,
  changes: Change[],
  isOwned: (orgId: string) => boolean,
): Promise<Change[]> => {
  const updates = changes.flatMap(({ outcome, stored, candidate }) =>
    outcome === 'updated' && isOwned(stored.orgId) ? [[stored.id, candidate] as const] : [],
  );
  const problems = await editProblems(ctx, new Map(updates));
  return changes.filter(({ stored, candidate }) => {
    const reason = problems.get(stored?.id ?? '');
    if (reason) report.refused.push({ row: candidate.row, reason });
    return !reason;
  });
};

/** Compares a file with what is stored, and fills in the report. It writes nothing. */
export const planListings = async (run: Run, reading: FileReading): Promise<Plan> => {
  const { ctx, report, source, only, accountId } = run;
  const offered = source ? await loadOffered(run, source.id) : [];
  const { organisations, employers, candidates } = await collect(run, reading, offered);
  const known = [...organisations.values()].filter(({ isNew }) => !isNew);
  await run.lease?.cover(known.filter(({ ownerEmails }) => ownerEmails.length > 0).map(({ id }) => id));

  const wanted = candidates.map(({ identity }) => identity);
  const listings = [
    ...offered,
    ...(await loadOthers(
      run,
      known.map(({ id }) => id),
      wanted,
      offered,
    )),
  ];
  const planned = await planChanges(candidates, listings, {
    readText: (listing) => readStoredText(ctx, listing),
    mayTakeOver: ({ orgId }) => source !== undefined && !isOwnedIn(run, organisations)(orgId),
  });
  const matched = new Set(planned.map(({ stored }) => stored));
  const withdrawn = new Set(planned.filter(isWithdrawn).map(({ stored }) => stored));
  const dropped = droppedBy(reading, planned, listings);
  const vanished = dropped.filter((listing) => !listing.hasOtherSource && !withdrawn.has(listing));
  const changes = await allowedOf(run, planned, isOwnedIn(run, organisations));

  tally(report, changes, vanished);
  noteLookAlikes(
    report,
    changes,
    listings.filter((listing) => !matched.has(listing)),
  );
  if (only?.asDrafts && accountId) await checkDraftQuota(ctx, accountId, report.created);
  const doubt = source && doubtAbout(source, reading, { listings, vanished, now: ctx.now() });
  return { organisations, employers, changes, dropped, vanished, doubt };
};

const STATUS_BATCH = 100;

/** Each stage can be repeated, so an import that is interrupted is finished by running it again. */
export const saveListings = async (run: Run, plan: Plan): Promise<void> => {
  const { ctx, step, paced, source } = run;
  const { organisations, employers, changes, dropped, vanished } = plan;
  const isOwned = isOwnedIn(run, organisations);
  const storedOf = (wanted: (change: Change) => boolean): Stored[] =>
    changes.filter(wanted).flatMap(({ stored }) => stored ?? []);
  const apply = (
    write: (ctx: Context, ids: string[]) => Promise<unknown>,
    listings: Stored[],
  ): Promise<void> =>
    paced(
      listings.map(({ id }) => id),
      STATUS_BATCH,
      (ids) => step((inside) => write(inside, ids)),
    );

  await saveOrganisations(step, [...organisations.values()], run.owner);
  await saveEmployers(
    run,
    [...employers].map(([id, employer]) => ({ ...employer, id })),
  );
  await saveContent(run, changes, isOwned);
  await saveFingerprints(run, changes);
  await apply(restore, storedOf(isRestored));
  await apply(withdraw, [...storedOf(isWithdrawn), ...vanished]);

  // A board that drops its copy of an owner's listing must not close the original.
  const copiesOwned = ({ outcome, stored }: Change): boolean =>
    outcome === 'duplicates' && !stored.isOffered && isOwned(stored.orgId);
  const listed = storedOf(
    (change) => change.candidate.active && change.stored?.digest !== null && !copiesOwned(change),
  );
  if (source) return saveOffers(run, source.id, { listed, dropped });
  await apply(
    restartClocks,
    listed.filter(needsNewClock(ctx)).filter(({ orgId }) => !isOwned(orgId)),
  );
};

/** The file's distinct postings as they would be stored, in its order. */
export const itemsOf = (run: Run, { changes, organisations }: Plan): Item[] =>
  changes.map((change) => {
    const { orgId, orgName } = change.candidate;
    const entry = entryOf(run, change, isOwnedIn(run, organisations)(orgId));
    return { ...entry, orgName: organisations.get(orgId)?.name ?? orgName };
  });
