import {
  getOrganisation,
  listSavedUniversities,
  saveUniversity,
  searchUniversities,
  unsaveUniversity,
} from '@student-career/contract/discovery/organisations';

import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { findUniversities } from './find';
import { readOrganisation } from './read';
import { addSavedUniversity, readSavedUniversities, removeSavedUniversity } from './saved';

const mergeAfterUpgrade = async (ctx: Context): Promise<void> => {
  const { universitiesMerged } = await ctx.db
    .selectFrom('installation')
    .select('universitiesMerged')
    .executeTakeFirstOrThrow();
  if (universitiesMerged) return;
  // A server loads the importer's rules only when it needs them.
  const { mergeStoredUniversities } = await import('../../catalogue/import/universities/merge-stored');
  await mergeStoredUniversities(ctx);
};

export const universities: Feature = {
  routes: (api) => {
    api.handle(searchUniversities, ({ ctx, user, query }) => findUniversities(ctx, user.id, query));
    api.handle(getOrganisation, ({ ctx, user, params }) => readOrganisation(ctx, user.id, params.id));
    api.handle(listSavedUniversities, ({ ctx, user, query }) => readSavedUniversities(ctx, user.id, query));
    api.handle(saveUniversity, ({ ctx, user, params }) => addSavedUniversity(ctx, user.id, params.id));
    api.handle(unsaveUniversity, ({ ctx, user, params }) => removeSavedUniversity(ctx, user.id, params.id));
  },
  jobs: [{ name: 'merge-universities', cron: '* * * * *', run: mergeAfterUpgrade }],
};
