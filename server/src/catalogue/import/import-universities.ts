import type { Context } from '../../platform/context';
import { inBatches } from '../../platform/database/batches';
import { organisationKey } from '../organisations/key';
import type { OrganisationRow } from '../organisations/tables';
import type { Run } from './import-listings';
import { forEachYielding } from './report';
import { Directory } from './store/directory';
import type { KnownOrganisation } from './store/directory';
import { ownershipProblem, saveOrganisations } from './store/organisations';
import { addTo } from './text';
import { otherKeys } from './universities/names';
import { summarised } from './universities/record';
import type { UniversityRecord } from './universities/record';

const FACTS = [
  'country',
  'city',
  'website',
  'about',
  'requirements',
  'ranking',
  'rankingBand',
  'tuitionPerYear',
  'livingCostPerYear',
  'currency',
] as const;
const BATCH_SIZE = 500;

type Facts = Pick<OrganisationRow, (typeof FACTS)[number]>;
type Group = [KnownOrganisation, UniversityRecord[]];

/** What the file states replaces what is stored, and the rest stays. The two costs share one currency. */
const merged = (record: UniversityRecord, stored: Facts | undefined): Facts => {
  const costs = record.currency && record.currency !== stored?.currency ? undefined : stored;
  return {
    country: record.country,
    city: stored?.city ?? record.city,
    website: record.website ?? stored?.website ?? null,
    about: record.about || (stored?.about ?? ''),
    requirements: record.requirements || (stored?.requirements ?? ''),
    ranking: record.ranking ?? stored?.ranking ?? null,
    rankingBand: (record.ranking ? record : stored)?.rankingBand ?? null,
    tuitionPerYear: record.tuitionPerYear ?? costs?.tuitionPerYear ?? null,
    livingCostPerYear: record.livingCostPerYear ?? costs?.livingCostPerYear ?? null,
    currency: record.currency ?? costs?.currency ?? null,
  };
};

/** Counts each university of a batch, and gives the pages that need writing. */
const changedPages = async ({ ctx, report }: Run, batch: Group[]): Promise<(Facts & KnownOrganisation)[]> => {
  const ids = batch.map(([{ id }]) => id);
  const rows = await ctx.db
    .selectFrom('organisations')
    .select(['id', 'editedAt', ...FACTS])
    .where('id', 'in', ids)
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));

  return batch.flatMap(([organisation, [first, ...repeats]]) => {
    if (!first) return [];
    const stored = organisation.isNew ? undefined : byId.get(organisation.id);
    const facts = merged(summarised([first, ...repeats]), stored);
    const differs = FACTS.some((name) => facts[name] !== stored?.[name]);
    if (differs && stored?.editedAt) {
      report.warnings.push({
        row: first.row,
        reason: "Its owner has edited this page, so the file's changes are left out.",
      });
    }
    const writes = differs && !stored?.editedAt;
    report[(!stored && 'created') || (writes ? 'updated' : 'unchanged')]++;
    report.duplicates += repeats.length;
    return writes ? [{ ...organisation, ...facts }] : [];
  });
};

const savePages = async (ctx: Context, pages: (Facts & KnownOrganisation)[]): Promise<void> => {
  if (pages.length === 0) return;
  await ctx.db
    .insertInto('organisations')
    .values(
      pages.map(({ ownerEmails, isNew, namesInFile, ...page }) => ({
        ...page,
        nameKey: organisationKey(page.name),
        createdAt: ctx.now(),
      })),
    )
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) => Object.fromEntries(FACTS.map((name) => [name, eb.ref(`excluded.${name}`)])))
        .where('organisations.editedAt', 'is', null),
    )
    .execute();
};

const saveAliases = async (ctx: Context, batch: Group[]): Promise<void> => {
  const aliases = batch.flatMap(([{ id }, records]) =>
    records.flatMap(({ name, country }) => otherKeys(name, country)).map((key) => ({ orgId: id, key })),
  );
  if (aliases.length === 0) return;
  await ctx.db
    .insertInto('organisationAliases')
    .values(aliases)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
};

/** Merges lists, rankings and costs into one organisation for each university. */
export const importUniversities = async (run: Run, records: UniversityRecord[]): Promise<void> => {
  const { ctx, step, report, owner } = run;
  const directory = await Directory.load(ctx);
  const groups = new Map<KnownOrganisation, UniversityRecord[]>();
  await forEachYielding(records, (record) => {
    const organisation = directory.university({
      type: 'university',
      name: record.name,
      country: record.country,
      website: record.website,
    });
    const reason = ownershipProblem(organisation, owner);
    if (reason) report.refused.push({ row: record.row, reason });
    else addTo(groups, organisation, record);
  });

  await saveOrganisations(step, [...groups.keys()], owner);
  let done = 0;
  for (const batch of inBatches([...groups], BATCH_SIZE)) {
    const pages = await changedPages(run, batch);
    await step(async (inside) => {
      await savePages(inside, pages);
      await saveAliases(inside, batch);
    });
    run.progress?.('Storing', (done += batch.length), groups.size);
  }
};
