import { randomUUID } from 'node:crypto';

import { BLANK_LISTING } from '@student-career/contract/catalogue/listings';
import type { ListingContent } from '@student-career/contract/catalogue/listings';
import type { Insertable } from 'kysely';

import { contentColumns } from '../src/catalogue/listings/row';
import { organisationKey } from '../src/catalogue/organisations/key';
import { addOwner } from '../src/catalogue/organisations/ownership';
import type { Context } from '../src/platform/context';
import type { Tables } from '../src/platform/database/tables';
import type { Tester, TestServer } from './server';

export const A_PDF = '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n';

/** Returns its id. */
export const addOrganisation = async (
  ctx: Context,
  { name = `Company ${randomUUID()}`, ...values }: Partial<Insertable<Tables['organisations']>> = {},
): Promise<string> => {
  const row = {
    type: 'company' as const,
    name,
    nameKey: organisationKey(name),
    createdAt: ctx.now(),
    ...values,
  };
  return (await ctx.db.insertInto('organisations').values(row).returning('id').executeTakeFirstOrThrow()).id;
};

/** Returns its id. */
export const addListing = async (
  ctx: Context,
  orgId: string,
  { status = 'open', ...content }: Partial<ListingContent> & { status?: 'open' | 'draft' } = {},
): Promise<string> => {
  const owner = await ctx.db
    .selectFrom('organisationOwners')
    .selectAll()
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  const standing = { owned: owner !== undefined, now: ctx.now() };
  const columns = contentColumns({ ...BLANK_LISTING, title: 'Junior Analyst', ...content }, standing);
  const row = { ...columns, orgId, status, createdAt: ctx.now() };
  return (await ctx.db.insertInto('opportunities').values(row).returning('id').executeTakeFirstOrThrow()).id;
};

export type Employer = Tester & {
  orgId: string;
  post: (content?: Parameters<typeof addListing>[2]) => Promise<string>;
};

/** A signed-in, verified owner of a new organisation. */
export const signUpEmployer = async (
  server: TestServer,
  organisation: Parameters<typeof addOrganisation>[1] = {},
): Promise<Employer> => {
  const role = organisation.type === 'university' ? 'educator' : 'professional';
  const owner = await server.signUp({ name: 'Test Employer', role });
  const orgId = await addOrganisation(server.ctx, organisation);
  await addOwner(server.ctx, owner.id, orgId);
  return Object.assign(owner, { orgId, post: (content = {}) => addListing(server.ctx, orgId, content) });
};
