import {
  getOrganisation,
  listSavedUniversities,
  saveUniversity,
  searchUniversities,
  unsaveUniversity,
} from '@student-career/contract/discovery/organisations';

import type { Feature } from '../../platform/feature';
import { findUniversities } from './find';
import { readOrganisation } from './read';
import { addSavedUniversity, readSavedUniversities, removeSavedUniversity } from './saved';

export const universities: Feature = {
  routes: (api) => {
    api.handle(searchUniversities, ({ ctx, user, query }) => findUniversities(ctx, user.id, query));
    api.handle(getOrganisation, ({ ctx, user, params }) => readOrganisation(ctx, user.id, params.id));
    api.handle(listSavedUniversities, ({ ctx, user, query }) => readSavedUniversities(ctx, user.id, query));
    api.handle(saveUniversity, ({ ctx, user, params }) => addSavedUniversity(ctx, user.id, params.id));
    api.handle(unsaveUniversity, ({ ctx, user, params }) => removeSavedUniversity(ctx, user.id, params.id));
  },
};
