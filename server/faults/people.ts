import { randomUUID } from 'node:crypto';

import { BLANK_LISTING } from '@student-career/contract/catalogue/listings';

import { addCaller } from '../bench/stage';
import type { Caller } from '../bench/stage';
import { contentColumns } from '../src/catalogue/listings/row';
import { addOwner } from '../src/catalogue/organisations/ownership';
import type { Context } from '../src/platform/context';

const STUDENTS = 4;

export interface People {
  owner: Caller;
  students: Caller[];
  listingId: string;
}

/** An employer with one open listing, and premium students, who have no daily limit on applying. */
export const addPeople = async (ctx: Context): Promise<People> => {
  const [name, createdAt] = [randomUUID(), ctx.now()];
  const owner = await addCaller(ctx, { role: 'professional' });
  const { id: orgId } = await ctx.db
    .insertInto('organisations')
    .values({ type: 'company', name, nameKey: name, createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  await addOwner(ctx, owner.id, orgId);
  const content = contentColumns({ ...BLANK_LISTING, title: 'Analyst' }, { owned: true, now: createdAt });
  const { id: listingId } = await ctx.db
    .insertInto('opportunities')
    .values({ ...content, orgId, status: 'open', createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();

  const students = [];
  while (students.length < STUDENTS)
    students.push(await addCaller(ctx, { premiumUntil: '2100-01-01T00:00:00Z' }));
  return { owner, students, listingId };
};
