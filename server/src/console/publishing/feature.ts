import {
  changeListing,
  createListing,
  deleteDraft,
  getManagedListing,
  listManagedListings,
  publishDrafts,
  publishListing,
  unpublishListing,
  updateListing,
} from '@student-career/contract/console/listings';
import {
  changePage,
  getWorkspace,
  listManagedOrganisations,
  switchOrganisation,
  updatePage,
} from '@student-career/contract/console/workspace';

import { toUser } from '../../people/accounts/present';
import { updateAccount } from '../../people/accounts/store';
import type { Feature } from '../../platform/feature';
import type { Api } from '../../platform/http/api';
import { CONSOLE_EXPORT } from '../export';
import { publish, publishAll, removeDraft, unpublish } from './edit-listings';
import type { EditorView, ReadForm } from './editor.tasks';
import { readEditorView, readManagedListing, readManagedListings, withRow } from './read-listings';
import { addDraft, editListing, readNewListing } from './save-listing';
import { readManagedOrganisations, readWorkspace, requireEditable, savePage } from './workspace';

const organisationRoutes = (api: Api): void => {
  api.handle(listManagedOrganisations, ({ ctx, user, query }) =>
    readManagedOrganisations(ctx, user.id, query),
  );
  api.handle(getWorkspace, ({ ctx, user, params }) => readWorkspace(ctx, user.id, params.id));
  for (const endpoint of [updatePage, changePage]) {
    api.handle(endpoint, async ({ ctx, user, params: { id }, body }) => {
      await savePage(ctx, user.id, id, body);
      return readWorkspace(ctx, user.id, id);
    });
  }
  api.handle(switchOrganisation, async ({ ctx, user, params: { id } }) => {
    await requireEditable(ctx, user.id, id);
    return toUser(ctx, await updateAccount(ctx, user.id, { orgId: id }));
  });
};

const listingRoutes = (api: Api): void => {
  api.handle(listManagedListings, ({ ctx, user, params, query }) =>
    readManagedListings(ctx, user.id, params.id, query),
  );
  api.handle(getManagedListing, ({ ctx, user, params }) => readManagedListing(ctx, user.id, params.id));
  api.handle<typeof createListing, ReadForm>(
    createListing,
    ({ ctx, user, params, prepared }) => addDraft(ctx, user.id, params.id, prepared),
    {
      prepare: ({ ctx, user, params, body }) => readNewListing(ctx, user, params.id, body),
    },
  );
  for (const endpoint of [updateListing, changeListing]) {
    api.handle(endpoint, ({ ctx, user, params, body }) => editListing(ctx, user, params.id, body), {
      transaction: false,
    });
  }
  for (const [endpoint, change] of [
    [publishListing, publish],
    [unpublishListing, unpublish],
  ] as const) {
    api.handle<typeof endpoint, EditorView>(
      endpoint,
      async ({ ctx, user, params: { id }, prepared }) => {
        await change(ctx, user.id, id);
        return withRow(ctx, user.id, id, prepared);
      },
      { prepare: ({ ctx, user, params }) => readEditorView(ctx, user.id, params.id) },
    );
  }
  api.handle(publishDrafts, async ({ ctx, user, params }) => ({
    published: await publishAll(ctx, user.id, params.id),
  }));
  api.handle(deleteDraft, ({ ctx, user, params }) => removeDraft(ctx, user.id, params.id));
};

export const publishing: Feature = {
  routes: (api) => {
    organisationRoutes(api);
    listingRoutes(api);
  },
  exported: CONSOLE_EXPORT,
};
