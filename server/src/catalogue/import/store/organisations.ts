import { accountForEmail } from '../../../people/accounts/create';
import { changeRole } from '../../../people/accounts/role';
import { inBatches } from '../../../platform/database/batches';
import { organisationKey } from '../../organisations/key';
import { addOwner } from '../../organisations/ownership';
import type { KnownOrganisation } from './directory';
import type { Step } from './pace';

const INSERT_BATCH = 1000;
const OWNER_BATCH = 20;

/** Why `--owner` cannot import into this organisation, if it cannot. */
export const ownershipProblem = (
  { name, ownerEmails }: KnownOrganisation,
  owner?: string,
): string | undefined =>
  owner && ownerEmails.length > 0 && !ownerEmails.includes(owner) ? `${name} has another owner.` : undefined;

/** So that a university is found, and claimed, under each name that it has been imported by. */
const saveOtherNames = async (step: Step, organisations: KnownOrganisation[]): Promise<void> => {
  const names = organisations.flatMap(({ id, name, namesInFile = [] }) =>
    namesInFile
      .map(organisationKey)
      .filter((nameKey) => nameKey !== organisationKey(name))
      .map((nameKey) => ({ orgId: id, nameKey })),
  );
  for (const batch of inBatches(names, INSERT_BATCH)) {
    await step((ctx) =>
      ctx.db
        .insertInto('organisationNames')
        .values(batch)
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
  }
};

/** Creates those that are new, and hands them all to the account at `owner`, if one is named. */
export const saveOrganisations = async (
  step: Step,
  organisations: KnownOrganisation[],
  owner: string | undefined,
): Promise<void> => {
  for (const batch of inBatches(
    organisations.filter(({ isNew }) => isNew),
    INSERT_BATCH,
  )) {
    await step((ctx) =>
      ctx.db
        .insertInto('organisations')
        .values(
          batch.map(({ id, type, name, country }) => ({
            id,
            type,
            name,
            country,
            nameKey: organisationKey(name),
            createdAt: ctx.now(),
          })),
        )
        .execute(),
    );
  }
  await saveOtherNames(step, organisations);
  if (!owner) return;

  const role = organisations.every(({ type }) => type === 'university') ? 'educator' : 'professional';
  const unowned = organisations.filter(({ ownerEmails }) => !ownerEmails.includes(owner));
  for (const batch of inBatches(unowned, OWNER_BATCH)) {
    await step(async (ctx) => {
      const account = await accountForEmail(ctx, owner, { role });
      if (account.role === 'student') await changeRole(ctx, account, role);
      for (const { id } of batch) await addOwner(ctx, account.id, id);
    });
  }
};
