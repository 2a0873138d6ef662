import type { ImportReport } from '@student-career/contract/imports';

import type { Context } from '../platform/context';
import { inBatches } from '../platform/database/batches';
import type { Posting } from './listings/posting';
import { Candidates } from './matching/merge';
import { planChanges } from './matching/plan';
import type { Change } from './matching/plan';
import { inTurns } from './report';
import type { Progress } from './report';
import { Directory } from './store/directory';
import type { KnownOrganisation } from './store/directory';
import type { Step } from './store/lease';
import { saveListings, statusOf } from './store/listings';
import { ownershipProblem, saveOrganisations } from './store/organisations';
import { loadStored } from './store/stored';
import { addTo } from './text';
import { orgKey, soundsAcademic } from './universities/names';

export interface Run {
  ctx: Context;
  step: Step;
  report: ImportReport;
  fileName: string;
  /** The address of the account that is to own every organisation in the file. */
  owner?: string;
  /** The only organisation that may be imported into. */
  only?: KnownOrganisation & { asDrafts: boolean };
  progress?: Progress;
}

export type Item = Posting['content'] & { orgName: string; status: ReturnType<typeof statusOf> };

/** Gives a posting's organisation, or the reason why it cannot be imported. */
type Assign = (posting: Posting) => KnownOrganisation | string;

const BATCH_SIZE = 200;

const toOnly =
  (only: KnownOrganisation): Assign =>
  ({ orgName }) =>
    orgKey(orgName) === orgKey(only.name)
      ? only
      : `The row is for ${orgName}, and you import only for ${only.name}.`;

const commonest = (values: string[]): string | null => {
  const groups = new Map<string, string[]>();
  for (const value of values) addTo(groups, value, value);
  return [...groups.values()].sort((a, b) => b.length - a.length)[0]?.[0] ?? null;
};

/** A university is where most of its listings are. Where a company's jobs are says nothing of its home. */
const byName = async ({ ctx, owner }: Run, postings: Posting[]): Promise<Assign> => {
  const directory = await Directory.load(ctx);
  const groups = new Map<string, Posting[]>();
  for (const posting of postings) addTo(groups, posting.orgName, posting);

  const organisations = new Map<string, KnownOrganisation>();
  await inTurns([...groups], ([name, group]) => {
    const isUniversity = soundsAcademic(name) || group.some(({ content }) => content.kind === 'program');
    const countries = group.flatMap(
      ({ content: { locations } }) => (locations.length === 1 && locations[0]?.country) || [],
    );
    const country = isUniversity ? commonest(countries) : null;
    organisations.set(
      name,
      directory.publisher({ name, country, type: isUniversity ? 'university' : 'company' }),
    );
  });
  return ({ orgName }) => {
    const organisation = organisations.get(orgName) as KnownOrganisation;
    return ownershipProblem(organisation, owner) ?? organisation;
  };
};

const tally = (report: ImportReport, changes: Change[]): void => {
  for (const { outcome, candidate, stored, digest } of changes) {
    report[outcome]++;
    if (outcome === 'unchanged' && stored.digest !== digest) {
      const who = stored.closedBy === 'moderator' ? 'A moderator has hidden' : 'Its owner has edited';
      report.warnings.push({
        row: candidate.row,
        reason: `${who} this listing, so the file's changes are left out.`,
      });
    }
  }
};

/** Stores postings as listings, and returns each distinct one in the file's order. */
export const importListings = async (run: Run, postings: Posting[]): Promise<Item[]> => {
  const { ctx, step, report, owner, only } = run;
  const assign = only ? toOnly(only) : await byName(run, postings);
  const organisations = new Map<string, KnownOrganisation>();
  const candidates = new Candidates(run.fileName);
  await inTurns(postings, (posting) => {
    const organisation = assign(posting);
    if (typeof organisation === 'string') {
      report.refused.push({ row: posting.row, reason: organisation });
      return;
    }
    organisations.set(organisation.id, organisation);
    if (candidates.add(posting, organisation.id) === 'repeat') report.duplicates++;
  });

  const known = [...organisations.values()].filter(({ isNew }) => !isNew).map(({ id }) => id);
  const changes = await planChanges(candidates.all, await loadStored(ctx, known));
  tally(report, changes);

  await saveOrganisations(step, [...organisations.values()], owner);
  const destination = {
    asDrafts: only?.asDrafts ?? false,
    isOwned: (id: string) => Boolean(owner ?? organisations.get(id)?.ownerEmails.length),
  };
  let done = 0;
  for (const batch of inBatches(changes, BATCH_SIZE)) {
    await step((inside) => saveListings(inside, batch, destination));
    run.progress?.('Storing', (done += batch.length), changes.length);
  }
  return candidates.all.map(({ content, orgId, orgName, active }) => ({
    ...content,
    orgName: organisations.get(orgId)?.name ?? orgName,
    status: statusOf(active, destination.asDrafts),
  }));
};
